import type {Pool} from 'pg';
import {runInLockedTransaction} from '../db/advisoryLocks.js';
import type {Queryable} from '../db/pool.js';
import {findCalendarEntries} from './repository.js';
import type {CalendarEntry, ClosedEntry} from './schemas.js';

export type Calendar = Awaited<ReturnType<typeof loadCalendar>>;

/** Holds the committed entries in memory, so that no door or swipe waits for the database. */
export async function loadCalendar(database: Pool) {
  const listeners: (() => void)[] = [];
  let entries: readonly CalendarEntry[] = [];
  let closures: readonly ClosedEntry[] = [];

  function setEntries(newEntries: CalendarEntry[]) {
    entries = newEntries;
    closures = newEntries.filter(entry => entry.kind === 'closed');
    listeners.forEach(listener => listener());
  }

  setEntries(await findCalendarEntries(database));

  return {
    /** Returns the same array until the next change. */
    listEntries: () => entries,
    listClosures: () => closures,
    /** `listener` runs after each committed change, and must not throw. */
    onChange: (listener: () => void) => void listeners.push(listener),
    /** Runs `operation` as the only writer of entries, and applies its changes once they have committed. */
    async runTransaction<Result>(
      operation: (transaction: Queryable) => Promise<Result>,
    ): Promise<Result> {
      const committed = await runInLockedTransaction(
        database,
        'calendarWriter',
        async transaction => ({
          result: await operation(transaction),
          entries: await findCalendarEntries(transaction),
        }),
      );
      setEntries(committed.entries);
      return committed.result;
    },
  };
}
