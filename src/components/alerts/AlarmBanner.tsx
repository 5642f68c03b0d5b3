import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import type {SecurityEvent} from '../../api/events';
import {useAlertsStore} from '../../stores';
import {
  colors,
  getToneTint,
  MOTION_DURATION_MS,
  radii,
  toneColors,
} from '../../theme';
import {IconBadge, IconButton, ListRow} from '../common';
import {getEventIcon, getPriorityTone} from '../events/eventPresentation';
import {useOpenEventsArea} from '../events/useOpenEventsArea';
import {describeAlarms} from './alarmText';
import {useOpenAlert} from './useOpenAlert';

type Props = {
  /** The most urgent of the new alarms. */
  alarm: SecurityEvent;
};

/** Opens the alarm or, when there are several, the list of unacknowledged ones. */
export function PressableAlarmBanner({alarm}: Props) {
  const openAlert = useOpenAlert();
  const openEventsArea = useOpenEventsArea();
  const alarmCount = useAlertsStore(state => state.alarms.length);
  const clearAlarms = useAlertsStore(state => state.clearAlarms);

  function openAlarms() {
    clearAlarms();
    if (alarmCount === 1) {
      openAlert(alarm.id);
    } else {
      openEventsArea({isUnacknowledged: true});
    }
  }

  return <AlarmBanner alarm={alarm} onPress={openAlarms} />;
}

export function AlarmBanner({alarm, onPress}: Props & {onPress?: () => void}) {
  const {t} = useTranslation();
  const alarmCount = useAlertsStore(state => state.alarms.length);
  const clearAlarms = useAlertsStore(state => state.clearAlarms);
  const tone = getPriorityTone(alarm.priority);

  return (
    <Animated.View
      entering={FadeInDown.duration(MOTION_DURATION_MS)}
      style={[styles.banner, {borderColor: toneColors[tone]}]}
    >
      <View style={{backgroundColor: getToneTint(tone, 0.11)}}>
        <ListRow
          {...describeAlarms(t, alarm, alarmCount)}
          leading={<IconBadge icon={getEventIcon(alarm)} tone={tone} />}
          onPress={onPress}
          action={
            <IconButton
              variant="plain"
              icon="close"
              label={t('alerts.dismiss')}
              onPress={clearAlarms}
            />
          }
        />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    backgroundColor: colors.surfaceHigh,
  },
});
