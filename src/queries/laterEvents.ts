import {skipToken, useQuery} from '@tanstack/react-query';
import {listEvents, type SecurityEvent} from '../api/events';
import {
  compareNewestFirst,
  type EventScope,
  type EventSortKey,
} from '../domain/event';
import {useIsOnline} from '../session/connectionHooks';
import {useApi} from '../session/sessionScope';

/** Leaves room in a list of MAX_LIVE_EVENT_COUNT for the rest of the last second, the anchor and the events before it. */
const MAX_LATER_EVENT_COUNT = 200;

export type LaterEvents = {
  /** Oldest first. */
  events: SecurityEvent[];
  hasMore: boolean;
};

const NO_LATER_EVENTS: LaterEvents = {events: [], hasMore: false};

/**
 * The first events of `scope` after `anchor`, which decide where a list around it ends. Returns undefined
 * while they load, and none offline or after an error, where the list shows its cache or its own error.
 */
export function useLaterEvents(
  anchor: EventSortKey | undefined,
  scope: EventScope,
  limit = MAX_LATER_EVENT_COUNT,
): LaterEvents | undefined {
  const api = useApi();
  const {data, isLoading, isFetched} = useQuery({
    queryKey: ['laterEvents', anchor?.id, scope, limit],
    queryFn: anchor
      ? async ({signal}) => {
          const page = await listEvents(
            api,
            {...scope, from: anchor.time, order: 'oldestFirst', limit},
            signal,
          );
          return {
            events: page.items.filter(
              event => compareNewestFirst(event, anchor) < 0,
            ),
            hasMore: page.nextCursor !== null,
          };
        }
      : skipToken,
    enabled: useIsOnline(),
    gcTime: 0,
  });
  return isLoading && !isFetched ? undefined : (data ?? NO_LATER_EVENTS);
}
