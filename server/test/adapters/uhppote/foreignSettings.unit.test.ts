import {describe, expect, it} from 'vitest';
import {advanceClockByMinutes, setClock} from '../../support/clock.js';
import {startUhppoteFixture} from '../../support/uhppote/adapterFixture.js';
import type {FakeController} from '../../support/uhppote/fakeController.js';
import {ALWAYS} from '../../support/uhppote/testSiteFile.js';

/** Door 1: open from 08:00 and controlled after 18:00, every day from 07:00 on 12 January 2026. */
function setForeignWindow({getDoor}: FakeController) {
  const {firstCardWindow} = getDoor(1);
  firstCardWindow.setPayload(
    Buffer.from('0108000118000001010101010101', 'hex'),
  );
  firstCardWindow.activate(Date.parse('2026-01-12T07:00:00Z'));
}

describe('on connecting, the adapter', () => {
  it('clears keypad passcodes', async () => {
    const {controller} = await startUhppoteFixture(({getDoor}) => {
      getDoor(3).passcodes = [123456];
    });

    expect(controller.enterPasscode(3, 123456)).toBe(false);
  });

  it('clears a task that released a lock', async () => {
    const {controller} = await startUhppoteFixture(({getDoor}) => {
      getDoor(1).firedTask = 'unlock';
    });

    expect(controller.isRelayActive(1)).toBe(false);
  });

  it('clears a task that switched a PIN off during an outage', async () => {
    const {controller, restart, writeCredential} = await startUhppoteFixture();
    await writeCredential('1001', [], {
      pin: '1234',
      grants: [{accessPointId: 'vault', schedule: ALWAYS}],
    });

    await restart(() => (controller.getDoor(3).firedTask = 'disablePin'));

    expect(controller.swipeCard(3, 1001)).toBe(false);
  });

  it('disables host control', async () => {
    const {controller, writeCredential} = await startUhppoteFixture(
      ({memory}) => (memory.isHostControlEnabled = true),
    );

    await writeCredential('1001', [ALWAYS]);

    expect(controller.swipeCard(1, 1001)).toBe(true);
  });

  it('disables interlock, anti-passback and a foreign listener', async () => {
    const {controller} = await startUhppoteFixture(({memory}) => {
      memory.interlockCode = 1;
      memory.antiPassbackCode = 1;
      memory.listener = {address: '127.0.0.2', port: 60001};
    });

    expect(controller.memory).toMatchObject({
      interlockCode: 0,
      antiPassbackCode: 0,
      listener: {address: '0.0.0.0', port: 0},
    });
  });

  it('withdraws a first-card window that would open a door', async () => {
    setClock('2026-01-12T07:00:00+01:00');
    const {adapter, controller} = await startUhppoteFixture(setForeignWindow);
    await adapter.stop();

    advanceClockByMinutes(120);

    expect(controller.isRelayActive(1)).toBe(false);
  });

  it('withdraws the first-card window of an open door once that is secured', async () => {
    setClock('2026-01-12T12:00:00+01:00');
    const {adapter, controller} = await startUhppoteFixture(setForeignWindow);
    const wasOpen = controller.isRelayActive(1);
    controller.requests.length = 0;

    await adapter.setMode('front', 'controlled');
    await expect
      .poll(() => controller.listRequests('refreshTasks'))
      .toHaveLength(1);
    await adapter.stop();
    setClock('2026-01-13T09:00:00+01:00');

    expect([wasOpen, controller.isRelayActive(1)]).toEqual([true, false]);
  });

  it("keeps an open door's relock armed", async () => {
    setClock('2026-01-12T12:00:00+01:00');
    const {adapter, controller, restart} = await startUhppoteFixture();
    await adapter.setMode('front', 'open', {
      relockAt: new Date('2026-01-12T12:05:00+01:00'),
    });
    await restart();
    await adapter.stop();
    const wasOpen = controller.isRelayActive(1);

    advanceClockByMinutes(7);

    expect([wasOpen, controller.isRelayActive(1)]).toEqual([true, false]);
  });

  it('drives a controller whose firmware ignores anti-passback', async () => {
    const {controller, writeCredential} = await startUhppoteFixture(
      ({setInterceptor}) =>
        setInterceptor(({functionName}) => functionName === 'setAntiPassback'),
    );

    await writeCredential('1001', [ALWAYS]);

    expect(controller.swipeCard(1, 1001)).toBe(true);
  });
});
