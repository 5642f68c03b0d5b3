import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/apiError';
import {
  isSameReport,
  type ReportFormat,
  type ReportParameters,
  type ScheduleParameters,
} from '../../domain/reportForm';
import {getErrorText, type ErrorText} from '../../i18n/errorText';
import type {Formatter} from '../../i18n/formatter';
import {getHistoryStartText} from '../../i18n/historyText';
import {useFormatter} from '../../i18n/useFormatter';
import {Banner} from '../common';

type Props = {
  request: {
    error: Error | null;
    variables: ReportParameters | ScheduleParameters | undefined;
  };
  /** What the form would send now. A refusal of another report no longer applies, and is hidden. */
  currentParameters?: ReportParameters | ScheduleParameters;
};

export function RequestErrorBanner({
  request: {error, variables},
  currentParameters,
}: Props) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  if (!error || !variables) {
    return null;
  }
  const isOutdated =
    hasErrorCode(
      error,
      'PERIOD_BEFORE_HISTORY',
      'REPORT_TOO_LARGE',
      'UNKNOWN_CARD',
      'UNKNOWN_DOOR',
    ) && !isSameReport(variables, currentParameters ?? variables);
  return (
    !isOutdated && (
      <Banner
        tone="critical"
        {...getRequestErrorText(t, formatter, error, variables.format)}
      />
    )
  );
}

export function getRequestErrorText(
  t: TFunction,
  formatter: Formatter,
  error: unknown,
  format: ReportFormat,
): ErrorText {
  if (hasErrorCode(error, 'PERIOD_BEFORE_HISTORY')) {
    return getHistoryStartText(t, formatter, error);
  }
  if (hasErrorCode(error, 'REPORT_TOO_LARGE')) {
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
  if (hasErrorCode(error, 'TOO_MANY_REPORT_SCHEDULES')) {
    return t('reports.schedules.tooMany', {returnObjects: true});
  }
  return hasErrorCode(error, 'UNKNOWN_CARD', 'UNKNOWN_DOOR')
    ? t('reports.scope.unknown', {returnObjects: true})
    : getErrorText(t, error);
}
