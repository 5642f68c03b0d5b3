import type {z} from 'zod';
import type {CardState} from '../access/decideAccess.js';
import type {CardFieldChanges} from '../cards/cardFields.js';
import {
  cardEmailSchema,
  departmentSchema,
  MAX_LEVELS_PER_CARD,
  MAX_NAME_LENGTH,
  notesSchema,
  pinSchema,
} from '../cards/schemas.js';
import {selectCells, type ColumnChoices} from './columnMapping.js';
import {shortenValue} from './limits.js';
import type {LevelMatches} from './matchLevels.js';
import {parseDate, type DateRules} from './parseDate.js';
import {parseNumber, removeZeroFraction} from './parseNumber.js';
import type {TableRow} from './readTable.js';
import type {ImportColumn, ImportProblem} from './schemas.js';
import {splitName} from './splitName.js';

const MAX_LEVELS_CELL_LENGTH = 5000;
const MAX_UNKNOWN_LEVEL_COUNT = 5;

export type RowRules = DateRules & {
  choices: ColumnChoices;
  lookUpState: (cell: string) => CardState | undefined;
  matchLevels: (cell: string) => LevelMatches;
  isPinSupported: (pin: string) => boolean;
};

export type ParsedRow = {
  rowNumber: number;
  /** The cell's text when `isNumberValid` is false. */
  number: string;
  isNumberValid: boolean;
  /** The cell of a column that holds both names. */
  fullName?: string;
  /** Undefined for an empty cell, and for one with a problem. */
  fields: Omit<CardFieldChanges, 'number'>;
  problems: ImportProblem[];
};

/** Converts a row's cells, and lists the problems that depend on no other row or card. Returns null for a row without a card. */
export function parseRow(row: TableRow, rules: RowRules): ParsedRow | null {
  const cells = selectCells(row, rules.choices);
  if (!cells.number && !row.extraCell) {
    return null;
  }
  const fullName = cells.firstLastName || cells.lastFirstName || undefined;
  const problems: ImportProblem[] = [];

  function addProblem(
    code: ImportProblem['code'],
    column: ImportColumn | undefined,
    value = (column && cells[column]) ?? '',
  ): undefined {
    problems.push({code, column, value: shortenValue(value)});
  }

  function checkName(column: 'firstName' | 'lastName', name = '') {
    if (/\p{Control}/u.test(name)) {
      addProblem('controlCharacterInName', column, name);
    } else if (name.length > MAX_NAME_LENGTH) {
      addProblem('nameTooLong', column, name);
    }
    return shortenValue(name) || undefined;
  }

  function readNames() {
    const order = cells.firstLastName ? 'firstLastName' : 'lastFirstName';
    const name = fullName ? splitName(fullName, order) : cells;
    if (!name) {
      addProblem('incompleteName', order);
    }
    return {
      firstName: checkName('firstName', name?.firstName),
      lastName: checkName('lastName', name?.lastName),
    };
  }

  function readDate(column: 'validFrom' | 'expiresOn') {
    const result = cells[column] ? parseDate(cells[column], rules) : undefined;
    if (result && 'problemCode' in result) {
      return addProblem(result.problemCode, column);
    }
    // A `validFrom` of "never" parses to null, which would mean no start limit.
    return column === 'validFrom' && result?.date === null
      ? addProblem('invalidDate', column)
      : result;
  }

  function readLevelIds(cell: string) {
    if (cell.length > MAX_LEVELS_CELL_LENGTH) {
      return addProblem('tooManyLevels', 'accessLevels');
    }
    const {levels, unknownNames} = rules.matchLevels(cell);
    for (const name of unknownNames.slice(0, MAX_UNKNOWN_LEVEL_COUNT)) {
      addProblem('unknownLevel', 'accessLevels', name);
    }
    if (levels.length > MAX_LEVELS_PER_CARD) {
      return addProblem('tooManyLevels', 'accessLevels');
    }
    return levels.length > 0 ? levels.map(level => level.id) : undefined;
  }

  function readPin(pin: string) {
    return pinSchema.safeParse(pin).success && rules.isPinSupported(pin)
      ? pin
      : addProblem('invalidPin', 'pin', '');
  }

  function readText(column: ImportColumn, schema: z.ZodString) {
    return cells[column]
      ? (schema.safeParse(cells[column]).data ??
          addProblem('invalidValue', column))
      : undefined;
  }

  const numberResult = parseNumber(cells);
  const isNumberValid = 'number' in numberResult;
  if (!isNumberValid) {
    addProblem(numberResult.code, numberResult.column, numberResult.value);
  }
  const names = readNames();
  const start = readDate('validFrom');
  const end = readDate('expiresOn');
  const fields = {
    ...names,
    state: cells.state
      ? (rules.lookUpState(cells.state) ?? addProblem('unknownState', 'state'))
      : undefined,
    validFrom: start?.date,
    validFromTime: start?.time,
    expiresOn: end?.date,
    expiryTime: end?.time,
    accessLevelIds: readLevelIds(cells.accessLevels ?? ''),
    pin: cells.pin ? readPin(removeZeroFraction(cells.pin)) : undefined,
    department: readText('department', departmentSchema),
    email: readText('email', cardEmailSchema),
    notes: readText('notes', notesSchema),
  };
  if (row.extraCell) {
    addProblem('extraCell', undefined, row.extraCell);
  }
  return {
    rowNumber: row.rowNumber,
    number: isNumberValid
      ? numberResult.number
      : shortenValue(cells.number ?? ''),
    isNumberValid,
    fullName,
    fields,
    problems,
  };
}
