import {useTranslation} from 'react-i18next';
import {addDaysToDate} from '../../domain/localTime';
import {
  getPeriod,
  REPORT_FREQUENCIES,
  RUN_TIME_OF_DAY,
  type ReportFrequency,
} from '../../generated/reportPeriods';
import {useFormatter} from '../../i18n/useFormatter';
import {Field, SegmentedControl} from '../common';

const OPTIONS = ['once', ...REPORT_FREQUENCIES] as const;

type Props = {
  /** Null sends the report once. */
  value: ReportFrequency | null;
  /** Set for an existing schedule, which cannot become a single report. */
  storedValue?: ReportFrequency;
  onChange: (value: ReportFrequency | null) => void;
};

export function RepeatField({value, storedValue, onChange}: Props) {
  const {t} = useTranslation();
  const {formatDateRange, formatShortDate, getLocalDate} = useFormatter();
  const label = t('reports.schedules.repeat');

  function describeRuns(frequency: ReportFrequency) {
    const rule = t(`reports.schedules.rules.${frequency}`, {
      time: RUN_TIME_OF_DAY,
    });
    const period = getPeriod(frequency, getLocalDate());
    const firstRun = t('reports.schedules.firstRun', {
      date: formatShortDate(addDaysToDate(period.to, 1)),
      period: formatDateRange(period),
    });
    return frequency === storedValue ? rule : `${rule} ${firstRun}`;
  }

  return (
    <Field label={label} hint={value ? describeRuns(value) : undefined}>
      <SegmentedControl
        label={label}
        options={(storedValue ? REPORT_FREQUENCIES : OPTIONS).map(option => ({
          value: option,
          label: t(`reports.schedules.options.${option}`),
        }))}
        value={value ?? 'once'}
        onChange={option => onChange(option === 'once' ? null : option)}
      />
    </Field>
  );
}
