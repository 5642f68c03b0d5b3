import {describe, expect, it} from 'vitest';
import {parseDate} from '../../src/cardImports/parseDate.js';

const RULES = {dateOrder: undefined, timeZone: 'America/New_York'};

describe('parseDate', () => {
  it.each([
    ['2027-02-01', '2027-02-01'],
    ['2027/2/1', '2027-02-01'],
    ['20270201', '2027-02-01'],
    ['2027-02-01 00:00:00', '2027-02-01'],
    ['2027-02-01T23:59:59Z', '2027-02-01'],
    ['2027-02-01T05:00:00.000Z', '2027-02-01'],
    ['9999-12-31', null],
    ['31/12/9999 23:59', null],
    ['13/02/2027', '2027-02-13'],
    ['2/13/2027 12:00:00 AM', '2027-02-13'],
    ['03.03.2027', '2027-03-03'],
    ['1-Feb-2027', '2027-02-01'],
    ['February 1, 2027', '2027-02-01'],
    ['1 déc. 2027', '2027-12-01'],
    ['1 de enero de 2027', '2027-01-01'],
  ])('reads %s as %s', (text, date) => {
    expect(parseDate(text, RULES)).toEqual({date});
  });

  it.each(['01/02/27', '13/13/2027', '46419', '2027-02-01 25:00', 'never'])(
    'refuses %s',
    text => {
      expect(parseDate(text, RULES)).toEqual({problemCode: 'invalidDate'});
    },
  );

  it.each([
    [undefined, {problemCode: 'ambiguousDate'}],
    ['dayFirst', {date: '2027-02-01'}],
    ['monthFirst', {date: '2027-01-02'}],
  ] as const)(
    'with dateOrder %s reads 01/02/2027 as %j',
    (dateOrder, expected) => {
      expect(parseDate('01/02/2027', {...RULES, dateOrder})).toEqual(expected);
    },
  );

  it.each([
    ['2027-02-01 17:00', '2027-02-01', '17:00'],
    ['2/13/2027, 5:30:00 PM', '2027-02-13', '17:30'],
    ['2027-02-01T02:00:00Z', '2027-01-31', '21:00'],
  ])("reads %s as %s at %s in the site's time", (text, date, time) => {
    expect(parseDate(text, RULES)).toEqual({date, time});
  });

  it('refuses a date that contradicts dateOrder', () => {
    expect(
      parseDate('13/02/2027', {...RULES, dateOrder: 'monthFirst'}),
    ).toEqual({
      problemCode: 'invalidDate',
    });
  });
});
