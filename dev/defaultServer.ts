import type {KeyValueStorage} from '../src/services/storage';
import {createServersStore} from '../src/stores/serversStore';

/** Saves the local dev server, unless it is saved already. */
export async function saveDefaultServer(
  settingsStorage: KeyValueStorage,
  port: number,
): Promise<void> {
  const store = createServersStore(settingsStorage);
  await store.persist.rehydrate();
  const id = `dev-server-${port}`;
  if (!store.getState().servers.some(server => server.id === id)) {
    store.getState().addServer({
      id,
      name: 'Head office',
      host: '127.0.0.1',
      port,
      useTls: false,
      version: '6.04',
      modules: ['video', 'intrusion'],
      lastUsedAt: null,
      rememberedUsername: null,
    });
  }
}
