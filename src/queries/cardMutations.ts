import {useQueryClient} from '@tanstack/react-query';
import {hasErrorCode} from '../api/apiError';
import {removeCardPhoto, setCardPhoto} from '../api/cardPhotos';
import {endLoan, lendSpare} from '../api/cardProfiles';
import {
  createCard,
  deleteCard,
  replaceCard,
  updateCard,
  type Card,
} from '../api/cards';
import {reportCardFound} from '../api/revocations';
import {
  convertToCardInput,
  getCardFormValues,
  type CardFormValues,
} from '../domain/cardForm';
import {
  CARD_SEARCH_QUERY_KEY,
  CARDS_QUERY_KEY,
  getCardQueryKey,
  removeFromListsWithoutPhoto,
} from './cards';
import {reloadQueries, storeWrittenRecord} from './queryClient';
import {useWrite, type FormSubmission} from './useWrite';

/** Also reloads after a success, because the sync status can change before the response arrives. */
function useCardCacheUpdates() {
  const queryClient = useQueryClient();
  const reloadCards = () =>
    reloadQueries(queryClient, {queryKey: CARDS_QUERY_KEY});

  return {
    onSuccess(card: Card) {
      storeWrittenRecord(queryClient, getCardQueryKey(card.id), card);
      reloadCards();
    },
    onError: (error: Error) =>
      hasErrorCode(error, 'REVISION_CONFLICT', 'NOT_FOUND')
        ? reloadCards()
        : undefined,
  };
}

export function useSaveCard(cardId = 'new') {
  return useWrite({
    ...useCardCacheUpdates(),
    name: `card:${cardId}`,
    send: (api, {base, values}: FormSubmission<Card, CardFormValues>) =>
      base
        ? updateCard(api, base.id, {
            ...convertToCardInput(values),
            revision: base.revision,
          })
        : createCard(api, convertToCardInput(values)),
  });
}

/** Replaces the photo that `card` has, or removes it when `jpegBase64` is null. */
export function useSaveCardPhoto(cardId = 'new') {
  const queryClient = useQueryClient();
  const cacheUpdates = useCardCacheUpdates();
  return useWrite({
    ...cacheUpdates,
    name: `cardPhoto:${cardId}`,
    async send(
      api,
      {card, jpegBase64}: {card: Card; jpegBase64: string | null},
    ): Promise<Card> {
      if (jpegBase64 !== null) {
        return setCardPhoto(api, card, jpegBase64);
      }
      await removeCardPhoto(api, card);
      return {...card, photoId: null};
    },
    onSuccess(card) {
      if (card.photoId) {
        removeFromListsWithoutPhoto(queryClient, card.id);
      }
      cacheUpdates.onSuccess(card);
    },
  });
}

export function useReplaceCard({id, revision}: Card) {
  return useWrite({
    ...useCardCacheUpdates(),
    name: `cardReplacement:${id}`,
    send: (api, number: string) => replaceCard(api, id, {number, revision}),
  });
}

export function useReportCardFound(number = 'none') {
  const queryClient = useQueryClient();
  const cacheUpdates = useCardCacheUpdates();
  return useWrite({
    ...cacheUpdates,
    name: `cardRecovery:${number}`,
    send: api => reportCardFound(api, number),
    onSuccess({card}) {
      if (card) {
        cacheUpdates.onSuccess(card);
      } else {
        reloadQueries(queryClient, {queryKey: CARDS_QUERY_KEY});
      }
    },
  });
}

export function useDeleteCard(cardId: string) {
  const queryClient = useQueryClient();
  return useWrite({
    name: `cardDeletion:${cardId}`,
    send: api => deleteCard(api, cardId),
    // Reloading the card itself would report it as missing while its profile closes.
    onSuccess() {
      reloadQueries(queryClient, {queryKey: CARD_SEARCH_QUERY_KEY});
    },
  });
}

/** The input is the reason of a suspension. */
export function useChangeCardState(card: Card, state: Card['state']) {
  return useWrite({
    ...useCardCacheUpdates(),
    name: `cardState:${card.id}:${state}`,
    send: (api, suspensionReason: string | undefined) =>
      updateCard(api, card.id, {
        ...convertToCardInput(getCardFormValues(card)),
        state,
        suspensionReason,
        revision: card.revision,
      }),
  });
}

export function useLendSpare({id, revision}: Card) {
  return useWrite({
    ...useCardCacheUpdates(),
    name: `cardLoan:${id}`,
    send: (api, loan: {number: string; endsAt: string}) =>
      lendSpare(api, id, {...loan, revision}),
  });
}

export function useEndLoan(card: Card) {
  return useWrite({
    ...useCardCacheUpdates(),
    name: `cardLoanEnd:${card.id}`,
    send: api => endLoan(api, card),
  });
}
