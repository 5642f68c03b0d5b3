import {OPERATOR_COLUMNS, type Operator} from '../auth/operatorRepository.js';
import type {Grants} from '../authorization/permissions.js';
import {getOnlyRow, type Queryable} from '../db/pool.js';

export type NewOperator = Pick<
  Operator,
  'username' | 'displayName' | 'passwordHash'
> &
  Partial<Grants & Pick<Operator, 'siteIds'>>;

export async function insertOperator(
  database: Queryable,
  operator: NewOperator,
): Promise<Operator> {
  return getOnlyRow(
    await database.query<Operator>(
      `INSERT INTO operators (username, display_name, password_hash, roles, permissions, site_ids)
       VALUES ($1, $2, $3, $4, $5, $6) RETURNING ${OPERATOR_COLUMNS}`,
      [
        operator.username,
        operator.displayName,
        operator.passwordHash,
        operator.roles ?? [],
        operator.permissions ?? [],
        operator.siteIds,
      ],
    ),
  );
}

export async function findOperators(database: Queryable): Promise<Operator[]> {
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
     SET password_hash = $2, roles = $3, permissions = $4, site_ids = $5, is_disabled = $6,
       failed_sign_in_count = $7, locked_until = $8, revision = revision + 1
     WHERE id = $1`,
    [
      operator.id,
      operator.passwordHash,
      operator.roles,
      operator.permissions,
      operator.siteIds,
      operator.isDisabled,
      operator.failedSignInCount,
      operator.lockedUntil,
    ],
  );
}

export type StoredSite = {id: string; name: string; isRemoved: boolean};

export async function findSites(database: Queryable): Promise<StoredSite[]> {
  const {rows} = await database.query<StoredSite>(
    'SELECT id, name, is_removed AS "isRemoved" FROM sites ORDER BY name',
  );
  return rows;
}
