import {describe, expect, it} from 'vitest';
import type {ElevatorCab} from '../../src/equipment/schemas.js';
import {connectConsole} from '../support/equipment.js';
import {shareTestServer, startTestServer} from '../support/testServer.js';

const server = shareTestServer();

describe('equipment lists', () => {
  it('describes a door with its site, schedule and camera', async () => {
    const client = await connectConsole(server);

    expect(await client.getDoor('d1')).toMatchObject({
      name: 'Front lobby',
      siteName: 'Head office',
      unlockScheduleName: 'Office hours',
      cameraId: 'lobby-camera',
      isOverridden: false,
    });
  });

  it('claims no setting for a door whose controller is not adopted', async () => {
    const ownServer = await startTestServer();
    const client = await connectConsole(ownServer);

    await ownServer.simulator.setControllerNotAdopted('c3');

    expect(await client.getDoor('d12')).toMatchObject({
      state: 'offline',
      reportedMode: null,
      isSecured: false,
    });
  });

  it('lists the top floor of a cab first', async () => {
    const client = await connectConsole(server);

    const cabs = await client.listItems<ElevatorCab>('/elevator-cabs');

    expect(cabs.at(-1)?.floors.map(({label}) => label)).toEqual([
      'M',
      'G',
      'B',
    ]);
  });

  it('names floors for an operator who may not view elevators', async () => {
    const client = await connectConsole(server, ['levels.edit']);

    expect(await client.listItems('/access-points')).toContainEqual({
      id: 'north-3',
      type: 'floor',
      name: 'Engineering',
      siteId: 'office',
      siteName: 'Head office',
      cabId: 'north',
      cabName: 'North elevator',
      label: '3',
    });
  });

  it('lists no partition without an intrusion adapter', async () => {
    const client = await connectConsole(
      await startTestServer({adapters: {intrusion: undefined}}),
    );

    expect(await client.listItems('/partitions')).toEqual([]);
  });
});

describe('reported states', () => {
  it.each([
    {id: 'd2', state: 'forced'},
    {id: 'd4', state: 'heldOpen'},
    {id: 'd17', state: 'offline'},
  ] as const)('publishes a door that is $state', async ({id, state}) => {
    const client = await connectConsole(server);

    await server.simulator.setDoorState(id, state);

    await expect
      .poll(() => client.messages)
      .toContainEqual(expect.objectContaining({kind: 'door', id, state}));
  });

  it('does not count a door with an open contact as secured', async () => {
    const client = await connectConsole(server);

    await server.simulator.setDoorState('d13', 'open');

    expect(await client.getDoor('d13')).toMatchObject({
      state: 'locked',
      isContactOpen: true,
      isSecured: false,
    });
  });

  it('keeps the start time of an alarm when the relay changes', async () => {
    const client = await connectConsole(server);
    await server.simulator.setDoorState('d12', 'forced');
    const doorBefore = await client.getDoor('d12');

    const results = await client.executeCommand({
      action: 'unlockMomentary',
      targetIds: ['d12'],
    });

    expect(results).toMatchObject([
      {state: 'forced', updatedAt: doorBefore?.updatedAt},
    ]);
  });

  it('keeps the last setting of an offline door', async () => {
    const client = await connectConsole(server);
    await client.executeCommand({action: 'unlock', targetIds: ['d24']});

    await server.simulator.setDoorState('d24', 'offline');

    expect(await client.getDoor('d24')).toMatchObject({
      state: 'offline',
      reportedMode: 'open',
      isSecured: false,
    });
  });

  it('marks the floors of an offline controller', async () => {
    const client = await connectConsole(server);

    await server.simulator.setControllerOnline('south-controller', false);

    expect(await client.getFloor('south-2')).toMatchObject({isOffline: true});
  });

  it('raises the revision with each change', async () => {
    const client = await connectConsole(server);
    const doorBefore = await client.getDoor('d6');

    await server.simulator.setDoorState('d6', 'forced');

    expect((await client.getDoor('d6'))?.revision).toBeGreaterThan(
      Number(doorBefore?.revision),
    );
  });

  it('sends no state to an operator who may not view it', async () => {
    const client = await connectConsole(server, ['intrusion.view']);

    await server.simulator.setDoorState('d7', 'forced');
    await server.simulator.setControllerOnline('north-controller', false);
    server.simulator.setPartitionState('p1', 'armed');

    await expect
      .poll(() => client.messages)
      .toMatchObject([{kind: 'partition'}]);
  });

  it('records a controller going offline and returning', async () => {
    const client = await connectConsole(server);

    await server.simulator.setControllerOnline('c6', false);
    await server.simulator.setControllerOnline('c6', true);

    await expect
      .poll(() => client.listItems('/events?sourceId=c6'))
      .toMatchObject([{type: 'ControllerOnline'}, {type: 'ControllerOffline'}]);
  });

  it.each([
    {sourceId: 'p2', state: 'alarm', type: 'IntrusionAlarm'},
    {sourceId: 'p3', state: 'trouble', type: 'PartitionTrouble'},
  ] as const)(
    'records $type for a partition in $state',
    async ({sourceId, state, type}) => {
      const client = await connectConsole(server);

      server.simulator.setPartitionState(sourceId, state);

      await expect
        .poll(() => client.listEvents(type))
        .toMatchObject([{sourceId}]);
    },
  );
});
