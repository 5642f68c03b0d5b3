import type {ReportSummaryField} from '../summary.js';
import {distributeColumnWidths, wrapAndTruncateText} from './pdfLayout.js';
import {
  applyTextStyle,
  createTextMeasurer,
  drawLine,
  MARGIN,
  PAGE_HEIGHT,
  TABLE_WIDTH,
  TEXT_STYLES,
  type Pdf,
  type TextStyle,
} from './pdfStyle.js';
import type {ReportDocument} from './reportDocument.js';

const DETAIL_GAP = 24;
const LOGO_SIZE = 34;
const PAGE_NUMBER_WIDTH = 90;
const MAX_FIELD_LINE_COUNT = 10;
const FIELD_LINE_SPACING = 1.25;
const ACCENT_COLOR = '#6d51e6';

/** Returns the top of the table below the heading. */
export function drawHeading(
  pdf: Pdf,
  {summary, text}: ReportDocument,
  rowCount?: number,
): number {
  drawLogo(pdf);
  const titleLeft = MARGIN + LOGO_SIZE + 12;
  applyTextStyle(pdf, {...TEXT_STYLES.header, color: ACCENT_COLOR});
  drawLine(pdf, 'Lintel', titleLeft, MARGIN + 1);
  applyTextStyle(pdf, TEXT_STYLES.title);
  drawLine(pdf, summary.title, titleLeft, MARGIN + 12);

  const fields = [...summary.fields];
  if (rowCount !== undefined) {
    fields.push({
      label: text.summaryFields.rowCount,
      value: rowCount.toLocaleString(text.locale),
    });
  }
  let top = MARGIN + LOGO_SIZE + 16;
  if (summary.scope.length > 0) {
    top = drawFields(pdf, summary.scope, TEXT_STYLES.scope, top) + 10;
  }
  return drawFields(pdf, fields, TEXT_STYLES.field, top) + 16;
}

/** Draws labels over their values in one row, and returns its bottom. */
function drawFields(
  pdf: Pdf,
  fields: ReportSummaryField[],
  valueStyle: TextStyle,
  top: number,
): number {
  const measureField = createTextMeasurer(pdf, valueStyle);
  const factWidths = distributeColumnWidths(
    fields.map(({label, value}) =>
      Math.max(measureField(label), measureField(value)),
    ),
    TABLE_WIDTH - (fields.length - 1) * DETAIL_GAP,
  );
  let left = MARGIN;
  let bottom = top;
  for (const [index, {label, value}] of fields.entries()) {
    const width = (factWidths[index] ?? 0) + DETAIL_GAP;
    applyTextStyle(pdf, TEXT_STYLES.label);
    drawLine(pdf, label, left, top);
    applyTextStyle(pdf, valueStyle);
    let lineTop = top + 12;
    for (const line of wrapAndTruncateText(
      value,
      width - DETAIL_GAP / 2,
      MAX_FIELD_LINE_COUNT,
      measureField,
    )) {
      drawLine(pdf, line, left, lineTop);
      lineTop += valueStyle.size * FIELD_LINE_SPACING;
    }
    bottom = Math.max(bottom, lineTop);
    left += width;
  }
  return bottom;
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

export function drawFooter(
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
    ...summary.scope.map(({value}) => value),
  ];
  const [line = ''] = wrapAndTruncateText(
    // The left-to-right mark keeps two right-to-left names in their order.
    details.join(' \u200e· '),
    TABLE_WIDTH - PAGE_NUMBER_WIDTH,
    1,
    createTextMeasurer(pdf, TEXT_STYLES.label),
  );
  drawLine(pdf, line, MARGIN, top);
  pdf.text(text.formatPageNumber(pageNumber, pageCount), MARGIN, top, {
    width: TABLE_WIDTH,
    align: 'right',
  });
}
