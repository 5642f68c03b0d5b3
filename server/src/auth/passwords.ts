import {hash, verify} from '@node-rs/argon2';
import {ProblemError} from '../common/problem.js';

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

/** Hashes a password that an operator has chosen in place of `current.password`, unless it is easy to guess. */
export async function hashNewPassword(
  newPassword: string,
  current: {username: string; password: string},
): Promise<string> {
  if (
    newPassword.normalize(UNICODE_FORM) ===
    current.password.normalize(UNICODE_FORM)
  ) {
    throw new ProblemError(
      'PASSWORD_UNCHANGED',
      'newPassword equals the current password',
    );
  }
  if (await isEasyToGuess(newPassword, current.username)) {
    throw new ProblemError(
      'PASSWORD_TOO_COMMON',
      'newPassword is a common password, a repetition or the username',
    );
  }
  return hashPassword(newPassword);
}

export async function isEasyToGuess(
  password: string,
  username: string,
): Promise<boolean> {
  // Imported on first use, because the import decompresses 49,000 entries.
  const {dictionary} = await import('@zxcvbn-ts/language-common');
  const lowerCasePassword = password.normalize(UNICODE_FORM).toLowerCase();
  return (
    lowerCasePassword === username ||
    /^(.{1,4})\1+$/u.test(lowerCasePassword) ||
    dictionary['passwords-common'].includes(lowerCasePassword)
  );
}
