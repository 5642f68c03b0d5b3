import type {Logger} from 'pino';
import type {Publisher} from '../common/publisher.js';
import {createCoalescedJob} from '../concurrency/coalescedJob.js';
import type {Queryable} from '../db/pool.js';
import {
  findChangedAlarmGroups,
  findLatestGroupRevision,
} from './groupRepository.js';
import type {AlarmGroupMessage} from './groupSchemas.js';

const PUBLISH_INTERVAL_MS = 500;

type Context = {
  database: Queryable;
  logger: Logger;
  realtime: Publisher<AlarmGroupMessage>;
};

/** Publishes each changed group at once, and during a flood once per PUBLISH_INTERVAL_MS. */
export async function startGroupPublisher({
  database,
  logger,
  realtime,
}: Context) {
  let publishedRevision = await findLatestGroupRevision(database);
  let lastRunTime = -Infinity;
  let timer: NodeJS.Timeout | undefined;
  let isStopped = false;

  const publishJob = createCoalescedJob(
    async () => {
      const changes = await findChangedAlarmGroups(database, publishedRevision);
      realtime.publish(
        changes.map(change => ({kind: 'alarmGroup', ...change})),
      );
      publishedRevision = changes.at(-1)?.revision ?? publishedRevision;
    },
    error => {
      logger.error({err: error}, 'Reading alarm groups to publish failed');
      notifyOfChange();
    },
  );

  function notifyOfChange() {
    if (isStopped) {
      return;
    }
    timer ??= setTimeout(
      () => {
        timer = undefined;
        lastRunTime = performance.now();
        publishJob.requestRun();
      },
      Math.max(0, lastRunTime + PUBLISH_INTERVAL_MS - performance.now()),
    );
  }

  return {
    notifyOfChange,
    async stop() {
      isStopped = true;
      clearTimeout(timer);
      await publishJob.waitUntilIdle();
    },
  };
}
