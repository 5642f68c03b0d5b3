import {createHmac} from 'node:crypto';
import type {AppDriver} from './appDriver';

const BASE32_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567';

/** RFC 6238 without the server's library, as an authenticator app computes it. */
function generateCode(key: string): string {
  const bits = [...key.replaceAll(' ', '')]
    .map(digit => BASE32_ALPHABET.indexOf(digit).toString(2).padStart(5, '0'))
    .join('');
  const secret = Buffer.from(
    (bits.match(/.{8}/g) ?? []).map(byte => parseInt(byte, 2)),
  );
  const counter = Buffer.alloc(8);
  counter.writeUInt32BE(Math.floor(Date.now() / 30_000), 4);
  const digest = createHmac('sha1', secret).update(counter).digest();
  const value = digest.readUInt32BE(digest.readUInt8(19) % 16) % 2 ** 31;
  return String(value % 1_000_000).padStart(6, '0');
}

/** Fills in the code for the key that the setup form shows. */
export async function fillSetupCode(app: AppDriver): Promise<void> {
  const key = await app.getText(/^([A-Z2-7]{4} ?){8}$/).innerText();
  await app.getField('6-digit code').fill(generateCode(key));
}

export function readTemporaryPassword(app: AppDriver): Promise<string> {
  return app.getText(/^\w{4}(-\w{4}){3}$/).innerText();
}

export async function fillNewPassword(app: AppDriver, password: string) {
  await app.getField('New password').fill(password);
  await app.getField('Repeat the new password').fill(password);
}

export async function signOut(app: AppDriver): Promise<void> {
  await app.openArea('Settings');
  await app.getButton('Sign out').click();
  await app.confirmSheet('Sign out');
}
