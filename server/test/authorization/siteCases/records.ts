import {randomUUID} from 'node:crypto';
import {
  createReportSchedule,
  getReportFile,
  postReportJob,
  postReportSchedule,
} from '../../reports/support.js';
import {storeEvent} from '../../support/events.js';
import {createOperator} from '../../support/operators.js';
import {
  filtersList,
  OTHER_DOOR_ID,
  OTHER_SITE_ID,
  SHARED_CARDS,
  type CaseContext,
  type RouteCase,
} from './support.js';

const OTHER_OPERATOR_NAME = 'Guard of the other site';

const storeOtherAlarm = ({server}: CaseContext) =>
  storeEvent(server, {sourceId: OTHER_DOOR_ID});

async function storeAcknowledgedAlarm(context: CaseContext) {
  const {id} = await storeOtherAlarm(context);
  await context.admin.post(`/events/${id}/acknowledgement`).send({});
  return id;
}

/** Stores a finished job of all sites, which spares the test a render process. */
async function storeOtherReport({server}: CaseContext) {
  const operator = await createOperator(server);
  const id = randomUUID();
  await server.context.database.query(
    `WITH job AS (
       INSERT INTO report_jobs (id, operator_id, requester_name, type, from_date, to_date, scope, format, language,
         recipients, status, created_at, file_byte_count, file_expires_at)
       VALUES ($1, $2, 'Dana', 'doorEvents', '2026-07-01', '2026-07-31', $3, 'csv', 'en',
         '{}', 'sent', now(), 1, now() + interval '1 day')
     )
     INSERT INTO report_file_chunks VALUES ($1, 0, 'x')`,
    [id, operator.id, {door: {id: OTHER_DOOR_ID, name: 'Server room'}}],
  );
  return id;
}

export const RECORD_CASES: Record<string, RouteCase> = {
  listEvents: {
    async filters(context) {
      await storeOtherAlarm(context);
      return api => api.get('/events');
    },
  },
  listEventChanges: {
    async filters(context) {
      await storeOtherAlarm(context);
      return api => api.get('/events/changes?afterSequence=0');
    },
  },
  getEvent: {
    async refuses(context) {
      const {id} = await storeOtherAlarm(context);
      return api => api.get(`/events/${id}`);
    },
  },
  acknowledgeAlarm: {
    async refuses(context) {
      const {id} = await storeOtherAlarm(context);
      return api => api.post(`/events/${id}/acknowledgement`).send({});
    },
  },
  commentOnAlarm: {
    async refuses(context) {
      const id = await storeAcknowledgedAlarm(context);
      return api => api.post(`/events/${id}/comments`).send({comment: 'Seen'});
    },
  },
  listEventSources: filtersList('/event-sources'),
  listAuditEntries: {
    async filters(context) {
      await storeAcknowledgedAlarm(context);
      return api => api.get('/audit-entries');
    },
  },
  listAccessHolders: {
    refuses: () => api =>
      api.get(`/access-points/${OTHER_DOOR_ID}/cardholders`),
  },
  listDeletedCardholders: SHARED_CARDS,
  listAuditOperators: {
    marker: OTHER_OPERATOR_NAME,
    async filters({server}) {
      await createOperator(server, [], OTHER_OPERATOR_NAME, [OTHER_SITE_ID]);
      return api => api.get('/audit-operators');
    },
  },
  listReportJobs: {
    async filters(context) {
      await storeOtherReport(context);
      return api => api.get('/report-jobs');
    },
  },
  requestReport: {
    refuses: () => api => postReportJob(api, {doorId: OTHER_DOOR_ID}),
  },
  listReportSchedules: {
    async filters({admin}) {
      await createReportSchedule(admin, {doorId: OTHER_DOOR_ID});
      return api => api.get('/report-schedules');
    },
  },
  createReportSchedule: {
    refuses: () => api => postReportSchedule(api, {doorId: OTHER_DOOR_ID}),
  },
  updateReportSchedule: {
    async refuses({admin}) {
      const schedule = await createReportSchedule(admin);
      return api => api.put(`/report-schedules/${schedule.id}`).send(schedule);
    },
  },
  setReportScheduleState: {
    async refuses({admin}) {
      const {id} = await createReportSchedule(admin);
      return api =>
        api.put(`/report-schedules/${id}/state`).send({isPaused: true});
    },
  },
  deleteReportSchedule: {
    async refuses({admin}) {
      const {id} = await createReportSchedule(admin);
      return api => api.delete(`/report-schedules/${id}`);
    },
  },
  getReportJob: {
    async refuses(context) {
      const id = await storeOtherReport(context);
      return api => api.get(`/report-jobs/${id}`);
    },
  },
  getReportFile: {
    async refuses(context) {
      const id = await storeOtherReport(context);
      return api => getReportFile(api, {id});
    },
  },
};
