import {screen} from '@testing-library/react-native';
import type {ReportSchedule} from '../../../src/api/reportSchedules';
import {buildPage} from '../../support/builders';
import {createFakeServer} from '../../support/fakeServer';
import {renderSignedInApp} from '../../support/renderApp';
import {buildReportSchedule} from '../../support/reportBuilders';
import {openReports} from '../../support/reportFixtures';
import {
  advanceTime,
  confirmAction,
  disconnectServer,
  fillField,
  getButton,
  pickDateTime,
  pressButton,
  pressToggle,
  setWindowSize,
} from '../../support/steps';

const POLL_INTERVAL_MS = 15_000;
const STATE_ROUTE = 'PUT /report-schedules/schedule-1/state';
const EDIT_ROUTE = 'PUT /report-schedules/schedule-1';
const PAUSED_SCHEDULE = buildReportSchedule({isPaused: true, nextRun: null});

beforeEach(() => setWindowSize(390, 844));

/** `store.schedules` is what the server lists. */
async function openSchedules(schedules: ReportSchedule[]) {
  const {server} = await openReports();
  const store = {schedules};
  server.respond('GET /report-schedules', () => buildPage(store.schedules));
  await advanceTime(POLL_INTERVAL_MS);
  return {server, store};
}

async function openSchedule(schedule = buildReportSchedule()) {
  const result = await openSchedules([schedule]);
  await pressButton(/^Monthly · /);
  return result;
}

async function saveWeeklyReport() {
  await pressToggle('radio', 'Weekly');
  fillField('Recipients', 'ops@example.com');
  await pressButton('Save repeating report');
}

describe('a repeating report', () => {
  it('names its first run in place of the date range', async () => {
    await openReports();

    await pressToggle('radio', 'Monthly');

    expect(
      screen.getByText(/goes out on Mon 1 Feb and covers 1 Jan – 31 Jan 2027/),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Last month')).toBeNull();
  });

  it('is saved without the hidden range, even an invalid one', async () => {
    const {server} = await openSchedules([]);
    server.respond('POST /report-schedules', buildReportSchedule());
    await pickDateTime('From', '2020-01-01');

    await saveWeeklyReport();

    expect(
      server.listRequests('POST /report-schedules').map(({body}) => body),
    ).toEqual([
      {
        type: 'doorEvents',
        format: 'pdf',
        frequency: 'weekly',
        recipients: ['ops@example.com'],
        language: 'en',
      },
    ]);
    expect(screen.getByRole('radio', {name: 'Once'})).toBeChecked();
  });

  it('explains the limit of 20', async () => {
    const {server} = await openReports();
    server.refuse('POST /report-schedules', 'TOO_MANY_REPORT_SCHEDULES');

    await saveWeeklyReport();

    expect(screen.getByText('Too many repeating reports')).toBeOnTheScreen();
  });

  it("is listed with its next run and a colleague's name", async () => {
    await openSchedules([buildReportSchedule()]);

    expect(
      screen.getByText('Monthly · Next on 1 Feb\nPriya Nair'),
    ).toBeOnTheScreen();
  });

  it('shows why its last run failed', async () => {
    await openSchedule(
      buildReportSchedule({
        lastJob: {
          id: 'job-1',
          from: '2026-12-01',
          to: '2026-12-31',
          status: 'failed',
          error: 'ownerDisabled',
          refusedRecipients: [],
        },
      }),
    );

    expect(
      screen.getByText(/account is disabled.+Nothing was sent/s),
    ).toBeOnTheScreen();
  });

  it('is edited with the revision that the operator saw', async () => {
    const {server, store} = await openSchedule();
    server.respond(EDIT_ROUTE, () => {
      store.schedules = [
        buildReportSchedule({frequency: 'weekly', revision: 2}),
      ];
      return store.schedules[0];
    });
    await pressButton('Edit repeating report');

    await pressToggle('radio', 'Weekly');
    await pressButton('Save repeating report');

    expect(server.listRequests(EDIT_ROUTE).map(({body}) => body)).toEqual([
      {
        frequency: 'weekly',
        format: 'pdf',
        recipients: ['ops@example.com'],
        revision: 1,
      },
    ]);
    expect(screen.getByText(/^Sent every Monday/)).toBeOnTheScreen();
    expect(getButton('Pause')).toBeOnTheScreen();
  });

  it('keeps the recipients that two operators added', async () => {
    const {server, store} = await openSchedule();
    await pressButton('Edit repeating report');
    fillField('Recipients', 'mine@example.com');
    store.schedules = [
      buildReportSchedule({recipients: ['theirs@example.com'], revision: 2}),
    ];
    server.refuse(EDIT_ROUTE, 'REVISION_CONFLICT');
    await pressButton('Save repeating report');

    await pressButton('Combine with my changes');
    await pressButton('Save repeating report');

    expect(server.listRequests(EDIT_ROUTE).at(-1)?.body).toMatchObject({
      recipients: ['theirs@example.com', 'mine@example.com'],
      revision: 2,
    });
  });

  it('can be paused', async () => {
    const {server, store} = await openSchedule();
    server.respond(STATE_ROUTE, () => {
      store.schedules = [PAUSED_SCHEDULE];
      return PAUSED_SCHEDULE;
    });

    await pressButton('Pause');

    expect(server.listRequests(STATE_ROUTE)).toMatchObject([
      {body: {isPaused: true}},
    ]);
    expect(screen.getByRole('button', {name: 'Resume'})).toBeOnTheScreen();
  });

  it('stays active when the pause is refused', async () => {
    const {server} = await openSchedule();
    server.refuse(STATE_ROUTE, 'NOT_PERMITTED');

    await pressButton('Pause');

    expect(screen.getByText('Not permitted')).toBeOnTheScreen();
    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  it('cannot be paused offline', async () => {
    const {server} = await openSchedule();

    await disconnectServer(server);

    expect(screen.getByRole('button', {name: 'Pause'})).toBeDisabled();
  });

  it('is deleted after a confirmation', async () => {
    const {server, store} = await openSchedule();
    server.respond('DELETE /report-schedules/schedule-1', () => {
      store.schedules = [];
      return '';
    });

    await pressButton('Delete repeating report');
    await confirmAction('Delete repeating report');

    expect(screen.getByText('Repeating report deleted')).toBeOnTheScreen();
    expect(screen.queryByText('Repeating reports')).toBeNull();
  });

  it('offers no pause once a colleague has deleted it', async () => {
    const {store} = await openSchedule();

    store.schedules = [];
    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.queryByRole('button', {name: 'Pause'})).toBeNull();
  });
});

describe('Home', () => {
  it('has the next run on the Reports tile', async () => {
    jest.setSystemTime(new Date('2027-01-07T12:00:00Z'));
    const server = createFakeServer();
    server.respond('GET /dashboard-counts', {
      reports: {
        unfinishedCount: 0,
        failedTodayCount: 0,
        nextRunDate: '2027-01-11',
      },
    });

    await renderSignedInApp({server});

    expect(screen.getByText('Next on Monday')).toBeOnTheScreen();
  });

  it('shows a failed repeat in place of the next run', async () => {
    const server = createFakeServer();
    server.respond('GET /dashboard-counts', {
      reports: {
        unfinishedCount: 0,
        failedTodayCount: 0,
        failedScheduleCount: 1,
        nextRunDate: '2027-01-11',
      },
    });

    await renderSignedInApp({server});

    expect(screen.getByText('1 repeat failed')).toBeOnTheScreen();
  });

  it('opens the form with the Summary chosen', async () => {
    await renderSignedInApp();

    await pressButton('Summary');

    expect(screen.getByRole('radio', {name: 'Summary'})).toBeChecked();
  });
});
