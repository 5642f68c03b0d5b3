import {yupResolver} from '@hookform/resolvers/yup';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {getPresetRange} from '../../domain/dateRange';
import {
  convertToReportParameters,
  convertToScheduleParameters,
  getDefaultReportType,
  listPermittedReportTypes,
  reportFormSchema,
  type ReportFormValues,
  type ReportPreset,
} from '../../domain/reportForm';
import {useFormatter} from '../../i18n/useFormatter';
import {useRequestReport} from '../../queries/reports';
import {useCreateReportSchedule} from '../../queries/reportSchedules';
import {useSession} from '../../session/sessionScope';
import {useToastStore} from '../../stores';
import {useDraftForm} from '../editor';

/** The screen of the job or the schedule that the form created. */
export type SubmittedRoute =
  | {name: 'ReportJob'; params: {jobId: string}}
  | {name: 'ReportSchedule'; params: {scheduleId: string}};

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
  const scheduleCreation = useCreateReportSchedule(routeKey);
  const form = useDraftForm<ReportFormValues>({
    name: `report:${routeKey}`,
    resolver: yupResolver(reportFormSchema),
    initialBase: {
      values: {
        type: type ?? getDefaultReportType(permittedTypes),
        scope: {accessPointId, cardholder, eventTypes},
        format: format ?? 'pdf',
        frequency: null,
        range: range ?? getPresetRange('last7Days', getLocalDate()),
        recipients: {addresses: recipients ?? [], text: ''},
      },
    },
  });
  const {methods} = form;

  function submitReport(onSubmitted: (route: SubmittedRoute) => void) {
    return methods.handleSubmit(values => {
      const parameters = convertToReportParameters(values);
      Keyboard.dismiss();
      methods.setValue('recipients', {
        addresses: parameters.recipients,
        text: '',
      });
      const finishSubmission = (route: SubmittedRoute) => {
        // Back to "Once", so that a second press cannot create the same schedule again.
        form.resetForm({values: {...methods.getValues(), frequency: null}});
        onSubmitted(route);
      };
      const scheduleParameters = convertToScheduleParameters(values);
      if (scheduleParameters) {
        scheduleCreation.mutate(scheduleParameters, {
          onSuccess: ({id}) =>
            finishSubmission({
              name: 'ReportSchedule',
              params: {scheduleId: id},
            }),
        });
      } else {
        request.mutate(parameters, {
          onSuccess(job) {
            finishSubmission({name: 'ReportJob', params: {jobId: job.id}});
            if (job.from > parameters.from) {
              showToast(
                t('reports.queuedInPart', {date: formatDate(job.from)}),
                'warning',
              );
            }
          },
        });
      }
    })();
  }

  return {...form, request, scheduleCreation, submitReport};
}
