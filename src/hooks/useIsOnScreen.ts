import {useIsFocused} from '@react-navigation/native';
import {useSessionStore} from '../stores';
import {useIsInBackground} from '../utils/appState';

/** False while another screen or the lock screen covers this one, or the app is in the background. */
export function useIsOnScreen(): boolean {
  const isInBackground = useIsInBackground();
  const isLocked = useSessionStore(state => state.isLocked);
  return useIsFocused() && !isInBackground && !isLocked;
}
