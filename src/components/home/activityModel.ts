import type {Schemas} from '../../api/types';
import type {CustomRange} from '../../domain/eventSelection';
import {convertToLocalDateTime} from '../../domain/localTime';
import {HOUR_MS} from '../../utils/durations';

/** In epoch milliseconds. `endMs` is exclusive. */
type Period = {startMs: number; endMs: number};

export type ActivityHour = Period & {
  entryCount: number;
  denialCount: number;
  alarmCount: number;
};

export type ActivityModel = ActivityHour & {
  personCount: number;
  hours: ActivityHour[];
};

const sumCounts = (counts: number[]) =>
  counts.reduce((sum, count) => sum + count, 0);

/** The hours and totals of one site, or without `siteId` of all. Returns undefined for a site that `activity` lacks. */
export function selectActivity(
  activity: Schemas['Activity'],
  siteId: string | undefined,
): ActivityModel | undefined {
  const series =
    siteId === undefined
      ? activity.total
      : activity.sites.find(site => site.siteId === siteId);
  const startMs = Date.parse(activity.from);
  return (
    series && {
      startMs,
      endMs: startMs + series.entryCounts.length * HOUR_MS,
      entryCount: sumCounts(series.entryCounts),
      denialCount: sumCounts(series.denialCounts),
      alarmCount: sumCounts(series.alarmCounts),
      personCount: series.personCount,
      hours: series.entryCounts.map((entryCount, index) => ({
        startMs: startMs + index * HOUR_MS,
        endMs: startMs + (index + 1) * HOUR_MS,
        entryCount,
        denialCount: series.denialCounts[index] ?? 0,
        alarmCount: series.alarmCounts[index] ?? 0,
      })),
    }
  );
}

/** The range's last minute is inclusive. */
export function convertPeriodToRange(
  {startMs, endMs}: Period,
  timeZone: string,
): CustomRange {
  const start = convertToLocalDateTime(startMs, timeZone);
  const end = convertToLocalDateTime(endMs - 1, timeZone);
  return {
    fromDate: start.date,
    fromTime: start.time.slice(0, 5),
    toDate: end.date,
    toTime: end.time.slice(0, 5),
  };
}
