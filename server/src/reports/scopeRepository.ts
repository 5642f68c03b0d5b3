import type {SiteScope} from '../authorization/siteAccess.js';
import {getOnlyRow, type Queryable} from '../db/pool.js';
import {createSiteCondition} from '../db/siteCondition.js';

/** Includes the doors and floors that have left the site file, whose events remain. */
export async function findAccessPointName(
  database: Queryable,
  id: string,
  {siteIds}: SiteScope,
): Promise<string | undefined> {
  const {rows} = await database.query<{name: string}>(
    `SELECT name FROM access_points WHERE id = $1 AND ${createSiteCondition('site_id', '$2')}`,
    [id, siteIds],
  );
  return rows[0]?.name;
}

/** `cardName` is the last name that the card had, deleted or not. `latestEventName` is null for a card without events. */
export async function findCardholderNames(
  database: Queryable,
  cardId: string,
  {siteIds}: SiteScope,
) {
  return getOnlyRow(
    await database.query<{
      cardName: string | null;
      latestEventName: string | null;
    }>(
      `SELECT
         (SELECT first_name || ' ' || last_name FROM card_history WHERE card_id = $1
           ORDER BY ended_at DESC, started_at DESC LIMIT 1) AS "cardName",
         (SELECT cardholder_name FROM events WHERE card_id = $1 AND ${createSiteCondition('site_id', '$2')}
           ORDER BY time DESC, id DESC LIMIT 1) AS "latestEventName"`,
      [cardId, siteIds],
    ),
  );
}
