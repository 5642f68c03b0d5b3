import {fork} from 'node:child_process';
import {once} from 'node:events';
import {extname} from 'node:path';
import {text} from 'node:stream/consumers';
import assert from 'node:assert';
import {ProblemError} from '../../common/problem.js';
import {createSerialQueue} from '../../concurrency/serialQueue.js';
import {MAX_UNPACKED_BYTE_COUNT} from '../limits.js';

export type ConversionTask = {file: Uint8Array; sheetName?: string};
export type ConversionResult =
  {sheetNames: string[]} | {refusal: keyof typeof PROBLEMS_BY_REFUSAL};

const ZIP_SIGNATURE = '504b0304';
/** Of an XLS file, and of an XLSX file with a password. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
const TIMEOUT_MS = 60_000;
const HEAP_LIMIT_MB = 512;

const PROBLEMS_BY_REFUSAL = {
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

// The extension is .ts under tsx, whose loader the child inherits, and .js in the build.
const PROCESS_URL = new URL(
  `./conversionProcess${extname(import.meta.url)}`,
  import.meta.url,
);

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
  const child = fork(PROCESS_URL, {
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    execArgv: [...process.execArgv, `--max-old-space-size=${HEAP_LIMIT_MB}`],
    serialization: 'advanced',
    timeout: TIMEOUT_MS,
  });
  assert(child.stdout, 'The conversion process has no output pipe');
  const results: ConversionResult[] = [];
  child.on('message', (message: ConversionResult) => results.push(message));
  child.send(task);
  const [csvText] = await Promise.all([
    text(child.stdout),
    once(child, 'close'),
  ]);
  // A signal ends a process that exceeds TIMEOUT_MS or HEAP_LIMIT_MB.
  const result = child.signalCode ? {refusal: 'tooLarge' as const} : results[0];
  assert(result, `The conversion process exited with ${child.exitCode}`);
  if ('refusal' in result) {
    const [code, detail] = PROBLEMS_BY_REFUSAL[result.refusal];
    throw new ProblemError(code, detail);
  }
  return {csvText, sheetNames: result.sheetNames};
}
