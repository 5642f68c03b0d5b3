import {createHash, randomBytes, randomInt} from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;
/** 32 characters, without i, l, o and 1, which are confused when read aloud or copied by hand. */
const READABLE_ALPHABET = 'abcdefghjkmnpqrstuvwxyz023456789';
const GROUP_LENGTH = 4;

export function createToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Returns a secret such as "k7pq-2mxa", with 20 random bits per group. */
export function createReadableSecret(groupCount: number): string {
  const createCharacter = () =>
    READABLE_ALPHABET[randomInt(READABLE_ALPHABET.length)];
  return Array.from({length: groupCount}, () =>
    Array.from({length: GROUP_LENGTH}, createCharacter).join(''),
  ).join('-');
}
