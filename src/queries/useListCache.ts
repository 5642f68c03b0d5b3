import {useQueryClient, type QueryKey} from '@tanstack/react-query';
import {hasErrorCode, type ApiErrorCode} from '../api/apiError';
import {reloadQueries} from './queryClient';

/** The cache updates that follow a write to the list under `queryKey`. */
export function useListCache<Item extends {id: string}>(
  queryKey: QueryKey,
  sortItems = (items: Item[]) => items,
) {
  const queryClient = useQueryClient();
  return {
    /** Shows the write at once, and also if the refetch fails. */
    applyWrite(savedItems: Item[], deletedId?: string) {
      const replacedIds = [deletedId, ...savedItems.map(({id}) => id)];
      queryClient.setQueryData<Item[]>(
        queryKey,
        items =>
          items &&
          sortItems([
            ...items.filter(({id}) => !replacedIds.includes(id)),
            ...savedItems,
          ]),
      );
      reloadQueries(queryClient, {queryKey});
    },
    /** Refetches after a conflict, a deletion or one of `otherCodes`. Await it, so that the mutation stays pending meanwhile. */
    async reloadIfOutdated(error: Error, ...otherCodes: ApiErrorCode[]) {
      if (
        hasErrorCode(error, 'REVISION_CONFLICT', 'NOT_FOUND', ...otherCodes)
      ) {
        await reloadQueries(queryClient, {queryKey});
      }
    },
  };
}
