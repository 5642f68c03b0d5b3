import {useRef, useState, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import {useIsShortWindow} from '../../hooks/useLayout';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {spacing} from '../../theme';
import {FieldErrorContext} from '../common';

/** Room for a field's error and a screen's footer between the focused field and the keyboard. */
const KEYBOARD_CLEARANCE = 120;

/** A screen's scrolling body, with its margins and the gap between its children. */
export function ScrollContent({
  onRefresh,
  children,
}: PropsWithChildren<{
  onRefresh?: () => Promise<unknown>;
}>) {
  const isShortWindow = useIsShortWindow();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const originRef = useRef<View>(null);
  const [fieldErrorRegistry] = useState(() => {
    const invalidViews = new Set<View>();
    async function scrollToFirstError() {
      if (!originRef.current || invalidViews.size === 0) {
        return;
      }
      const [originTop = 0, ...fieldTops] = await Promise.all(
        [originRef.current, ...invalidViews].map(measureTop),
      );
      const offset = Math.min(...fieldTops) - originTop - spacing.md;
      scrollRef.current?.scrollTo({y: Math.max(offset, 0)});
    }
    return {invalidViews, scrollToFirstError};
  });

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={isShortWindow ? spacing.xl : KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, styles.scrollContent]}
    >
      <View ref={originRef} collapsable={false} style={styles.origin} />
      <FieldErrorContext value={fieldErrorRegistry}>
        {children}
      </FieldErrorContext>
    </KeyboardAwareScrollView>
  );
}

function measureTop(view: View): Promise<number> {
  return new Promise(resolve => view.measureInWindow((_x, y) => resolve(y)));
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
  origin: {position: 'absolute', top: 0},
  scrollContent: {flexGrow: 1, paddingBottom: spacing.xl},
});
