import type {TFunction} from 'i18next';
import type {ReportJob} from '../../api/reports';
import type {ReportFormat, ScopeInput} from '../../domain/reportForm';
import type {ErrorText} from '../../i18n/errorText';
import type {Tone} from '../../theme';
import {joinDetails} from '../../utils/text';
import type {IconName} from '../icons';

export const APPEARANCE_BY_STATUS: Record<
  ReportJob['status'],
  {icon: IconName; tone: Tone}
> = {
  queued: {icon: 'clock', tone: 'neutral'},
  running: {icon: 'send', tone: 'open'},
  sent: {icon: 'checkCircle', tone: 'secure'},
  failed: {icon: 'alert', tone: 'critical'},
};

export function getFormatIcon(format: ReportFormat): IconName {
  return format === 'pdf' ? 'file' : 'table';
}

export function describeEventTypes(
  t: TFunction,
  eventTypes: ScopeInput['eventTypes'],
): string | undefined {
  return eventTypes === 'alarms'
    ? t('events.filters.allAlarms')
    : eventTypes?.map(type => t(`events.types.${type}`)).join(', ');
}

export function describeScope(t: TFunction, scope: ReportJob['scope']): string {
  return joinDetails(
    scope?.door?.name,
    scope?.cardholder?.name,
    describeEventTypes(t, scope?.eventTypes),
  );
}

export function getFailureText(
  t: TFunction,
  {
    error,
    recipients,
    refusedRecipients,
  }: Pick<ReportJob, 'error' | 'recipients' | 'refusedRecipients'>,
): ErrorText | undefined {
  const isPartlyDelivered =
    refusedRecipients.length > 0 &&
    refusedRecipients.length < recipients.length;
  return (
    error &&
    t(`reports.failures.${isPartlyDelivered ? 'partlyDelivered' : error}`, {
      returnObjects: true,
    })
  );
}

export function describeStatus(t: TFunction, job: ReportJob): string {
  const failure = getFailureText(t, job);
  if (failure) {
    return `${failure.title}.\n${failure.message}`;
  }
  return job.status === 'sent'
    ? t('reports.job.sentTo', {count: job.recipients.length})
    : t('reports.job.inProgress');
}

export function formatFileSize(t: TFunction, byteCount: number): string {
  return byteCount < 1e6
    ? t('reports.job.kilobytes', {size: Math.ceil(byteCount / 1e3)})
    : t('reports.job.megabytes', {size: Math.round(byteCount / 1e5) / 10});
}
