import type {Card} from '../api/cards';

/** Applies to additions and to removals separately. */
export const MAX_ASSIGNMENT_COUNT = 1000;

/** By card id. Stores the requested value instead of a toggle, which another operator's change to the card would invert. */
export type PendingAssignments = Record<
  string,
  {card: Card; isAssigned: boolean}
>;

export function isAssignedAfterSave(
  pending: PendingAssignments,
  levelId: string,
  card: Card,
): boolean {
  return pending[card.id]?.isAssigned ?? card.accessLevelIds.includes(levelId);
}

export function setAssignments(
  pending: PendingAssignments,
  levelId: string,
  cards: Card[],
  isAssigned: boolean,
): PendingAssignments {
  const nextPending = {...pending};
  for (const card of cards) {
    if (card.accessLevelIds.includes(levelId) === isAssigned) {
      delete nextPending[card.id];
    } else {
      nextPending[card.id] = {card, isAssigned};
    }
  }
  return nextPending;
}

export function createAssignmentChange(pending: PendingAssignments) {
  const cardIds = Object.keys(pending);
  return {
    addCardIds: cardIds.filter(id => pending[id]?.isAssigned),
    removeCardIds: cardIds.filter(id => !pending[id]?.isAssigned),
  };
}
