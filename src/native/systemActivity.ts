import {Platform} from 'react-native';

let isLaunchPending = false;

/**
 * Wraps a call that opens the system's camera, picker, share dialog or permission prompt.
 * Android runs these as separate activities, which moves the app to the background. iOS does not.
 */
export async function runSystemActivity<Result>(
  launchActivity: () => Promise<Result>,
): Promise<Result> {
  isLaunchPending = Platform.OS === 'android';
  try {
    return await launchActivity();
  } finally {
    isLaunchPending = false;
  }
}

/** True once per launch, so a library promise that never settles cannot exempt later moves to the background. */
export function consumeSystemActivityLaunch(): boolean {
  const wasLaunchPending = isLaunchPending;
  isLaunchPending = false;
  return wasLaunchPending;
}
