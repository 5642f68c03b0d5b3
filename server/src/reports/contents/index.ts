import type {ReportType} from '../schemas.js';
import {auditTrail} from './auditTrail.js';
import {accessLevelMembers, cardList} from './cardReports.js';
import type {ReportContent} from './content.js';
import {doorAccess} from './doorAccess.js';
import {alarmHistory, doorEvents} from './eventReports.js';
import {unusedCards} from './unusedCards.js';

/** The types whose rows come from one query. `summary` is in `../activity/`. */
export type TableReportType = Exclude<ReportType, 'summary'>;

const contents = {
  cardList,
  accessLevelMembers,
  doorEvents,
  doorAccess,
  alarmHistory,
  auditTrail,
  unusedCards,
};

export type RowOf<Type extends TableReportType> =
  (typeof contents)[Type] extends ReportContent<infer Row> ? Row : never;

export const CONTENT_BY_REPORT_TYPE: {
  [Type in TableReportType]: ReportContent<RowOf<Type>>;
} = contents;
