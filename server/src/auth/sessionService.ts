import {createHash, randomBytes} from 'node:crypto';
import type {Pool} from 'pg';
import {insertAuditEntry} from '../audit/repository.js';
import type {Actor} from '../authorization/actor.js';
import {runInTransaction, type Queryable} from '../db/pool.js';
import type {Installation} from '../installation/definition.js';
import {getServerInfo, type ServerInfoContext} from '../system/serverInfo.js';
import type {Operator} from './operatorRepository.js';
import type {Session} from './schemas.js';
import {
  deleteSession,
  findLiveSession,
  findLiveSessionByRevocationToken,
  insertSession,
  refreshLiveSessions,
} from './sessionRepository.js';

export type SessionContext = ServerInfoContext & {
  database: Pool;
  installation: Installation;
  realtime: {disconnectSession: (sessionId: string) => void};
};

const TOKEN_BYTE_COUNT = 32;
/** Bounds how often a busy session writes its last_seen_at. */
const ACTIVITY_WRITE_INTERVAL_MS = 10_000;

export async function createSession(
  database: Queryable,
  operator: Operator,
  lifetimeMs: number,
): Promise<{token: string; revocationToken: string; actor: Actor}> {
  const now = new Date();
  const token = createToken();
  const revocationToken = createToken();
  const expiresAt = new Date(now.getTime() + lifetimeMs);
  const {id: operatorId, username, displayName, permissions} = operator;
  const sessionId = await insertSession(
    database,
    {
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
      permissions,
    },
  };
}

export async function authenticateToken(
  database: Queryable,
  token: string,
): Promise<Actor | null> {
  const now = new Date();
  const session = await findLiveSession(database, hashToken(token), now);
  if (!session) {
    return null;
  }
  const {lastSeenAt, ...actor} = session;
  if (now.getTime() - lastSeenAt.getTime() > ACTIVITY_WRITE_INTERVAL_MS) {
    await refreshLiveSessions(database, [actor.sessionId], now);
  }
  return actor;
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
    expiresAt: actor.expiresAt.toISOString(),
    timeZone: context.installation.timeZone,
    serverTime: new Date().toISOString(),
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
  const actor = await findLiveSessionByRevocationToken(
    context.database,
    hashToken(revocationToken),
    new Date(),
  );
  if (actor) {
    await signOut(actor, context);
  }
}

function createToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
