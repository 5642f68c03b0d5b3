import {expect, it} from 'vitest';
import {parseCardNumber} from '../../src/sharedRules/facilityCode.js';

it.each([
  ['12-345', '1200345'],
  ['012 : 00345', '1200345'],
  ['0-345', '345'],
  ['255-65535', '25565535'],
  ['001001', '001001'],
  ['256-1', null],
  ['12-65536', null],
  ['12-', null],
  ['1-2-3', null],
])('parseCardNumber converts %s to %s', (text, expectedNumber) => {
  expect(parseCardNumber(text)).toBe(expectedNumber);
});
