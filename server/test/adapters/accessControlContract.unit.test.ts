import {describe, expect, it} from 'vitest';
import {isAlarmType} from '../../src/events/eventTypes.js';
import {setClock} from '../support/clock.js';
import {
  createFutureDeadline,
  startRecordedAdapter,
} from '../support/recordedAdapter.js';
import {
  ALWAYS,
  CONTROLLER_ID,
  FRIDAY_NIGHT,
  OFFICE_HOURS,
} from '../support/uhppote/testSiteFile.js';
import {
  createSimulatedEquipment,
  createUhppoteEquipment,
} from './contractEquipment.js';

describe.each([
  ['site simulator', createSimulatedEquipment],
  ['UHPPOTE adapter', createUhppoteEquipment],
])('%s', (_name, createEquipment) => {
  async function startFixture() {
    // A Monday. Every time in this file is in winter, when Paris is at +01:00.
    setClock('2026-01-05T12:00:00+01:00');
    const equipment = await createEquipment();
    const recording = await startRecordedAdapter(equipment.adapter);

    /** Resolves with "granted" or the denial reason. */
    async function getSwipeOutcome(cardNumber: string, time?: string) {
      if (time) {
        setClock(`${time}:30+01:00`);
      }
      const eventIndex = recording.events.length;
      await equipment.swipeCard(cardNumber);
      await expect.poll(() => recording.events[eventIndex]).toBeDefined();
      const event = recording.events[eventIndex];
      return event?.type === 'AccessGranted' ? 'granted' : event?.denialReason;
    }

    return {...recording, equipment, getSwipeOutcome};
  }

  describe('connection', () => {
    it('reports every access point after start', async () => {
      const {statusesById} = await startFixture();

      expect([...statusesById.values()]).toMatchObject(
        ['front', 'vault', 'floor'].map(accessPointId => ({
          accessPointId,
          mode: 'controlled',
          isRelayActive: false,
          alarm: null,
        })),
      );
    });

    it('reports its card count and its clock drift', async () => {
      const {adapter, writeCredential} = await startFixture();
      await writeCredential('1001', [ALWAYS]);

      const health = await adapter.readHealth(CONTROLLER_ID);

      expect(health).toEqual({credentialCount: 1, clockDriftSeconds: 0});
    });

    it('asks for a comparison of the credentials on connecting', async () => {
      const {listener} = await startFixture();

      await expect
        .poll(() => listener.onCredentialsUncertain)
        .toHaveBeenCalledWith(CONTROLLER_ID);
    });

    it('reports every access point again after an outage', async () => {
      const {equipment, statusesById, waitUntilOnline} = await startFixture();
      await equipment.setOnline(false);
      await waitUntilOnline(false);
      statusesById.clear();

      await equipment.setOnline(true);

      await waitUntilOnline(true);
      expect(statusesById.size).toBe(3);
    });

    it('refuses every request while the controller is offline', async () => {
      const {adapter, equipment, waitUntilOnline, writeCredential} =
        await startFixture();
      await equipment.setOnline(false);
      await waitUntilOnline(false);

      const results = await Promise.allSettled([
        adapter.setMode('front', 'open'),
        adapter.pulseRelay('front', createFutureDeadline()),
        writeCredential('1001', [ALWAYS]),
        adapter.deleteCredential(CONTROLLER_ID, '1001'),
      ]);

      expect(results).toMatchObject(
        Array(4).fill({reason: {failure: 'offline'}}),
      );
    });
  });

  describe('commands', () => {
    it('opens an access point', async () => {
      const {adapter, equipment} = await startFixture();

      const status = await adapter.setMode('front', 'open');

      expect(status).toMatchObject({mode: 'open', isRelayActive: true});
      expect(equipment.isRelayActive()).toBe(true);
    });

    it('secures an open access point', async () => {
      const {adapter, equipment} = await startFixture();
      await adapter.setMode('front', 'open');

      const status = await adapter.setMode('front', 'controlled');

      expect(status).toMatchObject({mode: 'controlled', isRelayActive: false});
      expect(equipment.isRelayActive()).toBe(false);
    });

    it('keeps valid cards working on a secured door', async () => {
      const {adapter, getSwipeOutcome, writeCredential} = await startFixture();
      await writeCredential('1001', [ALWAYS]);

      await adapter.setMode('front', 'controlled');

      expect(await getSwipeOutcome('1001')).toBe('granted');
    });

    it('pulses the relay without changing the mode', async () => {
      const {adapter} = await startFixture();

      const status = await adapter.pulseRelay('front', createFutureDeadline());

      expect(status).toMatchObject({mode: 'controlled', isRelayActive: true});
    });

    it('transmits nothing after the deadline', async () => {
      const {adapter, equipment} = await startFixture();
      const deadline = {hasPassed: () => true};

      const results = await Promise.allSettled([
        adapter.setMode('front', 'open', {deadline}),
        adapter.pulseRelay('front', deadline),
      ]);

      expect(results).toMatchObject(
        Array(2).fill({reason: {failure: 'deadlineExceeded'}}),
      );
      expect(equipment.isRelayActive()).toBe(false);
    });
  });

  describe('relock', () => {
    const relockAt = new Date('2026-01-05T12:10:00+01:00');

    /** Stops the adapter, and returns whether the relay is active at `time`. */
    async function isOpenWithoutServer(
      {adapter, equipment}: Awaited<ReturnType<typeof startFixture>>,
      time: string,
    ) {
      await adapter.stop();
      setClock(`2026-01-05T${time}+01:00`);
      return equipment.isRelayActive();
    }

    it.each([
      ['12:09:59', true],
      ['12:12:00', false],
    ])('follows the end at 12:10: at %s open is %s', async (time, isOpen) => {
      const fixture = await startFixture();

      await fixture.adapter.setMode('front', 'open', {relockAt});

      expect(await isOpenWithoutServer(fixture, time)).toBe(isOpen);
    });

    it.each([
      ['moved by a later end', new Date('2026-01-05T13:00:00+01:00')],
      ['withdrawn by an unlock without an end', undefined],
    ])('is %s', async (_change, newRelockAt) => {
      const fixture = await startFixture();
      await fixture.adapter.setMode('front', 'open', {relockAt});

      await fixture.adapter.setMode('front', 'open', {relockAt: newRelockAt});

      expect(await isOpenWithoutServer(fixture, '12:30:00')).toBe(true);
    });

    it('leaves the door secured when the controller refuses it', async () => {
      const {adapter, equipment} = await startFixture();
      equipment.refuseRelocks();

      const command = adapter.setMode('front', 'open', {relockAt});

      await expect(command).rejects.toMatchObject({
        failure: 'relockUnavailable',
      });
      expect(equipment.isRelayActive()).toBe(false);
    });

    it('is not needed for an unlock without an end', async () => {
      const {adapter, equipment} = await startFixture();
      equipment.refuseRelocks();

      await adapter.setMode('front', 'open');

      expect(equipment.isRelayActive()).toBe(true);
    });
  });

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

  describe('events', () => {
    it("records an unknown card's swipe as denied", async () => {
      const {equipment, events} = await startFixture();

      await equipment.swipeCard('4242');

      await expect
        .poll(() => events)
        .toMatchObject([
          {
            type: 'AccessDenied',
            sourceId: 'front',
            cardNumber: '4242',
            denialReason: 'unknownCard',
          },
        ]);
    });

    it('delivers the events of a stopped period once, with their own times', async () => {
      const {equipment, events, getSwipeOutcome, restart} =
        await startFixture();
      await getSwipeOutcome('1');

      await restart(async () => {
        setClock('2026-01-05T13:00:30+01:00');
        await equipment.swipeCard('2');
        setClock('2026-01-05T15:00:30+01:00');
      });
      await equipment.swipeCard('3');

      await expect
        .poll(() => events.map(event => event.cardNumber))
        .toEqual(['1', '2', '3']);
      expect(events[1]?.time.toISOString()).toMatch(/^2026-01-05T12:00/);
    });

    it('raises an alarm for a forced door', async () => {
      const {equipment, events, statusesById} = await startFixture();

      await equipment.setForcedOpen(true);

      await expect
        .poll(() => events.filter(event => isAlarmType(event.type)))
        .toMatchObject([{type: 'DoorForced', sourceId: 'front'}]);
      expect(statusesById.get('front')?.alarm).toBe('forced');
    });

    it('reports the contact of a door, and none for a floor', async () => {
      const {equipment, statusesById} = await startFixture();

      await equipment.setForcedOpen(true);

      await expect
        .poll(() => statusesById.get('front')?.isContactOpen)
        .toBe(true);
      expect(statusesById.get('floor')?.isContactOpen).toBeNull();
    });

    it('keeps the alarm of a forced door across a restart', async () => {
      const {equipment, events, restart, statusesById} = await startFixture();
      await equipment.setForcedOpen(true);
      await expect
        .poll(() => events)
        .toContainEqual(expect.objectContaining({type: 'DoorForced'}));

      await restart();

      expect(statusesById.get('front')?.alarm).toBe('forced');
    });

    it('ends the alarm when the door closes', async () => {
      const {equipment, events, statusesById} = await startFixture();
      await equipment.setForcedOpen(true);
      await expect.poll(() => statusesById.get('front')?.alarm).toBe('forced');

      await equipment.setForcedOpen(false);

      await expect
        .poll(() => events.map(event => event.type))
        .toContain('DoorClosed');
      expect(statusesById.get('front')?.alarm).toBeNull();
    });
  });
});
