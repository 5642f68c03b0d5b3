import {useMutation, useQueryClient} from '@tanstack/react-query';
import {hasErrorCode} from '../api/apiError';
import {removeCardPhoto, setCardPhoto} from '../api/cardPhotos';
import {
  createCard,
  deleteCard,
  replaceCard,
  updateCard,
  type Card,
} from '../api/cards';
import type {Schemas} from '../api/types';
import {useApi} from '../session/sessionScope';
import {
  CARD_SEARCH_QUERY_KEY,
  CARDS_QUERY_KEY,
  getCardQueryKey,
  removeFromListsWithoutPhoto,
} from './cards';
import {reloadQueries} from './queryClient';

/** Also reloads after a success, because the sync status can change before the response arrives. */
function useCardCacheUpdates() {
  const queryClient = useQueryClient();
  const reloadCards = () =>
    reloadQueries(queryClient, {queryKey: CARDS_QUERY_KEY});

  return {
    onSuccess(card: Card | void) {
      if (card) {
        queryClient.setQueryData(getCardQueryKey(card.id), card);
      }
      reloadCards();
    },
    onError: (error: Error) =>
      hasErrorCode(error, 'REVISION_CONFLICT', 'NOT_FOUND')
        ? reloadCards()
        : undefined,
  };
}

export function useCreateCard() {
  const api = useApi();
  return useMutation({
    ...useCardCacheUpdates(),
    mutationFn: (card: Schemas['NewCard']) => createCard(api, card),
  });
}

export function useUpdateCard() {
  const api = useApi();
  return useMutation({
    ...useCardCacheUpdates(),
    mutationFn: ({id, ...update}: Schemas['CardUpdate'] & {id: string}) =>
      updateCard(api, id, update),
  });
}

/** A `jpegBase64` of null removes the photo. */
export function useSaveCardPhoto() {
  const api = useApi();
  const queryClient = useQueryClient();
  const cacheUpdates = useCardCacheUpdates();
  return useMutation({
    ...cacheUpdates,
    mutationFn: ({
      cardId,
      jpegBase64,
    }: {
      cardId: string;
      jpegBase64: string | null;
    }): Promise<Card | void> =>
      jpegBase64 === null
        ? removeCardPhoto(api, cardId)
        : setCardPhoto(api, cardId, jpegBase64),
    onSuccess(card) {
      if (card) {
        removeFromListsWithoutPhoto(queryClient, card.id);
      }
      cacheUpdates.onSuccess(card);
    },
  });
}

export function useReplaceCard({id, revision}: Card) {
  const api = useApi();
  return useMutation({
    ...useCardCacheUpdates(),
    mutationFn: (number: string) => replaceCard(api, id, {number, revision}),
  });
}

export function useDeleteCard(cardId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteCard(api, cardId),
    // Reloading the card itself would report it as missing while its editor closes.
    onSuccess() {
      reloadQueries(queryClient, {queryKey: CARD_SEARCH_QUERY_KEY});
    },
  });
}
