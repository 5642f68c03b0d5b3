import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import {describe, expect, it, onTestFinished, vi} from 'vitest';
import type {EquipmentEvent} from '../../../src/events/equipmentEvent.js';
import {isAlarmType} from '../../../src/events/eventTypes.js';
import {advanceClockByMinutes} from '../../support/clock.js';
import {createFutureDeadline} from '../../support/recordedAdapter.js';
import {startUhppoteFixture} from '../../support/uhppote/adapterFixture.js';
import {REASON_CODES} from '../../support/uhppote/controllerModel.js';
import {
  LOOPBACK_ADDRESS,
  openLoopbackSocket,
  type FakeController,
} from '../../support/uhppote/fakeController.js';
import {CONTROLLER_ID} from '../../support/uhppote/testSiteFile.js';

const listCardNumbers = (events: EquipmentEvent[]) =>
  events.flatMap(({cardNumber}) => (cardNumber ? Number(cardNumber) : []));

const listTypes = (events: EquipmentEvent[]) => events.map(event => event.type);

const listAlarmTypes = (events: EquipmentEvent[]) =>
  listTypes(events).filter(isAlarmType);

function swipeCards(controller: FakeController, cardNumbers: number[]) {
  cardNumbers.forEach(cardNumber => controller.swipeCard(1, cardNumber));
}

async function findFreePort(): Promise<number> {
  const socket = createSocket('udp4');
  await once(socket.bind(0, LOOPBACK_ADDRESS), 'listening');
  const {port} = socket.address();
  await once(socket.close(), 'close');
  return port;
}

describe('the event log', () => {
  it('skips the records from before the first contact', async () => {
    const {controller, events} = await startUhppoteFixture(fakeController =>
      swipeCards(fakeController, [1, 2]),
    );

    swipeCards(controller, [3]);

    await expect.poll(() => listCardNumbers(events)).toEqual([3]);
  });

  it('delivers a backlog of several batches in order', async () => {
    const {controller, events, restart} = await startUhppoteFixture();
    const cardNumbers = Array.from({length: 250}, (_value, index) => index + 1);

    await restart(() => swipeCards(controller, cardNumbers));

    await expect.poll(() => listCardNumbers(events)).toEqual(cardNumbers);
  });

  it('delivers events again when their commit failed', async () => {
    const {controller, events, listener} = await startUhppoteFixture();
    listener.onEvents.mockRejectedValueOnce(new Error('Connection lost'));

    swipeCards(controller, [1, 2]);

    await expect.poll(() => listCardNumbers(events)).toEqual([1, 2]);
  });

  it('does not repeat events whose commit succeeded but reported a failure', async () => {
    const {controller, events, listener} = await startUhppoteFixture();
    listener.onEvents.mockImplementationOnce(async (...args) => {
      await listener.onEvents(...args);
      swipeCards(controller, [2]);
      throw new Error('Connection lost');
    });

    swipeCards(controller, [1]);

    await expect.poll(() => listCardNumbers(events)).toEqual([1, 2]);
  });

  it('counts the unread records that were overwritten, and continues after them', async () => {
    const {controller, events, restart} = await startUhppoteFixture();

    await restart(() => {
      swipeCards(controller, [1, 2, 3, 4]);
      controller.memory.oldestEventIndex = 3;
    });

    await expect
      .poll(() => events)
      .toMatchObject([
        {type: 'EventsOverwritten', details: {lostRecordCount: 2}},
        {cardNumber: '3'},
        {cardNumber: '4'},
      ]);
  });

  it('starts again when the index falls after a reset', async () => {
    const {controller, events} = await startUhppoteFixture();
    swipeCards(controller, [1, 2, 3]);
    await expect.poll(() => events).toHaveLength(3);

    controller.memory.events = [];
    swipeCards(controller, [4]);

    await expect.poll(() => listCardNumbers(events)).toEqual([1, 2, 3, 4]);
    expect(listTypes(events)).toContain('EventLogReset');
  });

  it('yields one event for each of the 256 reason codes', async () => {
    const {controller, events} = await startUhppoteFixture();

    for (let reasonCode = 0; reasonCode < 256; reasonCode++) {
      controller.logEvent(reasonCode, 3);
    }

    await expect.poll(() => events).toHaveLength(256);
  });

  it('keeps the time of a record from before a reset clock was set', async () => {
    const {controller, events, restart} = await startUhppoteFixture();

    await restart(() => {
      controller.memory.clockOffsetMs =
        Date.parse('2000-01-01T00:00:30Z') - Date.now();
      swipeCards(controller, [1]);
    });

    await expect
      .poll(() => events[0]?.details?.controllerTime)
      .toMatch(/^2000-01-01T00:00/);
  });

  it.each([
    [
      REASON_CODES.wrongPin,
      {
        type: 'AccessDenied',
        sourceId: 'vault',
        cardNumber: '8',
        denialReason: 'wrongPin',
      },
    ],
    [REASON_CODES.exitButton, {type: 'ExitRequested', sourceId: 'vault'}],
    [REASON_CODES.forced, {type: 'DoorForced', sourceId: 'vault'}],
    [
      REASON_CODES.powerOn,
      {type: 'ControllerRestarted', sourceId: CONTROLLER_ID},
    ],
    [REASON_CODES.fire, {type: 'FireAlarm', sourceId: CONTROLLER_ID}],
  ])('classifies reason %i', async (reasonCode, expectedEvent) => {
    const {controller, events} = await startUhppoteFixture();

    controller.logEvent(reasonCode, 3);

    await expect
      .poll(() => events)
      .toEqual([{...expectedEvent, time: expect.any(Date)}]);
  });
});

describe('a remote open', () => {
  it("is an alarm only beyond the adapter's own pulse", async () => {
    const {adapter, controller, events} = await startUhppoteFixture();

    await adapter.pulseRelay('front', createFutureDeadline());
    controller.logEvent(REASON_CODES.exitButton, 1);
    controller.logEvent(REASON_CODES.remoteOpen, 1);

    await expect
      .poll(() => listTypes(events))
      .toEqual(['ExitRequested', 'UnexpectedRemoteOpen']);
  });

  it('is a momentary unlock when the reply to the pulse was lost', async () => {
    const {adapter, controller, events} = await startUhppoteFixture();
    controller.setInterceptor(
      ({functionName, execute}) =>
        functionName === 'openDoor' && execute().length > 0,
    );

    await expect(
      adapter.pulseRelay('front', createFutureDeadline()),
    ).rejects.toMatchObject({failure: 'unconfirmed'});

    await expect
      .poll(() => listTypes(events))
      .toEqual(['DoorUnlockedMomentary']);
  });
});

describe("a controller's inputs", () => {
  it.each([
    ['isFireInputActive', 'FireAlarm'],
    ['isForcedLockInputActive', 'ForcedLockInput'],
  ] as const)('report %s without a record as %s', async (input, type) => {
    const {controller, events} = await startUhppoteFixture();

    controller.memory[input] = true;

    await expect.poll(() => listTypes(events)).toEqual([type]);
  });

  it('report a fire once when it is logged too', async () => {
    const {controller, events} = await startUhppoteFixture();

    controller.memory.isFireInputActive = true;
    controller.logEvent(REASON_CODES.fire);
    controller.logEvent(REASON_CODES.exitButton);

    await expect
      .poll(() => listTypes(events))
      .toEqual(['FireAlarm', 'ExitRequested']);
  });
});

describe('pushed events', () => {
  // expect.poll advances fake timers by its interval. With 0, only a push can cause a read.
  const POLL_OPTIONS = {interval: 0};

  async function startListeningFixture() {
    const port = await findFreePort();
    vi.useFakeTimers({toFake: ['setInterval', 'clearInterval']});
    onTestFinished(() => void vi.useRealTimers());
    const fixture = await startUhppoteFixture((_controller, siteFile) => {
      siteFile.uhppote = {
        pollIntervalMs: 2000,
        listener: {address: LOOPBACK_ADDRESS, port},
      };
    });
    return {...fixture, port};
  }

  it('cause the log to be read at once', async () => {
    const {controller, events} = await startListeningFixture();

    swipeCards(controller, [1]);

    await expect.poll(() => listCardNumbers(events), POLL_OPTIONS).toEqual([1]);
  });

  it('are not trusted for their contents', async () => {
    const {controller, events, port} = await startListeningFixture();
    const socket = await openLoopbackSocket();
    const forgedPush = Buffer.alloc(64, 1);
    forgedPush.set([0x17, 0x20]);
    forgedPush.writeUInt32LE(controller.connection.serialNumber, 4);

    for (const datagram of [forgedPush, forgedPush.subarray(0, 5)]) {
      socket.send(datagram, port, LOOPBACK_ADDRESS);
    }
    swipeCards(controller, [1]);

    await expect.poll(() => listCardNumbers(events), POLL_OPTIONS).toEqual([1]);
  });
});

describe('door alarms', () => {
  it('reports a door that stays open after a valid entry as held open', async () => {
    const {controller, events, statusesById} = await startUhppoteFixture();
    controller.setContactOpen(1, true);
    controller.startPulse(1);
    await expect
      .poll(() => statusesById.get('front')?.isRelayActive)
      .toBe(true);

    advanceClockByMinutes(1);

    await expect.poll(() => listAlarmTypes(events)).toEqual(['DoorHeldOpen']);
    expect(statusesById.get('front')?.alarm).toBe('heldOpen');
  });

  it('reports a forced door once when the controller logs it too', async () => {
    const {controller, events} = await startUhppoteFixture();

    controller.setContactOpen(1, true);
    controller.logEvent(REASON_CODES.forced, 1);
    controller.logEvent(REASON_CODES.fire);

    await expect
      .poll(() => listAlarmTypes(events))
      .toEqual(['DoorForced', 'FireAlarm']);
  });

  it('reports a forced door once when its batch is read twice', async () => {
    const {controller, events} = await startUhppoteFixture();
    let droppedReadCount = 0;
    // The fire alarm is record 3, and a read fails after three attempts.
    controller.setInterceptor(
      ({functionName, packet}) =>
        functionName === 'getEvent' &&
        packet.readUInt32LE(8) === 3 &&
        droppedReadCount++ < 3,
    );

    controller.setContactOpen(1, true);
    controller.logEvent(REASON_CODES.forced, 1);
    controller.logEvent(REASON_CODES.fire);

    await expect
      .poll(() => listAlarmTypes(events))
      .toEqual(['DoorForced', 'FireAlarm']);
  });

  it('keeps a derived alarm whose commit failed', async () => {
    const {controller, events, listener} = await startUhppoteFixture();
    listener.onEvents.mockRejectedValueOnce(new Error('Connection lost'));

    controller.setContactOpen(1, true);

    await expect.poll(() => listAlarmTypes(events)).toEqual(['DoorForced']);
  });
});
