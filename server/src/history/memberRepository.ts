import {buildCardSearchConditions} from '../db/cardSearchConditions.js';
import type {Queryable} from '../db/pool.js';
import {
  buildDeletedCardCondition,
  buildKeysetCondition,
  type BindValue,
  type NamePage,
  type TimeRange,
} from './repository.js';

export type Member = {cardId: string; searchName: string};

/** Lists the cards that had one of `levelIds` at some time in the range, by their latest name. */
export async function findMembers(
  database: Queryable,
  levelIds: string[],
  {start, end}: TimeRange,
  page: NamePage,
): Promise<Member[]> {
  const values: unknown[] = [start, end, levelIds, page.limit];
  const bindValue = (value: string) => `$${values.push(value)}`;
  const buildQuery =
    page.searchWords.length > 0 ? buildSearchQuery : buildLevelMergeQuery;
  const {rows} = await database.query<Member>(
    `SELECT DISTINCT search_name AS "searchName", card_id AS "cardId"
     FROM (${buildQuery(page, bindValue)}) AS member (search_name, card_id) ORDER BY 1, 2 LIMIT $4`,
    values,
  );
  return rows;
}

/** Reads one page from the name index of each level. */
function buildLevelMergeQuery(page: NamePage, bindValue: BindValue): string {
  const keysetCondition = buildKeysetCondition(page, bindValue);
  return `SELECT member.* FROM unnest($3::uuid[]) AS level_id, LATERAL (
    (SELECT search_name, card_id FROM card_access_levels
     WHERE access_level_id = level_id AND assigned_at < $2 AND ${keysetCondition} ORDER BY 1, 2 LIMIT $4)
    UNION ALL
    (SELECT DISTINCT search_name, card_id FROM ended_assignments
     WHERE access_level_id = level_id AND started_at < $2 AND ended_at > $1 AND ${keysetCondition} ORDER BY 1, 2 LIMIT $4)
  ) AS member`;
}

/** Lets the planner start from the search indexes of cards or from the levels, whichever has fewer rows. */
function buildSearchQuery(page: NamePage, bindValue: BindValue): string {
  const memberIds = `SELECT card_id FROM assignment_history
    WHERE access_level_id = ANY($3) AND started_at < $2 AND ended_at > $1`;
  return `(SELECT search_name, id FROM cards
     WHERE ${buildCardSearchConditions(page.searchWords, bindValue).join(' AND ')}
       AND id IN (${memberIds}) AND ${buildKeysetCondition(page, bindValue, 'id')} ORDER BY 1, 2 LIMIT $4)
    UNION ALL
    (SELECT search_name, card_id FROM ended_card_versions
     WHERE ${buildDeletedCardCondition(page, bindValue)} AND ended_at > $1
       AND card_id IN (${memberIds}) AND ${buildKeysetCondition(page, bindValue)} ORDER BY 1, 2 LIMIT $4)`;
}
