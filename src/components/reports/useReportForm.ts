import {yupResolver} from '@hookform/resolvers/yup';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {getPresetRange} from '../../domain/dateRange';
import {
  reportFormSchema,
  type ReportFormValues,
  type ReportType,
} from '../../domain/reportForm';
import {useKeptDraft, useOpenDraft} from '../../hooks/useDraft';
import {useFormatter} from '../../i18n/useFormatter';

export type ReportFormState = UseFormReturn<ReportFormValues>;

export function useReportForm(defaultType: ReportType): ReportFormState {
  const {getSiteDate} = useFormatter();
  const keptValues = useKeptDraft('reportForm');
  const form = useForm<ReportFormValues>({
    resolver: yupResolver(reportFormSchema),
    defaultValues: keptValues ?? {
      type: defaultType,
      format: 'pdf',
      range: getPresetRange('last7Days', getSiteDate()),
      recipients: {addresses: [], text: ''},
    },
  });
  const values = form.watch();
  useOpenDraft('reportForm', form.formState.isDirty ? values : undefined);
  return form;
}
