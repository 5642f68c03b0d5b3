import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useLockdownSites} from '../../queries/lockdowns';
import {useIsPermitted} from '../../session/sessionScope';
import {colors} from '../../theme';
import {TextButton} from '../common';
import {LockdownSheet} from './LockdownSheet';

export function LockdownButton() {
  const {t} = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const sitesQuery = useLockdownSites();

  if (!useIsPermitted('lockdown.start')) {
    return null;
  }
  return (
    <>
      <TextButton
        icon="shieldAlert"
        label={t('lockdown.title')}
        color={colors.statusCritical}
        onPress={() => setIsSheetVisible(true)}
      />
      <LockdownSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        sitesQuery={sitesQuery}
      />
    </>
  );
}
