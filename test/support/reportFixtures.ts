import type {ReportJob} from '../../src/api/reports';
import type {Schemas} from '../../src/api/types';
import {buildPage} from './builders';
import {buildCard, buildCardPage} from './cardBuilders';
import {createFakeServer} from './fakeServer';
import {ACCESS_POINTS} from './levelBuilders';
import {renderSignedInApp} from './renderApp';
import {buildReportJob} from './reportBuilders';
import {fillField, openArea, pressButton} from './steps';

export async function openReports(
  jobs: ReportJob[] = [],
  session?: Partial<Schemas['Session']>,
) {
  // Already 11 January at a site in Auckland.
  jest.setSystemTime(new Date('2027-01-10T20:00:00Z'));
  const server = createFakeServer();
  const newJob = buildReportJob({
    id: 'new',
    type: 'doorEvents',
    status: 'queued',
    rowCount: null,
    file: null,
  });
  server.respond('GET /report-jobs', buildPage(jobs));
  server.respond('POST /report-jobs', newJob);
  for (const job of [...jobs, newJob]) {
    server.respond(`GET /report-jobs/${job.id}`, job);
  }
  server.respond('GET /access-points', buildPage(ACCESS_POINTS));
  server.respond('GET /cards', buildCardPage([buildCard()]));
  const app = await renderSignedInApp({server, session});
  await openArea('Reports');
  return {
    ...app,
    listSentRequests: () =>
      server.listRequests('POST /report-jobs').map(({body}) => body),
  };
}

export async function sendReport(recipientText = 'ops@example.com') {
  fillField('Recipients', recipientText);
  await pressButton('Send report');
}
