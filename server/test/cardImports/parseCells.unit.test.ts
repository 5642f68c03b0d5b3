import {describe, expect, it} from 'vitest';
import {parseNumber} from '../../src/cardImports/parseNumber.js';
import {splitName} from '../../src/cardImports/splitName.js';

describe('parseNumber', () => {
  it.each([
    [undefined, '12-345', {number: '1200345'}],
    [undefined, '３４５', {number: '345'}],
    ['12', '345', {number: '1200345'}],
    ['12.0', '00345', {number: '1200345'}],
    ['12', '1200345', {number: '1200345'}],
    ['', '70100052', {number: '70100052'}],
    ['', '345', {code: 'missingValue', column: 'facilityCode'}],
    ['256', '345', {code: 'invalidFacilityCode'}],
    ['12', '70000', {code: 'invalidFacilityCode'}],
    ['13', '1200345', {code: 'invalidFacilityCode'}],
  ])('reads facility code %j with %s as %j', (facilityCode, number, result) => {
    expect(parseNumber({facilityCode, number})).toMatchObject(result);
  });
});

describe('splitName', () => {
  it.each([
    ['Ann van der Berg', 'firstLastName', 'Ann', 'van der Berg'],
    ['van der Berg Ann', 'lastFirstName', 'Ann', 'van der Berg'],
    ['Reed, Mary Ann', 'lastFirstName', 'Mary Ann', 'Reed'],
    ['Reed, Ann', 'firstLastName', 'Ann', 'Reed'],
    ['Sam Reed, Jr.', 'firstLastName', 'Sam', 'Reed Jr.'],
  ] as const)('splits %s as %s', (text, order, firstName, lastName) => {
    expect(splitName(text, order)).toEqual({firstName, lastName});
  });

  it('does not split a single word', () => {
    expect(splitName('Reed', 'firstLastName')).toBeUndefined();
  });
});
