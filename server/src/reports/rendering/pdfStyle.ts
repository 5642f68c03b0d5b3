import {findFallbackWidth} from './pdfFonts.js';
import type {MeasureText} from './pdfLayout.js';
import {
  createLineDrawer,
  type DrawLine,
  type Typeface,
} from './pdfLineDrawer.js';

export type Pdf = PDFKit.PDFDocument;
export type TextStyle = Typeface & {color: string};

// A4 landscape, in points.
export const PAGE_WIDTH = 842;
export const PAGE_HEIGHT = 595;
export const MARGIN = 36;
export const TABLE_WIDTH = PAGE_WIDTH - 2 * MARGIN;

export const TEXT_STYLES = {
  title: {font: 'bold', size: 18, color: '#12151d'},
  scope: {font: 'bold', size: 12, color: '#12151d'},
  field: {font: 'regular', size: 9, color: '#12151d'},
  label: {font: 'regular', size: 7.5, color: '#5b6475'},
  header: {font: 'bold', size: 8, color: '#2f2178'},
  cell: {font: 'regular', size: 8, color: '#12151d'},
} satisfies Record<string, TextStyle>;

const statesByPdf = new WeakMap<Pdf, {style: TextStyle; drawText: DrawLine}>();

export function applyTextStyle(pdf: Pdf, style: TextStyle) {
  pdf.font(style.font).fontSize(style.size).fillColor(style.color);
  const drawText = statesByPdf.get(pdf)?.drawText ?? createLineDrawer(pdf);
  statesByPdf.set(pdf, {style, drawText});
}

/** Draws text of any script in the last applied style. `pdf.text` has neither fallback fonts nor bidirectional order. */
export function drawLine(pdf: Pdf, text: string, left: number, top: number) {
  const state = statesByPdf.get(pdf);
  if (!state) {
    throw new Error('drawLine was called before applyTextStyle');
  }
  state.drawText(text, left, top, state.style);
}

/** Sums cached character widths. Shaping each cell would double the time, for a difference of kerning and joined forms only. */
export function createTextMeasurer(
  pdf: Pdf,
  {font, size}: TextStyle,
): MeasureText {
  const widthByCharacter = new Map<string, number>();

  function measureCharacter(character: string): number {
    const fallbackWidth = findFallbackWidth(character, font);
    if (fallbackWidth !== undefined) {
      return fallbackWidth * size;
    }
    const width = pdf.font(font).fontSize(size).widthOfString(character);
    const currentStyle = statesByPdf.get(pdf)?.style;
    if (currentStyle) {
      pdf.font(currentStyle.font).fontSize(currentStyle.size);
    }
    return width;
  }

  return text => {
    let textWidth = 0;
    for (const character of text) {
      const width =
        widthByCharacter.get(character) ?? measureCharacter(character);
      widthByCharacter.set(character, width);
      textWidth += width;
    }
    return textWidth;
  };
}
