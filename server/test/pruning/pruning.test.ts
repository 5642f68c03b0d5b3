import {describe, expect, it} from 'vitest';
import {advanceClockByMinutes} from '../support/clock.js';
import {createCommand} from '../support/equipment.js';
import {signInOperator} from '../support/operators.js';
import {startTestServer, type TestServer} from '../support/testServer.js';

async function signInAndLock(server: TestServer) {
  const {id, api} = await signInOperator(server);
  await api
    .post('/commands')
    .send(createCommand({action: 'lock', targetIds: ['d12']}))
    .expect(202);
  return id;
}

describe('pruning', () => {
  it.each(['sessions', 'commands'])(
    'deletes the %s from over a week ago only',
    async tableName => {
      const server = await startTestServer();
      await signInAndLock(server);
      advanceClockByMinutes(8 * 24 * 60);
      const operatorId = await signInAndLock(server);

      await server.restart();

      await expect
        .poll(
          async () =>
            (
              await server.context.database.query(
                `SELECT operator_id FROM ${tableName}`,
              )
            ).rows,
        )
        .toEqual([{operator_id: operatorId}]);
    },
  );
});
