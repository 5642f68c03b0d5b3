import {createStore} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import type {Schemas} from '../api/types';
import type {KeyValueStorage} from '../services/storage';

export type Session = Omit<Schemas['Session'], 'serverTime'> & {
  serverId: string;
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
};

/** The token, and the only address that it may be sent to. */
export type SessionCredentials = {baseUrl: string; token: string};

export type SessionEndReason =
  'signedOut' | 'expired' | 'inactive' | 'serverChanged';

export type SessionState = {
  session: Session | null;
  /** Stored in secure storage only. */
  credentials: SessionCredentials | null;
  /** The server whose Sign in screen opens first while there is no session, and why. */
  signInPrompt: {serverId: string; endReason: SessionEndReason} | null;
};

/** The functions in src/session/ change this state, together with the device's storage. */
export function createSessionStore(storage: KeyValueStorage) {
  return createStore<SessionState>()(
    persist(
      (): SessionState => ({
        session: null,
        credentials: null,
        signInPrompt: null,
      }),
      {
        name: 'session',
        version: 1,
        storage: createJSONStorage(() => storage),
        partialize: ({session}) => ({session}),
        skipHydration: true,
      },
    ),
  );
}
