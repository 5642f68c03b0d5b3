import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  convertToReportParameters,
  convertToScheduleParameters,
  listPermittedReportTypes,
} from '../../domain/reportForm';
import {REPORT_TYPES} from '../../generated/reportTypes';
import {getFieldErrorText} from '../../i18n/errorText';
import {useIsOnline} from '../../session/connectionHooks';
import {useSession} from '../../session/sessionScope';
import {
  Button,
  DateRangeField,
  EmptyState,
  FieldNote,
  RecipientField,
  useScrollToFirstError,
} from '../common';
import {FormatField} from './FormatField';
import {RepeatField} from './RepeatField';
import {ReportScopeField} from './ReportScopeField';
import {ReportTypePicker} from './ReportTypePicker';
import {RequestErrorBanner} from './RequestErrorBanner';
import type {ReportFormState, SubmittedRoute} from './useReportForm';

const RANGE_HINT_KEYS = {
  validity: 'reports.cardRangeHint',
  access: 'reports.accessRangeHint',
  time: undefined,
} as const;

type Props = {
  form: ReportFormState;
  onSubmitted: (route: SubmittedRoute) => void;
};

export function ReportForm({form, onSubmitted}: Props) {
  const {t} = useTranslation();
  const types = listPermittedReportTypes(useSession().permissions);
  const isOnline = useIsOnline();
  const {control, getValues, trigger} = form.methods;
  const type = useController({control, name: 'type'});
  const scope = useController({control, name: 'scope'});
  const frequency = useController({control, name: 'frequency'});
  const range = useController({control, name: 'range'});
  const format = useController({control, name: 'format'});
  const recipients = useController({control, name: 'recipients'});
  useScrollToFirstError(control);
  const rangeHintKey =
    RANGE_HINT_KEYS[REPORT_TYPES[type.field.value].periodType];
  const scheduleParameters = convertToScheduleParameters(getValues());
  const write = scheduleParameters ? form.scheduleCreation : form.request;

  if (types.length === 0) {
    return (
      <EmptyState
        icon="denied"
        tone="neutral"
        title={t('errors.notPermitted.title')}
        message={t('reports.noPermittedType')}
      />
    );
  }
  return (
    <>
      <ReportTypePicker
        types={types}
        value={type.field.value}
        onChange={type.field.onChange}
      />
      {(type.field.value === 'unusedCards' ||
        type.field.value === 'summary') && (
        <FieldNote hint={t(`reports.typeHints.${type.field.value}`)} />
      )}
      <ReportScopeField
        type={type.field.value}
        value={scope.field.value}
        onChange={scope.field.onChange}
      />
      <RepeatField
        value={frequency.field.value}
        onChange={frequency.field.onChange}
      />
      {!scheduleParameters && (
        <DateRangeField
          value={range.field.value}
          onChange={value => {
            range.field.onChange(value);
            trigger('range');
          }}
          error={getFieldErrorText(t, range.fieldState.error)}
          hint={rangeHintKey && t(rangeHintKey)}
        />
      )}
      <FormatField
        value={format.field.value}
        onChange={format.field.onChange}
      />
      <RecipientField
        value={recipients.field.value}
        onChange={recipients.field.onChange}
        error={getFieldErrorText(t, recipients.fieldState.error)}
      />
      <RequestErrorBanner
        request={write}
        currentParameters={
          scheduleParameters ?? convertToReportParameters(getValues())
        }
      />
      <Button
        label={t(
          scheduleParameters ? 'reports.schedules.save' : 'reports.send',
        )}
        icon={scheduleParameters ? 'schedule' : 'send'}
        isBusy={form.request.isPending || form.scheduleCreation.isPending}
        isDisabled={!isOnline}
        onPress={() => form.submitReport(onSubmitted)}
      />
    </>
  );
}
