import {useSyncExternalStore} from 'react';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useIsShortWindow} from '../../hooks/useLayout';
import {useServices} from '../../services/services';
import {useSessionStore} from '../../stores';
import {useIsInBackground} from '../../utils/appState';

/** True in the background, on the lock screen, under the system's camera or picker, and under a rotated phone's keyboard. */
export function useIsAppCovered(): boolean {
  const {systemActivity} = useServices();
  const isInBackground = useIsInBackground();
  const isLocked = useSessionStore(state => state.isLocked);
  const isSystemActivityOpen = useSyncExternalStore(
    systemActivity.subscribe,
    systemActivity.isOpen,
  );
  const isShortWindow = useIsShortWindow();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  return (
    isInBackground ||
    isLocked ||
    isSystemActivityOpen ||
    (isShortWindow && isKeyboardVisible)
  );
}
