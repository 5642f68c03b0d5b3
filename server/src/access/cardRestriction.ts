import {DateTime} from 'luxon';
import {findClosure, type Closure} from '../schedules/closures.js';
import {isExemptFromClosures, type Schedule} from '../schedules/schedule.js';

/** What a controller enforces at one site, beyond each card's own grants. */
export type CardRestriction = Readonly<{
  /** Set while a closed day has begun: the first date on which the site is not closed. */
  reopeningDate: string | null;
  isRespondersOnly: boolean;
}>;

export const NO_RESTRICTION: CardRestriction = {
  reopeningDate: null,
  isRespondersOnly: false,
};

/** The restrictions that a grant is exempt from. */
export type Exemptions = {isExemptFromClosures: boolean; isResponder: boolean};

export function getExemptions(grant: {
  schedule: Schedule;
  isResponder?: boolean;
}): Exemptions {
  return {
    isExemptFromClosures: isExemptFromClosures(grant.schedule),
    isResponder: grant.isResponder ?? false,
  };
}

/** Returns null when the site is not closed on `localDate`. Closures that overlap or adjoin count as one. */
export function findReopeningDate(
  closures: readonly Closure[],
  siteId: string,
  localDate: string,
): string | null {
  const closure = findClosure(closures, siteId, localDate);
  if (!closure) {
    return null;
  }
  const nextDate = DateTime.fromISO(closure.lastDate, {zone: 'utc'})
    .plus({days: 1})
    .toFormat('yyyy-MM-dd', {locale: 'en-US'});
  return findReopeningDate(closures, siteId, nextDate) ?? nextDate;
}
