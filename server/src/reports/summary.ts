import {DateTime} from 'luxon';
import {hasSiteAccess} from '../authorization/siteAccess.js';
import {
  listAccessPoints,
  type Installation,
} from '../installation/definition.js';
import {REPORT_TYPES} from '../sharedRules/reportTypes.js';
import type {StoredReportJob} from './jobRepository.js';
import {TEXT_BY_LANGUAGE} from './text/index.js';

export type ReportSummaryField = {label: string; value: string};

/** What a file's first page and the mail say about a report, in the job's language. */
export type ReportSummary = {
  title: string;
  /** The door, the cardholder and the event types that limit the report. */
  scope: ReportSummaryField[];
  period: string;
  fields: ReportSummaryField[];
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
  const requestTime = DateTime.fromJSDate(job.createdAt, {
    zone: installation.timeZone,
  });
  const {door, cardholder, eventTypes} = job.scope;
  const {periodType, sources} = REPORT_TYPES[job.type];

  return {
    title: text.titles[job.type],
    scope: [
      door && {label: text.columns.door, value: door.name},
      cardholder && {label: text.columns.cardholder, value: cardholder.name},
      eventTypes && {
        label: text.summaryFields.eventTypes,
        value:
          eventTypes === 'alarms'
            ? text.allAlarms
            : eventTypes.map(type => text.eventTypes[type]).join(', '),
      },
    ].filter(field => field !== undefined),
    period,
    fields: [
      // A card report has the cardholders of all sites, which the requester's own sites would misstate.
      ...(sources.some(source => source === 'cards') && job.siteIds
        ? []
        : [
            {
              label: text.summaryFields.site,
              value: listSiteNames(installation, job).join(', '),
            },
          ]),
      {
        label:
          periodType === 'validity'
            ? text.summaryFields.validityPeriod
            : text.summaryFields.period,
        value: period,
      },
      {label: text.summaryFields.timeZone, value: installation.timeZone},
      {
        label: text.summaryFields.requester,
        value: job.frequency
          ? `${job.requesterName} (${text.frequencies[job.frequency]})`
          : job.requesterName,
      },
      {
        label: text.summaryFields.requestTime,
        value: requestTime.toFormat('yyyy-MM-dd HH:mm'),
      },
    ],
  };
}

/** Returns the site of the job's door, or all of the job's sites without one or when the site file no longer has it. */
function listSiteNames(
  installation: Installation,
  job: StoredReportJob,
): string[] {
  const accessPoint = listAccessPoints(installation).find(
    ({id}) => id === job.scope.door?.id,
  );
  return installation.sites
    .filter(({id}) =>
      accessPoint ? id === accessPoint.siteId : hasSiteAccess(job, id),
    )
    .map(({name}) => name);
}
