import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/apiError';
import type {AccessHolder} from '../../api/history';
import {getHistoryStartText} from '../../i18n/historyText';
import {useFormatter} from '../../i18n/useFormatter';
import {useAccessHolders, type AccessHolderFilter} from '../../queries/history';
import {loadNextPage} from '../../queries/paging';
import {useLiveAccessHolders} from '../../realtime/useLiveAccessHolders';
import {useIsOnline} from '../../session/connectionHooks';
import {
  Banner,
  EmptyState,
  ErrorBanner,
  GroupedList,
  NoResultsState,
  QueryPlaceholder,
  SkeletonRows,
} from '../common';
import {FixedContent, ScrollContent} from '../layout';
import {AccessHolderRow} from './AccessHolderRow';

type Props = {
  accessPointId: string;
  filter: AccessHolderFilter;
  onClearSearch: () => void;
  onOpenCard: (cardId: string) => void;
};

export function AccessHolderList({
  accessPointId,
  filter,
  onClearSearch,
  onOpenCard,
}: Props) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const isOnline = useIsOnline();
  const query = useAccessHolders(accessPointId, filter);
  useLiveAccessHolders(accessPointId);
  const {data, error, hasNextPage, isPlaceholderData} = query;
  const {range} = filter;

  const title = isPlaceholderData
    ? t('common.loading')
    : t(hasNextPage ? 'accessHolders.partialCount' : 'accessHolders.count', {
        count: data?.holders.length ?? 0,
      });
  const sections = useMemo(
    () => [{key: 'holders', title, items: data?.holders ?? []}],
    [title, data],
  );
  const hasPeriod = range !== undefined;
  const renderRow = useCallback(
    (holder: AccessHolder) => (
      <AccessHolderRow
        holder={holder}
        hasPeriod={hasPeriod}
        onOpenCard={onOpenCard}
      />
    ),
    [hasPeriod, onOpenCard],
  );

  function renderEmptyState() {
    if (isPlaceholderData) {
      return <SkeletonRows />;
    }
    return filter.search.trim() ? (
      <NoResultsState onClear={onClearSearch} />
    ) : (
      <EmptyState
        icon="users"
        tone="neutral"
        {...t(hasPeriod ? 'accessHolders.emptyPeriod' : 'accessHolders.empty', {
          returnObjects: true,
        })}
      />
    );
  }

  if (!data) {
    return (
      <ScrollContent onRefresh={query.refetch}>
        {hasErrorCode(error, 'PERIOD_BEFORE_HISTORY') ? (
          <EmptyState
            icon="clock"
            tone="neutral"
            {...getHistoryStartText(t, formatter, error)}
          />
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </ScrollContent>
    );
  }
  const {coveredFrom} = data;
  return (
    <>
      {range && coveredFrom !== undefined && coveredFrom > range.from && (
        <FixedContent>
          <Banner
            tone="warning"
            title={formatter.formatDateRange({...range, from: coveredFrom})}
            message={t('accessHolders.partlyCovered')}
          />
        </FixedContent>
      )}
      {error && isOnline && (
        <FixedContent>
          <ErrorBanner
            error={error}
            onRetry={
              query.isFetchNextPageError ? query.fetchNextPage : query.refetch
            }
          />
        </FixedContent>
      )}
      <GroupedList
        filterKey={JSON.stringify(filter)}
        sections={sections}
        renderRow={renderRow}
        onRefresh={query.refetch}
        isLoadingMore={query.isFetchingNextPage}
        onEndReached={() => loadNextPage(query)}
        ListEmptyComponent={renderEmptyState()}
      />
    </>
  );
}
