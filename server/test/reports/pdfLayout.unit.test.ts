import {describe, expect, it} from 'vitest';
import {
  distributeColumnWidths,
  getRowHeight,
  paginateRows,
  wrapText,
} from '../../src/reports/rendering/pdfLayout.js';

const measureText = (text: string) => text.length;

describe('distributeColumnWidths', () => {
  it('shares spare width equally', () => {
    expect(distributeColumnWidths([10, 30], 60)).toEqual([20, 40]);
  });

  it('shrinks only the wide columns', () => {
    expect(distributeColumnWidths([500, 10, 80], 110)).toEqual([50, 10, 50]);
  });
});

describe('wrapText', () => {
  it('breaks at spaces and line ends', () => {
    expect(wrapText('one two three\nfour', 7, measureText)).toEqual([
      'one two',
      'three',
      'four',
    ]);
  });

  it('keeps a mark on the line of its letter', () => {
    expect(wrapText('ดีดีดี', 3, measureText)).toEqual(['ดี', 'ดี', 'ดี']);
  });

  it('breaks inside a word that is wider than the column', () => {
    expect(wrapText('abcdefgh', 3, measureText)).toEqual(['abc', 'def', 'gh']);
  });
});

describe('paginateRows', () => {
  it('continues a row taller than a page without losing a line', () => {
    const lines = Array.from({length: 100}, (_, index) => `Door ${index}`);

    const pages = [...paginateRows([[['Level'], lines]], 300, 400)];

    expect(pages.flat().flatMap(row => row[1])).toEqual(lines);
    expect(Math.max(...pages.flat().map(getRowHeight))).toBeLessThan(300);
  });
});
