import {DAY_MS} from '../utils/durations';

/** Every time zone transition falls on a multiple of 15 minutes. */
const TRANSITION_STEP_MS = 15 * 60_000;

/** The zones added to the IANA database since Android 7, each with an older zone that has the same offsets today. */
export const OLDER_ZONE_BY_TIME_ZONE: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'Etc/GMT+3',
  'America/Nuuk': 'America/Godthab',
  'America/Punta_Arenas': 'Etc/GMT+3',
  'Asia/Atyrau': 'Etc/GMT-5',
  'Asia/Famagusta': 'Asia/Nicosia',
  'Asia/Qostanay': 'Etc/GMT-5',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Europe/Saratov': 'Etc/GMT-4',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

/** An instant as the installation's calendar and wall clock show it: YYYY-MM-DD and HH:mm:ss. */
export type LocalDateTime = {date: string; time: string};

/** The start of a minute, with the local date and HH:mm. */
export type LocalMinute = {epochMs: number; date: string; timeOfDay: string};

// On Hermes each Intl call crosses into the platform, which is too slow to repeat for every list row.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();
const offsetCache = new Map<string, number>();

export function convertToLocalDateTime(
  instant: Date | string | number,
  timeZone: string,
): LocalDateTime {
  const epochMs = new Date(instant).getTime();
  const isoText = new Date(
    epochMs + getOffsetMs(epochMs, timeZone),
  ).toISOString();
  return {date: isoText.slice(0, 10), time: isoText.slice(11, 19)};
}

/** `time` is HH:mm or HH:mm:ss. */
export function convertFromLocalDateTime(
  {date, time}: LocalDateTime,
  timeZone: string,
): Date {
  const wallClockMs = Date.parse(`${date}T${time}Z`);
  // The second lookup corrects an estimate that falls on the other side of a transition.
  const estimatedMs = wallClockMs - getOffsetMs(wallClockMs, timeZone);
  return new Date(wallClockMs - getOffsetMs(estimatedMs, timeZone));
}

export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

function getOffsetMs(epochMs: number, timeZone: string): number {
  const stepStartMs =
    Math.floor(epochMs / TRANSITION_STEP_MS) * TRANSITION_STEP_MS;
  const cacheKey = `${timeZone} ${stepStartMs}`;
  const offsetMs =
    offsetCache.get(cacheKey) ?? computeOffsetMs(stepStartMs, timeZone);
  offsetCache.set(cacheKey, offsetMs);
  return offsetMs;
}

/** An undefined `timeZone` selects the device's, which is the last resort for a zone that Intl rejects. */
function createClockFormatter(
  timeZone: string | undefined,
): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
  } catch (error) {
    if (timeZone === undefined) {
      throw error;
    }
    return createClockFormatter(OLDER_ZONE_BY_TIME_ZONE[timeZone]);
  }
}

function computeOffsetMs(epochMs: number, timeZone: string): number {
  const formatter =
    formattersByTimeZone.get(timeZone) ?? createClockFormatter(timeZone);
  formattersByTimeZone.set(timeZone, formatter);

  const text = formatter.format(epochMs);
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = (
    text.match(/\d+/g) ?? []
  ).map(Number);
  // The engines differ on midnight (0 or 24), and iOS applies the device's 12-hour setting despite hour12.
  const hourOfDay = /[AP]M/.test(text)
    ? (hour % 12) + (text.includes('PM') ? 12 : 0)
    : hour % 24;
  return Date.UTC(year, month - 1, day, hourOfDay, minute) - epochMs;
}
