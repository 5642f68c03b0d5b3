import assert from 'node:assert';
import type {ClientBase} from 'pg';
import {convertToLocalTime} from '../../common/localTime.js';
import type {RowFilter} from '../rowRepository.js';
import {
  countDenials,
  countEntries,
  measureAlarms,
  measureOutages,
} from './repository.js';
import {listDates, type SiteHours} from './workingHours.js';

/** The content of the `summary` report, from which every format is written. */
export type ActivityStatistics = Awaited<
  ReturnType<typeof readActivityStatistics>
>;

export async function readActivityStatistics(
  client: ClientBase,
  filter: RowFilter,
  siteHours: SiteHours[],
  now: Date,
) {
  const entryRows = await countEntries(client, filter, siteHours);
  const denials = await countDenials(client, filter);
  const alarmRows = await measureAlarms(client, filter);
  const outages = await measureOutages(client, filter, now);

  const countsByDate = new Map(entryRows.map(row => [row.date, row]));
  const today = convertToLocalTime(now, filter.timeZone).date;
  const elapsedDates = listDates(filter).filter(date => date <= today);
  const days = elapsedDates.map(date => ({
    date,
    entryCount: countsByDate.get(date)?.entryCount ?? 0,
    afterHoursCount: countsByDate.get(date)?.afterHoursCount ?? 0,
  }));
  const alarmTotals = alarmRows.find(({type}) => type === null);
  assert(alarmTotals, 'measureAlarms returned no row with a null type');

  return {
    days,
    afterHoursDoors: entryRows.flatMap(({doorName, afterHoursCount}) =>
      doorName !== null && afterHoursCount > 0
        ? [{doorName, afterHoursCount}]
        : [],
    ),
    denials,
    alarms: alarmRows.flatMap(({type, ...statistics}) =>
      type ? [{type, ...statistics}] : [],
    ),
    outages,
    totals: {
      entryCount: sumField(days, 'entryCount'),
      afterHoursCount: sumField(days, 'afterHoursCount'),
      denialCount: sumField(denials, 'denialCount'),
      alarms: alarmTotals,
      outageCount: sumField(outages, 'outageCount'),
      offlineSeconds: sumField(outages, 'offlineSeconds'),
    },
  };
}

function sumField<Field extends string>(
  rows: Record<Field, number>[],
  field: Field,
): number {
  return rows.reduce((sum, row) => sum + row[field], 0);
}
