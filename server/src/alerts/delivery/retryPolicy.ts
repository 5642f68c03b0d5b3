export const FIRST_RETRY_DELAY_SECONDS = 5;
/** Also the longest delay between a recipient's recovery and the next attempt. */
export const MAX_RETRY_DELAY_SECONDS = 2 * 60;
/** With the delays above, the attempts span about 12 hours, which covers a night. */
const MAX_ATTEMPT_COUNT = 365;

/** Returns the delay after `attemptCount` failed attempts, or undefined when no attempt remains. */
export function getRetryDelaySeconds(attemptCount: number): number | undefined {
  return attemptCount < MAX_ATTEMPT_COUNT
    ? Math.min(
        FIRST_RETRY_DELAY_SECONDS * 2 ** (attemptCount - 1),
        MAX_RETRY_DELAY_SECONDS,
      )
    : undefined;
}
