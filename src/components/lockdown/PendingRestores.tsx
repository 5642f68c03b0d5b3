import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {LockdownTarget} from '../../domain/lockdowns';
import {spacing} from '../../theme';
import {GroupedList, StatusPanel} from '../common';
import {LockdownTargetRow} from './LockdownTargetRow';

/** Lists the doors and floors that may still refuse cards after a responders-only lockdown. */
export function PendingRestores({targets}: {targets: LockdownTarget[]}) {
  const {t} = useTranslation();
  return (
    <GroupedList
      sections={[
        {key: 'restoring', title: t('lockdown.restoring.list'), items: targets},
      ]}
      renderRow={target => <LockdownTargetRow target={target} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <StatusPanel
            badge="clock"
            tone="warning"
            title={t('lockdown.restoring.title')}
            details={t('lockdown.restoring.message')}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({header: {paddingBottom: spacing.md}});
