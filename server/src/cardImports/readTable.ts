import {pipeline} from 'node:stream/promises';
import {setImmediate} from 'node:timers/promises';
import {CsvError, parse, type Info} from 'csv-parse';
import {parse as parseSync} from 'csv-parse/sync';
import {ProblemError} from '../common/problem.js';
import {MAX_IMPORT_ROW_COUNT, type ImportColumn} from './schemas.js';
import {findColumn} from './vocabulary.js';

const DELIMITERS = [',', ';', '\t'];
const REQUIRED_COLUMNS: ImportColumn[] = ['number', 'firstName', 'lastName'];
const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_LENGTH = 16 * 1024;
/** Bounds the time spent on empty rows. */
const MAX_LINE_COUNT = 5 * MAX_IMPORT_ROW_COUNT;
const MAX_COLUMN_COUNT = 200;
const LINE_BREAK = /\r\n|\n|\r/;
const CHUNK_BYTE_COUNT = 16 * 1024;

const PARSER_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  ignore_last_delimiters: MAX_COLUMN_COUNT,
};

export type TableRow = {
  rowNumber: number;
  cells: Partial<Record<ImportColumn, string>>;
  /** A value beyond the last header, which shows that the row's cells have shifted. */
  extraCell?: string;
};

export type Table = {rows: TableRow[]; ignoredHeaders: string[]};

type Header = {
  delimiter: string;
  rowNumber: number;
  cells: string[];
  columns: (ImportColumn | undefined)[];
};

/** Finds the header and the delimiter, and returns the non-empty rows under it. */
export async function readTable(file: Buffer): Promise<Table> {
  const text = decodeText(file);
  if (text.split(LINE_BREAK, MAX_LINE_COUNT + 1).length > MAX_LINE_COUNT) {
    throw createRowLimitProblem();
  }
  const header = findHeader(text);
  const rows = await readRows(text, header);
  if (rows.length === 0) {
    throw new ProblemError('IMPORT_EMPTY', 'No row follows the header');
  }
  const ignoredHeaders = header.cells.filter(
    (cell, index) => cell !== '' && !header.columns[index],
  );
  return {rows, ignoredHeaders};
}

function createRowLimitProblem(): ProblemError {
  return new ProblemError(
    'IMPORT_TOO_MANY_ROWS',
    `The file has more than ${MAX_IMPORT_ROW_COUNT} rows, or ${MAX_LINE_COUNT} lines with the empty ones`,
  );
}

function decodeText(file: Buffer): string {
  const text = new TextDecoder().decode(file);
  // The decoder yields U+FFFD for bytes that are not UTF-8, and NUL for half of UTF-16.
  const index = text.search(/[\uFFFD\0]/);
  if (index !== -1) {
    const rowNumber = text.slice(0, index).split(LINE_BREAK).length;
    throw new ProblemError(
      'IMPORT_NOT_UTF8',
      `Row ${rowNumber} is not UTF-8 text; save the file as CSV UTF-8`,
      {rowNumber},
    );
  }
  return text;
}

function findHeader(text: string): Header {
  if (!/\S/.test(text)) {
    throw new ProblemError('IMPORT_EMPTY', 'The file is empty');
  }
  const [header] = DELIMITERS.flatMap(delimiter =>
    listHeaderCandidates(text, delimiter),
  ).sort((a, b) => listMissingColumns(a).length - listMissingColumns(b).length);

  const columns = header ? listMissingColumns(header) : REQUIRED_COLUMNS;
  if (!header || columns.length > 0) {
    throw new ProblemError(
      'IMPORT_COLUMNS_MISSING',
      `No header names the columns ${columns.join(', ')}`,
      {columns},
    );
  }
  const repeatedColumn = header.columns.find(
    (column, index) => column && header.columns.indexOf(column) !== index,
  );
  if (repeatedColumn) {
    throw new ProblemError(
      'IMPORT_COLUMN_REPEATED',
      `More than one header in row ${header.rowNumber} names the column ${repeatedColumn}`,
      {columns: [repeatedColumn], rowNumber: header.rowNumber},
    );
  }
  return header;
}

function listHeaderCandidates(text: string, delimiter: string): Header[] {
  const records = parseSync(text.slice(0, HEADER_SEARCH_LENGTH), {
    ...PARSER_OPTIONS,
    delimiter,
    to: HEADER_SEARCH_ROW_COUNT,
    // The slice can end inside a quoted cell, and `delimiter` may be the wrong one.
    skip_records_with_error: true,
  });
  return records.map((record, index) => {
    const cells = record.map(cleanCell);
    const columns = cells.map(findColumn);
    return {delimiter, rowNumber: index + 1, cells, columns};
  });
}

function listMissingColumns(header: Header): ImportColumn[] {
  return REQUIRED_COLUMNS.filter(column => !header.columns.includes(column));
}

async function readRows(text: string, header: Header): Promise<TableRow[]> {
  const rows: TableRow[] = [];
  const parser = parse({
    ...PARSER_OPTIONS,
    delimiter: header.delimiter,
    on_record(record: string[], {records: rowNumber}: Info) {
      const cells = record.map(cleanCell);
      if (rowNumber > header.rowNumber && isDataRow(cells, header)) {
        rows.push(createTableRow(rowNumber, cells, header));
      }
      if (rows.length > MAX_IMPORT_ROW_COUNT) {
        throw createRowLimitProblem();
      }
      return record;
    },
  });
  try {
    await pipeline(generateChunks(Buffer.from(text)), parser.resume());
  } catch (error) {
    if (!(error instanceof CsvError)) {
      throw error;
    }
    const rowNumber = parser.info.records + 1;
    throw new ProblemError(
      'IMPORT_QUOTE_NOT_CLOSED',
      `A quotation mark in row ${rowNumber} is not closed`,
      {rowNumber},
    );
  }
  return rows;
}

/** Yields to the event loop between chunks, so that a large file delays no door command. */
async function* generateChunks(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    yield bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
    await setImmediate();
  }
}

/** Joined exports repeat the header. */
function isDataRow(cells: string[], header: Header): boolean {
  return (
    cells.some(cell => cell !== '') &&
    header.cells.some((headerCell, index) => headerCell !== cells[index])
  );
}

function createTableRow(
  rowNumber: number,
  cells: string[],
  {columns}: Header,
): TableRow {
  return {
    rowNumber,
    cells: Object.fromEntries(
      columns.flatMap((column, index) =>
        column ? [[column, cells[index]]] : [],
      ),
    ),
    extraCell: cells.slice(columns.length).find(cell => cell !== ''),
  };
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
