import type {TFunction} from 'i18next';
import type {Schemas} from '../../api/types';
import {addDaysToDate} from '../../domain/localTime';
import type {Formatter} from '../../i18n/formatter';

/** "today", "tomorrow", "Tuesday" within a week, otherwise "Mon 18 Jan", to stand inside a sentence. */
function describeDay(t: TFunction, formatter: Formatter, date: string): string {
  const today = formatter.getLocalDate();
  if (date === today || date === addDaysToDate(today, 1)) {
    return t(date === today ? 'plan.today' : 'plan.tomorrow');
  }
  return date > today && date < addDaysToDate(today, 7)
    ? t('plan.onWeekday', {day: formatter.formatDatePattern(date, 'EEEE')})
    : t('plan.onDate', {day: formatter.formatShortDate(date)});
}

/** "Unlocks Tuesday 08:00; closed Monday", or undefined when no change is planned. */
export function describeNextChange(
  t: TFunction,
  formatter: Formatter,
  type: 'door' | 'floor',
  {mode, nextChange}: Schemas['PlanStatus'],
): string | undefined {
  if (!nextChange) {
    return mode === 'awaitingCard' ? t('plan.awaitingCard') : undefined;
  }
  const time = t('plan.dayAndTime', {
    day: describeDay(t, formatter, formatter.getLocalDate(nextChange.time)),
    time: formatter.formatTime(nextChange.time),
  });
  if (mode === 'awaitingCard') {
    return t('plan.awaitingCardUntil', {time});
  }
  const change =
    nextChange.mode === 'awaitingCard'
      ? t('plan.awaitingCardFrom', {time})
      : t(`plan.${type}.${nextChange.mode}`, {time});
  const {closure} = nextChange;
  if (!closure) {
    return change;
  }
  return closure.firstDate === closure.lastDate
    ? t('plan.closedDay', {
        change,
        day: describeDay(t, formatter, closure.firstDate),
      })
    : t('plan.closedDays', {
        change,
        days: formatter.formatDateRange({
          from: closure.firstDate,
          to: closure.lastDate,
        }),
      });
}

/** "Closed: Public holiday" while a calendar entry decides the mode. An offline copy from release 1.0 has no `plan`. */
export function describeCurrentEntry(
  t: TFunction,
  plan: Schemas['PlanStatus'] | undefined,
): string | undefined {
  const cause = plan?.cause;
  return cause && cause.kind !== 'schedule'
    ? t('audit.labeledValue', {
        label: t(`audit.entryKinds.${cause.kind}`),
        value: cause.name,
      })
    : undefined;
}
