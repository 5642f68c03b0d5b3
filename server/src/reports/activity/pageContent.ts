import type {ReportText} from '../text/index.js';
import type {Table, Tile} from './pageParts.js';
import type {ActivityStatistics} from './statistics.js';

const NO_VALUE = '–';

/** Returns the two largest units, such as `3 min 20 s`. Their symbols are the same in all report languages. */
function formatDuration(seconds: number | null): string {
  if (seconds === null) {
    return NO_VALUE;
  }
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  if (hours > 0) {
    return `${hours} h ${minutes % 60} min`;
  }
  return minutes > 0 ? `${minutes} min ${seconds % 60} s` : `${seconds} s`;
}

export function listTiles(
  {totals, days}: ActivityStatistics,
  {activity, locale}: ReportText,
): Tile[] {
  const {totals: labels, notes} = activity;
  const {alarms, entryCount, afterHoursCount, denialCount} = totals;
  const formatCount = (count: number) => count.toLocaleString(locale);
  const formatShare = (count: number, total: number) =>
    (count / Math.max(total, 1)).toLocaleString(locale, {
      style: 'percent',
      maximumFractionDigits: 1,
    });
  return [
    {
      label: labels.entries,
      value: formatCount(entryCount),
      note: notes.formatDailyMean(
        formatCount(Math.round(entryCount / Math.max(days.length, 1))),
      ),
    },
    {
      label: activity.columns.afterHoursCount,
      value: formatCount(afterHoursCount),
      note: notes.formatEntryShare(formatShare(afterHoursCount, entryCount)),
    },
    {
      label: labels.denials,
      value: formatCount(denialCount),
      note: notes.formatSwipeShare(
        formatShare(denialCount, entryCount + denialCount),
      ),
    },
    {
      label: labels.alarms,
      value: formatCount(alarms.alarmCount),
      note: notes.formatUnacknowledged(formatCount(alarms.unacknowledgedCount)),
    },
    {
      label: labels.timeToAcknowledge,
      value: formatDuration(alarms.medianSeconds),
      note: notes.formatLongest(formatDuration(alarms.longestSeconds)),
    },
    {
      label: labels.outages,
      value: formatCount(totals.outageCount),
      note: notes.formatOfflineTime(formatDuration(totals.offlineSeconds)),
    },
  ];
}

export function createTables(statistics: ActivityStatistics, text: ReportText) {
  const {sections, columns, pageColumns, none, formatOverflow} = text.activity;
  const formatCount = (count: number) => count.toLocaleString(text.locale);
  const createTable = (
    title: string,
    headers: string[],
    rows: string[][],
  ): Table => ({
    title,
    valueHeaders: [columns.count, ...headers],
    rows,
    emptyText: none,
    formatOverflow,
  });
  return {
    afterHoursDoors: createTable(
      sections.afterHoursDoors,
      [],
      statistics.afterHoursDoors.map(door => [
        door.doorName,
        formatCount(door.afterHoursCount),
      ]),
    ),
    denials: createTable(
      sections.denials,
      [],
      statistics.denials.map(({reason, denialCount}) => [
        text.denialReasons[reason],
        formatCount(denialCount),
      ]),
    ),
    alarms: createTable(
      sections.alarms,
      [
        pageColumns.unacknowledged,
        pageColumns.median,
        pageColumns.longest,
        pageColumns.muted,
      ],
      statistics.alarms.map(alarm => [
        text.eventTypes[alarm.type],
        formatCount(alarm.alarmCount),
        formatCount(alarm.unacknowledgedCount),
        formatDuration(alarm.medianSeconds),
        formatDuration(alarm.longestSeconds),
        formatCount(alarm.mutedCount),
      ]),
    ),
    outages: createTable(
      sections.outages,
      [pageColumns.offline],
      statistics.outages.map(outage => [
        outage.controllerName,
        formatCount(outage.outageCount),
        formatDuration(outage.offlineSeconds),
      ]),
    ),
  };
}
