import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useArea} from '../../navigation/areaContext';
import {useIsOnline} from '../../session/connectionHooks';
import {useIsPermitted} from '../../session/sessionScope';
import {spacing} from '../../theme';
import {Button} from '../common';
import {LockdownButton} from '../lockdown';

/** The buttons for an emergency. */
export function EmergencyActions({isInHeader}: {isInHeader?: boolean}) {
  const buttonStyle = isInHeader ? styles.headerButton : styles.button;
  return (
    useIsPermitted('lockdown.start') && (
      <View style={isInHeader ? styles.headerRow : styles.row}>
        <LockdownButton style={buttonStyle} />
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
