import {groupHomeDoors} from './homeDoors';
import {useFavoriteDoors} from '../../hooks/useFavoriteDoors';
import {useDoors} from '../../queries/equipment';

export function useHomeDoors() {
  const {data: doors = []} = useDoors();
  const {favoriteDoorIds} = useFavoriteDoors();
  return {
    doors,
    ...groupHomeDoors(doors, favoriteDoorIds),
    hasFavorites: doors.some(door => favoriteDoorIds.includes(door.id)),
  };
}
