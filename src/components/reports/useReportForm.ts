import {yupResolver} from '@hookform/resolvers/yup';
import {useEffect} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {getPresetRange} from '../../domain/dateRange';
import {
  getDefaultReportType,
  listPermittedReportTypes,
  reportFormSchema,
  type ReportFormValues,
  type ReportPreset,
} from '../../domain/reportForm';
import {useRestoredDraft, useOpenDraft} from '../../hooks/useDraft';
import {useFormatter} from '../../i18n/useFormatter';
import {useSession} from '../../session/sessionScope';

export type ReportFormState = UseFormReturn<ReportFormValues>;

/** `routeKey` separates the drafts of forms that are open in several areas. */
export function useReportForm(
  routeKey: string,
  {type, format, range, recipients, doorId, cardholder}: ReportPreset = {},
): ReportFormState {
  const {getSiteDate} = useFormatter();
  const permittedTypes = listPermittedReportTypes(useSession().permissions);
  const restoredValues = useRestoredDraft(`report:${routeKey}`);
  const form = useForm<ReportFormValues>({
    resolver: yupResolver(reportFormSchema),
    defaultValues: {
      type: type ?? getDefaultReportType(permittedTypes),
      scope: {doorId, cardholder},
      format: format ?? 'pdf',
      range: range ?? getPresetRange('last7Days', getSiteDate()),
      recipients: {addresses: recipients ?? [], text: ''},
    },
  });
  // Not as default values, so that the restored input still counts as unsaved.
  useEffect(() => {
    if (restoredValues) {
      form.reset(restoredValues, {keepDefaultValues: true});
    }
  }, [form, restoredValues]);
  const values = form.watch();
  useOpenDraft(
    `report:${routeKey}`,
    form.formState.isDirty ? values : undefined,
  );
  return form;
}
