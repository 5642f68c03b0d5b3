import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../services/services';
import {useBiometricLock} from './biometricLock';

const MAX_SYSTEM_ACTIVITY_DURATION_MS = 60_000;

/**
 * Locks the app when it moves to the background. If a system activity that the app
 * launched caused the move, it locks on return, and only after more than 60 s.
 */
export function useBackgroundLock(): void {
  const {consumeSystemActivityLaunch} = useServices();
  const {lockIfEnabled} = useBiometricLock();

  useEffect(() => {
    let activityStartedAt: number | null = null;
    const subscription = AppState.addEventListener('change', appState => {
      if (activityStartedAt !== null) {
        const durationMs = Date.now() - activityStartedAt;
        activityStartedAt = null;
        // A negative duration means that the device's clock was set back.
        if (durationMs < 0 || durationMs > MAX_SYSTEM_ACTIVITY_DURATION_MS) {
          lockIfEnabled();
        }
      }
      if (appState !== 'background') {
        return;
      }
      if (consumeSystemActivityLaunch()) {
        activityStartedAt = Date.now();
      } else {
        lockIfEnabled();
      }
    });
    return () => subscription.remove();
  }, [consumeSystemActivityLaunch, lockIfEnabled]);
}
