import {findLevelNames, type LevelNames} from '../accessLevels/repository.js';
import type {Adapters} from '../adapters/types.js';
import {ProblemError} from '../common/problem.js';
import type {Queryable} from '../db/pool.js';
import {findNumberOwners} from './readRepository.js';

/** Refuses a number that identifies any holder other than the one of `cardId`. */
export async function requireAvailableNumber(
  transaction: Queryable,
  cardNumber: string,
  cardId?: string,
): Promise<void> {
  const owners = await findNumberOwners(transaction, [cardNumber]);
  const owner = owners.get(cardNumber);
  if (!owner || owner.cardId === cardId) {
    return;
  }
  throw owner.isReplaced
    ? new ProblemError(
        'CARD_NUMBER_REPORTED_LOST',
        `number ${cardNumber} belongs to a card that was replaced as lost`,
      )
    : new ProblemError(
        'CARD_NUMBER_IN_USE',
        `Another card has number ${cardNumber}`,
      );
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
