import {useQuery} from '@tanstack/react-query';
import {hasErrorCode} from '../api/apiError';
import {createPlayback, listCameras, type PlaybackSource} from '../api/video';
import {useApi, useIsPermitted, useSessionScope} from '../session/sessionScope';
import {INSTALLATION_QUERY_OPTIONS} from '../session/offlineCache';

/** How long before its URL expires a live view moves to a new one. */
const RENEWAL_MARGIN_MS = 5000;
const MIN_RENEWAL_INTERVAL_MS = 1000;

export function useCameras() {
  const api = useApi();
  return useQuery({
    ...INSTALLATION_QUERY_OPTIONS,
    queryKey: ['cameras'],
    queryFn: () => listCameras(api),
    enabled: useIsPermitted('video.view'),
  });
}

/** Each request is an audited viewing with its own short-lived URL, so no result is reused. */
export function usePlayback(source: PlaybackSource, isEnabled: boolean) {
  const {api, getServerTime} = useSessionScope();
  return useQuery({
    queryKey: ['playback', source.cameraId, source.eventId],
    queryFn: () => createPlayback(api, source),
    enabled: isEnabled,
    staleTime: 0,
    gcTime: 0,
    meta: {isExemptFromReconnect: true},
    refetchInterval({state: {data, error}}) {
      if (error) {
        return getClipDelayMs(error) ?? false;
      }
      if (!data || source.eventId) {
        return false;
      }
      return Math.max(
        Date.parse(data.expiresAt) - getServerTime() - RENEWAL_MARGIN_MS,
        MIN_RENEWAL_INTERVAL_MS,
      );
    },
  });
}

/** Returns the milliseconds until the clip is complete, if `error` says that it is still being recorded. */
export function getClipDelayMs(error: unknown): number | undefined {
  const seconds = hasErrorCode(error, 'CLIP_NOT_READY')
    ? error.problem?.retryAfterSeconds
    : undefined;
  return seconds && seconds * 1000;
}
