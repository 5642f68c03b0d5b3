import {describe, expect, it} from 'vitest';
import {setClock} from '../support/clock.js';
import {
  ALWAYS,
  CONTROLLER_ID,
  FRIDAY_NIGHT,
  OFFICE_HOURS,
} from '../support/uhppote/testSiteFile.js';
import {EQUIPMENT_CASES, startContractFixture} from './contractFixture.js';

describe.each(EQUIPMENT_CASES)('%s', (_name, createEquipment) => {
  const startFixture = () => startContractFixture(createEquipment);

  describe('credentials', () => {
    it('accepts a nine-digit card', async () => {
      const {getSwipeOutcome, writeCredential} = await startFixture();

      await writeCredential('987654321', [ALWAYS]);

      expect(await getSwipeOutcome('987654321')).toBe('granted');
    });

    it('treats leading zeros as the same card', async () => {
      const {adapter, getSwipeOutcome, writeCredential} = await startFixture();
      await writeCredential('1001', [ALWAYS]);

      await adapter.deleteCredential(CONTROLLER_ID, '0001001');

      expect(await getSwipeOutcome('1001')).toBe('unknownCard');
    });

    it('denies a card that has rights only at another door', async () => {
      const {getSwipeOutcome, writeCredential} = await startFixture();

      await writeCredential('1001', [], {
        grants: [{accessPointId: 'vault', schedule: ALWAYS}],
      });

      expect(await getSwipeOutcome('1001')).toBe('noAccessLevel');
    });

    it('replaces the earlier rights of a card', async () => {
      const {getSwipeOutcome, writeCredential} = await startFixture();
      await writeCredential('1001', [ALWAYS]);

      await writeCredential('1001', [FRIDAY_NIGHT]);

      expect(await getSwipeOutcome('1001')).toBe('outsideSchedule');
    });

    it.each([
      ['2026-01-05T23:59', false],
      ['2026-01-06T00:00', true],
      ['2026-01-07T23:59', true],
      ['2026-01-08T00:00', false],
    ])(
      'includes both validity dates: at %s granted is %s',
      async (time, isGranted) => {
        const {getSwipeOutcome, writeCredential} = await startFixture();
        await writeCredential('1001', [ALWAYS], {
          validFrom: '2026-01-06',
          expiresOn: '2026-01-07',
        });

        const outcome = await getSwipeOutcome('1001', time);

        expect(outcome === 'granted').toBe(isGranted);
      },
    );

    it.each([
      ['2026-01-09T00:00', 'outsideSchedule'],
      ['2026-01-09T07:59', 'outsideSchedule'],
      ['2026-01-09T08:00', 'granted'],
      ['2026-01-09T17:59', 'granted'],
      ['2026-01-09T18:00', 'outsideSchedule'],
      ['2026-01-09T22:00', 'granted'],
      ['2026-01-09T23:59', 'granted'],
      ['2026-01-10T00:00', 'granted'],
      ['2026-01-10T05:59', 'granted'],
      ['2026-01-10T06:00', 'outsideSchedule'],
      ['2026-01-10T22:00', 'outsideSchedule'],
    ])(
      'joins office hours and a night shift: %s is %s',
      async (time, expectedOutcome) => {
        const {getSwipeOutcome, writeCredential} = await startFixture();
        await writeCredential('1001', [OFFICE_HOURS, FRIDAY_NIGHT]);

        const outcome = await getSwipeOutcome('1001', time);

        expect(outcome).toBe(expectedOutcome);
      },
    );
  });

  describe('restrictions', () => {
    const RESPONDER_GRANT = {
      accessPointId: 'front',
      schedule: OFFICE_HOURS,
      isResponder: true,
    };

    it('holds and ends a closure while the adapter is stopped', async () => {
      const {applyRestriction, equipment, events, restart, writeCredential} =
        await startFixture();
      await writeCredential('1001', [OFFICE_HOURS]);
      await applyRestriction({reopeningDate: '2026-01-07'});

      await restart(async () => {
        for (const date of ['2026-01-05', '2026-01-06', '2026-01-07']) {
          setClock(`${date}T12:00:00+01:00`);
          await equipment.swipeCard('1001');
        }
      });

      await expect
        .poll(() => events.map(event => event.type))
        .toEqual(['AccessDenied', 'AccessDenied', 'AccessGranted']);
    });

    it.each([ALWAYS, {...OFFICE_HOURS, isActiveOnClosedDays: true}])(
      'exempts $name from a closure',
      async schedule => {
        const {applyRestriction, getSwipeOutcome, writeCredential} =
          await startFixture();
        await writeCredential('1001', [schedule]);

        await applyRestriction({reopeningDate: '2026-01-07'});

        expect(await getSwipeOutcome('1001')).toBe('granted');
      },
    );

    it("admits only a responder level's hours during a responders-only restriction", async () => {
      const {applyRestriction, getSwipeOutcome, writeCredential} =
        await startFixture();
      await writeCredential('1001', [ALWAYS]);
      await writeCredential('1002', [], {
        grants: [RESPONDER_GRANT, {accessPointId: 'front', schedule: ALWAYS}],
      });

      await applyRestriction({isRespondersOnly: true});

      expect(await getSwipeOutcome('1001')).toBe('outsideSchedule');
      expect(await getSwipeOutcome('1002')).toBe('granted');
      expect(await getSwipeOutcome('1002', '2026-01-05T20:00')).toBe(
        'outsideSchedule',
      );
    });

    it('restricts a card that is written after a restart', async () => {
      const {applyRestriction, getSwipeOutcome, restart, writeCredential} =
        await startFixture();
      await applyRestriction({isRespondersOnly: true});
      await restart();

      await writeCredential('1001', [OFFICE_HOURS]);

      expect(await getSwipeOutcome('1001')).toBe('outsideSchedule');
    });

    it('lifts a restriction from before a restart', async () => {
      const {applyRestriction, getSwipeOutcome, restart, writeCredential} =
        await startFixture();
      await writeCredential('1001', [ALWAYS]);
      await applyRestriction({isRespondersOnly: true});
      await restart();

      await applyRestriction({});

      expect(await getSwipeOutcome('1001')).toBe('granted');
    });
  });
});
