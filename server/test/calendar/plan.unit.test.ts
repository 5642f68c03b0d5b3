import {describe, expect, it} from 'vitest';
import {demoInstallation} from '../../dev/demoInstallation.js';
import {createRandom} from '../../dev/seed/random.js';
import {
  createPlan,
  findNextChange,
  getPlannedState,
} from '../../src/calendar/plan.js';
import type {CalendarEntry} from '../../src/calendar/schemas.js';
import {
  buildClosedEntry,
  buildTimedEntry,
  getInstant,
  MONDAY,
} from './fixtures.js';

const TUESDAY = '2027-01-12';
const DOOR = {id: 'd1', siteId: 'office', unlockScheduleId: 'office-hours'};
const CLOSED = buildClosedEntry();
const UNLOCKED = buildTimedEntry('unlocked', ['10:00', '20:00']);
const CARDS_ONLY = buildTimedEntry('cardsOnly', ['12:00', '14:00']);

const getTime = (timeOfDay: string, date?: string) =>
  new Date(getInstant(timeOfDay, date));
const planDoor = (
  entries: CalendarEntry[],
  unlockScheduleId = DOOR.unlockScheduleId,
) => createPlan(demoInstallation, entries, {...DOOR, unlockScheduleId});

describe('the planned state at 13:00', () => {
  it.each<[CalendarEntry[], string, string]>([
    [[], 'open', 'schedule'],
    [[CLOSED], 'controlled', 'closed'],
    [[CLOSED, UNLOCKED], 'open', 'unlocked'],
    [[CLOSED, UNLOCKED, CARDS_ONLY], 'controlled', 'cardsOnly'],
  ])('follows the highest entry: case %#', (entries, mode, kind) => {
    const state = getPlannedState(planDoor(entries), getTime('13:00'));

    expect(state).toMatchObject({mode, cause: {kind}});
  });
});

describe('the next change', () => {
  it('skips a closed day and names it', () => {
    expect(
      findNextChange(planDoor([CLOSED]), getTime('12:00', '2027-01-10')),
    ).toEqual({
      time: getInstant('08:00', TUESDAY),
      mode: 'open',
      cause: {kind: 'schedule', name: 'Office hours'},
      closure: {name: 'Snow day', firstDate: MONDAY, lastDate: MONDAY},
    });
  });

  it('joins the schedule with an unlocked entry that extends it', () => {
    expect(
      findNextChange(planDoor([UNLOCKED]), getTime('09:00')),
    ).toMatchObject({
      time: getInstant('20:00'),
      mode: 'controlled',
      cause: {kind: 'unlocked'},
    });
  });

  it('is null for a round-the-clock schedule on a closed day', () => {
    expect(
      findNextChange(planDoor([CLOSED], 'always'), getTime('09:00')),
    ).toBeNull();
  });

  it('equals the first change that a scan finds, across a daylight-saving change', () => {
    const random = createRandom(17);
    const stepMs = 60 * 60_000;
    const startMs = Date.parse('2027-03-24T00:00:00Z');
    const pickInstant = () =>
      new Date(startMs + random.drawInteger(0, 200) * stepMs).toISOString();

    for (let runIndex = 0; runIndex < 50; runIndex++) {
      const [startsAt = '', endsAt = ''] = [
        pickInstant(),
        pickInstant(),
      ].sort();
      const [firstDate = '', lastDate = ''] = [pickInstant(), pickInstant()]
        .map(text => text.slice(0, 10))
        .sort();
      const plan = planDoor(
        [
          buildClosedEntry({firstDate, lastDate}),
          {...random.pickItem([UNLOCKED, CARDS_ONLY]), startsAt, endsAt},
        ],
        random.pickItem(['office-hours', 'night-shift', 'cleaning']),
      );
      const time = new Date(pickInstant());
      const {mode} = getPlannedState(plan, time);
      let expectedMs = time.getTime();
      while (getPlannedState(plan, new Date(expectedMs)).mode === mode) {
        expectedMs += stepMs;
      }

      expect(findNextChange(plan, time)?.time).toBe(
        new Date(expectedMs).toISOString(),
      );
    }
  });
});

describe('first person in', () => {
  const planFirstPersonDoor = (
    grantTime?: Date,
    entries: CalendarEntry[] = [],
  ) =>
    createPlan(
      demoInstallation,
      entries,
      {...DOOR, isFirstPersonInRequired: true},
      grantTime,
    );

  it.each<[string, Date | undefined, string]>([
    ['no card', undefined, 'awaitingCard'],
    ['a card before the interval', getTime('07:59', TUESDAY), 'awaitingCard'],
    ['a card in the previous interval', getTime('09:00'), 'awaitingCard'],
    ['a card in the interval', getTime('08:00', TUESDAY), 'open'],
  ])('after %s', (_name, grantTime, expectedMode) => {
    const state = getPlannedState(
      planFirstPersonDoor(grantTime),
      getTime('11:00', TUESDAY),
    );

    expect(state.mode).toBe(expectedMode);
  });

  it('ends an unlocked entry on time when nobody has come', () => {
    const plan = planFirstPersonDoor(undefined, [
      buildTimedEntry('unlocked', ['07:00', '09:00']),
    ]);

    expect(findNextChange(plan, getTime('07:00'))).toMatchObject({
      time: getInstant('09:00'),
      mode: 'awaitingCard',
    });
  });
});
