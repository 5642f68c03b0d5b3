import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText, useIsTablet} from '../../hooks/useLayout';
import {useArea} from '../../navigation/areaContext';
import {useSelectedSite} from '../../queries/sites';
import {useIsOnline} from '../../session/connectionHooks';
import {useIsPermitted} from '../../session/sessionScope';
import {spacing} from '../../theme';
import {Button} from '../common';
import {LockdownButton} from '../lockdown';
import {RollCallButton} from '../rollCall';

/** Renders only in the `placement` that suits the window: a tablet's header has room for the buttons, except with large text. */
export function EmergencyActions({placement}: {placement: 'header' | 'body'}) {
  const {site} = useSelectedSite();
  const canStartLockdown = useIsPermitted('lockdown.start');
  const canRunRollCall = useIsPermitted('rollCall.run');
  const isLargeText = useIsLargeText();
  const isInHeader = useIsTablet() && !isLargeText;
  const buttonStyle = isInHeader ? styles.headerButton : styles.button;
  return (
    (canStartLockdown || canRunRollCall) &&
    isInHeader === (placement === 'header') && (
      <View style={isInHeader ? styles.headerRow : styles.row}>
        <LockdownButton style={buttonStyle} />
        <RollCallButton siteId={site?.id} style={buttonStyle} />
      </View>
    )
  );
}

export function CardShortcuts() {
  const {t} = useTranslation();
  const {openDetail} = useArea();
  const isOnline = useIsOnline();
  return (
    useIsPermitted('cards.edit') && (
      <View style={styles.row}>
        <Button
          icon="add"
          label={t('cards.add')}
          isDisabled={!isOnline}
          onPress={() => openDetail({name: 'CardEditor', params: {}})}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon="upload"
          label={t('cards.import')}
          isDisabled={!isOnline}
          onPress={() => openDetail({name: 'CardImport', params: undefined})}
          style={styles.button}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  // The buttons are equally wide, and wrap when a label needs more than half of the row.
  button: {flexGrow: 1, minWidth: '48%'},
  headerRow: {flexDirection: 'row', gap: spacing.sm},
  headerButton: {paddingHorizontal: 20},
});
