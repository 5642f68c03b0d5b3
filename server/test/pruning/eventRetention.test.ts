import {describe, expect, it} from 'vitest';
import {clearReferenceTime} from '../../src/events/retentionRepository.js';
import {
  applyEventRetention,
  BATCH_SIZE,
} from '../../src/pruning/eventRetention.js';
import {createCard, getCard} from '../cards/fixtures.js';
import {postReportJob} from '../reports/support.js';
import {setClock} from '../support/clock.js';
import {createEvent, listIds, storeEvent} from '../support/events.js';
import {signInOperator} from '../support/operators.js';
import {startTestServer} from '../support/testServer.js';

// With 30 days, the events start at midnight on 1 June in London, which is at +01:00.
const NOW = '2026-07-01T12:00:00Z';
const FIRST_RETAINED_TIME = new Date('2026-05-31T23:00:00Z');
const EXPIRED_TIME = new Date('2026-05-31T22:59:59Z');

/** The server has no retention period, so that only `applyRetention` deletes. */
async function startFixture() {
  setClock(NOW);
  const server = await startTestServer();
  const {api, id: operatorId} = await signInOperator(server);
  return {
    server,
    api,
    operatorId,
    applyRetention: () =>
      applyEventRetention({
        ...server.context,
        config: {eventRetentionDayCount: 30},
      }),
    listEventIds: async () => listIds((await api.get('/events')).body.items),
  };
}

describe('event retention', () => {
  it('is off by default', async () => {
    const {server, listEventIds} = await startFixture();
    const event = await storeEvent(server, {time: new Date('2020-01-01')});

    await applyEventRetention(server.context);

    expect(await listEventIds()).toEqual([event.id]);
  });

  it('applies EVENT_RETENTION_DAYS at the start', async () => {
    const server = await startTestServer({
      environment: {EVENT_RETENTION_DAYS: '30'},
    });
    const {api} = await signInOperator(server);
    await server.context.events.ingest([
      createEvent({type: 'DoorClosed', time: new Date('2020-01-01')}),
    ]);

    await server.restart();

    await expect
      .poll(async () => (await api.get('/events')).body.items)
      .toEqual([]);
  });

  it('keeps the events when the clock jumps ahead', async () => {
    setClock(NOW);
    const server = await startTestServer({
      environment: {EVENT_RETENTION_DAYS: '30'},
    });
    const event = await storeEvent(server, {type: 'DoorClosed'});
    await applyEventRetention(server.context);
    setClock('2036-07-01T12:00:00Z');

    await applyEventRetention(server.context);

    const {rows} = await server.context.database.query('SELECT id FROM events');
    expect(listIds(rows)).toContain(event.id);
  });

  it('deletes whole local days, over several batches', async () => {
    const {server, applyRetention, listEventIds} = await startFixture();
    await server.context.events.ingest(
      Array.from({length: BATCH_SIZE + 1}, () =>
        createEvent({type: 'DoorClosed', time: EXPIRED_TIME}),
      ),
    );
    const retainedEvent = await storeEvent(server, {
      type: 'DoorClosed',
      time: FIRST_RETAINED_TIME,
    });

    await applyRetention();

    expect(await listEventIds()).toEqual([retainedEvent.id]);
    const {rows} = await server.context.database.query(
      'SELECT event_count FROM event_counts',
    );
    expect(rows).toEqual([{event_count: 1}]);
  });

  it('keeps an alarm until the period has passed since its acknowledgement', async () => {
    const {server, api, applyRetention, listEventIds} = await startFixture();
    const fields = {type: 'DoorForced', time: EXPIRED_TIME} as const;
    const openAlarm = await storeEvent(server, fields);
    const acknowledgedAlarm = await storeEvent(server, fields);
    await api
      .post(`/events/${acknowledgedAlarm.id}/acknowledgement`)
      .send({})
      .expect(200);
    await applyRetention();
    const earlierIds = await listEventIds();
    setClock('2026-08-01T12:00:00Z');
    await clearReferenceTime(server.context.database);

    await applyRetention();

    const {rows} = await server.context.database.query('SELECT id FROM events');
    expect(earlierIds).toHaveLength(2);
    expect(listIds(rows)).toEqual([openAlarm.id]);
  });

  it("keeps a controller's last connection event, which ends the outage of an open alarm", async () => {
    const {server, applyRetention} = await startFixture();
    const storeConnectionEvent = (
      type: 'ControllerOffline' | 'ControllerOnline',
      date: string,
    ) => storeEvent(server, {type, sourceId: 'c1', time: new Date(date)});
    await storeConnectionEvent('ControllerOnline', '2026-05-01');
    const openAlarm = await storeConnectionEvent(
      'ControllerOffline',
      '2026-05-02',
    );
    const lastEvent = await storeConnectionEvent(
      'ControllerOnline',
      '2026-05-03',
    );

    await applyRetention();

    const {rows} = await server.context.database.query(
      'SELECT id FROM events ORDER BY time',
    );
    expect(listIds(rows)).toEqual([openAlarm.id, lastEvent.id]);
  });

  it("keeps a card's last use", async () => {
    const {server, api, applyRetention} = await startFixture();
    const card = await createCard(api);
    await storeEvent(server, {
      type: 'AccessGranted',
      time: EXPIRED_TIME,
      cardNumber: card.number,
    });

    await applyRetention();

    expect((await getCard(api, card.id)).lastUsedAt).toBe(
      EXPIRED_TIME.toISOString(),
    );
  });

  it('does not lower the sequence of a catch-up', async () => {
    const {server, api, applyRetention} = await startFixture();
    const {changeSequence} = await storeEvent(server, {
      type: 'DoorClosed',
      time: EXPIRED_TIME,
    });

    await applyRetention();

    const {body} = await api.get('/events/changes?afterSequence=0');
    expect(body).toMatchObject({items: [], changeSequence});
  });

  it('waits for a report that was requested for the expired days', async () => {
    const {server, operatorId, applyRetention, listEventIds} =
      await startFixture();
    await storeEvent(server, {type: 'DoorClosed', time: EXPIRED_TIME});
    await server.context.database.query(
      `INSERT INTO report_jobs (operator_id, requester_name, type, from_date, to_date, format, language, recipients, created_at)
       VALUES ($1, '', 'doorEvents', '2026-05-01', '2026-05-31', 'csv', 'en', '{}', now())`,
      [operatorId],
    );

    await applyRetention();

    expect(await listEventIds()).toHaveLength(1);
  });

  it('limits a report of events, but not the audit trail, to the retained days', async () => {
    const {server, api, applyRetention} = await startFixture();
    await storeEvent(server, {type: 'DoorClosed', time: EXPIRED_TIME});
    await applyRetention();
    const period = {from: '2026-05-01', to: '2026-06-15'};

    const eventJob = await postReportJob(api, period);
    const auditJob = await postReportJob(api, {...period, type: 'auditTrail'});
    const earlierJob = await postReportJob(api, {...period, to: '2026-05-31'});

    expect(eventJob.body.from).toBe('2026-06-01');
    expect(auditJob.body.from).toBe('2026-05-01');
    expect(earlierJob.body.code).toBe('PERIOD_BEFORE_HISTORY');
  });
});
