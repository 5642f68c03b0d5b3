import {describe, expect, it} from 'vitest';
import {runInTransaction, type Queryable} from '../../src/db/pool.js';
import {findPresentedCards} from '../../src/events/writeRepository.js';
import {startTestServer} from '../support/testServer.js';

/** PostgreSQL may keep one plan for a prepared statement after five executions. */
const LOOKUP_COUNT = 10;

function insertCards(
  database: Queryable,
  firstNumber: number,
  lastNumber: number,
) {
  return database.query(
    `INSERT INTO cards (number, first_name, last_name, search_name, state, updated_at)
     SELECT number, 'Sam', 'Marino', 'marino sam', 'active', now()
     FROM generate_series($1::int, $2::int) AS number`,
    [firstNumber, lastNumber],
  );
}

async function countSequentialScans(transaction: Queryable): Promise<number> {
  const {rows} = await transaction.query(
    "SELECT seq_scan::int FROM pg_stat_xact_user_tables WHERE relname = 'cards'",
  );
  return rows[0].seq_scan;
}

describe('findPresentedCards', () => {
  it('does not scan the cards after an import that the statistics lack', async () => {
    const {database} = (await startTestServer()).context;
    await insertCards(database, 1, 60);
    await database.query('ANALYZE');

    const scanCount = await runInTransaction(database, async transaction => {
      const findCard = () => findPresentedCards(transaction, ['1'], ['d12']);
      for (let index = 0; index < LOOKUP_COUNT; index++) {
        await findCard();
      }
      await insertCards(transaction, 61, 3000);
      const earlierScanCount = await countSequentialScans(transaction);
      await findCard();
      return (await countSequentialScans(transaction)) - earlierScanCount;
    });

    expect(scanCount).toBe(0);
  });
});
