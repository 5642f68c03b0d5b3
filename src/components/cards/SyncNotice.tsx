import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Card} from '../../api/cards';
import {colors, spacing} from '../../theme';
import {AppText, Banner} from '../common';
import {Icon} from '../icons';

/** Says whether the door controllers have the saved card. */
export function SyncNotice({card: {syncStatus, syncFailure}}: {card: Card}) {
  const {t} = useTranslation();

  if (syncFailure) {
    const {reason, controllerName} = syncFailure;
    return (
      <Banner
        tone="critical"
        title={t('cards.sync.failed.title')}
        message={t('cards.sync.failed.message', {
          reason: t(`cards.sync.reasons.${reason}`, {controllerName}),
        })}
      />
    );
  }
  if (syncStatus === 'pending') {
    return (
      <Banner
        tone="warning"
        icon="clock"
        {...t('cards.sync.pending', {returnObjects: true})}
      />
    );
  }
  return (
    <View style={styles.synced}>
      <Icon name="checkCircle" size={16} color={colors.statusSecure} />
      <AppText
        variant="secondary"
        color={colors.foregroundSecondary}
        style={styles.text}
      >
        {t('cards.sync.synced.title')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  synced: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  text: {flex: 1},
});
