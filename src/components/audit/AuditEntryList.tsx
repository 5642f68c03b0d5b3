import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import type {AuditEntry} from '../../api/audit';
import {convertToAuditQuery, type AuditFilter} from './auditModel';
import {useDaySections} from '../common/useDaySections';
import {useArea} from '../../navigation/areaContext';
import {useAuditEntries} from '../../queries/audit';
import {loadNextPage} from '../../queries/paging';
import {useIsOnline} from '../../session/connectionHooks';
import {useSession} from '../../session/sessionScope';
import {
  EmptyState,
  ErrorBanner,
  GroupedList,
  QueryPlaceholder,
} from '../common';
import {FixedContent, ScrollContent} from '../layout';
import {AuditEntryRow} from './AuditEntryRow';

type Props = {
  filter: AuditFilter;
  onClearFilter: () => void;
  /** For a list that is not its area's first screen. */
  onOpenEntry?: (entry: AuditEntry) => void;
};

export function AuditEntryList({filter, onClearFilter, onOpenEntry}: Props) {
  const isOnline = useIsOnline();
  const {openDetail} = useArea();
  const entries = useAuditEntries(
    convertToAuditQuery(filter, useSession().timeZone),
  );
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
      <GroupedList
        filterKey={JSON.stringify(filter)}
        sections={sections}
        renderRow={renderRow}
        onRefresh={entries.refetch}
        isLoadingMore={entries.isFetchingNextPage}
        onEndReached={() => loadNextPage(entries)}
      />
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
