import {setTimeout as delay} from 'node:timers/promises';

/** An attempt that has run this long counts as hanging, and no further worker waits for it. */
const MAX_WAIT_MS = 2000;

/** Runs one attempt per recipient at a time, so that a recipient that hangs occupies one worker only. */
export function createRecipientLocks() {
  const releasesByRecipient = new Map<
    string,
    Promise<'released' | 'hanging'>
  >();

  /** Resolves with false, without running `operation`, when another attempt for `recipient` hangs. */
  return async function runExclusively(
    recipient: string,
    operation: () => Promise<void>,
  ): Promise<boolean> {
    while (releasesByRecipient.has(recipient)) {
      if ((await releasesByRecipient.get(recipient)) === 'hanging') {
        return false;
      }
    }
    const attempt = operation().finally(() =>
      releasesByRecipient.delete(recipient),
    );
    releasesByRecipient.set(
      recipient,
      Promise.race([
        Promise.allSettled([attempt]).then(() => 'released' as const),
        delay(MAX_WAIT_MS, 'hanging' as const, {ref: false}),
      ]),
    );
    await attempt;
    return true;
  };
}
