import ExcelJS from 'exceljs';
import type {
  ReportColumn,
  ReportDocument,
  ReportRow,
  ReportWriter,
} from './reportDocument.js';

/** Excel reports a file with a longer cell as damaged. */
const MAX_CELL_LENGTH = 32_767;
const MAX_SHEET_NAME_LENGTH = 31;
const MAX_COLUMN_WIDTH = 70;
const DATE_TIME_LENGTH = 'YYYY-MM-DD HH:mm:ss'.length;
const FILTER_BUTTON_WIDTH = 3;

// Cells share these objects because exceljs caches a style by object identity.
const STYLE_BY_VALUE_TYPE = {
  text: {numFmt: '@'},
  number: {numFmt: '#,##0'},
  date: {numFmt: 'yyyy-mm-dd'},
  dateTime: {numFmt: 'yyyy-mm-dd hh:mm:ss'},
};
const DATE_WITH_TIME_STYLE = {numFmt: 'yyyy-mm-dd hh:mm'};

const HEADER_STYLE: Partial<ExcelJS.Style> = {
  font: {name: 'Calibri', size: 11, bold: true, color: {argb: 'FFFFFFFF'}},
  fill: {type: 'pattern', pattern: 'solid', fgColor: {argb: 'FF6D51E6'}},
};

export const writeXlsx: ReportWriter = async (document, output) => {
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
    stream: output,
    useStyles: true,
  });
  workbook.creator = 'Lintel';
  workbook.lastModifiedBy = 'Lintel';
  await writeDataSheet(workbook, document);
  writeSummarySheet(workbook, document);
  await workbook.commit();
};

async function writeDataSheet(
  workbook: ExcelJS.Workbook,
  {summary, columns, text, rowBatches}: ReportDocument,
) {
  const sheet = workbook.addWorksheet(
    summary.title.slice(0, MAX_SHEET_NAME_LENGTH),
    {views: [{state: 'frozen', ySplit: 1}]},
  );
  let rowCount = 0;
  for await (const rows of rowBatches) {
    // Column widths precede the rows in the file, so the first batch decides them.
    if (rowCount === 0) {
      writeHeader(sheet, columns, rows);
    }
    for (const row of rows) {
      writeRow(sheet, columns, row);
    }
    rowCount += rows.length;
  }
  if (rowCount === 0) {
    writeHeader(sheet, columns, []);
    sheet.addRow([text.noRows]).commit();
  }
  sheet.autoFilter = {
    from: {row: 1, column: 1},
    to: {row: rowCount + 1, column: columns.length},
  };
  sheet.commit();
}

function writeHeader(
  sheet: ExcelJS.Worksheet,
  columns: ReportColumn[],
  sampleRows: ReportRow[],
) {
  sheet.columns = columns.map(({header, valueType}, index) => ({
    width: calculateColumnWidth([
      header.padEnd(header.length + FILTER_BUTTON_WIDTH),
      ...sampleRows.map(row => row[index] ?? ''),
      STYLE_BY_VALUE_TYPE[valueType].numFmt,
    ]),
  }));
  const headerRow = sheet.addRow(columns.map(column => column.header));
  headerRow.eachCell(cell => {
    cell.style = HEADER_STYLE;
  });
  headerRow.commit();
}

function writeRow(
  sheet: ExcelJS.Worksheet,
  columns: ReportColumn[],
  values: ReportRow,
) {
  const row = sheet.addRow([]);
  columns.forEach(({valueType}, index) => {
    const value = values[index];
    if (value) {
      const cell = row.getCell(index + 1);
      const isDateWithTime = valueType === 'date' && value.includes(' ');
      cell.value = convertCellValue(
        value,
        isDateWithTime ? 'dateTime' : valueType,
      );
      cell.style = isDateWithTime
        ? DATE_WITH_TIME_STYLE
        : getCellStyle(value, valueType);
    }
  });
  row.commit();
}

/** The UTC offset of an ambiguous time is part of its number format, so that the cell stays a date. */
function getCellStyle(value: string, valueType: ReportColumn['valueType']) {
  const style = STYLE_BY_VALUE_TYPE[valueType];
  return valueType === 'dateTime' && value.length > DATE_TIME_LENGTH
    ? {numFmt: `${style.numFmt}"${value.slice(DATE_TIME_LENGTH)}"`}
    : style;
}

/** A spreadsheet date has no time zone, and exceljs writes a Date's UTC fields. */
function convertCellValue(value: string, valueType: ReportColumn['valueType']) {
  switch (valueType) {
    case 'number':
      return Number(value);
    case 'date':
      return new Date(value);
    case 'dateTime':
      return new Date(`${value.slice(0, DATE_TIME_LENGTH).replace(' ', 'T')}Z`);
    case 'text':
      return value.length > MAX_CELL_LENGTH
        ? `${value.slice(0, MAX_CELL_LENGTH - 1)}…`
        : value;
  }
}

function writeSummarySheet(
  workbook: ExcelJS.Workbook,
  {summary, text}: ReportDocument,
) {
  const fields = [...summary.scope, ...summary.fields];
  const sheet = workbook.addWorksheet(text.summarySheetName);
  sheet.columns = [
    {width: calculateColumnWidth(fields.map(field => field.label))},
    {width: calculateColumnWidth(fields.map(field => field.value))},
  ];
  sheet.addRow([summary.title]).font = {name: 'Calibri', size: 14, bold: true};
  for (const {label, value} of fields) {
    sheet.addRow([label, value]);
  }
  sheet.commit();
}

function calculateColumnWidth(values: string[]): number {
  const maxLength = Math.max(...values.map(value => value.length));
  return Math.min(maxLength + 2, MAX_COLUMN_WIDTH);
}
