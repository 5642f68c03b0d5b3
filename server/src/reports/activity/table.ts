import type {ReportColumn, ReportRow} from '../rendering/reportDocument.js';
import type {ReportText} from '../text/index.js';
import type {AlarmStatistics} from './repository.js';
import type {ActivityStatistics} from './statistics.js';

const VALUE_NAMES = [
  'count',
  'afterHoursCount',
  'unacknowledgedCount',
  'medianSeconds',
  'longestSeconds',
  'mutedCount',
  'offlineSeconds',
] as const;

type RowValues = Partial<Record<(typeof VALUE_NAMES)[number], number | null>>;

/** The statistics as one table, for CSV and XLSX. Unlike the page, it has every door and controller. */
export function createActivityTable(
  {totals, days, afterHoursDoors, denials, alarms, outages}: ActivityStatistics,
  text: ReportText,
): {columns: ReportColumn[]; rows: ReportRow[]} {
  const {columns, sections, totals: labels} = text.activity;
  const createAlarmRow = (
    section: string,
    item: string,
    alarm: AlarmStatistics,
  ) => createRow(section, item, {...alarm, count: alarm.alarmCount});

  return {
    columns: [
      {header: columns.section, valueType: 'text'},
      {header: columns.item, valueType: 'text'},
      ...VALUE_NAMES.map((name): ReportColumn => ({
        header: columns[name],
        valueType: 'number',
      })),
    ],
    rows: [
      createRow(sections.totals, labels.entries, {
        count: totals.entryCount,
        afterHoursCount: totals.afterHoursCount,
      }),
      createRow(sections.totals, labels.denials, {count: totals.denialCount}),
      createAlarmRow(sections.totals, labels.alarms, totals.alarms),
      createRow(sections.totals, labels.outages, {
        count: totals.outageCount,
        offlineSeconds: totals.offlineSeconds,
      }),
      ...days.map(day =>
        createRow(sections.days, day.date, {...day, count: day.entryCount}),
      ),
      ...afterHoursDoors.map(({doorName, afterHoursCount}) =>
        createRow(sections.afterHoursDoors, doorName, {count: afterHoursCount}),
      ),
      ...denials.map(({reason, denialCount}) =>
        createRow(sections.denials, text.denialReasons[reason], {
          count: denialCount,
        }),
      ),
      ...alarms.map(alarm =>
        createAlarmRow(sections.alarms, text.eventTypes[alarm.type], alarm),
      ),
      ...outages.map(outage =>
        createRow(sections.outages, outage.controllerName, {
          ...outage,
          count: outage.outageCount,
        }),
      ),
    ],
  };
}

function createRow(
  section: string,
  item: string,
  values: RowValues,
): ReportRow {
  return [
    section,
    item,
    ...VALUE_NAMES.map(name => values[name]?.toString() ?? null),
  ];
}
