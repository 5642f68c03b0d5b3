import type {Card} from '../../api/cards';
import {getCardSiteAccess, type CardSiteAccess} from '../../domain/siteAccess';
import {useAccessLevels} from '../../queries/accessLevels';

/** Follows the stored levels of `card`, as the server does. A new card has none. */
export function useCardSiteAccess(card: Card | undefined): CardSiteAccess {
  const levels = useAccessLevels().data;
  return getCardSiteAccess(card?.accessLevelIds ?? [], levels ?? []);
}
