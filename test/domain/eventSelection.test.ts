import {convertSelectionToFilter} from '../../src/domain/eventSelection';

describe('convertSelectionToFilter', () => {
  it("covers the site's whole day when daylight saving starts", () => {
    expect(
      convertSelectionToFilter(
        {timeRange: 'today'},
        '2027-03-28',
        'Europe/Paris',
      ),
    ).toEqual({
      from: '2027-03-27T23:00:00.000Z',
      to: '2027-03-28T21:59:59.999Z',
    });
  });
});
