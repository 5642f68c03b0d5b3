import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  convertToReportParameters,
  listPermittedReportTypes,
  REPORT_FORMATS,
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
  SegmentedControl,
  useScrollToFirstError,
} from '../common';
import {ReportScopeField} from './ReportScopeField';
import {ReportTypePicker} from './ReportTypePicker';
import {RequestErrorBanner} from './RequestErrorBanner';
import type {ReportFormState} from './useReportForm';

const RANGE_HINT_KEYS = {
  validity: 'reports.cardRangeHint',
  access: 'reports.accessRangeHint',
  time: undefined,
} as const;

type Props = {form: ReportFormState; onQueued: (jobId: string) => void};

export function ReportForm({form, onQueued}: Props) {
  const {t} = useTranslation();
  const types = listPermittedReportTypes(useSession().permissions);
  const isOnline = useIsOnline();
  const {request} = form;
  const {control, getValues, trigger} = form.methods;
  const type = useController({control, name: 'type'});
  const scope = useController({control, name: 'scope'});
  const range = useController({control, name: 'range'});
  const format = useController({control, name: 'format'});
  const recipients = useController({control, name: 'recipients'});
  useScrollToFirstError(control);
  const rangeHintKey =
    RANGE_HINT_KEYS[REPORT_TYPES[type.field.value].periodType];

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
      <DateRangeField
        value={range.field.value}
        onChange={value => {
          range.field.onChange(value);
          trigger('range');
        }}
        error={getFieldErrorText(t, range.fieldState.error)}
        hint={rangeHintKey && t(rangeHintKey)}
      />
      <SegmentedControl
        label={t('reports.format')}
        options={REPORT_FORMATS.map(value => ({
          value,
          label: value.toUpperCase(),
        }))}
        value={format.field.value}
        onChange={format.field.onChange}
      />
      <RecipientField
        value={recipients.field.value}
        onChange={recipients.field.onChange}
        error={getFieldErrorText(t, recipients.fieldState.error)}
      />
      <RequestErrorBanner
        request={request}
        currentParameters={convertToReportParameters(getValues())}
      />
      <Button
        label={t('reports.send')}
        icon="send"
        isBusy={request.isPending}
        isDisabled={!isOnline}
        onPress={() => form.submitReport(onQueued)}
      />
    </>
  );
}
