import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useToastStore} from '../../stores';
import {
  colors,
  MOTION_DURATION_MS,
  radii,
  sizes,
  spacing,
  toneColors,
} from '../../theme';
import {AppText} from '../common';
import {Icon} from '../icons';

const TOAST_DURATION_MS = 3500;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 88;

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const toast = useToastStore(state => state.toast);
  const hideToast = useToastStore(state => state.hideToast);
  useAnnouncement(toast?.message);
  useEffect(() => {
    const timer = toast ? setTimeout(hideToast, TOAST_DURATION_MS) : undefined;
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  return (
    toast && (
      <View style={[styles.host, {bottom: insets.bottom + BOTTOM_OFFSET}]}>
        <Animated.View
          key={toast.message}
          role="status"
          entering={FadeInDown.duration(MOTION_DURATION_MS)}
          style={styles.toast}
        >
          <Icon
            name={toast.tone === 'secure' ? 'checkCircle' : 'alert'}
            color={toneColors[toast.tone]}
          />
          <AppText variant="bodyStrong" style={styles.message}>
            {toast.message}
          </AppText>
        </Animated.View>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: sizes.sheetMaxWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceActive,
    boxShadow: `0 8px 24px ${colors.backdrop}`,
  },
  message: {flexShrink: 1},
});
