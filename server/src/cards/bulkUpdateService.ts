import type {AuditAction} from '../audit/actions.js';
import type {Actor} from '../authorization/actor.js';
import {BulkRestartError, yieldToRevocations} from '../cardSync/transaction.js';
import {ProblemError} from '../common/problem.js';
import type {Queryable} from '../db/pool.js';
import {splitByStatement, type BulkQueueEntry} from './bulkQueue.js';
import {listLevelIds, type CardFieldChanges} from './cardFields.js';
import type {CardWriteContext} from './context.js';
import {prepareEdit, storeEdits, type PreparedEdit} from './edit.js';
import {getLocalTime} from './readService.js';
import type {Card} from './schemas.js';
import {lockCardRows} from './writeRepository.js';

export type CardChange = {
  before: Card;
  changes: Omit<CardFieldChanges, 'number'>;
};

/**
 * Changes and audits many cards inside `runBulkCardTransaction`, which starts again when a `before` is
 * outdated or a revocation waits for one of the rows. Pass `queueEntries` to `enqueueByLevel`.
 */
export async function applyCardChanges(
  actor: Actor,
  context: CardWriteContext,
  transaction: Queryable,
  cardChanges: CardChange[],
  action: AuditAction = 'updateCard',
): Promise<{queueEntries: BulkQueueEntry[]; changedLevelIds: string[]}> {
  await lockUnchangedCards(
    transaction,
    cardChanges.map(({before}) => before),
  );
  const localTime = getLocalTime(context);
  const edits: PreparedEdit[] = [];
  for (const chunkChanges of splitByStatement(cardChanges)) {
    const chunk = chunkChanges.map(({before, changes}) =>
      prepareEdit(actor, context, before, changes, localTime),
    );
    chunk.forEach(requireLostStateUnchanged);
    await storeEdits(actor, context, transaction, chunk, action);
    edits.push(...chunk);
    yieldToRevocations(context.database);
  }
  return {
    queueEntries: edits.flatMap(createQueueEntries),
    changedLevelIds: [...new Set(edits.flatMap(edit => edit.changedLevelIds))],
  };
}

async function lockUnchangedCards(transaction: Queryable, cards: Card[]) {
  const revisions = await lockCardRows(
    transaction,
    cards.map(card => card.id),
  );
  const changedCard = cards.find(
    card => revisions.get(card.id) !== card.revision,
  );
  if (changedCard) {
    throw new BulkRestartError(`Card ${changedCard.number} changed meanwhile`);
  }
}

/** Leaving the state `lost` unblocks the number, so it takes a single edit by someone who has the badge. */
function requireLostStateUnchanged({before, after}: PreparedEdit): void {
  if (before.state === 'lost' && after.state !== 'lost') {
    throw new ProblemError(
      'CARD_NUMBER_REPORTED_LOST',
      `number ${before.number} is reported lost, and a bulk change keeps that state`,
    );
  }
}

function createQueueEntries({
  before,
  after,
  syncCause,
  isRevocation,
  isLoanEnded,
}: PreparedEdit): BulkQueueEntry[] {
  const card = {...before, accessLevelIds: listLevelIds([before, after])};
  if (!syncCause) {
    return [];
  }
  // An ended loan's spare is already queued, but not for a controller that a level gains meanwhile.
  const spares =
    isLoanEnded && before.loan ? [{...card, number: before.loan.number}] : [];
  return [card, ...spares].map(queuedCard => ({
    card: queuedCard,
    cause: syncCause,
    isRevocation,
  }));
}
