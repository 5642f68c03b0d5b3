import type {BaseContext} from '../context.js';
import {createPool} from '../db/pool.js';
import {findChangedEvents, findLatestChangeSequence} from './repository.js';

const MAX_READ_ROW_COUNT = 1000;
const RETRY_DELAY_MS = 1000;

/** Emits committed event rows in change_sequence order, whichever transaction wrote them. */
export async function startEventPublisher(context: BaseContext) {
  const {config, logger, realtime} = context;
  let publishedSequence = await findLatestChangeSequence(context.database);
  // A connection of its own, so that publishing never queues behind requests or waiting writers.
  const reader = createPool(config.databaseUrl, logger, 1);
  let hasUnreadChanges = false;
  let isStopped = false;
  let currentRun: Promise<void> | undefined;
  let retryTimer: NodeJS.Timeout | undefined;

  async function publishUnreadChanges() {
    try {
      while (hasUnreadChanges) {
        hasUnreadChanges = false;
        const events = await findChangedEvents(
          reader,
          publishedSequence,
          MAX_READ_ROW_COUNT,
        );
        realtime.publish(events.map(event => ({kind: 'event', ...event})));
        publishedSequence = events.at(-1)?.changeSequence ?? publishedSequence;
        hasUnreadChanges ||= events.length === MAX_READ_ROW_COUNT;
      }
    } catch (error) {
      logger.error({err: error}, 'Reading events to publish failed');
      clearTimeout(retryTimer);
      retryTimer = setTimeout(notifyOfCommit, RETRY_DELAY_MS);
    }
    currentRun = undefined;
  }

  function notifyOfCommit() {
    if (!isStopped) {
      hasUnreadChanges = true;
      currentRun ??= publishUnreadChanges();
    }
  }

  async function stop() {
    isStopped = true;
    await currentRun;
    clearTimeout(retryTimer);
    await reader.end();
  }

  return {notifyOfCommit, stop};
}
