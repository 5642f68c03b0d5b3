import type {TFunction} from 'i18next';
import type {AccessLevelSummary} from '../api/accessLevels';
import {joinDetails} from '../utils/text';

/** "12 doors · 3 floors" */
export function describeLevelTargets(
  t: TFunction,
  {doorCount, floorCount}: AccessLevelSummary,
): string {
  return joinDetails(
    doorCount > 0 && t('levels.door.count', {count: doorCount}),
    floorCount > 0 && t('levels.floor.count', {count: floorCount}),
  );
}
