import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

/** The iOS state `inactive`, which a system prompt causes, does not count as background. */
export function isAppInBackground(): boolean {
  return AppState.currentState === 'background';
}

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useIsInBackground(): boolean {
  return useSyncExternalStore(subscribeToAppState, isAppInBackground);
}
