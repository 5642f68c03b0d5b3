import type {Logger} from 'pino';
import {createSerialQueue} from '../concurrency/serialQueue.js';
import {isDatabaseOutageError} from './connectionError.js';

const RETRY_INTERVAL_MS = 1000;

type Write = () => Promise<unknown>;

export type DeferredWrites = ReturnType<typeof startDeferredWrites>;

/**
 * Holds the records of actions that took effect during a database outage, and stores them in order
 * afterwards. They are in memory only, so each `description` is logged in case the process ends first.
 */
export function startDeferredWrites(logger: Logger, onDeferral: () => void) {
  const pendingWrites = new Set<{description: string; write: Write}>();
  const flushQueue = createSerialQueue();

  /** `description` names the action, its target and its operator. */
  function deferWrite(description: string, write: Write) {
    logger.warn({description}, 'Write deferred');
    pendingWrites.add({description, write});
    onDeferral();
  }

  const listDescriptions = () =>
    [...pendingWrites].map(({description}) => description);

  async function runWrites() {
    for (const pendingWrite of pendingWrites) {
      const {description, write} = pendingWrite;
      try {
        await write();
      } catch (error) {
        if (isDatabaseOutageError(error)) {
          throw error;
        }
        logger.error({err: error, description}, 'Deferred write dropped');
      }
      pendingWrites.delete(pendingWrite);
    }
  }

  /** Rejects while the outage lasts. Await it before a write that must follow the deferred ones. */
  const flush = () => flushQueue.runTask(runWrites);

  const timer = setInterval(() => {
    if (flushQueue.isIdle()) {
      flush().catch(() => {});
    }
  }, RETRY_INTERVAL_MS);

  return {
    deferWrite,
    flush,
    isDeferred: (description: string) =>
      listDescriptions().includes(description),
    /** Runs `write` after the deferred writes. Resolves with false when an outage has deferred it too. */
    async writeOrDefer(description: string, write: Write): Promise<boolean> {
      try {
        await flush();
        await write();
        return true;
      } catch (error) {
        if (!isDatabaseOutageError(error)) {
          throw error;
        }
        deferWrite(description, write);
        return false;
      }
    },
    async stop() {
      clearInterval(timer);
      await flush().catch((error: unknown) =>
        logger.error(
          {err: error, descriptions: listDescriptions()},
          'Deferred writes lost',
        ),
      );
    },
  };
}
