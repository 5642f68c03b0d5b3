import {format} from 'date-fns/format';
import {enGB} from 'date-fns/locale/en-GB';
import {enUS} from 'date-fns/locale/en-US';
import {es} from 'date-fns/locale/es';
import {fr} from 'date-fns/locale/fr';
import {parseISO} from 'date-fns/parseISO';
import type {TFunction} from 'i18next';
import type {DateRange} from '../domain/dateRange';
import {
  addDaysToDate,
  convertToLocalDateTime,
  type LocalMinute,
} from '../domain/localTime';
import type {Language} from '../domain/languages';
import {MINUTE_MS} from '../utils/durations';

type Locale = typeof enGB;
type Instant = Date | string | number;

type FormatterOptions = {
  t: TFunction;
  dateLocale: Locale;
  timeZone: string;
  getServerTime: () => number;
};

export type Formatter = ReturnType<typeof createFormatter>;

export function getDateLocale(
  language: Language,
  deviceLanguageTags: string[],
): Locale {
  return {en: deviceLanguageTags[0] === 'en-US' ? enUS : enGB, fr, es}[
    language
  ];
}

const removeYear = (dateText: string) => dateText.replace(/,? \d{4}$/, '');

/** Formats instants in the installation's time zone, so that they agree with its schedules and reports. */
export function createFormatter({
  t,
  dateLocale,
  timeZone,
  getServerTime,
}: FormatterOptions) {
  let localMinute: LocalMinute | undefined;

  function getLocalDate(instant: Instant = getServerTime()): string {
    return convertToLocalDateTime(instant, timeZone).date;
  }

  /** The same object until the minute ends, so that it can be a dependency of a hook. */
  function getLocalMinute(): LocalMinute {
    const epochMs = Math.floor(getServerTime() / MINUTE_MS) * MINUTE_MS;
    if (localMinute?.epochMs !== epochMs) {
      localMinute = {
        epochMs,
        date: getLocalDate(epochMs),
        timeOfDay: formatTime(epochMs),
      };
    }
    return localMinute;
  }

  /** "09:41" */
  function formatTime(instant: Instant): string {
    return formatTimeWithSeconds(instant).slice(0, 5);
  }

  /** "09:41:07" */
  function formatTimeWithSeconds(instant: Instant): string {
    return convertToLocalDateTime(instant, timeZone).time;
  }

  /** "11 Jan 2027" for the date "2027-01-11" */
  function formatDate(date: string): string {
    return formatDatePattern(date, 'PP');
  }

  /** `pattern` is one of date-fns. */
  function formatDatePattern(date: string, pattern: string): string {
    return format(parseISO(date), pattern, {locale: dateLocale});
  }

  /** "Mon 11 Jan", followed by the year unless it is the current one */
  function formatShortDate(date: string): string {
    const text = formatDatePattern(date, 'EEE PP');
    return date.slice(0, 4) === getLocalDate().slice(0, 4)
      ? removeYear(text)
      : text;
  }

  /** "11 Jan" */
  function formatDayAndMonth(date: string): string {
    return removeYear(formatDate(date));
  }

  /** "4 Jan – 11 Jan 2027" */
  function formatDateRange({from, to}: DateRange): string {
    if (from === to) {
      return formatDate(to);
    }
    const isSameYear = from.slice(0, 4) === to.slice(0, 4);
    const fromText = isSameYear ? formatDayAndMonth(from) : formatDate(from);
    return `${fromText} – ${formatDate(to)}`;
  }

  /** "Today", "Yesterday" or "11 Jan 2027" */
  function formatDay(date: string, today = getLocalDate()): string {
    if (date === today) {
      return t('time.today');
    }
    return date === addDaysToDate(today, -1)
      ? t('time.yesterday')
      : formatDate(date);
  }

  /** "Today · Monday", "Yesterday · Sunday" or "Saturday · 9 Jan 2027" */
  function formatDayHeading(date: string, today: string): string {
    const day = formatDay(date, today);
    const weekday = formatDatePattern(date, 'EEEE');
    return day === formatDate(date)
      ? `${weekday} · ${day}`
      : `${day} · ${weekday}`;
  }

  /** "09:41" today, otherwise "11 Jan 2027, 09:41" */
  function formatTimeAndDate(instant: Instant): string {
    const date = getLocalDate(instant);
    return date === getLocalDate()
      ? formatTime(instant)
      : `${formatDate(date)}, ${formatTime(instant)}`;
  }

  /** "Just now", "6 min ago", "09:41", "Yesterday" or "11 Jan 2027". Render it under useServerTime. */
  function formatRecentTime(instant: Instant): string {
    const minuteCount = Math.floor(
      (getServerTime() - new Date(instant).getTime()) / MINUTE_MS,
    );
    if (minuteCount < 60) {
      return minuteCount < 1
        ? t('time.justNow')
        : t('time.minutesAgo', {minuteCount});
    }
    const date = getLocalDate(instant);
    return date === getLocalDate() ? formatTime(instant) : formatDay(date);
  }

  return {
    dateLocale,
    getLocalDate,
    getLocalMinute,
    formatDayAndMonth,
    formatTime,
    formatTimeWithSeconds,
    formatDate,
    formatDatePattern,
    formatShortDate,
    formatDateRange,
    formatDay,
    formatDayHeading,
    formatTimeAndDate,
    formatRecentTime,
  };
}
