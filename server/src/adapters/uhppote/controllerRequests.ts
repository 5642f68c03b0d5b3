import {readBcd, STATUS_FUNCTION_CODE, writeBcd} from './packet.js';
import {createWriteRequest, type Request} from './request.js';
import {RELAY_NUMBERS} from './settings.js';

export const DOOR_MODE_CODES = {open: 1, controlled: 3} as const;
export const OLDEST_EVENT_INDEX = 0;
export const NEWEST_EVENT_INDEX = 0xffffffff;

export type ControllerStatus = {
  lastEventIndex: number;
  /** ISO 8601 without a zone, as the controller's clock shows it. */
  localTime: string;
  activeRelayNumbers: number[];
  openContactNumbers: number[];
  isForcedLockInputActive: boolean;
  isFireInputActive: boolean;
};

type DoorControl = {modeCode: number; unlockSeconds: number};

export type EventRecord = {
  /** 0 when the log has no such record. */
  index: number;
  isOverwritten: boolean;
  isSwipe: boolean;
  relayNumber: number;
  cardNumber: number;
  localTime: string;
  reasonCode: number;
};

export function createGetStatusRequest(): Request<ControllerStatus> {
  return {
    functionCode: STATUS_FUNCTION_CODE,
    isIdempotent: true,
    readPayload: packet => ({
      lastEventIndex: packet.readUInt32LE(8),
      localTime: `${readBcd(packet, 51, '20##-##-##')}T${readBcd(packet, 37, '##:##:##')}`,
      activeRelayNumbers: RELAY_NUMBERS.filter(
        relayNumber => packet.readUInt8(49) & (1 << (relayNumber - 1)),
      ),
      openContactNumbers: RELAY_NUMBERS.filter(
        relayNumber => packet[27 + relayNumber] === 1,
      ),
      isForcedLockInputActive: (packet.readUInt8(50) & 0b01) !== 0,
      isFireInputActive: (packet.readUInt8(50) & 0b10) !== 0,
    }),
  };
}

export function createSetTimeRequest(localTime: string): Request<true> {
  return {
    functionCode: 0x30,
    isIdempotent: true,
    writePayload: packet => writeBcd(packet, 8, localTime),
    readPayload: () => true,
  };
}

export function createOpenDoorRequest(relayNumber: number): Request<boolean> {
  return {
    ...createWriteRequest(0x40, packet => packet.writeUInt8(relayNumber, 8)),
    isIdempotent: false,
  };
}

export function createGetDoorControlRequest(
  relayNumber: number,
): Request<DoorControl> {
  return {
    functionCode: 0x82,
    isIdempotent: true,
    writePayload: packet => packet.writeUInt8(relayNumber, 8),
    readPayload: packet =>
      packet[8] === relayNumber
        ? {modeCode: packet.readUInt8(9), unlockSeconds: packet.readUInt8(10)}
        : undefined,
  };
}

export function createSetDoorControlRequest(
  relayNumber: number,
  mode: keyof typeof DOOR_MODE_CODES,
  unlockSeconds: number,
): Request<DoorControl> {
  return {
    ...createGetDoorControlRequest(relayNumber),
    functionCode: 0x80,
    writePayload: packet =>
      packet.set([relayNumber, DOOR_MODE_CODES[mode], unlockSeconds], 8),
  };
}

export function createRecordDoorEventsRequest(): Request<boolean> {
  return createWriteRequest(0x8e, packet => packet.writeUInt8(1, 8));
}

export function createSetListenerRequest(
  address: string,
  port: number,
): Request<boolean> {
  return createWriteRequest(0x90, packet => {
    packet.set(address.split('.').map(Number), 8);
    packet.writeUInt16LE(port, 12);
  });
}

export function createActivateKeypadsRequest(
  relayNumbers: number[],
): Request<boolean> {
  return createWriteRequest(0xa4, packet => {
    for (const relayNumber of relayNumbers) {
      packet.writeUInt8(1, 7 + relayNumber);
    }
  });
}

export function createGetEventRequest(index: number): Request<EventRecord> {
  const isRelativeIndex =
    index === OLDEST_EVENT_INDEX || index === NEWEST_EVENT_INDEX;
  return {
    functionCode: 0xb0,
    isIdempotent: true,
    writePayload: packet => packet.writeUInt32LE(index, 8),
    readPayload: packet => {
      const record = {
        index: packet.readUInt32LE(8),
        isOverwritten: packet[12] === 0xff,
        isSwipe: packet[12] === 1,
        relayNumber: packet.readUInt8(14),
        cardNumber: packet.readUInt32LE(16),
        localTime: readBcd(packet, 20, '####-##-##T##:##:##'),
        reasonCode: packet.readUInt8(27),
      };
      return isRelativeIndex || record.index === index || record.index === 0
        ? record
        : undefined;
    },
  };
}
