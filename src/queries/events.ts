import {skipToken, useQuery, useQueryClient} from '@tanstack/react-query';
import {hasErrorCode} from '../api/apiError';
import {
  acknowledgeAlarm,
  commentOnAlarm,
  getEvent,
  listEventSources,
} from '../api/events';
import {selectLatestRevision} from '../domain/event';
import {extractEvents} from './eventSync';
import {requestWithLiveChanges} from './liveChanges';
import {useApi, useIsPermitted, useSessionScope} from '../session/sessionScope';
import {DASHBOARD_QUERY_KEY} from './dashboard';
import {
  EVENT_DETAILS_QUERY_KEY,
  findListedEvent,
  storeEventChanges,
} from './eventCache';
import {useWrite} from './useWrite';
import {INSTALLATION_QUERY_OPTIONS} from '../session/offlineCache';

/** One event, kept current by the socket. An event that is in a cached list shows at once, also offline. */
export function useEvent(eventId: string | undefined) {
  const queryClient = useQueryClient();
  const scope = useSessionScope();

  async function fetchEvent(id: string) {
    const {result, liveChanges} = await requestWithLiveChanges(
      scope.connection,
      extractEvents,
      () => getEvent(scope.api, id),
    );
    return selectLatestRevision(result, liveChanges);
  }

  return useQuery({
    queryKey: [...EVENT_DETAILS_QUERY_KEY, eventId],
    queryFn: eventId ? () => fetchEvent(eventId) : skipToken,
    initialData: () =>
      eventId ? findListedEvent(queryClient, eventId) : undefined,
    staleTime: 0,
    gcTime: 0,
  });
}

export function useAcknowledgeAlarm(eventId = 'none') {
  const queryClient = useQueryClient();
  const api = useApi();
  return useWrite({
    name: `acknowledgement:${eventId}`,
    send: (client, comment: string) =>
      acknowledgeAlarm(client, eventId, {comment: comment.trim() || undefined}),
    onSuccess(event) {
      storeEventChanges(queryClient, [event]);
      queryClient.invalidateQueries({queryKey: DASHBOARD_QUERY_KEY});
    },
    onError(error) {
      if (hasErrorCode(error, 'ALREADY_ACKNOWLEDGED')) {
        // If this request fails, the socket or the next catch-up delivers the change.
        getEvent(api, eventId).then(
          event => storeEventChanges(queryClient, [event]),
          () => {},
        );
      }
    },
  });
}

export function useCommentOnAlarm(eventId = 'none') {
  const queryClient = useQueryClient();
  return useWrite({
    name: `alarmComment:${eventId}`,
    send: (api, comment: string) => commentOnAlarm(api, eventId, {comment}),
    onSuccess: event => storeEventChanges(queryClient, [event]),
  });
}

export function useEventSources() {
  const api = useApi();
  return useQuery({
    ...INSTALLATION_QUERY_OPTIONS,
    queryKey: ['eventSources'],
    queryFn: () => listEventSources(api),
    enabled: useIsPermitted('events.view'),
  });
}
