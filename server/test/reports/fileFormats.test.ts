import {beforeAll, describe, expect, it} from 'vitest';
import {buildLocalTimeExpression} from '../../src/reports/contents/timeColumn.js';
import {signInOperator, type SignedInOperator} from '../support/operators.js';
import {shareTestServer, startTestServer} from '../support/testServer.js';
import {createEvent, seedCardsAndEvents} from './contentFixtures.js';
import {readCsvRows, readPdfPages, readXlsxSheet} from './fileReaders.js';
import {insertDoorEvents, renderReport} from './support.js';

describe('a site with cards and events', () => {
  const server = shareTestServer();
  let api: SignedInOperator['api'];

  beforeAll(async () => {
    ({api} = await signInOperator(server, undefined, 'Inès Moreau'));
    await seedCardsAndEvents(server, api);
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
