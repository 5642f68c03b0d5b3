import {DAY_MS} from '../../common/durations.js';
import {convertToLocalTime} from '../../common/localTime.js';
import {listSiteHours} from '../activity/workingHours.js';
import {deleteReportFile, writeReportFile} from '../fileRepository.js';
import {
  markReportFileComplete,
  type StoredReportJob,
} from '../jobRepository.js';
import {summarizeReport} from '../summary.js';
import type {ReportWorkerContext} from '../workerContext.js';
import type {RenderTask} from './reportDocument.js';
import {runRenderProcess} from './runRenderProcess.js';

const FILE_RETENTION_MS = 7 * DAY_MS;

/** Renders the job's file and stores it. */
export async function renderReportFile(
  {calendar, config, database, installation}: ReportWorkerContext,
  job: StoredReportJob,
  signal: AbortSignal,
): Promise<void> {
  const task: RenderTask = {
    databaseUrl: config.databaseUrl,
    type: job.type,
    format: job.format,
    language: job.language,
    filter: {
      from: job.from,
      to: job.to,
      timeZone: installation.timeZone,
      scope: job.scope,
      siteIds: job.siteIds,
    },
    localTime: convertToLocalTime(new Date(), installation.timeZone),
    time: Date.now(),
    siteHours: listSiteHours(installation, calendar.listClosures(), job),
    summary: summarizeReport(job, installation),
  };
  // An interrupted attempt leaves chunks behind.
  await deleteReportFile(database, job.id);
  const [rowCount, byteCount] = await runRenderProcess(
    task,
    output => writeReportFile(database, job.id, output),
    signal,
  );
  await markReportFileComplete(database, job.id, {
    rowCount,
    byteCount,
    expiresAt: new Date(Date.now() + FILE_RETENTION_MS),
  });
}
