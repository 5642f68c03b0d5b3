import {findLevelNames, type LevelNames} from '../accessLevels/repository.js';
import type {Adapters} from '../adapters/types.js';
import {hasPermission, type Actor} from '../authorization/actor.js';
import {ProblemError} from '../common/problem.js';
import type {Queryable} from '../db/pool.js';
import {findNumberOwners, type NumberOwner} from './readRepository.js';

/** Refuses the number of a card other than `cardId`, and any former number that was lost. */
export async function requireAvailableNumber(
  actor: Actor,
  transaction: Queryable,
  cardNumber: string,
  cardId?: string,
): Promise<void> {
  const owners = await findNumberOwners(transaction, [cardNumber]);
  const owner = owners.get(cardNumber);
  if (owner?.isReplaced) {
    throw new ProblemError(
      'CARD_NUMBER_REPORTED_LOST',
      `number ${cardNumber} is reported lost. POST /lost-numbers/${cardNumber}/recovery frees it.`,
      {cardholderName: getVisibleOwnerName(actor, owner)},
    );
  }
  if (owner && owner.cardId !== cardId) {
    throw new ProblemError(
      'CARD_NUMBER_IN_USE',
      `Another card has number ${cardNumber}`,
    );
  }
}

export function getVisibleOwnerName(
  actor: Actor,
  {lostCardholderName}: NumberOwner,
): string | undefined {
  return hasPermission(actor, 'cards.view')
    ? (lostCardholderName ?? undefined)
    : undefined;
}

/** A card whose PIN a controller cannot hold would open none of its doors. */
export function requireSupportedPin(
  {accessControl}: Adapters,
  pin: string | null | undefined,
): void {
  if (pin && !accessControl.isPinSupported(pin)) {
    throw new ProblemError(
      'PIN_UNSUPPORTED',
      'The door controllers cannot hold this pin, such as one of zeros only',
    );
  }
}

export async function getLevelNames(
  transaction: Queryable,
  accessLevelIds: string[],
): Promise<LevelNames> {
  const levelNames = await findLevelNames(transaction, accessLevelIds);
  const unknownId = accessLevelIds.find(id => !levelNames.has(id));
  if (unknownId) {
    throw new ProblemError(
      'UNKNOWN_ACCESS_LEVEL',
      `No access level has id "${unknownId}"`,
    );
  }
  return levelNames;
}
