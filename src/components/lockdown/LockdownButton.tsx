import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {useLockdownSites} from '../../queries/lockdowns';
import {useIsPermitted} from '../../session/sessionScope';
import {Button} from '../common';
import {LockdownSheet} from './LockdownSheet';

export function LockdownButton({style}: {style?: StyleProp<ViewStyle>}) {
  const {t} = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const sitesQuery = useLockdownSites();

  if (!useIsPermitted('lockdown.start')) {
    return null;
  }
  return (
    <>
      <Button
        variant="destructiveSecondary"
        icon="shieldAlert"
        label={t('lockdown.title')}
        style={style}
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
