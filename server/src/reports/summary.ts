import {DateTime} from 'luxon';
import {
  listAccessPoints,
  type Installation,
} from '../installation/definition.js';
import type {StoredReportJob} from './jobRepository.js';
import {TEXT_BY_LANGUAGE} from './text/index.js';

export type ReportSummaryField = {label: string; value: string};

/** What a file's first page and the mail say about a report, in the job's language. */
export type ReportSummary = {
  title: string;
  /** The door and the cardholder that limit the report. */
  scope: ReportSummaryField[];
  period: string;
  facts: ReportSummaryField[];
};

export function summarizeReport(
  job: StoredReportJob,
  installation: Installation,
): ReportSummary {
  const text = TEXT_BY_LANGUAGE[job.language];
  const formatDate = (date: string) =>
    DateTime.fromISO(date, {locale: text.locale}).toLocaleString(
      DateTime.DATE_FULL,
    );
  const period =
    job.from === job.to
      ? formatDate(job.from)
      : `${formatDate(job.from)} – ${formatDate(job.to)}`;
  const isCardReport =
    job.type === 'cardList' || job.type === 'accessLevelMembers';
  const requestTime = DateTime.fromJSDate(job.createdAt, {
    zone: installation.timeZone,
  });
  const {door, cardholder} = job.scope;

  return {
    title: text.titles[job.type],
    scope: [
      door && {label: text.columns.door, value: door.name},
      cardholder && {label: text.columns.cardholder, value: cardholder.name},
    ].filter(fact => fact !== undefined),
    period,
    facts: [
      {
        label: text.facts.site,
        value: listSiteNames(installation, door?.id).join(', '),
      },
      {
        label: isCardReport ? text.facts.validityPeriod : text.facts.period,
        value: period,
      },
      {label: text.facts.timeZone, value: installation.timeZone},
      {label: text.facts.requester, value: job.requesterName},
      {
        label: text.facts.requestTime,
        value: requestTime.toFormat('yyyy-MM-dd HH:mm'),
      },
    ],
  };
}

/** Returns the site of `doorId`, or all sites without one or when the door has left the definition. */
function listSiteNames(
  installation: Installation,
  doorId: string | undefined,
): string[] {
  const door = listAccessPoints(installation).find(({id}) => id === doorId);
  return installation.sites
    .filter(({id}) => !door || id === door.siteId)
    .map(({name}) => name);
}
