import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatNameList} from '../../i18n/nameList';
import {loadNextPage} from '../../queries/paging';
import {
  PENDING_REVOCATIONS_QUERY_KEY,
  usePendingRevocations,
} from '../../queries/revocations';
import {useDelayedRefetch} from '../../realtime/useDelayedRefetch';
import {useIsOnline, useSocketMessages} from '../../session/connectionHooks';
import {colors} from '../../theme';
import {joinDetails} from '../../utils/text';
import {
  AppText,
  Banner,
  BottomSheet,
  Button,
  ErrorBanner,
  Panel,
} from '../common';
import {FixedContent} from '../layout';

/** An online controller usually has a revocation by then. */
const REFETCH_DELAY_MS = 2000;
const MAX_LISTED_DOOR_COUNT = 12;

/** Warns of revoked cards that a door still admits, and lists those doors. */
export function PendingRevocations() {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const query = usePendingRevocations();
  const {data: items = [], hasNextPage} = query;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const scheduleRefetch = useDelayedRefetch(
    PENDING_REVOCATIONS_QUERY_KEY,
    REFETCH_DELAY_MS,
  );
  useSocketMessages('cardList', scheduleRefetch);
  useSocketMessages('card', messages => {
    if (
      messages.some(({change}) => change === 'updated' || change === 'deleted')
    ) {
      scheduleRefetch();
    }
  });

  return (
    <>
      {items.length > 0 && (
        <FixedContent>
          <Banner
            tone="critical"
            icon="clock"
            title={t(
              hasNextPage
                ? 'cards.revocations.cappedCount'
                : 'cards.revocations.count',
              {count: items.length},
            )}
            onPress={() => setIsSheetOpen(true)}
          />
        </FixedContent>
      )}
      <BottomSheet
        isVisible={isSheetOpen}
        icon="clock"
        tone="critical"
        hasCloseButton
        title={t('cards.revocations.title')}
        message={t('cards.revocations.message')}
        onClose={() => setIsSheetOpen(false)}
      >
        {items.length === 0 ? (
          <Banner tone="secure" title={t('cards.revocations.none')} />
        ) : (
          <Panel>
            {items.map(({number, cardholderName, accessPoints}) => (
              <View key={number} accessible>
                <AppText variant="bodyStrong">
                  {joinDetails(cardholderName, number)}
                </AppText>
                <AppText variant="secondary" color={colors.foregroundSecondary}>
                  {formatNameList(
                    t,
                    accessPoints.map(({name}) => name),
                    MAX_LISTED_DOOR_COUNT,
                  )}
                </AppText>
              </View>
            ))}
          </Panel>
        )}
        {isOnline && query.error && <ErrorBanner error={query.error} />}
        {hasNextPage && (
          <Button
            label={t('cards.revocations.showMore')}
            variant="secondary"
            isBusy={query.isFetchingNextPage}
            isDisabled={!isOnline}
            onPress={() => loadNextPage(query)}
          />
        )}
      </BottomSheet>
    </>
  );
}
