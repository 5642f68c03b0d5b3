import type {TFunction} from 'i18next';
import type {AccessLevelSummary} from '../api/accessLevels';
import type {AccessPoint} from '../api/accessPoints';
import {getAccessPointName} from '../domain/accessPoint';
import {joinDetails} from '../utils/text';

const MAX_NAMED_POINT_COUNT = 4;

/** "12 doors · 3 floors" */
export function describeLevelTargets(
  t: TFunction,
  {doorCount, floorCount}: Pick<AccessLevelSummary, 'doorCount' | 'floorCount'>,
): string {
  return joinDetails(
    doorCount > 0 && t('levels.door.count', {count: doorCount}),
    floorCount > 0 && t('levels.floor.count', {count: floorCount}),
  );
}

/** "Front lobby, Garage, Lab, Roof and 3 more". A floor that several cabs serve is named once. */
export function describePoints(t: TFunction, points: AccessPoint[]): string {
  const allNames = [...new Set(points.map(getAccessPointName))];
  const names = allNames.slice(0, MAX_NAMED_POINT_COUNT).join(', ');
  const hiddenCount = allNames.length - MAX_NAMED_POINT_COUNT;
  return hiddenCount > 0
    ? t('levels.namesAndMore', {names, hiddenCount})
    : names;
}
