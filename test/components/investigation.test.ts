import {EMPTY_RANGE} from '../../src/domain/eventSelection';
import {
  createAnchoredSelection,
  getSelectedDays,
  getSurroundingDays,
  selectSurroundingEvents,
} from '../../src/components/events/investigation';
import {buildEvent} from '../support/eventBuilders';

const TIME_ZONE = 'Europe/Paris';
const ANCHOR = {id: '1', time: '2027-01-10T22:45:30.000Z'};
const NO_EVENTS = {events: [], hasMore: false};
const NEXT_WEEK = {timeZone: TIME_ZONE, now: Date.parse('2027-01-17')};
const AT_ANCHOR = {timeZone: TIME_ZONE, now: Date.parse(ANCHOR.time)};

describe('createAnchoredSelection', () => {
  it.each([
    [{}, '2027-01-10', '23:55'],
    [{sourceId: 'd1'}, '2027-01-11', '00:15'],
    [{cardId: 'card-1'}, '2027-01-11', '11:45'],
  ])(
    "ends the list of %j on %s at %s on the site's clock",
    (scope, toDate, toTime) => {
      expect(
        createAnchoredSelection(ANCHOR, scope, NO_EVENTS, NEXT_WEEK),
      ).toEqual({
        timeRange: {...EMPTY_RANGE, toDate, toTime},
      });
    },
  );

  it.each([
    ['2027-01-10T22:45:42.500Z', '23:45:42'],
    ['2027-01-10T22:55:50.000Z', '23:55:50'],
    ['2027-01-10T22:58:00.000Z', '23:55'],
  ])('ends a list that fills up at %s at %s', (time, toTime) => {
    const laterEvents = {events: [buildEvent({time})], hasMore: true};

    expect(
      createAnchoredSelection(ANCHOR, {}, laterEvents, NEXT_WEEK),
    ).toMatchObject({timeRange: {toTime}});
  });

  it('sets no end that is in the future', () => {
    expect(createAnchoredSelection(ANCHOR, {}, NO_EVENTS, AT_ANCHOR)).toEqual(
      {},
    );
  });
});

describe('selectSurroundingEvents', () => {
  const events = ['5', '4', '3', '2', '1'].map(id => buildEvent({id}));

  it.each([
    ['3', ['4', '3', '2']],
    ['5', ['5', '4']],
    ['1', ['2', '1']],
    ['9', ['9']],
  ])('selects the neighbors of event %s', (id, expectedIds) => {
    const selectedEvents = selectSurroundingEvents(events, buildEvent({id}), 1);

    expect(selectedEvents.map(event => event.id)).toEqual(expectedIds);
  });
});

describe('getSurroundingDays', () => {
  it.each([
    ['2027-01-10T12:00:00Z', '2027-01-10', '2027-01-10'],
    ['2027-01-10T22:45:00Z', '2027-01-10', '2027-01-11'],
    ['2027-01-10T23:15:00Z', '2027-01-10', '2027-01-11'],
  ])('covers an event at %s with %s to %s', (time, from, to) => {
    expect(getSurroundingDays({id: '1', time}, NEXT_WEEK)).toEqual({from, to});
  });

  it('includes no day that has not started', () => {
    expect(getSurroundingDays(ANCHOR, AT_ANCHOR).to).toBe('2027-01-10');
  });
});

describe('getSelectedDays', () => {
  it.each([
    [undefined, undefined],
    ['yesterday', {from: '2027-01-10', to: '2027-01-10'}],
    [
      {...EMPTY_RANGE, fromDate: '2027-01-04'},
      {from: '2027-01-04', to: '2027-01-11'},
    ],
    [
      {...EMPTY_RANGE, toDate: '2027-01-04'},
      {from: '2027-01-04', to: '2027-01-04'},
    ],
  ] as const)('converts %j to %j', (timeRange, expectedRange) => {
    expect(getSelectedDays({timeRange}, '2027-01-11')).toEqual(expectedRange);
  });
});
