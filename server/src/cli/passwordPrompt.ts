import {createInterface} from 'node:readline';
import type {Readable, Writable} from 'node:stream';
import {StartupError} from '../runtime/startupError.js';

/** Asks twice without echo on a terminal. From a pipe it reads one line, for scripts. */
export function createPasswordReader(
  input: Readable & {isTTY?: boolean},
  promptOutput: Writable,
) {
  return async function readPassword(): Promise<string> {
    // In terminal mode readline turns the echo off, and without `output` it echoes nothing itself.
    const readline = createInterface({
      input,
      terminal: input.isTTY,
      historySize: 0,
    });
    const lines = readline[Symbol.asyncIterator]();

    async function readLine(): Promise<string> {
      const line = await lines.next();
      if (line.done) {
        throw new StartupError('No password was entered.');
      }
      return line.value;
    }

    function promptForLine(prompt: string): Promise<string> {
      promptOutput.write(prompt);
      return readLine().finally(() => promptOutput.write('\n'));
    }

    try {
      if (!input.isTTY) {
        return await readLine();
      }
      const password = await promptForLine('Password: ');
      if (password !== (await promptForLine('Repeat the password: '))) {
        throw new StartupError('The passwords differ.');
      }
      return password;
    } finally {
      readline.close();
    }
  };
}
