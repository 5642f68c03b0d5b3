import {AxiosError, type AxiosAdapter} from 'axios';

/**
 * iOS opens 4 connections to a host and Android 5; further requests wait on the device, in order.
 * Each connection also costs the server time when all consoles lose theirs at once.
 */
const MAX_RUNNING_READ_COUNT = 2;

/** Keeps a connection free for commands while the server holds a console's reads in its queue, as after a reconnection. */
export function limitConcurrentReads(sendRequest: AxiosAdapter): AxiosAdapter {
  const waitingReads: (() => void)[] = [];
  let runningCount = 0;
  let lastResponseAt = 0;

  function startWaitingRead() {
    if (runningCount < MAX_RUNNING_READ_COUNT) {
      waitingReads.shift()?.();
    }
  }

  return async config => {
    if (config.method !== 'get') {
      return sendRequest(config);
    }
    const queuedAt = Date.now();
    await new Promise<void>(resolve => {
      waitingReads.push(() => {
        runningCount++;
        resolve();
      });
      startWaitingRead();
    });
    try {
      // The wait since the last response counts toward the timeout, so the reads of a
      // silent server fail together, and those of a busy one do not.
      const waitMs = Math.max(
        0,
        Date.now() - Math.max(queuedAt, lastResponseAt),
      );
      if (config.timeout && waitMs >= config.timeout) {
        throw new AxiosError(
          `The read waited ${waitMs} ms for a connection`,
          AxiosError.ETIMEDOUT,
        );
      }
      const timeout = config.timeout && config.timeout - waitMs;
      const response = await sendRequest({...config, timeout});
      lastResponseAt = Date.now();
      return response;
    } finally {
      runningCount--;
      startWaitingRead();
    }
  };
}
