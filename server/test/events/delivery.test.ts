import {EventEmitter, once} from 'node:events';
import {describe, expect, it} from 'vitest';
import type {EventChanges} from '../../src/events/schemas.js';
import {
  createEvent,
  listEventMessages,
  listIds,
  storeEvent,
} from '../support/events.js';
import {signInOperator} from '../support/operators.js';
import {connectSocket} from '../support/sockets.js';
import {
  shareTestServer,
  startTestServer,
  type TestServer,
} from '../support/testServer.js';

const server = shareTestServer();

async function connectObserver(testServer: TestServer = server) {
  const {api, token} = await signInOperator(testServer);
  const {messages} = await connectSocket(testServer, token);
  return {
    api,
    listMessages: (sourceId: string) =>
      listEventMessages(messages).filter(
        message => message.sourceId === sourceId,
      ),
  };
}

describe('live events', () => {
  it('reach a console as the API returns them', async () => {
    const {listMessages} = await connectObserver();

    const event = await storeEvent(server, {sourceId: 'd6'});

    await expect
      .poll(() => listMessages('d6'))
      .toEqual([{kind: 'event', ...event}]);
  });

  it('do not reach an operator without events.view', async () => {
    const {token} = await signInOperator(server, ['doors.view']);
    const {messages} = await connectSocket(server, token);
    const {listMessages} = await connectObserver();

    await storeEvent(server, {sourceId: 'd7'});
    await expect.poll(() => listMessages('d7')).toHaveLength(1);
    // A later message on the same socket shows that the event was not merely slow.
    await server.simulator.setDoorState('d7', 'heldOpen');

    await expect
      .poll(() => messages)
      .toContainEqual(expect.objectContaining({kind: 'door', id: 'd7'}));
    expect(listEventMessages(messages)).toEqual([]);
  });

  it('are not published from a transaction that rolls back', async () => {
    const {listMessages} = await connectObserver();

    const failure = server.context.events.runInTransaction(
      async (_, writeEvents) => {
        await writeEvents([createEvent({sourceId: 'd8'})]);
        throw new Error('rolled back');
      },
    );
    await expect(failure).rejects.toThrow('rolled back');
    const event = await storeEvent(server, {sourceId: 'd8'});

    await expect.poll(() => listIds(listMessages('d8'))).toEqual([event.id]);
  });

  it('follow an earlier transaction that commits slowly', async () => {
    const {api, listMessages} = await connectObserver();
    const {events} = server.context;
    const steps = new EventEmitter();
    const slowCommit = events.runInTransaction(async (_, writeEvents) => {
      await writeEvents([createEvent({type: 'DoorLocked', sourceId: 'd9'})]);
      steps.emit('written');
      await once(steps, 'commit');
    });
    await once(steps, 'written');

    const ingestion = events.ingest([createEvent({sourceId: 'd9'})]);
    // A round trip gives an unserialized writer the time to commit first.
    await api.get('/events').expect(200);
    steps.emit('commit');
    await Promise.all([slowCommit, ingestion]);

    await expect
      .poll(() => listMessages('d9').map(({type}) => type))
      .toEqual(['DoorLocked', 'DoorForced']);
  });

  it('from concurrent writers arrive once each, in changeSequence order', async () => {
    const {listMessages} = await connectObserver();
    const {events} = server.context;
    const batch = Array.from({length: 150}, () =>
      createEvent({sourceId: 'd10'}),
    );

    await Promise.all(
      Array.from({length: 8}).flatMap(() => [
        events.ingest(batch),
        events.runInTransaction((_, writeEvents) => writeEvents(batch)),
      ]),
    );

    await expect.poll(() => listMessages('d10').length).toBe(2400);
    const sequences = listMessages('d10').map(event => event.changeSequence);
    expect(sequences).toEqual([...new Set(sequences)].sort((a, b) => a - b));
  });

  it('all arrive from an upload that exceeds one read of the publisher', async () => {
    const {listMessages} = await connectObserver();

    await server.context.events.ingest(
      Array.from({length: 2500}, () => createEvent({sourceId: 'd11'})),
    );

    await expect.poll(() => listMessages('d11').length).toBe(2500);
  });

  it('arrive after a failed read of the publisher, without another write', async () => {
    const ownServer = await startTestServer();
    const {listMessages} = await connectObserver(ownServer);
    const {database, events} = ownServer.context;
    await database.query('ALTER TABLE events RENAME acknowledged_by TO hidden');
    await events.ingest([createEvent({sourceId: 'd12'})]);
    await expect
      .poll(() => ownServer.logLines.join())
      .toContain('Reading events to publish failed');

    await database.query('ALTER TABLE events RENAME hidden TO acknowledged_by');

    await expect.poll(() => listMessages('d12')).toHaveLength(1);
  });

  it('are not repeated after a restart', async () => {
    const ownServer = await startTestServer();
    await storeEvent(ownServer, {sourceId: 'd12'});
    await ownServer.restart();
    const {listMessages} = await connectObserver(ownServer);

    const event = await storeEvent(ownServer, {sourceId: 'd12'});

    await expect.poll(() => listIds(listMessages('d12'))).toEqual([event.id]);
  });
});

describe('GET /events/changes', () => {
  async function openFirstPage() {
    const {api} = await signInOperator(server);
    const {changeSequence} = (await api.get('/events')).body;
    const getChanges = async (
      afterSequence: number = changeSequence,
      limit = 50,
    ): Promise<EventChanges> =>
      (
        await api
          .get('/events/changes')
          .query({afterSequence, limit})
          .expect(200)
      ).body;
    return {api, changeSequence, getChanges};
  }

  it('delivers a backdated event that arrived after the first page', async () => {
    const {getChanges} = await openFirstPage();
    const event = await storeEvent(server, {time: new Date('2020-01-01')});

    const changes = await getChanges();

    expect(changes.items).toContainEqual(event);
  });

  it('delivers the acknowledgement of an event from before the first page', async () => {
    const {id} = await storeEvent(server);
    const {api, getChanges} = await openFirstPage();
    await api.post(`/events/${id}/acknowledgement`).send({}).expect(200);

    const changes = await getChanges();

    expect(changes.items).toContainEqual(
      expect.objectContaining({id, acknowledged: true}),
    );
  });

  it('pages in changeSequence order', async () => {
    const {changeSequence, getChanges} = await openFirstPage();
    const events = [
      await storeEvent(server),
      await storeEvent(server),
      await storeEvent(server),
    ];

    const firstPage = await getChanges(changeSequence, 2);
    const lastPage = await getChanges(firstPage.changeSequence, 2);

    expect([...firstPage.items, ...lastPage.items]).toEqual(events);
    expect([firstPage.nextCursor, lastPage.nextCursor]).toEqual([
      String(firstPage.changeSequence),
      null,
    ]);
  });

  it('returns a lower changeSequence to a console that is ahead of a restored database', async () => {
    const {changeSequence, getChanges} = await openFirstPage();

    const changes = await getChanges(changeSequence + 1000);

    expect(changes).toEqual({items: [], nextCursor: null, changeSequence});
  });

  it.each(['', 'afterSequence=-1', 'afterSequence=1.5', 'afterSequence=1e30'])(
    'responds 400 to "%s"',
    async query => {
      const {api} = await signInOperator(server);

      const response = await api.get(`/events/changes?${query}`);

      expect(response.status).toBe(400);
    },
  );
});
