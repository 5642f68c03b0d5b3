import {countEnrolledNumbers} from './cardRepository.js';
import type {Queryable} from '../db/pool.js';
import {
  applyColumnParameters,
  createStateLookup,
  proposeColumns,
  selectCells,
  type ColumnChoices,
} from './columnMapping.js';
import {
  MAX_STATE_VALUE_COUNT,
  MAX_VALUE_LENGTH,
  shortenValue,
} from './limits.js';
import {mapInChunks} from './mapInChunks.js';
import {findMapping} from './mappingRepository.js';
import {parseNumber} from './parseNumber.js';
import {readTable, type TableColumn, type TableRow} from './readTable.js';
import type {ImportInspection, InspectionQuery} from './schemas.js';

const SAMPLE_VALUE_COUNT = 3;

/** Lists the columns of `file`, and proposes what each holds. */
export async function inspectFile(
  {database}: {database: Queryable},
  file: Buffer,
  query: InspectionQuery,
): Promise<ImportInspection> {
  const {columns, rows, sheetNames} = await readTable(file, query.sheet);
  const storedMapping = await findMapping(database, columns);
  const choices = applyColumnParameters(
    columns,
    proposeColumns(columns).map(
      (choice, index) => storedMapping?.choices[index] ?? choice,
    ),
    query.column,
  );
  const lookUpState = createStateLookup(storedMapping?.stateValues);

  return {
    rowCount: rows.length,
    enrolledCount: await countEnrolledRows(database, rows, choices),
    isRemembered: storedMapping !== undefined,
    sheetNames,
    columns: columns
      .map((column, index) => ({
        position: index + 1,
        header: shortenValue(column.header),
        sampleValues: [...column.values]
          .slice(0, SAMPLE_VALUE_COUNT)
          .map(shortenValue),
        choice: choices[index] ?? null,
        stateValues: canHoldStates(column)
          ? [...column.values].map(value => ({
              value,
              state: lookUpState(value) ?? null,
            }))
          : null,
      }))
      .filter(({header, sampleValues}) => header || sampleValues.length > 0),
  };
}

function canHoldStates({values}: TableColumn): boolean {
  return (
    values.size <= MAX_STATE_VALUE_COUNT &&
    [...values].every(value => value.length <= MAX_VALUE_LENGTH)
  );
}

async function countEnrolledRows(
  database: Queryable,
  rows: TableRow[],
  choices: ColumnChoices,
): Promise<number> {
  const results = await mapInChunks(rows, row =>
    parseNumber(selectCells(row, choices)),
  );
  return countEnrolledNumbers(
    database,
    results.flatMap(result => ('number' in result ? result.number : [])),
  );
}
