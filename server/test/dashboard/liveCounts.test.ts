import {describe, expect, it, vi} from 'vitest';
import type {Permission} from '../../src/authorization/permissions.js';
import {createAlarmSummaryCache} from '../../src/dashboard/alarmSummaryCache.js';
import {storeEvent} from '../support/events.js';
import {signInOperator} from '../support/operators.js';
import {connectSocket} from '../support/sockets.js';
import {shareTestServer} from '../support/testServer.js';

const server = shareTestServer();

const storeAlarm = () =>
  storeEvent(server, {type: 'DoorForced', sourceId: 'd12'});

/** Returns a function that lists the counts which a new socket has received. */
async function connectConsole(permission: Permission, includeCounts = true) {
  const {token} = await signInOperator(server, [permission]);
  const {messages} = await connectSocket(server, token, {includeCounts});
  return () =>
    messages.flatMap(message =>
      message.kind === 'dashboardCounts' ? message.counts : [],
    );
}

async function waitForAlarmInCounts() {
  const listCounts = await connectConsole('events.view');
  const {id} = await storeAlarm();
  await expect
    .poll(() => listCounts().at(-1)?.events?.latestUnacknowledgedAlarm?.id)
    .toBe(id);
}

describe('counts on the socket', () => {
  it('are sent once, with the permitted sections, while those do not change', async () => {
    const listCounts = await connectConsole('levels.view');
    await expect.poll(listCounts).toHaveLength(1);

    await waitForAlarmInCounts();

    expect(listCounts()).toEqual([{levels: {totalCount: 0}}]);
  });

  it('do not reach a socket whose handshake lacks includeCounts', async () => {
    const listCounts = await connectConsole('events.view', false);

    await waitForAlarmInCounts();

    expect(listCounts()).toEqual([]);
  });
});

describe('the count of open alarms', () => {
  it('is computed once for all callers', async () => {
    const {database} = server.context;
    const {getSummaries} = createAlarmSummaryCache();
    const querySpy = vi.spyOn(database, 'query');

    await Promise.all(Array.from({length: 50}, () => getSummaries(database)));

    const countQueries = querySpy.mock.calls.filter(([query]) =>
      JSON.stringify(query).includes('summarizeUnacknowledgedAlarms'),
    );
    expect(countQueries).toHaveLength(1);
  });

  it('includes an alarm as soon as it has committed', async () => {
    const {database} = server.context;
    const {getSummaries} = createAlarmSummaryCache();
    const countAlarms = async () =>
      (await getSummaries(database))[0]?.count ?? 0;
    const count = await countAlarms();

    await storeAlarm();

    expect(await countAlarms()).toBe(count + 1);
  });
});
