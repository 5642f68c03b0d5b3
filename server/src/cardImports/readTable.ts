import {ProblemError} from '../common/problem.js';
import {
  createUnclosedQuoteProblem,
  decodeText,
  LINE_BREAK,
  parseRecords,
} from './csvRecords.js';
import {findLayout, isNumericCell, type Layout} from './findLayout.js';
import {
  MAX_IMPORT_ROW_COUNT,
  MAX_LINE_COUNT,
  MAX_STATE_VALUE_COUNT,
} from './limits.js';
import {findHeldBound} from './vocabulary.js';
import {convertWorkbook, isWorkbook} from './workbook/convertWorkbook.js';

const DELIMITERS = [',', ';', '\t', '|'];

export type TableColumn = {
  header: string;
  /** The distinct non-empty cells, up to one more than MAX_STATE_VALUE_COUNT. */
  values: Set<string>;
};

export type TableRow = {
  rowNumber: number;
  cells: string[];
  /** A value beyond the last header, which shows that the row's cells have shifted. */
  extraCell?: string;
};

export type Table = {
  columns: TableColumn[];
  rows: TableRow[];
  /** Empty for a CSV file. */
  sheetNames: string[];
};

/** Returns the non-empty rows under the header of a CSV file, or of a workbook's sheet. */
export async function readTable(
  file: Buffer,
  sheetName?: string,
): Promise<Table> {
  const workbook = isWorkbook(file)
    ? await convertWorkbook(file, sheetName)
    : undefined;
  const text = workbook?.csvText ?? decodeText(file);
  if (text.split(LINE_BREAK, MAX_LINE_COUNT + 1).length > MAX_LINE_COUNT) {
    throw createRowLimitProblem();
  }
  const layout = findLayout(text, workbook ? [','] : DELIMITERS);
  if (!layout) {
    throw new ProblemError('IMPORT_EMPTY', 'The file starts with no table');
  }
  const columns = layout.headers.map(header => ({
    header,
    values: new Set<string>(),
  }));
  const rows: TableRow[] = [];
  const heldBounds = layout.headers.map(findHeldBound);
  const heldToIndex = heldBounds.indexOf('to');

  await parseRecords(text, layout.delimiter, (cells, rowNumber) => {
    if (!workbook && cells.some(cell => containsRow(cell, layout))) {
      throw createUnclosedQuoteProblem(rowNumber);
    }
    if (rowNumber <= layout.headerRowNumber || !isDataRow(cells, layout)) {
      return;
    }
    // An ended row of a card list report would restore a deleted card or a removed level.
    if (cells[heldToIndex]) {
      return;
    }
    const extraCell = cells.slice(columns.length).find(Boolean);
    if (rows.push({rowNumber, cells, extraCell}) > MAX_IMPORT_ROW_COUNT) {
      throw createRowLimitProblem();
    }
    columns.forEach(({values}, index) => {
      // A column without values needs no mapping.
      if (
        cells[index] &&
        !heldBounds[index] &&
        values.size <= MAX_STATE_VALUE_COUNT
      ) {
        values.add(cells[index]);
      }
    });
  });
  if (rows.length === 0) {
    throw new ProblemError('IMPORT_EMPTY', 'No row follows the header');
  }
  return {columns, rows, sheetNames: workbook?.sheetNames ?? []};
}

function createRowLimitProblem(): ProblemError {
  return new ProblemError(
    'IMPORT_TOO_MANY_ROWS',
    `The file has more than ${MAX_IMPORT_ROW_COUNT} rows, or ${MAX_LINE_COUNT} lines with the empty ones`,
  );
}

/** Joined exports repeat the header. */
function isDataRow(cells: string[], {headers}: Layout): boolean {
  return (
    cells.some(Boolean) &&
    (!headers.some(Boolean) ||
      headers.some((header, index) => header !== cells[index]))
  );
}

/** Two stray quotes, as in `"Temp` and `5'11"`, are well-formed CSV that encloses the rows between them. */
function containsRow(cell: string, {delimiter, headers}: Layout): boolean {
  return cell
    .split(LINE_BREAK)
    .slice(1)
    .map(line => line.split(delimiter))
    .some(parts => parts.length >= headers.length && parts.some(isNumericCell));
}
