import type {LevelEntry} from '../../api/accessLevels';
import type {AccessPoint, Schedule} from '../../api/accessPoints';
import {getAccessPointName} from '../../domain/accessPoint';

/** `point` or `schedule` is undefined when it was removed from the site file after the entry was read. */
export type ResolvedEntry = {
  entry: LevelEntry;
  name: string;
  point: AccessPoint | undefined;
  schedule: Schedule | undefined;
};

/** Returns the entries that block a save first, then the others in the order of `points`. */
export function resolveEntries(
  entries: LevelEntry[],
  points: AccessPoint[],
  schedules: Schedule[],
): ResolvedEntry[] {
  const indexById = new Map(points.map(({id}, index) => [id, index]));
  const getSortIndex = ({point, schedule}: ResolvedEntry) =>
    (point && schedule && indexById.get(point.id)) ?? -1;

  return entries
    .map(entry => {
      const point = points[indexById.get(entry.targetId) ?? -1];
      return {
        entry,
        name: point ? getAccessPointName(point) : entry.targetId,
        point,
        schedule: schedules.find(({id}) => id === entry.scheduleId),
      };
    })
    .sort((first, second) => getSortIndex(first) - getSortIndex(second));
}
