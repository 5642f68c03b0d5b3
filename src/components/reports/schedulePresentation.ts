import type {TFunction} from 'i18next';
import type {ReportSchedule} from '../../api/reportSchedules';
import {addDaysToDate} from '../../domain/localTime';
import type {Formatter} from '../../i18n/formatter';
import type {Tone} from '../../theme';
import type {IconName} from '../icons';
import {getFailureText} from './presentation';

export const APPEARANCE_BY_SCHEDULE_STATE = {
  active: {icon: 'schedule', tone: 'secure'},
  paused: {icon: 'pause', tone: 'neutral'},
  failed: {icon: 'alert', tone: 'critical'},
} satisfies Record<string, {icon: IconName; tone: Tone}>;

export function getScheduleState({isPaused, lastJob}: ReportSchedule) {
  if (isPaused) {
    return 'paused';
  }
  return lastJob?.status === 'failed' ? 'failed' : 'active';
}

export function getLastFailureText(
  t: TFunction,
  {lastJob, recipients}: ReportSchedule,
) {
  return lastJob ? getFailureText(t, {...lastJob, recipients}) : undefined;
}

/** "Next tomorrow", "Next on Monday" or "Next on 1 Feb" */
export function describeNextRun(
  t: TFunction,
  {formatDatePattern, formatDayAndMonth, getLocalDate}: Formatter,
  date: string,
): string {
  const today = getLocalDate();
  if (date <= today) {
    return t('reports.schedules.next.today');
  }
  if (date === addDaysToDate(today, 1)) {
    return t('reports.schedules.next.tomorrow');
  }
  return date <= addDaysToDate(today, 7)
    ? t('reports.schedules.next.weekday', {
        weekday: formatDatePattern(date, 'EEEE'),
      })
    : t('reports.schedules.next.date', {date: formatDayAndMonth(date)});
}
