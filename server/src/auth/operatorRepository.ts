import type {AssignedRights} from '../authorization/permissions.js';
import type {Queryable} from '../db/pool.js';
import type {Lockout} from './lockout.js';

export type Operator = Lockout &
  AssignedRights & {
    id: string;
    username: string;
    displayName: string;
    passwordHash: string;
    /** Null unless the password is temporary. */
    passwordExpiresAt: Date | null;
    isTwoStepRequired: boolean;
    /** Null is all sites. */
    siteIds: string[] | null;
    revision: number;
    isDisabled: boolean;
  };

export const OPERATOR_COLUMNS = `id, username, display_name AS "displayName", password_hash AS "passwordHash",
  password_expires_at AS "passwordExpiresAt", is_two_step_required AS "isTwoStepRequired",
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

export async function updatePassword(
  database: Queryable,
  operatorId: string,
  passwordHash: string,
  expiresAt: Date | null = null,
): Promise<void> {
  await database.query(
    'UPDATE operators SET password_hash = $2, password_expires_at = $3 WHERE id = $1',
    [operatorId, passwordHash, expiresAt],
  );
}

export async function updateLastSignInTime(
  database: Queryable,
  operatorId: string,
): Promise<void> {
  await database.query(
    'UPDATE operators SET last_sign_in_at = $2 WHERE id = $1',
    [operatorId, new Date()],
  );
}

export async function isTwoStepRequired(
  database: Queryable,
  operatorId: string,
): Promise<boolean> {
  const {rows} = await database.query(
    'SELECT FROM operators WHERE id = $1 AND is_two_step_required',
    [operatorId],
  );
  return rows.length > 0;
}
