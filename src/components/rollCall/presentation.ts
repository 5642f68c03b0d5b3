import type {TFunction} from 'i18next';
import type {RollCall, RollCallPerson} from '../../api/rollCalls';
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

/** "09:41" today, otherwise "Yesterday 21:45" */
export function describeTime(formatter: Formatter, time: string): string {
  const date = formatter.getLocalDate(time);
  return date === formatter.getLocalDate()
    ? formatter.formatTime(time)
    : `${formatter.formatDay(date)} ${formatter.formatTime(time)}`;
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
  return lastEntryAt
    ? joinDetails(person.lastDoorName, describeTime(formatter, lastEntryAt))
    : joinDetails(
        addedBy
          ? t('rollCall.addedBy', {name: addedBy})
          : t('rollCall.noEntry'),
      );
}
