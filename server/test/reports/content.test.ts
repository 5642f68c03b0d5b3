import {beforeAll, describe, expect, it, vi} from 'vitest';
import type {NewEvent} from '../../src/events/writer.js';
import {buildLocalTimeExpression} from '../../src/reports/contents/timeColumn.js';
import {setClock} from '../support/clock.js';
import {createCommand} from '../support/equipment.js';
import {signInOperator, type SignedInOperator} from '../support/operators.js';
import {shareTestServer, startTestServer} from '../support/testServer.js';
import {readCsvRows, readPdfPages, readXlsxSheet} from './fileReaders.js';
import {insertDoorEvents, renderReport} from './support.js';

function createEvent(
  type: NewEvent['type'],
  time: string,
  cardNumber?: string,
): NewEvent {
  return {type, time: new Date(time), sourceId: 'd12', cardNumber};
}

describe('a site with cards and events', () => {
  const server = shareTestServer();
  let api: SignedInOperator['api'];

  beforeAll(async () => {
    ({api} = await signInOperator(server, undefined, 'Inès Moreau'));
    // A card report of July needs cards from before then.
    vi.setSystemTime('2026-06-01T11:00:00Z');
    const {body: level} = await api
      .post('/access-levels')
      .send({
        name: 'Staff',
        entries: [{targetType: 'door', targetId: 'd12', scheduleId: 'always'}],
      })
      .expect(201);
    for (const card of [
      {
        number: '00000000000000001001',
        firstName: 'Zoë',
        lastName: 'Иванова',
        pin: '918273',
        accessLevelIds: [level.id],
      },
      {
        number: '2',
        firstName: '=1+1',
        lastName: '<b>',
        expiresOn: '2026-07-01',
      },
      {
        number: '3',
        firstName: 'Expired',
        lastName: 'Before',
        expiresOn: '2026-06-30',
      },
      {
        number: '4',
        firstName: 'Valid',
        lastName: 'After',
        validFrom: '2026-08-01',
      },
    ]) {
      await api.post('/cards').send(card).expect(201);
    }
    vi.useRealTimers();
    await server.context.events.ingest([
      createEvent('ExitRequested', '2026-06-30T23:59:59+01:00'),
      createEvent('AccessGranted', '2026-07-01T00:00:00+01:00', '1001'),
      createEvent('DoorForced', '2026-07-31T23:59:59.999+01:00'),
      createEvent('DoorHeldOpen', '2026-08-01T00:00:00+01:00'),
    ]);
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

  it('starts a CSV file with a byte order mark', async () => {
    const file = await renderReport(api);

    expect([...file.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  it('keeps a formula, markup and a card number as text in XLSX', async () => {
    const sheet = await readXlsxSheet(
      await renderReport(api, {type: 'cardList', format: 'xlsx'}),
    );

    const values = ['A2', 'B2', 'C3'].map(cell => sheet.getCell(cell).value);
    expect(values).toEqual(['=1+1', '<b>', '00000000000000001001']);
  });

  it('writes real dates, in the time of the site, to XLSX', async () => {
    const sheet = await readXlsxSheet(
      await renderReport(api, {format: 'xlsx'}),
    );

    expect(sheet.getCell('A2')).toMatchObject({
      value: new Date('2026-07-01T00:00:00Z'),
      numFmt: 'yyyy-mm-dd hh:mm:ss',
    });
  });

  it('gives XLSX a frozen header, filters and fitted columns', async () => {
    const sheet = await readXlsxSheet(
      await renderReport(api, {type: 'cardList', format: 'xlsx'}),
    );

    expect(sheet.views).toMatchObject([{state: 'frozen', ySplit: 1}]);
    expect(sheet.autoFilter).toBe('A1:L3');
    expect(sheet.getColumn('C').width).toBeGreaterThan(20);
  });

  it('names the requester on the second XLSX sheet', async () => {
    const sheet = await readXlsxSheet(
      await renderReport(api, {format: 'xlsx'}),
      1,
    );

    expect(sheet.getColumn('B').values).toContain('Inès Moreau');
  });

  it('keeps accented, Cyrillic and markup names as text in PDF', async () => {
    const [page] = await readPdfPages(
      await renderReport(api, {type: 'cardList', format: 'pdf'}),
    );

    expect(page).toContain('Zoë Иванова');
    expect(page).toContain('=1+1 <b>');
  });

  it('keeps a time and a card number in one piece in PDF', async () => {
    const [page] = await readPdfPages(await renderReport(api, {format: 'pdf'}));

    expect(page).toMatch(/2026-07-01 00:00:00 .+ 00000000000000001001/);
  });

  it('heads a PDF with its title, sites, range, time zone and requester', async () => {
    const [page] = await readPdfPages(await renderReport(api, {format: 'pdf'}));

    expect(page).toMatch(
      /Door events.+Head office, Warehouse.+1 July 2026 – 31 July 2026.+Europe\/London.+Inès Moreau/s,
    );
  });

  it('writes only the header to an empty CSV file', async () => {
    const file = await renderReport(api, {
      from: '2020-01-01',
      to: '2020-01-01',
    });

    expect(readCsvRows(file)).toHaveLength(1);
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

  describe('when the clocks go back', () => {
    const period = {from: '2025-10-26', to: '2025-10-26'};

    beforeAll(() =>
      server.context.events.ingest(
        [
          '25T23:59:59',
          '26T00:00:00',
          '26T00:30:00',
          '26T01:30:00',
          '26T02:00:00',
        ].map(time => createEvent('ExitRequested', `2025-10-${time}Z`)),
      ),
    );

    it('adds the UTC offset to the times that occur twice in CSV', async () => {
      const [, ...rows] = readCsvRows(await renderReport(api, period));

      expect(rows.map(row => row[0])).toEqual([
        '2025-10-26 00:59:59',
        '2025-10-26 01:00:00+01:00',
        '2025-10-26 01:30:00+01:00',
        '2025-10-26 01:30:00+00:00',
        '2025-10-26 02:00:00',
      ]);
    });

    it('keeps such a time a date in XLSX, and shows its offset', async () => {
      const sheet = await readXlsxSheet(
        await renderReport(api, {...period, format: 'xlsx'}),
      );

      expect(sheet.getCell('A4')).toMatchObject({
        value: new Date('2025-10-26T01:30:00Z'),
        numFmt: 'yyyy-mm-dd hh:mm:ss"+01:00"',
      });
    });

    it('writes a negative offset with its minutes', async () => {
      const {rows} = await server.context.database.query(
        `SELECT ${buildLocalTimeExpression('time')} AS "localTime"
         FROM (VALUES ($1::timestamptz), ($2)) AS times (time)`,
        ['2025-11-02T04:00:00Z', '2025-11-02T05:00:00Z', 'America/St_Johns'],
      );

      expect(rows).toEqual([
        {localTime: '2025-11-02 01:30:00-02:30'},
        {localTime: '2025-11-02 01:30:00-03:30'},
      ]);
    });
  });

  it.each([
    [
      'xlsx',
      async (file: Buffer) => (await readXlsxSheet(file)).getCell('A2').text,
    ],
    ['pdf', async (file: Buffer) => (await readPdfPages(file))[0]],
  ] as const)('says that an empty %s has no rows', async (format, readText) => {
    const file = await renderReport(api, {
      format,
      from: '2020-01-01',
      to: '2020-01-01',
    });

    expect(await readText(file)).toContain('This report has no rows.');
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

describe('a long report', () => {
  it('repeats the table header and numbers every PDF page', async () => {
    const server = await startTestServer();
    const {api} = await signInOperator(server);
    await insertDoorEvents(server, 60);

    const pages = await readPdfPages(await renderReport(api, {format: 'pdf'}));

    expect(pages).toEqual(
      [1, 2, 3].map(pageNumber =>
        expect.stringMatching(
          new RegExp(`Time Door Event.+Page ${pageNumber} of 3`, 's'),
        ),
      ),
    );
    expect(pages.join().match(/Exit button pressed/g)).toHaveLength(60);
  });

  it('holds every row of several cursor batches and file chunks', async () => {
    const server = await startTestServer();
    const {api} = await signInOperator(server);
    await insertDoorEvents(server, 8500);

    const [, ...rows] = readCsvRows(await renderReport(api));

    expect(new Set(rows.map(row => row[0])).size).toBe(8500);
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
