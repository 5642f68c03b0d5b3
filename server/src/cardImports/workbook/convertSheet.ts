import {stringify} from 'csv-stringify/sync';
import ExcelJS from 'exceljs';
import {unzipSync, zipSync} from 'fflate';
import {LEADING_RECORD_COUNT} from '../csvRecords.js';
import {
  MAX_COLUMN_COUNT,
  MAX_IMPORT_ROW_COUNT,
  MAX_LINE_COUNT,
  MAX_UNPACKED_BYTE_COUNT,
} from '../limits.js';
import {findColumn} from '../vocabulary.js';
import type {ConversionResult, ConversionTask} from './convertWorkbook.js';

const VALUE_PART_NAME =
  /^\/?xl\/(workbook\.xml|_rels\/workbook\.xml\.rels|styles\.xml|sharedStrings\.xml|worksheets\/[^/]+\.xml)$/;

/** These refer to parts that are left out, or expand to one entry for each cell of a column. */
const IGNORED_NODES = [
  'dataValidations',
  'conditionalFormatting',
  'hyperlinks',
  'drawing',
  'picture',
  'tableParts',
  'extLst',
];

/** A spreadsheet keeps this many digits of a number, and replaces the others with zeros. */
const MAX_EXACT_NUMBER = 1e15;

export async function convertSheet({
  file,
  sheetName,
}: ConversionTask): Promise<ConversionResult & {csvText?: string}> {
  const workbook = new ExcelJS.Workbook();
  try {
    const archive = repackValueParts(file);
    if (!archive) {
      return {failure: 'tooLarge'};
    }
    await workbook.xlsx.load(archive, {ignoreNodes: IGNORED_NODES});
  } catch {
    return {failure: 'unreadable'};
  }
  if (workbook.worksheets.length === 0) {
    return {failure: 'unreadable'};
  }
  // A cover sheet or a summary must not become the default.
  const sheets = workbook.worksheets
    .filter(sheet => sheet.state === 'visible' && sheet.actualRowCount > 0)
    .sort((first, second) => rankSheet(second) - rankSheet(first));
  const sheet = sheets.find(({name}) => name === (sheetName ?? name));
  if (!sheet) {
    return {failure: 'unknownSheet'};
  }
  const records = readRecords(sheet);
  return records
    ? {
        sheetNames: sheets.map(({name}) => name),
        csvText: stringify(records, {quoted_match: /[\r\n]/}),
      }
    : {failure: 'tooLarge'};
}

/** fflate unpacks no more than a part's declared size, whereas exceljs has no limit. Returns undefined past the limit. */
function repackValueParts(file: Uint8Array): ArrayBuffer | undefined {
  let byteCount = 0;
  const parts = unzipSync(file, {
    filter({name, originalSize}) {
      const isValuePart = VALUE_PART_NAME.test(name);
      byteCount += isValuePart ? originalSize : 0;
      return isValuePart && byteCount <= MAX_UNPACKED_BYTE_COUNT;
    },
  });
  return byteCount > MAX_UNPACKED_BYTE_COUNT ||
    Object.values(parts).some(hasTooManyRows)
    ? undefined
    : new Uint8Array(zipSync(parts, {level: 0})).buffer;
}

/** Scans the XML, which takes a fraction of the time that exceljs needs to load it. */
function hasTooManyRows(part: Uint8Array): boolean {
  const valueRows = Buffer.from(part)
    .toString('latin1')
    .split('</row>')
    .filter(rowXml => /<v>[^<]|<is>/.test(rowXml));
  return valueRows.length > MAX_IMPORT_ROW_COUNT + LEADING_RECORD_COUNT;
}

/** The sheets with a card number header rank equally, above the others, which rank by size. */
function rankSheet(sheet: ExcelJS.Worksheet): number {
  const hasNumberHeader = sheet
    .getSheetValues()
    .slice(0, LEADING_RECORD_COUNT)
    .flat()
    .some(value => typeof value === 'string' && findColumn(value) === 'number');
  return hasNumberHeader ? MAX_LINE_COUNT : sheet.actualRowCount;
}

/** Returns records of equal length, or undefined past a limit. */
function readRecords(sheet: ExcelJS.Worksheet): string[][] | undefined {
  const records: string[][] = [];
  let columnCount = 0;
  let textLength = 0;
  sheet.eachRow((row, rowNumber) =>
    row.eachCell((cell, columnNumber) => {
      // A merged cell repeats its value downwards, but a title must not fill its row.
      const isRepeated = cell.isMerged && cell.master.col !== cell.col;
      // The `value` of a formula leaves out a result of 0 or false.
      const {result, value, numFmt} = cell.master;
      const text = isRepeated ? '' : formatValue(result ?? value, numFmt);
      if (text !== '') {
        (records[rowNumber - 1] ??= [])[columnNumber - 1] = text;
        columnCount = Math.max(columnCount, columnNumber);
        textLength += text.length;
      }
    }),
  );
  if (
    records.length > MAX_LINE_COUNT ||
    columnCount > MAX_COLUMN_COUNT ||
    textLength > MAX_UNPACKED_BYTE_COUNT
  ) {
    return undefined;
  }
  return Array.from(records, (cells: string[] | undefined) =>
    Array.from({length: columnCount}, (_, index) => cells?.[index] ?? ''),
  );
}

/** Returns what the cell shows. An error such as #N/A stays text, so that it does not pass for an empty cell. */
function formatValue(value: ExcelJS.CellValue, numberFormat = ''): string {
  if (value === null || value === undefined) {
    return '';
  }
  if (typeof value === 'number') {
    const digitCount = /^0+$/.test(numberFormat) ? numberFormat.length : 0;
    return value >= MAX_EXACT_NUMBER
      ? value.toExponential().toUpperCase()
      : String(value).padStart(digitCount, '0');
  }
  if (typeof value !== 'object') {
    return String(value).replaceAll('\0', '');
  }
  if (value instanceof Date) {
    return formatDate(value);
  }
  if ('richText' in value) {
    return formatValue(value.richText.map(run => run.text).join(''));
  }
  if ('error' in value) {
    return value.error;
  }
  return formatValue(
    'hyperlink' in value ? value.text : value.result,
    numberFormat,
  );
}

/** A spreadsheet date has no time zone, and exceljs puts it in a Date's UTC fields. */
function formatDate(date: Date): string {
  const roundedDate = new Date(Math.round(date.getTime() / 1000) * 1000);
  return Number.isNaN(roundedDate.getTime())
    ? '#VALUE!'
    : roundedDate
        .toISOString()
        .replace(/(T00:00:00)?\.000Z$/, '')
        .replace('T', ' ');
}
