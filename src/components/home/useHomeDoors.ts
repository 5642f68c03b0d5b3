import {needsAttention} from '../../domain/doors';
import {filterBySite} from '../../domain/sites';
import {useFavoriteDoors} from '../../hooks/useFavoriteDoors';
import {useDoors} from '../../queries/equipment';
import {useSelectedSite} from '../../queries/sites';
import {groupHomeDoors} from './homeDoors';

/** The doors of the selected site, by section. */
export function useHomeDoors() {
  const {data: allDoors = []} = useDoors();
  const {site} = useSelectedSite();
  const {favoriteDoorIds} = useFavoriteDoors();
  const doors = filterBySite(allDoors, site);
  return {
    doors,
    ...groupHomeDoors(doors, favoriteDoorIds),
    hasFavorites: allDoors.some(door => favoriteDoorIds.includes(door.id)),
    otherSiteAttentionDoors: site
      ? allDoors.filter(door => door.siteId !== site.id && needsAttention(door))
      : [],
  };
}
