import type {Queryable} from '../db/pool.js';

export type TwoStepKey = {
  operatorId: string;
  encryptedSecret: Buffer;
  /** Those of the unused codes. */
  recoveryCodeHashes: Buffer[];
  lastCounter: number | null;
  /** Null until the operator has entered the key's first code. */
  confirmedAt: Date | null;
};

type KeyState = 'confirmed' | 'pending';

export async function findTwoStepKey(
  database: Queryable,
  operatorId: string,
  state: KeyState,
): Promise<TwoStepKey | undefined> {
  const {rows} = await database.query<TwoStepKey>(
    `SELECT operator_id AS "operatorId", encrypted_secret AS "encryptedSecret",
       recovery_code_hashes AS "recoveryCodeHashes", last_counter AS "lastCounter", confirmed_at AS "confirmedAt"
     FROM two_step_keys WHERE operator_id = $1 AND (confirmed_at IS NULL) = $2`,
    [operatorId, state === 'pending'],
  );
  return rows[0];
}

/** Replaces the operator's key of the same state. */
export async function upsertTwoStepKey(
  database: Queryable,
  key: TwoStepKey,
): Promise<void> {
  await database.query(
    `INSERT INTO two_step_keys (operator_id, encrypted_secret, recovery_code_hashes, last_counter, confirmed_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (operator_id, (confirmed_at IS NULL)) DO UPDATE
     SET encrypted_secret = $2, recovery_code_hashes = $3, last_counter = $4, confirmed_at = $5`,
    [
      key.operatorId,
      key.encryptedSecret,
      key.recoveryCodeHashes,
      key.lastCounter,
      key.confirmedAt,
    ],
  );
}

export async function deleteTwoStepKeys(
  database: Queryable,
  operatorId: string,
  state: 'pending' | 'all',
): Promise<void> {
  await database.query(
    'DELETE FROM two_step_keys WHERE operator_id = $1 AND (confirmed_at IS NULL OR $2)',
    [operatorId, state === 'all'],
  );
}
