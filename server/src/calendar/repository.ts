import {getOnlyRow, type Queryable} from '../db/pool.js';
import type {CalendarEntry, NewCalendarEntry} from './schemas.js';

type EntryRow = {
  id: string;
  revision: number;
  name: string;
  targetIds: string[];
} & (
  | {kind: 'closed'; firstDate: string; lastDate: string}
  | {kind: 'unlocked' | 'cardsOnly'; startsAt: Date; endsAt: Date}
);

const COLUMNS = `id, revision, name, kind, target_ids AS "targetIds",
  first_date AS "firstDate", last_date AS "lastDate", starts_at AS "startsAt", ends_at AS "endsAt"`;

function convertRow(row: EntryRow): CalendarEntry {
  const {id, revision, name, targetIds} = row;
  const identity = {id, revision, name};
  return row.kind === 'closed'
    ? {
        ...identity,
        kind: row.kind,
        siteIds: targetIds,
        firstDate: row.firstDate,
        lastDate: row.lastDate,
      }
    : {
        ...identity,
        kind: row.kind,
        accessPointIds: targetIds,
        startsAt: row.startsAt.toISOString(),
        endsAt: row.endsAt.toISOString(),
      };
}

/** In the order name, kind, target_ids, first_date, last_date, starts_at, ends_at. */
function listColumnValues(entry: NewCalendarEntry) {
  return [
    entry.name,
    entry.kind,
    ...(entry.kind === 'closed'
      ? [entry.siteIds, entry.firstDate, entry.lastDate, null, null]
      : [
          entry.accessPointIds,
          null,
          null,
          new Date(entry.startsAt),
          new Date(entry.endsAt),
        ]),
  ];
}

export async function findCalendarEntries(
  database: Queryable,
): Promise<CalendarEntry[]> {
  const {rows} = await database.query<EntryRow>(
    `SELECT ${COLUMNS} FROM calendar_entries ORDER BY first_date, starts_at, name, id`,
  );
  return rows.map(convertRow);
}

export async function insertCalendarEntry(
  transaction: Queryable,
  entry: NewCalendarEntry,
): Promise<CalendarEntry> {
  const result = await transaction.query<EntryRow>(
    `INSERT INTO calendar_entries (name, kind, target_ids, first_date, last_date, starts_at, ends_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING ${COLUMNS}`,
    listColumnValues(entry),
  );
  return convertRow(getOnlyRow(result));
}

export async function deleteCalendarEntryRow(
  transaction: Queryable,
  entryId: string,
): Promise<void> {
  await transaction.query('DELETE FROM calendar_entries WHERE id = $1', [
    entryId,
  ]);
}
