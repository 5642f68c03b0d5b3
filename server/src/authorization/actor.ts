import {ProblemError} from '../common/problem.js';
import type {Permission} from './permissions.js';

/** The signed-in operator behind a request or a socket. */
export type Actor = {
  sessionId: string;
  expiresAt: Date;
  operatorId: string;
  username: string;
  displayName: string;
  /** Those of the operator's roles, and the single ones. */
  permissions: Permission[];
  /** Null is all sites. Decide with `hasSiteAccess`. */
  siteIds: string[] | null;
  /** Set for a request with an Idempotency-Key, and read by `storeWriteResult`. */
  idempotency?: {keyHash: Buffer; requestHash: Buffer};
};

/** An operator's identity and rights, for work that runs without a session. */
export type Principal = Omit<Actor, 'sessionId' | 'expiresAt' | 'idempotency'>;

/** True when the actor has at least one of `permissions`. */
export function hasPermission(
  actor: Principal,
  ...permissions: Permission[]
): boolean {
  return permissions.some(permission => actor.permissions.includes(permission));
}

export function requirePermission(
  actor: Principal,
  ...permissions: Permission[]
): void {
  if (!hasPermission(actor, ...permissions)) {
    throw new ProblemError(
      'NOT_PERMITTED',
      `Operator "${actor.username}" lacks permission ${permissions.join(' or ')}`,
    );
  }
}
