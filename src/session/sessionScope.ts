import type {StoreApi} from 'zustand';
import type {ApiClient, SessionCredentials} from '../api/client';
import type {SecurityEvent} from '../api/events';
import type {Permission} from '../api/types';
import {isPermitted} from '../domain/capabilities';
import type {Connection} from './connection';
import {useServersStore} from '../stores';
import type {CommandsStore} from '../stores/commandsStore';
import type {Session} from '../stores/sessionStore';
import {createRequiredContext} from '../utils/requiredContext';

/** Objects that exist for exactly one session. */
export type SessionScope = {
  credentials: SessionCredentials;
  api: ApiClient;
  connection: Connection;
  commandsStore: CommandsStore;
  /** The events that the latest catch-up found, oldest first. */
  missedEventsStore: StoreApi<SecurityEvent[]>;
  /** Epoch milliseconds on the server's clock, whatever the device's clock says. */
  getServerTime: () => number;
};

export const [SessionScopeContext, useSessionScope] =
  createRequiredContext<SessionScope>('SessionScopeContext');

export const [SessionContext, useSession] =
  createRequiredContext<Session>('SessionContext');

export function useApi(): ApiClient {
  return useSessionScope().api;
}

/** Includes the version and module gating of video and intrusion. */
export function useIsPermitted(permission: Permission): boolean {
  return isPermitted(useSession(), permission);
}

export function useServerName(): string {
  const {serverId} = useSession();
  return useServersStore(
    state => state.servers.find(server => server.id === serverId)?.name ?? '',
  );
}
