import {createRequire} from 'node:module';
import {pipeline} from 'node:stream/promises';
import {setImmediate} from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import {
  distributeColumnWidths,
  getRowHeight,
  LINE_HEIGHT,
  paginateRows,
  ROW_PADDING,
  wrapText,
  type MeasureText,
  type WrappedRow,
} from './pdfLayout.js';
import {createLineDrawer, type DrawLine} from './pdfLineDrawer.js';
import type {
  ReportDocument,
  ReportRow,
  ReportWriter,
} from './reportDocument.js';

type Pdf = PDFKit.PDFDocument;
type TextStyle = {font: 'regular' | 'bold'; size: number; color: string};

const {resolve} = createRequire(import.meta.url);
const REGULAR_FONT_PATH = resolve(
  'dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf',
);
const BOLD_FONT_PATH = resolve(
  'dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf',
);

// A4 landscape, in points.
const PAGE_WIDTH = 842;
const PAGE_HEIGHT = 595;
const MARGIN = 36;
const TABLE_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const TABLE_BOTTOM = PAGE_HEIGHT - MARGIN - 12;
const CELL_PADDING = 6;
const FACT_GAP = 24;
const LOGO_SIZE = 34;
const PAGE_NUMBER_WIDTH = 90;

const ACCENT_COLOR = '#6d51e6';
const HEADER_FILL_COLOR = '#ece8fd';
const STRIPE_FILL_COLOR = '#f6f7fa';
const TEXT_STYLES = {
  title: {font: 'bold', size: 18, color: '#12151d'},
  fact: {font: 'regular', size: 9, color: '#12151d'},
  label: {font: 'regular', size: 7.5, color: '#5b6475'},
  header: {font: 'bold', size: 8, color: '#2f2178'},
  cell: {font: 'regular', size: 8, color: '#12151d'},
} satisfies Record<string, TextStyle>;

/** Holds all rows, which the PDF row limit bounds, because "Page 1 of 40" needs the page count first. */
export const writePdf: ReportWriter = async (document, output) => {
  const rows: ReportRow[] = [];
  for await (const batch of document.rowBatches) {
    rows.push(...batch);
  }
  const pdf = new PDFDocument({
    size: [PAGE_WIDTH, PAGE_HEIGHT],
    margin: 0,
    font: REGULAR_FONT_PATH,
    lang: document.text.locale,
    info: {Title: document.summary.title, Creator: 'Lintel'},
  });
  pdf.registerFont('regular', REGULAR_FONT_PATH);
  pdf.registerFont('bold', BOLD_FONT_PATH);
  await Promise.all([pipeline(pdf, output), drawPages(pdf, document, rows)]);
};

async function drawPages(
  pdf: Pdf,
  document: ReportDocument,
  rows: ReportRow[],
) {
  const firstTableTop = drawHeading(pdf, document, rows.length);
  const {columnWidths, headerRow, bodyRows} = layOutTable(pdf, document, rows);
  const bodyBottom = TABLE_BOTTOM - getRowHeight(headerRow);
  const pages = paginateRows(
    bodyRows,
    bodyBottom - firstTableTop,
    bodyBottom - MARGIN,
  );

  const drawCellLine = createLineDrawer(pdf);

  for (const [pageIndex, pageRows] of pages.entries()) {
    if (pageIndex > 0) {
      pdf.addPage();
    }
    let top = pageIndex === 0 ? firstTableTop : MARGIN;
    for (const [rowIndex, row] of [headerRow, ...pageRows].entries()) {
      drawRow(pdf, drawCellLine, row, rowIndex, columnWidths, top);
      top += getRowHeight(row);
    }
    if (rows.length === 0) {
      applyTextStyle(pdf, TEXT_STYLES.fact);
      pdf.text(document.text.noRows, MARGIN, top + 32, {
        width: TABLE_WIDTH,
        align: 'center',
      });
    }
    drawFooter(pdf, document, pageIndex + 1, pages.length);
    // Lets the finished page flow to the output instead of accumulating.
    await setImmediate();
  }
  pdf.end();
}

function applyTextStyle(pdf: Pdf, {font, size, color}: TextStyle) {
  pdf.font(font).fontSize(size).fillColor(color);
}

function drawLine(pdf: Pdf, text: string, left: number, top: number) {
  pdf.text(text, left, top, {lineBreak: false});
}

/** Sums cached character widths. Shaping each cell would double the time, for a difference of kerning only. */
function createTextMeasurer(pdf: Pdf, {font, size}: TextStyle): MeasureText {
  const widthByCharacter = new Map<string, number>();
  return text => {
    let textWidth = 0;
    for (const character of text) {
      const width =
        widthByCharacter.get(character) ??
        pdf.font(font).fontSize(size).widthOfString(character);
      widthByCharacter.set(character, width);
      textWidth += width;
    }
    return textWidth;
  };
}

function layOutTable(pdf: Pdf, {columns}: ReportDocument, rows: ReportRow[]) {
  const measureHeader = createTextMeasurer(pdf, TEXT_STYLES.header);
  const measureCell = createTextMeasurer(pdf, TEXT_STYLES.cell);
  const contentWidths = columns.map(({header}, index) =>
    rows.reduce(
      (width, row) => Math.max(width, measureCell(row[index] ?? '')),
      measureHeader(header),
    ),
  );
  const columnWidths = distributeColumnWidths(
    contentWidths,
    TABLE_WIDTH - columns.length * 2 * CELL_PADDING,
  );
  const wrapRow = (row: ReportRow, measureText: MeasureText) =>
    columnWidths.map((width, index) =>
      wrapText(row[index] ?? '', width, measureText),
    );

  return {
    columnWidths,
    headerRow: wrapRow(
      columns.map(column => column.header),
      measureHeader,
    ),
    bodyRows: rows.map(row => wrapRow(row, measureCell)),
  };
}

/** Row 0 is the header. */
function drawRow(
  pdf: Pdf,
  drawCellLine: DrawLine,
  row: WrappedRow,
  rowIndex: number,
  columnWidths: number[],
  top: number,
) {
  const isHeader = rowIndex === 0;
  if (rowIndex % 2 === 0) {
    pdf
      .rect(MARGIN, top, TABLE_WIDTH, getRowHeight(row))
      .fill(isHeader ? HEADER_FILL_COLOR : STRIPE_FILL_COLOR);
  }
  applyTextStyle(pdf, isHeader ? TEXT_STYLES.header : TEXT_STYLES.cell);
  let left = MARGIN + CELL_PADDING;
  for (const [columnIndex, width] of columnWidths.entries()) {
    row[columnIndex]?.forEach((line, lineIndex) =>
      drawCellLine(line, left, top + ROW_PADDING + lineIndex * LINE_HEIGHT),
    );
    left += width + 2 * CELL_PADDING;
  }
}

/** Returns the top of the table below the heading. */
function drawHeading(
  pdf: Pdf,
  {summary, text}: ReportDocument,
  rowCount: number,
): number {
  drawLogo(pdf);
  const titleLeft = MARGIN + LOGO_SIZE + 12;
  applyTextStyle(pdf, {...TEXT_STYLES.header, color: ACCENT_COLOR});
  drawLine(pdf, 'Lintel', titleLeft, MARGIN + 1);
  applyTextStyle(pdf, TEXT_STYLES.title);
  drawLine(pdf, summary.title, titleLeft, MARGIN + 12);

  const facts = [
    ...summary.facts,
    {label: text.facts.rowCount, value: rowCount.toLocaleString(text.locale)},
  ];
  const measureFact = createTextMeasurer(pdf, TEXT_STYLES.fact);
  const factWidths = distributeColumnWidths(
    facts.map(({label, value}) =>
      Math.max(measureFact(label), measureFact(value)),
    ),
    TABLE_WIDTH - (facts.length - 1) * FACT_GAP,
  );
  const factTop = MARGIN + LOGO_SIZE + 16;
  let left = MARGIN;
  let bottom = factTop;
  for (const [index, {label, value}] of facts.entries()) {
    const width = (factWidths[index] ?? 0) + FACT_GAP;
    applyTextStyle(pdf, TEXT_STYLES.label);
    drawLine(pdf, label, left, factTop);
    applyTextStyle(pdf, TEXT_STYLES.fact);
    pdf.text(value, left, factTop + 12, {
      width: width - FACT_GAP / 2,
      height: 120,
      ellipsis: true,
    });
    bottom = Math.max(bottom, pdf.y);
    left += width;
  }
  return bottom + 16;
}

/** The shapes of the app's logo.svg, in its 64-unit coordinates. */
function drawLogo(pdf: Pdf) {
  pdf
    .save()
    .translate(MARGIN, MARGIN)
    .scale(LOGO_SIZE / 64);
  pdf.roundedRect(0, 0, 64, 64, 17).fill(ACCENT_COLOR);
  pdf.roundedRect(13, 15, 38, 8, 2.5).fill('#ffffff');
  pdf
    .roundedRect(18, 26, 7, 24, 2)
    .roundedRect(39, 26, 7, 24, 2)
    .fill('#cbbfff');
  pdf.restore();
}

function drawFooter(
  pdf: Pdf,
  {summary, text, timeZone}: ReportDocument,
  pageNumber: number,
  pageCount: number,
) {
  const top = PAGE_HEIGHT - MARGIN;
  applyTextStyle(pdf, TEXT_STYLES.label);
  const details = [
    summary.title,
    summary.period,
    timeZone,
    ...summary.scopeNames,
  ];
  pdf.text(details.join(' · '), MARGIN, top, {
    width: TABLE_WIDTH - PAGE_NUMBER_WIDTH,
    height: LINE_HEIGHT,
    ellipsis: true,
  });
  pdf.text(text.formatPageNumber(pageNumber, pageCount), MARGIN, top, {
    width: TABLE_WIDTH,
    align: 'right',
  });
}
