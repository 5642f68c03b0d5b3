import {describe, expect, it} from 'vitest';
import type {CommandAction} from '../../src/commands/schemas.js';
import {connectConsole} from '../support/equipment.js';
import {shareTestServer} from '../support/testServer.js';

const server = shareTestServer();

async function commandGroundFloor(action: CommandAction) {
  const client = await connectConsole(server);
  const results = await client.executeCommand({
    targetType: 'floor',
    action,
    targetIds: ['north-g'],
  });
  return {client, results};
}

describe('floor commands', () => {
  it.each([
    ['setFree', {state: 'free', isFree: true}],
    ['setSecured', {state: 'secured', isFree: false}],
    ['returnToSchedule', {state: 'schedule', isFree: true}],
  ] as const)('confirms %s with %j', async (action, expectedState) => {
    const {results} = await commandGroundFloor(action);

    expect(results).toMatchObject([{kind: 'floor', ...expectedState}]);
  });

  it.each([
    ['setFree', 'FloorFreed'],
    ['setSecured', 'FloorSecured'],
    ['returnToSchedule', 'FloorReturnedToSchedule'],
  ] as const)('records %s as %s', async (action, type) => {
    const {client} = await commandGroundFloor(action);

    const [latestEvent] = await client.listItems('/events?sourceId=north-g');
    expect(latestEvent).toMatchObject({type});
  });

  it('rejects each floor of an offline cab', async () => {
    const client = await connectConsole(server);
    await server.simulator.setControllerOnline('freight-controller', false);

    const results = await client.executeCommand({
      targetType: 'floor',
      action: 'setFree',
      targetIds: ['freight-b', 'freight-m'],
    });

    expect(results).toMatchObject([
      {targetType: 'floor', targetId: 'freight-b', reason: 'offline'},
      {targetType: 'floor', targetId: 'freight-m', reason: 'offline'},
    ]);
  });
});
