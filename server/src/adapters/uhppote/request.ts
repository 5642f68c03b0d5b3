import type {Deadline} from '../../concurrency/deadline.js';
import {createPacket, isExpectedPacket} from './packet.js';

/** One function of the protocol, with its arguments. */
export type Request<Reply> = {
  functionCode: number;
  /** False when a second transmission would have a second effect. */
  isIdempotent: boolean;
  writePayload?: (packet: Buffer) => void;
  /** Returns undefined when the packet answers other arguments. */
  readPayload: (packet: Buffer) => Reply | undefined;
};

/** Resolves with the reply, or rejects with an EquipmentError. Transmits nothing after `deadline`. */
export type SendRequest = <Reply>(
  request: Request<Reply>,
  deadline?: Deadline,
) => Promise<Reply>;

export function encodeRequest(
  request: Request<unknown>,
  serialNumber: number,
): Buffer {
  const packet = createPacket(request.functionCode, serialNumber);
  request.writePayload?.(packet);
  return packet;
}

/** Returns undefined when `datagram` is not a reply to `request`. */
export function decodeReply<Reply>(
  request: Request<Reply>,
  serialNumber: number,
  datagram: Buffer,
): Reply | undefined {
  return isExpectedPacket(datagram, request.functionCode, serialNumber)
    ? request.readPayload(datagram)
    : undefined;
}

/** An idempotent request whose reply says only whether the controller accepted it. */
export function createWriteRequest(
  functionCode: number,
  writePayload: (packet: Buffer) => void,
): Request<boolean> {
  return {
    functionCode,
    isIdempotent: true,
    writePayload,
    readPayload: packet => packet[8] === 1,
  };
}
