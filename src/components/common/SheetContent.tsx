import {useRef, useState, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useKeyboardHeight} from '../../hooks/useKeyboardHeight';
import {
  useIsLargeText,
  useIsShortWindow,
  useIsTablet,
} from '../../hooks/useLayout';
import {colors, radii, sizes, spacing, type Tone} from '../../theme';
import type {IconName} from '../icons';
import {AppText} from './AppText';
import {IconBadge} from './IconBadge';
import {IconButton} from './IconButton';
import {ListPaneContext} from './listPaneContext';
import {NoticeSlot} from './NoticeSlot';

/** The height above the keyboard that a field and a footer of two buttons need together. */
const MIN_HEIGHT_WITH_FIXED_FOOTER = 380;
/** How far the close button extends beyond one line of the title. It is part of the content's padding, because a scroll view clips touches. */
const CLOSE_BUTTON_OVERHANG = 10;

export type SheetContentProps = PropsWithChildren<{
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Stays in view below the content, unless the keyboard leaves no room for both. */
  footer?: ReactNode;
  /** Gives the sheet its full height, for children that scroll by themselves and set their own margins. */
  hasOwnList?: boolean;
}>;

export function SheetContent({
  title,
  message,
  icon,
  tone,
  footer,
  hasOwnList,
  hasNoticeSlot,
  onClose,
  children,
}: SheetContentProps & {
  /** Shows the alarm banner and the toast above the sheet, where the backdrop does not dim them. */
  hasNoticeSlot?: boolean;
  /** Adds a close button to the header. */
  onClose: (() => void) | undefined;
}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isDialog = useIsTablet();
  const isShort = useIsShortWindow();
  const isLargeText = useIsLargeText();
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardHeight();
  const [noticeHeight, setNoticeHeight] = useState(0);
  const isFooterFixed =
    keyboardHeight === 0 ||
    windowHeight - keyboardHeight >= MIN_HEIGHT_WITH_FIXED_FOOTER;
  const isFooterBeside = isShort && hasOwnList;
  const footerView = footer ? (
    <View style={[styles.footer, isFooterBeside && styles.sideFooter]}>
      {footer}
    </View>
  ) : null;
  const header = (
    <View style={styles.header}>
      {icon && !isLargeText && (
        <View style={styles.icon}>
          <IconBadge icon={icon} tone={tone} />
        </View>
      )}
      <View style={styles.headerText}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="secondary" color={colors.foregroundSecondary}>
            {message}
          </AppText>
        )}
      </View>
      {onClose && (
        <View style={styles.closeButton}>
          <IconButton
            variant="plain"
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
      )}
    </View>
  );

  return (
    <>
      <View
        style={styles.notices}
        onLayout={({nativeEvent}) => setNoticeHeight(nativeEvent.layout.height)}
      >
        {hasNoticeSlot && <NoticeSlot isModal />}
      </View>
      <View
        style={[
          styles.sheet,
          isShort && styles.shortSheet,
          hasOwnList && styles.tallSheet,
          isDialog
            ? styles.dialog
            : {paddingBottom: insets.bottom + spacing.lg},
        ]}
      >
        {hasOwnList ? (
          <>
            <View style={styles.content}>{header}</View>
            <View style={[styles.listArea, isFooterBeside && styles.listRow]}>
              <View style={styles.list}>
                <ListPaneContext value={null}>{children}</ListPaneContext>
              </View>
              {isFooterFixed && footerView}
            </View>
          </>
        ) : (
          <>
            <ScrollingBody isKeyboardVisible={keyboardHeight > 0}>
              <View style={styles.content}>
                {header}
                {children}
              </View>
              {!isFooterFixed && footerView}
            </ScrollingBody>
            {isFooterFixed && footerView}
          </>
        )}
      </View>
      {/* Keeps a dialog centered, so that a notice moves none of its buttons. */}
      {isDialog && <View style={[styles.spacer, {height: noticeHeight}]} />}
    </>
  );
}

/** The keyboard shrinks the sheet after the field has the focus, and iOS does not scroll to it again. */
function ScrollingBody({
  isKeyboardVisible,
  children,
}: PropsWithChildren<{isKeyboardVisible: boolean}>) {
  const scrollRef = useRef<ScrollView>(null);
  const bodyRef = useRef<View>(null);

  function scrollToFocusedInput({nativeEvent: {layout}}: LayoutChangeEvent) {
    if (isKeyboardVisible && bodyRef.current) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        bodyRef.current,
        (_x, top, _width, height) => {
          const offset = Math.min(
            top,
            top + height + spacing.xl - layout.height,
          );
          scrollRef.current?.scrollTo({
            y: Math.max(offset, 0),
            animated: false,
          });
        },
      );
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={scrollToFocusedInput}
    >
      <View ref={bodyRef} style={styles.body}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    flexShrink: 1,
    gap: spacing.lg,
    paddingTop: spacing.xl - CLOSE_BUTTON_OVERHANG,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceHigh,
  },
  shortSheet: {
    maxWidth: sizes.contentMaxWidth,
    gap: spacing.md,
    paddingTop: spacing.lg - CLOSE_BUTTON_OVERHANG,
  },
  notices: {
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    pointerEvents: 'box-none',
  },
  spacer: {flexShrink: 1},
  tallSheet: {height: 720},
  dialog: {
    paddingBottom: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  icon: {alignSelf: 'flex-start'},
  closeButton: {alignSelf: 'flex-start', margin: -CLOSE_BUTTON_OVERHANG},
  headerText: {flex: 1, gap: 2},
  body: {gap: spacing.lg},
  content: {
    gap: spacing.lg,
    paddingTop: CLOSE_BUTTON_OVERHANG,
    paddingHorizontal: spacing.lg,
  },
  listArea: {flex: 1, gap: spacing.lg},
  listRow: {flexDirection: 'row', gap: 0},
  list: {flex: 1, gap: spacing.md},
  sideFooter: {width: '40%', justifyContent: 'flex-end'},
  footer: {gap: spacing.md, paddingHorizontal: spacing.lg},
});
