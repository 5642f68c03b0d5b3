import {describe, expect, it} from 'vitest';
import {
  connectConsole,
  createCommand,
  getRelayMode,
} from '../support/equipment.js';
import {shareTestServer} from '../support/testServer.js';

const server = shareTestServer();

describe('door commands', () => {
  it('confirms an unlock with the state and the command id', async () => {
    const client = await connectConsole(server);

    const results = await client.executeCommand({
      action: 'unlock',
      targetIds: ['d12'],
    });

    expect(results).toMatchObject([
      {kind: 'door', id: 'd12', state: 'unlocked', isOverridden: true},
    ]);
    expect(getRelayMode(server, 'd12')).toBe('open');
  });

  it('confirms locking a door that is already locked', async () => {
    const client = await connectConsole(server);

    const results = await client.executeCommand({
      action: 'lock',
      targetIds: ['d2'],
    });

    expect(results).toMatchObject([{state: 'locked', isOverridden: true}]);
  });

  it('releases the lock momentarily without changing the mode', async () => {
    const client = await connectConsole(server);

    const results = await client.executeCommand({
      action: 'unlockMomentary',
      targetIds: ['d4'],
    });

    expect(results).toMatchObject([{state: 'unlocked', isOverridden: false}]);
    expect(getRelayMode(server, 'd4')).toBe('controlled');
  });

  it('returns a locked door to its unlock schedule', async () => {
    const client = await connectConsole(server);
    await client.executeCommand({action: 'lock', targetIds: ['d24']});

    const results = await client.executeCommand({
      action: 'returnToSchedule',
      targetIds: ['d24'],
    });

    expect(results).toMatchObject([{state: 'unlocked', isOverridden: false}]);
  });

  it('records an event with the operator name', async () => {
    const client = await connectConsole(server);

    await client.executeCommand({action: 'unlock', targetIds: ['d6']});

    expect(await client.listItems('/events?sourceId=d6')).toMatchObject([
      {type: 'DoorUnlocked', operatorName: 'Night desk'},
    ]);
  });

  it('writes an audit entry with the previous state and the command', async () => {
    const client = await connectConsole(server);

    await client.sendCommand({
      action: 'unlockTimed',
      durationMinutes: 15,
      targetIds: ['d7'],
    });

    expect(await client.listItems('/audit-entries')).toContainEqual(
      expect.objectContaining({
        action: 'commandDoor',
        targetName: 'Stairwell A',
        before: {state: 'locked'},
        after: expect.objectContaining({
          command: 'unlockTimed',
          durationMinutes: 15,
        }),
      }),
    );
  });

  it('executes a repeated id once', async () => {
    const client = await connectConsole(server);
    const unlock = createCommand({action: 'unlock', targetIds: ['d8']});
    await client.executeCommand(unlock);
    await client.executeCommand({action: 'lock', targetIds: ['d8']});

    await client.sendCommand({...unlock, sentAt: new Date().toISOString()});
    await client.executeCommand({action: 'lock', targetIds: ['d8']});

    expect(client.listResults(unlock.id)).toHaveLength(1);
  });

  it('reports the result of each door when one is offline', async () => {
    const client = await connectConsole(server);
    await server.simulator.setDoorState('d17', 'offline');

    const results = await client.executeCommand({
      action: 'unlock',
      targetIds: ['d17', 'd18'],
    });

    expect(results).toEqual(
      expect.arrayContaining([
        expect.objectContaining({targetId: 'd17', reason: 'offline'}),
        expect.objectContaining({id: 'd18', state: 'unlocked'}),
      ]),
    );
  });

  it('sends a rejection to no other session', async () => {
    const client = await connectConsole(server);
    const otherClient = await connectConsole(server);
    await server.simulator.setDoorState('d17', 'offline');
    const command = createCommand({action: 'lock', targetIds: ['d17']});

    await client.executeCommand(command);
    await otherClient.executeCommand({action: 'lock', targetIds: ['d19']});

    expect(otherClient.listResults(command.id)).toEqual([]);
  });
});

describe('refused commands', () => {
  it.each([-11_000, 60_000])(
    'responds 409 to a sentAt %i ms from the server clock',
    async offsetMs => {
      const {api} = await connectConsole(server);
      const sentAt = new Date(Date.now() + offsetMs).toISOString();

      const response = await api
        .post('/commands')
        .send(createCommand({action: 'unlock', targetIds: ['d13'], sentAt}));

      expect(response.body).toMatchObject({
        status: 409,
        code: 'COMMAND_EXPIRED',
      });
    },
  );

  it('responds 403 without the permission of the target type', async () => {
    const {api} = await connectConsole(server, ['elevators.control']);

    const response = await api
      .post('/commands')
      .send(createCommand({action: 'unlock', targetIds: ['d13']}));

    expect(response.status).toBe(403);
  });

  it.each(['unknown', 'north-3', 'p1'])(
    'responds 404 and executes nothing when door id "%s" is among the targets',
    async targetId => {
      const {api} = await connectConsole(server);

      const response = await api
        .post('/commands')
        .send(createCommand({action: 'unlock', targetIds: ['d13', targetId]}));

      expect(response.status).toBe(404);
      expect(getRelayMode(server, 'd13')).toBe('controlled');
    },
  );

  it.each([
    {action: 'arm'},
    {action: 'unlockTimed'},
    {action: 'unlockTimed', durationMinutes: 0},
    {action: 'unlockTimed', durationMinutes: 121},
    {action: 'unlock', durationMinutes: 5},
    {targetIds: []},
    {id: 'a\0b'},
    {sentAt: 'now'},
  ])('responds 400 to %j', async fields => {
    const {api} = await connectConsole(server);
    const command = createCommand({action: 'unlock', targetIds: ['d13']});

    const response = await api.post('/commands').send({...command, ...fields});

    expect(response.status).toBe(400);
  });
});
