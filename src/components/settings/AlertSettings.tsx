import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useHasNotificationPermission} from '../../hooks/useHasNotificationPermission';
import {useOpenArea} from '../../navigation/useOpenArea';
import {useServices} from '../../services/services';
import {useIsPermitted, useSession} from '../../session/sessionScope';
import {useSettingsStore} from '../../stores';
import {getAccountKey} from '../../stores/sessionStore';
import {selectAlertPriorities} from '../../stores/settingsStore';
import {colors, radii, spacing, toneColors} from '../../theme';
import {
  AppText,
  Banner,
  IconBadge,
  ListRow,
  RowGroup,
  Section,
} from '../common';
import {getPriorityLabel, getPriorityTone} from '../events/eventPresentation';

const PRIORITIES = [3, 2, 1, 0];

export function AlertSettings() {
  const {t} = useTranslation();
  const {localNotifications, push} = useServices();
  const hasPermission = useHasNotificationPermission();
  const openArea = useOpenArea();
  const canEditRules = useIsPermitted('alerts.edit');
  const accountKey = getAccountKey(useSession());
  const alertPriorities = useSettingsStore(state =>
    selectAlertPriorities(state, accountKey),
  );
  const setAlertPriority = useSettingsStore(state => state.setAlertPriority);

  if (!useIsPermitted('events.view')) {
    return null;
  }
  return (
    <Section title={t('alerts.settings.title')}>
      <View style={styles.content}>
        {!hasPermission && (
          <Banner
            tone="warning"
            icon="bellOff"
            {...t('alerts.settings.blocked', {returnObjects: true})}
            onPress={localNotifications.openSystemSettings}
          />
        )}
        <RowGroup>
          {PRIORITIES.map(priority => {
            const isEnabled = alertPriorities.includes(priority);
            return (
              <ListRow
                key={priority}
                leading={
                  <View
                    style={[
                      styles.dot,
                      {backgroundColor: toneColors[getPriorityTone(priority)]},
                    ]}
                  />
                }
                title={getPriorityLabel(t, priority)}
                toggle={{role: 'switch', isChecked: isEnabled}}
                onPress={() =>
                  setAlertPriority(accountKey, priority, !isEnabled)
                }
              />
            );
          })}
        </RowGroup>
        <RowGroup>
          <ListRow
            {...t('alerts.settings.doNotDisturb', {returnObjects: true})}
            hasChevron
            onPress={push.openCriticalAlertSettings}
          />
        </RowGroup>
        <AppText
          variant="caption"
          color={colors.foregroundTertiary}
          style={styles.note}
        >
          {t('alerts.settings.limit')}
        </AppText>
        <RowGroup>
          <ListRow
            leading={<IconBadge icon="bell" />}
            title={t('alerts.settings.lockedPhone.title')}
            subtitle={t(
              `alerts.settings.lockedPhone.${canEditRules ? 'subtitle' : 'askAdministrator'}`,
            )}
            hasChevron={canEditRules}
            onPress={canEditRules ? () => openArea('AlertRules') : undefined}
          />
        </RowGroup>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.sm},
  dot: {width: 10, height: 10, marginHorizontal: 6, borderRadius: radii.pill},
  note: {paddingHorizontal: 2},
});
