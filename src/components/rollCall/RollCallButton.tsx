import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {useRunningRollCalls} from '../../queries/rollCalls';
import {useIsPermitted} from '../../session/sessionScope';
import {Button} from '../common';
import {StartSheet} from './StartSheet';

type Props = {
  /** Without it, the operator chooses the site. */
  siteId?: string | null;
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Opens the caller's StartSheet in place of the button's own, which closes when the button unmounts. */
  onOpenSheet?: () => void;
};

/** Starts a roll call, or opens the one that is running at `siteId`. Absent without the permission. */
export function RollCallButton({siteId, onOpenSheet, ...buttonProps}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const running = useRunningRollCalls().data?.find(
    rollCall => rollCall.siteId === siteId,
  );
  const openSheet = onOpenSheet ?? (() => setIsSheetVisible(true));

  if (!useIsPermitted('rollCall.run')) {
    return null;
  }
  return (
    <>
      <Button
        {...buttonProps}
        variant="secondary"
        icon="users"
        label={t('rollCall.title')}
        onPress={() =>
          running
            ? navigation.navigate('RollCall', {rollCallId: running.id})
            : openSheet()
        }
      />
      {!onOpenSheet && (
        <StartSheet
          siteId={siteId ?? undefined}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
