/** Table layout for the PDF writer. All lengths are in points. */

export type MeasureText = (text: string) => number;

/** The lines of each cell. */
export type WrappedRow = string[][];

export const LINE_HEIGHT = 10.5;
export const ROW_PADDING = 3.5;

const GRAPHEME_SEGMENTER = new Intl.Segmenter();

/**
 * Gives each column its content width where all fit. Otherwise narrow columns
 * keep theirs and the wide ones share the rest equally.
 */
export function distributeColumnWidths(
  contentWidths: number[],
  tableWidth: number,
): number[] {
  const sortedWidths = contentWidths.toSorted((left, right) => left - right);
  let remainingWidth = tableWidth;
  for (const [index, width] of sortedWidths.entries()) {
    const maxWidth = remainingWidth / (sortedWidths.length - index);
    if (width > maxWidth) {
      return contentWidths.map(value => Math.min(value, maxWidth));
    }
    remainingWidth -= width;
  }
  return contentWidths.map(
    width => width + remainingWidth / contentWidths.length,
  );
}

/** Breaks at line ends and spaces, and inside a word that is wider than `maxWidth`. */
export function wrapText(
  text: string,
  maxWidth: number,
  measureText: MeasureText,
): string[] {
  return text.split(/\r\n?|\n/).flatMap(paragraph => {
    if (measureText(paragraph) <= maxWidth) {
      return [paragraph];
    }
    const segments = paragraph
      .split(/(?<= )/)
      .flatMap(word =>
        measureText(word) > maxWidth ? splitIntoGraphemes(word) : [word],
      );
    const lines: string[] = [];
    let line = '';
    for (const segment of segments) {
      if (line && measureText((line + segment).trimEnd()) > maxWidth) {
        lines.push(line.trimEnd());
        line = '';
      }
      line += segment;
    }
    return [...lines, line];
  });
}

/** A mark must stay on the line of its letter. */
function splitIntoGraphemes(word: string): string[] {
  return Array.from(GRAPHEME_SEGMENTER.segment(word), ({segment}) => segment);
}

/** Keeps the first `maxLineCount` lines of `wrapText`, and marks a loss with an ellipsis. */
export function wrapAndTruncateText(
  text: string,
  maxWidth: number,
  maxLineCount: number,
  measureText: MeasureText,
): string[] {
  const lines = wrapText(text, maxWidth, measureText);
  return lines.length > maxLineCount
    ? [...lines.slice(0, maxLineCount - 1), `${lines[maxLineCount - 1]}…`]
    : lines;
}

export function getRowHeight(row: WrappedRow): number {
  return getLineCount(row) * LINE_HEIGHT + 2 * ROW_PADDING;
}

function getLineCount(row: WrappedRow): number {
  return Math.max(...row.map(lines => lines.length));
}

/** Yields at least one page. A row is split only when no page could hold it whole. */
export function* paginateRows(
  rows: Iterable<WrappedRow>,
  firstPageHeight: number,
  pageHeight: number,
): Generator<WrappedRow[]> {
  const maxLineCount = Math.max(
    1,
    Math.floor((firstPageHeight - 2 * ROW_PADDING) / LINE_HEIGHT),
  );
  let page: WrappedRow[] = [];
  let remainingHeight = firstPageHeight;
  for (const row of rows) {
    for (const part of splitRow(row, maxLineCount)) {
      const partHeight = getRowHeight(part);
      if (partHeight > remainingHeight) {
        yield page;
        page = [];
        remainingHeight = pageHeight;
      }
      page.push(part);
      remainingHeight -= partHeight;
    }
  }
  yield page;
}

function splitRow(row: WrappedRow, maxLineCount: number): WrappedRow[] {
  const partCount = Math.ceil(getLineCount(row) / maxLineCount);
  if (partCount === 1) {
    return [row];
  }
  return Array.from({length: partCount}, (_, index) =>
    row.map(lines =>
      lines.slice(index * maxLineCount, (index + 1) * maxLineCount),
    ),
  );
}
