export const WEEKDAYS = [
  'mon',
  'tue',
  'wed',
  'thu',
  'fri',
  'sat',
  'sun',
] as const;

/** Times are HH:mm. `end` is exclusive, and on the next day when it precedes `start`. */
type WeeklySchedule = {
  intervals: {days: (typeof WEEKDAYS)[number][]; start: string; end: string}[];
  isActiveOnClosedDays?: boolean;
};

/** `weekdayIndex` 0 is Monday. */
export function isScheduleActive(
  schedule: WeeklySchedule,
  {weekdayIndex, timeOfDay}: {weekdayIndex: number; timeOfDay: string},
): boolean {
  return schedule.intervals.some(({days, start, end}) => {
    const startsToday = days.some(day => day === WEEKDAYS.at(weekdayIndex));
    if (start < end) {
      return startsToday && timeOfDay >= start && timeOfDay < end;
    }
    const startedYesterday = days.some(
      day => day === WEEKDAYS.at(weekdayIndex - 1),
    );
    return (
      (startsToday && timeOfDay >= start) ||
      (startedYesterday && timeOfDay < end)
    );
  });
}

/** A gap starts at an interval's end, so testing those times and midnight covers the week. */
export function isRoundTheClock(schedule: WeeklySchedule): boolean {
  const timesOfDay = schedule.intervals
    .map(({end}) => end)
    .filter(end => end !== '24:00')
    .concat('00:00');
  return WEEKDAYS.every((_weekday, weekdayIndex) =>
    timesOfDay.every(timeOfDay =>
      isScheduleActive(schedule, {weekdayIndex, timeOfDay}),
    ),
  );
}

export function isExemptFromClosures(schedule: WeeklySchedule): boolean {
  return schedule.isActiveOnClosedDays === true || isRoundTheClock(schedule);
}
