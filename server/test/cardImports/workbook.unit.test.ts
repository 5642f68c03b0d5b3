import ExcelJS from 'exceljs';
import {zipSync} from 'fflate';
import {describe, expect, it} from 'vitest';
import {MAX_UNPACKED_BYTE_COUNT} from '../../src/cardImports/limits.js';
import {readTable} from '../../src/cardImports/readTable.js';
import {convertSheet} from '../../src/cardImports/workbook/convertSheet.js';

async function createWorkbook(
  fillWorkbook: (workbook: ExcelJS.Workbook) => void,
) {
  const workbook = new ExcelJS.Workbook();
  fillWorkbook(workbook);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

describe('a cell', () => {
  it.each<[string, ExcelJS.CellValue, string, string]>([
    ['a number with leading zeros', 42, '000000', '000042'],
    ['a number whose digits are lost', 1.23e19, '0', '1.23E+19'],
    ['a date', new Date('2027-12-31'), 'dd/mm/yy', '2027-12-31'],
    [
      'a time',
      new Date('2027-12-31T17:00Z'),
      'dd/mm/yy hh:mm',
      '2027-12-31 17:00:00',
    ],
    ['an error', {formula: 'NA()', result: {error: '#N/A'}}, '', '#N/A'],
    ['a formula that gives 0', {formula: '1-1', result: 0}, '', '0'],
    ['styled text', {richText: [{text: 'Re'}, {text: 'ed'}]}, '', 'Reed'],
    ['a link', {text: 'a@b.co', hyperlink: 'mailto:a@b.co'}, '', 'a@b.co'],
  ])('with %s is read as shown', async (_kind, value, numFmt, expectedText) => {
    const file = await createWorkbook(workbook =>
      Object.assign(workbook.addWorksheet().getCell('A1'), {value, numFmt}),
    );

    expect(await convertSheet({file})).toMatchObject({
      csvText: `${expectedText}\n`,
    });
  });
});

describe('a workbook', () => {
  it('gives the sheet with the cards, with its row numbers and a column without a header', async () => {
    const file = await createWorkbook(workbook => {
      workbook.addWorksheet('Lists', {state: 'hidden'}).addRow(['x']);
      workbook.addWorksheet('Notes').addRow(['Read me']);
      const sheet = workbook.addWorksheet('Staff');
      sheet.addRows([['Staff'], [], ['Badge', 'Surname'], [7, 'Reed', 'Lost']]);
      sheet.mergeCells('A1:C1');
      sheet.getCell('B3').note = 'Legal name';
    });

    expect(await readTable(file)).toMatchObject({
      sheetNames: ['Staff', 'Notes'],
      columns: [{header: 'Badge'}, {header: 'Surname'}, {header: ''}],
      rows: [{rowNumber: 4, cells: ['7', 'Reed', 'Lost']}],
    });
  });

  it('gives the named sheet', async () => {
    const file = await createWorkbook(workbook => {
      workbook.addWorksheet('Staff').addRow(['Badge']);
      workbook.addWorksheet('Interns').addRow([7]);
    });

    expect(await convertSheet({file, sheetName: 'Interns'})).toMatchObject({
      csvText: '7\n',
    });
  });

  it('is refused for its row count without being loaded', async () => {
    const rowsXml = '<row><c><v>7</v></c></row>'.repeat(21_000);
    const file = zipSync({'xl/worksheets/sheet1.xml': Buffer.from(rowsXml)});

    expect(await convertSheet({file})).toEqual({failure: 'tooLarge'});
  });

  it('is refused in the old XLS format', async () => {
    const file = Buffer.from('d0cf11e0a1b11ae1', 'hex');

    await expect(readTable(file)).rejects.toMatchObject({
      code: 'IMPORT_WORKBOOK_UNREADABLE',
    });
  });

  it('is refused when it unpacks past the limit', async () => {
    const file = zipSync(
      {'xl/sharedStrings.xml': new Uint8Array(MAX_UNPACKED_BYTE_COUNT + 1)},
      {level: 0},
    );

    expect(await convertSheet({file})).toEqual({failure: 'tooLarge'});
  });
});
