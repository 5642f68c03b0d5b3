import type {Pool} from 'pg';
import {insertAuditEntry, type NewAuditEntry} from '../audit/repository.js';
import type {Actor} from '../authorization/actor.js';
import {runCardTransaction} from '../cardSync/transaction.js';
import {createNotFoundProblem} from '../common/problem.js';
import type {Publisher} from '../common/publisher.js';
import {storeWriteResult} from '../db/idempotencyKeys.js';
import {deleteDisabledEntryRows, updateTargetSummary} from './repository.js';
import type {AccessLevelMessage, DisabledEntry} from './schemas.js';
import {getEditableLevel} from './service.js';

export function createEntryDeletionAudit(
  level: {id: string; name: string},
  entries: Pick<DisabledEntry, 'targetName' | 'scheduleName'>[],
): NewAuditEntry {
  return {
    action: 'deleteDisabledEntries',
    targetId: level.id,
    targetName: level.name,
    before: {
      entries: entries
        .map(entry => `${entry.targetName} (${entry.scheduleName})`)
        .sort(),
    },
  };
}

/** The level's revision stays, because a save does not carry disabled entries. */
export async function deleteDisabledEntry(
  actor: Actor,
  {
    database,
    realtime,
  }: {database: Pool; realtime: Publisher<AccessLevelMessage>},
  accessLevelId: string,
  targetId: string,
): Promise<void> {
  const {id} = await runCardTransaction(database, async transaction => {
    const {level, siteIds} = await getEditableLevel(
      actor,
      transaction,
      accessLevelId,
    );
    const entry = level.disabledEntries.find(
      item => item.targetId === targetId,
    );
    if (!entry) {
      throw createNotFoundProblem('disabled entry', targetId);
    }
    await deleteDisabledEntryRows(transaction, level.id, [targetId]);
    await updateTargetSummary(transaction, level.id);
    await insertAuditEntry(transaction, actor, {
      ...createEntryDeletionAudit(level, [entry]),
      siteIds,
    });
    await storeWriteResult(transaction, actor, null);
    return level;
  });
  realtime.publish([{kind: 'accessLevel', id, change: 'updated'}]);
}
