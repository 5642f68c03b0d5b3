import type {Actor} from '../authorization/actor.js';
import {resolvePermissions, type Grants} from '../authorization/permissions.js';
import {getOnlyRow, type Queryable} from '../db/pool.js';

export const IDLE_TIMEOUT_MS = 15 * 60_000;

/** `actor.expiresAt` and `lastSeenAt` can be behind the values in the session tracker. */
export type StoredSession = {actor: Actor; lastSeenAt: Date};

const ENABLED_SESSIONS =
  'sessions JOIN operators ON operators.id = sessions.operator_id AND NOT operators.is_disabled';

const END_TIME = `least(expires_at, last_seen_at + interval '${IDLE_TIMEOUT_MS} milliseconds')`;

export async function insertSession(
  database: Queryable,
  session: {
    tokenHash: Buffer;
    revocationTokenHash: Buffer;
    operatorId: string;
    expiresAt: Date;
  },
  now: Date,
): Promise<string> {
  const result = await database.query<{id: string}>(
    `INSERT INTO sessions (token_hash, revocation_token_hash, operator_id, expires_at, last_seen_at)
     VALUES ($1, $2, $3, $4, $5) RETURNING id`,
    [
      session.tokenHash,
      session.revocationTokenHash,
      session.operatorId,
      session.expiresAt,
      now,
    ],
  );
  return getOnlyRow(result).id;
}

/** Every request runs one of these statements; `name` makes each connection plan it once. */
async function findSessions(
  database: Queryable,
  name: string,
  condition: string,
  value: unknown,
): Promise<StoredSession[]> {
  const {rows} = await database.query<Actor & Grants & {lastSeenAt: Date}>({
    name,
    text: `SELECT sessions.id AS "sessionId", expires_at AS "expiresAt", last_seen_at AS "lastSeenAt",
        operator_id AS "operatorId", username, display_name AS "displayName", roles, permissions,
        site_ids AS "siteIds"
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
    `SELECT DISTINCT operator_id AS "operatorId" FROM ${ENABLED_SESSIONS} WHERE ${END_TIME} > $1`,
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
  await database.query(`DELETE FROM sessions WHERE ${END_TIME} < $1`, [time]);
}

export async function deleteOperatorSessions(
  database: Queryable,
  operatorId: string,
): Promise<void> {
  await database.query('DELETE FROM sessions WHERE operator_id = $1', [
    operatorId,
  ]);
}
