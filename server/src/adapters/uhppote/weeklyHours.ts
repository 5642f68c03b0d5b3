import {
  isScheduleActive,
  WEEKDAYS,
  type Schedule,
} from '../../schedules/schedule.js';
import {
  MAX_DATE,
  MIN_DATE,
  type TimeSegment,
  type WeeklyHours,
} from './cardRequests.js';

const END_OF_DAY = '24:00';

/** Returns the union of `schedules` as the contents of a chain of time profiles. */
export function convertToWeeklyHours(schedules: Schedule[]): WeeklyHours[] {
  const segmentsByWeekday = WEEKDAYS.map((_weekday, weekdayIndex) =>
    listDaySegments(schedules, weekdayIndex),
  );

  // Weekdays with the same segments share a profile.
  const hoursBySegments = new Map<string, WeeklyHours>();
  segmentsByWeekday.forEach((daySegments, weekdayIndex) => {
    for (const segments of splitIntoTriples(daySegments)) {
      const key = JSON.stringify(segments);
      const hours = hoursBySegments.get(key) ?? {
        validFrom: MIN_DATE,
        expiresOn: MAX_DATE,
        weekdayFlags: WEEKDAYS.map(() => false),
        segments,
      };
      hours.weekdayFlags[weekdayIndex] = true;
      hoursBySegments.set(key, hours);
    }
  });
  return [...hoursBySegments.values()];
}

/** Access changes only at an interval's start or end, so testing those times covers the day. */
function listDaySegments(
  schedules: Schedule[],
  weekdayIndex: number,
): TimeSegment[] {
  const intervalBoundaries = schedules.flatMap(({intervals}) =>
    intervals.flatMap(({start, end}) => [start, end]),
  );
  const boundaries = new Set(['00:00', ...intervalBoundaries, END_OF_DAY]);

  const segments: TimeSegment[] = [];
  let start: string | undefined;
  for (const timeOfDay of [...boundaries].sort()) {
    const isActive =
      timeOfDay !== END_OF_DAY &&
      schedules.some(schedule =>
        isScheduleActive(schedule, {weekdayIndex, timeOfDay}),
      );
    if (isActive) {
      start ??= timeOfDay;
    } else if (start !== undefined) {
      segments.push({start, end: subtractOneMinute(timeOfDay)});
      start = undefined;
    }
  }
  return segments;
}

/** Pads with repeats, because an empty segment (00:00 to 00:00) would include the minute after midnight. */
function splitIntoTriples([
  first,
  ...remaining
]: TimeSegment[]): TimeSegment[][] {
  if (!first) {
    return [];
  }
  const [second = first, third = first, ...overflow] = remaining;
  return [[first, second, third], ...splitIntoTriples(overflow)];
}

function subtractOneMinute(timeOfDay: string): string {
  const time = Date.parse(`${MIN_DATE}T${timeOfDay}Z`) - 60_000;
  return new Date(time).toISOString().slice(11, 16);
}
