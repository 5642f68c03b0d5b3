// Generated from server/src/sharedRules/validityPeriod.ts by "npm run generate". Do not edit.

/** Dates are YYYY-MM-DD and times HH:mm, in local time. `expiryTime` is exclusive; a date without a time counts whole. */
export type ValidityPeriod = {
  validFrom: string | null;
  validFromTime?: string | null;
  expiresOn: string | null;
  expiryTime?: string | null;
};

type LocalMinute = {date: string; timeOfDay: string};

export function isBeforePeriod(
  {validFrom, validFromTime}: ValidityPeriod,
  {date, timeOfDay}: LocalMinute,
): boolean {
  return (
    validFrom !== null &&
    `${date} ${timeOfDay}` < `${validFrom} ${validFromTime ?? '00:00'}`
  );
}

export function isAfterPeriod(
  {expiresOn, expiryTime}: ValidityPeriod,
  {date, timeOfDay}: LocalMinute,
): boolean {
  return (
    expiresOn !== null &&
    `${date} ${timeOfDay}` >= `${expiresOn} ${expiryTime ?? '24:00'}`
  );
}

/** False when the period ends at or before its start. */
export function hasOrderedDates(period: ValidityPeriod): boolean {
  return (
    period.validFrom === null ||
    !isAfterPeriod(period, {
      date: period.validFrom,
      timeOfDay: period.validFromTime ?? '00:00',
    })
  );
}

/** True when a time of day excludes `localTime`. A controller enforces only dates, so it must not hold the card then. */
export function isOutsideTimes(
  period: ValidityPeriod,
  localTime: LocalMinute,
): boolean {
  return (
    (Boolean(period.validFromTime) && isBeforePeriod(period, localTime)) ||
    (Boolean(period.expiryTime) && isAfterPeriod(period, localTime))
  );
}

export function getDisplayState<State extends string>(
  card: ValidityPeriod & {state: State},
  localTime: LocalMinute,
): State | 'expired' | 'notYetValid' {
  if (isAfterPeriod(card, localTime)) {
    return 'expired';
  }
  return card.state === 'active' && isBeforePeriod(card, localTime)
    ? 'notYetValid'
    : card.state;
}
