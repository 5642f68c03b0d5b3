import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  CARD_POLICIES,
  getLockdownAction,
  getWorkingCardCount,
  type CardPolicy,
} from '../../domain/lockdowns';
import {
  useLockdownCardCounts,
  useLockdowns,
  useStartLockdown,
} from '../../queries/lockdowns';
import {useSites} from '../../queries/sites';
import {useIsOnline} from '../../session/connectionHooks';
import {spacing} from '../../theme';
import {ControlNotice} from '../commands';
import {
  BottomSheet,
  Button,
  ErrorBanner,
  ListRow,
  QueryPlaceholder,
  RowGroup,
  SkeletonRows,
} from '../common';
import {WorkingCardCount} from './WorkingCardCount';

type Props = {isVisible: boolean; onClose: () => void};

/** Has one button per site, so that a lockdown takes two taps. The buttons never wait for the card counts. */
export function LockdownSheet({isVisible, onClose}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [cardPolicy, setCardPolicy] = useState<CardPolicy>('allValid');
  const isOnline = useIsOnline();
  const {data: lockdowns = []} = useLockdowns();
  const {data: cardCounts} = useLockdownCardCounts(isVisible);
  const sitesQuery = useSites();
  const startMutation = useStartLockdown();
  const sites = sitesQuery.data?.map(site => ({
    ...site,
    action: getLockdownAction(lockdowns, site.id, cardPolicy),
  }));
  const changeableSites = sites?.filter(({action}) => action !== 'view') ?? [];

  function closeSheet() {
    onClose();
    setCardPolicy('allValid');
  }

  function showResults(siteId: string) {
    closeSheet();
    navigation.navigate('Lockdown', {siteId});
  }

  function dismissSheet() {
    if (startMutation.isError) {
      startMutation.reset();
    }
    closeSheet();
  }

  /** `siteId` is null for all sites. */
  function renderStartButton(siteId: string | null, label: string) {
    const chosenSites = changeableSites.filter(
      ({id}) => siteId === null || id === siteId,
    );
    return (
      <View key={siteId} style={styles.choice}>
        <Button
          variant="destructive"
          label={label}
          isDisabled={!isOnline}
          isBusy={
            startMutation.isPending &&
            startMutation.variables.cardPolicy === cardPolicy &&
            chosenSites.every(({id}) =>
              startMutation.variables.sites.some(site => site.id === id),
            )
          }
          onPress={() =>
            startMutation.mutate(
              {sites: chosenSites, cardPolicy},
              {onSuccess: ([first]) => first && showResults(first.siteId)},
            )
          }
        />
        <WorkingCardCount
          count={getWorkingCardCount(cardCounts, siteId, cardPolicy)}
        />
      </View>
    );
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={dismissSheet}
      icon="shieldAlert"
      tone="critical"
      title={t('lockdown.start.question')}
      message={t('lockdown.start.consequence')}
      footer={
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={dismissSheet}
        />
      }
    >
      {!isOnline && <ControlNotice reason="offline" />}
      {isOnline && startMutation.isError && (
        <ErrorBanner error={startMutation.error} />
      )}
      <View role="radiogroup" aria-label={t('lockdown.start.cardPolicy')}>
        <RowGroup>
          {CARD_POLICIES.map(policy => (
            <ListRow
              key={policy}
              title={t(`lockdown.policies.${policy}.title`)}
              subtitle={t(`lockdown.policies.${policy}.message`)}
              toggle={{role: 'radio', isChecked: policy === cardPolicy}}
              onPress={() => setCardPolicy(policy)}
            />
          ))}
        </RowGroup>
      </View>
      <View style={styles.sites}>
        {sites?.map(({id, name, action}) =>
          action === 'view' ? (
            <Button
              key={id}
              variant="destructiveSecondary"
              label={t('lockdown.start.view', {site: name})}
              onPress={() => showResults(id)}
            />
          ) : (
            renderStartButton(id, t(`lockdown.start.${action}`, {site: name}))
          ),
        ) ?? (
          <QueryPlaceholder
            query={sitesQuery}
            skeleton={<SkeletonRows rowCount={1} />}
          />
        )}
        {changeableSites.length > 1 &&
          renderStartButton(null, t('lockdown.start.allSites'))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sites: {gap: spacing.lg},
  choice: {gap: spacing.xs},
});
