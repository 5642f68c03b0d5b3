import {createCipheriv, createDecipheriv, randomBytes} from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;
/** Padding hides the length of the PIN. */
const PADDED_PIN_LENGTH = 6;

/** Returns nonce, ciphertext and tag. `cardId` is authenticated, so the result cannot be copied to another card. */
export function encryptPin(key: Buffer, cardId: string, pin: string): Buffer {
  const nonce = randomBytes(NONCE_BYTE_COUNT);
  const cipher = createCipheriv(ALGORITHM, key, nonce);
  cipher.setAAD(Buffer.from(cardId));
  return Buffer.concat([
    nonce,
    cipher.update(pin.padEnd(PADDED_PIN_LENGTH)),
    cipher.final(),
    cipher.getAuthTag(),
  ]);
}

/** Returns null when `encryptedPin` was not encrypted with this `key` and `cardId`. */
export function decryptPin(
  key: Buffer,
  cardId: string,
  encryptedPin: Buffer,
): string | null {
  try {
    const nonce = encryptedPin.subarray(0, NONCE_BYTE_COUNT);
    const decipher = createDecipheriv(ALGORITHM, key, nonce);
    decipher.setAAD(Buffer.from(cardId));
    decipher.setAuthTag(encryptedPin.subarray(-TAG_BYTE_COUNT));
    const paddedPin = Buffer.concat([
      decipher.update(encryptedPin.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT)),
      decipher.final(),
    ]);
    return paddedPin.toString().trimEnd();
  } catch {
    return null;
  }
}
