import {DateTime} from 'luxon';
import {hasSiteAccess, type SiteScope} from '../../authorization/siteAccess.js';
import type {Period} from '../../history/coveredPeriod.js';
import type {Installation} from '../../installation/definition.js';
import {findSchedule} from '../../schedules/catalog.js';
import {type Closure} from '../../schedules/closures.js';
import {
  isExemptFromClosures,
  WEEKDAYS,
  type Schedule,
  type ScheduleInterval,
} from '../../schedules/schedule.js';
import {addDays} from '../../sharedRules/reportPeriods.js';

export const DEFAULT_INTERVALS: ScheduleInterval[] = [
  {days: WEEKDAYS.slice(0, 5), start: '07:00', end: '19:00'},
];

export type SiteHours = {
  siteId: string;
  siteName: string;
  /** Undefined for a site with the default working hours. */
  schedule: Schedule | undefined;
  /** The closures that suspend `schedule`. */
  closures: Closure[];
};

export function listSiteHours(
  installation: Installation,
  closures: readonly Closure[],
  scope: SiteScope,
): SiteHours[] {
  return installation.sites
    .filter(({id}) => hasSiteAccess(scope, id))
    .map(({id, name, workingHoursScheduleId}) => {
      const schedule = findSchedule(installation, workingHoursScheduleId);
      const isExempt = schedule !== undefined && isExemptFromClosures(schedule);
      return {
        siteId: id,
        siteName: name,
        schedule,
        closures: isExempt
          ? []
          : closures.filter(({siteIds}) => siteIds.includes(id)),
      };
    });
}

export function listDates({from, to}: Period): string[] {
  const dates: string[] = [];
  for (let date = from; date <= to; date = addDays(date, 1)) {
    dates.push(date);
  }
  return dates;
}

/** Returns the working hours during `period` as a tsmultirange literal, in local time. */
export function formatWorkingRanges(
  schedule: Schedule | undefined,
  {from, to}: Period,
): string {
  const intervals = schedule?.intervals ?? DEFAULT_INTERVALS;
  // An interval of the day before `from` can end after midnight.
  const ranges = listDates({from: addDays(from, -1), to}).flatMap(date => {
    const weekday = WEEKDAYS[DateTime.fromISO(date, {zone: 'utc'}).weekday - 1];
    return intervals
      .filter(({days}) => days.some(day => day === weekday))
      .map(
        ({start, end}) =>
          `[${date} ${start},${end < start ? addDays(date, 1) : date} ${end})`,
      );
  });
  return `{${ranges.join()}}`;
}

/** Returns the closed days as a tsmultirange literal, in local time. */
export function formatClosedRanges(closures: Closure[]): string {
  const ranges = closures.map(
    ({firstDate, lastDate}) => `[${firstDate} 00:00,${lastDate} 24:00)`,
  );
  return `{${ranges.join()}}`;
}
