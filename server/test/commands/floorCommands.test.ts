import {describe, expect, it} from 'vitest';
import {connectConsole} from '../support/equipment.js';
import {shareTestServer} from '../support/testServer.js';

const server = shareTestServer();

describe('floor commands', () => {
  it.each([
    {action: 'setFree', state: 'free', isFree: true, type: 'FloorFreed'},
    {
      action: 'setSecured',
      state: 'secured',
      isFree: false,
      type: 'FloorSecured',
    },
    {
      action: 'returnToSchedule',
      state: 'schedule',
      isFree: true,
      type: 'FloorReturnedToSchedule',
    },
  ] as const)(
    'confirms $action with state $state and event $type',
    async ({action, state, isFree, type}) => {
      const client = await connectConsole(server);

      const results = await client.executeCommand({
        targetType: 'floor',
        action,
        targetIds: ['north-g'],
      });

      expect(results).toMatchObject([{kind: 'floor', state, isFree}]);
      expect(await client.listEvents(type)).toContainEqual(
        expect.objectContaining({sourceId: 'north-g'}),
      );
    },
  );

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
