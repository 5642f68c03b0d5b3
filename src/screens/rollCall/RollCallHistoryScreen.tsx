import {useTranslation} from 'react-i18next';
import type {RollCall} from '../../api/rollCalls';
import {
  EmptyState,
  GroupedList,
  IconBadge,
  ListRow,
  QueryPlaceholder,
  StatusPill,
} from '../../components/common';
import {DetailScreen, ScrollContent} from '../../components/layout';
import {describeMissing} from '../../components/rollCall';
import {countMissing} from '../../domain/rollCall';
import {useFormatter} from '../../i18n/useFormatter';
import type {DetailScreenProps} from '../../navigation/routes';
import {loadNextPage} from '../../queries/paging';
import {useEndedRollCalls} from '../../queries/rollCalls';

export function RollCallHistoryScreen({
  navigation,
}: DetailScreenProps<'RollCallHistory'>) {
  const {t} = useTranslation();
  const {formatShortDate, formatTime, getLocalDate} = useFormatter();
  const query = useEndedRollCalls();

  function renderRow(rollCall: RollCall) {
    const {id, siteName, startedAt, personCount} = rollCall;
    return (
      <ListRow
        leading={<IconBadge icon="users" />}
        title={siteName}
        subtitle={`${formatShortDate(getLocalDate(startedAt))}, ${formatTime(startedAt)}`}
        trailing={
          countMissing(rollCall) > 0 ? (
            <StatusPill tone="warning" label={describeMissing(t, rollCall)} />
          ) : (
            <StatusPill
              tone="secure"
              label={t('rollCall.safeOfTotal', {
                safeCount: personCount,
                personCount,
              })}
            />
          )
        }
        hasChevron
        onPress={() => navigation.navigate('RollCall', {rollCallId: id})}
      />
    );
  }

  return (
    <DetailScreen title={t('rollCall.history.title')}>
      {query.data ? (
        <GroupedList
          sections={[{key: 'rollCalls', items: query.data}]}
          renderRow={renderRow}
          onRefresh={query.refetch}
          onEndReached={() => loadNextPage(query)}
          isLoadingMore={query.isFetchingNextPage}
          ListEmptyComponent={
            <EmptyState
              icon="users"
              tone="neutral"
              {...t('rollCall.history.empty', {returnObjects: true})}
            />
          }
        />
      ) : (
        <ScrollContent>
          <QueryPlaceholder query={query} />
        </ScrollContent>
      )}
    </DetailScreen>
  );
}
