import {describe, expect, it} from 'vitest';
import {findUnlockCause} from '../../src/accessChecks/unlockCause.js';
import {createPlan} from '../../src/calendar/plan.js';
import type {TimedEntry} from '../../src/calendar/schemas.js';
import {createDeadline} from '../../src/concurrency/deadline.js';
import {NO_OVERRIDE} from '../../src/equipment/accessPointRules.js';
import {WEEKDAYS} from '../../src/schedules/schedule.js';

type UnlockState = Parameters<typeof findUnlockCause>[0];

const getTime = (time: string) => new Date(`2027-01-11T${time}Z`);
const DAY_SCHEDULE = {
  id: 'day',
  name: 'Day',
  intervals: [{days: [...WEEKDAYS], start: '08:00', end: '18:00'}],
};
const EVENING: TimedEntry = {
  id: 'evening',
  revision: 1,
  name: 'Evening',
  kind: 'unlocked',
  accessPointIds: ['door'],
  startsAt: getTime('21:00').toISOString(),
  endsAt: getTime('22:00').toISOString(),
};
const LOCK = {override: {...NO_OVERRIDE, mode: 'controlled'}} as const;
const UNLOCK = {override: {...NO_OVERRIDE, mode: 'open'}} as const;
const UNLOCK_UNTIL_20 = {
  override: {mode: null, unlockDeadline: createDeadline(getTime('20:00'))},
};
const LOCKDOWN = {
  lockdown: {
    id: 'lockdown-1',
    siteId: 'office',
    siteName: 'Main building',
    startedAt: '2027-01-11T11:00:00Z',
    startedBy: 'Night desk',
    cardPolicy: 'allValid' as const,
    isRecorded: true,
  },
};

describe('findUnlockCause at 12:00, for a door unlocked from 08:00 to 18:00', () => {
  it.each<[string, string, Partial<UnlockState>, string | undefined]>([
    ['no override', '14:00', {}, 'schedule'],
    ['no override', '19:00', {}, undefined],
    ['an unlocked entry', '21:00', {}, 'calendar'],
    ['a Lock', '12:00', LOCK, undefined],
    ['a Lock', '09:00', LOCK, 'schedule'],
    ['a lockdown', '12:00', LOCKDOWN, undefined],
    ['an Unlock', '19:00', UNLOCK, 'override'],
    ['an Unlock', '07:00', UNLOCK, undefined],
    ['an unlock until 20:00', '19:59', UNLOCK_UNTIL_20, 'override'],
    ['an unlock until 20:00', '20:00', UNLOCK_UNTIL_20, undefined],
  ])('decides %s for %s', (_name, time, changes, expected) => {
    const state: UnlockState = {
      override: NO_OVERRIDE,
      lockdown: null,
      getPlan: () =>
        createPlan({timeZone: 'UTC', schedules: [DAY_SCHEDULE]}, [EVENING], {
          id: 'door',
          siteId: 'office',
          unlockScheduleId: 'day',
        }),
      ...changes,
    };

    const cause = findUnlockCause(state, {
      time: getTime(time),
      now: getTime('12:00'),
    });

    expect(cause).toBe(expected);
  });
});
