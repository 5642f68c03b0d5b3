import PDFDocument from 'pdfkit';
import {describe, expect, it, vi} from 'vitest';
import {createLineDrawer} from '../../src/reports/rendering/pdfLineDrawer.js';

function createDrawerWithFullCache() {
  const pdf = new PDFDocument();
  const drawLine = createLineDrawer(pdf);
  drawLine(
    Array.from({length: 5000}, (_, index) => `word${index}`).join(' '),
    0,
    0,
  );
  return {drawLine, drawText: vi.spyOn(pdf, 'text')};
}

describe('createLineDrawer with a full cache', () => {
  it.each([
    ['uses the cache for known words', 'word1 word2', undefined],
    ['bypasses the cache for a new word', 'word1 other', []],
  ])('%s', (_, text, features) => {
    const {drawLine, drawText} = createDrawerWithFullCache();

    drawLine(text, 0, 0);

    expect(drawText.mock.calls).toEqual([
      [text, 0, 0, {lineBreak: false, features}],
    ]);
  });

  it.each([
    ['2026-07-01 09:30:15', ['2026-07-01 09:', '30:', '15']],
    ['0012345', ['001', '234', '5']],
  ])('draws %s in segments that other rows share', (text, segments) => {
    const {drawLine, drawText} = createDrawerWithFullCache();

    drawLine(text, 0, 0);

    expect(drawText.mock.calls.map(([segment]) => segment)).toEqual(segments);
  });
});
