import {pipeline} from 'node:stream/promises';
import {setImmediate} from 'node:timers/promises';
import {CsvError, parse} from 'csv-parse';
import {parse as parseSync} from 'csv-parse/sync';
import {ProblemError} from '../common/problem.js';
import {MAX_COLUMN_COUNT} from './limits.js';

export const LINE_BREAK = /\r\n|\n|\r/;

export const LEADING_RECORD_COUNT = 50;
const LEADING_TEXT_LENGTH = 16 * 1024;
const CHUNK_BYTE_COUNT = 4 * 1024;

const PARSER_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  ignore_last_delimiters: MAX_COLUMN_COUNT,
};

export function decodeText(file: Buffer): string {
  const text = new TextDecoder().decode(file);
  // The decoder yields U+FFFD for bytes that are not UTF-8, and NUL for half of UTF-16.
  const index = text.search(/[\uFFFD\0]/);
  if (index !== -1) {
    const rowNumber = text.slice(0, index).split(LINE_BREAK).length;
    throw new ProblemError(
      'IMPORT_NOT_UTF8',
      `Row ${rowNumber} is not UTF-8 text; save the file as XLSX or CSV UTF-8`,
      {rowNumber},
    );
  }
  return text;
}

export function parseLeadingRecords(
  text: string,
  delimiter: string,
): string[][] {
  return parseSync(text.slice(0, LEADING_TEXT_LENGTH), {
    ...PARSER_OPTIONS,
    delimiter,
    to: LEADING_RECORD_COUNT,
    // The slice can end inside a quoted cell, and `delimiter` may be the wrong one.
    skip_records_with_error: true,
  }).map(record => record.map(cleanCell));
}

/** Calls `handleRecord` for every record, the empty ones included. */
export async function parseRecords(
  text: string,
  delimiter: string,
  handleRecord: (cells: string[], rowNumber: number) => void,
): Promise<void> {
  const parser = parse({...PARSER_OPTIONS, delimiter, raw: true});
  let rowNumber = 0;

  async function handleRecords(
    records: AsyncIterable<{record: string[]; raw: string}>,
  ) {
    for await (const {record, raw} of records) {
      rowNumber += 1;
      if (record.some(cell => hasUnclosedQuote(cell, raw))) {
        throw createUnclosedQuoteProblem(rowNumber);
      }
      handleRecord(record.map(cleanCell), rowNumber);
    }
  }

  try {
    await pipeline(generateChunks(Buffer.from(text)), parser, handleRecords);
  } catch (error) {
    throw error instanceof CsvError
      ? createUnclosedQuoteProblem(parser.info.records + 1)
      : error;
  }
}

export function createUnclosedQuoteProblem(rowNumber: number): ProblemError {
  return new ProblemError(
    'IMPORT_QUOTE_NOT_CLOSED',
    `A quotation mark in row ${rowNumber} is not closed`,
    {rowNumber},
  );
}

/**
 * With `relax_quotes`, the opening quote of a later row closes an unclosed one, and the
 * parser keeps both in `cell`. In a well-formed `rawRecord` each of them would be doubled.
 */
function hasUnclosedQuote(cell: string, rawRecord: string): boolean {
  return (
    cell.startsWith('"') &&
    LINE_BREAK.test(cell) &&
    !rawRecord.includes(`"${cell.replaceAll('"', '""')}"`)
  );
}

/** Yields to the event loop between chunks, so that a large file delays no door command. */
async function* generateChunks(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    yield bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
    await setImmediate();
  }
}

/** Removes invisible padding, and the markers with which spreadsheets keep a value as text: ="0042" and '0042. */
function cleanCell(cell: string): string {
  return cell
    .replaceAll(/[\u200B\u200E\u200F\uFEFF]/g, '')
    .replaceAll(/[^\S\r\n]+/g, ' ')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[\d=+@-])/, '')
    .normalize('NFC');
}
