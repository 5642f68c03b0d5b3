import assert from 'node:assert';
import {fork} from 'node:child_process';
import {extname} from 'node:path';
import {Readable} from 'node:stream';
import {convertToLocalTime} from '../../common/localTime.js';
import {listSiteHours} from '../activity/workingHours.js';
import {deleteReportFile, writeReportFile} from '../fileRepository.js';
import {
  markReportFileComplete,
  type StoredReportJob,
} from '../jobRepository.js';
import {summarizeReport} from '../summary.js';
import type {ReportWorkerContext} from '../workerContext.js';
import {
  OUTPUT_FILE_DESCRIPTOR,
  type RenderResult,
  type RenderTask,
} from './reportDocument.js';

const FILE_RETENTION_MS = 7 * 24 * 60 * 60_000;
const RENDER_TIMEOUT_MS = 10 * 60_000;
/** Far above what a report needs. With its default limit, V8 lets the heap grow to four times the live data. */
const RENDER_HEAP_LIMIT_MB = 768;

// The extension is .ts under tsx, whose loader the child inherits, and .js in the build.
const RENDER_PROCESS_URL = new URL(
  `./renderProcess${extname(import.meta.url)}`,
  import.meta.url,
);

/**
 * Renders in a child process and stores its output. The API's event loop stays
 * free, and the renderer's memory returns to the system when it exits.
 */
export async function renderReportFile(
  {calendar, config, database, installation}: ReportWorkerContext,
  job: StoredReportJob,
  signal: AbortSignal,
): Promise<void> {
  // Built before the fork: a throw after it would leave the rejection of `rowCountPromise` unhandled.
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
  const child = fork(RENDER_PROCESS_URL, {
    stdio: ['ignore', 'inherit', 'inherit', 'pipe', 'ipc'],
    execArgv: [
      ...process.execArgv,
      `--max-old-space-size=${RENDER_HEAP_LIMIT_MB}`,
    ],
    timeout: RENDER_TIMEOUT_MS,
    signal,
  });
  const rowCountPromise = new Promise<number>((resolve, reject) => {
    child.on('message', (result: RenderResult) =>
      'rowCount' in result
        ? resolve(result.rowCount)
        : reject(new Error(`Render process failed: ${result.errorText}`)),
    );
    child.on('error', reject);
    child.on('close', (exitCode, signalName) =>
      reject(new Error(`Render process ended with ${signalName ?? exitCode}`)),
    );
  });
  try {
    const output = child.stdio[OUTPUT_FILE_DESCRIPTOR];
    assert(output instanceof Readable, 'The render process has no output pipe');
    child.send(task);
    const [rowCount, byteCount] = await Promise.all([
      rowCountPromise,
      writeReportFile(database, job.id, output),
    ]);
    await markReportFileComplete(database, job.id, {
      rowCount,
      byteCount,
      expiresAt: new Date(Date.now() + FILE_RETENTION_MS),
    });
  } finally {
    child.kill();
  }
}
