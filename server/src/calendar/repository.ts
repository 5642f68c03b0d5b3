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

export async function updateCalendarEntryRow(
  transaction: Queryable,
  entryId: string,
  entry: NewCalendarEntry,
): Promise<CalendarEntry> {
  const result = await transaction.query<EntryRow>(
    `UPDATE calendar_entries
     SET (name, kind, target_ids, first_date, last_date, starts_at, ends_at) = ($1, $2, $3, $4, $5, $6, $7),
       revision = revision + 1
     WHERE id = $8 RETURNING ${COLUMNS}`,
    [...listColumnValues(entry), entryId],
  );
  return convertRow(getOnlyRow(result));
}

/** Uses UTC for a closed entry's end, which is exact enough for a limit and for retention. */
const END_TIME = `coalesce(ends_at, (last_date + 1)::timestamp AT TIME ZONE 'UTC')`;

export async function countEntriesEndingAfter(
  database: Queryable,
  time: Date,
): Promise<number> {
  const result = await database.query<{entryCount: number}>(
    `SELECT count(*)::integer AS "entryCount" FROM calendar_entries WHERE ${END_TIME} > $1`,
    [time],
  );
  return getOnlyRow(result).entryCount;
}

export async function deleteEntriesEndedBefore(
  transaction: Queryable,
  time: Date,
): Promise<void> {
  await transaction.query(
    `DELETE FROM calendar_entries WHERE ${END_TIME} < $1`,
    [time],
  );
}

/** Another door may take the id of one that has left the site file, and must not inherit its unlocks. */
export async function deleteRemovedUnlockTargets(
  transaction: Queryable,
): Promise<void> {
  await transaction.query(
    `WITH removed AS (SELECT ARRAY(SELECT id FROM access_points WHERE is_removed) AS ids)
     UPDATE calendar_entries
     SET target_ids = ARRAY(SELECT id FROM unnest(target_ids) AS id WHERE id <> ALL(removed.ids)),
       revision = revision + 1
     FROM removed WHERE kind = 'unlocked' AND target_ids && removed.ids`,
  );
  await transaction.query(
    `DELETE FROM calendar_entries WHERE target_ids = '{}'`,
  );
}
