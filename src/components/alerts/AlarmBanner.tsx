import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeInUp} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {SiteEvent} from '../../api/events';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {
  colors,
  getToneTint,
  MOTION_DURATION_MS,
  radii,
  sizes,
  spacing,
} from '../../theme';
import {joinDetails} from '../../utils/text';
import {IconBadge, IconButton, ListRow} from '../common';
import {
  getEventIcon,
  getEventTitle,
  getPriorityTone,
} from '../events/eventPresentation';

type Props = {
  alarm: SiteEvent;
  alarmCount: number;
  onPress: () => void;
  onDismiss: () => void;
};

export function AlarmBanner({alarm, alarmCount, onPress, onDismiss}: Props) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const tone = getPriorityTone(alarm.priority);
  const title = t('alerts.banner', {count: alarmCount});
  const subtitle = joinDetails(getEventTitle(t, alarm), alarm.message);
  useAnnouncement(joinDetails(title, subtitle));

  return (
    <View
      style={[
        styles.host,
        {
          top: insets.top + spacing.sm,
          left: insets.left + spacing.md,
          right: insets.right + spacing.md,
        },
      ]}
    >
      <Animated.View
        entering={FadeInUp.duration(MOTION_DURATION_MS)}
        style={[styles.banner, {borderColor: getToneTint(tone, 0.6)}]}
      >
        <ListRow
          leading={<IconBadge icon={getEventIcon(alarm)} tone={tone} />}
          title={title}
          subtitle={subtitle}
          onPress={onPress}
          action={
            <IconButton
              variant="plain"
              icon="close"
              label={t('alerts.dismiss')}
              onPress={onDismiss}
            />
          }
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    // On a tablet the banner leaves the screen's title visible.
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    backgroundColor: colors.surfaceHigh,
    boxShadow: `0 8px 24px ${colors.backdrop}`,
  },
});
