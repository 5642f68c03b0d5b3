import {EventEmitter, once} from 'node:events';
import {describe, expect, it, onTestFinished} from 'vitest';
import {startWebhookSink} from '../../dev/mail/webhookSink.js';
import {applyEventRetention} from '../../src/pruning/eventRetention.js';
import {runDueSchedules} from '../../src/reports/schedules/runner.js';
import {createMute, listGroups} from '../alarms/fixtures.js';
import {createRule, postRule, waitForMessages} from '../alerts/fixtures.js';
import {createCard} from '../cards/fixtures.js';
import {createReportSchedule} from '../reports/support.js';
import {listPeople, startRollCall} from '../rollCalls/fixtures.js';
import {advanceClockByMinutes, setClock} from '../support/clock.js';
import {storeEvent} from '../support/events.js';
import {signInOperator} from '../support/operators.js';
import {setServerReadOnly} from '../support/readOnlyDatabase.js';
import {startTestServer, type TestServer} from '../support/testServer.js';

function waitForLogLine({logLines}: TestServer, text: string) {
  return expect
    .poll(() => logLines.some(line => line.includes(text)))
    .toBe(true);
}

it('finds a name that was not indexed before the database became read-only', async () => {
  const server = await startTestServer();
  const {api} = await signInOperator(server);
  for (const lastName of ['Marino', 'Okafor']) {
    const {number} = await createCard(api, {firstName: 'Zoë', lastName});
    await storeEvent(server, {type: 'AccessGranted', cardNumber: number});
  }
  await setServerReadOnly(server, true);

  const response = await api.get('/events').query({search: 'zoe okaf'});

  expect(response.body.items).toMatchObject([{cardholderName: 'Zoë Okafor'}]);
});

describe('after the database was read-only', () => {
  it('an alert whose outcome could not be stored is not sent again', async () => {
    const calls = new EventEmitter();
    const release = once(calls, 'release');
    let callCount = 0;
    const sink = await startWebhookSink(async () => {
      callCount += 1;
      await release;
      return 204;
    });
    onTestFinished(() => sink.stop());
    const server = await startTestServer({
      webhooks: [sink.createWebhook('pager')],
    });
    const {api} = await signInOperator(server);
    const rule = await createRule(api, {recipients: ['pager']});
    await storeEvent(server);
    await expect.poll(() => callCount).toBe(1);

    await setServerReadOnly(server, true);
    calls.emit('release');
    await expect.poll(() => sink.calls).toHaveLength(1);
    // Takes its turn after the attempt's save, which waits for the same lock.
    await postRule(api, {recipients: ['pager']}).expect(503);
    await setServerReadOnly(server, false);

    await waitForMessages(api, rule, [{deliveries: [{status: 'sent'}]}]);
    expect(sink.calls).toHaveLength(1);
  });

  it('an escalation that became due is sent once', async () => {
    const sink = await startWebhookSink(async () => 204);
    onTestFinished(() => sink.stop());
    const server = await startTestServer({
      webhooks: ['desk', 'manager'].map(id => sink.createWebhook(id)),
    });
    const {api} = await signInOperator(server);
    const rule = await createRule(api, {
      recipients: ['desk'],
      escalation: {delayMinutes: 5, recipients: ['manager']},
    });
    await storeEvent(server);
    await waitForMessages(api, rule, [{deliveries: [{status: 'sent'}]}]);
    await setServerReadOnly(server, true);
    advanceClockByMinutes(6);
    await waitForLogLine(server, 'Dispatching alerts failed');

    await setServerReadOnly(server, false);

    await waitForMessages(api, rule, [
      {kind: 'escalation', deliveries: [{status: 'sent'}]},
      {kind: 'alert'},
    ]);
    expect(sink.calls).toHaveLength(2);
  });

  it('a mute that expired raises the alarm of its open door once', async () => {
    const server = await startTestServer();
    const {api} = await signInOperator(server);
    await createMute(api, {durationMinutes: 5});
    await server.simulator.setDoorState('d12', 'heldOpen');
    await setServerReadOnly(server, true);
    advanceClockByMinutes(6);
    await waitForLogLine(server, 'Ending expired mutes failed');

    await setServerReadOnly(server, false);

    await expect
      .poll(() => listGroups(api))
      .toMatchObject([{type: 'DoorHeldOpen', count: 1}]);
  });

  it('retention deletes the events that its failed run left', async () => {
    const server = await startTestServer();
    const {api} = await signInOperator(server);
    await storeEvent(server, {
      type: 'DoorClosed',
      time: new Date('2020-01-01'),
    });
    const context = {...server.context, config: {eventRetentionDayCount: 30}};
    await setServerReadOnly(server, true);
    await expect(applyEventRetention(context)).rejects.toThrow('read-only');
    await setServerReadOnly(server, false);

    await applyEventRetention(context);

    expect((await api.get('/events')).body.items).toEqual([]);
  });

  it('a roll call lists new swipes again', async () => {
    const server = await startTestServer();
    const {api} = await signInOperator(server);
    const rollCall = await startRollCall(api);
    await setServerReadOnly(server, true);
    await waitForLogLine(server, 'Updating the roll calls failed');
    await setServerReadOnly(server, false);

    await storeEvent(server, {type: 'AccessGranted', cardNumber: '4242'});

    await expect
      .poll(async () => (await listPeople(api, rollCall)).items)
      .toMatchObject([{cardNumber: '4242', status: 'missing'}]);
  });

  it('a repeating report runs once for the period that was due', async () => {
    setClock('2027-01-11T12:00:00Z');
    const server = await startTestServer();
    const {api} = await signInOperator(server);
    await createReportSchedule(api, {frequency: 'daily'});
    const runSchedules = () =>
      runDueSchedules({
        ...server.context,
        reportQueue: {enqueueJob: async () => {}, notifyWorker: () => {}},
      });
    await setServerReadOnly(server, true);
    setClock('2027-01-12T00:20:00Z');

    await runSchedules();
    await setServerReadOnly(server, false);
    await runSchedules();

    const {rows} = await server.context.database.query(
      'SELECT from_date AS "from" FROM report_jobs',
    );
    expect(rows).toEqual([{from: '2027-01-11'}]);
  });
});
