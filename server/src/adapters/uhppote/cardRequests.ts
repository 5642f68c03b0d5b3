import {readBcd, writeBcd} from './packet.js';
import {createWriteRequest, type Request} from './request.js';

/** The controller requires both ends of every date range, within these years. */
export const MIN_DATE = '2000-01-01';
export const MAX_DATE = '2099-12-31';

export const NO_ACCESS = 0;
export const MIN_PROFILE_ID = 2;
export const MAX_PROFILE_ID = 254;
export const NO_LINKED_PROFILE = 0;

/** Card numbers that a read by index returns in place of a card. */
export const END_OF_CARD_LIST = 0;
export const DELETED_CARD = 0xffffffff;

const DATE_PATTERN = '####-##-##';
const SEGMENT_OFFSETS = [24, 28, 32];

export type CardRecord = {
  cardNumber: number;
  validFrom: string;
  expiresOn: string;
  /** One for each relay: NO_ACCESS or a time profile's id. The value 1 grants at all hours and cannot be restricted, so it is never written. */
  permissions: number[];
  /** 0 for none. */
  pin: number;
};

/** HH:mm. The controller includes both minutes. */
export type TimeSegment = {start: string; end: string};

export type WeeklyHours = {
  validFrom: string;
  expiresOn: string;
  /** Monday first. */
  weekdayFlags: boolean[];
  /** Exactly three. */
  segments: TimeSegment[];
};

export type TimeProfile = {hours: WeeklyHours; linkedProfileId: number};

export function createPutCardRequest(card: CardRecord): Request<boolean> {
  return createWriteRequest(0x50, packet => {
    packet.writeUInt32LE(card.cardNumber, 8);
    writeBcd(packet, 12, card.validFrom);
    writeBcd(packet, 16, card.expiresOn);
    packet.set(card.permissions, 20);
    packet.writeUIntLE(card.pin, 24, 3);
  });
}

export function createDeleteCardRequest(cardNumber: number): Request<boolean> {
  return createWriteRequest(0x52, packet =>
    packet.writeUInt32LE(cardNumber, 8),
  );
}

export function createGetCardCountRequest(): Request<number> {
  return {
    functionCode: 0x58,
    isIdempotent: true,
    readPayload: packet => packet.readUInt32LE(8),
  };
}

/** The reply is null when the controller does not hold the card. */
export function createGetCardRequest(
  cardNumber: number,
): Request<CardRecord | null> {
  return {
    functionCode: 0x5a,
    isIdempotent: true,
    writePayload: packet => packet.writeUInt32LE(cardNumber, 8),
    readPayload: packet => {
      const card = readCardRecord(packet);
      if (card.cardNumber === cardNumber) {
        return card;
      }
      return card.cardNumber === 0 ? null : undefined;
    },
  };
}

/** The first card has index 1. */
export function createGetCardByIndexRequest(
  index: number,
): Request<CardRecord> {
  return {
    functionCode: 0x5c,
    isIdempotent: true,
    writePayload: packet => packet.writeUInt32LE(index, 8),
    readPayload: readCardRecord,
  };
}

export function createSetTimeProfileRequest(
  profileId: number,
  {hours, linkedProfileId}: TimeProfile,
): Request<boolean> {
  return createWriteRequest(0x88, packet => {
    packet.writeUInt8(profileId, 8);
    writeBcd(packet, 9, hours.validFrom);
    writeBcd(packet, 13, hours.expiresOn);
    packet.set(hours.weekdayFlags.map(Number), 17);
    writeBcd(
      packet,
      24,
      hours.segments.map(({start, end}) => start + end).join(''),
    );
    packet.writeUInt8(linkedProfileId, 36);
  });
}

/** The reply is null when the controller does not hold the profile. */
export function createGetTimeProfileRequest(
  profileId: number,
): Request<TimeProfile | null> {
  return {
    functionCode: 0x98,
    isIdempotent: true,
    writePayload: packet => packet.writeUInt8(profileId, 8),
    readPayload: packet => {
      if (packet[8] === profileId) {
        return readTimeProfile(packet);
      }
      return packet[8] === 0 ? null : undefined;
    },
  };
}

function readCardRecord(packet: Buffer): CardRecord {
  return {
    cardNumber: packet.readUInt32LE(8),
    validFrom: readBcd(packet, 12, DATE_PATTERN),
    expiresOn: readBcd(packet, 16, DATE_PATTERN),
    permissions: [...packet.subarray(20, 24)],
    pin: packet.readUIntLE(24, 3),
  };
}

function readTimeProfile(packet: Buffer): TimeProfile {
  return {
    hours: {
      validFrom: readBcd(packet, 9, DATE_PATTERN),
      expiresOn: readBcd(packet, 13, DATE_PATTERN),
      weekdayFlags: [...packet.subarray(17, 24)].map(flag => flag === 1),
      segments: SEGMENT_OFFSETS.map(offset => ({
        start: readBcd(packet, offset, '##:##'),
        end: readBcd(packet, offset + 2, '##:##'),
      })),
    },
    linkedProfileId: packet.readUInt8(36),
  };
}
