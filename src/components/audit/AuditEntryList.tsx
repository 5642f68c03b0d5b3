import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AuditEntry} from '../../api/audit';
import {convertToAuditQuery, type AuditFilter} from './auditModel';
import {useDaySections} from '../common/useDaySections';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useArea} from '../../navigation/areaContext';
import {useAuditEntries} from '../../queries/audit';
import {loadNextPage} from '../../queries/paging';
import {useLiveAuditEntries} from '../../realtime/useLiveAuditEntries';
import {useIsOnline} from '../../session/connectionHooks';
import {useSession} from '../../session/sessionScope';
import {radii, spacing} from '../../theme';
import {
  Button,
  EmptyState,
  ErrorBanner,
  GroupedList,
  QueryPlaceholder,
  type GroupedListHandle,
} from '../common';
import {FixedContent, ScrollContent} from '../layout';
import {AuditEntryRow} from './AuditEntryRow';

const MAX_TOP_OFFSET = 30;

type Props = {
  filter: AuditFilter;
  onClearFilter: () => void;
  /** For a list that is not its area's first screen. */
  onOpenEntry?: (entry: AuditEntry) => void;
};

export function AuditEntryList({filter, onClearFilter, onOpenEntry}: Props) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {openDetail} = useArea();
  const search = useDebouncedValue(filter.search);
  const query = convertToAuditQuery({...filter, search}, useSession().timeZone);
  const entries = useAuditEntries(query);
  const filterKey = JSON.stringify(query);
  const listRef = useRef<GroupedListHandle>(null);
  // New rows would move those that the operator is reading. Another filter starts at the top.
  const [scrolledFilterKey, setScrolledFilterKey] = useState<string>();
  const hasArrivals = useLiveAuditEntries(scrolledFilterKey === filterKey);
  const sections = useDaySections(entries.data);
  const openEntry = useCallback(
    (entry: AuditEntry) =>
      openDetail({name: 'AuditEntryDetail', params: {entry}}),
    [openDetail],
  );
  const renderRow = useCallback(
    (entry: AuditEntry) => (
      <AuditEntryRow entry={entry} onPress={onOpenEntry ?? openEntry} />
    ),
    [onOpenEntry, openEntry],
  );

  function showArrivals() {
    listRef.current?.scrollToTop();
    setScrolledFilterKey(undefined);
  }

  if (!entries.data?.length) {
    return (
      <ScrollContent onRefresh={entries.refetch}>
        {entries.data ? (
          <NoEntriesState filter={filter} onClearFilter={onClearFilter} />
        ) : (
          <QueryPlaceholder query={entries} />
        )}
      </ScrollContent>
    );
  }
  const retry = entries.isFetchNextPageError
    ? entries.fetchNextPage
    : entries.refetch;
  return (
    <>
      {entries.error && isOnline && (
        <FixedContent>
          <ErrorBanner error={entries.error} onRetry={retry} />
        </FixedContent>
      )}
      <View style={styles.list}>
        <GroupedList
          ref={listRef}
          testID="audit-list"
          filterKey={filterKey}
          sections={sections}
          renderRow={renderRow}
          onRefresh={entries.refetch}
          isLoadingMore={entries.isFetchingNextPage}
          onEndReached={() => loadNextPage(entries)}
          onScroll={({nativeEvent}) =>
            setScrolledFilterKey(
              nativeEvent.contentOffset.y > MAX_TOP_OFFSET
                ? filterKey
                : undefined,
            )
          }
        />
        {hasArrivals && (
          <Button
            label={t('audit.arrivals')}
            icon="arrowUp"
            isCompact
            onPress={showArrivals}
            style={styles.arrivalsButton}
          />
        )}
      </View>
    </>
  );
}

function NoEntriesState({filter, onClearFilter}: Props) {
  const {t} = useTranslation();
  return Object.values(filter).some(Boolean) ? (
    <EmptyState
      icon="searchEmpty"
      tone="neutral"
      {...t('audit.noMatches', {returnObjects: true})}
      action={{
        label: t('audit.filters.clear'),
        variant: 'secondary',
        onPress: onClearFilter,
      }}
    />
  ) : (
    <EmptyState icon="audit" {...t('audit.empty', {returnObjects: true})} />
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
  arrivalsButton: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
});
