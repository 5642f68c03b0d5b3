import type {Pool} from 'pg';
import {insertAuditEntry} from '../audit/repository.js';
import {acquireLock, runInLockedTransaction} from '../db/advisoryLocks.js';
import {eraseRollCallPerson} from '../rollCalls/peopleRepository.js';
import {StartupError} from '../runtime/startupError.js';
import {
  deleteWriteResults,
  eraseAuditValues,
  eraseCardRecords,
  eraseEvents,
  eraseReports,
  findErasureTarget,
  lockReportJobs,
} from './repository.js';

/** Removes a deleted card's personal values in one transaction. Its numbers stay, so a lost one remains blocked. */
export async function eraseCardholder(
  database: Pool,
  {cardId, number}: {cardId: string; number: string},
): Promise<{eventCount: number; reportFileCount: number}> {
  const target = await findErasureTarget(database, cardId);
  // Each of these writers copies names, and could store one again after its erasure.
  return runInLockedTransaction(database, 'cardWriter', async transaction => {
    await acquireLock(transaction, 'rollCallWriter');
    if (await lockReportJobs(transaction)) {
      throw new StartupError(
        'A report is being rendered or mailed, and may contain the name. Repeat the command once the server has finished it.',
      );
    }
    await eraseAuditValues(transaction, target);
    const reportFileCount = await eraseReports(transaction, target);
    await eraseRollCallPerson(transaction, cardId, target.erasedName);

    // Last, because new events wait for it.
    await acquireLock(transaction, 'eventWriter');
    await eraseCardRecords(transaction, target);
    const eventCount = await eraseEvents(transaction, target);
    await deleteWriteResults(transaction, target);
    await insertAuditEntry(transaction, null, {
      action: 'eraseCardholder',
      targetId: cardId,
      targetName: target.erasedName,
      after: {number},
    });
    return {eventCount, reportFileCount};
  });
}
