import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {runInTransaction} from '../../src/db/pool.js';
import {createCommand} from '../support/equipment.js';
import {signInOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';

const POOL_SIZE = 10;

const server = shareTestServer();

describe('while blocked reads hold every connection of their pool', () => {
  it('a command is accepted', async () => {
    const {database} = server.context;
    const {api} = await signInOperator(server);
    const countBlockedReads = async () =>
      (
        await database.query(
          `SELECT FROM pg_locks JOIN pg_database ON pg_database.oid = database
           WHERE datname = current_database() AND relation = 'card_photos'::regclass AND NOT granted`,
        )
      ).rowCount;

    const {response, reads} = await runInTransaction(
      database,
      async transaction => {
        await transaction.query('LOCK TABLE card_photos');
        const reads = Array.from({length: POOL_SIZE}, async () =>
          api.get(`/cards/${randomUUID()}/photo`),
        );
        await expect.poll(countBlockedReads).toBe(POOL_SIZE);
        const command = createCommand({targetIds: ['d12'], action: 'lock'});
        return {response: await api.post('/commands').send(command), reads};
      },
    );

    await Promise.all(reads);
    expect(response.status).toBe(202);
  });
});
