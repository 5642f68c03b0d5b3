import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CalendarEntry} from '../../api/calendar';
import {ENTRY_KINDS, listEntriesInRange} from '../../domain/calendar';
import {useFormatter} from '../../i18n/useFormatter';
import {useSession} from '../../session/sessionScope';
import {colors, radii, sizes, spacing, toneColors} from '../../theme';
import {AppText, IconButton, Panel, Touchable} from '../common';
import {addMonths, listMonthWeeks} from './monthModel';
import {APPEARANCE_BY_ENTRY_KIND} from './presentation';

const MAX_DAY_FONT_SCALE = 1.4;

type Props = {
  /** YYYY-MM */
  month: string;
  selectedDate: string | undefined;
  entries: CalendarEntry[];
  onChangeMonth: (month: string) => void;
  onSelectDate: (date: string) => void;
};

export function MonthGrid({
  month,
  selectedDate,
  entries,
  onChangeMonth,
  onSelectDate,
}: Props) {
  const {t} = useTranslation();
  const {timeZone} = useSession();
  const {dateLocale, formatDatePattern} = useFormatter();
  const weeks = listMonthWeeks(month, dateLocale.options?.weekStartsOn ?? 1);
  const monthEntries = listEntriesInRange(
    entries,
    {from: `${month}-01`, to: `${month}-31`},
    timeZone,
  );

  return (
    <Panel style={styles.panel}>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {formatDatePattern(`${month}-01`, 'LLLL yyyy')}
        </AppText>
        <IconButton
          variant="plain"
          icon="chevronLeft"
          label={t('calendar.previousMonth')}
          onPress={() => onChangeMonth(addMonths(month, -1))}
        />
        <IconButton
          variant="plain"
          icon="chevronRight"
          label={t('calendar.nextMonth')}
          onPress={() => onChangeMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {weeks[0]?.map(date => (
          <AppText
            key={date}
            variant="caption"
            color={colors.foregroundTertiary}
            isCentered
            maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
            style={styles.column}
          >
            {formatDatePattern(date, 'EEEEE').toUpperCase()}
          </AppText>
        ))}
      </View>
      {weeks.map(dates => (
        <View key={dates[0]} style={styles.week}>
          {dates.map(date =>
            date.startsWith(month) ? (
              <DayCell
                key={date}
                date={date}
                selectedDate={selectedDate}
                entries={listEntriesInRange(
                  monthEntries,
                  {from: date, to: date},
                  timeZone,
                )}
                onSelectDate={onSelectDate}
              />
            ) : (
              <View key={date} style={styles.column} />
            ),
          )}
        </View>
      ))}
    </Panel>
  );
}

function DayCell({
  date,
  selectedDate,
  entries,
  onSelectDate,
}: Pick<Props, 'selectedDate' | 'entries' | 'onSelectDate'> & {date: string}) {
  const {t} = useTranslation();
  const {formatDatePattern, getLocalDate} = useFormatter();
  const today = getLocalDate();
  const isFilled = date === (selectedDate ?? today);
  const kinds = ENTRY_KINDS.filter(kind =>
    entries.some(entry => entry.kind === kind),
  );
  const color = date < today ? colors.foregroundTertiary : colors.foreground;

  return (
    <View style={styles.column}>
      <Touchable
        aria-label={[
          formatDatePattern(date, 'PPPP'),
          ...(date === today ? [t('time.today')] : []),
          ...kinds.map(kind => t(`audit.entryKinds.${kind}`)),
        ].join(', ')}
        accessibilityState={{selected: date === selectedDate}}
        onPress={() => onSelectDate(date)}
        style={[
          styles.day,
          date === today && styles.today,
          isFilled && styles.filled,
        ]}
      >
        <AppText
          variant={isFilled ? 'bodyStrong' : 'body'}
          color={isFilled ? colors.onFill : color}
          isTabular
          maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
        >
          {Number(date.slice(8))}
        </AppText>
        <View style={styles.dots}>
          {kinds.map(kind => (
            <View
              key={kind}
              style={[
                styles.dot,
                {
                  backgroundColor:
                    toneColors[APPEARANCE_BY_ENTRY_KIND[kind].tone],
                },
              ]}
            />
          ))}
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: 0,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  header: {flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.sm},
  title: {flex: 1, textTransform: 'capitalize'},
  weekdays: {flexDirection: 'row', paddingBottom: spacing.xs},
  week: {flexDirection: 'row'},
  column: {flex: 1},
  day: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: {borderColor: colors.primary},
  filled: {
    backgroundColor: colors.primaryFill,
    borderColor: colors.primaryFill,
  },
  dots: {height: 6, flexDirection: 'row', gap: 3},
  dot: {width: 6, height: 6, borderRadius: radii.pill},
});
