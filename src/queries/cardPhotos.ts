import {useQuery} from '@tanstack/react-query';
import {getCardPhotoUri, type PhotoSize} from '../api/cardPhotos';
import {useDebouncedValue} from '../hooks/useDebouncedValue';
import {useIsOnline} from '../session/connectionHooks';
import {useApi} from '../session/sessionScope';

const RECYCLED_ROW_DELAY_MS = 300;

/**
 * A new photo has a new `photoId`, so a cached one never goes stale. A phone opens few connections
 * per host, so a row that only passes through a list must leave no request ahead of a door command.
 */
export function useCardPhotoUri(
  cardId: string,
  photoId: string | null,
  size: PhotoSize,
): string | undefined {
  const api = useApi();
  const isOnline = useIsOnline();
  const settledPhotoId = useDebouncedValue(photoId, RECYCLED_ROW_DELAY_MS);
  return useQuery({
    queryKey: ['cardPhoto', photoId, size],
    queryFn: ({signal}) => getCardPhotoUri(api, cardId, size, signal),
    enabled: photoId !== null && photoId === settledPhotoId && isOnline,
    staleTime: Infinity,
    meta: {isExemptFromReconnect: true},
  }).data;
}
