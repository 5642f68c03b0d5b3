import {createCipheriv, createDecipheriv, randomBytes} from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/** Returns nonce, ciphertext and tag. `ownerId` is authenticated, so the result cannot be copied to another row. */
export function encryptText(
  key: Buffer,
  ownerId: string,
  text: string,
): Buffer {
  const nonce = randomBytes(NONCE_BYTE_COUNT);
  const cipher = createCipheriv(ALGORITHM, key, nonce);
  cipher.setAAD(Buffer.from(ownerId));
  return Buffer.concat([
    nonce,
    cipher.update(text),
    cipher.final(),
    cipher.getAuthTag(),
  ]);
}

/** Returns null when `encrypted` was not encrypted with this `key` and `ownerId`. */
export function decryptText(
  key: Buffer,
  ownerId: string,
  encrypted: Buffer,
): string | null {
  try {
    const nonce = encrypted.subarray(0, NONCE_BYTE_COUNT);
    const decipher = createDecipheriv(ALGORITHM, key, nonce);
    decipher.setAAD(Buffer.from(ownerId));
    decipher.setAuthTag(encrypted.subarray(-TAG_BYTE_COUNT));
    return Buffer.concat([
      decipher.update(encrypted.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT)),
      decipher.final(),
    ]).toString();
  } catch {
    return null;
  }
}
