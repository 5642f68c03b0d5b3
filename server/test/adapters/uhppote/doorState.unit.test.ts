import {describe, expect, it} from 'vitest';
import {
  deriveDoorState,
  type DoorReading,
  type TrackedDoor,
} from '../../../src/adapters/uhppote/doorState.js';
import type {Wiring} from '../../../src/adapters/uhppote/settings.js';

const WIRING: Wiring = {
  accessPointId: 'front',
  siteId: 'office',
  relayNumber: 1,
  unlockSeconds: 5,
  hasKeypad: false,
  hasDoorContact: true,
  heldOpenSeconds: 30,
};

const OPEN = {isContactOpen: true};
const UNLOCKED = {mode: 'open', isRelayActive: true} as const;

/** Readings are one second apart unless they give a time. */
function deriveAlarm(readings: Partial<DoorReading>[], wiring = WIRING) {
  return readings.reduce<TrackedDoor | undefined>(
    (state, reading, index) =>
      deriveDoorState(wiring, state, {
        time: index * 1000,
        mode: 'controlled',
        isRelayActive: false,
        isContactOpen: false,
        ...reading,
      }),
    undefined,
  )?.alarm;
}

describe('deriveDoorState', () => {
  it.each<[string, Partial<DoorReading>[]]>([
    ['during a pulse', [{}, {...OPEN, isRelayActive: true}]],
    ['at the end of a pulse', [{isRelayActive: true}, OPEN]],
    [
      'between readings far enough apart to hide a pulse',
      [{}, {...OPEN, time: 5000}],
    ],
    ['before the first reading', [OPEN]],
    [
      'while unlocked',
      [{}, {...OPEN, ...UNLOCKED}, {...OPEN, ...UNLOCKED, time: 60_000}],
    ],
    [
      'shortly before its unlock ends',
      [
        {...OPEN, ...UNLOCKED},
        {...OPEN, time: 60_000},
      ],
    ],
  ])('raises no alarm for a door opened %s', (_situation, readings) => {
    expect(deriveAlarm(readings)).toBeNull();
  });

  it('keeps a forced door forced after a valid swipe', () => {
    const alarm = deriveAlarm([
      {},
      OPEN,
      {...OPEN, isRelayActive: true, time: 60_000},
    ]);

    expect(alarm).toBe('forced');
  });

  it.each([
    [29_999, null],
    [30_000, 'heldOpen'],
  ])('after %i ms open gives %s', (time, expectedAlarm) => {
    expect(deriveAlarm([OPEN, {...OPEN, time}])).toBe(expectedAlarm);
  });

  it('ignores the input of a door with no contact', () => {
    const alarm = deriveAlarm([{}, OPEN], {...WIRING, hasDoorContact: false});

    expect(alarm).toBeNull();
  });
});
