import {beforeAll, describe, expect, it, vi} from 'vitest';
import type {ReportRequest} from '../../src/reports/schemas.js';
import {
  createCard,
  createDoorEntry,
  createLevel,
  putCard,
} from '../cards/fixtures.js';
import {readCsvRows, readPdfPages} from '../reports/fileReaders.js';
import {
  getReportFile,
  postReportJob,
  renderReport,
  runReport,
} from '../reports/support.js';
import {storeEvent} from '../support/events.js';
import {
  signInOperator,
  signInSiteOperator,
  type SignedInOperator,
} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';

const JANUARY = {from: '2026-01-01', to: '2026-01-31'};
const FEBRUARY = {from: '2026-02-01', to: '2026-02-28'};
const ENROLLED = '2025-12-15 12:00:00';
const CHANGED = '2026-02-10 12:00:00';

const server = shareTestServer();
let api: SignedInOperator['api'];
let deletedCardId: string;

/** On 10 February, Abara moves from Sales to Dock, Brandt is deleted, Chen is enrolled and Diaz is suspended. */
beforeAll(async () => {
  ({api} = await signInOperator(server));
  vi.setSystemTime(`${ENROLLED}Z`);
  const sales = await createLevel(
    api,
    [createDoorEntry('d12', 'weekdays')],
    'Sales',
  );
  const dock = await createLevel(api, [createDoorEntry('d18')], 'Dock');
  const enrollCard = (lastName: string, fields = {}) =>
    createCard(api, {lastName, accessLevelIds: [sales.id], ...fields});
  const abara = await enrollCard('Abara', {
    department: 'Retail',
    email: 'abara@example.com',
    notes: 'Fire warden',
  });
  deletedCardId = (await enrollCard('Brandt')).id;
  const diaz = await enrollCard('Diaz', {expiresOn: '2026-02-20'});
  vi.setSystemTime(`${CHANGED}Z`);
  await putCard(api, abara, {accessLevelIds: [dock.id]}).expect(200);
  await api.delete(`/cards/${deletedCardId}`).expect(204);
  await enrollCard('Chen');
  await putCard(api, diaz, {state: 'suspended'}).expect(200);
  vi.useRealTimers();
  for (const time of ['2026-01-20T09:00:00Z', '2026-02-05T09:00:00Z']) {
    await storeEvent(server, {
      type: 'AccessGranted',
      sourceId: 'd12',
      cardNumber: abara.number,
      time: new Date(time),
    });
  }
});

/** Returns the cells under the headers that start with `headers`. */
async function readColumns(
  request: Partial<ReportRequest>,
  headers: string[],
  requester = api,
) {
  const [headerRow = [], ...rows] = readCsvRows(
    await renderReport(requester, request),
  );
  const indexes = headers.map(header =>
    headerRow.findIndex(cell => cell.startsWith(header)),
  );
  return rows.map(row => indexes.map(index => row[index]));
}

describe('the card list', () => {
  const HEADERS = ['Last name', 'State', 'Access', 'Held from', 'Held to'];

  it('shows a past period as it was', async () => {
    expect(await readColumns({type: 'cardList', ...JANUARY}, HEADERS)).toEqual([
      ['Abara', 'Active', 'Sales', ENROLLED, CHANGED],
      ['Brandt', 'Active', 'Sales', ENROLLED, CHANGED],
      ['Diaz', 'Active', 'Sales', ENROLLED, CHANGED],
    ]);
  });

  it('has a row for each side of a change within the period', async () => {
    const request = {type: 'cardList', ...FEBRUARY} as const;

    expect(await readColumns(request, HEADERS)).toEqual([
      ['Abara', 'Active', 'Sales', ENROLLED, CHANGED],
      ['Abara', 'Active', 'Dock', CHANGED, ''],
      ['Brandt', 'Active', 'Sales', ENROLLED, CHANGED],
      ['Chen', 'Active', 'Sales', CHANGED, ''],
      ['Diaz', 'Active', 'Sales', ENROLLED, CHANGED],
      ['Diaz', 'Suspended', 'Sales', CHANGED, ''],
    ]);
  });

  it('covers only the dates of the history, and omits e-mail and notes from a PDF', async () => {
    const job = await runReport(api, {
      type: 'cardList',
      format: 'pdf',
      from: '2025-12-01',
      to: '2025-12-31',
    });

    const [page] = await readPdfPages((await getReportFile(api, job)).body);
    expect(job.file?.name).toContain('2025-12-15_2025-12-31');
    expect(page).toMatch(/15 December 2025 – 31 December 2025.+Retail/s);
    expect(page).not.toMatch(/abara@|warden/);
  });

  it('is refused for a period before the history', async () => {
    const {body} = await postReportJob(api, {
      type: 'cardList',
      from: '2025-11-01',
      to: '2025-12-14',
    });

    expect(body).toMatchObject({
      code: 'PERIOD_BEFORE_HISTORY',
      historyStartDate: '2025-12-15',
    });
  });
});

it('lists the members that each level had in a past period', async () => {
  const rows = await readColumns({type: 'accessLevelMembers', ...JANUARY}, [
    'Access level',
    'Last name',
    'Held to',
  ]);

  expect(rows).toEqual([
    ['Sales', 'Abara', CHANGED],
    ['Sales', 'Brandt', CHANGED],
    ['Sales', 'Diaz', CHANGED],
  ]);
});

describe('the report of who has access', () => {
  it("has each person's level, hours and last entry up to the end of the period", async () => {
    const rows = await readColumns(
      {type: 'doorAccess', doorId: 'd12', ...JANUARY},
      ['Last name', 'Access level', 'Hours', 'Held to', 'Last entry'],
    );

    const hours = expect.stringMatching(/^Mon–Fri \d\d:\d\d–\d\d:\d\d$/);
    expect(rows).toEqual([
      ['Abara', 'Sales', hours, CHANGED, '2026-01-20 09:00:00'],
      ['Brandt', 'Sales', hours, CHANGED, ''],
      ['Diaz', 'Sales', hours, CHANGED, ''],
    ]);
  });

  it("has only the doors of the requester's sites", async () => {
    const limited = await signInSiteOperator(server, ['warehouse']);

    const rows = await readColumns(
      {type: 'doorAccess', ...FEBRUARY},
      ['Door', 'Last name'],
      limited.api,
    );

    expect(rows).toEqual([[expect.stringContaining('Loading'), 'Abara']]);
  });
});

it('names a deleted cardholder who has no events in the scope of a report', async () => {
  const {body} = await postReportJob(api, {cardId: deletedCardId});

  expect(body.scope).toEqual({
    cardholder: {cardId: deletedCardId, name: 'Sam Brandt'},
  });
});
