import type {Pool} from 'pg';
import {insertAuditEntry} from '../audit/repository.js';
import type {Actor} from '../authorization/actor.js';
import {resolvePermissions} from '../authorization/permissions.js';
import {runInTransaction, type Queryable} from '../db/pool.js';
import type {Installation} from '../installation/definition.js';
import type {DatabaseMonitor} from '../system/databaseMonitor.js';
import {getServerInfo, type ServerInfoContext} from '../system/serverInfo.js';
import type {Operator} from './operatorRepository.js';
import type {Session} from './schemas.js';
import {
  deleteSession,
  findSessionByRevocationTokenHash,
  insertSession,
  type SessionDevice,
} from './sessionRepository.js';
import type {SessionTracker} from './sessionTracker.js';
import {createToken, hashToken} from './tokens.js';

export type SessionContext = ServerInfoContext & {
  database: Pool;
  databaseMonitor: DatabaseMonitor;
  installation: Installation;
  sessions: SessionTracker;
  realtime: {disconnectSession: (sessionId: string) => void};
};

export type SocketContext = {realtime: {checkSessions: () => Promise<void>}};

/** Applies a committed change to the open sockets. A failure must not fail the write, and the periodic check repeats it. */
export function applySessionChanges({realtime}: SocketContext): Promise<void> {
  return realtime.checkSessions().catch(() => {});
}

export async function createSession(
  database: Queryable,
  operator: Operator,
  lifetimeMs: number,
  device?: SessionDevice,
): Promise<{token: string; revocationToken: string; actor: Actor}> {
  const now = new Date();
  const token = createToken();
  const revocationToken = createToken();
  const expiresAt = new Date(now.getTime() + lifetimeMs);
  const {id: operatorId, username, displayName, siteIds} = operator;
  const sessionId = await insertSession(
    database,
    {
      ...device,
      tokenHash: hashToken(token),
      revocationTokenHash: hashToken(revocationToken),
      operatorId,
      expiresAt,
    },
    now,
  );
  return {
    token,
    revocationToken,
    actor: {
      sessionId,
      expiresAt,
      operatorId,
      username,
      displayName,
      permissions: resolvePermissions(operator),
      siteIds,
    },
  };
}

export function describeSession(
  actor: Actor,
  context: SessionContext,
): Session {
  return {
    operatorId: actor.operatorId,
    username: actor.username,
    displayName: actor.displayName,
    permissions: actor.permissions,
    siteIds: actor.siteIds,
    expiresAt: actor.expiresAt.toISOString(),
    timeZone: context.installation.timeZone,
    serverTime: new Date().toISOString(),
    isDatabaseWritable: context.databaseMonitor.isWritable(),
    ...getServerInfo(context),
  };
}

export async function signOut(
  actor: Actor,
  context: SessionContext,
): Promise<void> {
  await runInTransaction(context.database, async transaction => {
    await deleteSession(transaction, actor.sessionId);
    await insertAuditEntry(transaction, actor, {action: 'signOut'});
  });
  context.realtime.disconnectSession(actor.sessionId);
}

/** Succeeds for an unknown `revocationToken` too, because its session has ended either way. */
export async function revokeSession(
  context: SessionContext,
  revocationToken: string,
): Promise<void> {
  const session = await findSessionByRevocationTokenHash(
    context.database,
    hashToken(revocationToken),
  );
  const actor =
    session && (await context.sessions.findLiveActor(session.actor.sessionId));
  if (actor) {
    await signOut(actor, context);
  }
}
