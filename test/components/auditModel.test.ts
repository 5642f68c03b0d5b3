import {
  convertToAuditQuery,
  listAuditChanges,
} from '../../src/components/audit/auditModel';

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
