import {hasEntryEnded} from '../../domain/calendar';
import {useServerTime} from '../../hooks/useServerTime';
import {useCalendarEntries} from '../../queries/calendar';
import {useSession} from '../../session/sessionScope';

/** The entries that have not ended, or undefined until they have loaded. */
export function useUpcomingEntries() {
  const {timeZone} = useSession();
  const nowMs = useServerTime();
  return useCalendarEntries().data?.filter(
    entry => !hasEntryEnded(entry, timeZone, nowMs),
  );
}
