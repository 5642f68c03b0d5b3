import {useAccessPoints, useSchedules} from '../queries/accessPoints';
import {useSites} from '../queries/sites';
import {
  CALENDAR_QUERY_KEY,
  useCalendarEntries,
  useCanViewCalendar,
} from '../queries/calendar';
import {useSocketMessages} from '../session/connectionHooks';
import {useDelayedRefetch} from './useDelayedRefetch';

const REFETCH_DELAY_MS = 500;

/** Loads the entries, and the sites, doors and schedules that they name, for offline use. */
export function useLiveCalendar(): void {
  const isEnabled = useCanViewCalendar();
  useCalendarEntries();
  useSites();
  useAccessPoints({isEnabled});
  useSchedules({isEnabled});
  useSocketMessages(
    'calendar',
    useDelayedRefetch(CALENDAR_QUERY_KEY, REFETCH_DELAY_MS),
  );
}
