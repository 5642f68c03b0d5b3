/** The tiles and tables of the summary page. All lengths are in points. */
import {
  applyTextStyle,
  createTextMeasurer,
  drawLine,
  TEXT_STYLES,
  type Pdf,
  type TextStyle,
} from '../rendering/pdfStyle.js';

export type Box = {left: number; top: number; width: number; height: number};

export type Tile = {label: string; value: string; note: string};

export type Table = {
  title: string;
  /** The columns after the first, which has the names and takes the remaining width. */
  valueHeaders: string[];
  rows: string[][];
  emptyText: string;
  formatOverflow: (rowCount: number) => string;
};

const RULE_COLOR = '#dfe2ea';
export const TITLE_HEIGHT = 18;
export const SECTION_STYLE: TextStyle = {...TEXT_STYLES.scope, size: 9.5};

const TILE_COLOR = '#f4f2fe';
const TILE_PADDING = 9;
const ROW_HEIGHT = 14;
const COLUMN_GAP = 10;

/** Draws one line that ends in an ellipsis when `text` is wider than `width`. */
export function drawFittedLine(
  pdf: Pdf,
  text: string,
  style: TextStyle,
  {left, top, width}: Omit<Box, 'height'>,
  alignment: 'left' | 'center' | 'right' = 'left',
) {
  const measureText = createTextMeasurer(pdf, style);
  const graphemes = Array.from(
    new Intl.Segmenter().segment(text),
    ({segment}) => segment,
  );
  let line = text;
  while (measureText(line) > width && graphemes.pop()) {
    line = `${graphemes.join('').trimEnd()}…`;
  }
  const freeWidth = width - measureText(line);
  const indent = {left: 0, center: freeWidth / 2, right: freeWidth}[alignment];
  applyTextStyle(pdf, style);
  drawLine(pdf, line, left + indent, top);
}

export function drawRule(pdf: Pdf, left: number, top: number, width: number) {
  pdf.rect(left, top, width, 0.5).fill(RULE_COLOR);
}

export function drawTile(pdf: Pdf, {label, value, note}: Tile, box: Box) {
  pdf.roundedRect(box.left, box.top, box.width, box.height, 6).fill(TILE_COLOR);
  const drawTileLine = (text: string, style: TextStyle, offset: number) =>
    drawFittedLine(pdf, text, style, {
      left: box.left + TILE_PADDING,
      top: box.top + offset,
      width: box.width - 2 * TILE_PADDING,
    });
  drawTileLine(label, TEXT_STYLES.header, 8);
  drawTileLine(value, {...TEXT_STYLES.title, size: 17}, 19);
  drawTileLine(note, TEXT_STYLES.label, 41);
}

/** Replaces the rows that `box` cannot hold with their count. */
export function drawTable(pdf: Pdf, table: Table, box: Box) {
  const {rows, valueHeaders} = table;
  drawFittedLine(pdf, table.title, SECTION_STYLE, box);
  const headerTop = box.top + TITLE_HEIGHT;
  if (rows.length === 0) {
    drawFittedLine(pdf, table.emptyText, TEXT_STYLES.label, {
      ...box,
      top: headerTop,
    });
    return;
  }

  const maxRowCount = Math.floor((box.height - TITLE_HEIGHT) / ROW_HEIGHT) - 1;
  const shownRows =
    rows.length > maxRowCount ? rows.slice(0, maxRowCount - 1) : rows;
  const measureText = createTextMeasurer(pdf, TEXT_STYLES.cell);
  const valueWidths = valueHeaders.map(
    (header, index) =>
      COLUMN_GAP +
      Math.max(
        measureText(header),
        ...shownRows.map(row => measureText(row[index + 1] ?? '')),
      ),
  );
  const nameWidth = valueWidths.reduce(
    (rest, width) => rest - width,
    box.width,
  );

  let top = headerTop;
  for (const [rowIndex, row] of [
    ['', ...valueHeaders],
    ...shownRows,
  ].entries()) {
    const style = rowIndex === 0 ? TEXT_STYLES.label : TEXT_STYLES.cell;
    let left = box.left;
    for (const [index, width] of [nameWidth, ...valueWidths].entries()) {
      const alignment = index === 0 ? 'left' : 'right';
      drawFittedLine(
        pdf,
        row[index] ?? '',
        style,
        {left, top, width},
        alignment,
      );
      left += width;
    }
    top += ROW_HEIGHT;
    drawRule(pdf, box.left, top - 3, box.width);
  }
  if (shownRows.length < rows.length) {
    const overflowText = table.formatOverflow(rows.length - shownRows.length);
    drawFittedLine(pdf, overflowText, TEXT_STYLES.label, {...box, top});
  }
}
