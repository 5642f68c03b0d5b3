export type CalendarEntryKind = 'closed' | 'unlocked' | 'cardsOnly';

export type RangeProblem = 'endBeforeStart' | 'endInPast' | 'tooLong';

/** An unlock is the only kind that a mistyped date makes unsafe. */
export const MAX_DAY_COUNT_BY_KIND = {
  closed: 366,
  cardsOnly: 366,
  unlocked: 31,
} satisfies Record<CalendarEntryKind, number>;

const DAY_MS = 24 * 60 * 60_000;

/** For `closed`, the three values are inclusive YYYY-MM-DD dates in local time. Otherwise they are ISO instants. */
export function findRangeProblem(
  kind: CalendarEntryKind,
  {start, end, now}: {start: string; end: string; now: string},
): RangeProblem | null {
  const endMs = Date.parse(end) + (kind === 'closed' ? DAY_MS : 0);
  const durationMs = endMs - Date.parse(start);
  if (durationMs <= 0) {
    return 'endBeforeStart';
  }
  if (endMs <= Date.parse(now)) {
    return 'endInPast';
  }
  return durationMs > MAX_DAY_COUNT_BY_KIND[kind] * DAY_MS ? 'tooLong' : null;
}
