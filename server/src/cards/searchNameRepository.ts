import type {Queryable} from '../db/pool.js';
import {createSearchName} from '../sharedRules/searchText.js';

type CardName = {id: string; firstName: string; lastName: string};

const BATCH_SIZE = 2000;

/** Runs before the server accepts requests. An interrupted run continues at the next start. */
export async function refreshSearchNames(database: Queryable): Promise<void> {
  for (;;) {
    const {rows} = await database.query<CardName>(
      `SELECT id, first_name AS "firstName", last_name AS "lastName"
       FROM outdated_search_names JOIN cards ON id = card_id LIMIT $1`,
      [BATCH_SIZE],
    );
    if (rows.length === 0) {
      return;
    }
    await database.query(
      `WITH deleted AS (DELETE FROM outdated_search_names WHERE card_id = ANY($1))
       UPDATE cards SET search_name = computed.name
       FROM unnest($1::uuid[], $2::text[]) AS computed (id, name)
       WHERE cards.id = computed.id AND search_name <> computed.name`,
      [
        rows.map(row => row.id),
        rows.map(row => createSearchName(row.firstName, row.lastName)),
      ],
    );
  }
}
