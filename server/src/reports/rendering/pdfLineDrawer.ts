/**
 * pdfkit caches the layout of every distinct word, at about 3 kB each, until the document ends.
 * Without the cache (`fontLayoutCache: false`) it lays out each text three times, so the cache is bounded here instead.
 */
import {
  COMPLEX_TEXT_PATTERN,
  loadFallbackFont,
  type FontWeight,
} from './pdfFonts.js';
import {isRightToLeftFamily, splitIntoRuns} from './pdfTextRuns.js';

/** `font` is also the registered name of DejaVu Sans in that weight. */
export type Typeface = {font: FontWeight; size: number};

/** `typeface` must be the document's current one. */
export type DrawLine = (
  text: string,
  left: number,
  top: number,
  typeface: Typeface,
) => void;

const MAX_CACHED_WORD_COUNT = 5000;
/** A card number, or a date and time. */
const NUMERIC_TEXT = /^[\d :-]+$/;
/** A date with its hour, or three characters. Few of these are distinct, and digits have no kerning or ligatures to lose. */
const NUMERIC_SEGMENT = /.{10} \d\d:|.{1,3}/g;
/** Of DejaVu Sans, in ems. Every font of a line shares the baseline that it gives. */
const ASCENT = 0.928;
const TEXT_OPTIONS = {lineBreak: false, baseline: 'alphabetic'} as const;

export function createLineDrawer(pdf: PDFKit.PDFDocument): DrawLine {
  const cachedWords = new Set<string>();

  /** Returns false when `text` has a new word and the cache is full. */
  function reserveCacheEntries(text: string): boolean {
    const words = text.split(' ').filter(Boolean);
    if (cachedWords.size < MAX_CACHED_WORD_COUNT) {
      words.forEach(word => cachedWords.add(word));
    }
    return words.every(word => cachedWords.has(word));
  }

  /** Returns the right edge of `text`. */
  function drawText(text: string, left: number, baseline: number): number {
    // A text with a `features` list bypasses the cache.
    const features = reserveCacheEntries(text) ? undefined : [];
    return pdf.text(text, left, baseline, {...TEXT_OPTIONS, features}).x;
  }

  /** With its cache, pdfkit reverses each word together with the following space, and keeps the order of the words. */
  function drawRightToLeftText(text: string, left: number, baseline: number) {
    if (!reserveCacheEntries(text)) {
      return drawText(text, left, baseline);
    }
    const reorderedText = `${text.split(' ').reverse().join(' ')} `;
    return drawText(reorderedText, left - pdf.widthOfString(' '), baseline);
  }

  function drawRuns(
    line: string,
    left: number,
    baseline: number,
    weight: FontWeight,
  ) {
    let runLeft = left;
    for (const {text, family} of splitIntoRuns(line.normalize())) {
      pdf.font(family ? loadFallbackFont(family, weight).file : weight);
      runLeft = isRightToLeftFamily(family)
        ? drawRightToLeftText(text, runLeft, baseline)
        : drawText(text, runLeft, baseline);
    }
    pdf.font(weight);
  }

  return (text, left, top, {font, size}) => {
    const baseline = top + ASCENT * size;
    if (NUMERIC_TEXT.test(text)) {
      let segmentLeft = left;
      for (const segment of text.match(NUMERIC_SEGMENT) ?? []) {
        segmentLeft = pdf.text(segment, segmentLeft, baseline, TEXT_OPTIONS).x;
      }
    } else if (COMPLEX_TEXT_PATTERN.test(text)) {
      drawRuns(text, left, baseline, font);
    } else {
      drawText(text, left, baseline);
    }
  };
}
