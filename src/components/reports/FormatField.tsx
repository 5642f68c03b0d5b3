import {useTranslation} from 'react-i18next';
import {REPORT_FORMATS, type ReportFormat} from '../../domain/reportForm';
import {Field, SegmentedControl} from '../common';

type Props = {value: ReportFormat; onChange: (value: ReportFormat) => void};

export function FormatField(controlProps: Props) {
  const {t} = useTranslation();
  const label = t('reports.format');
  return (
    <Field label={label}>
      <SegmentedControl
        {...controlProps}
        label={label}
        options={REPORT_FORMATS.map(value => ({
          value,
          label: value.toUpperCase(),
        }))}
      />
    </Field>
  );
}
