import {buffer} from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import {describe, expect, it} from 'vitest';
import {createLineDrawer} from '../../src/reports/rendering/pdfLineDrawer.js';
import {readPdfPages} from './fileReaders.js';

const CACHE_FILLING_TEXT = Array.from(
  {length: 5000},
  (_, index) => `word${index}`,
).join(' ');

/** Fills the layout cache on the first page, and returns the text of a second page with `text`. */
async function drawAfterFullCache(text: string) {
  const pdf = new PDFDocument();
  const drawLine = createLineDrawer(pdf);
  drawLine(CACHE_FILLING_TEXT, 0, 0);
  pdf.addPage();
  drawLine(text, 50, 50);
  pdf.end();
  return (await readPdfPages(await buffer(pdf)))[1];
}

describe('createLineDrawer with a full cache', () => {
  it.each([
    ['cached words', 'word1 word2'],
    ['a new word', 'word1 other'],
    ['a date and time', '2026-07-01 09:30:15'],
    ['a card number', '0012345'],
  ])('prints %s without gaps or losses', async (_, text) => {
    expect(await drawAfterFullCache(text)).toBe(text);
  });
});
