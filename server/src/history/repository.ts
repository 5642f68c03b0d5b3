import {getOnlyRow, type Queryable} from '../db/pool.js';
import type {DeletedCardholder} from './schemas.js';

/** `cards` is the cards and their assignments. `grants` adds the level entries. */
export type HistoryKind = 'cards' | 'grants';

export type NameSortKey = [searchName: string, cardId: string];

export type NamePage = {
  searchWords: string[];
  afterSortKey: NameSortKey | null;
  limit: number;
};

/** The history is as old as the audit trail. Null while that is empty. */
export async function findHistoryStart(
  database: Queryable,
  kind: HistoryKind,
): Promise<Date | null> {
  const result = await database.query<{startedAt: Date | null}>(
    `SELECT greatest(min(time), (SELECT started_at FROM grant_history_start WHERE $1)) AS "startedAt"
     FROM audit_entries`,
    [kind === 'grants'],
  );
  return getOnlyRow(result).startedAt;
}

/** Returns SQL over the columns search_name and card_id, and appends its parameters to `values`. */
export function buildNamePageCondition(
  {searchWords, afterSortKey}: NamePage,
  values: unknown[],
): string {
  const bindValue = (value: string) => `$${values.push(value)}`;
  const conditions = searchWords.map(word => {
    const nameCondition = `search_name LIKE ${bindValue(`%${word}%`)}`;
    if (!/^\d+$/.test(word)) {
      return nameCondition;
    }
    const number = bindValue(word);
    return `(${nameCondition} OR card_id IN (
      SELECT card_id FROM card_numbers WHERE number_value = ${number}
      UNION ALL SELECT card_id FROM ended_card_versions WHERE number::numeric = ${number}
    ))`;
  });
  if (afterSortKey) {
    conditions.push(
      `(search_name, card_id) > (${afterSortKey.map(bindValue).join(', ')})`,
    );
  }
  return conditions.join(' AND ') || 'true';
}

export async function findDeletedCardholders(
  database: Queryable,
  page: NamePage,
): Promise<(DeletedCardholder & {searchName: string})[]> {
  const values: unknown[] = [page.limit];
  const {rows} = await database.query<
    Omit<DeletedCardholder, 'deletedAt'> & {searchName: string; deletedAt: Date}
  >(
    `SELECT card_id AS "cardId", first_name AS "firstName", last_name AS "lastName", number, department,
       ended_at AS "deletedAt", search_name AS "searchName"
     FROM ended_card_versions WHERE is_deleted AND ${buildNamePageCondition(page, values)}
     ORDER BY search_name, card_id LIMIT $1`,
    values,
  );
  return rows.map(row => ({...row, deletedAt: row.deletedAt.toISOString()}));
}
