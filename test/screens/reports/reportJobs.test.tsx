import {screen} from '@testing-library/react-native';
import type {ReportJob} from '../../../src/api/reports';
import {common} from '../../../src/i18n/locales/en/common';
import {buildPage} from '../../support/builders';
import {TEST_TOKEN} from '../../support/renderApp';
import {buildReportJob} from '../../support/reportBuilders';
import {openReports, sendReport} from '../../support/reportFixtures';
import {
  advanceTime,
  disconnectServer,
  openArea,
  pressButton,
  pressToggle,
  setWindowSize,
  submitSignIn,
} from '../../support/steps';

const POLL_INTERVAL_MS = 15_000;
const SCOPED_JOB = {
  type: 'doorEvents',
  scope: {
    door: {id: 'd12', name: 'Server room'},
    cardholder: {cardId: 'card-1', name: 'Mei Lin'},
  },
} satisfies Partial<ReportJob>;

async function openJob(overrides?: Partial<ReportJob>) {
  const app = await openReports([buildReportJob(overrides)]);
  await pressButton(/^(Card list|Door events)/);
  return app;
}

beforeEach(() => setWindowSize(390, 844));

describe('the jobs list', () => {
  it('shows a new job as queued', async () => {
    await openReports();

    await sendReport();

    expect(screen.getByText('Queued')).toBeOnTheScreen();
  });

  it("names a job's door and cardholder", async () => {
    await openReports([buildReportJob(SCOPED_JOB)]);

    expect(screen.getByText(/Server room · Mei Lin$/)).toBeOnTheScreen();
  });

  it("shows a job's next status after a poll", async () => {
    const {server} = await openReports();
    await sendReport();
    server.respond(
      'GET /report-jobs',
      buildPage([buildReportJob({id: 'new'})]),
    );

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
      buildReportJob({status: 'failed', error: 'mailServerUnreachable'}),
    ]);

    expect(screen.getByText('Mail server unreachable')).toBeOnTheScreen();
  });

  it('loads again on request after a failure', async () => {
    const {server} = await openReports();
    server.refuse('GET /report-jobs', 'INTERNAL_ERROR');
    await advanceTime(POLL_INTERVAL_MS);
    server.respond('GET /report-jobs', buildPage([buildReportJob()]));

    await pressButton('Try again');

    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });

  it('loads older jobs on request', async () => {
    const {server} = await openReports();
    server.respond('GET /report-jobs', ({params}) =>
      params.cursor
        ? buildPage([buildReportJob({id: 'old', format: 'csv'})])
        : buildPage([buildReportJob()], 'cursor'),
    );
    await advanceTime(POLL_INTERVAL_MS);

    await pressButton('Show older reports');

    expect(screen.getByText('CSV · 1 Dec – 31 Dec 2026')).toBeOnTheScreen();
  });
});

describe('a job', () => {
  it('names its door and cardholder', async () => {
    await openJob(SCOPED_JOB);

    expect(screen.getByText('Server room')).toBeOnTheScreen();
    expect(screen.getByText('Mei Lin')).toBeOnTheScreen();
  });

  it('labels a floor in its scope as a floor', async () => {
    const floor = {id: 'north-3', name: 'North elevator · 3 Design'};

    await openJob({
      type: 'doorEvents',
      scope: {door: floor},
    });

    expect(screen.getByText('Floor')).toBeOnTheScreen();
    expect(screen.queryByText('Door')).toBeNull();
  });

  it('shows its file as soon as it is finished', async () => {
    const {server} = await openJob({
      status: 'running',
      rowCount: null,
      file: null,
    });
    server.respond('GET /report-jobs/job-1', buildReportJob());

    await advanceTime(2000);

    expect(screen.getByText('Save file')).toBeOnTheScreen();
  });

  it('is not polled once it is finished', async () => {
    const {server} = await openJob();

    await advanceTime(POLL_INTERVAL_MS);

    expect(server.listRequests('GET /report-jobs/job-1')).toHaveLength(1);
  });

  it('offers no action to an operator who may not read its data', async () => {
    await openJob({scope: null});

    expect(
      screen.queryByRole('button', {name: /Save file|Send again|Edit a copy/}),
    ).toBeNull();
  });

  it('cannot be sent again offline', async () => {
    const {server} = await openJob();

    await disconnectServer(server);

    expect(screen.getByRole('button', {name: 'Send again'})).toBeDisabled();
  });

  it('shows the new job when it is sent again', async () => {
    await openJob();

    await pressButton('Send again');

    expect(screen.getByText(/The e-mail goes out/)).toBeOnTheScreen();
  });

  it('is sent again with the same scope', async () => {
    const {listSentRequests} = await openJob(SCOPED_JOB);

    await pressButton('Send again');

    expect(listSentRequests()).toMatchObject([
      {doorId: 'd12', cardId: 'card-1'},
    ]);
  });

  it('is sent again with the same choices', async () => {
    const {listSentRequests} = await openJob();

    await pressButton('Send again');

    const {type, from, to, format, recipients} = buildReportJob();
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

    expect(screen.getByText(/Deleted after 7 days/)).toBeOnTheScreen();
    expect(screen.queryByText('Save file')).toBeNull();
  });
});

describe('a copy of a job', () => {
  async function openCopy() {
    const app = await openJob(SCOPED_JOB);
    await pressButton('Edit a copy');
    return app;
  }

  it("is sent with the job's choices and the edits", async () => {
    const {listSentRequests} = await openCopy();

    await pressToggle('radio', 'CSV');
    await pressButton('Send report');

    const {from, to, recipients} = buildReportJob();
    expect(listSentRequests()).toMatchObject([
      {
        type: 'doorEvents',
        doorId: 'd12',
        cardId: 'card-1',
        format: 'csv',
        from,
        to,
        recipients,
      },
    ]);
  });

  it('is replaced by the queued job', async () => {
    await openCopy();
    await pressToggle('radio', 'CSV');

    await pressButton('Send report');

    expect(screen.getByText(/The e-mail goes out/)).toBeOnTheScreen();
  });

  it('still guards its edits after an expired session', async () => {
    const {server} = await openCopy();
    await pressToggle('radio', 'CSV');
    server.refuse('POST /report-jobs', 'SESSION_ENDED');
    await pressButton('Send report');
    await submitSignIn();

    await pressButton('Back');

    expect(screen.getByText(common.discard.title)).toBeOnTheScreen();
  });

  it('asks before discarding edits', async () => {
    await openCopy();
    await pressToggle('radio', 'CSV');

    await pressButton('Back');

    expect(screen.getByText(common.discard.title)).toBeOnTheScreen();
  });
});

describe('the wide layout', () => {
  beforeEach(() => setWindowSize(1194, 834));

  it('returns from a job to the form', async () => {
    await openJob();

    await pressButton('New report');

    expect(screen.getByRole('button', {name: 'Send report'})).toBeOnTheScreen();
  });

  it("keeps the open job's row at the job's status", async () => {
    const {server} = await openJob({status: 'running'});
    server.respond('GET /report-jobs/job-1', buildReportJob());

    await advanceTime(2000);

    expect(screen.queryByText('Running')).toBeNull();
  });
});
