import {createStore} from 'zustand';
import {persist} from 'zustand/middleware';
import type {SessionCredentials} from '../api/client';
import type {Schemas} from '../api/types';
import type {KeyValueStorage} from '../services/storage';
import {createPersistOptions} from './persistOptions';

export type Session = Omit<Schemas['Session'], 'serverTime'> & {
  serverId: string;
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
};

export type SessionEndReason =
  'signedOut' | 'expired' | 'inactive' | 'serverChanged' | 'passwordRequested';

export type SessionState = {
  session: Session | null;
  /** Stored in secure storage only. */
  credentials: SessionCredentials | null;
  /** Epoch milliseconds on the device's clock. */
  lastActivityAt: number;
  /** True while the biometric lock screen covers the app. */
  isLocked: boolean;
  isIntegrityWarningDismissed: boolean;
  /** The server whose Sign in screen opens first while there is no session, and why. */
  signInPrompt: {serverId: string; endReason: SessionEndReason} | null;
};

export function getAccountKey({serverId, operatorId}: Session): string {
  return `${serverId}/${operatorId}`;
}

/** The functions in src/session/ change this state, together with the device's storage. */
export function createSessionStore(storage: KeyValueStorage) {
  return createStore<SessionState>()(
    persist(
      (): SessionState => ({
        session: null,
        credentials: null,
        lastActivityAt: 0,
        isLocked: false,
        isIntegrityWarningDismissed: false,
        signInPrompt: null,
      }),
      {
        ...createPersistOptions('session', storage),
        partialize: ({
          session,
          lastActivityAt,
          isIntegrityWarningDismissed,
        }) => ({session, lastActivityAt, isIntegrityWarningDismissed}),
      },
    ),
  );
}

/** A session that release 1.0 stored has no `siteIds`, and had all sites. */
export function getRightsKey({permissions, siteIds}: Session): string {
  return JSON.stringify([permissions, siteIds ?? null]);
}
