import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Floor} from '../../domain/elevators';
import type {Lockdown} from '../../domain/lockdowns';
import {useIsShortWindow} from '../../hooks/useLayout';
import {useFormatter} from '../../i18n/useFormatter';
import {useLockdownTargets} from '../../queries/lockdowns';
import {spacing} from '../../theme';
import {joinDetails} from '../../utils/text';
import {AppText, Banner, GroupedList, StatusPanel} from '../common';
import {DoorRow} from '../doors';
import {FloorRow} from '../elevators';
import {LockdownProgress} from './LockdownProgress';

export function LockdownResults({lockdown}: {lockdown: Lockdown}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatTimeAndDate} = useFormatter();
  const targets = useLockdownTargets(lockdown.siteId);
  // In a short window the panel has fewer lines, which leaves room for the unsecured doors.
  const isShort = useIsShortWindow();
  const openDoor = useCallback(
    (doorId: string) => navigation.navigate('DoorDetail', {doorId}),
    [navigation],
  );
  const openCab = useCallback(
    ({cabId}: Floor) => navigation.navigate('CabDetail', {cabId}),
    [navigation],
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
      renderRow={target =>
        target.type === 'door' ? (
          <DoorRow door={target.door} onPress={openDoor} />
        ) : (
          <FloorRow
            floor={target.floor}
            cabName={target.cabName}
            onPress={openCab}
          />
        )
      }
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
              isShort && t('lockdown.exitsWork'),
            )}
          >
            {!isShort && (
              <AppText variant="labelStrong" isCentered>
                {t('lockdown.exitsWork')}
              </AppText>
            )}
            {targets.length > 0 && <LockdownProgress targets={targets} />}
          </StatusPanel>
          {lockdown.isRecorded === false && (
            <Banner tone="warning" title={t('lockdown.notRecorded')} />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md, paddingBottom: spacing.md},
});
