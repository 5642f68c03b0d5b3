import {useIsFocused} from '@react-navigation/native';
import {createContext, useContext} from 'react';
import {useSessionStore} from '../stores';
import {useIsInBackground} from '../utils/appState';

/** True in a tablet's list pane while a detail covers it. The pane is no route, so it has its area's focus. */
export const PaneCoveredContext = createContext(false);

/** False in another tab, and under another screen. */
export function useIsScreenFocused(): boolean {
  const isPaneCovered = useContext(PaneCoveredContext);
  return useIsFocused() && !isPaneCovered;
}

/** False while another screen or the lock screen covers this one, or the app is in the background. */
export function useIsOnScreen(): boolean {
  const isInBackground = useIsInBackground();
  const isLocked = useSessionStore(state => state.isLocked);
  return useIsScreenFocused() && !isInBackground && !isLocked;
}
