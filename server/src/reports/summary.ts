import {DateTime} from 'luxon';
import type {SiteDefinition} from '../site/definition.js';
import type {StoredReportJob} from './jobRepository.js';
import {TEXT_BY_LANGUAGE} from './text/index.js';

/** What a file's first page and the mail say about a report, in the job's language. */
export type ReportSummary = {
  title: string;
  period: string;
  facts: {label: string; value: string}[];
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

  return {
    title: text.titles[job.type],
    period,
    facts: [
      {
        label: text.facts.site,
        value: site.sites.map(({name}) => name).join(', '),
      },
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
