import NetInfo from '@react-native-community/netinfo';
import {AppState, Platform} from 'react-native';
import type {Connectivity} from '../services/device';

/** The request can fail before the prompt appears. */
const PROMPT_APPEARANCE_TIMEOUT_MS = 1000;

/** iOS has no API for the local network prompt, but the app is `inactive` while it shows. */
async function waitForAccessPrompt(): Promise<boolean> {
  if (Platform.OS !== 'ios') {
    return false;
  }
  return new Promise(resolve => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        finishWait(true);
      }
    });
    const timer = setTimeout(() => {
      if (AppState.currentState === 'active') {
        finishWait(false);
      }
    }, PROMPT_APPEARANCE_TIMEOUT_MS);

    function finishWait(wasPromptShown: boolean) {
      clearTimeout(timer);
      subscription.remove();
      resolve(wasPromptShown);
    }
  });
}

export function createConnectivity(): Connectivity {
  // The reachability check polls a Google host. A site's network may have no internet access.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    // `isConnected` is null while the state is unknown, which must not block a connection attempt.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
    waitForAccessPrompt,
  };
}
