import {describe, expect, it} from 'vitest';
import {isAlarmType} from '../../src/events/eventTypes.js';
import {setClock} from '../support/clock.js';
import {createFutureDeadline} from '../support/recordedAdapter.js';
import {ALWAYS, CONTROLLER_ID} from '../support/uhppote/testSiteFile.js';
import {EQUIPMENT_CASES, startContractFixture} from './contractFixture.js';

describe.each(EQUIPMENT_CASES)('%s', (_name, createEquipment) => {
  const startFixture = () => startContractFixture(createEquipment);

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
