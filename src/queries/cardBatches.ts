import {skipToken, useQuery, useQueryClient} from '@tanstack/react-query';
import {hasErrorCode} from '../api/apiError';
import {
  applyCardBatch,
  previewCardBatch,
  type CardBatch,
} from '../api/cardBatches';
import {useApi} from '../session/sessionScope';
import {CARDS_QUERY_KEY} from './cards';
import {reloadQueries} from './queryClient';
import {useWrite} from './useWrite';

/** Not under CARDS_QUERY_KEY: a refetch must not change the counts that the operator is about to confirm. */
const PREVIEW_QUERY_KEY = ['cardBatchPreview'];

export function useCardBatchPreview(
  batch: CardBatch | undefined,
  {isEnabled}: {isEnabled: boolean},
) {
  const api = useApi();
  return useQuery({
    queryKey: [...PREVIEW_QUERY_KEY, batch],
    queryFn: batch ? () => previewCardBatch(api, batch) : skipToken,
    enabled: isEnabled,
    staleTime: 0,
    gcTime: 0,
  });
}

export function useApplyCardBatch() {
  const queryClient = useQueryClient();
  return useWrite({
    name: 'cardBatch',
    send: applyCardBatch,
    onSuccess() {
      reloadQueries(queryClient, {queryKey: CARDS_QUERY_KEY});
    },
    onError: error =>
      hasErrorCode(error, 'REVISION_CONFLICT')
        ? reloadQueries(queryClient, {queryKey: PREVIEW_QUERY_KEY})
        : undefined,
  });
}
