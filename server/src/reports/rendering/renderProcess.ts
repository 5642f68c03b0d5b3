/** Entry of the child process: takes one RenderTask or DocumentTask and writes the file to a pipe. */
import {once} from 'node:events';
import {Socket} from 'node:net';
import {Readable, type Writable} from 'node:stream';
import {inspect} from 'node:util';
import type {ClientBase} from 'pg';
import {createPool} from '../../db/pool.js';
import {createLogger} from '../../runtime/logger.js';
import {writeActivityReport} from '../activity/writeActivityReport.js';
import {
  CONTENT_BY_REPORT_TYPE,
  type TableReportType,
} from '../contents/index.js';
import {readRowBatches} from '../rowRepository.js';
import {TEXT_BY_LANGUAGE} from '../text/index.js';
import {
  OUTPUT_FILE_DESCRIPTOR,
  type DocumentTask,
  type RenderResult,
  type RenderTask,
} from './reportDocument.js';
import {WRITER_LOADERS} from './writers.js';

function openOutput(): Writable {
  const output = new Socket({fd: OUTPUT_FILE_DESCRIPTOR, readable: false});
  // A broken pipe means that the server has died or is ending this process, and exceljs does not listen for it.
  output.on('error', () => {});
  return output;
}

async function renderDocument({
  document: {rows, ...document},
  format,
  language,
}: DocumentTask): Promise<RenderResult> {
  const writeReport = await WRITER_LOADERS[format]();
  await writeReport(
    {
      ...document,
      text: TEXT_BY_LANGUAGE[language],
      rowBatches: Readable.from(rows.length > 0 ? [rows] : []),
    },
    openOutput(),
  );
  return {rowCount: rows.length};
}

async function renderReport(task: RenderTask): Promise<RenderResult> {
  const {type} = task;
  const pool = createPool(task.databaseUrl, createLogger('silent'), 1);
  const client = await pool.connect();
  const output = openOutput();
  return {
    rowCount:
      type === 'summary'
        ? await writeActivityReport(client, task, output)
        : await writeTableReport(client, {...task, type}, output),
  };
}

/** Resolves with the row count. */
async function writeTableReport<Type extends TableReportType>(
  client: ClientBase,
  task: RenderTask & {type: Type},
  output: Writable,
): Promise<number> {
  const type: Type = task.type;
  const text = TEXT_BY_LANGUAGE[task.language];
  const columns = CONTENT_BY_REPORT_TYPE[type].columns.filter(
    column => task.format !== 'pdf' || !column.isOmittedFromPdf,
  );
  const {timeZone} = task.filter;
  const cellContext = {text, localTime: task.localTime, timeZone};
  const writeReport = await WRITER_LOADERS[task.format]();
  let rowCount = 0;

  async function* formatRowBatches() {
    for await (const rows of readRowBatches(client, type, task.filter)) {
      rowCount += rows.length;
      yield rows.map(row =>
        columns.map(column => column.getValue(row, cellContext)),
      );
    }
  }

  await writeReport(
    {
      summary: task.summary,
      text,
      timeZone,
      columns: columns.map(({name, valueType = 'text'}) => ({
        header: text.columns[name],
        valueType,
      })),
      rowBatches: formatRowBatches(),
    },
    output,
  );
  return rowCount;
}

// The channel closes when the server dies, and nobody would read the file.
// It may have closed already, while the modules were loading.
process.on('disconnect', () => process.exit(1));
if (!process.connected) {
  process.exit(1);
}

const [task] = (await once(process, 'message')) as [RenderTask | DocumentTask];
const result = await (
  'document' in task ? renderDocument(task) : renderReport(task)
).catch((error: unknown): RenderResult => ({errorText: inspect(error)}));
process.send?.(result, () => process.exit(0));
