import type {AccessLevelSummary} from '../../api/accessLevels';

/** How many of the sites of a card's levels the operator has. */
export type CardSiteAccess = 'every' | 'some' | 'none';

export function getCardSiteAccess(
  accessLevelIds: string[],
  allLevels: AccessLevelSummary[],
): CardSiteAccess {
  const levels = allLevels.filter(({id}) => accessLevelIds.includes(id));
  if (!levels.some(level => level.otherSites)) {
    return 'every';
  }
  // A level without entries has no site.
  const hasOwnSite = levels.some(
    level =>
      level.otherSites !== 'only' &&
      level.doorCount + level.floorCount + level.disabledEntryCount > 0,
  );
  return hasOwnSite ? 'some' : 'none';
}
