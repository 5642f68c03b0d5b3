import {yupResolver} from '@hookform/resolvers/yup';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ReportSchedule} from '../../api/reportSchedules';
import {mergeFields} from '../../domain/formValues';
import {mergeRecipients} from '../../domain/recipients';
import {
  scheduleFormSchema,
  type ScheduleFormValues,
} from '../../domain/reportForm';
import {useEditorExit} from '../../hooks/useEditorExit';
import {getFieldErrorText} from '../../i18n/errorText';
import {useFormatter} from '../../i18n/useFormatter';
import {useSaveReportSchedule} from '../../queries/reportSchedules';
import {useToastStore} from '../../stores';
import {
  DetailRow,
  RecipientField,
  RowGroup,
  useScrollToFirstError,
} from '../common';
import {
  ConflictSheet,
  EditorFooter,
  EditorScreen,
  SaveButton,
  useRevisionedForm,
  type FormModel,
} from '../editor';
import {FormatField} from './FormatField';
import {RepeatField} from './RepeatField';
import {RecipientRow} from './ReportDetailRows';
import {getRequestErrorText} from './RequestErrorBanner';

const SCHEDULE_FORM_MODEL: FormModel<ReportSchedule, ScheduleFormValues> = {
  kind: 'reportSchedule',
  resolver: yupResolver(scheduleFormSchema),
  getValues: schedule => ({
    frequency: schedule?.frequency ?? 'daily',
    format: schedule?.format ?? 'pdf',
    recipients: {addresses: schedule?.recipients ?? [], text: ''},
  }),
  getName: ({type}) => type,
  mergeValues: (base, edited, latest) => ({
    ...mergeFields(base, edited, latest),
    recipients: mergeRecipients(
      base.recipients,
      edited.recipients,
      latest.recipients,
    ),
  }),
};

type Props = {schedule: ReportSchedule; isDeleted: boolean};

export function ScheduleEditor({schedule, isDeleted}: Props) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const showToast = useToastStore(state => state.showToast);
  const {isClosing, closeEditor} = useEditorExit();
  const form = useRevisionedForm({
    model: SCHEDULE_FORM_MODEL,
    record: schedule,
    write: useSaveReportSchedule(schedule),
  });
  const {control, setValue} = form.methods;
  const recipients = useController({control, name: 'recipients'});
  useScrollToFirstError(control);
  const {frequency, format} = form.values;

  function handleSaved() {
    showToast(t('reports.schedules.saved'));
    closeEditor();
  }

  return (
    <EditorScreen
      form={form}
      title={t(`reports.types.${schedule.type}`)}
      canEdit={!isDeleted}
      isDeleted={isDeleted}
      isClosing={isClosing}
      footer={
        <EditorFooter
          form={form}
          conflictTitle={t('reports.schedules.conflict.title')}
          errorText={getRequestErrorText(t, formatter, form.saveError, format)}
        >
          <SaveButton
            form={form}
            label={t('reports.schedules.save')}
            onSaved={handleSaved}
          />
        </EditorFooter>
      }
      sheets={
        <ConflictSheet
          form={form}
          {...t('reports.schedules.conflict', {returnObjects: true})}
        >
          <RowGroup>
            <DetailRow
              label={t('reports.schedules.repeat')}
              value={t(`reports.frequencies.${schedule.frequency}`)}
            />
            <DetailRow
              label={t('reports.format')}
              value={schedule.format.toUpperCase()}
            />
            <RecipientRow
              recipients={schedule.recipients}
              refusedRecipients={[]}
            />
          </RowGroup>
        </ConflictSheet>
      }
    >
      <RepeatField
        value={frequency}
        storedValue={schedule.frequency}
        onChange={value => value && setValue('frequency', value)}
      />
      <FormatField
        value={format}
        onChange={value => setValue('format', value)}
      />
      <RecipientField
        value={recipients.field.value}
        onChange={recipients.field.onChange}
        error={getFieldErrorText(t, recipients.fieldState.error)}
      />
    </EditorScreen>
  );
}
