import {filterDoors, listAttentionDoors, type Door} from '../../domain/doors';

export const MAX_HOME_ROW_COUNT = 4;

/** Assigns each door to the first section of Home that it matches and that has a row left for it. Favorites have no limit. */
export function groupHomeDoors(doors: Door[], favoriteDoorIds: string[]) {
  const attention = listAttentionDoors(doors).slice(0, MAX_HOME_ROW_COUNT);
  const allOverridden = filterDoors(doors, 'overridden');
  const unlisted = allOverridden.filter(door => !attention.includes(door));
  // The section shows while any door is overridden, so it repeats rows of `attention` rather than have none.
  const overridden = (unlisted.length > 0 ? unlisted : allOverridden).slice(
    0,
    MAX_HOME_ROW_COUNT,
  );
  const favorites = doors.filter(
    door =>
      favoriteDoorIds.includes(door.id) &&
      !attention.includes(door) &&
      !overridden.includes(door),
  );
  return {attention, overridden, favorites};
}
