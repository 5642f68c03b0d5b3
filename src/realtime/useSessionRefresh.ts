import {useEffect} from 'react';
import {useSessionManager} from '../session/sessionManager';
import {useSessionScope} from '../session/sessionScope';

/** React Native provides this monotonic clock, which its type definitions omit. */
declare const performance: {now: () => number};

/** Well below the 10 s by which a command's `sentAt` may differ from the server's clock. */
const MIN_CLOCK_STEP_MS = 2000;
const RETRY_DELAY_MS = 5000;

/** Changes only when the device's clock steps or the device sleeps. */
function readDeviceClockOffset(): number {
  return Date.now() - performance.now();
}

/**
 * Reloads the session, and with it `clockOffsetMs`: on each connection, on a `session` message,
 * which also follows a step of the server's clock, and after a step of the device's clock.
 */
export function useSessionRefresh(): void {
  const sessionManager = useSessionManager();
  const {api, connection, credentials} = useSessionScope();

  useEffect(() => {
    let deviceClockOffsetMs = readDeviceClockOffset();
    let retryTime = Infinity;

    function refreshSession() {
      deviceClockOffsetMs = readDeviceClockOffset();
      retryTime = Infinity;
      sessionManager.refreshSession(api, credentials).catch(() => {
        retryTime = performance.now() + RETRY_DELAY_MS;
      });
    }

    return connection.subscribe({
      onConnect: refreshSession,
      onMessages(messages) {
        if (messages.some(({kind}) => kind === 'session')) {
          refreshSession();
        }
      },
      onContact() {
        const stepMs = readDeviceClockOffset() - deviceClockOffsetMs;
        if (
          Math.abs(stepMs) >= MIN_CLOCK_STEP_MS ||
          performance.now() >= retryTime
        ) {
          refreshSession();
        }
      },
    });
  }, [api, connection, credentials, sessionManager]);
}
