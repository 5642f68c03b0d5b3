import type {Queryable} from '../db/pool.js';

/** Returns false when `commandId` was received before. */
export async function insertCommandId(
  transaction: Queryable,
  commandId: string,
  operatorId: string,
): Promise<boolean> {
  const {rowCount} = await transaction.query(
    `INSERT INTO commands (id, operator_id, received_at) VALUES ($1, $2, $3)
     ON CONFLICT (id) DO NOTHING`,
    [commandId, operatorId, new Date()],
  );
  return rowCount === 1;
}

export async function deleteCommandIdsReceivedBefore(
  database: Queryable,
  time: Date,
): Promise<void> {
  await database.query('DELETE FROM commands WHERE received_at < $1', [time]);
}
