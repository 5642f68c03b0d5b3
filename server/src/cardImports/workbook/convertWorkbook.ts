import {ProblemError} from '../../common/problem.js';
import {resolveChildModule, runChildTask} from '../../concurrency/childTask.js';
import {createSerialQueue} from '../../concurrency/serialQueue.js';
import {MAX_UNPACKED_BYTE_COUNT} from '../limits.js';

export type ConversionTask = {file: Uint8Array; sheetName?: string};
export type ConversionResult =
  {sheetNames: string[]} | {failure: keyof typeof PROBLEMS_BY_FAILURE};

const ZIP_SIGNATURE = '504b0304';
/** Of an XLS file, and of an XLSX file with a password. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
const TIMEOUT_MS = 60_000;
const HEAP_LIMIT_MB = 512;

const PROBLEMS_BY_FAILURE = {
  unreadable: [
    'IMPORT_WORKBOOK_UNREADABLE',
    'The file is no readable XLSX workbook; save it as XLSX without a password, or as CSV UTF-8',
  ],
  tooLarge: [
    'IMPORT_WORKBOOK_TOO_LARGE',
    `The workbook exceeds ${MAX_UNPACKED_BYTE_COUNT} unpacked bytes, or the limit on rows or columns`,
  ],
  unknownSheet: ['IMPORT_EMPTY', 'The workbook has no such sheet with values'],
} as const;

const PROCESS_URL = resolveChildModule('conversionProcess', import.meta.url);

/** One process at a time bounds the memory that uploads can take. */
const conversionQueue = createSerialQueue();

export function isWorkbook(file: Buffer): boolean {
  return [ZIP_SIGNATURE, COMPOUND_FILE_SIGNATURE].includes(
    file.toString('hex', 0, 4),
  );
}

/** Converts one sheet, by default the first of `sheetNames`, to CSV. exceljs blocks for seconds, so it runs in a child process. */
export function convertWorkbook(file: Buffer, sheetName: string | undefined) {
  return conversionQueue.runTask(() => runProcess({file, sheetName}));
}

async function runProcess(task: ConversionTask) {
  const reply = await runChildTask<ConversionResult>(PROCESS_URL, task, {
    timeoutMs: TIMEOUT_MS,
    execArgv: [`--max-old-space-size=${HEAP_LIMIT_MB}`],
  });
  const {result = {failure: 'tooLarge' as const}, output: csvText = ''} =
    reply ?? {};
  if ('failure' in result) {
    const [code, detail] = PROBLEMS_BY_FAILURE[result.failure];
    throw new ProblemError(code, detail);
  }
  return {csvText, sheetNames: result.sheetNames};
}
