import {createRequire} from 'node:module';
import {pipeline} from 'node:stream/promises';
import {setImmediate} from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import {drawFooter, drawHeading} from './pdfHeading.js';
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
import {
  applyTextStyle,
  createTextMeasurer,
  drawLine,
  MARGIN,
  PAGE_HEIGHT,
  PAGE_WIDTH,
  TABLE_WIDTH,
  TEXT_STYLES,
  type Pdf,
} from './pdfStyle.js';
import type {
  ReportDocument,
  ReportRow,
  ReportWriter,
} from './reportDocument.js';

const {resolve} = createRequire(import.meta.url);
const REGULAR_FONT_PATH = resolve(
  'dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf',
);
const BOLD_FONT_PATH = resolve(
  'dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf',
);

const TABLE_BOTTOM = PAGE_HEIGHT - MARGIN - 12;
const CELL_PADDING = 6;
const HEADER_FILL_COLOR = '#ece8fd';
const STRIPE_FILL_COLOR = '#f6f7fa';

/** Holds all rows, which the PDF row limit bounds, because "Page 1 of 40" needs the page count first. */
export const writePdf: ReportWriter = async (document, output) => {
  const rows: ReportRow[] = [];
  for await (const batch of document.rowBatches) {
    rows.push(...batch);
  }
  const pdf = createPdf(document);
  await Promise.all([pipeline(pdf, output), drawPages(pdf, document, rows)]);
};

export function createPdf(document: ReportDocument): Pdf {
  const pdf = new PDFDocument({
    size: [PAGE_WIDTH, PAGE_HEIGHT],
    margin: 0,
    font: REGULAR_FONT_PATH,
    lang: document.text.locale,
    info: {Title: document.summary.title, Creator: 'Lintel'},
  });
  pdf.registerFont('regular', REGULAR_FONT_PATH);
  pdf.registerFont('bold', BOLD_FONT_PATH);
  return pdf;
}

async function drawPages(
  pdf: Pdf,
  document: ReportDocument,
  rows: ReportRow[],
) {
  const firstTableTop = drawHeading(pdf, document, rows.length);
  const {columnWidths, headerRow, wrapBodyRows} = layOutTable(
    pdf,
    document,
    rows,
  );
  const bodyBottom = TABLE_BOTTOM - getRowHeight(headerRow);
  // The rows are wrapped twice, because holding every wrapped row takes more memory than the rows themselves.
  const generatePages = () =>
    paginateRows(
      wrapBodyRows(),
      bodyBottom - firstTableTop,
      bodyBottom - MARGIN,
    );
  const pageCount = Array.from(generatePages(), () => null).length;

  let pageNumber = 0;
  for (const pageRows of generatePages()) {
    pageNumber += 1;
    if (pageNumber > 1) {
      pdf.addPage();
    }
    let top = pageNumber === 1 ? firstTableTop : MARGIN;
    for (const [rowIndex, row] of [headerRow, ...pageRows].entries()) {
      drawRow(pdf, row, rowIndex, columnWidths, top);
      top += getRowHeight(row);
    }
    if (rows.length === 0) {
      applyTextStyle(pdf, TEXT_STYLES.field);
      pdf.text(document.text.noRows, MARGIN, top + 32, {
        width: TABLE_WIDTH,
        align: 'center',
      });
    }
    drawFooter(pdf, document, pageNumber, pageCount);
    // Lets the finished page flow to the output instead of accumulating.
    await setImmediate();
  }
  pdf.end();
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
    *wrapBodyRows() {
      for (const row of rows) {
        yield wrapRow(row, measureCell);
      }
    },
  };
}

/** Row 0 is the header. */
function drawRow(
  pdf: Pdf,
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
      drawLine(pdf, line, left, top + ROW_PADDING + lineIndex * LINE_HEIGHT),
    );
    left += width + 2 * CELL_PADDING;
  }
}
