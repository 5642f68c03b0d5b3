import {applyChanges, type EventList} from '../../src/domain/eventList';
import {buildAlarm, buildEvent} from '../support/eventBuilders';

const EARLIER_TIME = '2027-01-10T03:00:00.000Z';

function buildList(overrides: Partial<EventList>): EventList {
  return {
    filter: {},
    capacity: 500,
    isFrozen: false,
    events: [],
    hasMore: false,
    changeSequence: 0,
    isCaughtUp: true,
    ...overrides,
  };
}

function listIds(list: EventList): string[] {
  return list.events.map(event => event.id);
}

describe('applyChanges', () => {
  it('orders events of one instant by numeric id', () => {
    const changes = [buildEvent({id: '9'}), buildEvent({id: '10'})];

    const list = applyChanges(buildList({}), changes);

    expect(listIds(list)).toEqual(['10', '9']);
  });

  it('ignores an older revision', () => {
    const list = buildList({
      events: [buildAlarm({acknowledged: true, changeSequence: 7})],
    });

    expect(applyChanges(list, [buildAlarm({changeSequence: 1})])).toBe(list);
  });

  it('evicts the oldest events beyond the capacity, and allows paging to them', () => {
    const changes = ['1', '2', '3'].map(id => buildEvent({id}));

    const list = applyChanges(buildList({capacity: 2}), changes);

    expect(listIds(list)).toEqual(['3', '2']);
    expect(list.hasMore).toBe(true);
  });

  it('leaves an event older than the loaded range to its page', () => {
    const list = buildList({events: [buildEvent()], hasMore: true});

    expect(
      applyChanges(list, [buildEvent({id: '2', time: EARLIER_TIME})]),
    ).toBe(list);
  });

  it.each([
    {isFrozen: false, expectedIds: []},
    {isFrozen: true, expectedIds: ['1']},
  ])(
    'lists $expectedIds after an acknowledgement under the alarm filter when isFrozen is $isFrozen',
    ({isFrozen, expectedIds}) => {
      const list = buildList({
        filter: {isUnacknowledged: 'true'},
        events: [buildAlarm()],
        isFrozen,
      });
      const change = buildAlarm({acknowledged: true, changeSequence: 2});

      expect(listIds(applyChanges(list, [change]))).toEqual(expectedIds);
    },
  );
});
