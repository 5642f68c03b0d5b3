import {hasSiteAccess} from '../../authorization/siteAccess.js';
import {createLoggedJob} from '../../concurrency/loggedJob.js';
import {runInLockedTransaction} from '../../db/advisoryLocks.js';
import type {Queryable} from '../../db/pool.js';
import type {AlertContext} from '../context.js';
import {enqueueMessage} from '../delivery/enqueueMessage.js';
import type {DeliveryQueue} from '../delivery/queue.js';
import {findRules} from '../rules/repository.js';
import type {RuleStore} from '../rules/store.js';
import type {StoredRule} from '../schemas.js';
import {
  INITIAL_FLOOD_STATE,
  planMessages,
  type FloodState,
} from './floodControl.js';
import {
  hasDueEntries,
  insertQueueEntries,
  takeDueGroups,
  type AlertStep,
  type DueGroup,
} from './repository.js';

const POLL_INTERVAL_MS = 500;
const STEPS: AlertStep[] = ['initial', 'escalation'];

/** Turns the due entries of alert_queue into messages. The events of one type within POLL_INTERVAL_MS share a message. */
export function startDispatcher(
  {database, logger}: AlertContext,
  rules: RuleStore,
  deliveryQueue: DeliveryQueue,
) {
  let floodStatesByStepKey = new Map<string, FloodState>();
  let hasNewMessages = false;

  async function dispatchStep(
    transaction: Queryable,
    {
      rule,
      step,
      groups,
    }: {rule: StoredRule; step: AlertStep; groups: DueGroup[]},
    floodState: FloodState,
    now: number,
  ): Promise<FloodState> {
    const recipients =
      step === 'initial' ? rule.recipients : rule.escalation?.recipients;
    if (!recipients || groups.length === 0) {
      return floodState;
    }
    const plan = planMessages(floodState, groups, now);
    const messages = [
      ...splitByType(plan.immediateGroups).map(typeGroups => ({
        kind: 'alert' as const,
        groups: typeGroups,
      })),
      {kind: 'summary' as const, groups: plan.summaryGroups},
    ];
    for (const message of messages) {
      if (message.groups.length > 0) {
        hasNewMessages = true;
        await enqueueMessage(transaction, {
          rule,
          kind: step === 'initial' ? message.kind : step,
          groups: message.groups.map(({content}) => content),
          recipients,
        });
      }
    }
    await insertQueueEntries(
      transaction,
      plan.deferredGroups.flatMap(({eventIds, content}) =>
        eventIds.map(eventId => ({
          ruleId: rule.id,
          step,
          eventId,
          isLate: content.isLate,
          isDeferred: true,
          dueAt: new Date(plan.state.summaryTime),
        })),
      ),
    );
    return plan.state;
  }

  /** Drops the entries of a deleted rule, and those of a site that the rule has lost since. */
  async function dispatchDueEntries(transaction: Queryable) {
    const now = new Date();
    const dueGroups = await takeDueGroups(transaction, now);
    const floodStates = new Map<string, FloodState>();
    for (const rule of await findRules(transaction)) {
      for (const step of STEPS) {
        // With `revision`, a recipient that an edit has added gets the next event at once.
        const stepKey = `${rule.id} ${rule.revision} ${step}`;
        const groups = dueGroups.filter(
          group =>
            group.ruleId === rule.id &&
            group.step === step &&
            hasSiteAccess(rule, group.content.siteId),
        );
        floodStates.set(
          stepKey,
          await dispatchStep(
            transaction,
            {rule, step, groups},
            floodStatesByStepKey.get(stepKey) ?? INITIAL_FLOOD_STATE,
            now.getTime(),
          ),
        );
      }
    }
    return floodStates;
  }

  const job = createLoggedJob(
    async () => {
      if (await hasDueEntries(database, new Date())) {
        floodStatesByStepKey = await runInLockedTransaction(
          database,
          'alertWriter',
          dispatchDueEntries,
        );
      }
      if (hasNewMessages) {
        hasNewMessages = false;
        deliveryQueue.notifyOfCommit();
      }
    },
    logger,
    'Dispatching alerts failed',
  );
  const timer = setInterval(() => {
    if (rules.listRules().length > 0 && job.isIdle()) {
      job.requestRun();
    }
  }, POLL_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(timer);
      await job.waitUntilIdle();
    },
  };
}

/** A locked phone shows one line per message, so a fire must not share one with a forced door. */
function splitByType(groups: DueGroup[]): DueGroup[][] {
  const types = new Set(groups.map(({content}) => content.type));
  return [...types].map(type =>
    groups.filter(({content}) => content.type === type),
  );
}
