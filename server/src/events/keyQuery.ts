import type {SiteScope} from '../authorization/siteAccess.js';
import {createTimeOrderedFilter} from '../db/timeOrderedPage.js';
import {
  eventTypeSchema,
  isAlarmType,
  MIN_ALARM_PRIORITY,
  MUTED_PRIORITY,
  type EventType,
} from './eventTypes.js';
import type {EventQuery} from './schemas.js';

/** The predicate of events_unacknowledged_index. */
export const IS_UNACKNOWLEDGED_ALARM = `priority >= ${MIN_ALARM_PRIORITY} AND acknowledged_at IS NULL`;

/** The types that events_card_without_swipe_index leaves out. */
export const SWIPE_TYPES: EventType[] = ['AccessGranted', 'AccessDenied'];

export type EventFilter = ReturnType<typeof createEventFilter>;

/** Returns a parenthesized query for at most `EventFilter.limit` rows that have `time` and `id`, in the order of `orderClause`. */
export type BuildIndexScan = (condition: string, orderClause: string) => string;

/** `conditions` has every filter of `query` except `search`, `types` and `listedSites`. */
export function createEventFilter(query: EventQuery, {siteIds}: SiteScope) {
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
  if (query.isAlarm) {
    // Leaves out muted events. Unlike `priority >= 2`, this keeps the planner on the indexes with the type.
    conditions.push(`priority <> ${MUTED_PRIORITY}`);
  }
  return {
    query,
    orderClause,
    conditions,
    values,
    bindValue,
    types: listMatchingTypes(query),
    listedSites: siteIds && `${bindValue(siteIds)}::text[]`,
    limit: bindValue(query.limit + 1),
  };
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

/** No index serves array_position, which keeps the planner on the index of another condition. */
export function buildUnindexedSiteCondition({listedSites}: EventFilter) {
  return listedSites
    ? `array_position(${listedSites}, site_id) IS NOT NULL`
    : 'true';
}

/** Returns a query that merges index scans into the first `filter.limit` rows. */
export function buildKeyQuery(
  filter: EventFilter,
  buildIndexScan: BuildIndexScan,
): string {
  const {query, types, listedSites, conditions, orderClause, bindValue} =
    filter;
  const scanIndex = (condition: string, scanOrder = orderClause) =>
    buildIndexScan([...conditions, condition].join(' AND '), scanOrder);

  function selectFirstKeys(
    typeCondition = 'true',
    hasNarrowIndex = Boolean(query.sourceId ?? query.cardId),
  ) {
    // Each site is read alone and merged, because `site_id = ANY (...)` loses the time order.
    return listedSites && !hasNarrowIndex
      ? `(SELECT site_keys.* FROM unnest(${listedSites}) AS listed_site,
          LATERAL ${scanIndex(`${typeCondition} AND site_id = listed_site`)} AS site_keys)`
      : scanIndex(
          `${typeCondition} AND ${buildUnindexedSiteCondition(filter)}`,
        );
  }

  const selectPerType = (typeKeys: string) =>
    `SELECT type_keys.* FROM unnest(${bindValue(types)}::text[]) AS listed_type, LATERAL ${typeKeys} AS type_keys`;

  function selectKeys() {
    if (!types) {
      return selectFirstKeys();
    }
    if (types.length === 0) {
      return selectFirstKeys('false');
    }
    if (query.isUnacknowledged || query.cardId) {
      // The keys of these filters' indexes lack the type, so a scan per type would read the same rows again.
      return selectFirstKeys(`type = ANY (${bindValue(types)})`);
    }
    if (query.sourceId || (listedSites && !query.sourceType)) {
      // events_source_and_type_index and events_site_and_type_index suit every type, so one plan serves them all.
      return selectPerType(selectFirstKeys('type = listed_type'));
    }
    if (!query.sourceType) {
      // One plan for all types. The array and the type in the order leave the planner only events_type_index.
      const direction = query.order === 'oldestFirst' ? 'ASC' : 'DESC';
      return selectPerType(
        scanIndex(
          'type = ANY (ARRAY[listed_type])',
          `ORDER BY type ${direction}, time ${direction}, id ${direction}`,
        ),
      );
    }
    // `type = ANY (...)` cannot read an index with the type in time order, so each type is read alone and merged.
    return types
      .map(type =>
        selectFirstKeys(
          `type = ${bindValue(type)}`,
          query.sourceType === 'card' && !SWIPE_TYPES.includes(type),
        ),
      )
      .join(' UNION ALL ');
  }

  return `SELECT * FROM (${selectKeys()}) AS keys ${orderClause} LIMIT ${filter.limit}`;
}
