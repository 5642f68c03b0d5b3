import type {TFunction} from 'i18next';
import {hasErrorCode} from '../../api/apiError';
import type {ReportJob} from '../../api/reports';
import type {ReportFormat} from '../../domain/reportForm';
import {getErrorText, type ErrorText} from '../../i18n/errorText';
import type {IconName} from '../icons';

export function getFormatIcon(format: ReportFormat): IconName {
  return format === 'pdf' ? 'file' : 'table';
}

export function getRequestErrorText(
  t: TFunction,
  error: unknown,
  format: ReportFormat | undefined,
): ErrorText {
  if (!hasErrorCode(error, 'REPORT_TOO_LARGE')) {
    return getErrorText(t, error);
  }
  return {
    title: t('reports.tooLarge.title', {
      maxRowCount: error.problem?.maxRowCount,
    }),
    message: t(
      format === 'pdf'
        ? 'reports.tooLarge.pdfMessage'
        : 'reports.tooLarge.message',
    ),
  };
}

export function getFailureText(
  t: TFunction,
  {error, recipients, refusedRecipients}: ReportJob,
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

export function formatFileSize(t: TFunction, byteCount: number): string {
  return byteCount < 1e6
    ? t('reports.job.kilobytes', {size: Math.ceil(byteCount / 1e3)})
    : t('reports.job.megabytes', {size: Math.round(byteCount / 1e5) / 10});
}
