import {setImmediate} from 'node:timers/promises';
import type {RequestHandler, Response} from 'express';
import pLimit from 'p-limit';

const MAX_RUNNING_READ_COUNT = 4;
/** For this long after a write arrives, reads run one at a time. A command reaches its controller after its response. */
const WRITE_PRIORITY_MS = 200;
/** With this many reads waiting, each also waits BACKLOG_PAUSE_MS during that time, which leaves the write most event loop iterations. */
const MIN_BACKLOG_READ_COUNT = 50;
const BACKLOG_PAUSE_MS = 10;
/** A read that has waited this long ends that priority, so that a flow of writes cannot push it past the app's timeout of 15 s. */
const MAX_YIELD_DURATION_MS = 5000;
/** After this time a slow query or a download stops counting as running, so that it does not block other reads. */
const MAX_SLOT_DURATION_MS = 250;

/**
 * Runs a few authenticated reads at a time, and everything else at once. A command takes about
 * 20 event loop iterations, each of which would otherwise include every read that has arrived.
 * Requests without a token are sign-ins, the health check and video, which must not wait either.
 * No read starts before `waitForUrgentWork` resolves.
 */
export function createReadQueue(
  waitForUrgentWork: () => Promise<unknown>,
): RequestHandler {
  const limitReads = pLimit(MAX_RUNNING_READ_COUNT);
  let priorityTimer: NodeJS.Timeout | undefined;

  function prioritizeWrite() {
    limitReads.concurrency = 1;
    clearTimeout(priorityTimer);
    priorityTimer = setTimeout(() => {
      limitReads.concurrency = MAX_RUNNING_READ_COUNT;
    }, WRITE_PRIORITY_MS).unref();
  }

  return (request, response, next) => {
    if (!request.get('Authorization')) {
      next();
      return;
    }
    if (request.method !== 'GET') {
      prioritizeWrite();
      next();
      return;
    }
    const arrivalTime = performance.now();
    void limitReads(async () => {
      await waitForUrgentWork();
      if (performance.now() - arrivalTime > MAX_YIELD_DURATION_MS) {
        limitReads.concurrency = MAX_RUNNING_READ_COUNT;
      }
      if (
        limitReads.concurrency === 1 &&
        limitReads.pendingCount >= MIN_BACKLOG_READ_COUNT
      ) {
        await new Promise(resolve => setTimeout(resolve, BACKLOG_PAUSE_MS));
      }
      // A read that needs no query would otherwise start the next in the same iteration.
      await setImmediate();
      if (!request.socket.destroyed) {
        const responseEnd = waitForResponseEnd(response);
        next();
        await responseEnd;
      }
    });
  };
}

/** Unlike `finish`, `prefinish` does not wait for a slow client to receive the body. */
function waitForResponseEnd(response: Response): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, MAX_SLOT_DURATION_MS);
    response.once('prefinish', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}
