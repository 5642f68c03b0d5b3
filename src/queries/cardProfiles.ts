import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {
  getCardAccess,
  listDepartments,
  listUnknownCards,
} from '../api/cardProfiles';
import {listCards, type Card} from '../api/cards';
import {getCardholderName} from '../domain/card';
import {createSearchName} from '../generated/searchText';
import {useDebouncedValue} from '../hooks/useDebouncedValue';
import {useSocketMessages} from '../session/connectionHooks';
import {useApi, useIsPermitted} from '../session/sessionScope';
import {CARDS_QUERY_KEY} from './cards';

const PENDING_POLL_INTERVAL_MS = 5000;
const READER_POLL_INTERVAL_MS = 700;

/** Polled while the card is pending, because no message reports that one of several controllers has received it. */
export function useCardAccess({
  id,
  revision,
  syncStatus,
  accessLevelIds,
}: Card) {
  const api = useApi();
  const query = useQuery({
    queryKey: [...CARDS_QUERY_KEY, 'access', id, revision, syncStatus],
    queryFn: () => getCardAccess(api, id),
    placeholderData: keepPreviousData,
    staleTime: 0,
    refetchInterval: syncStatus === 'pending' && PENDING_POLL_INTERVAL_MS,
  });
  useSocketMessages('accessLevel', messages => {
    if (messages.some(message => accessLevelIds.includes(message.id))) {
      query.refetch();
    }
  });
  return query;
}

export function useDepartments({isEnabled}: {isEnabled: boolean}) {
  const api = useApi();
  return useQuery({
    queryKey: [...CARDS_QUERY_KEY, 'departments'],
    queryFn: () => listDepartments(api),
    enabled: useIsPermitted('cards.view') && isEnabled,
    staleTime: 0,
  });
}

type Name = Pick<Card, 'firstName' | 'lastName'>;

const getSearchName = (name: Name) =>
  createSearchName(name.firstName, name.lastName);

/** Returns the other cards that have `name`, unless it is already the name of `card`. */
export function useCardsWithSameName(
  name: Name,
  card: Card | undefined,
): Card[] {
  const api = useApi();
  const isComplete =
    name.firstName.trim() !== '' && name.lastName.trim() !== '';
  const isNewName =
    isComplete && (!card || getSearchName(card) !== getSearchName(name));
  const search = useDebouncedValue(isNewName ? getCardholderName(name) : '');
  const {data} = useQuery({
    queryKey: [...CARDS_QUERY_KEY, 'sameName', search],
    queryFn: () => listCards(api, {search}),
    enabled: useIsPermitted('cards.view') && search !== '',
    staleTime: 0,
  });
  return isNewName
    ? (data?.items ?? []).filter(
        other =>
          other.id !== card?.id && getSearchName(other) === getSearchName(name),
      )
    : [];
}

/** Polls, because an operator who enrolls cards may lack the permission to receive events. */
export function useNextUnknownCard(reading: {doorId: string; since: string}) {
  const api = useApi();
  return useQuery({
    queryKey: ['unknownCards', reading],
    queryFn: () => listUnknownCards(api, reading),
    select: cards => cards[0]?.number,
    refetchInterval: READER_POLL_INTERVAL_MS,
    gcTime: 0,
  });
}
