import {describe, expect, it} from 'vitest';
import {
  applySwipe,
  type PersonState,
  type Swipe,
} from '../../src/rollCalls/personRules.js';

const getTime = (timeOfDay: string) => `2027-01-11T${timeOfDay}.000Z`;
const PERIOD = {since: getTime('06:00:00'), startedAt: getTime('10:00:00')};

function createEntry(timeOfDay: string, fields?: Partial<Swipe>): Swipe {
  return {
    person: {id: 'card', name: 'Amara Okafor'},
    time: getTime(timeOfDay),
    doorName: 'Lobby',
    isGranted: true,
    denialReason: null,
    isAtAssemblyPoint: false,
    ...fields,
  };
}

const createAssemblySwipe = (timeOfDay: string, fields?: Partial<Swipe>) =>
  createEntry(timeOfDay, {isAtAssemblyPoint: true, ...fields});

const createAssemblyDenial = (denialReason: Swipe['denialReason']) =>
  createAssemblySwipe('10:05:00', {isGranted: false, denialReason});

function applySwipes(swipes: Swipe[]) {
  return swipes.reduce<PersonState | undefined>(
    (person, swipe) => applySwipe(person, swipe, PERIOD),
    undefined,
  );
}

const ARRIVAL = createEntry('08:00:00');
const ASSEMBLY = createAssemblySwipe('10:05:00');

describe('applySwipe', () => {
  it.each<[string, Swipe[], PersonState['status'] | undefined]>([
    ['an entry before the period', [createEntry('05:59:59')], undefined],
    [
      'a denial at a door',
      [createEntry('08:00:00', {isGranted: false})],
      undefined,
    ],
    ['an entry after the start', [createEntry('10:01:00')], 'missing'],
    ['an assembly swipe without an entry', [ASSEMBLY], 'safe'],
    [
      'an assembly swipe from before the start',
      [createAssemblySwipe('09:59:00')],
      'missing',
    ],
    [
      'an assembly denial for lack of a level',
      [ARRIVAL, createAssemblyDenial('noAccessLevel')],
      'safe',
    ],
    [
      'a lost card at the assembly point',
      [ARRIVAL, createAssemblyDenial('cardLost')],
      'missing',
    ],
    [
      'a paused card at the assembly point',
      [ARRIVAL, createAssemblyDenial('cardPaused')],
      'missing',
    ],
    [
      'an unknown number at the assembly point',
      [{...ASSEMBLY, person: {id: 'number-1', cardNumber: '1'}}],
      undefined,
    ],
    [
      'an entry after an assembly swipe',
      [ASSEMBLY, createEntry('10:06:00')],
      'reentered',
    ],
    [
      'an entry in the second of an assembly swipe',
      [ASSEMBLY, createEntry('10:05:00')],
      'reentered',
    ],
    [
      'a late upload of an earlier entry',
      [ASSEMBLY, createEntry('10:04:00')],
      'safe',
    ],
    [
      'a late upload of an assembly swipe before the last entry',
      [createEntry('10:06:00'), ASSEMBLY],
      'missing',
    ],
    [
      'a late upload of an entry between two assembly swipes',
      [ASSEMBLY, createAssemblySwipe('10:09:00'), createEntry('10:07:00')],
      'safe',
    ],
    [
      'an assembly swipe after a re-entry',
      [ASSEMBLY, createEntry('10:06:00'), createAssemblySwipe('10:07:00')],
      'safe',
    ],
  ])('decides the status for %s', (_name, swipes, expectedStatus) => {
    expect(applySwipes(swipes)?.status).toBe(expectedStatus);
  });

  it('keeps the last door when an earlier entry arrives late', () => {
    const person = applySwipes([
      createEntry('09:00:00', {doorName: 'Lab'}),
      ARRIVAL,
    ]);

    expect(person?.lastDoorName).toBe('Lab');
  });
});
