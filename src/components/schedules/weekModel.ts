import type {Schedule} from '../../api/accessPoints';
import {WEEKDAYS} from '../../generated/weeklySchedule';

export const DAY_MINUTE_COUNT = 24 * 60;

/** Minutes since midnight. `end` is exclusive. */
export type Segment = {start: number; end: number};

function parseMinutes(timeOfDay: string): number {
  return Number(timeOfDay.slice(0, 2)) * 60 + Number(timeOfDay.slice(3));
}

/** Splits overnight intervals at midnight, and joins the segments that touch. `weekdayIndex` 0 is Monday. */
export function listDaySegments(
  {intervals}: Schedule,
  weekdayIndex: number,
): Segment[] {
  const segments = intervals.flatMap(interval => {
    const start = parseMinutes(interval.start);
    const end = parseMinutes(interval.end);
    const startsOn = (index: number) =>
      interval.days.some(day => day === WEEKDAYS[index % 7]);
    return [
      ...(startsOn(weekdayIndex)
        ? [{start, end: start < end ? end : DAY_MINUTE_COUNT}]
        : []),
      ...(startsOn(weekdayIndex + 6) && end < start && end > 0
        ? [{start: 0, end}]
        : []),
    ];
  });
  const joinedSegments: Segment[] = [];
  for (const segment of segments.sort(
    (first, second) => first.start - second.start,
  )) {
    const previous = joinedSegments[joinedSegments.length - 1];
    if (previous && segment.start <= previous.end) {
      previous.end = Math.max(previous.end, segment.end);
    } else {
      joinedSegments.push(segment);
    }
  }
  return joinedSegments;
}
