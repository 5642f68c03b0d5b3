import {StyleSheet} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import type {Toast} from '../../stores/toastStore';
import {
  colors,
  MOTION_DURATION_MS,
  radii,
  spacing,
  toneColors,
} from '../../theme';
import {AppText} from '../common';
import {Icon} from '../icons';

export function ToastView({message, tone}: Toast) {
  return (
    <Animated.View
      role="status"
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      style={styles.toast}
    >
      <Icon
        name={tone === 'secure' ? 'checkCircle' : 'alert'}
        color={toneColors[tone]}
      />
      <AppText
        variant="bodyStrong"
        maxFontSizeMultiplier={1.4}
        style={styles.message}
      >
        {message}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceActive,
  },
  message: {flexShrink: 1},
});
