import {DateTime} from 'luxon';
import {listAccessPoints, type SiteDefinition} from '../site/definition.js';
import type {StoredReportJob} from './jobRepository.js';
import {TEXT_BY_LANGUAGE} from './text/index.js';

export type ReportFact = {label: string; value: string};

/** What a file's first page and the mail say about a report, in the job's language. */
export type ReportSummary = {
  title: string;
  /** The door and the cardholder that limit the report. */
  scope: ReportFact[];
  period: string;
  facts: ReportFact[];
};

export function summarizeReport(
  job: StoredReportJob,
  site: SiteDefinition,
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
  const requestTime = DateTime.fromJSDate(job.createdAt, {zone: site.timeZone});
  const {door, cardholder} = job.scope;

  return {
    title: text.titles[job.type],
    scope: [
      door && {label: text.columns.door, value: door.name},
      cardholder && {label: text.columns.cardholder, value: cardholder.name},
    ].filter(fact => fact !== undefined),
    period,
    facts: [
      {label: text.facts.site, value: listSiteNames(site, door?.id).join(', ')},
      {
        label: isCardReport ? text.facts.validityPeriod : text.facts.period,
        value: period,
      },
      {label: text.facts.timeZone, value: site.timeZone},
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
  site: SiteDefinition,
  doorId: string | undefined,
): string[] {
  const door = listAccessPoints(site).find(({id}) => id === doorId);
  return site.sites
    .filter(({id}) => !door || id === door.siteId)
    .map(({name}) => name);
}
