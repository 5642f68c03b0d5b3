import {convertToAuditQuery} from '../../src/components/audit/auditModel';

describe('convertToAuditQuery', () => {
  it('covers a whole site day on which daylight saving starts', () => {
    const range = {from: '2027-03-28', to: '2027-03-28'};

    expect(convertToAuditQuery({range}, 'Europe/London')).toEqual({
      from: '2027-03-28T00:00:00.000Z',
      to: '2027-03-28T22:59:59.999Z',
    });
  });
});
