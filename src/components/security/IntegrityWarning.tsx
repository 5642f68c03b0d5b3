import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../services/services';
import {useSessionStore, useStores} from '../../stores';
import {colors} from '../../theme';
import {AppText, BottomSheet, Button} from '../common';

/** Warns once per session, restarts included, on a rooted or jailbroken device. */
export function IntegrityWarning() {
  const {t} = useTranslation();
  const {isDeviceCompromised} = useServices();
  const sessionStore = useStores().session;
  const isDismissed = useSessionStore(
    state => state.isIntegrityWarningDismissed,
  );
  const isCompromised = useMemo(
    () => isDeviceCompromised(),
    [isDeviceCompromised],
  );

  function dismissWarning() {
    sessionStore.setState({isIntegrityWarningDismissed: true});
  }

  return (
    <BottomSheet
      isVisible={isCompromised && !isDismissed}
      icon="shieldAlert"
      tone="warning"
      title={t('security.integrity.title')}
      onClose={dismissWarning}
      footer={
        <Button
          label={t('security.integrity.confirm')}
          onPress={dismissWarning}
        />
      }
    >
      <AppText color={colors.foregroundSecondary}>
        {t('security.integrity.message')}
      </AppText>
    </BottomSheet>
  );
}
