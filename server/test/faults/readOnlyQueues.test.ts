import {EventEmitter, once} from 'node:events';
import {describe, expect, it, onTestFinished} from 'vitest';
import {startWebhookSink} from '../../dev/mail/webhookSink.js';
import {runDueSchedules} from '../../src/reports/schedules/runner.js';
import {createRule, waitForMessages} from '../alerts/fixtures.js';
import {createReportSchedule} from '../reports/support.js';
import {listPeople, startRollCall} from '../rollCalls/fixtures.js';
import {setClock} from '../support/clock.js';
import {storeEvent} from '../support/events.js';
import {signInOperator} from '../support/operators.js';
import {setServerReadOnly} from '../support/readOnlyDatabase.js';
import {startTestServer, type TestServer} from '../support/testServer.js';

function waitForLogLine({logLines}: TestServer, text: string) {
  return expect
    .poll(() => logLines.some(line => line.includes(text)))
    .toBe(true);
}

describe('after the database was read-only', () => {
  it('an alert whose outcome could not be stored is repeated once, under the same webhook-id', async () => {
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
    await waitForLogLine(server, 'Starting alert deliveries failed');
    await setServerReadOnly(server, false);

    await waitForMessages(api, rule, [{deliveries: [{status: 'sent'}]}]);
    const [firstId, ...laterIds] = sink.calls.map(
      ({headers}) => headers['webhook-id'],
    );
    expect(laterIds).toEqual([firstId]);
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
