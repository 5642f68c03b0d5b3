import type {LocalTime} from '../../common/localTime.js';
import type {Writable} from 'node:stream';
import type {SiteHours} from '../activity/workingHours.js';
import type {RowFilter} from '../rowRepository.js';
import type {ReportFormat, ReportLanguage, ReportType} from '../schemas.js';
import type {ReportSummary} from '../summary.js';
import type {ReportText} from '../text/index.js';

/** The render process writes the file here. stdout cannot be ended, which the writers wait for. */
export const OUTPUT_FILE_DESCRIPTOR = 3;

/** The message from the server to the render process. */
export type RenderTask = {
  databaseUrl: string;
  type: ReportType;
  format: ReportFormat;
  language: ReportLanguage;
  filter: RowFilter;
  /** The current date in local time, which decides whether a card has expired. */
  localTime: LocalTime;
  /** The current time in epoch milliseconds, at which an ongoing outage ends. */
  time: number;
  siteHours: SiteHours[];
  summary: ReportSummary;
};

/** The message for a document whose rows the server has read itself. */
export type DocumentTask = Pick<RenderTask, 'format' | 'language'> & {
  document: Pick<ReportDocument, 'summary' | 'timeZone' | 'columns'> & {
    rows: ReportRow[];
  };
};

/** The reply, sent after the whole file has been written or rendering has failed. */
export type RenderResult = {rowCount: number} | {errorText: string};

export type ReportColumn = {
  header: string;
  /** A date cell is `YYYY-MM-DD` with an optional ` HH:mm`, and a dateTime cell `YYYY-MM-DD HH:mm:ss` with an optional `±HH:mm`, in local time. */
  valueType: 'text' | 'number' | 'date' | 'dateTime';
};

export type ReportRow = (string | null)[];

/** A report's content, independent of the file format. */
export type ReportDocument = {
  summary: ReportSummary;
  text: ReportText;
  timeZone: string;
  columns: ReportColumn[];
  rowBatches: AsyncIterable<ReportRow[]>;
};

/** Resolves when `output` has received the whole file. */
export type ReportWriter = (
  document: ReportDocument,
  output: Writable,
) => Promise<void>;
