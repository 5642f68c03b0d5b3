import {keepPreviousData, skipToken, useQuery} from '@tanstack/react-query';
import {checkAccess} from '../api/accessCheck';
import {useApi} from '../session/sessionScope';
import {ACCESS_CHECK_QUERY_KEY} from './cards';

/** The result for "now" changes at a schedule's boundary without any socket message. */
const REFETCH_INTERVAL_MS = 15_000;

export type AccessCheckInput = {
  cardId?: string;
  /** A denied event passes the number that was presented, which the holder may no longer have. */
  cardNumber?: string;
  /** The id of a door or a floor. */
  accessPointId?: string;
  /** Undefined means now. */
  time?: string;
};

/** Disabled until `cardId` and `accessPointId` are set. While `isPlaceholderData` is true, `data` is the result for the previous input. */
export function useAccessCheck({
  cardId,
  cardNumber,
  accessPointId,
  time,
}: AccessCheckInput) {
  const api = useApi();
  return useQuery({
    // Under the cards' key, so that a change to a card or a level refetches it.
    queryKey: [
      ...ACCESS_CHECK_QUERY_KEY,
      {cardId, cardNumber, accessPointId, time},
    ],
    queryFn:
      cardId && accessPointId
        ? () =>
            checkAccess(api, cardId, {cardNumber, doorId: accessPointId, time})
        : skipToken,
    placeholderData: keepPreviousData,
    refetchInterval: REFETCH_INTERVAL_MS,
    gcTime: 0,
  });
}
