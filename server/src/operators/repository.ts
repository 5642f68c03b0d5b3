import {OPERATOR_COLUMNS, type Operator} from '../auth/operatorRepository.js';
import {SESSION_END_TIME} from '../auth/sessionRepository.js';
import {getOnlyRow, type Queryable} from '../db/pool.js';

type NewOperator = Pick<Operator, 'username' | 'displayName' | 'passwordHash'> &
  Partial<
    Pick<
      Operator,
      | 'roles'
      | 'permissions'
      | 'siteIds'
      | 'isTwoStepRequired'
      | 'passwordExpiresAt'
    >
  >;

export type OperatorRecord = Operator & {
  /** The latest end of a lockout, of the username or of a device. It can be in the past. */
  lockoutEnd: Date | null;
  twoStepEnabledAt: Date | null;
  lastSignInAt: Date | null;
  sessionCount: number;
};

/** The API names an operator by id, and the command-line tool by username. */
export type OperatorKey = {id: string} | {username: string};

export async function insertOperator(
  database: Queryable,
  operator: NewOperator,
): Promise<Operator> {
  return getOnlyRow(
    await database.query<Operator>(
      `INSERT INTO operators (username, display_name, password_hash, roles, permissions, site_ids,
         is_two_step_required, password_expires_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING ${OPERATOR_COLUMNS}`,
      [
        operator.username,
        operator.displayName,
        operator.passwordHash,
        operator.roles ?? [],
        operator.permissions ?? [],
        operator.siteIds,
        operator.isTwoStepRequired ?? false,
        operator.passwordExpiresAt,
      ],
    ),
  );
}

/** Without `key`, returns all, by username. */
export async function findOperators(
  database: Queryable,
  key?: OperatorKey,
): Promise<OperatorRecord[]> {
  const condition = key ? `${'id' in key ? 'id' : 'username'} = $2` : 'true';
  const {rows} = await database.query<OperatorRecord>(
    `SELECT ${OPERATOR_COLUMNS}, last_sign_in_at AS "lastSignInAt",
       greatest(locked_until, (SELECT max(locked_until) FROM operator_devices WHERE operator_id = operators.id))
         AS "lockoutEnd",
       (SELECT max(confirmed_at) FROM two_step_keys WHERE operator_id = operators.id) AS "twoStepEnabledAt",
       (SELECT count(*)::integer FROM sessions WHERE operator_id = operators.id AND ${SESSION_END_TIME} > $1)
         AS "sessionCount"
     FROM operators WHERE ${condition} ORDER BY username`,
    [new Date(), ...Object.values(key ?? {})],
  );
  return rows;
}

export async function updateOperatorFields(
  database: Queryable,
  operator: Operator,
): Promise<void> {
  await database.query(
    `UPDATE operators
     SET username = $2, display_name = $3, roles = $4, permissions = $5, site_ids = $6,
       is_two_step_required = $7, revision = revision + 1
     WHERE id = $1`,
    [
      operator.id,
      operator.username,
      operator.displayName,
      operator.roles,
      operator.permissions,
      operator.siteIds,
      operator.isTwoStepRequired,
    ],
  );
}

export async function updateOperatorState(
  database: Queryable,
  operatorId: string,
  isDisabled: boolean,
): Promise<void> {
  await database.query('UPDATE operators SET is_disabled = $2 WHERE id = $1', [
    operatorId,
    isDisabled,
  ]);
}

export type StoredSite = {id: string; name: string; isRemoved: boolean};

export async function findSites(database: Queryable): Promise<StoredSite[]> {
  const {rows} = await database.query<StoredSite>(
    'SELECT id, name, is_removed AS "isRemoved" FROM sites ORDER BY name',
  );
  return rows;
}
