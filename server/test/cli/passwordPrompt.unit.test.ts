import {PassThrough} from 'node:stream';
import {describe, expect, it} from 'vitest';
import {createPasswordReader} from '../../src/cli/passwordPrompt.js';

function enterText(text: string, isTTY: boolean) {
  const input = Object.assign(new PassThrough(), {isTTY});
  const output = new PassThrough();
  const password = createPasswordReader(input, output)();
  input.end(text);
  return {password, output};
}

describe('the password prompt', () => {
  it('asks twice on a terminal and echoes nothing', async () => {
    const {password, output} = enterText('secret\rsecret\r', true);

    expect(await password).toBe('secret');
    expect(String(output.read())).toBe('Password: \nRepeat the password: \n');
  });

  it('refuses two different entries', async () => {
    const {password} = enterText('secret\rsecrte\r', true);

    await expect(password).rejects.toThrow('differ');
  });

  it('reads one line from a pipe', async () => {
    const {password} = enterText(' two words \n', false);

    expect(await password).toBe(' two words ');
  });

  it('refuses an empty pipe', async () => {
    const {password} = enterText('', false);

    await expect(password).rejects.toThrow('No password');
  });
});
