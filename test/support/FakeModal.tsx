import {useEffect, useEffectEvent, useRef} from 'react';
import type {Modal, ModalProps} from 'react-native';

const PresetModal: typeof Modal = jest.requireActual(
  '@react-native/jest-preset/jest/mocks/Modal',
).default;

export const DISMISSAL_DELAY_MS = 16;

/** Adds to the preset's mock the `onDismiss` event, which iOS sends after its asynchronous dismissal. */
export function FakeModal(props: ModalProps) {
  const {visible = true} = props;
  const wasVisibleRef = useRef(visible);
  const emitDismissal = useEffectEvent(() => props.onDismiss?.());

  useEffect(() => {
    const timer =
      wasVisibleRef.current && !visible
        ? setTimeout(() => emitDismissal(), DISMISSAL_DELAY_MS)
        : undefined;
    wasVisibleRef.current = visible;
    return () => clearTimeout(timer);
  }, [visible]);

  return <PresetModal {...props} />;
}
