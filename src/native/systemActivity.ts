import {Platform} from 'react-native';

/** Android blocks a launch from the background, for example after a download, and its promise may never settle. */
const MAX_LAUNCH_DURATION_MS = 5000;

let launchedAt: number | null = null;

/**
 * Wraps a call that opens the system's camera, picker, share dialog or permission prompt.
 * Android runs these as separate activities, which moves the app to the background. iOS does not.
 */
export async function runSystemActivity<Result>(
  launchActivity: () => Promise<Result>,
): Promise<Result> {
  launchedAt = Platform.OS === 'android' ? Date.now() : null;
  try {
    return await launchActivity();
  } finally {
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
