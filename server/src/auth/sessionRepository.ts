import type {Actor} from '../authorization/actor.js';
import {getOnlyRow, type Queryable} from '../db/pool.js';

const IDLE_TIMEOUT = "interval '15 minutes'";

/** Expects the current time as parameter $1. */
const LIVE_SESSIONS = `sessions JOIN operators ON operators.id = sessions.operator_id
  AND NOT operators.is_disabled
  AND sessions.expires_at > $1
  AND sessions.last_seen_at > $1::timestamptz - ${IDLE_TIMEOUT}`;

const ACTOR_COLUMNS = `sessions.id AS "sessionId", expires_at AS "expiresAt", operator_id AS "operatorId",
  username, display_name AS "displayName", permissions`;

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

export async function findLiveSession(
  database: Queryable,
  tokenHash: Buffer,
  now: Date,
) {
  const {rows} = await database.query<Actor & {lastSeenAt: Date}>({
    // Every request runs this statement; the name makes each connection plan it once.
    name: 'findLiveSession',
    text: `SELECT ${ACTOR_COLUMNS}, last_seen_at AS "lastSeenAt" FROM ${LIVE_SESSIONS} WHERE token_hash = $2`,
    values: [now, tokenHash],
  });
  return rows[0];
}

export async function findLiveSessionById(
  database: Queryable,
  sessionId: string,
  now: Date,
): Promise<Actor | undefined> {
  const {rows} = await database.query<Actor>(
    `SELECT ${ACTOR_COLUMNS} FROM ${LIVE_SESSIONS} WHERE sessions.id = $2`,
    [now, sessionId],
  );
  return rows[0];
}

export async function findLiveSessionByRevocationToken(
  database: Queryable,
  revocationTokenHash: Buffer,
  now: Date,
): Promise<Actor | undefined> {
  const {rows} = await database.query<Actor>(
    `SELECT ${ACTOR_COLUMNS} FROM ${LIVE_SESSIONS} WHERE revocation_token_hash = $2`,
    [now, revocationTokenHash],
  );
  return rows[0];
}

/** Records activity on those of `sessionIds` that are still live, and returns their actors. */
export async function refreshLiveSessions(
  database: Queryable,
  sessionIds: string[],
  now: Date,
): Promise<Actor[]> {
  const {rows} = await database.query<Actor>(
    `WITH live AS (SELECT ${ACTOR_COLUMNS} FROM ${LIVE_SESSIONS} WHERE sessions.id = ANY($2))
     UPDATE sessions SET last_seen_at = $1 FROM live WHERE sessions.id = live."sessionId"
     RETURNING live.*`,
    [now, sessionIds],
  );
  return rows;
}

export async function findSignedInOperatorIds(
  database: Queryable,
  now: Date,
): Promise<string[]> {
  const {rows} = await database.query<{operatorId: string}>(
    `SELECT DISTINCT operator_id AS "operatorId" FROM ${LIVE_SESSIONS}`,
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

export async function deleteExpiredSessions(
  database: Queryable,
  now: Date,
): Promise<void> {
  await database.query('DELETE FROM sessions WHERE expires_at <= $1', [now]);
}

export async function deleteOperatorSessions(
  database: Queryable,
  operatorId: string,
): Promise<void> {
  await database.query('DELETE FROM sessions WHERE operator_id = $1', [
    operatorId,
  ]);
}
