import type {Pool} from 'pg';
import {enqueueLevelChange} from '../cardSync/queueRepository.js';
import {runCardTransaction} from '../cardSync/transaction.js';
import type {Queryable} from '../db/pool.js';
import {findAccessLevels, updateTargetSummary} from './repository.js';

/** Updates what derives from a level's grants: its counts and sites, and its cards on the controllers. */
export async function refreshLevelGrants(
  transaction: Queryable,
  accessLevelId: string,
): Promise<void> {
  await updateTargetSummary(transaction, accessLevelId);
  await enqueueLevelChange(transaction, accessLevelId);
}

/** Applies the schedules and equipment that changed in the site file since the last start. */
export function refreshAllLevelGrants(database: Pool): Promise<void> {
  return runCardTransaction(database, async transaction => {
    for (const level of await findAccessLevels(transaction)) {
      await refreshLevelGrants(transaction, level.id);
    }
  });
}
