import {screen} from '@testing-library/react-native';
import type {ReportJob} from '../../../src/api/reports';
import {buildPage} from '../../support/builders';
import {TEST_TOKEN} from '../../support/renderApp';
import {buildReportJob} from '../../support/reportBuilders';
import {openReports, sendReport} from '../../support/reportFixtures';
import {advanceTime, openArea, pressButton} from '../../support/steps';

const POLL_INTERVAL_MS = 15_000;

describe('the jobs list', () => {
  it('shows a new job as queued, and its next status after a poll', async () => {
    const {server} = await openReports();
    await sendReport();
    expect(screen.getByText('Queued')).toBeOnTheScreen();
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
  async function openJob(overrides?: Partial<ReportJob>) {
    const app = await openReports([buildReportJob(overrides)]);
    await pressButton(/^Card list/);
    return app;
  }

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
