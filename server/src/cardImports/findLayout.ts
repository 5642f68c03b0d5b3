import {parseLeadingRecords} from './csvRecords.js';
import {findColumn} from './vocabulary.js';

/** A record with this many known headers is the header row, wherever it stands. */
const MIN_HEADER_SCORE = 2;

export type Layout = {
  delimiter: string;
  /** The card rows start after this row number. */
  headerRowNumber: number;
  /** Empty strings for a file without a header row. */
  headers: string[];
};

/** Finds the header row under any titles, and which of `delimiters` separates the cells. */
export function findLayout(
  text: string,
  delimiters: string[],
): Layout | undefined {
  const samples = delimiters.map(delimiter => ({
    delimiter,
    records: parseLeadingRecords(text, delimiter),
  }));
  const namedLayout = findMaximum(
    samples.flatMap(({delimiter, records}) =>
      records.map((headers, index) => ({
        delimiter,
        headerRowNumber: index + 1,
        headers,
      })),
    ),
    layout => calculateHeaderScore(layout.headers),
  );
  if (
    namedLayout &&
    calculateHeaderScore(namedLayout.headers) >= MIN_HEADER_SCORE
  ) {
    return namedLayout;
  }
  const sample = findMaximum(samples, ({records}) =>
    records.reduce((sum, cells) => sum + Math.min(cells.length - 1, 2), 0),
  );
  return sample && findLayoutByShape(sample.delimiter, sample.records);
}

export function isNumericCell(cell: string): boolean {
  return /^\d+(-\d+|\.0)?$/.test(cell);
}

function calculateHeaderScore(cells: string[]): number {
  const knownColumns = new Set(cells.flatMap(cell => findColumn(cell) ?? []));
  return knownColumns.size - cells.filter(isNumericCell).length;
}

/** The table starts at the first record that fills most columns. A number in it makes it a card, not a header. */
function findLayoutByShape(
  delimiter: string,
  records: string[][],
): Layout | undefined {
  const valueCounts = records.map(cells => cells.filter(Boolean).length);
  const maxValueCount = Math.max(...valueCounts);
  const startIndex = valueCounts.findIndex(count => count > maxValueCount / 2);
  const cells = records[startIndex];
  if (!cells) {
    return undefined;
  }
  if (!cells.some(isNumericCell)) {
    return {delimiter, headerRowNumber: startIndex + 1, headers: cells};
  }
  return {
    delimiter,
    headerRowNumber: records.findIndex(record => record.some(isNumericCell)),
    headers: cells.map(() => ''),
  };
}

/** Returns the first of the items with the highest score. */
function findMaximum<Item>(
  items: Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}
