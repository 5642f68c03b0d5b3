import {describe, expect, it} from 'vitest';
import {getLocalTime} from '../../../src/adapters/uhppote/clock.js';
import type {EventRecord} from '../../../src/adapters/uhppote/controllerRequests.js';
import {convertEventRecord} from '../../../src/adapters/uhppote/eventRecords.js';
import {wiringSchema} from '../../../src/adapters/wiring.js';
import {isAlarmType} from '../../../src/events/eventTypes.js';

const CONTROLLER = {
  id: 'controller',
  serialNumber: 1,
  address: '127.0.0.1',
  port: 1,
  wirings: [
    {
      ...wiringSchema.parse({relayNumber: 1}),
      accessPointId: 'front',
      siteId: 'office',
    },
  ],
};

function convertRecord(fields: Partial<EventRecord>) {
  const record: EventRecord = {
    index: 1,
    isOverwritten: false,
    isSwipe: false,
    relayNumber: 1,
    cardNumber: 1001,
    localTime: getLocalTime('UTC'),
    reasonCode: 1,
    ...fields,
  };
  return convertEventRecord(record, CONTROLLER, 'UTC');
}

describe('convertEventRecord', () => {
  it.each([
    [2, 'AccessGranted', 'front', false],
    [3, 'AccessGranted', 'front', false],
    [23, 'DoorOpened', 'front', false],
    [24, 'DoorClosed', 'front', false],
    [25, 'DoorOpenedByPasscode', 'front', true],
    [31, 'ExitRefused', 'front', true],
    [32, 'ExitRefused', 'front', true],
    [33, 'ExitRefused', 'front', true],
    [34, 'Duress', 'front', true],
    [40, 'ForcedLockInput', 'controller', true],
    [41, 'ZoneAlarm', 'controller', true],
    [42, 'ZoneAlarm', 'controller', true],
    [43, 'EmergencyAlarm', 'controller', true],
    [44, 'UnexpectedRemoteOpen', 'front', true],
    [45, 'UnexpectedRemoteOpen', 'front', true],
  ])('converts reason %i to %s', (reasonCode, type, sourceId, isAlarm) => {
    const event = convertRecord({reasonCode});

    expect(event).toMatchObject({type, sourceId});
    expect(isAlarmType(event.type)).toBe(isAlarm);
  });

  it('keeps the code and the card of an unknown reason', () => {
    expect(convertRecord({reasonCode: 99, isSwipe: true})).toMatchObject({
      type: 'UnknownControllerEvent',
      cardNumber: '1001',
      details: {recordCode: 99},
    });
  });

  it('does not store a passcode as a card number', () => {
    expect(
      convertRecord({reasonCode: 25, isSwipe: true}).cardNumber,
    ).toBeUndefined();
  });

  it('gives a record of an unwired relay to the controller', () => {
    expect(convertRecord({relayNumber: 2}).sourceId).toBe('controller');
  });

  it("files an impossible time at its arrival, beside the controller's time", () => {
    const arrivalTime = Date.now();

    const event = convertRecord({localTime: '2000-01-01T00:04:10'});

    expect(event.time.getTime()).toBeGreaterThanOrEqual(arrivalTime);
    expect(event.details).toEqual({controllerTime: '2000-01-01T00:04:10'});
  });
});
