import {Readable, type Writable} from 'node:stream';
import type {ClientBase} from 'pg';
import {describeHours} from '../contents/scheduleHours.js';
import type {RenderTask} from '../rendering/reportDocument.js';
import {WRITER_LOADERS} from '../rendering/writers.js';
import {TEXT_BY_LANGUAGE, type ReportText} from '../text/index.js';
import {readActivityStatistics} from './statistics.js';
import {createActivityTable} from './table.js';
import {DEFAULT_INTERVALS, type SiteHours} from './workingHours.js';

/** Writes the `summary` report, and resolves with the row count of its table. */
export async function writeActivityReport(
  client: ClientBase,
  {filter, format, language, summary, siteHours, time}: RenderTask,
  output: Writable,
): Promise<number> {
  const text = TEXT_BY_LANGUAGE[language];
  const statistics = await readActivityStatistics(
    client,
    filter,
    siteHours,
    new Date(time),
  );
  const {columns, rows} = createActivityTable(statistics, text);
  const notes = [
    text.activity.countedSwipes,
    {
      label: text.activity.columns.mutedCount,
      value: statistics.totals.alarms.mutedCount.toLocaleString(text.locale),
    },
    {
      label: text.activity.workingHours,
      value: describeWorkingHours(siteHours, text),
    },
  ];
  const document = {
    summary,
    text,
    timeZone: filter.timeZone,
    columns,
    rowBatches: Readable.from([rows]),
  };
  if (format === 'pdf') {
    const {writeActivityPage} = await import('./pageWriter.js');
    await writeActivityPage(document, statistics, notes, output);
  } else {
    const writeReport = await WRITER_LOADERS[format]();
    const fields = [...summary.fields, ...notes];
    await writeReport({...document, summary: {...summary, fields}}, output);
  }
  return rows.length;
}

/** Names the sites only when their working hours differ. */
function describeWorkingHours(
  siteHours: SiteHours[],
  text: ReportText,
): string {
  const descriptions = siteHours.map(({schedule}) =>
    describeHours(schedule?.intervals ?? DEFAULT_INTERVALS, text.hours),
  );
  return new Set(descriptions).size > 1
    ? siteHours
        .map(({siteName}, index) => `${siteName}: ${descriptions[index]}`)
        .join(', ')
    : (descriptions[0] ?? describeHours(DEFAULT_INTERVALS, text.hours));
}
