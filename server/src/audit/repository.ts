import type {Actor} from '../authorization/actor.js';
import type {ResourceSites, SiteScope} from '../authorization/siteAccess.js';
import type {Queryable} from '../db/pool.js';
import {buildTextSearchConditions} from '../db/textSearchConditions.js';
import {createTimeOrderedFilter} from '../db/timeOrderedPage.js';
import {parseSearch} from '../sharedRules/searchText.js';
import {AREA_BY_AUDIT_ACTION, type AuditAction} from './actions.js';
import type {AuditEntry, AuditOperator, AuditQuery} from './schemas.js';

/** Field values as a person reads them: names rather than ids, and never a secret. */
export type AuditSnapshot = Record<
  string,
  string | number | boolean | string[] | null
>;

export type NewAuditEntry = {
  action: AuditAction;
  targetId?: string;
  targetName?: string;
  /** A reader needs every one. Defaults to the actor's sites, except that the entries of cards are shared. */
  siteIds?: ResourceSites;
  before?: AuditSnapshot;
  after?: AuditSnapshot;
};

/** Null for an action taken with the command-line tool. */
type AuditActor =
  (Pick<Actor, 'operatorId' | 'displayName'> & Partial<SiteScope>) | null;

export type AuditOutcome = {entryId: string; fields: AuditSnapshot};

/** Selects the column `after` of audit_entries with the entry's outcome merged in. */
export const AUDIT_AFTER_COLUMN = `CASE WHEN after ? 'outcome'
  THEN after || coalesce((SELECT fields FROM audit_outcomes WHERE entry_id = audit_entries.id), '{}')
  ELSE after END AS after`;

export async function insertAuditEntry(
  transaction: Queryable,
  actor: AuditActor,
  entry: NewAuditEntry,
): Promise<void> {
  await insertAuditEntries(transaction, actor, [entry]);
}

/** Resolves with the ids, in the order of `entries`. */
export async function insertAuditEntries(
  transaction: Queryable,
  actor: AuditActor,
  entries: NewAuditEntry[],
  time = new Date(),
): Promise<string[]> {
  const rows = entries.map(entry => ({
    ...entry,
    area: AREA_BY_AUDIT_ACTION[entry.action],
    siteIds: getEntrySiteIds(actor, entry),
  }));
  const result = await transaction.query<{id: string}>(
    `INSERT INTO audit_entries (time, operator_id, operator_name, area, action, target_id, target_name, before, after, site_ids)
     SELECT $1, $2, $3, area, action, "targetId", "targetName", before, after, "siteIds"
     FROM jsonb_to_recordset($4)
       AS entry (area text, action text, "targetId" text, "targetName" text, before jsonb, after jsonb, "siteIds" text[])
     RETURNING id`,
    [time, actor?.operatorId, actor?.displayName, JSON.stringify(rows)],
  );
  return result.rows.map(row => row.id);
}

/** Sorted, so that equal sets are one value in audit_entries_site_index. */
function getEntrySiteIds(
  actor: AuditActor,
  {action, siteIds}: NewAuditEntry,
): string[] | null {
  const defaultSites =
    AREA_BY_AUDIT_ACTION[action] === 'cards' ? [] : (actor?.siteIds ?? null);
  const sites = siteIds === undefined ? defaultSites : siteIds;
  return sites === null ? null : [...new Set([sites].flat())].sort();
}

export async function insertAuditOutcomes(
  database: Queryable,
  outcomes: AuditOutcome[],
): Promise<void> {
  await database.query(
    `INSERT INTO audit_outcomes (entry_id, fields)
     SELECT "entryId", fields FROM jsonb_to_recordset($1) AS outcome ("entryId" bigint, fields jsonb)`,
    [JSON.stringify(outcomes)],
  );
}

/** Lists the distinct values of site_ids, with one index lookup for each. */
const SITE_SETS = `WITH RECURSIVE site_sets (site_set) AS (
    SELECT min(site_ids) FROM audit_entries WHERE site_ids IS NOT NULL
    UNION ALL
    SELECT (SELECT min(site_ids) FROM audit_entries WHERE site_ids > site_set) FROM site_sets WHERE site_set IS NOT NULL
  )`;

/** Returns up to `query.limit + 1` entries, newest first. */
export async function findAuditEntries(
  database: Queryable,
  query: AuditQuery,
  {siteIds}: SiteScope,
): Promise<AuditEntry[]> {
  const {orderClause, conditions, values, bindValue, addComparison} =
    createTimeOrderedFilter(query);
  addComparison('operator_id', '=', query.operatorId);
  addComparison('area', '=', query.area);
  addComparison('target_id', '=', query.targetId);
  const searchWords = parseSearch(query.search ?? '');
  if (!searchWords) {
    return [];
  }
  conditions.push(
    ...buildTextSearchConditions('search_text', searchWords, bindValue),
  );

  const limit = bindValue(query.limit + 1);
  let condition = conditions.join(' AND ');
  if (
    siteIds &&
    (query.operatorId || query.targetId || searchWords.length > 0)
  ) {
    condition += ` AND site_ids <@ ${bindValue(siteIds)}::text[]`;
  } else if (siteIds) {
    // No index serves `<@` in time order, so each permitted set and area is read alone and merged.
    const areas = query.area
      ? [query.area]
      : [...new Set(Object.values(AREA_BY_AUDIT_ACTION))];
    condition = `id = ANY (ARRAY(${SITE_SETS}
      SELECT id FROM site_sets, unnest(${bindValue(areas)}::text[]) AS listed_area, LATERAL (
        SELECT time, id FROM audit_entries WHERE site_ids = site_set AND area = listed_area AND ${condition}
        ${orderClause} LIMIT ${limit}
      ) AS keys
      WHERE site_set <@ ${bindValue(siteIds)}::text[] ${orderClause} LIMIT ${limit}))`;
  }

  const {rows} = await database.query<Omit<AuditEntry, 'time'> & {time: Date}>(
    `SELECT id, time, operator_id AS "operatorId", operator_name AS "operatorName", area, action,
       target_id AS "targetId", target_name AS "targetName", site_ids AS "siteIds", before, ${AUDIT_AFTER_COLUMN}
     FROM audit_entries WHERE ${condition} ${orderClause} LIMIT ${limit}`,
    values,
  );
  return rows.map(row => ({...row, time: row.time.toISOString()}));
}

/** Returns the id of the operator who created the card, even if it has been deleted. */
export async function findCardCreatorId(
  database: Queryable,
  cardId: string,
): Promise<string | undefined> {
  const {rows} = await database.query<{operatorId: string}>(
    `SELECT operator_id AS "operatorId" FROM audit_entries
     WHERE target_id = $1 AND action IN ('createCard', 'importCard')`,
    [cardId],
  );
  return rows[0]?.operatorId;
}

/** Lists the operators who share a site with `scope`. Includes disabled ones, whose entries remain. */
export async function findAuditOperators(
  database: Queryable,
  scope: SiteScope,
): Promise<AuditOperator[]> {
  const {rows} = await database.query<AuditOperator>(
    `SELECT id, username, display_name AS "displayName" FROM operators
     WHERE coalesce(site_ids && $1, true) ORDER BY display_name, username`,
    [scope.siteIds],
  );
  return rows;
}
