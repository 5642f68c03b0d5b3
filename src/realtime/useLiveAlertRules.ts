import {useAccessPoints, useSchedules} from '../queries/accessPoints';
import {
  ALERT_LOG_QUERY_KEY,
  ALERT_RULES_QUERY_KEY,
  useAlertChannels,
  useAlertRules,
} from '../queries/alertRules';
import {useSocketMessages} from '../session/connectionHooks';
import {useDelayedRefetch} from './useDelayedRefetch';

const REFETCH_DELAY_MS = 500;

/** Loads the rules for Home's warning, and with what they name for offline use. A delivery log refetches only while it is open. */
export function useLiveAlertRules(): void {
  const {isEnabled} = useAlertRules();
  useAlertChannels();
  useAccessPoints({isEnabled});
  useSchedules({isEnabled});
  useSocketMessages(
    'alertRules',
    useDelayedRefetch(ALERT_RULES_QUERY_KEY, REFETCH_DELAY_MS),
  );
  useSocketMessages(
    'alertLog',
    useDelayedRefetch(ALERT_LOG_QUERY_KEY, REFETCH_DELAY_MS),
  );
}
