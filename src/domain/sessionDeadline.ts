const INACTIVITY_TIMEOUT_MS = 15 * 60_000;
/** Allows for a time synchronization that moves the device's clock backward. */
const CLOCK_ADJUSTMENT_TOLERANCE_MS = 60_000;

export type SessionDeadline = {
  reason: 'expired' | 'inactive';
  /** Epoch milliseconds on the device's clock. */
  endsAt: number;
};

/** Returns the earlier of the server's expiry and the inactivity timeout. */
export function getSessionDeadline(
  {expiresAt, clockOffsetMs}: {expiresAt: string; clockOffsetMs: number},
  lastActivityAt: number,
  now: number,
): SessionDeadline {
  // Setting the device's clock back must not extend the session.
  if (now < lastActivityAt - CLOCK_ADJUSTMENT_TOLERANCE_MS) {
    return {reason: 'inactive', endsAt: now};
  }
  const expiryTime = Date.parse(expiresAt) - clockOffsetMs;
  const timeoutTime = lastActivityAt + INACTIVITY_TIMEOUT_MS;
  return expiryTime <= timeoutTime
    ? {reason: 'expired', endsAt: expiryTime}
    : {reason: 'inactive', endsAt: timeoutTime};
}
