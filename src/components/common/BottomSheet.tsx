import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Platform,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardController,
} from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsTablet} from '../../hooks/useLayout';
import {useSessionStore, useStores} from '../../stores';
import {colors, MOTION_DURATION_MS, spacing} from '../../theme';
import {FieldErrorContext} from './fieldErrors';
import {SheetContent, type SheetContentProps} from './SheetContent';

const DIALOG_ANIMATION = {
  animationIn: 'fadeIn',
  animationOut: 'fadeOut',
} as const;

export type BottomSheetProps = SheetContentProps & {
  isVisible: boolean;
  /** Called for the close button, the backdrop and Android's back button. */
  onClose: () => void;
  /** Defaults to true without an `icon`. A sheet with one asks a question, which its footer answers. */
  hasCloseButton?: boolean;
  /** Called after the sheet has closed. iOS cannot present another sheet or a system picker before it. */
  onHidden?: () => void;
  /** Fills the parent view instead of opening a native modal. */
  isInline?: boolean;
};

/** A sheet on phones and a centered dialog on tablets. */
export function BottomSheet({
  isVisible: isRequested,
  onClose,
  onHidden,
  isInline,
  hasCloseButton: isCloseButtonRequested,
  ...contentProps
}: BottomSheetProps) {
  const {t} = useTranslation();
  const isVisible = useVisibilityAfterUnlock(isRequested);
  const {width, height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isDialog = useIsTablet();
  const duration = useReducedMotion() ? 1 : MOTION_DURATION_MS;

  const {registerOpenSheet} = useStores().sheets.getState();
  useEffect(
    () => (isVisible ? registerOpenSheet() : undefined),
    [isVisible, registerOpenSheet],
  );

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

  // A press beside the keyboard is the usual way to dismiss it, and must not discard what was typed.
  function dismissKeyboardOrClose() {
    if (KeyboardController.isVisible()) {
      KeyboardController.dismiss();
    } else {
      onClose();
    }
  }

  const shownProps = isVisible
    ? {...contentProps, hasNoticeSlot: !isInline}
    : lastContentPropsRef.current;
  const hasCloseButton = isCloseButtonRequested ?? !shownProps.icon;

  return (
    <Modal
      isVisible={isVisible}
      aria-label={contentProps.title}
      onBackButtonPress={onClose}
      coverScreen={!isInline}
      // On iOS, onModalHide precedes the native dismissal, which would close a picker that onHidden has opened.
      {...(Platform.OS === 'ios' && !isInline
        ? {onDismiss: onHidden}
        : {onModalHide: onHidden})}
      {...(isDialog && DIALOG_ANIMATION)}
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
            isDialog && styles.dialogArea,
            !isVisible && styles.closing,
            {paddingTop: insets.top + spacing.lg},
          ]}
        >
          <Pressable
            {...(hasCloseButton
              ? {accessible: false, tabIndex: -1}
              : {role: 'button', 'aria-label': t('common.close')})}
            onPress={dismissKeyboardOrClose}
            style={StyleSheet.absoluteFill}
          />
          {/* An error in the sheet must not scroll the screen behind it. */}
          <FieldErrorContext value={null}>
            <SheetContent
              {...shownProps}
              onClose={hasCloseButton ? onClose : undefined}
            />
          </FieldErrorContext>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** Defers an opening while the app is locked, because the newest native modal covers the lock screen. */
function useVisibilityAfterUnlock(isRequested: boolean): boolean {
  const isLocked = useSessionStore(state => state.isLocked);
  const [wasVisible, setWasVisible] = useState(false);
  const isVisible = isRequested && (wasVisible || !isLocked);
  if (isVisible !== wasVisible) {
    setWasVisible(isVisible);
  }
  return isVisible;
}

const styles = StyleSheet.create({
  modal: {margin: 0},
  keyboardArea: {flex: 1},
  sheetArea: {flex: 1, alignItems: 'center', justifyContent: 'flex-end'},
  // A second tap during the closing animation must not repeat the action.
  closing: {pointerEvents: 'none'},
  dialogArea: {justifyContent: 'center', paddingBottom: spacing.xl},
});
