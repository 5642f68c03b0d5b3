import type {Permission} from '../authorization/permissions.js';
import {getOnlyRow, type Queryable} from '../db/pool.js';
import type {Lockout} from './lockout.js';

export type Operator = Lockout & {
  id: string;
  username: string;
  displayName: string;
  passwordHash: string;
  permissions: Permission[];
  isDisabled: boolean;
};

const OPERATOR_COLUMNS = `id, username, display_name AS "displayName", password_hash AS "passwordHash",
  permissions, is_disabled AS "isDisabled", failed_sign_in_count AS "failedSignInCount",
  locked_until AS "lockedUntil"`;

export async function insertOperator(
  database: Queryable,
  operator: Pick<
    Operator,
    'username' | 'displayName' | 'passwordHash' | 'permissions'
  >,
): Promise<Operator> {
  return getOnlyRow(
    await database.query<Operator>(
      `INSERT INTO operators (username, display_name, password_hash, permissions)
       VALUES ($1, $2, $3, $4) RETURNING ${OPERATOR_COLUMNS}`,
      [
        operator.username,
        operator.displayName,
        operator.passwordHash,
        operator.permissions,
      ],
    ),
  );
}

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

export async function listOperators(database: Queryable): Promise<Operator[]> {
  const {rows} = await database.query<Operator>(
    `SELECT ${OPERATOR_COLUMNS} FROM operators ORDER BY username`,
  );
  return rows;
}

export async function updateOperator(
  database: Queryable,
  operator: Operator,
): Promise<void> {
  await database.query(
    `UPDATE operators
     SET password_hash = $2, permissions = $3, is_disabled = $4, failed_sign_in_count = $5, locked_until = $6
     WHERE id = $1`,
    [
      operator.id,
      operator.passwordHash,
      operator.permissions,
      operator.isDisabled,
      operator.failedSignInCount,
      operator.lockedUntil,
    ],
  );
}
