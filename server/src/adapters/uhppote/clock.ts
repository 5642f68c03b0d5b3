import {DateTime} from 'luxon';
import {MIN_DATE} from './cardRequests.js';

const MAX_DRIFT_MS = 5000;
/** A record this recent was written after the last daylight-saving change. */
const RECENT_RECORD_AGE_MS = 5 * 60_000;

/** A controller's clock has no zone: it shows the site's wall-clock time. */
export function getLocalTime(timeZone: string): string {
  return DateTime.now()
    .setZone(timeZone)
    .setLocale('en-US')
    .toFormat("yyyy-MM-dd'T'HH:mm:ss");
}

/** Compares wall-clock readings, so a daylight-saving change counts as drift. So does an invalid reading. */
export function hasClockDrifted(localTime: string, timeZone: string): boolean {
  const driftMs =
    Date.parse(`${localTime}Z`) - Date.parse(`${getLocalTime(timeZone)}Z`);
  return Number.isNaN(driftMs) || Math.abs(driftMs) > MAX_DRIFT_MS;
}

/** Returns the instant of a record. An invalid, impossibly old or future `localTime` gives the current time. */
export function convertLocalTime(localTime: string, timeZone: string): Date {
  const now = Date.now();
  const parsedTime = DateTime.fromISO(localTime, {zone: timeZone});
  // PostgreSQL rejects year 0, so one corrupt record would block all later ones.
  if (!parsedTime.isValid || localTime < MIN_DATE) {
    return new Date(now);
  }
  // The hour that repeats when daylight saving ends has two instants.
  const instants = parsedTime.getPossibleOffsets().map(time => time.toMillis());
  const instant =
    instants.find(time => Math.abs(now - time) < RECENT_RECORD_AGE_MS) ??
    Math.min(...instants);
  return new Date(Math.min(instant, now));
}
