import {hasOrderedDates} from '../access/validityPeriod.js';
import {
  cardNumberSchema,
  MAX_LEVELS_PER_CARD,
  MAX_NAME_LENGTH,
} from '../cards/schemas.js';
import type {LevelMatches} from './matchLevels.js';
import {parseDate} from './parseDate.js';
import type {TableRow} from './readTable.js';
import type {
  DateOrder,
  ImportColumn,
  ImportProblem,
  ImportRow,
} from './schemas.js';
import {findState} from './vocabulary.js';

const MAX_VALUE_LENGTH = 60;
const MAX_LEVELS_CELL_LENGTH = 5000;
const MAX_UNKNOWN_LEVEL_COUNT = 5;

export type RowRules = {
  dateOrder: DateOrder;
  canAssignLevels: boolean;
  matchLevels: (cell: string) => LevelMatches;
};

/** Converts a row's cells, and lists the problems that depend on no other row or card. */
export function checkRow(
  {rowNumber, cells, extraCell}: TableRow,
  {dateOrder, canAssignLevels, matchLevels}: RowRules,
): ImportRow {
  const problems: ImportProblem[] = [];

  function addProblem(
    code: ImportProblem['code'],
    column: ImportColumn,
    value = cells[column] ?? '',
  ) {
    problems.push({code, column, value: shortenValue(value)});
  }

  function readNumber() {
    // A numeric column with empty cells is often exported as 1001.0.
    const number = (cells.number ?? '').replace(/^(\d+)\.0$/, '$1');
    if (number === '') {
      addProblem('missingValue', 'number');
    } else if (/^\d+([.,]\d+)?e\+?\d+$/i.test(number)) {
      addProblem('scientificNumber', 'number');
    } else if (!cardNumberSchema.safeParse(number).success) {
      addProblem('invalidNumber', 'number');
    }
    return shortenValue(number);
  }

  function readName(column: 'firstName' | 'lastName') {
    const name = cells[column] ?? '';
    if (name === '') {
      addProblem('missingValue', column);
    } else if (/\p{Control}/u.test(name)) {
      addProblem('controlCharacterInName', column);
    } else if (name.length > MAX_NAME_LENGTH) {
      addProblem('nameTooLong', column);
    }
    return shortenValue(name);
  }

  function readState() {
    const state = cells.state ? findState(cells.state) : 'active';
    if (!state) {
      addProblem('unknownState', 'state');
    }
    return state;
  }

  function readDate(column: 'validFrom' | 'expiresOn') {
    const text = cells[column];
    const result = text ? parseDate(text, dateOrder) : {date: null};
    if ('problemCode' in result) {
      addProblem(result.problemCode, column);
      return null;
    }
    return result.date;
  }

  function readLevels() {
    const cell = cells.accessLevels ?? '';
    if (cell.length > MAX_LEVELS_CELL_LENGTH) {
      addProblem('tooManyLevels', 'accessLevels');
      return [];
    }
    const {levels, unknownNames} = matchLevels(cell);
    for (const name of unknownNames.slice(0, MAX_UNKNOWN_LEVEL_COUNT)) {
      addProblem('unknownLevel', 'accessLevels', name);
    }
    const otherLevel = levels.find(level => level.otherSites);
    if (otherLevel) {
      addProblem('levelOfOtherSite', 'accessLevels', otherLevel.name);
    }
    if (levels.length > MAX_LEVELS_PER_CARD) {
      addProblem('tooManyLevels', 'accessLevels');
    } else if (levels.length > 0 && !canAssignLevels) {
      addProblem('levelsNotPermitted', 'accessLevels');
    }
    return levels;
  }

  const fields = {
    number: readNumber(),
    firstName: readName('firstName'),
    lastName: readName('lastName'),
    state: readState(),
    validFrom: readDate('validFrom'),
    expiresOn: readDate('expiresOn'),
  };
  if (!hasOrderedDates(fields)) {
    addProblem('expiryBeforeValidFrom', 'expiresOn');
  }
  const levels = readLevels();
  if (extraCell) {
    problems.push({code: 'extraCell', value: shortenValue(extraCell)});
  }
  return {
    rowNumber,
    ...fields,
    accessLevels: levels.map(({id, name}) => ({id, name})),
    problems,
  };
}

function shortenValue(value: string): string {
  return value.length > MAX_VALUE_LENGTH
    ? `${value.slice(0, MAX_VALUE_LENGTH)}…`
    : value;
}
