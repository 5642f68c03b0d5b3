import {createRequire} from 'node:module';
import {describe, expect, it} from 'vitest';
import {
  createDeleteCardRequest,
  createGetCardByIndexRequest,
  createGetCardCountRequest,
  createGetCardRequest,
  createGetTimeProfileRequest,
  createPutCardRequest,
  createSetTimeProfileRequest,
} from '../../../src/adapters/uhppote/cardRequests.js';
import {
  createGetDoorControlRequest,
  createGetEventRequest,
  createGetStatusRequest,
  createOpenDoorRequest,
  createRecordDoorEventsRequest,
  createSetDoorControlRequest,
  createSetListenerRequest,
  createSetTimeRequest,
} from '../../../src/adapters/uhppote/controllerRequests.js';
import {
  encodeRequest,
  type Request,
} from '../../../src/adapters/uhppote/request.js';
import {setClock} from '../../support/clock.js';
import {
  LOOPBACK_ADDRESS,
  startFakeController,
} from '../../support/uhppote/fakeController.js';

// The package has no type declarations.
const uhppoted = createRequire(import.meta.url)('uhppoted');

const PUT_CARD_ARGUMENTS = [
  987654321,
  '2026-01-02',
  '2027-03-04',
  {1: true, 2: false, 3: 29, 4: false},
];

const PROFILE = {
  id: 29,
  valid: {from: '2026-01-02', to: '2027-03-04'},
  weekdays: ['Monday', 'Wednesday', 'Sunday'],
  segments: [
    {start: '08:15', end: '11:30'},
    {start: '13:00', end: '17:59'},
    {start: '22:00', end: '23:59'},
  ],
  linkedTo: 30,
};

async function connectClient() {
  const controller = await startFakeController();
  const {address, port, serialNumber} = controller.connection;
  // The package broadcasts by default, so its bind, broadcast and listen addresses are all explicit.
  const config = new uhppoted.Config(
    'test',
    LOOPBACK_ADDRESS,
    `${address}:${port}`,
    `${LOOPBACK_ADDRESS}:0`,
    15_000,
  );
  return {
    controller,
    callClient: (method: string, ...args: unknown[]) =>
      uhppoted[method]({config}, serialNumber, ...args),
  };
}

describe('the uhppoted package, as a client of the fake controller', () => {
  it.each<[string, unknown[], Request<unknown>]>([
    ['getStatus', [], createGetStatusRequest()],
    [
      'setTime',
      ['2026-01-02 03:04:05'],
      createSetTimeRequest('2026-01-02T03:04:05'),
    ],
    ['openDoor', [3], createOpenDoorRequest(3)],
    ['getDoorControl', [2], createGetDoorControlRequest(2)],
    [
      'setDoorControl',
      [2, 7, 'normally open'],
      createSetDoorControlRequest(2, 'open', 7),
    ],
    [
      'setDoorControl',
      [4, 9, 'controlled'],
      createSetDoorControlRequest(4, 'controlled', 9),
    ],
    ['recordSpecialEvents', [true], createRecordDoorEventsRequest()],
    [
      'setListener',
      [LOOPBACK_ADDRESS, 60001],
      createSetListenerRequest(LOOPBACK_ADDRESS, 60001),
    ],
    ['getCards', [], createGetCardCountRequest()],
    ['getCard', [1001], createGetCardRequest(1001)],
    ['getCardByIndex', [7], createGetCardByIndexRequest(7)],
    ['deleteCard', [1001], createDeleteCardRequest(1001)],
    ['getTimeProfile', [29], createGetTimeProfileRequest(29)],
    ['getEvent', [1], createGetEventRequest(1)],
    [
      'putCard',
      PUT_CARD_ARGUMENTS,
      createPutCardRequest({
        cardNumber: 987654321,
        validFrom: '2026-01-02',
        expiresOn: '2027-03-04',
        permissions: [1, 0, 29, 0],
        pin: 0,
      }),
    ],
    [
      'setTimeProfile',
      [PROFILE],
      createSetTimeProfileRequest(29, {
        hours: {
          validFrom: '2026-01-02',
          expiresOn: '2027-03-04',
          weekdayFlags: [true, false, true, false, false, false, true],
          segments: PROFILE.segments,
        },
        linkedProfileId: 30,
      }),
    ],
  ])('encodes %s as the adapter does', async (method, args, request) => {
    const {controller, callClient} = await connectClient();
    controller.swipeCard(1, 1001);

    await callClient(method, ...args);

    expect(controller.requests[0]?.packet).toEqual(
      encodeRequest(request, controller.connection.serialNumber),
    );
  });

  it('reads the clock, contacts, relays and last event from a status', async () => {
    setClock('2026-01-02T03:04:05Z');
    const {controller, callClient} = await connectClient();
    controller.setContactOpen(2, true);
    controller.swipeCard(1, 1001);
    await callClient('setDoorControl', 3, 5, 'normally open');

    const {state} = await callClient('getStatus');

    expect(state).toMatchObject({
      system: {date: '2026-01-02', time: expect.stringMatching(/^03:04/)},
      doors: {1: false, 2: true, 3: false, 4: false},
      // The package decodes the single relay bits wrongly, so only the byte is compared.
      relays: {state: 0b0100},
      event: {index: 1},
    });
  });

  it('reads back a card', async () => {
    const {callClient} = await connectClient();
    await callClient('putCard', ...PUT_CARD_ARGUMENTS);

    const {card} = await callClient('getCardByIndex', 1);

    expect(card).toEqual({
      number: 987654321,
      valid: {from: '2026-01-02', to: '2027-03-04'},
      doors: {1: true, 2: false, 3: 29, 4: false},
    });
  });

  it('reads back a time profile', async () => {
    const {callClient} = await connectClient();
    await callClient('setTimeProfile', PROFILE);

    const {profile} = await callClient('getTimeProfile', 29);

    expect(profile).toEqual(PROFILE);
  });

  it('reads a swipe from the event log', async () => {
    setClock('2026-01-02T03:04:05Z');
    const {controller, callClient} = await connectClient();
    controller.swipeCard(4, 987654321);

    const {event} = await callClient('getEvent', 1);

    expect(event).toMatchObject({
      index: 1,
      granted: false,
      door: 4,
      card: 987654321,
      timestamp: expect.stringMatching(/^2026-01-02 03:04/),
      reason: {code: 18},
    });
  });
});
