import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBiometryType} from '../../hooks/useBiometryType';
import {useIsInBackground} from '../../utils/appState';
import {useIsShortWindow} from '../../hooks/useLayout';
import {useUnlockSession} from '../../queries/biometrics';
import {useSessionManager} from '../../session/sessionManager';
import {useServersStore, useSessionStore} from '../../stores';
import type {Session} from '../../stores/sessionStore';
import {colors, sizes, spacing} from '../../theme';
import {joinDetails} from '../../utils/text';
import {AppText, Banner, Button, NoticeSlot} from '../common';
import {Logo} from '../icons';
import {WindowOverlay} from '../layout';
import {BiometricFailureBanner} from './BiometricFailureBanner';

export function LockScreen({session}: {session: Session}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isShort = useIsShortWindow();
  const {endSession} = useSessionManager();
  const serverName = useServersStore(
    state => state.servers.find(({id}) => id === session.serverId)?.name,
  );
  const hasToken = useSessionStore(state => state.credentials !== null);
  const biometryType = useBiometryType() ?? 'generic';
  const isInBackground = useIsInBackground();
  const {
    mutate: requestUnlock,
    data: failure,
    isIdle,
    isPending,
  } = useUnlockSession();

  // Prompts once only: on some Android devices the prompt itself moves the app to the background and back.
  useEffect(() => {
    if (isIdle && !isInBackground) {
      requestUnlock();
    }
  }, [isIdle, isInBackground, requestUnlock]);

  const canRetry = failure !== 'invalidated' && failure !== 'notEnrolled';
  const isPasswordPrimary = !canRetry || failure === 'lockedOut';

  return (
    <WindowOverlay
      label={t('security.lock.title')}
      onBack={() => BackHandler.exitApp()}
    >
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.screen}
        contentContainerStyle={[
          styles.column,
          {paddingTop: insets.top, paddingBottom: insets.bottom + spacing.xl},
        ]}
      >
        <View style={[styles.identity, isShort && styles.shortIdentity]}>
          <Logo size={isShort ? sizes.touchTarget : 72} />
          <View style={styles.text}>
            <AppText role="heading" variant="title" isCentered>
              {t('security.lock.title')}
            </AppText>
            <AppText color={colors.foregroundSecondary} isCentered>
              {joinDetails(session.displayName, serverName)}
            </AppText>
          </View>
        </View>
        <View style={styles.notices}>
          <NoticeSlot isModal />
        </View>
        {!hasToken && (
          <Banner
            tone="neutral"
            icon="bellOff"
            title={t('security.lock.alertsPaused')}
          />
        )}
        <BiometricFailureBanner failure={failure} context="lock" />
        {canRetry && (
          <Button
            variant={isPasswordPrimary ? 'secondary' : 'primary'}
            icon={biometryType === 'faceId' ? 'faceScan' : 'fingerprint'}
            label={t('security.lock.unlock', {
              method: t(`security.biometryTypes.${biometryType}`),
            })}
            isBusy={isPending}
            onPress={requestUnlock}
          />
        )}
        <Button
          variant={isPasswordPrimary ? 'primary' : 'secondary'}
          label={t('security.lock.usePassword')}
          onPress={() => endSession('passwordRequested')}
        />
      </ScrollView>
    </WindowOverlay>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  identity: {
    flexGrow: 1,
    // Keeps the buttons near the title on a tablet.
    maxHeight: 420,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.xl,
  },
  notices: {marginHorizontal: -spacing.lg},
  shortIdentity: {gap: spacing.md, paddingVertical: spacing.sm},
  text: {gap: spacing.xs},
});
