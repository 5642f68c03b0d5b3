import {useEffect, useReducer, useState} from 'react';
import {getSessionDeadline} from '../../domain/sessionDeadline';
import {useIsInBackground} from '../../utils/appState';
import {useSessionManager} from '../../session/sessionManager';
import {useSessionStore} from '../../stores';
import type {Session} from '../../stores/sessionStore';
import {SessionEndWarning} from './SessionEndWarning';

const WARNING_DURATION_MS = 60_000;
const TICK_INTERVAL_MS = 1000;

type Props = {session: Session; isWarningHidden: boolean};

/** Ends the session at its deadline, and warns during the last minute. */
export function SessionCountdown({session, isWarningHidden}: Props) {
  const {recordActivity, endSession, endSessionIfOverdue} = useSessionManager();
  const lastActivityAt = useSessionStore(state => state.lastActivityAt);
  const isInBackground = useIsInBackground();
  const [tickCount, requestTick] = useReducer((count: number) => count + 1, 0);
  const [isExpiryWarningDismissed, setIsExpiryWarningDismissed] =
    useState(false);

  const now = Date.now();
  const {reason, endsAt} = getSessionDeadline(session, lastActivityAt, now);

  useEffect(() => {
    endSessionIfOverdue();
    const delayMs = Math.max(
      endsAt - WARNING_DURATION_MS - Date.now(),
      TICK_INTERVAL_MS,
    );
    const timer = setTimeout(requestTick, delayMs);
    return () => clearTimeout(timer);
  }, [endsAt, tickCount, isInBackground, endSessionIfOverdue]);

  const isDismissed = reason === 'expired' && isExpiryWarningDismissed;
  if (endsAt - now > WARNING_DURATION_MS || isWarningHidden || isDismissed) {
    return null;
  }

  const remainingSeconds = Math.max(Math.ceil((endsAt - now) / 1000), 0);
  // `expiresAt` cannot be extended, so the warning for it offers a new sign-in.
  return reason === 'inactive' ? (
    <SessionEndWarning
      reason={reason}
      remainingSeconds={remainingSeconds}
      onContinue={recordActivity}
      onEnd={() => endSession('signedOut')}
    />
  ) : (
    <SessionEndWarning
      reason={reason}
      remainingSeconds={remainingSeconds}
      onContinue={() => setIsExpiryWarningDismissed(true)}
      onEnd={() => endSession('passwordRequested')}
    />
  );
}
