import fc from 'fast-check';
import {DateTime} from 'luxon';
import {describe, expect, it} from 'vitest';
import {findReopeningDate} from '../../../src/access/cardRestriction.js';
import {decideAccess} from '../../../src/access/decideAccess.js';
import {convertToLocalTime} from '../../../src/common/localTime.js';
import {WEEKDAYS} from '../../../src/schedules/schedule.js';
import {setClock} from '../../support/clock.js';
import {startUhppoteFixture} from '../../support/uhppote/adapterFixture.js';
import type {FakeController} from '../../support/uhppote/fakeController.js';
import {
  ALWAYS,
  FRIDAY_NIGHT,
  OFFICE_HOURS,
  type SiteFileInput,
} from '../../support/uhppote/testSiteFile.js';

const TIME_ZONE = 'Europe/Paris';
const MONDAY_NOON = '2026-01-12T12:00:00+01:00';
const RESPONDERS_ONLY = {isRespondersOnly: true};

function moveCabToAnnex(_controller: FakeController, siteFile: SiteFileInput) {
  siteFile.sites.push({id: 'annex', name: 'Annex'});
  siteFile.elevatorCabs?.forEach(cab => (cab.siteId = 'annex'));
}

describe('a restriction', () => {
  it('writes each affected profile once and no card', async () => {
    const {applyRestriction, controller, writeCredential} =
      await startUhppoteFixture();
    for (const cardNumber of ['1', '2', '3']) {
      await writeCredential(cardNumber, [OFFICE_HOURS]);
    }
    await writeCredential('4', [ALWAYS]);
    controller.requests.length = 0;

    await applyRestriction({reopeningDate: '2090-01-01'});
    await applyRestriction({reopeningDate: '2090-01-01'});

    expect(controller.listRequests('setTimeProfile')).toHaveLength(1);
    expect(controller.listRequests('putCard')).toHaveLength(0);
    expect(controller.listRequests('getCardByIndex')).toHaveLength(0);
  });

  it('includes the cards that are written while it is applied', async () => {
    setClock(MONDAY_NOON);
    const {applyRestriction, controller, writeCredential} =
      await startUhppoteFixture();

    await Promise.all([
      writeCredential('1', [OFFICE_HOURS, FRIDAY_NIGHT]),
      writeCredential('2', [ALWAYS]),
      expect
        .poll(() => controller.memory.profilesById.size, {interval: 1})
        .toBeGreaterThan(0)
        .then(() => applyRestriction(RESPONDERS_ONLY)),
    ]);

    expect([1, 2].filter(number => controller.swipeCard(1, number))).toEqual(
      [],
    );
  });

  it('needs no new profile for a card that is written during it', async () => {
    const {applyRestriction, controller, restart, writeCredential} =
      await startUhppoteFixture();
    await writeCredential('1', [OFFICE_HOURS]);
    await applyRestriction(RESPONDERS_ONLY);
    await restart();

    const wasWritten = await writeCredential('1', [OFFICE_HOURS]);

    expect(wasWritten).toBe(false);
    expect(controller.memory.profilesById.size).toBe(1);
  });

  it('closes a dangling link', async () => {
    setClock(MONDAY_NOON);
    const {applyRestriction, controller, restart, writeCredential} =
      await startUhppoteFixture();
    await writeCredential('1', [OFFICE_HOURS, FRIDAY_NIGHT]);
    await restart(() => controller.memory.profilesById.delete(2));

    await applyRestriction(RESPONDERS_ONLY);

    expect(controller.swipeCard(1, 1)).toBe(false);
  });

  it('rejects when one profile is not stored, and still restricts the others', async () => {
    setClock(MONDAY_NOON);
    const {applyRestriction, controller, writeCredential} =
      await startUhppoteFixture();
    await writeCredential('1', [OFFICE_HOURS]);
    await writeCredential('2', [ALWAYS]);
    controller.setInterceptor(({functionName, packet, sendReply}) => {
      const isDropped = functionName === 'setTimeProfile' && packet[8] === 2;
      if (isDropped) {
        sendReply(Buffer.from(packet).fill(1, 8));
      }
      return isDropped;
    });

    await expect(applyRestriction(RESPONDERS_ONLY)).rejects.toMatchObject({
      failure: 'unconfirmed',
    });

    expect(controller.swipeCard(1, 2)).toBe(false);
  });
});

describe('the cards of release 1.0', () => {
  /** Card 1 has OFFICE_HOURS in profile 2, and card 2 has permission 1. */
  function storeRelease1Cards(controller: FakeController) {
    const profile = Buffer.alloc(56);
    profile.write(
      `02${'2000010120991231'}${'01010101010000'}${'08001759'.repeat(3)}`,
      'hex',
    );
    controller.memory.profilesById.set(2, profile);
    for (const [cardNumber, permission] of [
      [1, 2],
      [2, 1],
    ] as const) {
      const card = Buffer.alloc(56);
      card.writeUInt32LE(cardNumber);
      card.write('2000010120991231', 4, 'hex');
      card.writeUInt8(permission, 12);
      controller.memory.cardSlots.push(card);
    }
  }

  it('are rewritten only where they had no profile, and open throughout', async () => {
    setClock(MONDAY_NOON);
    const {controller, writeCredential} =
      await startUhppoteFixture(storeRelease1Cards);
    const outcomes = new Set<boolean>();
    controller.setInterceptor(({functionName}) => {
      if (/Card|Profile/.test(functionName)) {
        outcomes
          .add(controller.swipeCard(1, 1))
          .add(controller.swipeCard(1, 2));
      }
      return false;
    });

    const results = [
      await writeCredential('1', [OFFICE_HOURS]),
      await writeCredential('2', [ALWAYS]),
      await writeCredential('2', [ALWAYS]),
    ];

    expect(results).toEqual([false, true, false]);
    expect([...outcomes]).toEqual([true]);
  });
});

describe('the fake controller', () => {
  const ACCESS_POINTS = [
    {id: 'front', siteId: 'office', relayNumber: 1},
    {id: 'floor', siteId: 'annex', relayNumber: 4},
  ];
  const TIMES = [
    '00:00',
    '00:01',
    '02:00',
    '02:30',
    '03:00',
    '08:00',
    '22:00',
    '23:59',
  ];

  const scheduleArbitrary = fc.oneof(
    {weight: 1, arbitrary: fc.constant(ALWAYS)},
    {
      weight: 4,
      arbitrary: fc.record({
        id: fc.constant('random'),
        name: fc.constant('Random'),
        isActiveOnClosedDays: fc.boolean(),
        intervals: fc.array(
          fc
            .record({
              days: fc.subarray([...WEEKDAYS], {minLength: 1}),
              start: fc.constantFrom(...TIMES),
              end: fc.constantFrom(...TIMES, '24:00'),
            })
            .filter(({start, end}) => start !== end),
          {minLength: 1, maxLength: 2},
        ),
      }),
    },
  );
  const scenarioArbitrary = fc.record({
    // Daylight saving starts or ends two days after the first two; the last crosses a year.
    firstDate: fc.constantFrom('2026-03-27', '2026-10-23', '2026-12-29'),
    grants: fc.array(
      fc.record({
        accessPointId: fc.constantFrom(...ACCESS_POINTS.map(({id}) => id)),
        schedule: scheduleArbitrary,
        isResponder: fc.boolean(),
      }),
      {minLength: 1, maxLength: 5},
    ),
    closedRanges: fc.array(
      fc.record({
        siteIds: fc.subarray(['office', 'annex'], {minLength: 1}),
        dayOffset: fc.nat(4),
        extraDayCount: fc.nat(2),
      }),
      {maxLength: 3},
    ),
    lockedDownSiteIds: fc.subarray(['office', 'annex']),
  });

  /** Every half hour of a day, and the seconds around its boundaries. */
  function listInstants(day: DateTime): DateTime[] {
    const end = day.plus({days: 1});
    const instants = [end.minus({seconds: 1})];
    for (let time = day; time < end; time = time.plus({minutes: 30})) {
      instants.push(time);
    }
    return instants;
  }

  it('decides like decideAccess, with the server present only as a closure begins', async () => {
    const {adapter, controller, restrictionsBySiteId, writeCredential} =
      await startUhppoteFixture(moveCabToAnnex);
    const formatDate = (day: DateTime) => day.toFormat('yyyy-MM-dd');

    await fc.assert(
      fc.asyncProperty(scenarioArbitrary, async scenario => {
        const firstDay = DateTime.fromISO(scenario.firstDate, {
          zone: TIME_ZONE,
        });
        const getDay = (days: number) => firstDay.plus({days});
        const closures = scenario.closedRanges.map(
          ({siteIds, dayOffset, extraDayCount}) => ({
            id: '',
            name: '',
            siteIds,
            firstDate: formatDate(getDay(dayOffset)),
            lastDate: formatDate(getDay(dayOffset + extraDayCount)),
          }),
        );
        await writeCredential('1', [], {grants: scenario.grants});

        for (const dayOffset of [0, 1, 2, 3, 4]) {
          const day = getDay(dayOffset);
          for (const {id, siteId, relayNumber} of ACCESS_POINTS) {
            const isRespondersOnly =
              scenario.lockedDownSiteIds.includes(siteId);
            const reopeningDate = findReopeningDate(
              closures,
              siteId,
              formatDate(day),
            );
            const wasClosed = findReopeningDate(
              closures,
              siteId,
              formatDate(getDay(dayOffset - 1)),
            );
            if (dayOffset === 0 || (reopeningDate && !wasClosed)) {
              restrictionsBySiteId.set(siteId, {
                reopeningDate,
                isRespondersOnly,
              });
              await adapter.applyCardRestrictions('controller');
            }

            const differingTimes = listInstants(day).filter(
              time =>
                controller.isGrantedAt(
                  time.setZone('utc', {keepLocalTime: true}).toJSDate(),
                  relayNumber,
                  1,
                ) !==
                decideAccess(
                  {
                    state: 'active',
                    validFrom: null,
                    expiresOn: null,
                    hasPin: false,
                  },
                  scenario.grants,
                  {id},
                  convertToLocalTime(time.toJSDate(), TIME_ZONE),
                  {siteId, closures, isRespondersOnly},
                ).isGranted,
            );
            expect(differingTimes.map(time => `${id} ${time.toISO()}`)).toEqual(
              [],
            );
          }
        }
      }),
      {seed: 20260329, numRuns: 40},
    );
  });
});
