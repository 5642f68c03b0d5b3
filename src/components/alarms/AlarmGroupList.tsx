import {useCallback, useEffect, useEffectEvent, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AlarmGroup} from '../../api/alarms';
import type {AlarmGroupFilter} from '../../domain/alarmGroups';
import {useAlarmGroups, type AlarmGroupsQuery} from '../../queries/alarmGroups';
import {useConnectionStatus, useIsOnline} from '../../session/connectionHooks';
import {colors, spacing} from '../../theme';
import {
  AppText,
  Button,
  EmptyState,
  ErrorBanner,
  GroupedList,
  QueryPlaceholder,
  Spinner,
} from '../common';
import {FixedContent, ScrollContent} from '../layout';
import type {GroupHandlers} from './AlarmGroupActions';
import {AlarmGroupRow} from './AlarmGroupRow';
import {MutedAlarms} from './MutedAlarms';

/** Fills the tallest screen, so that a list with further pages can be scrolled to load them. */
const MIN_GROUP_COUNT = 15;

type Props = GroupHandlers & {
  filter: AlarmGroupFilter;
  highlightedEventId?: string;
  onIncludeAcknowledged: () => void;
};

/** The unacknowledged alarms, one row for each source and type, and then the mutes. */
export function AlarmGroupList({
  filter,
  highlightedEventId,
  onOpenDetail,
  onOpenSheet,
  onIncludeAcknowledged,
}: Props) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const query = useAlarmGroups(filter);
  const {hasMore, isLoadingMore, error} = query;
  // A row that moved under a finger would acknowledge another group.
  const [touchedGroups, setTouchedGroups] = useState<AlarmGroup[]>();
  const groups = touchedGroups ?? query.groups;
  const sections = useMemo(
    () => [{key: 'groups', items: groups ?? []}],
    [groups],
  );

  const needsMore =
    isOnline &&
    hasMore &&
    !isLoadingMore &&
    !error &&
    (groups?.length ?? 0) < MIN_GROUP_COUNT;
  const loadMore = useEffectEvent(query.loadMore);
  useEffect(() => {
    if (needsMore) {
      loadMore();
    }
  }, [needsMore]);

  const renderRow = useCallback(
    (group: AlarmGroup) => (
      <AlarmGroupRow
        group={group}
        isHighlighted={group.latestAlarm.id === highlightedEventId}
        onOpenDetail={onOpenDetail}
        onOpenSheet={onOpenSheet}
      />
    ),
    [highlightedEventId, onOpenDetail, onOpenSheet],
  );

  if (!groups?.length) {
    return (
      <ScrollContent onRefresh={query.refetch}>
        <NoGroups
          query={query}
          isFiltered={Object.values(filter).some(Boolean)}
          onIncludeAcknowledged={onIncludeAcknowledged}
        />
        <MutedAlarms />
      </ScrollContent>
    );
  }
  const releaseGroups = () => setTouchedGroups(undefined);
  return (
    <>
      {isOnline && error && (
        <FixedContent>
          <ErrorBanner error={error} onRetry={query.refetch} />
        </FixedContent>
      )}
      <View
        style={styles.container}
        onTouchStart={() => setTouchedGroups(groups)}
        onTouchEnd={releaseGroups}
        onTouchCancel={releaseGroups}
      >
        <GroupedList
          testID="alarm-group-list"
          filterKey={JSON.stringify(filter)}
          sections={sections}
          renderRow={renderRow}
          onRefresh={query.refetch}
          onEndReached={() => isOnline && query.loadMore()}
          onScroll={releaseGroups}
          ListFooterComponent={
            <View style={styles.footer}>
              {isLoadingMore && <Spinner />}
              {hasMore && !isOnline && (
                <AppText
                  variant="secondary"
                  color={colors.foregroundTertiary}
                  isCentered
                >
                  {t('alarms.offlineLimit')}
                </AppText>
              )}
              <MutedAlarms />
              <Button
                label={t('events.includeAcknowledged')}
                variant="secondary"
                isCompact
                onPress={onIncludeAcknowledged}
              />
            </View>
          }
        />
      </View>
    </>
  );
}

function NoGroups({
  query,
  isFiltered,
  onIncludeAcknowledged,
}: {
  query: AlarmGroupsQuery;
  isFiltered: boolean;
  onIncludeAcknowledged: () => void;
}) {
  const {t} = useTranslation();
  const isOffline = useConnectionStatus() === 'offline';
  if (!query.groups || (!isOffline && (query.hasMore || query.error))) {
    return <QueryPlaceholder query={query} />;
  }
  const isConclusive = !isFiltered && !query.hasMore;
  return (
    <EmptyState
      icon={isConclusive ? 'shieldCheck' : 'searchEmpty'}
      tone={isConclusive && !isOffline ? 'secure' : 'neutral'}
      title={t(isConclusive ? 'events.noAlarms.title' : 'alarms.noMatches')}
      message={t(`events.noAlarms.${isOffline ? 'offline' : 'online'}`)}
      action={{
        label: t('events.includeAcknowledged'),
        variant: 'secondary',
        onPress: onIncludeAcknowledged,
      }}
    />
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  footer: {gap: spacing.lg},
});
