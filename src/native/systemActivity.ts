import {Platform} from 'react-native';
import {createStore} from 'zustand';
import type {SystemActivity} from '../services/device';

/** Android blocks a launch from the background, for example after a download, and its promise may never settle. */
const MAX_LAUNCH_DURATION_MS = 5000;

let launchedAt: number | null = null;
const isOpenStore = createStore(() => false);

export const systemActivity: SystemActivity = {
  isOpen: isOpenStore.getState,
  subscribe: isOpenStore.subscribe,
};

/**
 * Wraps a call that opens the system's camera, picker, share dialog or permission prompt.
 * Android runs these as separate activities, which moves the app to the background. iOS does not.
 */
export async function runSystemActivity<Result>(
  launchActivity: () => Promise<Result>,
): Promise<Result> {
  launchedAt = Platform.OS === 'android' ? Date.now() : null;
  // On Android the move to the background reports the activity.
  isOpenStore.setState(Platform.OS === 'ios');
  try {
    return await launchActivity();
  } finally {
    isOpenStore.setState(false);
    launchedAt = null;
  }
}

/** True once per launch and only just after it, so that a launch cannot exempt an unrelated move to the background. */
export function consumeSystemActivityLaunch(): boolean {
  const isLaunchPending =
    launchedAt !== null && Date.now() - launchedAt <= MAX_LAUNCH_DURATION_MS;
  launchedAt = null;
  return isLaunchPending;
}
