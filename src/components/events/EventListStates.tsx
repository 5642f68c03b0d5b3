import {useTranslation} from 'react-i18next';
import {MAX_LIVE_EVENT_COUNT} from '../../domain/eventList';
import type {EventListQuery} from '../../queries/eventLists';
import {useConnectionStatus, useIsOnline} from '../../session/connectionHooks';
import {colors} from '../../theme';
import {
  AppText,
  Button,
  EmptyState,
  ErrorBanner,
  QueryPlaceholder,
  Spinner,
} from '../common';

export type FilterActions = {
  /** Present while the operator's filters narrow the list. */
  onClearFilters?: () => void;
  /** Present while the list has only unacknowledged alarms. */
  onIncludeAcknowledged?: () => void;
};

type Props = FilterActions & {listQuery: EventListQuery};

/** Replaces a list that has no rows: loading, failed or empty. */
export function EventListPlaceholder({
  listQuery,
  onClearFilters,
  onIncludeAcknowledged,
}: Props) {
  const {t} = useTranslation();
  const isOffline = useConnectionStatus() === 'offline';
  const {list, olderPageError, loadOlder} = listQuery;

  if (!list) {
    return <QueryPlaceholder query={listQuery} />;
  }
  if (list.hasMore && !isOffline) {
    return (
      <QueryPlaceholder query={{error: olderPageError, refetch: loadOlder}} />
    );
  }
  const includeAction = onIncludeAcknowledged && {
    label: t('events.includeAcknowledged'),
    variant: 'secondary' as const,
    onPress: onIncludeAcknowledged,
  };
  // Offline or with a second filter, an empty list does not show that every alarm is acknowledged.
  const filterCount = Object.values(list.filter).filter(Boolean).length;
  if (includeAction && filterCount === 1 && !isOffline) {
    return (
      <EmptyState
        icon="shieldCheck"
        tone="secure"
        title={t('events.noAlarms.title')}
        message={t('events.noAlarms.online')}
        action={includeAction}
      />
    );
  }
  const onlineMessage = t(
    onClearFilters ? 'events.empty.filtered' : 'events.empty.unfiltered',
  );
  return (
    <EmptyState
      icon={onClearFilters ? 'searchEmpty' : 'activity'}
      tone="neutral"
      title={t('events.empty.title')}
      message={
        list.hasMore
          ? t('events.offlineLimit', {eventCount: MAX_LIVE_EVENT_COUNT})
          : onlineMessage
      }
      action={
        includeAction ??
        (onClearFilters && {
          label: t('events.empty.clearFilters'),
          variant: 'secondary',
          onPress: onClearFilters,
        })
      }
    />
  );
}

export function EventListFooter({listQuery, onIncludeAcknowledged}: Props) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {list, olderPageError, isLoadingOlder, loadOlder} = listQuery;

  if (isLoadingOlder) {
    return <Spinner />;
  }
  if (!list?.hasMore && onIncludeAcknowledged) {
    return (
      <Button
        label={t('events.includeAcknowledged')}
        variant="secondary"
        isCompact
        onPress={onIncludeAcknowledged}
      />
    );
  }
  if (!list?.hasMore || !isOnline) {
    return (
      <AppText variant="secondary" color={colors.foregroundTertiary} isCentered>
        {list?.hasMore
          ? t('events.offlineLimit', {eventCount: MAX_LIVE_EVENT_COUNT})
          : t('events.noOlderEvents')}
      </AppText>
    );
  }
  return olderPageError ? (
    <ErrorBanner error={olderPageError} onRetry={loadOlder} />
  ) : (
    <Button
      label={t('events.loadOlder')}
      variant="secondary"
      isCompact
      onPress={loadOlder}
    />
  );
}
