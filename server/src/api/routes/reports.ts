import {pipeline} from 'node:stream/promises';
import {createPageSchema, pageQuerySchema} from '../../common/pagination.js';
import {uuidParamsSchema} from '../../common/schemas.js';
import {REPORT_FORMATS} from '../../reports/formats.js';
import {reportJobSchema, reportRequestSchema} from '../../reports/schemas.js';
import {
  getReportJob,
  listReportJobs,
  openReportFile,
  requestReport,
} from '../../reports/service.js';
import {defineRoute} from '../route.js';

export const reportRoutes = [
  defineRoute({
    method: 'get',
    path: '/report-jobs',
    operationId: 'listReportJobs',
    summary: "List the operator's report jobs, or all for an administrator",
    access: ['reports.request', 'reports.administer'],
    query: pageQuerySchema,
    status: 200,
    result: createPageSchema(reportJobSchema),
    handle: ({actor, context, query}) => listReportJobs(actor, context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/report-jobs',
    operationId: 'requestReport',
    summary: 'Queue a report to be rendered and mailed',
    access: ['reports.request'],
    body: reportRequestSchema,
    isIdempotent: true,
    status: 201,
    result: reportJobSchema,
    handle: ({actor, context, body}) => requestReport(actor, context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/report-jobs/{id}',
    operationId: 'getReportJob',
    summary: 'Get a report job',
    access: ['reports.request', 'reports.administer'],
    params: uuidParamsSchema,
    status: 200,
    result: reportJobSchema,
    handle: ({actor, context, params}) =>
      getReportJob(actor, context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/report-jobs/{id}/file',
    operationId: 'getReportFile',
    summary: 'Download the file of a report job',
    access: ['reports.request', 'reports.administer'],
    params: uuidParamsSchema,
    status: 200,
    rawResultContentTypes: Object.values(REPORT_FORMATS).map(
      format => format.contentType,
    ),
    async handle({actor, context, params, response}) {
      const file = await openReportFile(actor, context, params.id);
      response
        .attachment(file.name)
        .type(file.contentType)
        .set('Content-Length', String(file.byteCount));
      // pipeline has destroyed the response by then, so no problem body can follow.
      await pipeline(file.chunks, response).catch((error: unknown) =>
        context.logger.warn({err: error}, 'Report download ended early'),
      );
    },
  }),
];
