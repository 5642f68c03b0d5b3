import {describe, expect, it} from 'vitest';
import {setClock} from '../../support/clock.js';
import {createFutureDeadline} from '../../support/recordedAdapter.js';
import {startUhppoteFixture} from '../../support/uhppote/adapterFixture.js';
import {MODE_CODES} from '../../support/uhppote/controllerModel.js';
import {interceptFunction, UNCONFIRMED} from './commandFixtures.js';

describe('confirmation', () => {
  it('drives the relay that the access point is wired to', async () => {
    const {adapter, controller} = await startUhppoteFixture();

    await adapter.setMode('vault', 'open');

    expect([1, 2, 3, 4].filter(controller.isRelayActive)).toEqual([3]);
  });

  it('does not confirm an acknowledged unlock that leaves the relay off', async () => {
    const {adapter, controller} = await startUhppoteFixture();
    controller.getDoor(1).isRelayStuck = true;

    const command = adapter.setMode('front', 'open');

    await expect(command).rejects.toMatchObject(UNCONFIRMED);
  });

  it('does not confirm an acknowledged pulse that leaves the relay off', async () => {
    const {adapter, controller} = await startUhppoteFixture();
    controller.getDoor(1).isRelayStuck = true;

    const command = adapter.pulseRelay('front', createFutureDeadline());

    await expect(command).rejects.toMatchObject(UNCONFIRMED);
  });

  it("does not let someone's swipe confirm a lost pulse", async () => {
    const {adapter, controller} = await startUhppoteFixture();
    interceptFunction(controller, 'openDoor', () => controller.startPulse(1));

    const command = adapter.pulseRelay('front', createFutureDeadline());

    await expect(command).rejects.toMatchObject(UNCONFIRMED);
  });

  it('confirms a lock only once an earlier pulse has ended', async () => {
    const {adapter, controller} = await startUhppoteFixture();
    const door = controller.getDoor(1);
    door.pulseEndTime = Infinity;
    let readCount = 0;
    // The pulse ends at the fifth read of the relay after the lock request.
    controller.setInterceptor(({functionName}) => {
      const isLockSent = controller.listRequests('setDoorControl').length > 0;
      if (isLockSent && functionName === 'getStatus' && ++readCount === 5) {
        door.pulseEndTime = 0;
      }
      return false;
    });

    await adapter.setMode('front', 'controlled');

    expect(controller.isRelayActive(1)).toBe(false);
  });
});

describe('the relock', () => {
  const createRelockOptions = () => ({relockAt: new Date(Date.now() + 60_000)});

  it('is armed before the door opens', async () => {
    const {adapter, controller} = await startUhppoteFixture();
    controller.requests.length = 0;

    await adapter.setMode('front', 'open', createRelockOptions());

    expect(
      controller.requests
        .map(request => request.functionName)
        .filter(name => !name.startsWith('get')),
    ).toEqual(['setFirstCardWindow', 'refreshTasks', 'setDoorControl']);
  });

  it('leaves the door open when a slow controller clock reaches the minute of the opening', async () => {
    setClock('2026-01-05T08:00:00+01:00');
    const {adapter, controller} = await startUhppoteFixture();
    controller.memory.clockOffsetMs -= 4000;
    await adapter.setMode('front', 'open', createRelockOptions());
    await adapter.stop();

    setClock('2026-01-05T08:00:20+01:00');

    expect(controller.isRelayActive(1)).toBe(true);
  });

  it('ends at midnight when the unlock lasts into the next day', async () => {
    setClock('2026-01-05T23:50:00+01:00');
    const {adapter, controller} = await startUhppoteFixture();
    const relockAt = new Date('2026-01-06T00:20:00+01:00');
    await adapter.setMode('front', 'open', {relockAt});
    await adapter.stop();

    setClock('2026-01-06T00:00:10+01:00');

    expect(controller.isRelayActive(1)).toBe(false);
  });

  it('keeps its duration across the end of daylight saving', async () => {
    setClock('2026-10-25T02:50:00+02:00');
    const {adapter, controller} = await startUhppoteFixture();
    const relockAt = new Date('2026-10-25T02:20:00+01:00');
    await adapter.setMode('front', 'open', {relockAt});
    await adapter.stop();

    const relayStates = ['02:19', '02:22'].map(time => {
      setClock(`2026-10-25T${time}:00+01:00`);
      return controller.isRelayActive(1);
    });

    expect(relayStates).toEqual([true, false]);
  });

  it('is reported as unavailable when the firmware ignores the function', async () => {
    const {adapter, controller} = await startUhppoteFixture();
    interceptFunction(controller, 'setFirstCardWindow');

    const command = adapter.setMode('front', 'open', createRelockOptions());

    await expect(command).rejects.toMatchObject({failure: 'relockUnavailable'});
  });

  it('is not blamed for an outage', async () => {
    const {adapter, controller} = await startUhppoteFixture();
    interceptFunction(controller, 'setFirstCardWindow', () =>
      controller.setOnline(false),
    );

    const command = adapter.setMode('front', 'open', createRelockOptions());

    await expect(command).rejects.toMatchObject({failure: 'offline'});
  });
});

describe('modes set by other software', () => {
  it('reports a door that was opened', async () => {
    const {controller, statusesById} = await startUhppoteFixture();

    controller.getDoor(1).modeCode = MODE_CODES.open;

    await expect.poll(() => statusesById.get('front')?.mode).toBe('open');
  });

  it('replaces the mode that blocks the exit button', async () => {
    const {controller} = await startUhppoteFixture(({getDoor}) => {
      getDoor(1).modeCode = MODE_CODES.closed;
    });

    expect(controller.getDoor(1).modeCode).toBe(MODE_CODES.controlled);
  });

  it('secures an open relay that the site file does not list', async () => {
    const {controller} = await startUhppoteFixture(({getDoor}) => {
      getDoor(2).modeCode = MODE_CODES.open;
    });

    expect(controller.isRelayActive(2)).toBe(false);
  });

  it('applies the configured unlock time', async () => {
    const {controller} = await startUhppoteFixture(({getDoor}) => {
      getDoor(1).unlockSeconds = 200;
    });

    expect(controller.getDoor(1).unlockSeconds).toBe(5);
  });
});
