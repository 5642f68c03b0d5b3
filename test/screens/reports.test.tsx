import {act, fireEvent, screen} from '@testing-library/react-native';
import type {ReportJob} from '../../src/api/reports';
import type {Schemas} from '../../src/api/types';
import {buildPage} from '../support/builders';
import {createFakeServer} from '../support/fakeServer';
import {createFakeServices} from '../support/fakeServices';
import {
  advanceTime,
  fillField,
  openArea,
  pressButton,
  renderSignedInApp,
  submitSignIn,
  TEST_TOKEN,
} from '../support/renderApp';

const POLL_INTERVAL_MS = 15_000;

function buildJob(overrides: Partial<ReportJob> = {}): ReportJob {
  return {
    id: 'job-1',
    type: 'cardList',
    from: '2026-12-01',
    to: '2026-12-31',
    format: 'xlsx',
    recipients: ['ops@example.com', 'hr@example.com'],
    status: 'sent',
    refusedRecipients: [],
    requesterName: 'Dana Whitfield',
    rowCount: 1200,
    file: {
      name: 'card-list.xlsx',
      contentType: 'application/zip',
      byteCount: 1_250_000,
      expiresAt: '2027-01-17T09:00:00Z',
    },
    createdAt: '2027-01-10T09:00:00Z',
    ...overrides,
  };
}

async function openReports(
  jobs: ReportJob[] = [],
  session?: Partial<Schemas['Session']>,
) {
  // Already 11 January at a site in Auckland.
  jest.setSystemTime(new Date('2027-01-10T20:00:00Z'));
  const server = createFakeServer();
  server.respond('GET /report-jobs', buildPage(jobs));
  server.respond(
    'POST /report-jobs',
    buildJob({id: 'new', type: 'doorEvents', status: 'queued', file: null}),
  );
  const app = await renderSignedInApp({server, session});
  await openArea('Reports');
  return {
    ...app,
    listSentRequests: () =>
      server.listRequests('POST /report-jobs').map(({body}) => body),
  };
}

async function pickDate(label: string, date: string) {
  await pressButton(new RegExp(`^${label},`));
  fillField('Date picker', date);
  await advanceTime();
}

async function sendReport(recipientText = 'ops@example.com') {
  fillField('Recipients', recipientText);
  await pressButton('Send report');
}

describe('the report form', () => {
  it('sends the choices, with the address that is not a chip yet', async () => {
    const {listSentRequests} = await openReports();

    fireEvent.press(screen.getByRole('radio', {name: 'Alarm history'}));
    fireEvent.press(screen.getByRole('radio', {name: 'CSV'}));
    await pressButton('Last month');
    await sendReport('ops@example.com, hr@example.com');

    expect(listSentRequests()).toEqual([
      {
        type: 'alarmHistory',
        from: '2026-12-01',
        to: '2026-12-31',
        format: 'csv',
        recipients: ['ops@example.com', 'hr@example.com'],
        language: 'en',
      },
    ]);
  });

  it("takes today from the site's time zone", async () => {
    const {listSentRequests} = await openReports([], {
      timeZone: 'Pacific/Auckland',
    });

    await pressButton('Today');
    await sendReport();

    expect(listSentRequests()).toMatchObject([
      {from: '2027-01-11', to: '2027-01-11'},
    ]);
  });

  it("asks for the report in the app's language", async () => {
    const server = createFakeServer();
    const services = createFakeServices();
    services.deviceInfo.languageTags = ['fr-FR'];
    await renderSignedInApp({server, services});

    await pressButton(/^Rapports/);
    fillField('Destinataires', 'ops@example.com');
    await pressButton('Envoyer le rapport');

    expect(server.listRequests('POST /report-jobs')).toMatchObject([
      {body: {language: 'fr'}},
    ]);
  });

  it('accepts a range of 366 days', async () => {
    const {listSentRequests} = await openReports();

    await pickDate('From', '2026-01-10');
    await sendReport();

    expect(listSentRequests()).toMatchObject([
      {from: '2026-01-10', to: '2027-01-10'},
    ]);
  });

  it.each([
    ['2026-01-09', 'The date range can be at most 366 days.'],
    ['2027-01-11', 'The last day cannot be before the first.'],
  ])('blocks a range from %s to 2027-01-10', async (from, message) => {
    const {listSentRequests} = await openReports();

    await pickDate('From', from);
    await sendReport();

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(listSentRequests()).toEqual([]);
  });

  it.each([
    ['', 'Add at least one recipient.'],
    ['ops@example', 'An e-mail address is not valid. Correct or delete it.'],
    [
      Array.from({length: 11}, (_, n) => `r${n}@x.com`).join(),
      'A report can go to at most 10 recipients.',
    ],
  ])('blocks the recipients "%s"', async (text, message) => {
    const {listSentRequests} = await openReports();

    await sendReport(text);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(listSentRequests()).toEqual([]);
  });

  it('marks an invalid chip and reopens it for editing', async () => {
    await openReports();
    fillField('Recipients', 'ops@example,');

    await pressButton('Invalid address ops@example, edit');

    expect(screen.getByLabelText('Recipients')).toHaveDisplayValue(
      'ops@example',
    );
  });

  it('removes a chip', async () => {
    await openReports();
    fillField('Recipients', 'ops@example.com hr@example.com ');

    await pressButton('Remove ops@example.com');

    expect(screen.getByText('Recipients · 1 of 10')).toBeOnTheScreen();
  });

  it('explains the range of a card report', async () => {
    await openReports();

    fireEvent.press(screen.getByRole('radio', {name: 'Card list'}));

    expect(await screen.findByText(/valid at some time/)).toBeOnTheScreen();
  });

  it('names the way out of a PDF with too many rows, and keeps the input', async () => {
    const {server} = await openReports();
    server.refuse('POST /report-jobs', 'REPORT_TOO_LARGE', {
      maxRowCount: 20_000,
    });

    await sendReport();

    expect(screen.getByText('More than 20,000 rows')).toBeOnTheScreen();
    expect(
      screen.getByText(/Choose CSV or XLSX, or a shorter/),
    ).toBeOnTheScreen();
    expect(screen.getByText('ops@example.com')).toBeOnTheScreen();
  });

  it('offers only the types whose data the operator may view', async () => {
    await openReports([], {permissions: ['reports.request', 'cards.view']});

    expect(screen.getByRole('radio', {name: 'Card list'})).toBeChecked();
    expect(
      screen.queryByText(/Door events|Level members|Audit trail/),
    ).toBeNull();
  });

  it('says so when the operator may view no data', async () => {
    await openReports([], {permissions: ['reports.request']});

    expect(screen.getByText('Not permitted')).toBeOnTheScreen();
  });

  it('cannot be sent offline', async () => {
    const {server} = await openReports();

    act(() => server.setIsReachable(false));
    await advanceTime();

    expect(screen.getByRole('button', {name: 'Send report'})).toBeDisabled();
  });

  it('keeps its input across an expired session', async () => {
    const {server} = await openReports();
    server.refuse('POST /report-jobs', 'SESSION_ENDED');

    await sendReport('ops@example.com,');
    await submitSignIn();

    expect(screen.getByText('ops@example.com')).toBeOnTheScreen();
  });
});

describe('the jobs list', () => {
  it('shows a new job as queued, and its next status after a poll', async () => {
    const {server} = await openReports();
    await sendReport();
    expect(screen.getByText('Queued')).toBeOnTheScreen();
    server.respond('GET /report-jobs', buildPage([buildJob({id: 'new'})]));

    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });

  it('polls every 15 seconds only while the screen is open', async () => {
    const {server} = await openReports();

    await advanceTime(2 * POLL_INTERVAL_MS);
    await openArea('Home');
    await advanceTime(2 * POLL_INTERVAL_MS);

    expect(server.listRequests('GET /report-jobs')).toHaveLength(3);
  });

  it("gives a failure's reason in words", async () => {
    await openReports([
      buildJob({status: 'failed', error: 'mailServerUnreachable'}),
    ]);

    expect(screen.getByText('Mail server unreachable')).toBeOnTheScreen();
  });

  it('loads older jobs on request', async () => {
    const {server} = await openReports();
    server.respond('GET /report-jobs', ({params}) =>
      params.cursor
        ? buildPage([buildJob({id: 'old', format: 'csv'})])
        : buildPage([buildJob()], 'cursor'),
    );
    await advanceTime(POLL_INTERVAL_MS);

    await pressButton('Show older reports');

    expect(screen.getByText('CSV · 1 Dec – 31 Dec 2026')).toBeOnTheScreen();
  });
});

describe('a job', () => {
  async function openJob(overrides?: Partial<ReportJob>) {
    const app = await openReports([buildJob(overrides)]);
    await pressButton(/^Card list/);
    return app;
  }

  it('is sent again with the same choices', async () => {
    const {listSentRequests} = await openJob();

    await pressButton('Send again');

    const {type, from, to, format, recipients} = buildJob();
    expect(listSentRequests()).toMatchObject([
      {type, from, to, format, recipients},
    ]);
  });

  it('is sent again only to the refused recipients', async () => {
    const {listSentRequests} = await openJob({
      status: 'failed',
      error: 'recipientsRefused',
      refusedRecipients: ['hr@example.com'],
    });

    await pressButton('Send again');

    expect(listSentRequests()).toMatchObject([
      {recipients: ['hr@example.com']},
    ]);
  });

  it('is copied into the form', async () => {
    await openJob();

    await pressButton('Edit a copy');
    await advanceTime();

    expect(screen.getByRole('radio', {name: 'XLSX'})).toBeChecked();
    expect(screen.getByText('Recipients · 2 of 10')).toBeOnTheScreen();
  });

  it.each([
    [/^Save file/, 'saveFile'],
    [/^Share file/, 'shareFile'],
  ] as const)('hands its file to the device for %s', async (name, method) => {
    const {services} = await openJob();

    await pressButton(name);

    expect(services.fileExporter[method]).toHaveBeenCalledWith(
      expect.objectContaining({
        url: expect.stringMatching(
          /^https:\/\/access.example.com.*\/report-jobs\/job-1\/file$/,
        ),
        headers: {Authorization: `Bearer ${TEST_TOKEN}`},
        name: 'card-list.xlsx',
      }),
    );
  });

  it('shows a failed save', async () => {
    const {services} = await openJob();
    services.fileExporter.saveFile.mockRejectedValue(new Error('No space'));

    await pressButton(/^Save file/);

    expect(screen.getByText('File could not be exported')).toBeOnTheScreen();
  });

  it('offers no file after it has expired', async () => {
    await openJob({file: null});

    expect(screen.getByText('Deleted after 7 days')).toBeOnTheScreen();
    expect(screen.queryByText('Save file')).toBeNull();
  });
});
