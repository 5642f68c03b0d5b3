import {LEVELS_QUERY_KEY, useAccessLevels} from '../queries/accessLevels';
import {useSocketMessages} from '../session/connectionHooks';
import {useDelayedRefetch} from './useDelayedRefetch';

const REFETCH_DELAY_MS = 500;

/** Loads the list for offline use, and refetches after each message, which carries no fields. */
export function useLiveAccessLevels(): void {
  useAccessLevels();
  useSocketMessages(
    'accessLevel',
    useDelayedRefetch(LEVELS_QUERY_KEY, REFETCH_DELAY_MS),
  );
}
