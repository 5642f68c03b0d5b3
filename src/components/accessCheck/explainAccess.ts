import type {TFunction} from 'i18next';
import type {AccessCheck} from '../../api/accessCheck';
import type {Formatter} from '../../i18n/formatter';
import {describeSchedule} from '../../i18n/scheduleText';

/** Says in one sentence why the card opens the door or does not. */
export function explainAccess(
  t: TFunction,
  {dateLocale, formatDate, getLocalDate}: Formatter,
  check: AccessCheck,
): string {
  const {denialReason, doorName, cardNumber, validFrom, expiresOn, grants} =
    check;
  const grant = grants.find(({isActive}) => isActive) ?? grants[0];
  const grantValues = grant && {
    levelName: grant.accessLevelName,
    doorName,
    hours: describeSchedule(t, dateLocale, grant.schedule),
  };

  if (check.isGranted && grantValues) {
    return t('accessCheck.reasons.granted', grantValues);
  }
  switch (denialReason) {
    case 'outsideSchedule':
      return grantValues &&
        grants.length === 1 &&
        grant.schedule.intervals.length > 0
        ? t('accessCheck.reasons.outsideOnlySchedule', grantValues)
        : t('accessCheck.reasons.outsideSchedule', {doorName});
    case 'cardExpired':
      // An operator can also set the state to expired before the date.
      return expiresOn !== null && expiresOn < getLocalDate(check.time)
        ? t('accessCheck.reasons.expiredOn', {date: formatDate(expiresOn)})
        : t('accessCheck.reasons.cardExpired');
    case 'cardNotYetValid':
      return t('accessCheck.reasons.cardNotYetValid', {
        date: validFrom && formatDate(validFrom),
      });
    case 'closedDay':
      return t('accessCheck.reasons.closedDay', {
        doorName,
        closureName: check.closureName,
      });
    case 'lockdown':
    case 'noAccessLevel':
    case 'pinMissing':
      return t(`accessCheck.reasons.${denialReason}`, {doorName});
    case 'cardPaused':
    case 'cardSuspended':
    case 'cardLost':
    case 'unknownCard':
      return t(`accessCheck.reasons.${denialReason}`, {cardNumber});
    default:
      return t('accessCheck.reasons.other');
  }
}
