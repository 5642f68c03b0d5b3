import {createStore} from 'zustand';
import {persist} from 'zustand/middleware';
import {findServerByAddress, type ServerProfile} from '../domain/serverProfile';
import type {KeyValueStorage} from '../services/storage';
import {createPersistOptions} from './persistOptions';

export type ServersState = {
  servers: ServerProfile[];
  /** Ignores a `server` whose address is saved, as after a double tap on Save. */
  addServer(server: ServerProfile): void;
  updateServer(id: string, changes: Partial<ServerProfile>): void;
  deleteServer(id: string): void;
};

export function createServersStore(storage: KeyValueStorage) {
  return createStore<ServersState>()(
    persist(
      set => ({
        servers: [],
        addServer: server =>
          set(({servers}) => ({
            servers: findServerByAddress(servers, server)
              ? servers
              : [...servers, server],
          })),
        updateServer: (id, changes) =>
          set(({servers}) => ({
            servers: servers.map(server =>
              server.id === id ? {...server, ...changes} : server,
            ),
          })),
        deleteServer: id =>
          set(({servers}) => ({
            servers: servers.filter(server => server.id !== id),
          })),
      }),
      createPersistOptions('servers', storage),
    ),
  );
}
