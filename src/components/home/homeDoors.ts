import {filterDoors, listAttentionDoors, type Door} from '../../domain/doors';

export const MAX_HOME_ROW_COUNT = 4;

/** Assigns each door to the first section of Home that it matches and that has a row left for it. Favorites have no limit. */
export function groupHomeDoors(doors: Door[], favoriteDoorIds: string[]) {
  const attention = listAttentionDoors(doors).slice(0, MAX_HOME_ROW_COUNT);
  const overridden = filterDoors(doors, 'overridden')
    .filter(door => !attention.includes(door))
    .slice(0, MAX_HOME_ROW_COUNT);
  const favorites = doors.filter(
    door =>
      favoriteDoorIds.includes(door.id) &&
      !attention.includes(door) &&
      !overridden.includes(door),
  );
  return {attention, overridden, favorites};
}
