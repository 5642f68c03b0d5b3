import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DEFAULT_HOUR_COUNT, HOUR_COUNTS} from '../../domain/rollCall';
import {useStartRollCall} from '../../queries/rollCallMutations';
import {useRunningRollCalls} from '../../queries/rollCalls';
import {useSites} from '../../queries/sites';
import {useIsOnline} from '../../session/connectionHooks';
import {spacing} from '../../theme';
import {
  Banner,
  BottomSheet,
  Button,
  ErrorBanner,
  QueryPlaceholder,
  Section,
  SegmentedControl,
  SkeletonRows,
  TextButton,
} from '../common';

type Props = {
  /** Offers only this site. */
  siteId: string | undefined;
  isVisible: boolean;
  onClose: () => void;
};

/** Has one button per site, so that a roll call takes two taps. */
export function StartSheet({siteId, isVisible, onClose}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [hourCount, setHourCount] = useState(DEFAULT_HOUR_COUNT);
  const sitesQuery = useSites();
  const {data: running = []} = useRunningRollCalls();
  const start = useStartRollCall(siteId ?? 'anySite');
  const sites = sitesQuery.data?.filter(({id}) => !siteId || id === siteId);

  function closeSheet() {
    onClose();
    setHourCount(DEFAULT_HOUR_COUNT);
    // A stored key would return this attempt's roll call to a start on another day.
    start.reset();
  }

  function openRollCall({id}: {id: string}) {
    closeSheet();
    navigation.navigate('RollCall', {rollCallId: id});
  }

  function renderSiteButton({id, name}: {id: string; name: string}) {
    const rollCall = running.find(item => item.siteId === id);
    const isStarting = start.isPending && start.variables?.siteId === id;
    return rollCall && !isStarting ? (
      <Button
        key={id}
        variant="secondary"
        label={t('rollCall.start.open', {site: name})}
        onPress={() => openRollCall(rollCall)}
      />
    ) : (
      <Button
        key={id}
        label={t('rollCall.start.atSite', {site: name})}
        isDisabled={!isOnline}
        isBusy={isStarting}
        onPress={() =>
          start.mutate({siteId: id, hourCount}, {onSuccess: openRollCall})
        }
      />
    );
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={closeSheet}
      icon="users"
      title={t('rollCall.start.question')}
      message={t('rollCall.limitation')}
      footer={
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={closeSheet}
        />
      }
    >
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloudOff"
          {...t('rollCall.start.offline', {returnObjects: true})}
        />
      )}
      {isOnline && start.error && <ErrorBanner error={start.error} />}
      <Section title={t('rollCall.start.period')}>
        <SegmentedControl
          label={t('rollCall.start.period')}
          options={HOUR_COUNTS.map(count => ({
            value: String(count),
            label: t('rollCall.shortHours', {hourCount: count}),
          }))}
          value={String(hourCount)}
          onChange={value => setHourCount(Number(value))}
        />
      </Section>
      {sites?.map(renderSiteButton) ?? (
        <QueryPlaceholder
          query={sitesQuery}
          skeleton={<SkeletonRows rowCount={1} />}
        />
      )}
      <View style={styles.link}>
        <TextButton
          icon="history"
          label={t('rollCall.history.title')}
          onPress={() => {
            closeSheet();
            navigation.navigate('RollCallHistory');
          }}
        />
      </View>
    </BottomSheet>
  );
}

// The padding keeps the link's hitSlop clear of the buttons.
const styles = StyleSheet.create({
  link: {alignItems: 'center', paddingVertical: spacing.xs},
});
