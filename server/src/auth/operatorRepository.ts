import type {Grants} from '../authorization/permissions.js';
import type {Queryable} from '../db/pool.js';
import type {Lockout} from './lockout.js';

export type Operator = Lockout &
  Grants & {
    id: string;
    username: string;
    displayName: string;
    passwordHash: string;
    /** Null is all sites. */
    siteIds: string[] | null;
    revision: number;
    isDisabled: boolean;
  };

export const OPERATOR_COLUMNS = `id, username, display_name AS "displayName", password_hash AS "passwordHash",
  roles, permissions, site_ids AS "siteIds", revision, is_disabled AS "isDisabled",
  failed_sign_in_count AS "failedSignInCount", locked_until AS "lockedUntil"`;

export async function findPasswordHash(
  database: Queryable,
  username: string,
): Promise<string | undefined> {
  const {rows} = await database.query<{passwordHash: string}>(
    'SELECT password_hash AS "passwordHash" FROM operators WHERE username = $1',
    [username],
  );
  return rows[0]?.passwordHash;
}

export async function findOperatorForUpdate(
  transaction: Queryable,
  username: string,
): Promise<Operator | undefined> {
  const {rows} = await transaction.query<Operator>(
    `SELECT ${OPERATOR_COLUMNS} FROM operators WHERE username = $1 FOR NO KEY UPDATE`,
    [username],
  );
  return rows[0];
}

export async function updateLockout(
  database: Queryable,
  operatorId: string,
  {failedSignInCount, lockedUntil}: Lockout,
): Promise<void> {
  await database.query(
    'UPDATE operators SET failed_sign_in_count = $2, locked_until = $3 WHERE id = $1',
    [operatorId, failedSignInCount, lockedUntil],
  );
}
