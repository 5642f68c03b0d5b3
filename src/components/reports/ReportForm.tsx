import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {
  convertToReportParameters,
  isCardReport,
  REPORT_FORMATS,
  type ReportType,
} from '../../domain/reportForm';
import {useIsWideLayout} from '../../hooks/useLayout';
import {getFieldErrorText} from '../../i18n/errorText';
import {useRequestReport} from '../../queries/reports';
import {useIsOnline} from '../../realtime/hooks';
import {useToastStore} from '../../stores';
import {
  Banner,
  Button,
  DateRangeField,
  Section,
  SegmentedControl,
} from '../common';
import {RecipientField} from './RecipientField';
import {getRequestErrorText} from './presentation';
import {ReportTypePicker} from './ReportTypePicker';
import type {ReportFormState} from './useReportForm';

type Props = {form: ReportFormState; types: ReportType[]};

export function ReportForm({form, types}: Props) {
  const {t} = useTranslation();
  const isWide = useIsWideLayout();
  const isOnline = useIsOnline();
  const showToast = useToastStore(state => state.showToast);
  const request = useRequestReport();
  const {control} = form;
  const type = useController({control, name: 'type'});
  const range = useController({control, name: 'range'});
  const format = useController({control, name: 'format'});
  const recipients = useController({control, name: 'recipients'});

  const submitForm = form.handleSubmit(values => {
    const parameters = convertToReportParameters(values);
    Keyboard.dismiss();
    recipients.field.onChange({addresses: parameters.recipients, text: ''});
    request.mutate(parameters, {
      onSuccess() {
        form.reset(form.getValues());
        showToast(t('reports.queued'));
      },
    });
  });

  const typePicker = (
    <ReportTypePicker
      types={types}
      value={type.field.value}
      onChange={type.field.onChange}
    />
  );

  return (
    <>
      {isWide ? (
        <Section title={t('reports.newReport')}>{typePicker}</Section>
      ) : (
        typePicker
      )}
      <DateRangeField
        value={range.field.value}
        onChange={value => {
          range.field.onChange(value);
          form.trigger('range');
        }}
        error={getFieldErrorText(t, range.fieldState.error)}
        hint={
          isCardReport(type.field.value)
            ? t('reports.cardRangeHint')
            : undefined
        }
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
      {request.error && (
        <Banner
          tone="critical"
          {...getRequestErrorText(t, request.error, request.variables?.format)}
        />
      )}
      <Button
        label={t('reports.send')}
        icon="send"
        isBusy={request.isPending}
        isDisabled={!isOnline}
        onPress={submitForm}
      />
    </>
  );
}
