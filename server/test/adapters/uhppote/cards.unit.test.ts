import {describe, expect, it} from 'vitest';
import type {Schedule} from '../../../src/schedules/schedule.js';
import {setClock} from '../../support/clock.js';
import {startUhppoteFixture} from '../../support/uhppote/adapterFixture.js';
import {
  ALWAYS,
  CONTROLLER_ID,
  FRIDAY_NIGHT,
  OFFICE_HOURS,
} from '../../support/uhppote/testSiteFile.js';

/** Outside OFFICE_HOURS and FRIDAY_NIGHT. */
const SUNDAY_NOON = '2026-01-11T12:00:00+01:00';
const MONDAY_NOON = '2026-01-12T12:00:00+01:00';
const PROFILE_COUNT = 253;

/** Each `index` gives different hours, from Monday midnight until at most 04:15. */
function createDistinctSchedule(index: number): Schedule {
  const end = new Date((index + 1) * 60_000).toISOString().slice(11, 16);
  return {
    id: end,
    name: end,
    intervals: [{days: ['mon'], start: '00:00', end}],
  };
}

describe('limits', () => {
  it.each([
    '12345678901234567890',
    '4294967295',
    '4294968297',
    '16777215',
    '0',
  ])('refuses card number %s and stores nothing', async cardNumber => {
    const {controller, writeCredential} = await startUhppoteFixture();

    const write = writeCredential(cardNumber, [ALWAYS]);

    await expect(write).rejects.toMatchObject({
      failure: 'cardNumberUnsupported',
    });
    expect(controller.listCardNumbers()).toEqual([]);
  });

  it('does not delete the card that a longer number would wrap around to', async () => {
    const {adapter, controller, writeCredential} = await startUhppoteFixture();
    await writeCredential('1001', [ALWAYS]);

    await adapter.deleteCredential(CONTROLLER_ID, String(2 ** 32 + 1001));

    expect(controller.listCardNumbers()).toEqual([1001]);
  });

  it('removes a card whose new PIN is 0000', async () => {
    const {controller, writeCredential} = await startUhppoteFixture();
    await writeCredential('1001', [ALWAYS]);

    const write = writeCredential('1001', [ALWAYS], {pin: '0000'});

    await expect(write).rejects.toMatchObject({failure: 'pinUnsupported'});
    expect(controller.listCardNumbers()).toEqual([]);
  });

  it('removes a card whose PIN the firmware drops', async () => {
    const {controller, writeCredential} = await startUhppoteFixture();
    controller.setInterceptor(({functionName, packet}) => {
      if (functionName === 'putCard') {
        packet.fill(0, 24);
      }
      return false;
    });

    const write = writeCredential('1001', [ALWAYS], {pin: '1234'});

    await expect(write).rejects.toMatchObject({failure: 'pinUnsupported'});
    expect(controller.listCardNumbers()).toEqual([]);
  });

  it('requires the PIN at a door with a keypad', async () => {
    const {controller, writeCredential} = await startUhppoteFixture();

    await writeCredential('1001', [], {
      pin: '987654',
      grants: [{accessPointId: 'vault', schedule: ALWAYS}],
    });

    expect(controller.swipeCard(3, 1001)).toBe(false);
    expect(controller.swipeCard(3, 1001, 987654)).toBe(true);
  });

  it('reports a full card memory', async () => {
    const {controller, writeCredential} = await startUhppoteFixture();
    controller.memory.maxCardCount = 0;

    const write = writeCredential('1001', [ALWAYS]);

    await expect(write).rejects.toMatchObject({failure: 'cardMemoryFull'});
  });

  it("grants nothing to a card that is valid only outside the controller's calendar", async () => {
    const {controller, writeCredential} = await startUhppoteFixture();

    await writeCredential('1001', [ALWAYS], {validFrom: '2126-01-01'});

    expect(controller.swipeCard(1, 1001)).toBe(false);
  });
});

describe('time profiles', () => {
  // The upload reads the card, then takes a read, a write and a read for each of three profiles, and writes the card.
  it.each([0, 2, 3, 5, 6, 9, 10, 11])(
    'gives no wider access when an upload stops after %i requests',
    async requestCount => {
      setClock(SUNDAY_NOON);
      const {controller, writeCredential} = await startUhppoteFixture();
      await writeCredential('1001', [createDistinctSchedule(0)]);
      let remainingCount = requestCount;
      controller.setInterceptor(
        ({functionName}) =>
          functionName !== 'getStatus' && remainingCount-- <= 0,
      );

      const write = writeCredential('1001', [OFFICE_HOURS, FRIDAY_NIGHT]);

      await expect(write).rejects.toMatchObject({failure: 'unconfirmed'});
      expect(controller.swipeCard(1, 1001)).toBe(false);
    },
  );

  it('grants nothing when the controller acknowledges a profile without storing it', async () => {
    const {controller, writeCredential} = await startUhppoteFixture();
    await writeCredential('1001', [ALWAYS]);
    controller.setInterceptor(() => {
      controller.memory.profilesById.clear();
      return false;
    });

    const write = writeCredential('1001', [OFFICE_HOURS]);

    await expect(write).rejects.toMatchObject({failure: 'unconfirmed'});
    expect(controller.listCardNumbers()).toEqual([]);
  });

  it('shares profiles between cards, also after a restart', async () => {
    const {controller, restart, writeCredential} = await startUhppoteFixture();
    await writeCredential('1001', [OFFICE_HOURS, FRIDAY_NIGHT]);
    await restart();

    await writeCredential('1002', [FRIDAY_NIGHT, OFFICE_HOURS]);

    expect(controller.memory.profilesById.size).toBe(3);
  });

  it("leaves other cards' hours unchanged when one card changes", async () => {
    setClock(MONDAY_NOON);
    const {controller, writeCredential} = await startUhppoteFixture();
    await writeCredential('1001', [FRIDAY_NIGHT]);
    await writeCredential('1002', [FRIDAY_NIGHT]);

    await writeCredential('1002', [OFFICE_HOURS]);

    expect(controller.swipeCard(1, 1001)).toBe(false);
    expect(controller.swipeCard(1, 1002)).toBe(true);
  });

  describe('when all are in use', () => {
    async function startFullFixture() {
      setClock(MONDAY_NOON);
      const fixture = await startUhppoteFixture();
      for (let index = 0; index < PROFILE_COUNT; index++) {
        await fixture.writeCredential(String(index + 1), [
          createDistinctSchedule(index),
        ]);
      }
      return fixture;
    }

    it('refuses a card with new hours', async () => {
      const {controller, writeCredential} = await startFullFixture();

      const write = writeCredential('1001', [OFFICE_HOURS]);

      await expect(write).rejects.toMatchObject({
        failure: 'scheduleMemoryFull',
      });
      expect(controller.swipeCard(1, 1001)).toBe(false);
    });

    it("reuses a deleted card's profile", async () => {
      const {adapter, controller, writeCredential} = await startFullFixture();
      await adapter.deleteCredential(CONTROLLER_ID, '7');

      await writeCredential('1001', [OFFICE_HOURS]);

      expect(
        controller
          .listCardNumbers()
          .filter(number => controller.swipeCard(1, number)),
      ).toEqual([1001]);
    });
  });
});

describe('a write', () => {
  it('transmits no card that the controller already holds', async () => {
    const {controller, restart, writeCredential} = await startUhppoteFixture();
    await writeCredential('1001', [OFFICE_HOURS, FRIDAY_NIGHT], {pin: '1234'});
    await restart();

    await writeCredential('1001', [OFFICE_HOURS, FRIDAY_NIGHT], {pin: '1234'});

    expect(controller.listRequests('putCard')).toHaveLength(1);
  });

  it('restores a chain that lost a profile during an outage', async () => {
    setClock(SUNDAY_NOON);
    const {controller, restart, writeCredential} = await startUhppoteFixture();
    await writeCredential('1001', [OFFICE_HOURS, FRIDAY_NIGHT]);
    await restart(() => controller.memory.profilesById.delete(2));

    await writeCredential('1001', [OFFICE_HOURS, FRIDAY_NIGHT]);

    expect(controller.swipeCard(1, 1001)).toBe(false);
  });
});

describe('a scan of a full card memory', () => {
  async function startFullFixture() {
    const fixture = await startUhppoteFixture();
    fixture.controller.memory.maxCardCount = 3;
    for (const cardNumber of ['1', '2', '3']) {
      await fixture.writeCredential(cardNumber, [ALWAYS]);
    }
    const scan = await fixture.adapter.scanCredentials(CONTROLLER_ID);
    const readNumbers = async (): Promise<string[]> => {
      const cardNumber = await scan.readNextNumber();
      return cardNumber ? [cardNumber, ...(await readNumbers())] : [];
    };
    return {...fixture, readNumbers};
  }

  it('does not read past the last slot', async () => {
    const {controller, readNumbers} = await startFullFixture();

    expect(await readNumbers()).toEqual(['1', '2', '3']);
    expect(controller.listRequests('getCardByIndex')).toHaveLength(3);
  });

  it('ends when a card was deleted ahead of it', async () => {
    const {adapter, readNumbers} = await startFullFixture();

    await adapter.deleteCredential(CONTROLLER_ID, '3');

    expect(await readNumbers()).toEqual(['1', '2']);
  });
});
