import type {Logger} from 'pino';
import type {Actor} from '../authorization/actor.js';
import {createCoalescedJob} from '../concurrency/coalescedJob.js';
import type {DashboardCounts} from './schemas.js';
import {loadSnapshot, selectCounts, type DashboardContext} from './service.js';

const PUBLISH_INTERVAL_MS = 1000;

export type CountsPublisher = {
  hasCountsSubscribers: () => boolean;
  /** Sends each subscriber its counts, if they differ from those that it last received. */
  publishCounts: (getCounts: (actor: Actor) => DashboardCounts) => void;
};

/** Computes the counts once a second for all consoles. Polling also covers what changes without a write, such as the date. */
export function startDashboardPublisher(
  context: DashboardContext & {logger: Logger; realtime: CountsPublisher},
) {
  const {logger, realtime} = context;
  const publishJob = createCoalescedJob(
    async () => {
      const snapshot = await loadSnapshot(context);
      realtime.publishCounts(actor => selectCounts(actor, snapshot));
    },
    error => logger.warn({err: error}, 'Publishing the counts failed'),
  );
  const timer = setInterval(() => {
    if (realtime.hasCountsSubscribers()) {
      publishJob.requestRun();
    }
  }, PUBLISH_INTERVAL_MS);

  // A shutdown secures the doors next, so it does not wait for a query in progress.
  return {stop: async () => clearInterval(timer)};
}
