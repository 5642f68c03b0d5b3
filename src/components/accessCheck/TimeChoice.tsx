import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {convertFromSiteClock, type SiteClock} from '../../domain/siteTime';
import {useServerTime} from '../../hooks/useServerTime';
import {useFormatter} from '../../i18n/useFormatter';
import {useSession} from '../../session/sessionScope';
import {colors, spacing} from '../../theme';
import {AppText, DateTimeField, Section, TextButton} from '../common';

type Props = {
  /** Undefined means now. */
  time: string | undefined;
  onChange: (time: string | undefined) => void;
};

export function TimeChoice({time, onChange}: Props) {
  const {t} = useTranslation();
  const {timeZone} = useSession();
  const {getSiteDate, formatTime} = useFormatter();
  const now = useServerTime();
  const clock = {date: getSiteDate(time ?? now), time: formatTime(time ?? now)};
  const changeClock = (change: Partial<SiteClock>) =>
    onChange(
      convertFromSiteClock({...clock, ...change}, timeZone).toISOString(),
    );

  return (
    <Section
      title={t(time ? 'accessCheck.chosenTime' : 'accessCheck.currentTime')}
      action={
        time !== undefined && (
          <TextButton
            label={t('accessCheck.useCurrentTime')}
            onPress={() => onChange(undefined)}
          />
        )
      }
    >
      <View style={styles.fields}>
        <DateTimeField
          mode="date"
          label={t('accessCheck.date')}
          value={clock.date}
          onChange={date => changeClock({date})}
          style={styles.date}
        />
        <DateTimeField
          mode="time"
          label={t('accessCheck.time')}
          value={clock.time}
          onChange={value => changeClock({time: value})}
          style={styles.time}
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
  fields: {flexDirection: 'row', gap: 10},
  date: {flex: 3},
  time: {flex: 2},
  note: {paddingTop: spacing.sm},
});
