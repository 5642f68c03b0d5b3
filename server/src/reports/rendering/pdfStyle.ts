import type {MeasureText} from './pdfLayout.js';

export type Pdf = PDFKit.PDFDocument;
export type TextStyle = {font: 'regular' | 'bold'; size: number; color: string};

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

export function applyTextStyle(pdf: Pdf, {font, size, color}: TextStyle) {
  pdf.font(font).fontSize(size).fillColor(color);
}

export function drawLine(pdf: Pdf, text: string, left: number, top: number) {
  pdf.text(text, left, top, {lineBreak: false});
}

/** Sums cached character widths. Shaping each cell would double the time, for a difference of kerning only. */
export function createTextMeasurer(
  pdf: Pdf,
  {font, size}: TextStyle,
): MeasureText {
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
