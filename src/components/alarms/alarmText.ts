import type {TFunction} from 'i18next';
import type {AlarmGroup} from '../../api/alarms';
import type {Formatter} from '../../i18n/formatter';

const MINUTES_PER_DAY = 24 * 60;

/** "09:41" today, otherwise "Mon 11 Jan, 09:41" */
export function formatAlarmTime(
  {formatShortDate, formatTime, getLocalDate}: Formatter,
  time: string | number,
): string {
  const date = getLocalDate(time);
  return date === getLocalDate()
    ? formatTime(time)
    : `${formatShortDate(date)}, ${formatTime(time)}`;
}

/** "07:02 to 09:38" */
export function describeTimeSpan(
  t: TFunction,
  formatter: Formatter,
  {firstTime, lastTime}: AlarmGroup,
): string {
  const {formatTime, getLocalDate} = formatter;
  const from = formatAlarmTime(formatter, firstTime);
  if (from === formatAlarmTime(formatter, lastTime)) {
    return from;
  }
  const to =
    getLocalDate(firstTime) === getLocalDate(lastTime)
      ? formatTime(lastTime)
      : formatAlarmTime(formatter, lastTime);
  return t('alarms.timeSpan', {from, to});
}

export function describeDuration(t: TFunction, minuteCount: number): string {
  if (minuteCount < 60) {
    return t('alarms.mute.minutes', {count: minuteCount});
  }
  return minuteCount < MINUTES_PER_DAY
    ? t('alarms.mute.hours', {count: minuteCount / 60})
    : t('alarms.mute.days', {count: minuteCount / MINUTES_PER_DAY});
}
