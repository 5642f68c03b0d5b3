import type {Queryable} from '../db/pool.js';
import {deleteLoans} from './loanRepository.js';
import {enqueueWithRevocations} from './revocationQueue.js';
import type {Card} from './schemas.js';

/** Ends the loan of each of `cards` that has one, and queues the revocation of its spare. */
export async function releaseSpares(
  transaction: Queryable,
  cards: Card[],
): Promise<void> {
  const spares = cards.flatMap(card =>
    card.loan ? [{...card, number: card.loan.number}] : [],
  );
  if (spares.length === 0) {
    return;
  }
  await deleteLoans(
    transaction,
    spares.map(spare => spare.id),
  );
  for (const spare of spares) {
    await enqueueWithRevocations(transaction, 'revocation', [spare]);
  }
}
