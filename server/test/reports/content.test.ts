import {beforeAll, describe, expect, it} from 'vitest';
import {setClock} from '../support/clock.js';
import {createCommand} from '../support/equipment.js';
import {signInOperator, type SignedInOperator} from '../support/operators.js';
import {shareTestServer, startTestServer} from '../support/testServer.js';
import {createEvent, seedCardsAndEvents} from './contentFixtures.js';
import {readCsvRows, readPdfPages} from './fileReaders.js';
import {renderReport} from './support.js';

describe('a site with cards and events', () => {
  const server = shareTestServer();
  let api: SignedInOperator['api'];

  beforeAll(async () => {
    ({api} = await signInOperator(server, undefined, 'Inès Moreau'));
    await seedCardsAndEvents(server, api);
  });

  it('lists the door events of whole days at the site', async () => {
    const rows = readCsvRows(await renderReport(api));

    expect(rows.map(row => [row[0], row[2], row[3]])).toEqual([
      ['Time (Europe/London)', 'Event', 'Cardholder'],
      ['2026-07-01 00:00:00', 'Access granted', 'Zoë Иванова'],
      ['2026-07-31 23:59:59', 'Door forced open', ''],
    ]);
  });

  it("names the controller's time of an event that was filed at its arrival", async () => {
    await server.context.events.ingest([
      {
        ...createEvent('ExitRequested', '2026-09-01T12:00:00Z'),
        details: {controllerTime: '2000-01-01T00:04:10'},
      },
    ]);

    const rows = readCsvRows(
      await renderReport(api, {from: '2026-09-01', to: '2026-09-01'}),
    );

    expect(rows[1]?.[2]).toContain('clock read 2000-01-01 00:04:10');
  });

  it('lists only alarms in the alarm history, with their acknowledgement', async () => {
    const {body} = await api.get('/events').query({type: 'DoorForced'});
    await api
      .post(`/events/${body.items[0].id}/acknowledgement`)
      .send({comment: 'Guard dispatched'});

    const [, ...rows] = readCsvRows(
      await renderReport(api, {type: 'alarmHistory'}),
    );

    expect(rows).toEqual([
      [
        '2026-07-31 23:59:59',
        'Door forced open',
        'Critical',
        body.items[0].message,
        expect.stringMatching(/^\d{4}-/),
        'Inès Moreau',
        'Guard dispatched',
        '',
      ],
    ]);
  });

  it('lists the cards valid at some time in the range, without their PIN', async () => {
    setClock('2026-08-15');

    const [, ...rows] = readCsvRows(
      await renderReport(api, {type: 'cardList'}),
    );

    expect(JSON.stringify(rows)).not.toContain('918273');
    expect(rows.map(row => row.slice(0, 7))).toEqual([
      ["'=1+1", '<b>', '2', 'Expired', '', '2026-07-01', ''],
      ['Zoë', 'Иванова', '00000000000000001001', 'Active', '', '', 'Staff'],
    ]);
  });

  it('lists the members of each access level', async () => {
    const [, ...rows] = readCsvRows(
      await renderReport(api, {type: 'accessLevelMembers'}),
    );

    expect(rows.map(row => row.slice(0, 3))).toEqual([
      ['Staff', 'Zoë', 'Иванова'],
    ]);
  });

  it('writes in the requested language', async () => {
    const rows = readCsvRows(await renderReport(api, {language: 'fr'}));

    expect(rows.map(row => row[2])).toEqual([
      'Événement',
      'Accès autorisé',
      'Porte forcée',
    ]);
  });

  it.each([
    [['AccessGranted' as const], 'Access granted'],
    ['alarms' as const, 'Door forced open'],
  ])(
    'limits the door events to the types %s',
    async (eventTypes, expectedTitle) => {
      const [, ...rows] = readCsvRows(await renderReport(api, {eventTypes}));

      expect(rows.map(row => row[2])).toEqual([expectedTitle]);
    },
  );

  it('names the event types in the heading', async () => {
    const [page] = await readPdfPages(
      await renderReport(api, {
        eventTypes: ['Duress', 'DoorHeldOpen'],
        format: 'pdf',
      }),
    );

    expect(page).toMatch(/Event types.+Duress.*, Door held open/s);
  });
});

describe('the alarm history', () => {
  it('names who started a lockdown', async () => {
    setClock('2026-07-10T12:00:00Z');
    const server = await startTestServer();
    const {api} = await signInOperator(server, undefined, 'Inès Moreau');
    await api.post('/lockdowns').send({siteId: 'office'});

    const [header, row] = readCsvRows(
      await renderReport(api, {type: 'alarmHistory'}),
    );

    expect([header?.at(-1), row?.[1], row?.at(-1)]).toEqual([
      'Started by',
      'Lockdown started',
      'Inès Moreau',
    ]);
  });
});

describe('the audit trail report', () => {
  it('shows who changed what, with the values before and after', async () => {
    setClock('2026-07-10T12:00:00Z');
    const server = await startTestServer();
    const {api} = await signInOperator(server, undefined, 'Inès Moreau');
    const {body: card} = await api
      .post('/cards')
      .send({number: '1', firstName: 'Mei', lastName: 'Lin'});
    await api
      .put(`/cards/${card.id}`)
      .send({...card, state: 'suspended'})
      .expect(200);

    const rows = readCsvRows(await renderReport(api, {type: 'auditTrail'}));

    expect(rows).toContainEqual([
      expect.stringContaining('2026-07-10 13:00'),
      'Inès Moreau',
      'Card changed',
      expect.stringContaining('Mei Lin'),
      'State: Active → Suspended',
    ]);
  });

  it("shows a command's outcome", async () => {
    setClock('2026-07-10T12:00:00Z');
    const server = await startTestServer();
    const {api} = await signInOperator(server);
    await server.simulator.setDoorState('d17', 'offline');
    const command = createCommand({action: 'unlock', targetIds: ['d17']});
    await api.post('/commands').send(command).expect(202);
    await expect
      .poll(
        async () => (await api.get('/audit-entries?targetId=d17')).body.items,
      )
      .toMatchObject([{after: {outcome: 'rejected'}}]);

    const rows = readCsvRows(await renderReport(api, {type: 'auditTrail'}));

    expect(rows.flat()).toContain(
      'Previous state: Offline · Command: Unlock · Outcome: Not carried out · Reason: Equipment unreachable',
    );
  });
});
