import {buffer} from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import {describe, expect, it} from 'vitest';
import {createLineDrawer} from '../../src/reports/rendering/pdfLineDrawer.js';
import {splitIntoRuns} from '../../src/reports/rendering/pdfTextRuns.js';
import {readPdfPages} from './fileReaders.js';

const TYPEFACE = {font: 'regular', size: 12} as const;
const CACHE_FILLING_TEXT = Array.from(
  {length: 5000},
  (_, index) => `word${index}`,
).join(' ');

/** Fills the layout cache on the first page, and returns the text of a second page with `text`. */
async function drawAfterFullCache(text: string) {
  const pdf = new PDFDocument();
  pdf.registerFont('regular', 'Helvetica');
  const drawLine = createLineDrawer(pdf);
  drawLine(CACHE_FILLING_TEXT, 0, 0, TYPEFACE);
  pdf.addPage();
  drawLine(text, 50, 50, TYPEFACE);
  pdf.end();
  return (await readPdfPages(await buffer(pdf)))[1];
}

describe('createLineDrawer with a full cache', () => {
  it.each([
    ['cached words', 'word1 word2'],
    ['a new word', 'word1 other'],
    ['a date and time', '2026-07-01 09:30:15'],
    ['a card number', '0012345'],
    ['right-to-left words', 'עבד אללה'],
  ])('prints %s without gaps or losses', async (_, text) => {
    expect(await drawAfterFullCache(text)).toBe(text);
  });
});

describe('createLineDrawer with fallback fonts', () => {
  async function drawFile(text: string) {
    const pdf = new PDFDocument();
    pdf.registerFont('regular', 'Helvetica');
    createLineDrawer(pdf)(text, 50, 50, TYPEFACE);
    pdf.end();
    return buffer(pdf);
  }

  const listFallbackFamilies = (file: Buffer) => [
    ...new Set(file.toString('latin1').match(/(?<=(Noto|Plex)Sans)\w+/g)),
  ];

  it.each([
    ['عبد الله بن أحمد', 'Arabic'],
    ['דוד בן גוריון', 'Hebrew'],
    ['王小明', 'SC'],
    ['山田 さくら', 'JP'],
    ['𠮷', 'JP'],
    ['김민준', 'KR'],
    ['สมชาย', 'Thai'],
    ['राम', 'Devanagari'],
  ])('prints %s in the %s font alone', async (name, family) => {
    const file = await drawFile(name);

    expect(await readPdfPages(file)).toEqual([name]);
    expect(listFallbackFamilies(file)).toEqual([family]);
  });

  it.each([
    ['সৌরভ', 'Bengali'],
    ['ਹਰਪ੍ਰੀਤ', 'Gurmukhi'],
    ['ધીરુભાઈ', 'Gujarati'],
    ['கார்த்திக்', 'Tamil'],
    ['శ్రీనివాస్', 'Telugu'],
    ['ಕೃಷ್ಣ', 'Kannada'],
    ['ലക്ഷ്മി', 'Malayalam'],
    ['නිමල්', 'Sinhala'],
    ['အောင်', 'Myanmar'],
    ['ស្រីពៅ', 'Khmer'],
    ['ኃይሌ', 'Ethiopic'],
  ])('embeds the font of %s', async (name, family) => {
    expect(listFallbackFamilies(await drawFile(name))).toEqual([family]);
  });

  it('embeds no fallback font for a Latin name', async () => {
    expect(listFallbackFamilies(await drawFile('Zoë O’Neil'))).toEqual([]);
  });
});

describe('splitIntoRuns', () => {
  it.each([
    ['right-to-left words', 'דוד عبد الله', ['عبد الله', 'דוד ']],
    ['a mixed line', 'A דוד כהן B', ['A ', 'דוד כהן', ' B']],
    ['a number', 'באב 12', ['12', 'באב ']],
    ['mirrored brackets', 'דוד (כהן)', ['(', 'כהן', ')', 'דוד ']],
    ['Arabic digits, which pdfkit reverses', 'باب ١٢', ['٢١', 'باب ']],
  ])('orders %s from left to right', (_, line, expectedTexts) => {
    expect(splitIntoRuns(line).map(({text}) => text)).toEqual(expectedTexts);
  });
});
