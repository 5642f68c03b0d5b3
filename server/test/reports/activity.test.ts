import {beforeAll, describe, expect, it} from 'vitest';
import {MUTED_PRIORITY} from '../../src/events/eventTypes.js';
import type {NewEvent} from '../../src/events/writer.js';
import {buildClosedEntry} from '../calendar/fixtures.js';
import {insertCalendarEntry} from '../../src/calendar/repository.js';
import {setClock} from '../support/clock.js';
import {
  signInOperator,
  signInSiteOperator,
  type SignedInOperator,
} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';
import {readCsvRows, readPdfPages, readXlsxSheet} from './fileReaders.js';
import {renderReport} from './support.js';

/** Monday to Sunday. The office (d12) works from 08:00 to 18:00, and the warehouse (d18) has the default hours. */
const REQUEST = {
  type: 'summary',
  from: '2026-07-06',
  to: '2026-07-12',
} as const;

const server = shareTestServer();
let api: SignedInOperator['api'];
let rows: string[][];

/** `dayAndTime` is in July 2026, in local time. */
function createEvent(
  type: NewEvent['type'],
  dayAndTime: string,
  sourceId = 'd12',
): NewEvent {
  return {type, time: new Date(`2026-07-${dayAndTime}+01:00`), sourceId};
}

function listSection(section: string, allRows = rows): string[][] {
  return allRows
    .filter(row => row[0] === section)
    .map(row => row.slice(1).filter(Boolean));
}

beforeAll(async () => {
  const {calendar, database, events} = server.context;
  ({api} = await signInOperator(server));
  await calendar.runTransaction(transaction =>
    insertCalendarEntry(
      transaction,
      buildClosedEntry({
        siteIds: ['office'],
        firstDate: '2026-07-08',
        lastDate: '2026-07-08',
      }),
    ),
  );
  await events.ingest([
    ...[
      '05T23:59:59',
      '06T00:00',
      '06T08:00',
      '06T17:59:59',
      '06T18:00',
      '08T12:00',
      '13T00:00',
    ].map(time => createEvent('AccessGranted', time)),
    ...['07T18:30', '08T12:00', '11T12:00'].map(time =>
      createEvent('AccessGranted', time, 'd18'),
    ),
    {...createEvent('AccessDenied', '06T09:00'), denialReason: 'unknownCard'},
    {...createEvent('AccessDenied', '06T09:01'), denialReason: 'unknownCard'},
    {
      ...createEvent('AccessDenied', '06T09:02', 'd18'),
      denialReason: 'wrongPin',
    },
    ...['09T10:00', '09T10:08', '09T10:09', '10T10:00'].map(time =>
      createEvent('DoorForced', time),
    ),
    createEvent('DoorHeldOpen', '10T11:00'),
    createEvent('FireAlarm', '10T12:00', 'c1'),
    createEvent('ControllerOffline', '05T22:00', 'c1'),
    createEvent('ControllerOnline', '06T00:30', 'c1'),
    createEvent('ControllerOffline', '07T10:00', 'c1'),
    createEvent('ControllerOffline', '07T10:05', 'c1'),
    createEvent('ControllerOnline', '07T10:10', 'c1'),
    createEvent('ControllerOffline', '12T23:00', 'c6'),
    createEvent('ControllerOffline', '01T12:00', 'former-id'),
  ]);
  await database.query(
    `UPDATE events SET acknowledged_at = $1, acknowledged_by = 'Dana' WHERE type = 'DoorForced' AND time < $1`,
    ['2026-07-09T10:10+01:00'],
  );
  await database.query(
    `UPDATE events SET priority = ${MUTED_PRIORITY} WHERE type = 'DoorHeldOpen';
     UPDATE events SET source_name = 'Former name' WHERE source_id = 'd12' AND time < '2026-07-07'`,
  );
  rows = readCsvRows(await renderReport(api, REQUEST));
});

describe('the summary report', () => {
  it("counts each local day's entries, and those outside the site's hours or on a closed day", () => {
    expect(listSection('Entries per day')).toEqual([
      ['2026-07-06', '4', '2'],
      ['2026-07-07', '1', '0'],
      ['2026-07-08', '2', '1'],
      ['2026-07-09', '0', '0'],
      ['2026-07-10', '0', '0'],
      ['2026-07-11', '1', '1'],
      ['2026-07-12', '0', '0'],
    ]);
  });

  it('ranks the doors by after-hours entries, a renamed one in one row', () => {
    expect(listSection('After-hours entries by door')).toEqual([
      ['Server room', '3'],
      [expect.any(String), '1'],
    ]);
  });

  it('counts the denials by reason', () => {
    expect(listSection('Denials by reason')).toEqual([
      ['Unknown card', '2'],
      ['Wrong PIN', '1'],
    ]);
  });

  it('gives the open alarms, and the median and longest time to acknowledge the others', () => {
    expect(listSection('Alarms and time to acknowledge')).toContainEqual([
      'Door forced open',
      '4',
      '1',
      '120',
      '600',
      '0',
    ]);
  });

  it('lists critical alarms before more frequent high ones', () => {
    expect(
      listSection('Alarms and time to acknowledge').map(([name]) => name),
    ).toEqual([
      'Door forced open',
      'Fire alarm',
      'Controller offline',
      'Door held open',
    ]);
  });

  it('counts muted events apart from the alarms', () => {
    expect(listSection('Alarms and time to acknowledge')).toContainEqual([
      'Door held open',
      '0',
      '0',
      '1',
    ]);
  });

  it('counts the part of each outage that lies in the period, but none of a controller id that no longer exists', () => {
    expect(listSection('Controller outages')).toEqual([
      ['Dock panel', '1', '3600'],
      ['Ground floor panel', '2', '2400'],
    ]);
  });

  it('ends an ongoing outage at the time of the report', async () => {
    setClock('2026-07-12T23:10:00+01:00');
    const operator = await signInOperator(server);

    const file = await renderReport(operator.api, REQUEST);

    const outage = listSection('Controller outages', readCsvRows(file)).find(
      ([name]) => name === 'Dock panel',
    );
    expect(Math.floor(Number(outage?.[2]) / 600)).toBe(1);
  });

  it('lists no day after the time of the report', async () => {
    setClock('2026-07-07T12:00:00+01:00');
    const operator = await signInOperator(server);

    const file = await renderReport(operator.api, REQUEST);

    expect(
      listSection('Entries per day', readCsvRows(file)).map(([date]) => date),
    ).toEqual(['2026-07-06', '2026-07-07']);
  });

  it("covers only the requester's sites", async () => {
    const operator = await signInSiteOperator(server, ['warehouse']);

    const file = await renderReport(operator.api, REQUEST);

    expect(listSection('Totals', readCsvRows(file))).toEqual([
      ['Entries', '3', '1'],
      ['Denials', '1'],
      ['Alarms', '1', '1', '0'],
      ['Outages', '1', '3600'],
    ]);
  });

  it('has the same figures in XLSX, as numbers', async () => {
    const sheet = await readXlsxSheet(
      await renderReport(api, {...REQUEST, format: 'xlsx'}),
    );

    expect(sheet.getColumn('C').values.slice(2)).toEqual(
      rows.slice(1).map(row => Number(row[2])),
    );
  });

  it('has the same figures on one PDF page, with the working hours', async () => {
    const pages = await readPdfPages(
      await renderReport(api, {...REQUEST, format: 'pdf'}),
    );

    expect(pages).toEqual([
      expect.stringMatching(
        /Entries\s8\s.+After hours\s4\s.+Denials\s3\s.+Door forced open 4 1 2 min 0 s 10 min 0 s.+Dock panel 1 1 h 0 min/s,
      ),
    ]);
    expect(pages[0]).toContain('Mon–Fri 08:00–18:00');
  });

  it('counts all 25 hours of the day on which the clocks go back', async () => {
    const entryTimes = [
      '25T22:59:59',
      '25T23:00',
      '26T00:30',
      '26T01:30',
      '26T23:59:59',
      '27T00:00',
    ];
    await server.context.events.ingest([
      ...entryTimes.map((time): NewEvent => ({
        type: 'AccessGranted',
        sourceId: 'd12',
        time: new Date(`2025-10-${time}Z`),
      })),
      {type: 'ControllerOffline', sourceId: 'c1', time: new Date('2025-10-25')},
      {type: 'ControllerOnline', sourceId: 'c1', time: new Date('2025-10-28')},
    ]);
    const operator = await signInOperator(server);

    const file = await renderReport(operator.api, {
      type: 'summary',
      from: '2025-10-26',
      to: '2025-10-26',
    });

    expect(listSection('Totals', readCsvRows(file))).toEqual(
      expect.arrayContaining([
        ['Entries', '4', '4'],
        ['Outages', '1', String(25 * 3600)],
      ]),
    );
  });

  it('keeps a year without events on one page', async () => {
    const file = await renderReport(api, {
      type: 'summary',
      format: 'pdf',
      from: '2020-01-01',
      to: '2020-12-31',
    });

    expect(await readPdfPages(file)).toEqual([
      expect.stringContaining('None in this period'),
    ]);
  });
});
