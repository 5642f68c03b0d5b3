import {Readable} from 'node:stream';
import {parse} from 'csv-parse/sync';
import ExcelJS from 'exceljs';
import {extractText} from 'unpdf';

export function readCsvRows(file: Buffer): string[][] {
  return parse(file, {bom: true});
}

/** Returns the text of each page. */
export async function readPdfPages(file: Buffer): Promise<string[]> {
  return (await extractText(new Uint8Array(file))).text;
}

export async function readXlsxSheet(
  file: Buffer,
  sheetIndex = 0,
): Promise<ExcelJS.Worksheet> {
  const workbook = await new ExcelJS.Workbook().xlsx.read(Readable.from(file));
  const sheet = workbook.worksheets[sheetIndex];
  if (!sheet) {
    throw new Error(`The workbook has no sheet at index ${sheetIndex}`);
  }
  return sheet;
}
