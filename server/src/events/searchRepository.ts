import type {Queryable} from '../db/pool.js';
import {buildTextSearchConditions} from '../db/textSearchConditions.js';
import {
  createSearchPatterns,
  type EventCardholder,
} from './cardholderRepository.js';
import {
  buildKeyQuery,
  buildUnindexedSiteCondition,
  SWIPE_TYPES,
  type EventFilter,
} from './keyQuery.js';

/** `hash` loads every matching cardholder first. `lookup` reads the cardholder of each event. */
export type NameScan = {method: 'hash' | 'lookup'; maxRowCount: number};

function buildMatchQuery({bindValue}: EventFilter, searchWords: string[]) {
  return `SELECT card_id, name FROM event_cardholders
    WHERE ${buildTextSearchConditions('search_name', searchWords, bindValue).join(' AND ')}`;
}

/** Costs one index lookup for each matching cardholder, however old or few their events are. */
export async function findEventIdsByCardholder(
  database: Queryable,
  filter: EventFilter,
  searchWords: string[],
  unindexedMatches: EventCardholder[],
): Promise<string[]> {
  const {types, orderClause, limit, bindValue} = filter;
  const conditions = [
    ...filter.conditions,
    'card_id = listed_card AND cardholder_name = listed_name',
    // No index serves IS TRUE, which keeps the planner on events_card_index.
    types ? `(type = ANY (${bindValue(types)})) IS TRUE` : 'true',
    buildUnindexedSiteCondition(filter),
  ];
  const matchQuery = `${buildMatchQuery(filter, searchWords)} UNION ALL
    SELECT * FROM json_to_recordset(${bindValue(JSON.stringify(unindexedMatches))}) AS unindexed ("cardId" uuid, name text)`;
  const cardKeys = `SELECT time, id FROM events WHERE ${conditions.join(' AND ')} ${orderClause}`;
  // Only the cardholders whose first event is on the page can have others on it.
  const {rows} = await database.query<{id: string}>(
    `SELECT id FROM (
       SELECT listed_card, listed_name
       FROM (${matchQuery}) AS matches (listed_card, listed_name),
         LATERAL (${cardKeys} LIMIT 1) AS first_key
       ${orderClause} LIMIT ${limit}
     ) AS page_cardholders, LATERAL (${cardKeys} LIMIT ${limit}) AS card_keys
     ${orderClause} LIMIT ${limit}`,
    filter.values,
  );
  return rows.map(row => row.id);
}

/** Reads the events in time order. Returns null when the page would need more than `maxRowCount` rows of one index scan. */
export async function findEventIdsByTime(
  database: Queryable,
  filter: EventFilter,
  searchWords: string[],
  {method, maxRowCount}: NameScan,
): Promise<string[] | null> {
  const {types, limit, bindValue} = filter;
  const isMatch =
    method === 'hash'
      ? `(card_id, cardholder_name) IN (${buildMatchQuery(filter, searchWords)})`
      : `(SELECT search_name FROM event_cardholders WHERE card_id = scanned.card_id AND name = cardholder_name)
          LIKE ALL (${bindValue(createSearchPatterns(searchWords))})`;
  // Few events of the other types have a card. An event with a name has a number too.
  const cardCondition = types?.every(type => !SWIPE_TYPES.includes(type))
    ? `card_number IS NOT NULL AND type NOT IN ('${SWIPE_TYPES.join("', '")}')`
    : 'true';
  const maxRowNumber = `${bindValue(maxRowCount)}::bigint`;

  // The rows past maxRowCount pass unchecked, so a page without one of them is exact.
  const {rows} = await database.query<{id: string; isUnchecked: boolean}>(
    buildKeyQuery(
      filter,
      (condition, orderClause) =>
        `(SELECT time, id, row_number > ${maxRowNumber} AS "isUnchecked" FROM (
           SELECT time, id, type, card_id, cardholder_name, row_number() OVER (${orderClause} ROWS UNBOUNDED PRECEDING)
           FROM events WHERE ${condition} AND ${cardCondition} ${orderClause} LIMIT ${maxRowNumber} + 1
         ) AS scanned WHERE row_number > ${maxRowNumber} OR ${isMatch} ${orderClause} LIMIT ${limit})`,
    ),
    filter.values,
  );
  return rows.some(row => row.isUnchecked) ? null : rows.map(row => row.id);
}
