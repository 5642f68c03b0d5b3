import {yupResolver} from '@hookform/resolvers/yup';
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
  const {getLocalDate} = useFormatter();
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
        },
      });
    })();
  }

  return {...form, request, submitReport};
}
