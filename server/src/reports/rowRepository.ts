import {DateTime} from 'luxon';
import type {ClientBase} from 'pg';
import Cursor from 'pg-cursor';
import type {CardValidity, DenialReason} from '../access/decideAccess.js';
import type {AuditAction} from '../audit/actions.js';
import type {AuditSnapshot} from '../audit/repository.js';
import {getOnlyRow, type Queryable} from '../db/pool.js';
import {MIN_ALARM_PRIORITY, type EventType} from '../events/eventTypes.js';
import type {ReportScope, ReportType} from './schemas.js';

const BATCH_ROW_COUNT = 1000;

/** `from` and `to` are whole days in `timeZone`, and both are inclusive. */
export type RowFilter = {
  from: string;
  to: string;
  timeZone: string;
  scope: ReportScope;
};

export type CardRow = CardValidity & {
  number: string;
  firstName: string;
  lastName: string;
};

type EventRow = {localTime: string; type: EventType; sourceName: string};

/** `localTime` and `acknowledgedAt` are `YYYY-MM-DD HH:mm:ss` at the site. */
export type RowByReportType = {
  cardList: CardRow & {accessLevelNames: string | null};
  accessLevelMembers: CardRow & {accessLevelName: string};
  doorEvents: EventRow & {
    cardNumber: string | null;
    cardholderName: string | null;
    denialReason: DenialReason | null;
    operatorName: string | null;
  };
  alarmHistory: EventRow & {
    priority: number;
    acknowledgedAt: string | null;
    acknowledgedBy: string | null;
    comment: string | null;
  };
  auditTrail: {
    localTime: string;
    operatorName: string | null;
    action: AuditAction;
    targetName: string | null;
    before: AuditSnapshot | null;
    after: AuditSnapshot | null;
  };
};

/** $1 and $2 are the bounds of the range. With timestamp bounds, `columns` has the time zone in $3. */
type RowQuery = {
  boundType: 'date' | 'timestamp';
  columns: string;
  /** Ends in a WHERE clause, to which the conditions of the scope are added. */
  source: string;
  /** Applies only to a report without a scope. */
  wholeSiteCondition?: string;
  order: string;
};

function formatSiteTimeColumn(columnName: string): string {
  return `to_char(${columnName} AT TIME ZONE $3, 'YYYY-MM-DD HH24:MI:SS')`;
}

const SITE_TIME_COLUMN = `${formatSiteTimeColumn('time')} AS "localTime"`;
const EVENT_COLUMNS = `${SITE_TIME_COLUMN}, type, source_name AS "sourceName"`;
const TIME_CONDITION = 'time >= $1 AND time < $2';
const CARD_COLUMNS = `number, first_name AS "firstName", last_name AS "lastName", state,
  valid_from AS "validFrom", expires_on AS "expiresOn"`;
const VALIDITY_CONDITION =
  '(expires_on IS NULL OR expires_on >= $1) AND (valid_from IS NULL OR valid_from <= $2)';

const QUERY_BY_REPORT_TYPE: Record<ReportType, RowQuery> = {
  cardList: {
    boundType: 'date',
    columns: `${CARD_COLUMNS},
      (SELECT string_agg(name, ', ' ORDER BY normalized_name)
       FROM card_access_levels JOIN access_levels ON access_levels.id = access_level_id
       WHERE card_id = cards.id) AS "accessLevelNames"`,
    source: `cards WHERE ${VALIDITY_CONDITION}`,
    order: 'cards.search_name, id',
  },
  accessLevelMembers: {
    boundType: 'date',
    columns: `${CARD_COLUMNS}, access_levels.name AS "accessLevelName"`,
    source: `card_access_levels
      JOIN cards ON cards.id = card_id
      JOIN access_levels ON access_levels.id = access_level_id
      WHERE ${VALIDITY_CONDITION}`,
    order: 'normalized_name, cards.search_name, cards.id',
  },
  doorEvents: {
    boundType: 'timestamp',
    columns: `${EVENT_COLUMNS}, card_number AS "cardNumber", cardholder_name AS "cardholderName",
      denial_reason AS "denialReason", operator_name AS "operatorName"`,
    source: `events WHERE ${TIME_CONDITION}`,
    // The report of a cardholder also has the elevator floors, or it would misstate where the card was used.
    wholeSiteCondition: "source_type = 'door'",
    order: 'time, id',
  },
  alarmHistory: {
    boundType: 'timestamp',
    columns: `${EVENT_COLUMNS}, priority, ${formatSiteTimeColumn('acknowledged_at')} AS "acknowledgedAt",
      acknowledged_by AS "acknowledgedBy", acknowledgement_comment AS comment`,
    source: `events WHERE priority >= ${MIN_ALARM_PRIORITY} AND ${TIME_CONDITION}`,
    order: 'time, id',
  },
  auditTrail: {
    boundType: 'timestamp',
    columns: `${SITE_TIME_COLUMN}, operator_name AS "operatorName", action,
      target_name AS "targetName", before, after`,
    source: `audit_entries WHERE ${TIME_CONDITION}`,
    order: 'time, id',
  },
};

function getRangeBounds(query: RowQuery, {from, to, timeZone}: RowFilter) {
  if (query.boundType === 'date') {
    return [from, to];
  }
  const start = DateTime.fromISO(from, {zone: timeZone});
  const end = DateTime.fromISO(to, {zone: timeZone}).endOf('day').plus(1);
  return [start.toJSDate(), end.toJSDate()];
}

/** Appends the ids of `scope` to `values`. events_source_index and events_card_index serve its conditions. */
function buildSource(
  query: RowQuery,
  {door, cardholder}: ReportScope,
  values: unknown[],
): string {
  const conditions = [
    door && `source_id = $${values.push(door.id)}`,
    cardholder && `card_id = $${values.push(cardholder.cardId)}`,
    !door && !cardholder && query.wholeSiteCondition,
  ];
  return [query.source, ...conditions.filter(Boolean)].join(' AND ');
}

/** Stops reading after `maxRowCount` rows, which bounds the cost of a refusal. */
export async function exceedsRowCount(
  database: Queryable,
  type: ReportType,
  filter: RowFilter,
  maxRowCount: number,
): Promise<boolean> {
  const query = QUERY_BY_REPORT_TYPE[type];
  const values = [...getRangeBounds(query, filter), maxRowCount];
  const source = buildSource(query, filter.scope, values);
  return getOnlyRow(
    await database.query<{isExceeded: boolean}>(
      `SELECT EXISTS (SELECT FROM ${source} OFFSET $3) AS "isExceeded"`,
      values,
    ),
  ).isExceeded;
}

export async function* readRowBatches<Type extends ReportType>(
  client: ClientBase,
  type: Type,
  filter: RowFilter,
): AsyncGenerator<RowByReportType[Type][]> {
  const query = QUERY_BY_REPORT_TYPE[type];
  const bounds = getRangeBounds(query, filter);
  const values =
    query.boundType === 'date' ? bounds : [...bounds, filter.timeZone];
  const source = buildSource(query, filter.scope, values);
  const cursor = client.query(
    new Cursor<RowByReportType[Type]>(
      `SELECT ${query.columns} FROM ${source} ORDER BY ${query.order}`,
      values,
    ),
  );
  let rows = await cursor.read(BATCH_ROW_COUNT);
  while (rows.length > 0) {
    yield rows;
    rows = await cursor.read(BATCH_ROW_COUNT);
  }
}
