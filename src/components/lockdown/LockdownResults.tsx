import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Lockdown} from '../../domain/lockdowns';
import {useIsShortWindow} from '../../hooks/useLayout';
import {useFormatter} from '../../i18n/useFormatter';
import {useLockdownTargets} from '../../queries/lockdowns';
import {spacing} from '../../theme';
import {joinDetails} from '../../utils/text';
import {AppText, Banner, GroupedList, StatusPanel} from '../common';
import {LockdownProgress} from './LockdownProgress';
import {LockdownTargetRow} from './LockdownTargetRow';
import {TightenLockdownButton} from './TightenLockdownButton';

export function LockdownResults({lockdown}: {lockdown: Lockdown}) {
  const {t} = useTranslation();
  const {formatTimeAndDate} = useFormatter();
  const targets = useLockdownTargets(lockdown.siteId);
  // In a short window the panel has fewer lines, which leaves room for the unsecured doors.
  const isShort = useIsShortWindow();
  const cardsText = t(
    lockdown.cardPolicy === 'respondersOnly'
      ? 'lockdown.respondersWork'
      : 'lockdown.exitsWork',
  );

  return (
    <GroupedList
      sections={[
        {
          key: 'unsecured',
          title: t('lockdown.unsecured'),
          items: targets.filter(target => !target.isSecured),
        },
        {
          key: 'secured',
          title: t('lockdown.secured'),
          items: targets.filter(target => target.isSecured),
        },
      ]}
      renderRow={target => <LockdownTargetRow target={target} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <StatusPanel
            badge="shieldAlert"
            tone="critical"
            title={t('lockdown.status')}
            details={joinDetails(
              t('lockdown.started', {
                time: formatTimeAndDate(lockdown.startedAt),
                name: lockdown.startedBy,
              }),
              isShort && cardsText,
            )}
          >
            {!isShort && (
              <AppText variant="labelStrong" isCentered>
                {cardsText}
              </AppText>
            )}
            {targets.length > 0 && <LockdownProgress targets={targets} />}
          </StatusPanel>
          {lockdown.isRecorded === false && (
            <Banner tone="warning" title={t('lockdown.notRecorded')} />
          )}
          {lockdown.cardPolicy !== 'respondersOnly' && (
            <TightenLockdownButton key={lockdown.id} lockdown={lockdown} />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md, paddingBottom: spacing.md},
});
