import type {TFunction} from 'i18next';
import type {RollCall, RollCallPerson} from '../../api/rollCalls';
import {addDaysToDate} from '../../domain/localTime';
import {countMissing} from '../../domain/rollCall';
import type {Formatter} from '../../i18n/formatter';
import {joinDetails} from '../../utils/text';

export function getPersonName(t: TFunction, person: RollCallPerson): string {
  return person.name ?? t('events.cardNumber', {cardNumber: person.cardNumber});
}

/** Never claims that everyone is safe, because the list has only those who badged. */
export function describeMissing(t: TFunction, rollCall: RollCall): string {
  if (rollCall.personCount === 0) {
    return t('rollCall.nobodyListed');
  }
  const count = countMissing(rollCall);
  return count === 0
    ? t('rollCall.allListedSafe')
    : t('rollCall.missingCount', {count});
}

/** "09:41" today, "Sun 21:45" yesterday, otherwise "Wed 6 Jan 21:45" */
export function describeTime(formatter: Formatter, time: string): string {
  const date = formatter.getLocalDate(time);
  const today = formatter.getLocalDate();
  if (date === today) {
    return formatter.formatTime(time);
  }
  const day =
    date === addDaysToDate(today, -1)
      ? formatter.formatDatePattern(date, 'EEE')
      : formatter.formatShortDate(date);
  return `${day}\u00a0${formatter.formatTime(time)}`;
}

/** Who or what marked a safe person, and where a missing one was last seen. */
export function describePerson(
  t: TFunction,
  formatter: Formatter,
  person: RollCallPerson,
): string {
  const {status, safeAt, lastEntryAt, addedBy} = person;
  if (status === 'safe') {
    return joinDetails(
      t('rollCall.statuses.safe'),
      safeAt && describeTime(formatter, safeAt),
      person.assemblyPointName ?? person.markedBy,
    );
  }
  if (lastEntryAt) {
    return joinDetails(
      person.lastDoorName,
      describeTime(formatter, lastEntryAt),
    );
  }
  return addedBy
    ? t('rollCall.addedBy', {name: addedBy})
    : t('rollCall.noEntry');
}
