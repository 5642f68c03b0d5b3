import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schedule} from '../../api/accessPoints';
import {isExemptFromClosures, WEEKDAYS} from '../../generated/weeklySchedule';
import {DATE_FNS_DAYS, useFormatSchedule} from '../../i18n/scheduleText';
import {useFormatter} from '../../i18n/useFormatter';
import {colors, spacing} from '../../theme';
import {AppText, Panel} from '../common';
import {DAY_MINUTE_COUNT, listDaySegments} from './weekModel';

const AXIS_HOURS = ['00', '06', '12', '18', '24'];
const AXIS_LABEL_WIDTH = 24;
const DAY_LABEL_WIDTH = 44;

const getPercentage = (minuteCount: number) =>
  `${(minuteCount / DAY_MINUTE_COUNT) * 100}%` as const;

/** A schedule's hours as text, which screen readers get, and as one bar per weekday. */
export function SchedulePanel({schedule}: {schedule: Schedule}) {
  const {t} = useTranslation();
  const {dateLocale} = useFormatter();
  const formatSchedule = useFormatSchedule();
  const labelProps = {
    variant: 'caption',
    color: colors.foregroundTertiary,
    maxFontSizeMultiplier: 1.3,
  } as const;

  return (
    <Panel>
      <View accessible>
        <AppText variant="bodyStrong">{schedule.name}</AppText>
        <AppText variant="secondary" color={colors.foregroundSecondary}>
          {formatSchedule(schedule)}
        </AppText>
      </View>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map((weekday, weekdayIndex) => (
          <View key={weekday} style={styles.day}>
            <AppText {...labelProps} style={styles.dayLabel}>
              {dateLocale.localize.day(DATE_FNS_DAYS[weekday], {
                width: 'abbreviated',
              })}
            </AppText>
            <View style={styles.track}>
              {listDaySegments(schedule, weekdayIndex).map(({start, end}) => (
                <View
                  key={start}
                  style={[
                    styles.segment,
                    {
                      left: getPercentage(start),
                      width: getPercentage(end - start),
                    },
                  ]}
                />
              ))}
            </View>
          </View>
        ))}
        <View style={styles.axis}>
          {AXIS_HOURS.map(hour => (
            <AppText
              key={hour}
              {...labelProps}
              isCentered
              isTabular
              style={styles.axisLabel}
            >
              {hour}
            </AppText>
          ))}
        </View>
      </View>
      <AppText variant="secondary" color={colors.foregroundSecondary}>
        {t(
          `schedules.${isExemptFromClosures(schedule) ? 'activeOnClosedDays' : 'offOnClosedDays'}`,
        )}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  week: {gap: spacing.xs, paddingRight: spacing.sm},
  day: {flexDirection: 'row', alignItems: 'center'},
  dayLabel: {width: DAY_LABEL_WIDTH},
  track: {
    flex: 1,
    height: 12,
    borderRadius: 4,
    backgroundColor: colors.surfaceActive,
  },
  segment: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    minWidth: 2,
    borderRadius: 4,
    backgroundColor: colors.primary,
  },
  // Centers each label on its hour.
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginLeft: DAY_LABEL_WIDTH - AXIS_LABEL_WIDTH / 2,
    marginRight: -AXIS_LABEL_WIDTH / 2,
  },
  axisLabel: {width: AXIS_LABEL_WIDTH},
});
