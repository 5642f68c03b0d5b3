import {Readable, type Writable} from 'node:stream';
import type {ClientBase} from 'pg';
import type {RenderTask} from '../rendering/reportDocument.js';
import {WRITER_LOADERS} from '../rendering/writers.js';
import {TEXT_BY_LANGUAGE, type ReportText} from '../text/index.js';
import {readActivityFigures} from './figures.js';
import {createActivityTable} from './table.js';
import {DEFAULT_WORKING_HOURS, type SiteHours} from './workingHours.js';

/** Writes the `summary` report, and resolves with the row count of its table. */
export async function writeActivityReport(
  client: ClientBase,
  {filter, format, language, summary, siteHours, time}: RenderTask,
  output: Writable,
): Promise<number> {
  const text = TEXT_BY_LANGUAGE[language];
  const figures = await readActivityFigures(
    client,
    filter,
    siteHours,
    new Date(time),
  );
  const {columns, rows} = createActivityTable(figures, text);
  const hoursField = {
    label: text.activity.workingHours,
    value: describeWorkingHours(siteHours, text),
  };
  const document = {
    summary: {...summary, fields: [...summary.fields, hoursField]},
    text,
    timeZone: filter.timeZone,
    columns,
    rowBatches: Readable.from([rows]),
  };
  if (format === 'pdf') {
    const {writeActivityPage} = await import('./pageWriter.js');
    await writeActivityPage(document, figures, output);
  } else {
    const writeReport = await WRITER_LOADERS[format]();
    await writeReport(document, output);
  }
  return rows.length;
}

/** Names the sites only when their working hours differ. */
function describeWorkingHours(
  siteHours: SiteHours[],
  text: ReportText,
): string {
  const {start, end} = DEFAULT_WORKING_HOURS;
  const defaultName = `${text.activity.mondayToFriday} ${start}–${end}`;
  const names = siteHours.map(({schedule}) => schedule?.name ?? defaultName);
  return new Set(names).size > 1
    ? siteHours
        .map(({siteName}, index) => `${siteName}: ${names[index]}`)
        .join(', ')
    : (names[0] ?? defaultName);
}
