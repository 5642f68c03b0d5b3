import {DAY_MS} from '../common/durations.js';
import type {Queryable} from '../db/pool.js';
import type {WrittenEvent} from '../events/writeRepository.js';
import type {Jobs} from '../jobs/jobs.js';
import type {AlertContext} from './context.js';
import {deleteMessagesBefore} from './delivery/messageRepository.js';
import {startDeliveryQueue} from './delivery/queue.js';
import {startDispatcher} from './dispatch/dispatcher.js';
import {listQueueEntries} from './dispatch/matching.js';
import {insertQueueEntries} from './dispatch/repository.js';
import {loadRuleStore} from './rules/store.js';

export type Alerts = Awaited<ReturnType<typeof startAlerts>>;

const LOG_RETENTION_MS = 90 * DAY_MS;

/** An event passes three stages, each durable: `queueEvents`, the dispatcher that groups it into a message, and one delivery per recipient. */
export async function startAlerts(context: AlertContext, jobs: Jobs) {
  const rules = await loadRuleStore(context.database);
  await jobs.startQueue(
    {name: 'alert-pruning', cron: '15 * * * *', retryLimit: 0},
    () =>
      deleteMessagesBefore(
        context.database,
        new Date(Date.now() - LOG_RETENTION_MS),
      ),
  );
  const deliveryQueue = startDeliveryQueue(context, rules);
  const dispatcher = startDispatcher(context, rules, deliveryQueue);

  return {
    rules,
    deliveryQueue,
    /** Call in the transaction that stores `events`. It runs one statement if any rule matches, and waits for no lock. */
    queueEvents: (transaction: Queryable, events: WrittenEvent[]) =>
      insertQueueEntries(
        transaction,
        rules
          .listRules()
          .flatMap(rule => listQueueEntries(rule, events, context, new Date())),
      ),
    async stop() {
      await dispatcher.stop();
      await deliveryQueue.stop();
    },
  };
}
