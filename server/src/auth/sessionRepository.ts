import type {Actor} from '../authorization/actor.js';
import {
  resolvePermissions,
  type AssignedRights,
} from '../authorization/permissions.js';
import {getOnlyRow, type Queryable} from '../db/pool.js';

export const IDLE_TIMEOUT_MS = 15 * 60_000;

/** `actor.expiresAt` and `lastSeenAt` can be behind the values in the session tracker. */
export type StoredSession = {actor: Actor; lastSeenAt: Date};

const ENABLED_SESSIONS =
  'sessions JOIN operators ON operators.id = sessions.operator_id AND NOT operators.is_disabled';

export const SESSION_END_TIME = `least(expires_at, last_seen_at + interval '${IDLE_TIMEOUT_MS} milliseconds')`;

export type SessionDevice = {deviceName?: string; deviceTokenHash?: Buffer};

export async function insertSession(
  database: Queryable,
  session: SessionDevice & {
    tokenHash: Buffer;
    revocationTokenHash: Buffer;
    operatorId: string;
    expiresAt: Date;
  },
  now: Date,
): Promise<string> {
  const result = await database.query<{id: string}>(
    `INSERT INTO sessions (token_hash, revocation_token_hash, operator_id, expires_at, last_seen_at,
       created_at, device_name, device_token_hash)
     VALUES ($1, $2, $3, $4, $5, $5, $6, $7) RETURNING id`,
    [
      session.tokenHash,
      session.revocationTokenHash,
      session.operatorId,
      session.expiresAt,
      now,
      session.deviceName,
      session.deviceTokenHash,
    ],
  );
  return getOnlyRow(result).id;
}

/** Every request runs one of these statements; `name` makes each connection plan it once. pg parses JSON faster than an array. */
async function findSessions(
  database: Queryable,
  name: string,
  condition: string,
  value: unknown,
): Promise<StoredSession[]> {
  const {rows} = await database.query<
    Actor & AssignedRights & {lastSeenAt: Date}
  >({
    name,
    text: `SELECT sessions.id AS "sessionId", expires_at AS "expiresAt", last_seen_at AS "lastSeenAt",
        operator_id AS "operatorId", username, display_name AS "displayName", to_json(roles) AS roles,
        to_json(permissions) AS permissions, to_json(site_ids) AS "siteIds"
      FROM ${ENABLED_SESSIONS} WHERE ${condition}`,
    values: [value],
  });
  return rows.map(({lastSeenAt, roles, permissions, ...actor}) => ({
    actor: {...actor, permissions: resolvePermissions({roles, permissions})},
    lastSeenAt,
  }));
}

export async function findSessionByTokenHash(
  database: Queryable,
  tokenHash: Buffer,
): Promise<StoredSession | undefined> {
  const [session] = await findSessions(
    database,
    'findSessionByTokenHash',
    'token_hash = $1',
    tokenHash,
  );
  return session;
}

export async function findSessionByRevocationTokenHash(
  database: Queryable,
  revocationTokenHash: Buffer,
): Promise<StoredSession | undefined> {
  const [session] = await findSessions(
    database,
    'findSessionByRevocationTokenHash',
    'revocation_token_hash = $1',
    revocationTokenHash,
  );
  return session;
}

export function findSessionsById(
  database: Queryable,
  sessionIds: string[],
): Promise<StoredSession[]> {
  return findSessions(
    database,
    'findSessionsById',
    'sessions.id = ANY($1)',
    sessionIds,
  );
}

export async function updateSessionTimes(
  database: Queryable,
  sessions: {id: string; expiresAt: Date; lastSeenAt: Date}[],
): Promise<void> {
  await database.query(
    `UPDATE sessions SET expires_at = times."expiresAt", last_seen_at = times."lastSeenAt"
     FROM jsonb_to_recordset($1) AS times (id uuid, "expiresAt" timestamptz, "lastSeenAt" timestamptz)
     WHERE sessions.id = times.id`,
    [JSON.stringify(sessions)],
  );
}

export async function findSignedInOperatorIds(
  database: Queryable,
  now: Date,
): Promise<string[]> {
  const {rows} = await database.query<{operatorId: string}>(
    `SELECT DISTINCT operator_id AS "operatorId" FROM ${ENABLED_SESSIONS} WHERE ${SESSION_END_TIME} > $1`,
    [now],
  );
  return rows.map(row => row.operatorId);
}

export async function deleteSession(
  database: Queryable,
  sessionId: string,
): Promise<void> {
  await database.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export async function deleteSessionsEndedBefore(
  database: Queryable,
  time: Date,
): Promise<void> {
  await database.query(`DELETE FROM sessions WHERE ${SESSION_END_TIME} < $1`, [
    time,
  ]);
}

/** Resolves with the number of deleted sessions. */
export async function deleteOperatorSessions(
  database: Queryable,
  operatorId: string,
  keptSessionId?: string,
): Promise<number> {
  const {rowCount} = await database.query(
    'DELETE FROM sessions WHERE operator_id = $1 AND id IS DISTINCT FROM $2',
    [operatorId, keptSessionId],
  );
  return rowCount ?? 0;
}

/** Resolves with 0 when `sessionId` is no session of `operatorId`. */
export async function deleteOperatorSession(
  database: Queryable,
  operatorId: string,
  sessionId: string,
): Promise<number> {
  const {rowCount} = await database.query(
    'DELETE FROM sessions WHERE operator_id = $1 AND id = $2',
    [operatorId, sessionId],
  );
  return rowCount ?? 0;
}

type SessionSummary = {
  id: string;
  deviceName: string | null;
  createdAt: Date | null;
  lastSeenAt: Date;
};

/** Returns the actor's session, then the operator's other live ones, the most recently used first. */
export async function findOperatorSessions(
  database: Queryable,
  {operatorId, sessionId}: Actor,
): Promise<SessionSummary[]> {
  const {rows} = await database.query<SessionSummary>(
    `SELECT id, device_name AS "deviceName", created_at AS "createdAt", last_seen_at AS "lastSeenAt"
     FROM sessions WHERE operator_id = $1 AND (id = $2 OR ${SESSION_END_TIME} > $3)
     ORDER BY id = $2 DESC, last_seen_at DESC`,
    [operatorId, sessionId, new Date()],
  );
  return rows;
}

export async function findDeviceTokenHash(
  database: Queryable,
  sessionId: string,
): Promise<Buffer | undefined> {
  const {rows} = await database.query<{tokenHash: Buffer | null}>(
    'SELECT device_token_hash AS "tokenHash" FROM sessions WHERE id = $1',
    [sessionId],
  );
  return rows[0]?.tokenHash ?? undefined;
}
