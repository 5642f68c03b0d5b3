import {insertAuditEntry, type AuditSnapshot} from '../audit/repository.js';
import type {Actor} from '../authorization/actor.js';
import {DAY_MS} from '../common/durations.js';
import {createSinglePage, type Page} from '../common/pagination.js';
import {ProblemError} from '../common/problem.js';
import type {Publisher} from '../common/publisher.js';
import {requireCurrentRevision} from '../common/revision.js';
import {storeWriteResult} from '../db/idempotencyKeys.js';
import type {Queryable} from '../db/pool.js';
import {
  listAccessPoints,
  type Installation,
} from '../installation/definition.js';
import type {Calendar} from './calendar.js';
import {
  filterAccessPoints,
  getEditableEntry,
  listEntrySiteIds,
  listVisibleEntries,
  requireValidEntry,
} from './entryAccess.js';
import {
  countEntriesEndingAfter,
  deleteCalendarEntryRow,
  deleteEntriesEndedBefore,
  findCalendarEntries,
  insertCalendarEntry,
  updateCalendarEntryRow,
} from './repository.js';
import type {
  CalendarEntry,
  CalendarEntryUpdate,
  CalendarMessage,
  NewCalendarEntry,
} from './schemas.js';

const MAX_UPCOMING_ENTRY_COUNT = 1000;
const RETENTION_MS = 366 * DAY_MS;

type CalendarContext = {
  calendar: Calendar;
  installation: Installation;
  realtime: Publisher<CalendarMessage>;
};

export function listCalendarEntries(
  actor: Actor,
  {calendar, installation}: CalendarContext,
): Page<CalendarEntry> {
  return createSinglePage(
    listVisibleEntries(actor, installation, calendar.listEntries()),
  );
}

async function writeEntries<Result>(
  actor: Actor,
  {calendar, realtime}: CalendarContext,
  operation: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  const result = await calendar.runTransaction(async transaction => {
    const writeResult = await operation(transaction);
    const now = Date.now();
    await deleteEntriesEndedBefore(transaction, new Date(now - RETENTION_MS));
    if (
      (await countEntriesEndingAfter(transaction, new Date(now))) >
      MAX_UPCOMING_ENTRY_COUNT
    ) {
      throw new ProblemError(
        'TOO_MANY_CALENDAR_ENTRIES',
        `The calendar holds at most ${MAX_UPCOMING_ENTRY_COUNT} entries that have not ended`,
      );
    }
    return storeWriteResult(transaction, actor, writeResult);
  });
  realtime.publish([{kind: 'calendar'}]);
  return result;
}

async function insertAuditedEntry(
  transaction: Queryable,
  actor: Actor,
  installation: Installation,
  input: NewCalendarEntry,
): Promise<CalendarEntry> {
  requireValidEntry(actor, installation, input);
  const entry = await insertCalendarEntry(transaction, input);
  await auditChange(transaction, actor, installation, {
    action: 'createCalendarEntry',
    entry,
  });
  return entry;
}

export function createCalendarEntry(
  actor: Actor,
  context: CalendarContext,
  input: NewCalendarEntry,
): Promise<CalendarEntry> {
  return writeEntries(actor, context, transaction =>
    insertAuditedEntry(transaction, actor, context.installation, input),
  );
}

/** Creates all of `inputs` or none. */
export function createCalendarEntries(
  actor: Actor,
  context: CalendarContext,
  inputs: NewCalendarEntry[],
): Promise<Page<CalendarEntry>> {
  return writeEntries(actor, context, async transaction => {
    const entries: CalendarEntry[] = [];
    for (const input of inputs) {
      entries.push(
        await insertAuditedEntry(
          transaction,
          actor,
          context.installation,
          input,
        ),
      );
    }
    return createSinglePage(entries);
  });
}

export function updateCalendarEntry(
  actor: Actor,
  context: CalendarContext,
  entryId: string,
  update: CalendarEntryUpdate,
): Promise<CalendarEntry> {
  const {installation} = context;
  return writeEntries(actor, context, async transaction => {
    const entries = await findCalendarEntries(transaction);
    const previous = getEditableEntry(actor, installation, entries, entryId);
    requireCurrentRevision(previous.revision, update.revision);
    requireValidEntry(actor, installation, update, previous);
    const entry = await updateCalendarEntryRow(
      transaction,
      previous.id,
      update,
    );
    await auditChange(transaction, actor, installation, {
      action: 'updateCalendarEntry',
      entry,
      previous,
    });
    return entry;
  });
}

export async function deleteCalendarEntry(
  actor: Actor,
  context: CalendarContext,
  entryId: string,
): Promise<void> {
  const {installation} = context;
  await writeEntries(actor, context, async transaction => {
    const entries = await findCalendarEntries(transaction);
    const entry = getEditableEntry(actor, installation, entries, entryId);
    await deleteCalendarEntryRow(transaction, entry.id);
    await auditChange(transaction, actor, installation, {
      action: 'deleteCalendarEntry',
      entry,
      previous: entry,
    });
    return null;
  });
}

type EntryChange = {
  action: 'createCalendarEntry' | 'updateCalendarEntry' | 'deleteCalendarEntry';
  entry: CalendarEntry;
  previous?: CalendarEntry;
};

function auditChange(
  transaction: Queryable,
  actor: Actor,
  installation: Installation,
  {action, entry, previous}: EntryChange,
): Promise<void> {
  return insertAuditEntry(transaction, actor, {
    action,
    targetId: entry.id,
    targetName: entry.name,
    siteIds: listEntrySiteIds(installation, [entry, previous ?? entry]),
    before: previous && createSnapshot(installation, previous),
    after:
      action === 'deleteCalendarEntry'
        ? undefined
        : createSnapshot(installation, entry),
  });
}

/** Has the fields of every kind, so that a change of the kind shows what it removed. */
function createSnapshot(
  installation: Installation,
  entry: CalendarEntry,
): AuditSnapshot {
  const isClosed = entry.kind === 'closed';
  const targets = isClosed
    ? installation.sites.filter(({id}) => entry.siteIds.includes(id))
    : filterAccessPoints(listAccessPoints(installation), entry);
  return {
    name: entry.name,
    entryKind: entry.kind,
    targets: targets.map(({name}) => name).sort(),
    firstDate: isClosed ? entry.firstDate : null,
    lastDate: isClosed ? entry.lastDate : null,
    startsAt: isClosed ? null : entry.startsAt,
    endsAt: isClosed ? null : entry.endsAt,
  };
}
