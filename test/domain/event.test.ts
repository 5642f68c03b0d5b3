import {matchesEventFilter} from '../../src/domain/event';
import {buildEvent} from '../support/eventBuilders';

const EARLIER_TIME = '2027-01-10T03:00:00.000Z';

describe('matchesEventFilter', () => {
  it('matches every presented card for the source type "card"', () => {
    const events = [buildEvent({cardNumber: '1001'}), buildEvent()];

    expect(
      events.map(event => matchesEventFilter(event, {sourceType: 'card'})),
    ).toEqual([true, false]);
  });

  it('includes both bounds of a time range', () => {
    const event = buildEvent({time: EARLIER_TIME});

    expect(
      matchesEventFilter(event, {from: EARLIER_TIME, to: EARLIER_TIME}),
    ).toBe(true);
  });
});
