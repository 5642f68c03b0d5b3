import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useIsLargeText, useIsTablet} from '../../hooks/useLayout';
import {useSelectedSite} from '../../queries/sites';
import {useIsPermitted} from '../../session/sessionScope';
import {spacing} from '../../theme';
import {Button} from '../common';
import {LockdownSheet} from '../lockdown';
import {RollCallButton, StartSheet} from '../rollCall';
import {buttonPairStyles} from './buttonPairStyles';

/** A rotated phone's header needs this window width for the buttons, beside its tabs. */
const MIN_PHONE_HEADER_WIDTH = 740;

export type EmergencySheetName = 'lockdown' | 'rollCall';
export type EmergencyProps = {onOpenSheet: (name: EmergencySheetName) => void};

/** Renders only in the `placement` that suits the window: the header of a tablet or a rotated phone has room for the buttons, except with large text. */
export function EmergencyActions({
  placement,
  onOpenSheet,
}: EmergencyProps & {placement: 'header' | 'body'}) {
  const {t} = useTranslation();
  const {site} = useSelectedSite();
  const canStartLockdown = useIsPermitted('lockdown.start');
  const canRunRollCall = useIsPermitted('rollCall.run');
  const isLargeText = useIsLargeText();
  const {width} = useWindowDimensions();
  const isInHeader =
    (useIsTablet() || width >= MIN_PHONE_HEADER_WIDTH) && !isLargeText;
  const styles = isInHeader ? headerStyles : buttonPairStyles;
  return (
    (canStartLockdown || canRunRollCall) &&
    isInHeader === (placement === 'header') && (
      <View style={styles.row}>
        {canStartLockdown && (
          <Button
            variant="destructiveSecondary"
            icon="shieldAlert"
            label={t('lockdown.title')}
            style={styles.button}
            onPress={() => onOpenSheet('lockdown')}
          />
        )}
        <RollCallButton
          siteId={site?.id}
          style={styles.button}
          onOpenSheet={() => onOpenSheet('rollCall')}
        />
      </View>
    )
  );
}

export function EmergencySheets({
  openName,
  onClose,
}: {
  openName: EmergencySheetName | null;
  onClose: () => void;
}) {
  const {site} = useSelectedSite();
  const canStartLockdown = useIsPermitted('lockdown.start');
  const canRunRollCall = useIsPermitted('rollCall.run');
  return (
    <>
      {canStartLockdown && (
        <LockdownSheet isVisible={openName === 'lockdown'} onClose={onClose} />
      )}
      {canRunRollCall && (
        <StartSheet
          siteId={site?.id}
          isVisible={openName === 'rollCall'}
          onClose={onClose}
        />
      )}
    </>
  );
}

const headerStyles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  button: {paddingHorizontal: 20},
});
