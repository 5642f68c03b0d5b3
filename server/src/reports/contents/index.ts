import type {ReportType} from '../schemas.js';
import {auditTrail} from './auditTrail.js';
import {accessLevelMembers, cardList} from './cardReports.js';
import type {ReportContent} from './content.js';
import {alarmHistory, doorEvents} from './eventReports.js';

const contents = {
  cardList,
  accessLevelMembers,
  doorEvents,
  alarmHistory,
  auditTrail,
};

export type RowOf<Type extends ReportType> =
  (typeof contents)[Type] extends ReportContent<infer Row> ? Row : never;

export const CONTENT_BY_REPORT_TYPE: {
  [Type in ReportType]: ReportContent<RowOf<Type>>;
} = contents;
