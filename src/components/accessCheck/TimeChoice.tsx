import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  convertFromLocalDateTime,
  type LocalDateTime,
} from '../../domain/localTime';
import {useIsLargeText} from '../../hooks/useLayout';
import {useServerTime} from '../../hooks/useServerTime';
import {useFormatter} from '../../i18n/useFormatter';
import {useSession} from '../../session/sessionScope';
import {colors, spacing} from '../../theme';
import {joinDetails} from '../../utils/text';
import {AppText, DateTimeField, Section, TextButton} from '../common';

type Props = {
  /** Undefined means now. */
  time: string | undefined;
  onChange: (time: string | undefined) => void;
};

export function TimeChoice({time, onChange}: Props) {
  const {t} = useTranslation();
  const {timeZone} = useSession();
  const {dateLocale, getLocalDate, formatTime} = useFormatter();
  const now = useServerTime();
  const clock = {
    date: getLocalDate(time ?? now),
    time: formatTime(time ?? now),
  };
  const weekday = format(parseISO(clock.date), 'EEEE', {locale: dateLocale});
  const isLargeText = useIsLargeText();
  const changeClock = (change: Partial<LocalDateTime>) =>
    onChange(
      convertFromLocalDateTime({...clock, ...change}, timeZone).toISOString(),
    );

  return (
    <Section
      title={joinDetails(
        time === undefined && t('accessCheck.currentTime'),
        weekday,
      )}
      action={
        time !== undefined && (
          <TextButton
            label={t('accessCheck.useCurrentTime')}
            onPress={() => onChange(undefined)}
          />
        )
      }
    >
      <View style={[styles.fields, !isLargeText && styles.row]}>
        <DateTimeField
          mode="date"
          label={t('accessCheck.date')}
          value={clock.date}
          onChange={date => changeClock({date})}
          style={!isLargeText && styles.date}
        />
        <DateTimeField
          mode="time"
          label={t('accessCheck.time')}
          value={clock.time}
          onChange={value => changeClock({time: value})}
          style={!isLargeText && styles.time}
        />
      </View>
      <AppText
        variant="secondary"
        color={colors.foregroundTertiary}
        style={styles.note}
      >
        {t('accessCheck.note')}
      </AppText>
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: {gap: 10},
  row: {flexDirection: 'row'},
  date: {flex: 3},
  time: {flex: 2},
  note: {paddingTop: spacing.sm},
});
