import type {Writable} from 'node:stream';
import type {ReportRange} from '../rowRepository.js';
import type {ReportFormat, ReportLanguage, ReportType} from '../schemas.js';
import type {ReportSummary} from '../summary.js';
import type {ReportText} from '../text/index.js';

/** The message from the server to the render process. */
export type RenderTask = {
  databaseUrl: string;
  type: ReportType;
  format: ReportFormat;
  language: ReportLanguage;
  range: ReportRange;
  summary: ReportSummary;
};

/** The reply, sent after the whole file has been written to stdout. */
export type RenderResult = {rowCount: number};

export type ReportColumn = {
  header: string;
  /** A date cell is `YYYY-MM-DD`, and a dateTime cell `YYYY-MM-DD HH:mm:ss`, at the site. */
  valueType: 'text' | 'date' | 'dateTime';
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
