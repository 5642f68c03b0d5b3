import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {
  decideAccess,
  type AccessGrant,
  type CardValidity,
} from '../../src/access/decideAccess.js';
import {WEEKDAYS, type ScheduleInterval} from '../../src/schedules/schedule.js';
import {convertToLocalTime} from '../../src/common/localTime.js';

const PROPERTY_OPTIONS = {seed: 604, numRuns: 500};
const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
const ACTIVE_CARD: CardValidity = {
  state: 'active',
  validFrom: null,
  expiresOn: null,
};
const ALWAYS_GRANT = createGrant({
  days: [...WEEKDAYS],
  start: '00:00',
  end: '24:00',
});

function createGrant(...intervals: ScheduleInterval[]): AccessGrant {
  return {accessPointId: 'd1', schedule: {id: 's', name: 'S', intervals}};
}

function isGranted(
  card: CardValidity,
  grants: AccessGrant[],
  time: Date | string,
  timeZone = 'Europe/London',
): boolean {
  const localTime = convertToLocalTime(new Date(time), timeZone);
  return decideAccess({...card, hasPin: false}, grants, {id: 'd1'}, localTime)
    .isGranted;
}

function formatMinutes(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

/** Reads the site's wall clock through Intl, independently of the code under test. */
function getWallClock(time: Date, timeZone: string): Date {
  const text = time.toLocaleString('sv-SE', {timeZone});
  return new Date(`${text.replace(' ', 'T')}Z`);
}

const timeArbitrary = fc.date({
  min: new Date('2026-01-01'),
  max: new Date('2028-01-01'),
  noInvalidDate: true,
});
const timeZoneArbitrary = fc.constantFrom(
  'Europe/London',
  'America/Los_Angeles',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
);
const shiftArbitrary = fc.record({
  days: fc.subarray([...WEEKDAYS], {minLength: 1}),
  startMinute: fc.integer({min: 0, max: MINUTES_PER_DAY - 1}),
  durationMinutes: fc.integer({min: 1, max: MINUTES_PER_DAY - 1}),
});
const grantsArbitrary = fc.array(shiftArbitrary.map(convertShiftToGrant));

type Shift = {
  days: ScheduleInterval['days'];
  startMinute: number;
  durationMinutes: number;
};

function convertShiftToGrant({days, startMinute, durationMinutes}: Shift) {
  return createGrant({
    days,
    start: formatMinutes(startMinute),
    end: formatMinutes((startMinute + durationMinutes) % MINUTES_PER_DAY),
  });
}

function isDuringShift(shift: Shift, wallClock: Date): boolean {
  const minuteOfWeek =
    ((wallClock.getUTCDay() + 6) % 7) * MINUTES_PER_DAY +
    wallClock.getUTCHours() * 60 +
    wallClock.getUTCMinutes();
  return shift.days.some(day => {
    const start = WEEKDAYS.indexOf(day) * MINUTES_PER_DAY + shift.startMinute;
    const elapsed =
      (minuteOfWeek - start + MINUTES_PER_WEEK) % MINUTES_PER_WEEK;
    return elapsed < shift.durationMinutes;
  });
}

describe('decideAccess', () => {
  it.each([
    ['Europe/London', '2027-03-28', '2027-03-28T23:00:00Z'],
    ['Europe/London', '2027-10-31', '2027-11-01T00:00:00Z'],
    ['America/Los_Angeles', '2027-03-14', '2027-03-15T07:00:00Z'],
    ['Pacific/Auckland', '2027-04-04', '2027-04-04T12:00:00Z'],
  ])(
    'in %s, honors a card that expires on the clock change of %s until midnight',
    (timeZone, expiresOn, midnight) => {
      const card = {...ACTIVE_CARD, expiresOn};
      const lastInstant = new Date(Date.parse(midnight) - 1);

      expect(isGranted(card, [ALWAYS_GRANT], lastInstant, timeZone)).toBe(true);
      expect(isGranted(card, [ALWAYS_GRANT], midnight, timeZone)).toBe(false);
    },
  );

  it.each([
    ['2027-01-10T21:59:00Z', false],
    ['2027-01-10T22:00:00Z', true],
    ['2027-01-11T05:59:00Z', true],
    ['2027-01-11T06:00:00Z', false],
    ['2027-01-10T05:00:00Z', false],
  ])('for a Sunday night shift, at %s grants: %s', (time, expected) => {
    const grant = createGrant({days: ['sun'], start: '22:00', end: '06:00'});

    expect(isGranted(ACTIVE_CARD, [grant], time)).toBe(expected);
  });

  it('grants exactly during the shifts of any of the levels', () => {
    const property = fc.property(
      fc.array(shiftArbitrary, {maxLength: 3}),
      timeArbitrary,
      timeZoneArbitrary,
      (shifts, time, timeZone) => {
        const grants = shifts.map(convertShiftToGrant);
        const wallClock = getWallClock(time, timeZone);

        expect(isGranted(ACTIVE_CARD, grants, time, timeZone)).toBe(
          shifts.some(shift => isDuringShift(shift, wallClock)),
        );
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it("grants exactly from validFrom through expiresOn by the site's calendar", () => {
    const dayOffsetArbitrary = fc.integer({min: -2, max: 2});
    const property = fc.property(
      timeArbitrary,
      timeZoneArbitrary,
      dayOffsetArbitrary,
      dayOffsetArbitrary,
      (time, timeZone, firstDayOffset, lastDayOffset) => {
        const getLocalDate = (dayOffset: number) =>
          new Date(
            Number(getWallClock(time, timeZone)) + dayOffset * 86_400_000,
          )
            .toISOString()
            .slice(0, 10);
        const card = {
          ...ACTIVE_CARD,
          validFrom: getLocalDate(firstDayOffset),
          expiresOn: getLocalDate(lastDayOffset),
        };

        expect(isGranted(card, [ALWAYS_GRANT], time, timeZone)).toBe(
          firstDayOffset <= 0 && lastDayOffset >= 0,
        );
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never grants to a card that is not active', () => {
    const property = fc.property(
      fc.constantFrom('suspended', 'lost', 'expired'),
      grantsArbitrary,
      timeArbitrary,
      (state, grants, time) =>
        !isGranted({...ACTIVE_CARD, state}, grants, time),
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never grants through an entry for another door', () => {
    const property = fc.property(
      grantsArbitrary,
      timeArbitrary,
      (grants, time) => {
        const otherGrants = grants.map(grant => ({
          ...grant,
          accessPointId: 'd2',
        }));
        return !isGranted(ACTIVE_CARD, otherGrants, time);
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
