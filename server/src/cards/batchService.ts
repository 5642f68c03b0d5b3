import {requirePermission, type Actor} from '../authorization/actor.js';
import {
  runBulkCardTransaction,
  yieldToRevocations,
} from '../cardSync/transaction.js';
import {ProblemError} from '../common/problem.js';
import {storeWriteResult} from '../db/idempotencyKeys.js';
import type {Queryable} from '../db/pool.js';
import {
  planChange,
  summarizePlan,
  type PlannedCardChange,
} from './batchPlan.js';
import {
  MAX_BATCH_CARD_COUNT,
  type CardBatch,
  type CardBatchEffect,
} from './batchSchemas.js';
import {enqueueByLevel, splitByStatement} from './bulkQueue.js';
import {applyCardChanges} from './bulkUpdateService.js';
import {getLevelNames} from './checks.js';
import type {CardWriteContext} from './context.js';
import {publishCardChange} from './messages.js';
import {findCardIds} from './readRepository.js';
import {createCardFilter, getCards, getLocalTime} from './readService.js';
import {requireCardChangeSites} from './siteRules.js';
import {lockCardRows} from './writeRepository.js';

/** Refuses what `applyCardBatch` would refuse, and stores nothing. */
export async function previewCardBatch(
  actor: Actor,
  context: CardWriteContext,
  batch: CardBatch,
): Promise<CardBatchEffect> {
  const {database} = context;
  const cardIds = await resolveBatch(actor, context, database, batch);
  const plan: PlannedCardChange[] = [];
  for await (const chunk of planInChunks(context, database, cardIds, batch)) {
    plan.push(...chunk);
  }
  await requireCardChangeSites(actor, database, selectChanged(plan));
  return summarizePlan(plan, getLocalTime(context));
}

/** Changes all of the cards or none, while other card changes go on. A selected card that was deleted is left out. */
export async function applyCardBatch(
  actor: Actor,
  context: CardWriteContext,
  batch: CardBatch,
): Promise<CardBatchEffect> {
  const result = await runBulkCardTransaction(
    context.database,
    async (transaction, lockCards) => {
      const cardIds = await resolveBatch(actor, context, transaction, batch);
      // Without the lock, each concurrent edit of a selected card would restart the batch.
      await lockCardRows(transaction, cardIds);
      const plan: PlannedCardChange[] = [];
      for await (const chunk of planInChunks(
        context,
        transaction,
        cardIds,
        batch,
      )) {
        plan.push(...chunk);
        yieldToRevocations(context.database);
      }
      const effect = summarizePlan(plan, getLocalTime(context));
      if (batch.expectedDigest && batch.expectedDigest !== effect.digest) {
        throw new ProblemError(
          'REVISION_CONFLICT',
          'expectedDigest is outdated: the batch would now change other cards',
        );
      }
      const changed = selectChanged(plan);
      const {queueEntries, changedLevelIds} = await applyCardChanges(
        actor,
        context,
        transaction,
        changed,
      );
      await enqueueByLevel(transaction, queueEntries, lockCards);
      await storeWriteResult(transaction, actor, effect);
      return {
        effect,
        changedLevelIds,
        changedIds: changed.map(({before}) => before.id),
      };
    },
  );
  publishCardChange(
    context,
    'updated',
    result.changedIds,
    result.changedLevelIds,
  );
  return result.effect;
}

/** Checks the change, and returns the ids of the selected cards. */
async function resolveBatch(
  actor: Actor,
  context: CardWriteContext,
  database: Queryable,
  {selection, change}: CardBatch,
): Promise<string[]> {
  if (change.type === 'changeLevels') {
    requirePermission(actor, 'levels.assign');
    await getLevelNames(database, change.addLevelIds);
  }
  if ('cardIds' in selection) {
    return selection.cardIds;
  }
  requirePermission(actor, 'cards.view');
  const excludedIds = new Set(selection.excludedCardIds);
  const matchingIds = await findCardIds(
    database,
    createCardFilter(context, selection.filter),
    MAX_BATCH_CARD_COUNT + excludedIds.size + 1,
  );
  const cardIds = matchingIds.filter(id => !excludedIds.has(id));
  if (cardIds.length > MAX_BATCH_CARD_COUNT) {
    throw new ProblemError(
      'BATCH_TOO_LARGE',
      `filter matches more than ${MAX_BATCH_CARD_COUNT} cards`,
    );
  }
  return cardIds;
}

async function* planInChunks(
  context: CardWriteContext,
  database: Queryable,
  cardIds: string[],
  {change}: CardBatch,
) {
  for (const chunk of splitByStatement(cardIds)) {
    const cards = await getCards(context, chunk, database);
    yield cards.map(card => planChange(card, change));
  }
}

function selectChanged(plan: PlannedCardChange[]): PlannedCardChange[] {
  return plan.filter(planned => planned.outcome === 'changed');
}
