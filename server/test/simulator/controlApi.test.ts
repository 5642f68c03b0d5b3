import supertest from 'supertest';
import {describe, expect, it} from 'vitest';
import {demoInstallation} from '../../dev/demoInstallation.js';
import {createActivityGenerator} from '../../dev/simulator/activityGenerator.js';
import {createControlApi} from '../../dev/simulator/controlApi.js';
import {connectConsole} from '../support/equipment.js';
import {shareTestServer} from '../support/testServer.js';

const server = shareTestServer();

function createControlClient() {
  const {simulator, context} = server;
  const generator = createActivityGenerator(demoInstallation, simulator);
  return supertest(createControlApi(simulator, generator, context.logger));
}

describe('simulator control API', () => {
  it('reports a backdated event', async () => {
    const client = await connectConsole(server);
    const time = '2026-05-02T08:14:03.000Z';
    const event = {type: 'FireAlarm', sourceId: 'office', time};

    await createControlClient().post('/events').send(event).expect(201);

    expect(await client.listEvents('FireAlarm')).toMatchObject([event]);
  });

  it('denies the swipe of an unknown card', async () => {
    const response = await createControlClient()
      .post('/swipes')
      .send({doorId: 'd12', cardNumber: '999'});

    expect(response.body).toMatchObject({
      type: 'AccessDenied',
      denialReason: 'unknownCard',
    });
  });

  it('reports a forced door as a state and an event', async () => {
    const client = await connectConsole(server);

    await createControlClient().put('/doors/d18').send({state: 'forced'});

    expect(await client.getDoor('d18')).toMatchObject({state: 'forced'});
    expect(await client.listEvents('DoorForced')).toMatchObject([
      {sourceId: 'd18'},
    ]);
  });

  it('delivers the events of an offline controller when it returns', async () => {
    const client = await connectConsole(server);
    const control = createControlClient();
    await control.put('/controllers/c5').send({isOnline: false});
    const {body: event} = await control
      .post('/events')
      .send({type: 'ExitRequested', sourceId: 'd17'});
    const eventsWhileOffline = await client.listEvents('ExitRequested');

    await control.put('/controllers/c5').send({isOnline: true});

    expect(eventsWhileOffline).toEqual([]);
    expect(await client.listEvents('ExitRequested')).toMatchObject([event]);
  });

  it("sets a partition's state", async () => {
    const client = await connectConsole(server);

    await createControlClient().put('/partitions/p4').send({state: 'alarm'});

    expect(await client.getPartition('p4')).toMatchObject({state: 'alarm'});
  });

  it('changes the reported version', async () => {
    await createControlClient().patch('/settings').send({version: '6.03'});

    expect(server.simulator.getApiVersion()).toBe('6.03');
  });

  it.each([
    {path: '/doors/unknown', state: 'forced', status: 404},
    {path: '/doors/d1', state: 'ajar', status: 400},
  ])(
    'responds $status to state $state on $path',
    async ({path, state, status}) => {
      const response = await createControlClient().put(path).send({state});

      expect(response.status).toBe(status);
    },
  );
});
