import {decryptText, encryptText} from './encryption.js';

/** Padding hides the length of the PIN. */
const PADDED_PIN_LENGTH = 6;

export function encryptPin(key: Buffer, cardId: string, pin: string): Buffer {
  return encryptText(key, cardId, pin.padEnd(PADDED_PIN_LENGTH));
}

/** Returns null when `encryptedPin` was not encrypted with this `key` and `cardId`. */
export function decryptPin(
  key: Buffer,
  cardId: string,
  encryptedPin: Buffer,
): string | null {
  return decryptText(key, cardId, encryptedPin)?.trimEnd() ?? null;
}
