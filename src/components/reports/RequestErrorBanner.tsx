import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/apiError';
import {
  isSameReport,
  type ReportFormat,
  type ReportParameters,
} from '../../domain/reportForm';
import {getErrorText, type ErrorText} from '../../i18n/errorText';
import {Banner} from '../common';

type Props = {
  request: {error: Error | null; variables: ReportParameters | undefined};
  /** What the form would send now. A refusal of another report no longer applies, and is hidden. */
  currentParameters?: ReportParameters;
};

export function RequestErrorBanner({
  request: {error, variables},
  currentParameters,
}: Props) {
  const {t} = useTranslation();
  if (!error || !variables) {
    return null;
  }
  const isOutdated =
    hasErrorCode(error, 'REPORT_TOO_LARGE', 'UNKNOWN_CARD', 'UNKNOWN_DOOR') &&
    !isSameReport(variables, currentParameters ?? variables);
  return (
    !isOutdated && (
      <Banner
        tone="critical"
        {...getRequestErrorText(t, error, variables.format)}
      />
    )
  );
}

function getRequestErrorText(
  t: TFunction,
  error: unknown,
  format: ReportFormat,
): ErrorText {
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
  return hasErrorCode(error, 'UNKNOWN_CARD', 'UNKNOWN_DOOR')
    ? t('reports.scope.unknown', {returnObjects: true})
    : getErrorText(t, error);
}
