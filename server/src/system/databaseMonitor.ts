import type {Logger} from 'pino';
import {createCoalescedJob} from '../concurrency/coalescedJob.js';
import {isDatabaseUnwritableError} from '../db/connectionError.js';
import type {Queryable} from '../db/pool.js';
import {writeProbeTable} from './healthRepository.js';

const PROBE_INTERVAL_MS = 5000;

export type DatabaseMonitor = ReturnType<typeof startDatabaseMonitor>;

/** Tracks whether PostgreSQL accepts writes. A probe that fails for another cause changes nothing. */
export function startDatabaseMonitor(database: Queryable, logger: Logger) {
  const listeners: (() => void)[] = [];
  let isWritable = true;

  function updateState(isNowWritable: boolean, error?: unknown) {
    if (isNowWritable === isWritable) {
      return;
    }
    isWritable = isNowWritable;
    if (isWritable) {
      logger.info('PostgreSQL accepts writes again');
    } else {
      logger.error({err: error}, 'PostgreSQL cannot write');
    }
    listeners.forEach(listener => listener());
  }

  const probe = createCoalescedJob(
    () => writeProbeTable(database).then(() => updateState(true)),
    error =>
      isDatabaseUnwritableError(error)
        ? updateState(false, error)
        : logger.warn({err: error}, 'The write probe failed'),
  );
  const timer = setInterval(probe.requestRun, PROBE_INTERVAL_MS);

  return {
    isWritable: () => isWritable,
    /** Probes now instead of at the next interval. */
    requestProbe: probe.requestRun,
    onChange: (listener: () => void) => void listeners.push(listener),
    stop() {
      clearInterval(timer);
      return probe.waitUntilIdle();
    },
  };
}
