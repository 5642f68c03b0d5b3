import type {Logger} from 'pino';
import {createCoalescedJob} from './coalescedJob.js';

/** A coalesced job for a timer. Of consecutive failures it logs only the first, so an outage cannot flood the log. */
export function createLoggedJob(
  job: () => Promise<void>,
  logger: Logger,
  failureMessage: string,
) {
  let isFailing = false;
  return createCoalescedJob(
    async () => {
      await job();
      isFailing = false;
    },
    error => {
      if (!isFailing) {
        logger.warn({err: error}, failureMessage);
      }
      isFailing = true;
    },
  );
}
