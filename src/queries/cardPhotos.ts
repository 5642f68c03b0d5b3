import {useQuery} from '@tanstack/react-query';
import {getCardPhotoUri} from '../api/cardPhotos';
import {useDebouncedValue} from '../hooks/useDebouncedValue';
import {useIsOnline} from '../session/connectionHooks';
import {useApi} from '../session/sessionScope';
import {loadThumbnailUri} from './thumbnailLoader';

const RECYCLED_ROW_DELAY_MS = 300;

/** A new photo has a new `photoId`, so a cached one never goes stale. A row that shows a card for less than RECYCLED_ROW_DELAY_MS requests nothing. */
export function useCardPhotoUri(
  cardId: string,
  photoId: string | null,
  size: 'thumbnail' | 'full',
): string | undefined {
  const api = useApi();
  const isOnline = useIsOnline();
  const settledPhotoId = useDebouncedValue(photoId, RECYCLED_ROW_DELAY_MS);
  return (
    useQuery({
      queryKey: ['cardPhoto', photoId, size],
      queryFn: ({signal}) =>
        size === 'full'
          ? getCardPhotoUri(api, cardId, signal)
          : loadThumbnailUri(api, cardId, signal),
      enabled: photoId !== null && photoId === settledPhotoId && isOnline,
      staleTime: Infinity,
      meta: {isExemptFromReconnect: true},
    }).data ?? undefined
  );
}
