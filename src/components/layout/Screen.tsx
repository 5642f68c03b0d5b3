import {useNavigation, useRoute} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsScreenFocused} from '../../hooks/useIsOnScreen';
import {useIsShortWindow} from '../../hooks/useLayout';
import {useArea} from '../../navigation/areaContext';
import {colors, sizes, spacing} from '../../theme';
import {NoticeSlot} from '../common';
import {ServerStatusBanner} from './ConnectionStatus';
import {ScreenHeader} from './ScreenHeader';

type ScreenProps = PropsWithChildren<{
  title: string;
  /** IconButtons or a StatusPill at the header's trailing edge. */
  actions?: ReactNode;
  /** Stays in view below the content and, except on a rotated phone, above the keyboard. */
  footer?: ReactNode;
}>;

/** The first screen of an area. `maxWidth` widens it for a layout of several columns. */
export function AreaScreen({
  title,
  actions,
  footer,
  maxWidth,
  children,
}: ScreenProps & {maxWidth?: number}) {
  return (
    <ScreenColumn footer={footer} maxWidth={maxWidth}>
      <AreaHeader title={title} actions={actions} />
      {children}
    </ScreenColumn>
  );
}

export function AreaHeader({
  title,
  actions,
}: Pick<ScreenProps, 'title' | 'actions'>) {
  const navigation = useNavigation();
  const {isTopLevel} = useArea();
  return (
    <>
      <ScreenHeader
        title={title}
        isLarge={isTopLevel}
        actions={actions}
        onBack={isTopLevel ? undefined : () => navigation.navigate('Home')}
      />
      <ServerStatusBanner />
    </>
  );
}

/** A screen over a list, or beside it in the wide layout, where only an editor has a close button. */
export function DetailScreen({
  title,
  actions,
  footer,
  isEditor,
  children,
}: ScreenProps & {isEditor?: boolean}) {
  const navigation = useNavigation();
  const {key} = useRoute();
  const {selectedRoute} = useArea();
  const isListVisible = selectedRoute !== undefined;
  const isSelected = selectedRoute?.key === key;

  return (
    <ScreenColumn footer={footer}>
      <ScreenHeader
        title={title}
        onBack={isSelected && !isEditor ? undefined : () => navigation.goBack()}
        backIcon={isSelected ? 'close' : 'chevronLeft'}
        actions={actions}
      />
      {/* A visible list has the banner. */}
      {!isListVisible && <ServerStatusBanner />}
      {children}
    </ScreenColumn>
  );
}

type ScreenColumnProps = PropsWithChildren<{
  footer?: ReactNode;
  maxWidth?: number;
}>;

/** Centers a screen's content and bounds its width on a tablet. */
export function ScreenColumn({
  footer,
  maxWidth = sizes.contentMaxWidth,
  children,
}: ScreenColumnProps) {
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const isFocused = useIsScreenFocused();
  return (
    <View style={styles.screen}>
      <View style={[styles.column, {maxWidth}]}>{children}</View>
      <KeyboardStickyView
        enabled={!isShortWindow}
        offset={{opened: insets.bottom}}
      >
        {/* Takes its height from the end of the content, so that no row or button moves under a finger. */}
        {isFocused && <NoticeSlot />}
        {footer ? (
          <View style={styles.footer}>
            <View style={[styles.footerContent, {maxWidth}]}>{footer}</View>
          </View>
        ) : null}
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  column: {flex: 1, width: '100%', alignSelf: 'center'},
  footer: {
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  footerContent: {
    width: '100%',
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
