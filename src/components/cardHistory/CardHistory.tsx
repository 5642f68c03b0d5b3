import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AuditEntry} from '../../api/audit';
import type {Card} from '../../api/cards';
import {getCardholderName} from '../../domain/card';
import {useFormatter} from '../../i18n/useFormatter';
import {useAuditEntries} from '../../queries/audit';
import {loadNextPage} from '../../queries/paging';
import {useSocketMessages} from '../../session/connectionHooks';
import {spacing} from '../../theme';
import {groupIntoSections} from '../../utils/sections';
import {joinDetails} from '../../utils/text';
import {AuditEntryRow} from '../audit';
import {CardRow} from '../cards';
import {
  EmptyPanel,
  ErrorBanner,
  GroupedList,
  RowGroup,
  Section,
  SkeletonRows,
} from '../common';
import {RecentEvents} from '../events';

/** The holder's recent events above the changes to the card, newest first. */
export function CardHistory({card}: {card: Card}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {getLocalDate, formatDay} = useFormatter();
  const entries = useAuditEntries({area: 'cards', targetId: card.id});
  useSocketMessages('card', messages => {
    if (
      messages.some(({id, change}) => id === card.id && change !== 'syncStatus')
    ) {
      entries.refetch();
    }
  });

  const openEntry = useCallback(
    (entry: AuditEntry) => navigation.navigate('AuditEntryDetail', {entry}),
    [navigation],
  );
  const getDate = (entry: AuditEntry) => getLocalDate(entry.time);

  return (
    <GroupedList
      sections={groupIntoSections(entries.data ?? [], getDate, entry =>
        joinDetails(t('cardHistory.changes'), formatDay(getDate(entry))),
      )}
      renderRow={entry => (
        <AuditEntryRow entry={entry} isTargetHidden onPress={openEntry} />
      )}
      onRefresh={entries.refetch}
      isLoadingMore={entries.isFetchingNextPage}
      onEndReached={() => loadNextPage(entries)}
      ListHeaderComponent={
        <View style={styles.header}>
          <RowGroup>
            <CardRow card={card} />
          </RowGroup>
          <RecentEvents title={getCardholderName(card)} cardId={card.id} />
        </View>
      }
      ListEmptyComponent={<ChangesPlaceholder entries={entries} />}
    />
  );
}

function ChangesPlaceholder({
  entries,
}: {
  entries: ReturnType<typeof useAuditEntries>;
}) {
  const {t} = useTranslation();
  return (
    <Section title={t('cardHistory.changes')}>
      {entries.isPending && <SkeletonRows rowCount={3} />}
      {entries.error && (
        <ErrorBanner error={entries.error} onRetry={entries.refetch} />
      )}
      {entries.isSuccess && <EmptyPanel message={t('cardHistory.noChanges')} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md, paddingBottom: spacing.md},
});
