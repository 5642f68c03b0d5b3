import {useQuery} from '@tanstack/react-query';
import {getCardPhotoUri, type PhotoSize} from '../api/cardPhotos';
import {useIsOnline} from '../realtime/hooks';
import {useApi} from '../session/sessionScope';

/** A new photo has a new `photoId`, so a cached one never goes stale. */
export function useCardPhotoUri(
  cardId: string,
  photoId: string | null,
  size: PhotoSize,
): string | undefined {
  const api = useApi();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['cardPhoto', photoId, size],
    queryFn: () => getCardPhotoUri(api, cardId, size),
    enabled: photoId !== null && isOnline,
    staleTime: Infinity,
    meta: {isExemptFromReconnect: true},
  }).data;
}
