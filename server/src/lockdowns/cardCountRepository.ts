import type {Queryable} from '../db/pool.js';
import type {LockdownCardCount} from './cardCountSchemas.js';

/** Returns a row for each of `siteIds` in order, then one for all of them. */
export async function countWorkingCards(
  database: Queryable,
  siteIds: string[],
  localDate: string,
): Promise<LockdownCardCount[]> {
  // Cards are grouped by their levels first, so that they are read once however many sites there are.
  const {rows} = await database.query<LockdownCardCount>(
    `WITH level_sets AS MATERIALIZED (
       SELECT level_ids, count(*) AS card_count FROM (
         SELECT array_agg(access_level_id) AS level_ids
         FROM card_credentials JOIN card_access_levels ON card_id = id
         WHERE coalesce(valid_from <= $2, true) AND coalesce(expires_on >= $2, true)
         GROUP BY card_id
       ) AS card_levels GROUP BY 1
     ), site_levels AS (
       SELECT DISTINCT site_id, access_level_id, is_responder
       FROM access_grants JOIN access_points ON access_points.id = access_point_id
       WHERE site_id = ANY($1)
     ), sites AS MATERIALIZED (
       SELECT site.id, position,
         ARRAY(SELECT access_level_id FROM site_levels WHERE coalesce(site_id = site.id, true)) AS level_ids,
         ARRAY(
           SELECT access_level_id FROM site_levels WHERE coalesce(site_id = site.id, true) AND is_responder
         ) AS responder_level_ids
       FROM unnest(array_append($1::text[], NULL)) WITH ORDINALITY AS site (id, position)
     )
     SELECT id AS "siteId",
       (SELECT coalesce(sum(card_count), 0)::int FROM level_sets WHERE level_ids && sites.level_ids) AS "allValid",
       (SELECT coalesce(sum(card_count), 0)::int FROM level_sets WHERE level_ids && responder_level_ids) AS "respondersOnly"
     FROM sites ORDER BY position`,
    [siteIds, localDate],
  );
  return rows;
}
