import {DateTime} from 'luxon';

export const MAX_DRIFT_MS = 5000;
/** A clock that lost its backup power restarts in the year 2000. */
const MIN_RECORD_DATE = '2020-01-01';
/** A record this recent was written after the last daylight-saving change. */
const RECENT_RECORD_AGE_MS = 5 * 60_000;

/** A controller's clock has no zone: it shows the installation's wall-clock time. */
export function getLocalTime(timeZone: string): string {
  return DateTime.now()
    .setZone(timeZone)
    .setLocale('en-US')
    .toFormat("yyyy-MM-dd'T'HH:mm:ss");
}

/** Compares wall-clock readings, so a daylight-saving change counts as drift. Returns null for an invalid reading. */
function getDriftMs(localTime: string, timeZone: string): number | null {
  const driftMs =
    Date.parse(`${localTime}Z`) - Date.parse(`${getLocalTime(timeZone)}Z`);
  return Number.isNaN(driftMs) ? null : driftMs;
}

/** Both clocks are read in whole seconds, so `driftSeconds` reports a difference of one second as 0. */
export function compareClock(localTime: string, timeZone: string) {
  const driftMs = getDriftMs(localTime, timeZone);
  if (driftMs === null) {
    return {driftSeconds: null, hasDrifted: true};
  }
  return {
    driftSeconds: Math.abs(driftMs) > 1000 ? driftMs / 1000 : 0,
    hasDrifted: Math.abs(driftMs) > MAX_DRIFT_MS,
  };
}

/** Returns the instant of a record, or null when `localTime` is invalid, before MIN_RECORD_DATE, or in the future by more than MAX_DRIFT_MS. */
export function convertLocalTime(
  localTime: string,
  timeZone: string,
): Date | null {
  const now = Date.now();
  const parsedTime = DateTime.fromISO(localTime, {zone: timeZone});
  if (!parsedTime.isValid || localTime < MIN_RECORD_DATE) {
    return null;
  }
  // The hour that repeats when daylight saving ends has two instants.
  const instants = parsedTime.getPossibleOffsets().map(time => time.toMillis());
  const instant =
    instants.find(time => Math.abs(now - time) < RECENT_RECORD_AGE_MS) ??
    Math.min(...instants);
  return instant > now + MAX_DRIFT_MS ? null : new Date(Math.min(instant, now));
}
