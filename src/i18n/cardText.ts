import type {TFunction} from 'i18next';
import type {Card} from '../api/cards';
import {isBeforePeriod} from '../generated/validityPeriod';
import {DAY_MS} from '../utils/durations';
import type {Formatter} from './formatter';

/** From this many days on, the gap says more than the date. */
const MIN_UNUSED_DAY_COUNT = 30;

function countDays(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** "31 Dec 2027" or "31 Dec 2027, 17:00" */
export function formatDateWithTime(
  {formatDate}: Formatter,
  date: string,
  time?: string | null,
): string {
  return time ? `${formatDate(date)}, ${time}` : formatDate(date);
}

/** Names the start only while it lies ahead. */
export function describeValidity(
  t: TFunction,
  formatter: Formatter,
  card: Card,
): string {
  const end =
    card.expiresOn &&
    formatDateWithTime(formatter, card.expiresOn, card.expiryTime);
  if (card.validFrom && isBeforePeriod(card, formatter.getLocalMinute())) {
    const start = formatDateWithTime(
      formatter,
      card.validFrom,
      card.validFromTime,
    );
    return end
      ? t('cardProfile.validity.period', {start, end})
      : t('cards.startsOn', {date: start});
  }
  return end
    ? t('cardProfile.validity.until', {end})
    : t('cardProfile.validity.unlimited');
}

/** Undefined for a cached copy that predates `lastUsedAt`. */
export function describeLastUse(
  t: TFunction,
  formatter: Formatter,
  {lastUsedAt, createdAt}: Card,
): string | undefined {
  if (!lastUsedAt) {
    return createdAt && t('cardProfile.usage.never');
  }
  const date = formatter.getLocalDate(lastUsedAt);
  const dayCount = countDays(date, formatter.getLocalDate());
  if (dayCount <= 1) {
    return t(
      dayCount === 1
        ? 'cardProfile.usage.yesterday'
        : 'cardProfile.usage.today',
    );
  }
  return dayCount < MIN_UNUSED_DAY_COUNT
    ? t('cardProfile.usage.onDate', {date: formatter.formatDayAndMonth(date)})
    : t('cardProfile.usage.unused', {dayCount});
}

export function describeExpiry(
  t: TFunction,
  formatter: Formatter,
  expiresOn: string,
): string {
  return expiresOn === formatter.getLocalDate()
    ? t('cardProfile.validity.expiresToday')
    : t('cardProfile.validity.expiresOn', {
        date: formatter.formatDayAndMonth(expiresOn),
      });
}
