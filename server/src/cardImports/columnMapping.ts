import type {CardState} from '../access/decideAccess.js';
import {ProblemError} from '../common/problem.js';
import {
  listMissingColumns,
  overlapsColumn,
} from '../sharedRules/importColumns.js';
import {shortenValue} from './limits.js';
import type {TableColumn, TableRow} from './readTable.js';
import type {ColumnChoice, ImportColumn, ImportQuery} from './schemas.js';
import {findColumn, findState} from './vocabulary.js';

/** By column index. Null for a column that nothing accounts for. */
export type ColumnChoices = (ColumnChoice | null)[];
export type RowCells = Partial<Record<ImportColumn, string>>;
export type StateValues = {text: string; option: CardState}[];

/** Applies the `column` parameters over `defaults`, which give way to a parameter that names the same field. */
export function applyColumnParameters(
  columns: TableColumn[],
  defaults: ColumnChoices,
  parameters: ImportQuery['column'] = [],
): ColumnChoices {
  const choices = defaults.map(choice =>
    parameters.some(({option}) => overlapsColumn(option, choice))
      ? null
      : choice,
  );
  for (const {text, option} of parameters) {
    const indexes = [...columns.keys()].filter(index =>
      /^\d+$/.test(text)
        ? index + 1 === Number(text)
        : getComparisonKey(columns[index]?.header) === getComparisonKey(text),
    );
    if (indexes.length === 0 && option !== 'ignore') {
      throw new ProblemError(
        'IMPORT_COLUMNS_MISSING',
        `The file has no column "${text}" for ${option}`,
        {columns: [option]},
      );
    }
    indexes.forEach(index => (choices[index] = option));
  }
  return choices;
}

/** Refuses a file with a value that would be dropped unseen. Proposals and remembered choices do not count. */
export function resolveColumns(
  columns: TableColumn[],
  {column, updateExisting}: Pick<ImportQuery, 'column' | 'updateExisting'>,
): ColumnChoices {
  const choices = applyColumnParameters(
    columns,
    columns.map(({header}) => findColumn(header) ?? null),
    column,
  );
  const repeatedChoice = choices.find((_, index) => isRepeated(choices, index));
  if (repeatedChoice && repeatedChoice !== 'ignore') {
    throw new ProblemError(
      'IMPORT_COLUMN_REPEATED',
      `More than one column holds ${repeatedChoice}: ${describeColumns(columns, index => overlapsColumn(repeatedChoice, choices[index] ?? null))}. Set the others to ignore with the column parameter.`,
      {columns: [repeatedChoice]},
    );
  }
  const missingColumns = listMissingColumns(choices, updateExisting);
  if (missingColumns.length > 0) {
    throw new ProblemError(
      'IMPORT_COLUMNS_MISSING',
      `No column holds ${missingColumns.join(', ')}. Name each with column=<header>:<field>.`,
      {columns: missingColumns},
    );
  }
  const unmappedColumns = describeColumns(
    columns,
    index => !choices[index] && Boolean(columns[index]?.values.size),
  );
  if (unmappedColumns) {
    throw new ProblemError(
      'IMPORT_COLUMNS_UNMAPPED',
      `Unknown columns with values: ${unmappedColumns}. Pass column=<header or position>:<field or ignore> for each.`,
    );
  }
  return choices;
}

/** Proposes what the headers and the values agree on, and leaves the other columns to the operator. */
export function proposeColumns(columns: TableColumn[]): ColumnChoices {
  const choices = columns.map(proposeColumn);
  return choices.map((choice, index) =>
    isRepeated(choices, index) ? null : choice,
  );
}

function proposeColumn({header, values}: TableColumn): ColumnChoice | null {
  const cells = [...values];
  const knownColumn = findColumn(header);
  if (knownColumn) {
    // In an address, State holds CA or NY.
    const hasNoStateValue =
      knownColumn === 'state' && cells.length > 0 && !cells.some(findState);
    return hasNoStateValue ? null : knownColumn;
  }
  if (cells.length === 0) {
    return 'ignore';
  }
  if (cells.every(findState)) {
    return 'state';
  }
  const isNameHeader = /^(full ?)?name$/i.test(header);
  return isNameHeader && cells.every(cell => cell.includes(','))
    ? 'lastFirstName'
    : null;
}

function isRepeated(choices: ColumnChoices, index: number): boolean {
  return choices.some(
    (other, otherIndex) =>
      otherIndex !== index && overlapsColumn(other, choices[index] ?? null),
  );
}

function describeColumns(
  columns: TableColumn[],
  isIncluded: (index: number) => boolean,
): string {
  return columns
    .flatMap(({header}, index) =>
      isIncluded(index) ? `${index + 1} "${shortenValue(header)}"` : [],
    )
    .join(', ');
}

/** Keeps punctuation, because `-1` and `1` are different states. */
function getComparisonKey(text = ''): string {
  return text.trim().normalize('NFC').toLowerCase();
}

/** `stateValues` take precedence over the known words. */
export function createStateLookup(stateValues: StateValues = []) {
  const statesByKey = new Map(
    stateValues.map(({text, option}) => [getComparisonKey(text), option]),
  );
  return (cell: string) =>
    statesByKey.get(getComparisonKey(cell)) ?? findState(cell);
}

/** A mapped column that the row does not reach gives an empty cell. */
export function selectCells(
  {cells}: TableRow,
  choices: ColumnChoices,
): RowCells {
  const rowCells: RowCells = {};
  choices.forEach((choice, index) => {
    if (choice && choice !== 'ignore') {
      rowCells[choice] = cells[index] ?? '';
    }
  });
  return rowCells;
}
