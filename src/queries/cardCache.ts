import type {Query, QueryClient} from '@tanstack/react-query';
import type {Card} from '../api/cards';
import type {Schemas} from '../api/types';
import {matchesCardFilter} from '../domain/card';
import {hasCard, replaceCardInPages} from '../domain/cardPages';
import type {LocalMinute} from '../domain/localTime';
import {
  CARD_SEARCH_QUERY_KEY,
  getCardQueryKey,
  OFFLINE_CARDS_QUERY_KEY,
  type CardPages,
} from './cards';

/**
 * Writes the message's card to every cached copy, or removes it from every list when it has none.
 * Returns false when the total or the rows of a search can no longer be known without a request.
 */
export function storeCardMessage(
  queryClient: QueryClient,
  {id, change, card}: Schemas['CardMessage'],
  now: LocalMinute,
): boolean {
  const queryCache = queryClient.getQueryCache();
  const detailQuery = queryCache.find({queryKey: getCardQueryKey(id)});
  if (card && detailQuery) {
    // The response to this console's own edit can arrive before an earlier message.
    updateQuery<Card>(queryClient, detailQuery, cachedCard =>
      cachedCard.revision > card.revision ? cachedCard : card,
    );
  }

  function updateList(query: Query): boolean {
    const filter = query.meta?.cardFilter ?? {};
    const matchingCard =
      card && matchesCardFilter(card, filter, now) ? card : undefined;
    const isListed = () =>
      hasCard(
        queryClient.getQueryData<CardPages>(query.queryKey)?.pages ?? [],
        id,
      );
    const wasListed = isListed();
    updateQuery<CardPages>(queryClient, query, data => ({
      ...data,
      pages: replaceCardInPages(data.pages, id, matchingCard, filter.search),
    }));
    const isUnchangedInTotal = wasListed
      ? isListed()
      : change === 'syncStatus' || !Object.values(filter).some(Boolean);
    return change !== 'created' && change !== 'deleted' && isUnchangedInTotal;
  }

  queryCache.findAll({queryKey: OFFLINE_CARDS_QUERY_KEY}).forEach(updateList);
  return queryCache
    .findAll({queryKey: CARD_SEARCH_QUERY_KEY})
    .map(updateList)
    .every(Boolean);
}

/** Keeps the query's age and its invalidation. Repeats `update` after a request in progress, whose response may predate it. */
function updateQuery<Data>(
  queryClient: QueryClient,
  query: Query,
  update: (data: Data) => Data,
): void {
  function applyUpdate() {
    const {dataUpdatedAt, isInvalidated} = query.state;
    queryClient.setQueryData<Data>(
      query.queryKey,
      data => data && update(data),
      {updatedAt: dataUpdatedAt},
    );
    if (isInvalidated) {
      query.invalidate();
    }
  }

  applyUpdate();
  if (query.state.fetchStatus === 'fetching') {
    // The query's observers show a failure of its request.
    query.promise?.then(applyUpdate, () => {});
  }
}
