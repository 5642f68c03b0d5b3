import type supertest from 'supertest';
import {beforeAll, describe, expect, it} from 'vitest';
import {createCard, createLevel, postReplacement} from '../cards/fixtures.js';
import {signInOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';
import {getPreview, HEADER} from './fixtures.js';

const server = shareTestServer();
let api: supertest.Agent;

beforeAll(async () => {
  ({api} = await signInOperator(server));
  await createLevel(api, undefined, 'Engineering');
  await createLevel(api, undefined, 'Sales, north');
  await createCard(api, {number: '1001'});
  await postReplacement(api, await createCard(api, {number: '1002'}));
});

describe('a row', () => {
  it.each([
    ['1.23E+19,Al,Bo', 'scientificNumber', 'number', '1.23E+19'],
    ['12 34,Al,Bo', 'invalidNumber', 'number', '12 34'],
    ['001001,Al,Bo', 'numberInUse', 'number', '001001'],
    ['1002,Al,Bo', 'numberReportedLost', 'number', '1002'],
    ['7,,Bo', 'missingValue', 'firstName', ''],
    [`7,Al,${'x'.repeat(51)}`, 'nameTooLong', 'lastName', 'x'.repeat(51)],
    ['7,"Al\nBo",Cy', 'controlCharacterInName', 'firstName', 'Al\nBo'],
    ['7,Al,Bo,paused', 'unknownState', 'state', 'paused'],
    ['7,Al,Bo,,01/02/2027', 'ambiguousDate', 'validFrom', '01/02/2027'],
    ['7,Al,Bo,,,2027-02-30', 'invalidDate', 'expiresOn', '2027-02-30'],
    [
      '7,Al,Bo,,2027-03-02,2027-03-01',
      'expiryBeforeValidFrom',
      'expiresOn',
      '2027-03-01',
    ],
    ['7,Al,Bo,,9999-12-31', 'invalidDate', 'validFrom', '9999-12-31'],
    ['7,Al,Bo,,,,Engineering; Roof', 'unknownLevel', 'accessLevels', 'Roof'],
    ['7,Al,Bo,,,,Engineering,Roof', 'extraCell', undefined, 'Roof'],
  ])('%j has the problem %s', async (line, code, column, value) => {
    const {rows} = await getPreview(api, `Title\n${HEADER}\n\n${line}`);

    expect(rows[0]?.rowNumber).toBe(4);
    const cardholderName =
      code === 'numberReportedLost' ? 'Sam Marino' : undefined;
    expect(rows[0]?.problems).toEqual([{code, column, value, cardholderName}]);
  });

  it('that repeats a number names the earlier row', async () => {
    const {rows} = await getPreview(api, `${HEADER}\n7,Al,Bo\n007,Cy,Di`);

    expect(rows[1]?.problems).toMatchObject([
      {code: 'duplicateNumber', firstRowNumber: 2},
    ]);
  });

  it('can list a level whose name contains a separator', async () => {
    const {rows} = await getPreview(
      api,
      `${HEADER}\n7,Al,Bo,,,,"Sales, north, Engineering"`,
    );

    expect(rows[0]?.accessLevels).toMatchObject([
      {name: 'Sales, north'},
      {name: 'Engineering'},
    ]);
  });

  it('has its ambiguous date read in the requested order', async () => {
    const file = `${HEADER}\n7,Al,Bo,,01/02/2027`;

    const {rows} = await getPreview(api, file, {dateOrder: 'dayFirst'});

    expect(rows).toMatchObject([{validFrom: '2027-02-01', problems: []}]);
  });

  it('with a level is a problem for an operator without levels.assign', async () => {
    const editor = await signInOperator(server, ['cards.edit']);

    const {rows} = await getPreview(
      editor.api,
      `${HEADER}\n7,Al,Bo,,,,Engineering`,
    );

    expect(rows[0]?.problems).toMatchObject([{code: 'levelsNotPermitted'}]);
  });
});
