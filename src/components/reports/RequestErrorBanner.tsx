import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/apiError';
import type {ReportFormat} from '../../domain/reportForm';
import {getErrorText, type ErrorText} from '../../i18n/errorText';
import type {useRequestReport} from '../../queries/reports';
import {Banner} from '../common';

export function RequestErrorBanner({
  request,
}: {
  request: ReturnType<typeof useRequestReport>;
}) {
  const {t} = useTranslation();
  return (
    request.error &&
    request.variables && (
      <Banner
        tone="critical"
        {...getRequestErrorText(t, request.error, request.variables.format)}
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
