import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  useLockdowns,
  useLockdownSites,
  useStartLockdown,
} from '../../queries/lockdowns';
import {useIsOnline} from '../../session/connectionHooks';
import {useIsPermitted} from '../../session/sessionScope';
import {colors, spacing} from '../../theme';
import {ControlNotice} from '../commands';
import {
  BottomSheet,
  Button,
  ErrorBanner,
  QueryPlaceholder,
  SkeletonRows,
  TextButton,
} from '../common';

/** Opens the confirmation, which has one button per site, so that a lockdown takes two taps. */
export function LockdownButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isOnline = useIsOnline();
  const sitesQuery = useLockdownSites();
  const {data: lockdowns = []} = useLockdowns();
  const startMutation = useStartLockdown();

  function openSheet() {
    if (startMutation.isError) {
      startMutation.reset();
    }
    setIsSheetVisible(true);
  }

  function showResults(siteId: string) {
    setIsSheetVisible(false);
    navigation.navigate('Lockdown', {siteId});
  }

  if (!useIsPermitted('lockdown.start')) {
    return null;
  }
  return (
    <>
      <TextButton
        icon="shieldAlert"
        label={t('lockdown.title')}
        color={colors.statusCritical}
        onPress={openSheet}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        icon="shieldAlert"
        tone="critical"
        title={t('lockdown.start.question')}
        message={t('lockdown.start.consequence')}
        footer={
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={() => setIsSheetVisible(false)}
          />
        }
      >
        {!isOnline && <ControlNotice reason="offline" />}
        {isOnline && startMutation.isError && (
          <ErrorBanner error={startMutation.error} />
        )}
        <View style={styles.sites}>
          {sitesQuery.data?.map(({id, name}) =>
            lockdowns.some(lockdown => lockdown.siteId === id) ? (
              <Button
                key={id}
                variant="destructiveSecondary"
                label={t('lockdown.start.alreadyActive', {site: name})}
                onPress={() => showResults(id)}
              />
            ) : (
              <Button
                key={id}
                variant="destructive"
                label={t('lockdown.start.confirm', {site: name})}
                isDisabled={!isOnline}
                isBusy={
                  startMutation.isPending && startMutation.variables === id
                }
                onPress={() =>
                  startMutation.mutate(id, {onSuccess: () => showResults(id)})
                }
              />
            ),
          ) ?? (
            <QueryPlaceholder
              query={sitesQuery}
              skeleton={<SkeletonRows rowCount={1} />}
            />
          )}
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({sites: {gap: spacing.md}});
