import type {AccessLevelSummary} from '../../api/accessLevels';
import {useIsPermitted} from '../../session/sessionScope';

/** False also for a level that reaches beyond the operator's sites. */
export function useLevelPermission(
  permission: 'levels.edit' | 'levels.assign',
  level: AccessLevelSummary | undefined,
): boolean {
  return useIsPermitted(permission) && !level?.otherSites;
}
