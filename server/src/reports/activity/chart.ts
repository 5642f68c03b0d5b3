import {DateTime} from 'luxon';
import {
  createTextMeasurer,
  TEXT_STYLES,
  type Pdf,
} from '../rendering/pdfStyle.js';
import type {ReportText} from '../text/index.js';
import {
  drawFittedLine,
  drawRule,
  SECTION_STYLE,
  TITLE_HEIGHT,
  type Box,
} from './pageParts.js';
import type {ActivityStatistics} from './statistics.js';

/** They differ in lightness, so a grayscale print keeps them apart. */
const WORKING_HOURS_COLOR = '#6d51e6';
const AFTER_HOURS_COLOR = '#f5b544';
const MAX_STEP_COUNT = 4;
const MAX_BAR_WIDTH = 44;
const LABEL_HEIGHT = 12;
const DATE_LABEL_WIDTH = 52;
const VALUE_LABEL_GAP = 4;
const VALUE_STYLE = {...TEXT_STYLES.label, size: 6};

/** Returns the gridline values from 0 to at least `maxValue`, in steps of 1, 2 or 5 times a power of ten. */
export function listAxisValues(maxValue: number): number[] {
  const minStep = Math.max(maxValue / MAX_STEP_COUNT, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step =
    magnitude * ([1, 2, 5].find(factor => factor * magnitude >= minStep) ?? 10);
  const stepCount = Math.max(Math.ceil(maxValue / step), 1);
  return Array.from({length: stepCount + 1}, (_, index) => index * step);
}

/** Draws a bar per day, with its after-hours entries on top. */
export function drawEntryChart(
  pdf: Pdf,
  days: ActivityStatistics['days'],
  text: ReportText,
  box: Box,
) {
  drawFittedLine(pdf, text.activity.sections.days, SECTION_STYLE, box);
  drawLegend(pdf, text, box);

  const maxCount = Math.max(0, ...days.map(day => day.entryCount));
  const axisValues = listAxisValues(maxCount);
  const axisMax = Math.max(...axisValues);
  const formatCount = (count: number) => count.toLocaleString(text.locale);
  const axisWidth =
    createTextMeasurer(pdf, TEXT_STYLES.label)(formatCount(axisMax)) + 1;
  const plotLeft = box.left + axisWidth + 5;
  const plotWidth = box.left + box.width - plotLeft;
  const plotHeight = box.height - TITLE_HEIGHT - 2 * LABEL_HEIGHT;
  const baseline = box.top + box.height - LABEL_HEIGHT;
  const getTop = (count: number) => baseline - (count / axisMax) * plotHeight;

  for (const value of axisValues) {
    drawRule(pdf, plotLeft, getTop(value), plotWidth);
    const labelBox = {left: box.left, top: getTop(value) - 4, width: axisWidth};
    drawFittedLine(
      pdf,
      formatCount(value),
      TEXT_STYLES.label,
      labelBox,
      'right',
    );
  }

  const slotWidth = plotWidth / days.length;
  const barWidth = Math.min(slotWidth * 0.72, MAX_BAR_WIDTH);
  const hasValueLabels =
    createTextMeasurer(pdf, VALUE_STYLE)(formatCount(maxCount)) <
    slotWidth - VALUE_LABEL_GAP;
  // Whole weeks apart, so that all labels have the same weekday.
  const labelInterval =
    slotWidth >= DATE_LABEL_WIDTH
      ? 1
      : 7 * Math.ceil(DATE_LABEL_WIDTH / slotWidth / 7);

  for (const [index, {date, entryCount, afterHoursCount}] of days.entries()) {
    const center = plotLeft + (index + 0.5) * slotWidth;
    const createLabelBox = (top: number, width: number) => ({
      left: center - width / 2,
      top,
      width,
    });
    const barLeft = center - barWidth / 2;
    const top = getTop(entryCount);
    const workingHoursTop = getTop(entryCount - afterHoursCount);
    if (top < workingHoursTop) {
      pdf
        .rect(barLeft, top, barWidth, workingHoursTop - top)
        .fill(AFTER_HOURS_COLOR);
    }
    if (workingHoursTop < baseline) {
      pdf
        .rect(barLeft, workingHoursTop, barWidth, baseline - workingHoursTop)
        .fill(WORKING_HOURS_COLOR);
    }
    if (hasValueLabels) {
      drawFittedLine(
        pdf,
        formatCount(entryCount),
        VALUE_STYLE,
        createLabelBox(top - 8, slotWidth),
        'center',
      );
    }
    if (index % labelInterval === 0) {
      const label = DateTime.fromISO(date, {locale: text.locale}).toFormat(
        'ccc d LLL',
      );
      drawFittedLine(
        pdf,
        label,
        TEXT_STYLES.label,
        createLabelBox(baseline + 4, DATE_LABEL_WIDTH),
        'center',
      );
    }
  }
}

function drawLegend(pdf: Pdf, {activity}: ReportText, box: Box) {
  const measureLabel = createTextMeasurer(pdf, TEXT_STYLES.label);
  const top = box.top + 2;
  let right = box.left + box.width;
  for (const {label, color} of [
    {label: activity.columns.afterHoursCount, color: AFTER_HOURS_COLOR},
    {label: activity.workingHours, color: WORKING_HOURS_COLOR},
  ]) {
    const width = measureLabel(label);
    const left = right - width;
    drawFittedLine(pdf, label, TEXT_STYLES.label, {left, top, width});
    pdf.roundedRect(left - 11, top + 1, 7, 7, 1.5).fill(color);
    right = left - 24;
  }
}
