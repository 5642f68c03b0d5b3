import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getLastDateAfterMove} from '../../domain/calendarForm';
import {MAX_DAY_COUNT_BY_KIND} from '../../generated/calendarRange';
import {useTextColumnStyle} from '../../hooks/useLayout';
import {useFormatter} from '../../i18n/useFormatter';
import {spacing} from '../../theme';
import {DateTimeField} from '../common';
import type {EntryForm} from './useEntryForm';

export function PeriodFields({
  form,
  isReadOnly,
}: {
  form: EntryForm;
  isReadOnly: boolean;
}) {
  const {t} = useTranslation();
  const {formatShortDate} = useFormatter();
  const {values, rangeProblem, setField} = form;
  const isClosed = values.kind === 'closed';
  const fieldProps = {isReadOnly, style: useTextColumnStyle()};
  const dateProps = {
    ...fieldProps,
    mode: 'date',
    formatValue: formatShortDate,
  } as const;
  const error = rangeProblem
    ? t(`calendar.errors.${rangeProblem}`, {
        dayCount: MAX_DAY_COUNT_BY_KIND[values.kind],
      })
    : undefined;

  const isTimeInvalid =
    !isClosed &&
    rangeProblem === 'endBeforeStart' &&
    values.firstDate === values.lastDate;

  const firstDateField = (
    <DateTimeField
      {...dateProps}
      label={t(
        isClosed ? 'calendar.fields.firstDay' : 'calendar.fields.startDay',
      )}
      value={values.firstDate}
      onChange={date => {
        setField('lastDate', getLastDateAfterMove(values, date));
        setField('firstDate', date);
      }}
    />
  );
  const lastDateField = (
    <DateTimeField
      {...dateProps}
      label={t(isClosed ? 'calendar.fields.lastDay' : 'calendar.fields.endDay')}
      value={values.lastDate}
      error={isTimeInvalid ? undefined : error}
      onChange={date => setField('lastDate', date)}
    />
  );
  const renderTimeField = (name: 'startTime' | 'endTime') => (
    <DateTimeField
      {...fieldProps}
      mode="time"
      label={t(`calendar.fields.${name}`)}
      value={values[name]}
      error={name === 'endTime' && isTimeInvalid ? error : undefined}
      onChange={time => setField(name, time)}
    />
  );

  return isClosed ? (
    <View style={styles.row}>
      {firstDateField}
      {lastDateField}
    </View>
  ) : (
    <>
      <View style={styles.row}>
        {firstDateField}
        {renderTimeField('startTime')}
      </View>
      <View style={styles.row}>
        {lastDateField}
        {renderTimeField('endTime')}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
