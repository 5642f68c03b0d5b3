import type {Queryable} from '../db/pool.js';
import {buildNamePageCondition, type NamePage} from './repository.js';
import type {AccessHolder} from './schemas.js';

/** `end` is exclusive. */
export type TimeRange = {start: Date; end: Date; timeZone: string};

const FIRST_BATCH_FACTOR = 1.3;
const MAX_BATCH_SIZE = 2000;

type HolderRow = Omit<AccessHolder, 'lastEntryAt'> & {
  searchName: string;
  lastEntryAt: Date | null;
};

/**
 * Each range `held` in which an active `card` had an `entry` through a level, within the card's validity.
 * $1 and $2 bound the period that it must overlap, and $3 is the time zone. Ends in a WHERE clause.
 */
export const ACCESS_RANGES = `grant_history AS entry
  JOIN assignment_history AS assignment USING (access_level_id)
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

const formatTimestamp = (expression: string) =>
  `to_char(${expression} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** The grants of the row `person` at the access point in $4. Joins adjacent ranges, which an edit of the card splits. */
const PERSON_GRANTS = `ARRAY(
  SELECT json_build_object(
    'accessLevelId', access_level_id, 'accessLevelName', name, 'scheduleName', schedule_name, 'intervals', intervals,
    'startedAt', ${formatTimestamp('lower(time_range)')},
    'endedAt', ${formatTimestamp("nullif(upper(time_range), 'infinity')")}
  )
  FROM (
    SELECT access_level_id, schedule_name, intervals,
      unnest(range_agg(tstzrange(held.started_at, held.ended_at))) AS time_range
    FROM ${ACCESS_RANGES} AND access_point_id = $4 AND card_id = person.card_id GROUP BY 1, 2, 3
  ) AS ranges JOIN level_names USING (access_level_id)
  ORDER BY name, time_range
)`;

/** Includes the doors and floors that have left the site file. */
export async function findAccessPointSite(
  database: Queryable,
  accessPointId: string,
): Promise<{siteId: string} | undefined> {
  const {rows} = await database.query<{siteId: string}>(
    'SELECT site_id AS "siteId" FROM access_points WHERE id = $1',
    [accessPointId],
  );
  return rows[0];
}

/** Lists who had access at some time in `range`, under their latest name. */
export async function findAccessHolders(
  database: Queryable,
  accessPointId: string,
  range: TimeRange,
  page: NamePage,
): Promise<HolderRow[]> {
  // Most members have access, so checking them after the merge of the levels usually takes one query.
  const holders: HolderRow[] = [];
  let batch = {...page, limit: Math.ceil(page.limit * FIRST_BATCH_FACTOR)};
  for (;;) {
    const members = await findMembers(database, accessPointId, range, batch);
    holders.push(...members.filter(member => member.grants.length > 0));
    const lastMember = members.at(-1);
    if (
      !lastMember ||
      members.length < batch.limit ||
      holders.length >= page.limit
    ) {
      return holders.slice(0, page.limit);
    }
    batch = {
      ...page,
      afterSortKey: [lastMember.searchName, lastMember.cardId],
      limit: Math.min(batch.limit * 2, MAX_BATCH_SIZE),
    };
  }
}

/** Lists the members of the levels that had the access point. `grants` is empty for a card that opened nothing. */
async function findMembers(
  database: Queryable,
  accessPointId: string,
  {start, end, timeZone}: TimeRange,
  page: NamePage,
): Promise<HolderRow[]> {
  const values = [start, end, timeZone, accessPointId, page.limit];
  const pageCondition = buildNamePageCondition(page, values);
  const {rows} = await database.query<HolderRow>(
    `WITH levels AS (
       SELECT DISTINCT access_level_id AS id FROM grant_history
       WHERE access_point_id = $4 AND started_at < $2 AND ended_at > $1
     ), level_names AS MATERIALIZED (
       SELECT * FROM list_level_names($2)
     ), former_members AS MATERIALIZED (
       SELECT coalesce(
         (SELECT search_name FROM cards WHERE id = card_id),
         (SELECT search_name FROM ended_card_versions WHERE card_id = ended.card_id AND is_deleted LIMIT 1)
       ) AS search_name, card_id
       FROM ended_assignments AS ended
       WHERE access_level_id = ANY(ARRAY(SELECT id FROM levels)) AND ended_at > $1 AND started_at < $2
     ), page AS (
       SELECT member.* FROM levels, LATERAL (
         SELECT search_name, card_id FROM card_access_levels
         WHERE access_level_id = levels.id AND assigned_at < $2 AND ${pageCondition} ORDER BY 1, 2 LIMIT $5
       ) AS member
       UNION
       SELECT * FROM former_members WHERE ${pageCondition}
       ORDER BY 1, 2 LIMIT $5
     )
     SELECT person.card_id AS "cardId", person.search_name AS "searchName", latest.*,
       ${PERSON_GRANTS} AS grants, ${buildLastEntryQuery('person.card_id', '$4')} AS "lastEntryAt"
     FROM page AS person, LATERAL (
       SELECT first_name AS "firstName", last_name AS "lastName", number, department,
         photo_id AS "photoId", false AS "isDeleted"
       FROM cards WHERE id = person.card_id
       UNION ALL
       SELECT first_name, last_name, number, department, NULL, true
       FROM ended_card_versions WHERE card_id = person.card_id AND is_deleted
       LIMIT 1
     ) AS latest
     ORDER BY person.search_name, person.card_id`,
    values,
  );
  return rows;
}
