import {useEffect, type PropsWithChildren} from 'react';
import {Keyboard, Modal, Platform} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';

type Props = PropsWithChildren<{
  label: string;
  /** Called for Android's back button. */
  onBack: () => void;
}>;

/** Covers the whole app, an open BottomSheet included, and hides it from screen readers. */
export function WindowOverlay({label, onBack, children}: Props) {
  useEffect(() => Keyboard.dismiss(), []);

  // iOS refuses to present a Modal while another one is open.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      {children}
    </FullWindowOverlay>
  ) : (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onBack}
    >
      {children}
    </Modal>
  );
}
