import type {Logger} from 'pino';
import {hasPermission, type Actor} from '../authorization/actor.js';
import {getScopeKey} from '../authorization/siteAccess.js';
import {createLoggedJob} from '../concurrency/loggedJob.js';
import type {ActivityCache} from './activity.js';
import {memoizeByKey} from './memoizeByKey.js';
import type {DashboardMessage} from './schemas.js';
import {loadSnapshot, selectCounts, type DashboardContext} from './service.js';
import {selectSiteCounts} from './siteCounts.js';

const PUBLISH_INTERVAL_MS = 1000;

export type GetMessage = (actor: Actor) => DashboardMessage | null;

export type CountsPublisher = {
  hasCountsSubscribers: () => boolean;
  /** Sends each subscriber one batch of those messages that differ from the last one of their kind. A message object that subscribers share is encoded once. */
  publishCounts: (...messageGetters: GetMessage[]) => Promise<void>;
};

type PublisherContext = DashboardContext & {
  activityCache: ActivityCache;
  logger: Logger;
  realtime: CountsPublisher;
};

/** Computes the counts once a second for all consoles. Polling also covers what changes without a write, such as the date. */
export function startDashboardPublisher(context: PublisherContext) {
  const {logger, realtime} = context;
  // Separate jobs, so that a slow activity query cannot delay the alarm count.
  const jobs = [publishCounts, publishActivity].map(publish =>
    createLoggedJob(
      () => publish(context),
      logger,
      'Publishing the counts failed',
    ),
  );
  const timer = setInterval(() => {
    if (realtime.hasCountsSubscribers()) {
      jobs.forEach(job => job.requestRun());
    }
  }, PUBLISH_INTERVAL_MS);

  // A shutdown secures the doors next, so it does not wait for a query in progress.
  return {stop: async () => clearInterval(timer)};
}

async function publishCounts(context: PublisherContext) {
  const {installation, realtime} = context;
  const snapshot = await loadSnapshot(context);
  await realtime.publishCounts(
    memoizeByKey(getCountsKey, actor => ({
      kind: 'dashboardCounts',
      counts: selectCounts(actor, snapshot),
    })),
    memoizeByRights(actor =>
      (actor.siteIds ?? installation.sites).length > 1
        ? {
            kind: 'siteCounts',
            counts: selectSiteCounts(actor, snapshot, installation),
          }
        : null,
    ),
  );
}

async function publishActivity({activityCache, realtime}: PublisherContext) {
  const selectActivity = await activityCache.getSelector();
  await realtime.publishCounts(
    memoizeByRights(actor =>
      hasPermission(actor, 'events.view')
        ? {kind: 'activity', activity: selectActivity(actor)}
        : null,
    ),
  );
}

function memoizeByRights(getMessage: GetMessage): GetMessage {
  return memoizeByKey(getRightsKey, getMessage);
}

function getRightsKey(actor: Actor): string {
  return `${getScopeKey(actor)} ${actor.permissions.join()}`;
}

/** Without `reports.administer`, the report counts are the operator's own. */
function getCountsKey(actor: Actor): string {
  return hasPermission(actor, 'reports.request') &&
    !hasPermission(actor, 'reports.administer')
    ? actor.operatorId
    : getRightsKey(actor);
}
