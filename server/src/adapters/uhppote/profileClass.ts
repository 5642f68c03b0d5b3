import type {
  CardRestriction,
  Exemptions,
} from '../../access/cardRestriction.js';
import {MIN_DATE} from './cardRequests.js';

/**
 * Which restrictions apply to a time profile. It is stored in the profile's end date, so
 * that a restriction needs neither the database nor a scan of the cards.
 */
export type ProfileClass = Exemptions & {
  /** Counts the controller's sites in the order of their lowest relay. */
  siteIndex: number;
};

const END_MONTH = '2099-12-';
const LAST_DAY = 31;
/** Four sites, each with four combinations of exemptions. */
const CLASS_COUNT = 16;

/** Class 0 ends on 2099-12-31 like the profiles of release 1.0, so most of them stay in use. */
export function getEndDate(profileClass: ProfileClass): string {
  const classCode =
    4 * profileClass.siteIndex +
    2 * Number(profileClass.isResponder) +
    Number(profileClass.isExemptFromClosures);
  return `${END_MONTH}${LAST_DAY - classCode}`;
}

/** Returns null for a profile of other software. */
export function parseProfileClass(endDate: string): ProfileClass | null {
  const classCode = LAST_DAY - Number(endDate.slice(END_MONTH.length));
  return endDate.startsWith(END_MONTH) &&
    classCode >= 0 &&
    classCode < CLASS_COUNT
    ? {
        siteIndex: Math.floor(classCode / 4),
        isResponder: classCode % 4 >= 2,
        isExemptFromClosures: classCode % 2 === 1,
      }
    : null;
}

/** A profile grants nothing before its start date. */
export function getStartDate(
  profileClass: ProfileClass,
  {reopeningDate, isRespondersOnly}: CardRestriction,
): string {
  const endDate = getEndDate(profileClass);
  if (isRespondersOnly && !profileClass.isResponder) {
    return endDate;
  }
  if (reopeningDate === null || profileClass.isExemptFromClosures) {
    return MIN_DATE;
  }
  return reopeningDate < endDate ? reopeningDate : endDate;
}
