import {getOnlyRow, type Queryable} from '../db/pool.js';
import type {DeletedCardholder} from './schemas.js';

/** `cards` is the cards and their assignments. `grants` adds the level entries. */
export type HistoryKind = 'cards' | 'grants';

/** `end` is exclusive. */
export type TimeRange = {start: Date; end: Date; timeZone: string};

export type NameSortKey = [searchName: string, cardId: string];

export type NamePage = {
  searchWords: string[];
  afterSortKey: NameSortKey | null;
  limit: number;
};

/** Returns SQL for the start of the history, which is as old as the audit trail. Null while that is empty. */
export function buildHistoryStartQuery(kind: HistoryKind): string {
  return `(SELECT greatest(min(time), (SELECT started_at FROM grant_history_start WHERE ${kind === 'grants'})) FROM audit_entries)`;
}

export async function findHistoryStart(
  database: Queryable,
  kind: HistoryKind,
): Promise<Date | null> {
  const result = await database.query<{startedAt: Date | null}>(
    `SELECT ${buildHistoryStartQuery(kind)} AS "startedAt"`,
  );
  return getOnlyRow(result).startedAt;
}

export type BindValue = (value: string) => string;

/** Returns SQL for the rows after `afterSortKey`. `idColumn` must be a literal. */
export function buildKeysetCondition(
  {afterSortKey}: NamePage,
  bindValue: BindValue,
  idColumn = 'card_id',
): string {
  return afterSortKey
    ? `(search_name, ${idColumn}) > (${afterSortKey.map(bindValue).join(', ')})`
    : 'true';
}

/** Returns SQL for the rows of ended_card_versions that are a deleted card and match `searchWords`. */
export function buildDeletedCardCondition(
  {searchWords}: NamePage,
  bindValue: BindValue,
): string {
  const conditions = searchWords.map(word => {
    const nameCondition = `search_name LIKE ${bindValue(`%${word}%`)}`;
    if (!/^\d+$/.test(word)) {
      return nameCondition;
    }
    const prefix = bindValue(`${word}%`);
    return `(${nameCondition} OR number LIKE ${prefix} OR ltrim(number, '0') LIKE ${prefix})`;
  });
  return ['is_deleted', ...conditions].join(' AND ');
}

export async function findDeletedCardholders(
  database: Queryable,
  page: NamePage,
): Promise<(DeletedCardholder & {searchName: string})[]> {
  const values: unknown[] = [page.limit];
  const bindValue = (value: string) => `$${values.push(value)}`;
  const {rows} = await database.query<
    Omit<DeletedCardholder, 'deletedAt'> & {searchName: string; deletedAt: Date}
  >(
    `SELECT card_id AS "cardId", first_name AS "firstName", last_name AS "lastName", number, department,
       ended_at AS "deletedAt", search_name AS "searchName"
     FROM ended_card_versions
     WHERE ${buildDeletedCardCondition(page, bindValue)} AND ${buildKeysetCondition(page, bindValue)}
     ORDER BY search_name, card_id LIMIT $1`,
    values,
  );
  return rows.map(row => ({...row, deletedAt: row.deletedAt.toISOString()}));
}
