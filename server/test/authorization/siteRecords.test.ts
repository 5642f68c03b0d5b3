import {beforeAll, describe, expect, it, vi} from 'vitest';
import {demoInstallation} from '../../dev/demoInstallation.js';
import type {AuditEntry} from '../../src/audit/schemas.js';
import {insertCalendarEntry} from '../../src/calendar/repository.js';
import type {SecurityEvent} from '../../src/events/schemas.js';
import {readRowBatches} from '../../src/reports/rowRepository.js';
import {createCard} from '../cards/fixtures.js';
import {renderReport} from '../reports/support.js';
import {createCommand} from '../support/equipment.js';
import {createEvent, listEventMessages, storeEvent} from '../support/events.js';
import {
  signInOperator,
  signInSiteOperator,
  type SignedInOperator,
} from '../support/operators.js';
import {connectSocket} from '../support/sockets.js';
import {shareTestServer, startTestServer} from '../support/testServer.js';
import {openPlayback} from '../video/support.js';
import {
  OTHER_DOOR_ID,
  OTHER_SITE_ID,
  OWN_DOOR_ID,
  OWN_SITE_ID,
} from './siteCases/support.js';

const server = shareTestServer();
let admin: SignedInOperator;
let limited: SignedInOperator;

async function listItems<Item>({api}: SignedInOperator, path: string) {
  return (await api.get(path).expect(200)).body.items as Item[];
}

async function setSiteIds({id}: SignedInOperator, siteIds: string[]) {
  await server.context.database.query(
    'UPDATE operators SET site_ids = $2 WHERE id = $1',
    [id, siteIds],
  );
}

beforeAll(async () => {
  admin = await signInOperator(server);
  limited = await signInSiteOperator(server, [OWN_SITE_ID]);
  const {number} = await createCard(admin.api);
  await server.context.events.ingest([
    ...[OWN_DOOR_ID, OTHER_DOOR_ID].flatMap(sourceId => [
      createEvent({sourceId}),
      createEvent({sourceId, type: 'AccessDenied', cardNumber: number}),
    ]),
    ...['c3', 'c6', 'unknown'].map(sourceId =>
      createEvent({sourceId, type: 'PanelTamper'}),
    ),
  ]);
  for (const doorId of [OWN_DOOR_ID, OTHER_DOOR_ID]) {
    const command = createCommand({action: 'lock', targetIds: [doorId]});
    await limited.api.post('/commands').send(command);
  }
  await vi.waitUntil(
    async () => (await listItems(admin, '/events?type=DoorLocked')).length > 0,
    {timeout: 10_000},
  );
});

describe("a limited operator's", () => {
  it.each([
    '',
    'order=oldestFirst',
    'type=DoorForced,PanelTamper',
    'isAlarm=true',
    'isUnacknowledged=true',
    'isUnacknowledged=true&type=PanelTamper',
    'sourceType=panel',
    'sourceType=card&type=AccessDenied',
    `sourceId=${OWN_DOOR_ID}&type=DoorForced`,
  ])('events for "%s" are those of their site', async query => {
    const all = await listItems<SecurityEvent>(admin, `/events?${query}`);

    const events = await listItems(limited, `/events?${query}`);

    expect(events).not.toEqual([]);
    expect(events).toEqual(all.filter(({siteId}) => siteId === OWN_SITE_ID));
  });

  it("events exclude another site's door when it is the filter", async () => {
    const path = `/events?sourceId=${OTHER_DOOR_ID}`;

    expect(await listItems(limited, path)).toEqual([]);
  });

  it.each([
    [() => '', ['commandDoor', 'createCard']],
    [() => 'area=doors', ['commandDoor']],
    [() => `operatorId=${limited.id}`, ['commandDoor']],
    [() => `targetId=${OTHER_DOOR_ID}`, []],
  ])(
    'audit entries are those of their site and of cards (%#)',
    async (getQuery, expected) => {
      const path = `/audit-entries?${getQuery()}`;

      const entries = await listItems<AuditEntry>(limited, path);

      expect(entries.map(entry => entry.action)).toEqual(expected);
    },
  );

  it('command to another site is audited at that site', async () => {
    const path = `/audit-entries?targetId=${OTHER_DOOR_ID}`;

    expect(await listItems(admin, path)).toMatchObject([
      {siteIds: [OTHER_SITE_ID], after: {outcomeReason: 'notPermitted'}},
    ]);
  });

  it('counts cover their site', async () => {
    const events = await listItems(limited, '/events');

    const {body} = await limited.api.get('/dashboard-counts');

    expect(body).toMatchObject({
      doors: {totalCount: 7},
      elevators: {cabCount: 1},
      video: {cameraCount: 2},
      intrusion: {totalCount: 1},
      events: {todayCount: events.length, unacknowledgedAlarmCount: 2},
    });
  });

  it('report has only the events of their site', async () => {
    const year = new Date().getFullYear();

    const file = await renderReport(limited.api, {
      from: `${year}-01-01`,
      to: `${year}-12-31`,
    });

    expect(String(file)).toContain('Loading dock');
    expect(String(file)).not.toContain('Server room');
  });

  it.each(['alarmHistory', 'auditTrail'] as const)(
    '%s rows leave out the other site',
    async type => {
      const client = await server.context.database.connect();
      const filter = {
        from: '2020-01-01',
        to: '2099-01-01',
        timeZone: 'UTC',
        scope: {},
        siteIds: [OWN_SITE_ID],
      };

      let json = '';
      for await (const rows of readRowBatches(client, type, filter)) {
        json += JSON.stringify(rows);
      }
      client.release(true);

      expect(json).toContain('Loading dock');
      expect(json).not.toContain('Server room');
    },
  );

  it("catch-up ends past the other site's events", async () => {
    const {changeSequence} = await storeEvent(server);

    const {body} = await limited.api.get('/events/changes?afterSequence=0');

    expect(body.changeSequence).toBe(changeSequence);
  });
});

describe('a socket', () => {
  it('receives the events of two sites in changeSequence order', async () => {
    const {token} = await signInSiteOperator(server, [
      OWN_SITE_ID,
      OTHER_SITE_ID,
    ]);
    const {messages} = await connectSocket(server, token);
    const sourceIds = [OWN_DOOR_ID, OTHER_DOOR_ID, OWN_DOOR_ID];

    await server.context.events.ingest(
      sourceIds.map(sourceId => createEvent({sourceId})),
    );

    await expect
      .poll(() => listEventMessages(messages).map(event => event.sourceId))
      .toEqual(sourceIds);
  });

  it('receives messages of different permissions in one batch', async () => {
    const {token} = await signInSiteOperator(server, [OWN_SITE_ID]);
    const {socket} = await connectSocket(server, token);
    const batches: unknown[] = [];
    socket.on('messageBatch', batch => batches.push(batch));
    const messages = [{kind: 'cardList'}, {kind: 'session'}] as const;

    server.context.realtime.publish([...messages]);

    await expect
      .poll(() => batches)
      .toContainEqual(expect.arrayContaining([...messages]));
  });

  it("follows a change of the operator's sites", async () => {
    const operator = await signInSiteOperator(server, [OTHER_SITE_ID]);
    const {messages} = await connectSocket(server, operator.token);

    await setSiteIds(operator, [OWN_SITE_ID]);
    await server.context.realtime.checkSessions();
    await storeEvent(server, {sourceId: OTHER_DOOR_ID});
    await storeEvent(server, {sourceId: OWN_DOOR_ID});

    await expect
      .poll(() => messages)
      .toMatchObject([{kind: 'session'}, {sourceId: OWN_DOOR_ID}]);
  });
});

it("ends a playback when the operator loses the camera's site", async () => {
  const {operator, getFile} = await openPlayback(server, 'live');

  await setSiteIds(operator, [OTHER_SITE_ID]);

  await getFile('player').expect(410);
});

it('raises the alarm of a controller at each site that it serves', async () => {
  const doors = demoInstallation.doors.map(door =>
    door.id === 'd24' ? {...door, controllerId: 'c5'} : door,
  );
  const sharedServer = await startTestServer({
    installation: {...demoInstallation, doors},
  });

  await storeEvent(sharedServer, {type: 'FireAlarm', sourceId: 'c5'});

  for (const siteId of [OWN_SITE_ID, OTHER_SITE_ID]) {
    const guard = await signInSiteOperator(sharedServer, [siteId]);
    expect(await listItems(guard, '/events?type=FireAlarm')).toMatchObject([
      {siteId},
    ]);
  }
});

it('hides the audit entry of a calendar entry whose site has left the site file', async () => {
  const {id} = await server.context.calendar.runTransaction(transaction =>
    insertCalendarEntry(transaction, {
      name: 'Relocation',
      kind: 'closed',
      siteIds: ['removed-site'],
      firstDate: '2099-06-01',
      lastDate: '2099-06-01',
    }),
  );
  const path = `/audit-entries?targetId=${id}`;

  await admin.api.delete(`/calendar-entries/${id}`).expect(204);

  expect(await listItems(admin, path)).toHaveLength(1);
  expect(await listItems(limited, path)).toEqual([]);
});
