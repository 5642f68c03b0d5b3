import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Card} from '../../api/cards';
import {formatNameList} from '../../i18n/nameList';
import {useCardAccess} from '../../queries/cardProfiles';
import {colors, spacing} from '../../theme';
import {AppText, Banner} from '../common';
import {Icon} from '../icons';

const MAX_NAME_COUNT = 3;

type Props = {card: Card};

/** Says whether the door controllers have the saved card. */
export function SyncNotice({card}: Props) {
  const {t} = useTranslation();
  const {syncStatus, syncFailure} = card;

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
    return <PendingNotice card={card} />;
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

function PendingNotice({card}: Props) {
  const {t} = useTranslation();
  const unsyncedNames =
    useCardAccess(card).data?.unsyncedAccessPointNames ?? [];
  return (
    <Banner
      tone="warning"
      icon="clock"
      {...(unsyncedNames.length === 0
        ? t('cards.sync.pending', {returnObjects: true})
        : {
            title: t('cardProfile.unsynced', {count: unsyncedNames.length}),
            message: t('cardProfile.unsyncedMessage', {
              names: formatNameList(t, unsyncedNames, MAX_NAME_COUNT),
            }),
          })}
    />
  );
}

const styles = StyleSheet.create({
  synced: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  text: {flex: 1},
});
