import type {Writable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {drawFooter, drawHeading} from '../rendering/pdfHeading.js';
import {wrapAndTruncateText} from '../rendering/pdfLayout.js';
import {
  applyTextStyle,
  createTextMeasurer,
  drawLine,
  MARGIN,
  PAGE_HEIGHT,
  TABLE_WIDTH,
  TEXT_STYLES,
  type Pdf,
} from '../rendering/pdfStyle.js';
import {createPdf} from '../rendering/pdfWriter.js';
import type {ReportDocument} from '../rendering/reportDocument.js';
import type {ReportSummaryField} from '../summary.js';
import {drawEntryChart} from './chart.js';
import {createTables, listTiles} from './pageContent.js';
import {drawTable, drawTile} from './pageParts.js';
import type {ActivityStatistics} from './statistics.js';

const TILE_HEIGHT = 57;
const TILE_GAP = 8;
const ROW_GAP = 16;
const COLUMN_GAP = 24;
const SIDE_WIDTH = 184;
const DENIAL_WIDTH = 150;
const MAX_NOTE_LINE_COUNT = 6;
const NOTE_LINE_HEIGHT = 10;
const CONTENT_BOTTOM = PAGE_HEIGHT - MARGIN - 8;

/** Writes the summary as one page. The chart and the tables share the height that the heading and the notes leave. */
export async function writeActivityPage(
  document: ReportDocument,
  statistics: ActivityStatistics,
  notes: ReportSummaryField[],
  output: Writable,
): Promise<void> {
  const {text} = document;
  const pdf = createPdf(document);
  const tileTop = drawHeading(pdf, document) - 4;
  const tiles = listTiles(statistics, text);
  const tileSpacing = (TABLE_WIDTH + TILE_GAP) / tiles.length;
  tiles.forEach((tile, index) =>
    drawTile(pdf, tile, {
      left: MARGIN + index * tileSpacing,
      top: tileTop,
      width: tileSpacing - TILE_GAP,
      height: TILE_HEIGHT,
    }),
  );

  const top = tileTop + TILE_HEIGHT + ROW_GAP;
  const height = (drawNotes(pdf, notes) - top - ROW_GAP) / 2;
  const upperRow = {top, height};
  const lowerRow = {top: top + height + ROW_GAP, height};
  const mainWidth = TABLE_WIDTH - SIDE_WIDTH - COLUMN_GAP;
  const sideColumn = {left: MARGIN + mainWidth + COLUMN_GAP, width: SIDE_WIDTH};
  const tables = createTables(statistics, text);

  drawEntryChart(pdf, statistics.days, text, {
    ...upperRow,
    left: MARGIN,
    width: mainWidth,
  });
  drawTable(pdf, tables.afterHoursDoors, {...upperRow, ...sideColumn});
  drawTable(pdf, tables.denials, {
    ...lowerRow,
    left: MARGIN,
    width: DENIAL_WIDTH,
  });
  drawTable(pdf, tables.alarms, {
    ...lowerRow,
    left: MARGIN + DENIAL_WIDTH + COLUMN_GAP,
    width: mainWidth - DENIAL_WIDTH - COLUMN_GAP,
  });
  drawTable(pdf, tables.outages, {...lowerRow, ...sideColumn});
  drawFooter(pdf, document, 1, 1);
  pdf.end();
  await pipeline(pdf, output);
}

/** Draws `notes` as one paragraph above the footer, and returns its top. */
function drawNotes(pdf: Pdf, notes: ReportSummaryField[]): number {
  const lines = wrapAndTruncateText(
    notes.map(({label, value}) => `${label}: ${value}`).join(' · '),
    TABLE_WIDTH,
    MAX_NOTE_LINE_COUNT,
    createTextMeasurer(pdf, TEXT_STYLES.label),
  );
  const top = CONTENT_BOTTOM - lines.length * NOTE_LINE_HEIGHT;
  applyTextStyle(pdf, TEXT_STYLES.label);
  lines.forEach((line, index) =>
    drawLine(pdf, line, MARGIN, top + index * NOTE_LINE_HEIGHT),
  );
  return top;
}
