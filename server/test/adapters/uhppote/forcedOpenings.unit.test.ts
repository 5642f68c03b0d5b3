import {describe, expect, it} from 'vitest';
import {
  advanceClock,
  advanceClockByMinutes,
  setClock,
} from '../../support/clock.js';
import {startUhppoteFixture} from '../../support/uhppote/adapterFixture.js';
import {REASON_CODES} from '../../support/uhppote/controllerModel.js';

async function startFixture() {
  setClock('2026-01-05T12:00:00+01:00');
  const fixture = await startUhppoteFixture();
  const {controller, events} = fixture;

  /** Resolves once every earlier record has been delivered. */
  async function listForcedEvents() {
    controller.swipeCard(3, 4242);
    await expect.poll(() => events.at(-1)?.cardNumber).toBe('4242');
    return events.filter(event => event.type === 'DoorForced');
  }

  function openAndCloseDoor() {
    controller.setContactOpen(1, true);
    controller.setContactOpen(1, false);
  }

  return {...fixture, listForcedEvents, openAndCloseDoor};
}

describe('a door that opened while the server was away', () => {
  it('was forced when nothing released its lock', async () => {
    const {listForcedEvents, openAndCloseDoor, restart} = await startFixture();

    await restart(() => {
      advanceClockByMinutes(10.5);
      openAndCloseDoor();
      advanceClockByMinutes(60);
    });

    const events = await listForcedEvents();
    expect(events.map(({time}) => time.toISOString())).toEqual([
      expect.stringContaining('T11:10'),
    ]);
  });

  it('is in the forced state while it stays open', async () => {
    const {controller, restart, statusesById} = await startFixture();

    await restart(() => controller.setContactOpen(1, true));

    await expect.poll(() => statusesById.get('front')?.alarm).toBe('forced');
  });

  it('was not forced when the exit button preceded the outage', async () => {
    const {controller, events, listForcedEvents, openAndCloseDoor, restart} =
      await startFixture();
    controller.logEvent(REASON_CODES.exitButton, 1);
    await expect.poll(() => events).toHaveLength(1);

    await restart(openAndCloseDoor);

    expect(await listForcedEvents()).toEqual([]);
  });

  it('was forced when the last release had run out', async () => {
    const {controller, listForcedEvents, openAndCloseDoor, restart} =
      await startFixture();

    await restart(() => {
      controller.logEvent(REASON_CODES.exitButton, 1);
      advanceClock(10_000);
      openAndCloseDoor();
    });

    expect(await listForcedEvents()).toHaveLength(1);
  });

  it("was forced only after the controller's own relock", async () => {
    const {adapter, listForcedEvents, openAndCloseDoor, restart} =
      await startFixture();
    await adapter.setMode('front', 'open', {
      relockAt: new Date(Date.now() + 5 * 60_000),
    });

    await restart(() => {
      openAndCloseDoor();
      advanceClockByMinutes(10);
      openAndCloseDoor();
    });

    expect(await listForcedEvents()).toHaveLength(1);
  });

  it('raises one alarm when the controller logs it as forced too', async () => {
    const {controller, listForcedEvents, restart} = await startFixture();

    await restart(() => {
      controller.setContactOpen(1, true);
      controller.logEvent(REASON_CODES.forced, 1);
    });

    expect(await listForcedEvents()).toHaveLength(1);
  });
});
