import {isDeepStrictEqual} from 'node:util';
import {getExemptions, type Exemptions} from '../../access/cardRestriction.js';
import type {AccessGrant} from '../../access/decideAccess.js';
import type {WeeklyHours} from './cardRequests.js';
import {getEndDate} from './profileClass.js';
import {convertToWeeklyHours} from './weeklyHours.js';

const EXEMPTION_COMBINATIONS: Exemptions[] = [true, false].flatMap(
  isResponder =>
    [true, false].map(isExemptFromClosures => ({
      isResponder,
      isExemptFromClosures,
    })),
);

function includesExemptions(superset: Exemptions, subset: Exemptions) {
  return (
    (superset.isResponder || !subset.isResponder) &&
    (superset.isExemptFromClosures || !subset.isExemptFromClosures)
  );
}

/** Returns the unrestricted contents of the chain of time profiles for one relay's `grants`. */
export function createProfileChain(
  grants: AccessGrant[],
  siteIndex: number,
): WeeklyHours[] {
  const classifiedGrants = grants.map(grant => ({
    schedule: grant.schedule,
    exemptions: getExemptions(grant),
  }));
  const listSchedules = (isIncluded: (exemptions: Exemptions) => boolean) =>
    classifiedGrants
      .filter(grant => isIncluded(grant.exemptions))
      .map(grant => grant.schedule);

  return EXEMPTION_COMBINATIONS.flatMap(exemptions => {
    const isSame = (other: Exemptions) => isDeepStrictEqual(other, exemptions);
    const schedules = listSchedules(isSame);
    const moreExemptSchedules = listSchedules(
      other => includesExemptions(other, exemptions) && !isSame(other),
    );
    // `schedules` need no profile when `moreExemptSchedules` already cover their hours.
    const isRedundant = isDeepStrictEqual(
      convertToWeeklyHours(moreExemptSchedules),
      convertToWeeklyHours([...moreExemptSchedules, ...schedules]),
    );
    const expiresOn = getEndDate({...exemptions, siteIndex});
    return isRedundant
      ? []
      : convertToWeeklyHours(schedules).map(hours => ({...hours, expiresOn}));
  });
}
