import type {PropsWithChildren, Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import {useIsShortWindow} from '../../hooks/useLayout';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {spacing} from '../../theme';

/** Room for a field's error and a screen's footer between the focused field and the keyboard. */
const KEYBOARD_CLEARANCE = 120;

/** A screen's scrolling body, with its margins and the gap between its children. */
export function ScrollContent({
  ref,
  onRefresh,
  children,
}: PropsWithChildren<{
  ref?: Ref<KeyboardAwareScrollViewRef>;
  onRefresh?: () => Promise<unknown>;
}>) {
  const isShortWindow = useIsShortWindow();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={isShortWindow ? spacing.xl : KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, styles.scrollContent]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** Controls that stay above a list, such as a search field and filter chips. */
export function FixedContent({children}: PropsWithChildren) {
  return <View style={styles.content}>{children}</View>;
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  scrollContent: {flexGrow: 1, paddingBottom: spacing.xl},
});
