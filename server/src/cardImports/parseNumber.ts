import {
  combineFacilityCode,
  MAX_NUMBER_WITH_FACILITY_CODE,
  parseCardNumber,
} from '../sharedRules/facilityCode.js';
import type {RowCells} from './columnMapping.js';
import type {ImportProblem} from './schemas.js';

type NumberResult =
  {number: string} | Pick<ImportProblem, 'code' | 'column' | 'value'>;

/** A numeric column with empty cells is often exported as 1001.0. */
export function removeZeroFraction(cell: string): string {
  return cell.replace(/^(\d+)\.0+$/, '$1');
}

/** Returns the number that a reader reports for the row's number and facility code. */
export function parseNumber(cells: RowCells): NumberResult {
  const value = removeZeroFraction(cells.number?.normalize('NFKC') ?? '');
  if (value === '') {
    return {code: 'missingValue', column: 'number', value};
  }
  if (/^\d+([.,]\d+)?e\+?\d+$/i.test(value)) {
    return {code: 'scientificNumber', column: 'number', value};
  }
  const number = parseCardNumber(value);
  if (number === null) {
    return {code: 'invalidNumber', column: 'number', value};
  }
  return cells.facilityCode === undefined
    ? {number}
    : applyFacilityCode(removeZeroFraction(cells.facilityCode), number);
}

/** Some exports list the facility code beside a number that already contains it. */
function applyFacilityCode(facilityCode: string, number: string): NumberResult {
  if (facilityCode === '') {
    return Number(number) > MAX_NUMBER_WITH_FACILITY_CODE
      ? {number}
      : {code: 'missingValue', column: 'facilityCode', value: ''};
  }
  const combinedNumber = combineFacilityCode(facilityCode, number.slice(-5));
  const isConsistent =
    Number(number) <= MAX_NUMBER_WITH_FACILITY_CODE ||
    Number(number) === Number(combinedNumber);
  return combinedNumber !== null && isConsistent
    ? {number: combinedNumber}
    : {
        code: 'invalidFacilityCode',
        column: 'facilityCode',
        value: `${facilityCode}-${number}`,
      };
}
