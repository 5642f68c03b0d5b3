import {DateTime} from 'luxon';
import {z} from 'zod';
import {hasPermission, type Actor} from '../authorization/actor.js';
import {requireVisibleResource} from '../authorization/siteAccess.js';
import {
  createKeysetPage,
  createSinglePage,
  decodeCursor,
  type Page,
} from '../common/pagination.js';
import {createTextSchema} from '../common/schemas.js';
import type {Queryable} from '../db/pool.js';
import type {Installation} from '../installation/definition.js';
import {addDays} from '../sharedRules/reportPeriods.js';
import {parseSearch} from '../sharedRules/searchText.js';
import {findAccessHolders, findAccessPointHistory} from './accessRepository.js';
import {getCoveredPeriod, type Period} from './coveredPeriod.js';
import {
  findDeletedCardholders,
  type NamePage,
  type TimeRange,
} from './repository.js';
import type {
  AccessHolderPage,
  AccessHolderQuery,
  DeletedCardholder,
  SearchPageQuery,
} from './schemas.js';

type HistoryContext = {database: Queryable; installation: Installation};

const sortKeySchema = z.tuple([createTextSchema(0, 2000), z.uuid()]);

export async function listAccessHolders(
  actor: Actor,
  {database, installation: {timeZone}}: HistoryContext,
  accessPointId: string,
  query: AccessHolderQuery,
): Promise<AccessHolderPage> {
  const {from, to} = query;
  let period = from && to ? {from, to} : undefined;
  let range = period
    ? getPeriodRange(period, timeZone)
    : getCurrentRange(timeZone);
  const history = requireVisibleResource(
    actor,
    await findAccessPointHistory(database, accessPointId, range),
    'door or floor',
    accessPointId,
  );
  if (period && history.startedAt && history.startedAt > range.start) {
    period = getCoveredPeriod(period, history.startedAt, timeZone);
    range = getPeriodRange(period, timeZone);
  }
  const {items, nextCursor} = await readNamePage(query, page =>
    findAccessHolders(database, history, range, page),
  );
  const canViewEvents = hasPermission(actor, 'events.view');
  return {
    items: canViewEvents
      ? items
      : items.map(holder => ({...holder, lastEntryAt: undefined})),
    nextCursor,
    coveredFrom: period?.from,
  };
}

export function listDeletedCardholders(
  {database}: Pick<HistoryContext, 'database'>,
  query: SearchPageQuery,
): Promise<Page<DeletedCardholder>> {
  return readNamePage(query, page => findDeletedCardholders(database, page));
}

function getPeriodRange({from, to}: Period, zone: string): TimeRange {
  return {
    start: DateTime.fromISO(from, {zone}).toJSDate(),
    end: DateTime.fromISO(addDays(to, 1), {zone}).toJSDate(),
    timeZone: zone,
  };
}

function getCurrentRange(timeZone: string): TimeRange {
  const now = Date.now();
  return {start: new Date(now), end: new Date(now + 1), timeZone};
}

async function readNamePage<Row extends {searchName: string; cardId: string}>(
  {search = '', cursor, limit}: SearchPageQuery,
  findRows: (page: NamePage) => Promise<Row[]>,
): Promise<Page<Omit<Row, 'searchName'>>> {
  const afterSortKey = decodeCursor(cursor, sortKeySchema);
  const searchWords = parseSearch(search);
  if (!searchWords) {
    return createSinglePage([]);
  }
  const rows = await findRows({searchWords, afterSortKey, limit: limit + 1});
  const {items, nextCursor} = createKeysetPage(
    rows.map(({searchName, ...item}) => ({searchName, item})),
    limit,
    ({searchName, item}) => [searchName, item.cardId],
  );
  return {items: items.map(({item}) => item), nextCursor};
}
