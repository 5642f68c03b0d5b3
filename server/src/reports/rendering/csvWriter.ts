import {pipeline} from 'node:stream/promises';
import {stringify} from 'csv-stringify/sync';
import type {ReportRow, ReportWriter} from './reportDocument.js';

function formatRows(rows: ReportRow[], hasByteOrderMark = false): string {
  return stringify(rows, {
    bom: hasByteOrderMark,
    escape_formulas: true,
    record_delimiter: 'windows',
    // A semicolon separates fields in a spreadsheet with a French or Spanish locale.
    quoted_match: /[\r\n;]/,
  });
}

export const writeCsv: ReportWriter = (document, output) => {
  const {columns, timeZone} = document;
  // A CSV file has no other location for the time zone.
  const headers = columns.map(({header, valueType}) =>
    valueType === 'dateTime' ? `${header} (${timeZone})` : header,
  );

  async function* generateText() {
    yield formatRows([headers], true);
    for await (const rows of document.rowBatches) {
      yield formatRows(rows);
    }
  }

  return pipeline(generateText, output);
};
