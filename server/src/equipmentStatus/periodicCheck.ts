import {createCoalescedJob} from '../concurrency/coalescedJob.js';

/** Runs `runCheck` now, and again after the delay in milliseconds that it resolves with, or `retryDelayMs` after a rejection. */
export function startPeriodicCheck(
  runCheck: () => Promise<number>,
  retryDelayMs: number,
  onError: (error: unknown) => void,
) {
  let timer: NodeJS.Timeout | undefined;
  let isStopped = false;
  const job = createCoalescedJob(async () => {
    clearTimeout(timer);
    let delayMs = retryDelayMs;
    try {
      delayMs = await runCheck();
    } finally {
      if (!isStopped) {
        timer = setTimeout(job.requestRun, delayMs);
      }
    }
  }, onError);
  job.requestRun();

  return {
    async runNow() {
      job.requestRun();
      await job.waitUntilIdle();
    },
    /** Does not wait for a run in progress. */
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
