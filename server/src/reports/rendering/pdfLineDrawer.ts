/**
 * pdfkit caches the layout of every distinct word, at about 3 kB each, until the document ends.
 * Without the cache (`fontLayoutCache: false`) it lays out each text three times, so the cache is bounded here instead.
 */

export type DrawLine = (text: string, left: number, top: number) => void;

const MAX_CACHED_WORD_COUNT = 5000;
/** A card number, or a date and time. */
const NUMERIC_TEXT = /^[\d :-]+$/;
/** A date with its hour, or three characters. Few of these are distinct, and digits have no kerning or ligatures to lose. */
const NUMERIC_SEGMENT = /.{10} \d\d:|.{1,3}/g;

export function createLineDrawer(pdf: PDFKit.PDFDocument): DrawLine {
  const cachedWords = new Set<string>();

  /** Returns false when `text` has a new word and the cache is full. */
  function reserveCacheEntries(text: string): boolean {
    const words = text.split(' ');
    if (cachedWords.size < MAX_CACHED_WORD_COUNT) {
      words.forEach(word => cachedWords.add(word));
    }
    return words.every(word => cachedWords.has(word));
  }

  return (text, left, top) => {
    if (NUMERIC_TEXT.test(text)) {
      let segmentLeft = left;
      for (const segment of text.match(NUMERIC_SEGMENT) ?? []) {
        segmentLeft = pdf.text(segment, segmentLeft, top, {lineBreak: false}).x;
      }
    } else {
      // A text with a `features` list bypasses the cache.
      const features = reserveCacheEntries(text) ? undefined : [];
      pdf.text(text, left, top, {lineBreak: false, features});
    }
  };
}
