import {buildInstantExpression} from '../db/instantExpression.js';
import type {Queryable} from '../db/pool.js';
import {findMembers, type Member} from './memberRepository.js';
import {
  buildHistoryStartQuery,
  type NamePage,
  type TimeRange,
} from './repository.js';
import type {AccessHolder} from './schemas.js';

const FIRST_BATCH_FACTOR = 1.2;
const MAX_BATCH_SIZE = 2000;

type AccessPointHistory = {
  id: string;
  siteId: string;
  startedAt: Date | null;
  /** The levels that had the access point at some time in the range. */
  levelIds: string[];
};

type Holder = Required<AccessHolder> & {searchName: string};

type GrantRow = Omit<Holder, 'searchName' | 'grants'> &
  AccessHolder['grants'][number];

/**
 * Returns SQL for each range `held` in which an active `card` had an `entry` through a level, within the card's validity.
 * $1 and $2 bound the period that it must overlap, and $3 is the time zone. Ends in a WHERE clause.
 * `assignments` must be a literal that names a relation with the columns of assignment_history.
 */
export const buildAccessRanges = (
  assignments = 'assignment_history',
) => `grant_history AS entry
  JOIN ${assignments} AS assignment USING (access_level_id)
  JOIN card_history AS card USING (card_id)
  CROSS JOIN LATERAL (
    SELECT
      greatest(entry.started_at, assignment.started_at, card.started_at,
        (valid_from + coalesce(valid_from_time, '00:00')::interval) AT TIME ZONE $3) AS started_at,
      least(entry.ended_at, assignment.ended_at, card.ended_at,
        (expires_on + coalesce(expiry_time, '24:00')::interval) AT TIME ZONE $3) AS ended_at
  ) AS held
  WHERE card.state = 'active' AND entry.ended_at > $1 AND assignment.ended_at > $1 AND card.ended_at > $1
    AND held.started_at < held.ended_at AND held.started_at < $2 AND held.ended_at > $1`;

/** Returns SQL for the time of the last entry before $2. The arguments must be literals. */
export function buildLastEntryQuery(cardId: string, accessPointId: string) {
  return `(SELECT max(time) FROM events
    WHERE type = 'AccessGranted' AND events.card_id = ${cardId} AND source_id = ${accessPointId} AND time < $2)`;
}

/** Includes the doors and floors that have left the site file. */
export async function findAccessPointHistory(
  database: Queryable,
  accessPointId: string,
  {start, end}: TimeRange,
): Promise<AccessPointHistory | undefined> {
  const {rows} = await database.query<AccessPointHistory>({
    name: 'findAccessPointHistory',
    text: `SELECT id, site_id AS "siteId", ${buildHistoryStartQuery('grants')} AS "startedAt", to_json(ARRAY(
        SELECT DISTINCT access_level_id FROM grant_history
        WHERE access_point_id = $3 AND started_at < $2 AND ended_at > $1
      )) AS "levelIds"
      FROM access_points WHERE id = $3`,
    values: [start, end, accessPointId],
  });
  return rows[0];
}

/** Lists who had access at some time in `range`, under their latest name. */
export async function findAccessHolders(
  database: Queryable,
  {id: accessPointId, levelIds}: AccessPointHistory,
  range: TimeRange,
  page: NamePage,
): Promise<Holder[]> {
  const holders: Holder[] = [];
  // Most members have access, so the first batch usually fills the page.
  let batch = {...page, limit: Math.ceil(page.limit * FIRST_BATCH_FACTOR)};
  for (;;) {
    const members = await findMembers(database, levelIds, range, batch);
    const lastMember = members.at(-1);
    if (!lastMember) {
      return holders;
    }
    const cardIds = members.map(member => member.cardId);
    const rows = await findGrantRows(database, accessPointId, range, cardIds);
    holders.push(...groupByHolder(members, rows));
    if (members.length < batch.limit || holders.length >= page.limit) {
      return holders.slice(0, page.limit);
    }
    batch = {
      ...page,
      afterSortKey: [lastMember.searchName, lastMember.cardId],
      limit: Math.min(batch.limit * 2, MAX_BATCH_SIZE),
    };
  }
}

/** Joins adjacent ranges, which an edit of the card splits. Prepared, because its planning takes as long as its execution. */
async function findGrantRows(
  database: Queryable,
  accessPointId: string,
  {start, end, timeZone}: TimeRange,
  cardIds: string[],
): Promise<GrantRow[]> {
  const {rows} = await database.query<GrantRow>({
    name: 'findGrantRows',
    // MATERIALIZED keeps the planner on the cards' assignments, rather than on all that a level ever had.
    text: `WITH listed_assignments AS MATERIALIZED (SELECT * FROM assignment_history WHERE card_id = ANY($5))
      SELECT card_id AS "cardId", latest.*, ${buildInstantExpression(buildLastEntryQuery('ranges.card_id', '$4'))} AS "lastEntryAt",
        access_level_id AS "accessLevelId", name AS "accessLevelName", schedule_name AS "scheduleName", intervals,
        ${buildInstantExpression('lower(time_range)')} AS "startedAt",
        ${buildInstantExpression("nullif(upper(time_range), 'infinity')")} AS "endedAt"
      FROM (
        SELECT card_id, access_level_id, schedule_name, intervals,
          unnest(range_agg(tstzrange(held.started_at, held.ended_at))) AS time_range
        FROM ${buildAccessRanges('listed_assignments')} AND access_point_id = $4 GROUP BY 1, 2, 3, 4
      ) AS ranges
      JOIN list_level_names($2) AS level USING (access_level_id)
      CROSS JOIN LATERAL (
        SELECT first_name AS "firstName", last_name AS "lastName", number, department,
          photo_id AS "photoId", false AS "isDeleted"
        FROM cards WHERE id = ranges.card_id
        UNION ALL
        SELECT first_name, last_name, number, department, NULL, true
        FROM ended_card_versions WHERE card_id = ranges.card_id AND is_deleted
        LIMIT 1
      ) AS latest
      ORDER BY name, time_range`,
    values: [start, end, timeZone, accessPointId, cardIds],
  });
  return rows;
}

/** Keeps the order of `members`, and omits those without a row. */
function groupByHolder(members: Member[], rows: GrantRow[]): Holder[] {
  const rowsByCardId = new Map<string, GrantRow[]>(
    members.map(({cardId}) => [cardId, []]),
  );
  for (const row of rows) {
    rowsByCardId.get(row.cardId)?.push(row);
  }
  return members.flatMap(({cardId, searchName}) => {
    const grantRows = rowsByCardId.get(cardId) ?? [];
    const [person] = grantRows;
    if (!person) {
      return [];
    }
    return {
      cardId,
      searchName,
      firstName: person.firstName,
      lastName: person.lastName,
      number: person.number,
      department: person.department,
      photoId: person.photoId,
      isDeleted: person.isDeleted,
      lastEntryAt: person.lastEntryAt,
      grants: grantRows.map(row => ({
        accessLevelId: row.accessLevelId,
        accessLevelName: row.accessLevelName,
        scheduleName: row.scheduleName,
        intervals: row.intervals,
        startedAt: row.startedAt,
        endedAt: row.endedAt,
      })),
    };
  });
}
