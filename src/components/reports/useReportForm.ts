import {yupResolver} from '@hookform/resolvers/yup';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {getPresetRange} from '../../domain/dateRange';
import {
  convertToReportParameters,
  getDefaultReportType,
  listPermittedReportTypes,
  reportFormSchema,
  type ReportFormValues,
  type ReportPreset,
} from '../../domain/reportForm';
import {useFormatter} from '../../i18n/useFormatter';
import {useRequestReport} from '../../queries/reports';
import {useSession} from '../../session/sessionScope';
import {useToastStore} from '../../stores';
import {useDraftForm} from '../editor';

export type ReportFormState = ReturnType<typeof useReportForm>;

/** `routeKey` separates the drafts of forms that are open in several areas. */
export function useReportForm(
  routeKey: string,
  {
    type,
    format,
    range,
    recipients,
    accessPointId,
    cardholder,
    eventTypes,
  }: ReportPreset = {},
) {
  const {t} = useTranslation();
  const {formatDate, getLocalDate} = useFormatter();
  const showToast = useToastStore(state => state.showToast);
  const permittedTypes = listPermittedReportTypes(useSession().permissions);
  const request = useRequestReport(routeKey);
  const form = useDraftForm<ReportFormValues>({
    name: `report:${routeKey}`,
    resolver: yupResolver(reportFormSchema),
    initialBase: {
      values: {
        type: type ?? getDefaultReportType(permittedTypes),
        scope: {accessPointId, cardholder, eventTypes},
        format: format ?? 'pdf',
        range: range ?? getPresetRange('last7Days', getLocalDate()),
        recipients: {addresses: recipients ?? [], text: ''},
      },
    },
  });
  const {methods} = form;

  function submitReport(onQueued: (jobId: string) => void) {
    return methods.handleSubmit(values => {
      const parameters = convertToReportParameters(values);
      Keyboard.dismiss();
      methods.setValue('recipients', {
        addresses: parameters.recipients,
        text: '',
      });
      request.mutate(parameters, {
        onSuccess(job) {
          form.resetForm({values: {...methods.getValues()}});
          onQueued(job.id);
          if (job.from > parameters.from) {
            showToast(
              t('reports.queuedInPart', {date: formatDate(job.from)}),
              'warning',
            );
          }
        },
      });
    })();
  }

  return {...form, request, submitReport};
}
