import type {Queryable} from '../db/pool.js';
import type {Lockout} from './lockout.js';

/** Each device has its own five guesses, so this also bounds the guesses of someone who once knew the password. */
const MAX_DEVICE_COUNT = 20;

/** Returns undefined unless `username` has signed in on the device. */
export async function findDeviceLockout(
  database: Queryable,
  username: string,
  tokenHash: Buffer,
): Promise<Lockout | undefined> {
  const {rows} = await database.query<Lockout>(
    `SELECT device.failed_sign_in_count AS "failedSignInCount", device.locked_until AS "lockedUntil"
     FROM operator_devices AS device JOIN operators ON operators.id = device.operator_id
     WHERE token_hash = $1 AND username = $2`,
    [tokenHash, username],
  );
  return rows[0];
}

export async function isDeviceTokenIssued(
  database: Queryable,
  tokenHash: Buffer,
): Promise<boolean> {
  const {rows} = await database.query(
    'SELECT FROM operator_devices WHERE token_hash = $1 LIMIT 1',
    [tokenHash],
  );
  return rows.length > 0;
}

/** Keeps the operator's MAX_DEVICE_COUNT most recent devices. */
export async function upsertDevice(
  transaction: Queryable,
  operatorId: string,
  tokenHash: Buffer,
): Promise<void> {
  await transaction.query(
    `INSERT INTO operator_devices (token_hash, operator_id, last_sign_in_at) VALUES ($1, $2, $3)
     ON CONFLICT (token_hash, operator_id) DO UPDATE SET last_sign_in_at = $3`,
    [tokenHash, operatorId, new Date()],
  );
  await transaction.query(
    `DELETE FROM operator_devices WHERE operator_id = $1 AND token_hash IN (
       SELECT token_hash FROM operator_devices WHERE operator_id = $1 ORDER BY last_sign_in_at DESC OFFSET $2
     )`,
    [operatorId, MAX_DEVICE_COUNT],
  );
}

/** Without `tokenHash`, updates every device of the operator. */
export async function updateDeviceLockout(
  database: Queryable,
  operatorId: string,
  {failedSignInCount, lockedUntil}: Lockout,
  tokenHash?: Buffer,
): Promise<void> {
  await database.query(
    `UPDATE operator_devices SET failed_sign_in_count = $2, locked_until = $3
     WHERE operator_id = $1 AND token_hash = coalesce($4, token_hash)`,
    [operatorId, failedSignInCount, lockedUntil, tokenHash],
  );
}

export async function deleteOperatorDevices(
  database: Queryable,
  operatorId: string,
): Promise<void> {
  await database.query('DELETE FROM operator_devices WHERE operator_id = $1', [
    operatorId,
  ]);
}
