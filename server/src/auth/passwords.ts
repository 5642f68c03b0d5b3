import {hash, verify} from '@node-rs/argon2';

// Normalization makes an accented password match whichever keyboard composed it.
const UNICODE_FORM = 'NFKC';

/** Hashes with the library's default algorithm, Argon2id. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(UNICODE_FORM));
}

/** With `passwordHash` undefined it does the same work and returns false, so timing does not reveal an unknown username. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash === undefined) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password.normalize(UNICODE_FORM));
}
