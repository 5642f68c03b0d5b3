import {createInterface} from 'node:readline';
import type {Readable, Writable} from 'node:stream';

/** Any answer but "y" or "yes", and the end of the input, count as no. */
export function createConfirmationPrompt(input: Readable, output: Writable) {
  return async function askForConfirmation(question: string): Promise<boolean> {
    output.write(`${question} [y/N] `);
    const readline = createInterface({input});
    const line = await readline[Symbol.asyncIterator]().next();
    readline.close();
    return !line.done && /^y(es)?$/i.test(line.value.trim());
  };
}
