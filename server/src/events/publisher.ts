import type {Pool} from 'pg';
import type {Logger} from 'pino';
import type {Publisher} from '../common/publisher.js';
import {createCoalescedJob} from '../concurrency/coalescedJob.js';
import {createPool} from '../db/pool.js';
import type {Config} from '../runtime/config.js';
import {MIN_ALARM_PRIORITY} from './eventTypes.js';
import {startGroupPublisher} from './groupPublisher.js';
import type {AlarmGroupMessage} from './groupSchemas.js';
import {findChangedEvents, findLatestChangeSequence} from './repository.js';
import type {EventMessage} from './schemas.js';

export type EventPublisherContext = {
  config: Config;
  database: Pool;
  logger: Logger;
  realtime: Publisher<EventMessage | AlarmGroupMessage>;
};

const MAX_READ_ROW_COUNT = 1000;
const RETRY_DELAY_MS = 1000;

/** Emits committed event rows in change_sequence order, whichever transaction wrote them. */
export async function startEventPublisher(context: EventPublisherContext) {
  const {config, logger, realtime} = context;
  let publishedSequence = await findLatestChangeSequence(context.database);
  const groupPublisher = await startGroupPublisher(context);
  // A connection of its own, so that publishing never queues behind requests or waiting writers.
  const reader = createPool(config.databaseUrl, logger, 1);
  let isStopped = false;
  let retryTimer: NodeJS.Timeout | undefined;

  async function publishUnreadChanges() {
    let events;
    do {
      events = await findChangedEvents(
        reader,
        publishedSequence,
        MAX_READ_ROW_COUNT,
      );
      realtime.publish(events.map(event => ({kind: 'event', ...event})));
      if (events.some(({priority}) => priority >= MIN_ALARM_PRIORITY)) {
        groupPublisher.notifyOfChange();
      }
      publishedSequence = events.at(-1)?.changeSequence ?? publishedSequence;
    } while (events.length === MAX_READ_ROW_COUNT);
  }

  const publishJob = createCoalescedJob(publishUnreadChanges, error => {
    logger.error({err: error}, 'Reading events to publish failed');
    clearTimeout(retryTimer);
    retryTimer = setTimeout(notifyOfCommit, RETRY_DELAY_MS);
  });

  function notifyOfCommit() {
    if (!isStopped) {
      publishJob.requestRun();
    }
  }

  return {
    notifyOfCommit,
    async stop() {
      isStopped = true;
      await publishJob.waitUntilIdle();
      clearTimeout(retryTimer);
      await groupPublisher.stop();
      await reader.end();
    },
  };
}
