import type {DenialReason} from '../access/decideAccess.js';
import {ALL_SITES, type SiteScope} from '../authorization/siteAccess.js';
import {getOnlyRow, type Queryable} from '../db/pool.js';
import {createSiteCondition} from '../db/siteCondition.js';
import {createTimeOrderedFilter} from '../db/timeOrderedPage.js';
import {
  eventTypeSchema,
  isAlarmType,
  MIN_ALARM_PRIORITY,
  MUTED_PRIORITY,
  type EventType,
} from './eventTypes.js';
import type {NameFilter} from './nameSearch.js';
import type {
  AlarmComment,
  EventDetails,
  EventQuery,
  SecurityEvent,
} from './schemas.js';

export type EventRow = Omit<
  SecurityEvent,
  'comments' | 'time' | 'denialReason' | 'details' | 'ackAt'
> & {
  time: Date;
  denialReason: DenialReason | null;
  details: EventDetails | null;
  ackAt: Date | null;
  comments: AlarmComment[] | null;
};

// pg returns a bigint as a string; a float8 is exact up to 2^53.
export const EVENT_COLUMNS = `id, change_sequence::float8 AS "changeSequence", time, type, priority,
  source_type AS "sourceType", source_id AS "sourceId", source_name AS message, site_id AS "siteId",
  card_id AS "cardId", card_number AS "cardNumber", cardholder_name AS "cardholderName",
  (SELECT photo_id FROM cards WHERE cards.id = card_id) AS "cardPhotoId",
  denial_reason AS "denialReason", details, operator_name AS "operatorName", camera_id AS "cameraId",
  acknowledged_at IS NOT NULL AS acknowledged, acknowledged_at AS "ackAt",
  acknowledged_by AS "ackBy", acknowledgement_comment AS "ackComment", comments`;

/** The predicate of events_unacknowledged_index. */
export const IS_UNACKNOWLEDGED_ALARM = `priority >= ${MIN_ALARM_PRIORITY} AND acknowledged_at IS NULL`;

/** The types that events_card_without_swipe_index leaves out. */
const SWIPE_TYPES: EventType[] = ['AccessGranted', 'AccessDenied'];

/** Returns up to `query.limit + 1` events, newest first. */
export async function findEvents(
  database: Queryable,
  query: EventQuery,
  {siteIds}: SiteScope,
  nameFilter?: NameFilter,
): Promise<SecurityEvent[]> {
  const types = listMatchingTypes(query);
  if (types?.length === 0) {
    return [];
  }
  const {orderClause, conditions, values, bindValue, addComparison} =
    createTimeOrderedFilter(query);
  addComparison('source_id', '=', query.sourceId);
  addComparison('card_id', '=', query.cardId);
  if (query.sourceType === 'card') {
    conditions.push('card_number IS NOT NULL');
  } else {
    addComparison('source_type', '=', query.sourceType);
  }
  if (query.isUnacknowledged) {
    conditions.push(IS_UNACKNOWLEDGED_ALARM);
  }
  if (nameFilter && 'patterns' in nameFilter) {
    // A scalar subquery is a filter on the rows in time order. A join could start from the names.
    conditions.push(
      `(SELECT search_name FROM event_cardholders WHERE card_id = events.card_id AND name = cardholder_name)
         LIKE ALL (${bindValue(nameFilter.patterns)})`,
    );
  }
  if (query.isAlarm) {
    // Leaves out muted events. Unlike `priority >= 2`, this keeps the planner on the indexes with the type.
    conditions.push(`priority <> ${MUTED_PRIORITY}`);
  }

  const listedSites = siteIds && `${bindValue(siteIds)}::text[]`;
  const limit = bindValue(query.limit + 1);

  function selectFirstKeys(
    typeCondition = 'true',
    hasNarrowIndex = Boolean(query.sourceId ?? query.cardId),
  ) {
    const selectKeys = (siteCondition: string) =>
      `(SELECT time, id FROM events WHERE ${[...conditions, typeCondition, siteCondition].join(' AND ')} ${orderClause} LIMIT ${limit})`;
    if (!listedSites) {
      return selectKeys('true');
    }
    // No index serves array_position, which keeps the planner on the filter's own index.
    // Otherwise each site is read alone and merged, because `site_id = ANY (...)` loses the time order.
    return hasNarrowIndex
      ? selectKeys(`array_position(${listedSites}, site_id) IS NOT NULL`)
      : `(SELECT time, id FROM unnest(${listedSites}) AS listed_site, LATERAL ${selectKeys('site_id = listed_site')} AS site_keys)`;
  }

  let selections: string[];
  if (nameFilter && 'cardholders' in nameFilter) {
    const {cardholders} = nameFilter;
    const cardKeys = selectFirstKeys(
      `card_id = listed_card AND cardholder_name = listed_name AND ${types ? `type = ANY (${bindValue(types)})` : 'true'}`,
      true,
    );
    // Only the cardholders whose first event is on the page can have others on it.
    selections = [
      `SELECT time, id FROM (
         SELECT listed_card, listed_name
         FROM unnest(${bindValue(cardholders.map(({cardId}) => cardId))}::uuid[], ${bindValue(cardholders.map(({name}) => name))}::text[])
           AS listed (listed_card, listed_name), LATERAL (SELECT * FROM ${cardKeys} AS card_keys LIMIT 1) AS first_key
         ${orderClause} LIMIT ${limit}
       ) AS page_cardholders, LATERAL ${cardKeys} AS card_keys`,
    ];
  } else if (!types) {
    selections = [selectFirstKeys()];
  } else if (query.isUnacknowledged || query.cardId) {
    // The indexes of these filters lack the type, so a scan per type would read the same rows again.
    selections = [selectFirstKeys(`type = ANY (${bindValue(types)})`)];
  } else if (query.sourceId || (listedSites && !query.sourceType)) {
    // events_source_and_type_index and events_site_and_type_index suit every type, so one plan serves them all.
    selections = [
      `SELECT time, id FROM unnest(${bindValue(types)}::text[]) AS listed_type,
         LATERAL ${selectFirstKeys('type = listed_type')} AS type_keys`,
    ];
  } else if (!query.sourceType) {
    // One plan for all types. The array and the type in the order leave the planner only events_type_index.
    const direction = query.order === 'oldestFirst' ? 'ASC' : 'DESC';
    selections = [
      `SELECT time, id FROM unnest(${bindValue(types)}::text[]) AS listed_type, LATERAL (
         SELECT time, id FROM events WHERE ${conditions.join(' AND ')} AND type = ANY (ARRAY[listed_type])
         ORDER BY type ${direction}, time ${direction}, id ${direction} LIMIT ${limit}
       ) AS type_keys`,
    ];
  } else {
    // `type = ANY (...)` cannot read an index with the type in time order, so each type is read alone and merged.
    selections = types.map(type =>
      selectFirstKeys(
        `type = ${bindValue(type)}`,
        query.sourceType === 'card' && !SWIPE_TYPES.includes(type),
      ),
    );
  }

  const {rows} = await database.query<EventRow>(
    `SELECT ${EVENT_COLUMNS} FROM events
     WHERE id = ANY (ARRAY(SELECT id FROM (${selections.join(' UNION ALL ')}) AS keys ${orderClause} LIMIT ${limit}))
     ${orderClause}`,
    values,
  );
  return rows.map(convertRowToEvent);
}

/** Returns undefined when `query` matches every type. `isAlarm` becomes a list of types, which the indexes cover with any other filter. */
function listMatchingTypes({
  type,
  isAlarm,
}: EventQuery): EventType[] | undefined {
  const types = type && [...new Set(type)];
  return isAlarm
    ? (types ?? eventTypeSchema.options).filter(isAlarmType)
    : types;
}

export async function findEvent(
  database: Queryable,
  id: string,
): Promise<SecurityEvent | undefined> {
  const {rows} = await database.query<EventRow>(
    `SELECT ${EVENT_COLUMNS} FROM events WHERE id = $1`,
    [id],
  );
  return rows.map(convertRowToEvent)[0];
}

export async function findChangedEvents(
  database: Queryable,
  afterSequence: number,
  limit: number,
  {siteIds} = ALL_SITES,
): Promise<SecurityEvent[]> {
  const {rows} = await database.query<EventRow>(
    `SELECT ${EVENT_COLUMNS} FROM events
     WHERE change_sequence > $1 AND ${createSiteCondition('site_id', '$3')} ORDER BY change_sequence LIMIT $2`,
    [afterSequence, limit, siteIds],
  );
  return rows.map(convertRowToEvent);
}

/** Returns 0 when there are no events. */
export async function findLatestChangeSequence(
  database: Queryable,
): Promise<number> {
  return getOnlyRow(
    await database.query<{changeSequence: number}>({
      name: 'findLatestChangeSequence',
      text: `SELECT greatest((SELECT max(change_sequence) FROM events), max_deleted_sequence)::float8 AS "changeSequence"
        FROM event_retention`,
    }),
  ).changeSequence;
}

export type Acknowledgement = {
  time: Date;
  operatorName: string;
  comment: string | null;
};

/** `transaction` must hold the event writer lock. */
export async function updateAcknowledgement(
  transaction: Queryable,
  id: string,
  acknowledgement: Acknowledgement,
): Promise<SecurityEvent> {
  const result = await transaction.query<EventRow>(
    `UPDATE events
     SET change_sequence = nextval('event_change_sequence'),
       acknowledged_at = $2, acknowledged_by = $3, acknowledgement_comment = $4
     WHERE id = $1 RETURNING ${EVENT_COLUMNS}`,
    [
      id,
      acknowledgement.time,
      acknowledgement.operatorName,
      acknowledgement.comment,
    ],
  );
  return convertRowToEvent(getOnlyRow(result));
}

/** `transaction` must hold the event writer lock. */
export async function appendComment(
  transaction: Queryable,
  id: string,
  comment: AlarmComment,
): Promise<SecurityEvent> {
  const result = await transaction.query<EventRow>(
    `UPDATE events
     SET change_sequence = nextval('event_change_sequence'), comments = coalesce(comments, '[]') || $2::jsonb
     WHERE id = $1 RETURNING ${EVENT_COLUMNS}`,
    [id, JSON.stringify([comment])],
  );
  return convertRowToEvent(getOnlyRow(result));
}

export function convertRowToEvent(row: EventRow): SecurityEvent {
  return {
    ...row,
    time: row.time.toISOString(),
    denialReason: row.denialReason ?? undefined,
    details: row.details ?? undefined,
    comments: row.comments ?? undefined,
    ackAt: row.ackAt?.toISOString() ?? null,
  };
}
