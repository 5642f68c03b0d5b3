import {
  findLatestSwipe,
  isSwipeCurrent,
} from '../../src/components/gate/gateSwipes';
import type {ReceivedEvent} from '../../src/domain/event';
import {buildEvent} from '../support/eventBuilders';

const formatAge = (ageMs: number) => new Date(Date.now() - ageMs).toISOString();

describe('isSwipeCurrent', () => {
  it.each<[string, () => Partial<ReceivedEvent>, boolean]>([
    ['a swipe that has just arrived', () => ({}), true],
    ['a swipe from a backlog', () => ({time: formatAge(60_000)}), false],
    ['a swipe from a page', () => ({receivedAt: undefined}), false],
    [
      'an old swipe from a clock that is ahead',
      () => ({receivedAt: Date.now() - 60_000}),
      false,
    ],
    [
      'a swipe without a valid time',
      () => ({details: {controllerTime: '2000-00-00T00:00:00'}}),
      false,
    ],
  ])('decides %s', (_name, createFields, isExpected) => {
    const swipe = {...buildEvent(), receivedAt: Date.now(), ...createFields()};

    expect(isSwipeCurrent(swipe, Date.now())).toBe(isExpected);
  });
});

describe('findLatestSwipe', () => {
  it('is not misled by a time in the future', () => {
    const swipes = [
      buildEvent({id: '9', time: formatAge(-60_000)}),
      buildEvent({id: '10'}),
    ];

    expect(findLatestSwipe(swipes)?.id).toBe('10');
  });
});
