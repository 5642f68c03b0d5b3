import {
  LEVELS_QUERY_KEY,
  useAccessLevels,
  useOfflineLevels,
} from '../queries/accessLevels';
import {useAccessPoints, useSchedules} from '../queries/accessPoints';
import {useSocketMessages} from '../session/connectionHooks';
import {useIsPermitted} from '../session/sessionScope';
import {useDelayedRefetch} from './useDelayedRefetch';

const REFETCH_DELAY_MS = 500;

/** Loads the levels, and the doors and schedules that they name, for offline use. Refetches the levels after each message, which carries no fields. */
export function useLiveAccessLevels(): void {
  const isEnabled = useIsPermitted('levels.view');
  useAccessLevels();
  useOfflineLevels();
  useAccessPoints({isEnabled});
  useSchedules({isEnabled});
  useSocketMessages(
    'accessLevel',
    useDelayedRefetch(LEVELS_QUERY_KEY, REFETCH_DELAY_MS),
  );
}
