import type {ClientBase} from 'pg';
import Cursor from 'pg-cursor';
import {getDayEnd, getDayStart} from '../common/localTime.js';
import {getOnlyRow, type Queryable} from '../db/pool.js';
import {MIN_ALARM_PRIORITY} from '../events/eventTypes.js';
import type {RowQuery} from './contents/content.js';
import {
  CONTENT_BY_REPORT_TYPE,
  type RowOf,
  type TableReportType,
} from './contents/index.js';
import type {ReportScope} from './schemas.js';

const BATCH_ROW_COUNT = 1000;

/** `from` and `to` are whole days in `timeZone`, and both are inclusive. */
export type RowFilter = {
  from: string;
  to: string;
  timeZone: string;
  scope: ReportScope;
  siteIds: string[] | null;
};

/** The end is exclusive. */
export function getTimeBounds({from, to, timeZone}: RowFilter): [Date, Date] {
  return [getDayStart(from, timeZone), getDayEnd(to, timeZone)];
}

/** Appends the ids of `scope` to `values`. events_source_index and events_card_index serve its conditions. */
function buildSource(
  query: RowQuery,
  {scope: {door, cardholder, eventTypes}, siteIds}: RowFilter,
  values: unknown[],
): string {
  const conditions = [
    door && `source_id = $${values.push(door.id)}`,
    cardholder && `card_id = $${values.push(cardholder.cardId)}`,
    eventTypes === 'alarms'
      ? `priority >= ${MIN_ALARM_PRIORITY}`
      : eventTypes && `type = ANY($${values.push(eventTypes)})`,
    !door && !cardholder && query.unscopedCondition,
    siteIds && query.createSiteCondition?.(`$${values.push(siteIds)}`),
  ];
  return [query.source, ...conditions.filter(Boolean)].join(' AND ');
}

/** Stops reading after `maxRowCount` rows, which bounds the cost of a refusal. */
export async function exceedsRowCount(
  database: Queryable,
  type: TableReportType,
  filter: RowFilter,
  maxRowCount: number,
): Promise<boolean> {
  const query = CONTENT_BY_REPORT_TYPE[type];
  const values = [...getTimeBounds(filter), filter.timeZone, maxRowCount];
  const source = buildSource(query, filter, values);
  return getOnlyRow(
    await database.query<{isExceeded: boolean}>(
      // Selecting $3 gives it a type when `source` does not use it.
      `SELECT EXISTS (SELECT $3::text FROM ${source} OFFSET $4) AS "isExceeded"`,
      values,
    ),
  ).isExceeded;
}

export function buildRowQuery(type: TableReportType, filter: RowFilter) {
  const query = CONTENT_BY_REPORT_TYPE[type];
  const values = [...getTimeBounds(filter), filter.timeZone];
  const source = buildSource(query, filter, values);
  return {
    text: `SELECT ${query.selectList} FROM ${source} ORDER BY ${query.order}`,
    values,
  };
}

export async function* readRowBatches<Type extends TableReportType>(
  client: ClientBase,
  type: Type,
  filter: RowFilter,
): AsyncGenerator<RowOf<Type>[]> {
  const {text, values} = buildRowQuery(type, filter);
  const cursor = client.query(new Cursor<RowOf<Type>>(text, values));
  let rows = await cursor.read(BATCH_ROW_COUNT);
  while (rows.length > 0) {
    // PostgreSQL computes the next batch while this one is written. The `await` below receives a rejection.
    const nextRows = cursor.read(BATCH_ROW_COUNT);
    nextRows.catch(() => {});
    yield rows;
    rows = await nextRows;
  }
}
