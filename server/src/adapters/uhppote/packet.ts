const PACKET_BYTE_COUNT = 64;
const START_BYTE = 0x17;
/** Firmware 6.62 starts its status packets with this byte. */
const ALTERNATE_START_BYTE = 0x19;
const SERIAL_NUMBER_OFFSET = 4;

export const STATUS_FUNCTION_CODE = 0x20;
/** Destructive functions require this value at offset 8. */
export const MAGIC_WORD = 0x55aaaa55;

export function createPacket(
  functionCode: number,
  serialNumber: number,
): Buffer {
  const packet = Buffer.alloc(PACKET_BYTE_COUNT);
  packet.writeUInt8(START_BYTE, 0);
  packet.writeUInt8(functionCode, 1);
  packet.writeUInt32LE(serialNumber, SERIAL_NUMBER_OFFSET);
  return packet;
}

/** True for a complete packet of this function from this controller. */
export function isExpectedPacket(
  datagram: Buffer,
  functionCode: number,
  serialNumber: number,
): boolean {
  const hasStartByte =
    datagram[0] === START_BYTE ||
    (datagram[0] === ALTERNATE_START_BYTE &&
      functionCode === STATUS_FUNCTION_CODE);
  return (
    datagram.length === PACKET_BYTE_COUNT &&
    hasStartByte &&
    datagram[1] === functionCode &&
    datagram.readUInt32LE(SERIAL_NUMBER_OFFSET) === serialNumber
  );
}

/** Writes the digits of a date or time, such as "2026-05-02" or "08:30", as binary-coded decimal. */
export function writeBcd(packet: Buffer, offset: number, text: string): void {
  packet.write(text.replace(/\D/g, ''), offset, 'hex');
}

/** Reads binary-coded decimal into `pattern`, one digit for each "#". The digits are not validated. */
export function readBcd(
  packet: Buffer,
  offset: number,
  pattern: string,
): string {
  const digits = packet.toString('hex', offset);
  let digitIndex = 0;
  return pattern.replace(/#/g, () => digits.charAt(digitIndex++));
}
