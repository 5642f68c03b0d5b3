import {convertToAuditQuery, listAuditChanges} from '../../src/domain/audit';
import {getPresetRange} from '../../src/domain/dateRange';
import {
  applyRecipientText,
  isValidAddress,
  listRecipients,
} from '../../src/domain/recipients';

describe('getPresetRange', () => {
  it.each([
    ['yesterday', '2028-02-29', '2028-02-29'],
    ['last7Days', '2028-02-24', '2028-03-01'],
    ['thisMonth', '2028-03-01', '2028-03-01'],
    ['lastMonth', '2028-02-01', '2028-02-29'],
    ['lastQuarter', '2027-10-01', '2027-12-31'],
    ['lastYear', '2027-01-01', '2027-12-31'],
  ] as const)('gives %s on 1 March of a leap year', (preset, from, to) => {
    expect(getPresetRange(preset, '2028-03-01')).toEqual({from, to});
  });
});

describe('recipients', () => {
  it('splits at commas, semicolons, spaces and line ends', () => {
    const text = 'a@x.com, b@x.com;c@x.com d@x.com\r\ne@x.com';

    expect(applyRecipientText([], text)).toEqual({
      addresses: ['a@x.com', 'b@x.com', 'c@x.com', 'd@x.com'],
      text: 'e@x.com',
    });
  });

  it('drops a duplicate regardless of case', () => {
    expect(
      listRecipients({addresses: ['Ops@x.com'], text: 'ops@X.com'}),
    ).toEqual(['Ops@x.com']);
  });

  it.each([
    ["o'brien+reports@mail.example.co.uk", true],
    ['ops@example', false],
    ['ops..night@example.com', false],
    ['@example.com', false],
  ])('judges %s as valid: %s', (address, expected) => {
    expect(isValidAddress(address)).toBe(expected);
  });
});

describe('convertToAuditQuery', () => {
  it('covers a whole site day on which daylight saving starts', () => {
    const range = {from: '2027-03-28', to: '2027-03-28'};

    expect(convertToAuditQuery({range}, 'Europe/London')).toEqual({
      from: '2027-03-28T00:00:00.000Z',
      to: '2027-03-28T22:59:59.999Z',
    });
  });
});

describe('listAuditChanges', () => {
  it('omits the empty fields of a creation', () => {
    const after = {number: '1', expiresOn: null, accessLevels: []};

    expect(listAuditChanges({before: null, after})).toEqual([
      {field: 'number', type: 'value', value: '1'},
    ]);
  });

  it('marks the state that a command found as the previous one', () => {
    const [change] = listAuditChanges({
      before: {state: 'locked'},
      after: {command: 'unlock'},
    });

    expect(change).toMatchObject({field: 'previousState', value: 'locked'});
  });
});
