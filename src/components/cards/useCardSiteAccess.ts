import type {Card} from '../../api/cards';
import {useAccessLevels} from '../../queries/accessLevels';
import {getCardSiteAccess, type CardSiteAccess} from './cardSiteAccess';

/** Follows the stored levels of `card`, as the server does. A new card has none. */
export function useCardSiteAccess(card: Card | undefined): CardSiteAccess {
  const levels = useAccessLevels().data;
  return getCardSiteAccess(card?.accessLevelIds ?? [], levels ?? []);
}
