import type {Queryable} from '../db/pool.js';
import {findFormerBorrowers, type Borrower} from './borrowerRepository.js';
import type {EquipmentEvent} from './equipmentEvent.js';

/** Within this delay, a card is taken to have its current holder and state, so live swipes cost no query. */
const MAX_LIVE_EVENT_DELAY_MS = 10_000;

export function isLiveEvent({time}: {time: Date}): boolean {
  return Date.now() - time.getTime() < MAX_LIVE_EVENT_DELAY_MS;
}

/**
 * A controller that was offline uploads a spare's swipes after the loan, and admits the spare until
 * it receives the revocation. Returns the borrowers of those among `events`, which have valid numbers.
 */
export async function findLateBorrowers(
  database: Queryable,
  events: EquipmentEvent[],
  hasHolder: (cardNumber: string) => boolean,
): Promise<Map<EquipmentEvent, Borrower | undefined>> {
  const swipes = events.flatMap(event => {
    const {cardNumber = '', time, type} = event;
    const isOpenEnded = type === 'AccessGranted' && !hasHolder(cardNumber);
    return isLiveEvent(event) && hasHolder(cardNumber)
      ? []
      : [{event, cardNumber, time, isOpenEnded}];
  });
  if (swipes.length === 0) {
    return new Map();
  }
  const borrowers = await findFormerBorrowers(database, swipes);
  return new Map(swipes.map(({event}, index) => [event, borrowers.get(index)]));
}
