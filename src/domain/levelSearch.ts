import type {AccessLevelSummary} from '../api/accessLevels';
import type {AccessPoint} from '../api/accessPoints';
import {matchesSearch} from '../utils/text';
import {matchesAccessPoint} from './accessPoint';

export type LevelMatch = AccessLevelSummary & {
  /** The level's doors and floors, or those of them that the search names. Empty while they are unknown. */
  points: AccessPoint[];
  isMatchedByPoint: boolean;
};

/** Finds levels by their name, or by a door or floor that they open. */
export function searchLevels(
  levels: AccessLevelSummary[],
  getTargetIds: (levelId: string) => string[],
  allPoints: AccessPoint[],
  search: string,
): LevelMatch[] {
  const matchingPoints = allPoints.filter(point =>
    matchesAccessPoint(point, search),
  );
  return levels.flatMap(level => {
    const targetIds = new Set(getTargetIds(level.id));
    const isMatchedByPoint = !matchesSearch(level.name, search);
    const points = (isMatchedByPoint ? matchingPoints : allPoints).filter(
      ({id}) => targetIds.has(id),
    );
    return isMatchedByPoint && points.length === 0
      ? []
      : {...level, points, isMatchedByPoint};
  });
}
