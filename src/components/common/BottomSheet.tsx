import {
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsWideLayout} from '../../hooks/useLayout';
import {
  colors,
  MOTION_DURATION_MS,
  radii,
  sizes,
  spacing,
  type Tone,
} from '../../theme';
import type {IconName} from '../icons';
import {AppText} from './AppText';
import {IconBadge} from './IconBadge';

const DIALOG_ANIMATION = {
  animationIn: 'fadeIn',
  animationOut: 'fadeOut',
} as const;

type ContentProps = PropsWithChildren<{
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Stays in view below the content. */
  footer?: ReactNode;
  /** Gives the sheet its full height, for children that scroll by themselves and set their own margins. */
  hasOwnList?: boolean;
}>;

export type BottomSheetProps = ContentProps & {
  isVisible: boolean;
  /** Called for the backdrop and Android's back button. */
  onClose: () => void;
  /** Called after the closing animation. iOS cannot present another sheet or a system picker before it. */
  onHidden?: () => void;
};

/** A sheet on phones and a centered dialog in the wide layout. */
export function BottomSheet({
  isVisible,
  onClose,
  onHidden,
  ...contentProps
}: BottomSheetProps) {
  const {t} = useTranslation();
  const {width, height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const duration = useReducedMotion() ? 1 : MOTION_DURATION_MS;

  // While it closes, the sheet shows what it last showed, so a caller may clear its state at once.
  const lastContentPropsRef = useRef(contentProps);
  useEffect(() => {
    if (isVisible) {
      lastContentPropsRef.current = contentProps;
    }
  });

  // react-native-modal registers listeners when it mounts, so a sheet that was never opened renders nothing.
  const [hasOpened, setHasOpened] = useState(isVisible);
  if (isVisible && !hasOpened) {
    setHasOpened(true);
  }
  if (!hasOpened) {
    return null;
  }

  return (
    <Modal
      isVisible={isVisible}
      aria-label={contentProps.title}
      onBackButtonPress={onClose}
      onModalHide={onHidden}
      {...(isWide && DIALOG_ANIMATION)}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      backdropColor={colors.backdrop}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.keyboardArea}
      >
        <View
          style={[
            styles.sheetArea,
            isWide && styles.dialogArea,
            !isVisible && styles.closing,
            {paddingTop: insets.top + spacing.lg},
          ]}
        >
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <SheetContent
            {...(isVisible ? contentProps : lastContentPropsRef.current)}
          />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

function SheetContent({
  title,
  message,
  icon,
  tone,
  footer,
  hasOwnList,
  children,
}: ContentProps) {
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const header = (
    <View style={styles.header}>
      {icon && <IconBadge icon={icon} tone={tone} />}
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
    </View>
  );

  return (
    <View
      style={[
        styles.sheet,
        hasOwnList && styles.tallSheet,
        isWide ? styles.dialog : {paddingBottom: insets.bottom + spacing.lg},
      ]}
    >
      {hasOwnList ? (
        <>
          <View style={styles.content}>{header}</View>
          <View style={styles.list}>{children}</View>
        </>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {header}
          {children}
        </ScrollView>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  modal: {margin: 0},
  keyboardArea: {flex: 1},
  sheetArea: {flex: 1, alignItems: 'center', justifyContent: 'flex-end'},
  // A second tap during the closing animation must not repeat the action.
  closing: {pointerEvents: 'none'},
  dialogArea: {justifyContent: 'center', paddingBottom: spacing.xl},
  sheet: {
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    flexShrink: 1,
    gap: spacing.lg,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceHigh,
  },
  tallSheet: {height: 720},
  dialog: {
    paddingBottom: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  headerText: {flex: 1, gap: 2},
  content: {gap: spacing.lg, paddingHorizontal: spacing.lg},
  list: {flex: 1, gap: spacing.md},
  footer: {gap: spacing.md, paddingHorizontal: spacing.lg},
});
