import type {SiteScope} from '../authorization/siteAccess.js';
import type {Queryable} from '../db/pool.js';
import {createSiteCondition} from '../db/siteCondition.js';
import type {CardFields} from './cardFields.js';
import {getNumberValue} from './cardNumber.js';
import type {PendingRevocation} from './revocationSchemas.js';

const MAX_BATCH_SIZE = 2000;

/** Records on the queued items what `cards`, as they were before the change, open through `accessLevelIds` until the items are sent. */
export async function markRevocations(
  transaction: Queryable,
  batchId: string,
  cards: Pick<CardFields, 'number' | 'firstName' | 'lastName'>[],
  accessLevelIds: string[],
): Promise<void> {
  await transaction.query(
    `UPDATE card_sync_items
     SET revoked_cardholder_name = $3::jsonb ->> number_value::text, revoked_access_point_ids = ARRAY(
       SELECT DISTINCT access_point_id FROM access_grants WHERE access_level_id = ANY($4)
     )
     WHERE batch_id = $1 AND number_value = ANY($2)`,
    [
      batchId,
      cards.map(card => card.number),
      Object.fromEntries(
        cards.map(card => [
          getNumberValue(card.number),
          `${card.firstName} ${card.lastName}`,
        ]),
      ),
      accessLevelIds,
    ],
  );
}

/** In the order of the numbers. Leaves out the access points that a number has been granted again. */
export async function findPendingRevocations(
  database: Queryable,
  scope: SiteScope,
  {
    afterNumber,
    limit,
    localDate,
  }: {afterNumber: string; limit: number; localDate: string},
): Promise<PendingRevocation[]> {
  const revocations: PendingRevocation[] = [];
  // Most queued numbers are listed, so the first batch usually fills the page.
  let batch = {afterNumber, limit};
  for (;;) {
    const numbers = await findQueuedNumbers(database, batch);
    const lastNumber = numbers.at(-1);
    if (lastNumber === undefined) {
      return revocations;
    }
    revocations.push(
      ...(await findRevocations(database, scope, numbers, localDate)),
    );
    if (numbers.length < batch.limit || revocations.length >= limit) {
      return revocations.slice(0, limit);
    }
    batch = {
      afterNumber: lastNumber,
      limit: Math.min(batch.limit * 2, MAX_BATCH_SIZE),
    };
  }
}

/** Lists the revoked numbers that a controller has yet to receive. */
async function findQueuedNumbers(
  database: Queryable,
  {afterNumber, limit}: {afterNumber: string; limit: number},
): Promise<string[]> {
  const {rows} = await database.query<{number: string}>(
    `SELECT DISTINCT number_value AS number FROM card_sync_items AS item
     WHERE revoked_access_point_ids IS NOT NULL AND number_value > $1
       AND (SELECT true FROM card_sync_tasks WHERE batch_id = item.batch_id AND last_number_value < number_value LIMIT 1)
     ORDER BY 1 LIMIT $2`,
    [afterNumber, limit],
  );
  return rows.map(row => row.number);
}

async function findRevocations(
  database: Queryable,
  scope: SiteScope,
  numbers: string[],
  localDate: string,
): Promise<PendingRevocation[]> {
  const {rows} = await database.query<PendingRevocation>(
    `SELECT number_value AS number, min(cardholder_name) AS "cardholderName",
       json_agg(json_build_object('id', id, 'name', name) ORDER BY name, id) AS "accessPoints"
     FROM (
       SELECT DISTINCT ON (number_value, point.id)
         number_value, revoked_cardholder_name AS cardholder_name, point.id, point.name
       FROM card_sync_items
       JOIN card_sync_tasks AS task USING (batch_id)
       JOIN access_points AS point
         ON point.controller_id = task.controller_id AND point.id = ANY(revoked_access_point_ids)
       WHERE revoked_access_point_ids IS NOT NULL AND number_value = ANY($1)
         AND task.last_number_value < number_value AND NOT point.is_removed
         AND ${createSiteCondition('point.site_id', '$3')}
         AND (number_value, point.id) NOT IN (
           SELECT cards.number_value, access_point_id FROM card_credentials AS cards
           JOIN card_access_levels ON card_access_levels.card_id = cards.id
           JOIN access_grants USING (access_level_id)
           WHERE cards.number_value = ANY($1) AND (expires_on IS NULL OR expires_on >= $2)
         )
     ) AS open_points
     GROUP BY number_value ORDER BY number_value`,
    [numbers, localDate, scope.siteIds],
  );
  return rows;
}
