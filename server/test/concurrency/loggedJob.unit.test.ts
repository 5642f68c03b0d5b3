import {expect, it} from 'vitest';
import {createLoggedJob} from '../../src/concurrency/loggedJob.js';
import {createLogger} from '../../src/runtime/logger.js';

it('logs the first of consecutive failures, and again after a success', async () => {
  const logLines: string[] = [];
  const errorMessages = ['first', 'second', undefined, 'third'];
  const job = createLoggedJob(
    async () => {
      const errorMessage = errorMessages.shift();
      if (errorMessage) {
        throw new Error(errorMessage);
      }
    },
    createLogger('info', {write: line => logLines.push(line)}),
    'Job failed',
  );

  while (errorMessages.length > 0) {
    job.requestRun();
    await job.waitUntilIdle();
  }

  expect(logLines.map(line => JSON.parse(line).err.message)).toEqual([
    'first',
    'third',
  ]);
});
