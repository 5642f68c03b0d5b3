import {z} from 'zod';
import type {LocalTime} from '../common/localTime.js';
import {getScheduleState, type Closure} from '../schedules/closures.js';
import type {Schedule} from '../schedules/schedule.js';
import {
  isAfterPeriod,
  isBeforePeriod,
  type ValidityPeriod,
} from '../sharedRules/validityPeriod.js';

export const cardStateSchema = z
  .enum(['active', 'suspended', 'lost', 'expired'])
  .meta({id: 'CardState'});

export const denialReasonSchema = z
  .enum([
    'unknownCard',
    'cardSuspended',
    'cardPaused',
    'cardLost',
    'cardExpired',
    'cardNotYetValid',
    'noAccessLevel',
    'outsideSchedule',
    'closedDay',
    'lockdown',
    'pinMissing',
    'wrongPin',
    'other',
  ])
  .meta({id: 'DenialReason'});

export type CardState = z.infer<typeof cardStateSchema>;
export type DenialReason = z.infer<typeof denialReasonSchema>;

export type CardValidity = ValidityPeriod & {
  state: CardState;
  /** True for the card's own number while its holder has a spare. */
  isPaused?: boolean;
};

/** One entry of one of a card's access levels. */
export type AccessGrant = {
  accessPointId: string;
  schedule: Schedule;
  isResponder?: boolean;
};

/** What applies at the access point's site. */
export type SiteState = {
  siteId: string;
  closures: readonly Closure[];
  isRespondersOnly: boolean;
};

const UNRESTRICTED_SITE: SiteState = {
  siteId: '',
  closures: [],
  isRespondersOnly: false,
};

type AccessDecision =
  | {isGranted: true}
  | {isGranted: false; denialReason: DenialReason; closureName?: string};

export function decideAccess(
  card: CardValidity & {hasPin: boolean},
  grants: AccessGrant[],
  accessPoint: {id: string; isPinRequired?: boolean},
  localTime: LocalTime,
  siteState = UNRESTRICTED_SITE,
): AccessDecision {
  const cardDenialReason = getCardDenialReason(card, localTime);
  if (cardDenialReason) {
    return {isGranted: false, denialReason: cardDenialReason};
  }
  const accessPointGrants = grants.filter(
    grant => grant.accessPointId === accessPoint.id,
  );
  if (accessPointGrants.length === 0) {
    return {isGranted: false, denialReason: 'noAccessLevel'};
  }
  if (accessPoint.isPinRequired && !card.hasPin) {
    return {isGranted: false, denialReason: 'pinMissing'};
  }
  return decideGrants(accessPointGrants, localTime, siteState);
}

/** Decides for a valid card with `grants` at one access point. */
export function decideGrants(
  grants: AccessGrant[],
  localTime: LocalTime,
  {siteId, closures, isRespondersOnly}: SiteState,
): AccessDecision {
  const grantStates = grants.map(({schedule, isResponder}) => ({
    isResponder,
    ...getScheduleState(schedule, closures, siteId, localTime),
  }));
  const activeGrants = grantStates.filter(({isActive}) => isActive);
  if (activeGrants.length === 0) {
    const [closure] = grantStates.flatMap(state =>
      state.isActive ? [] : (state.closure ?? []),
    );
    return closure
      ? {isGranted: false, denialReason: 'closedDay', closureName: closure.name}
      : {isGranted: false, denialReason: 'outsideSchedule'};
  }
  return isRespondersOnly && !activeGrants.some(grant => grant.isResponder)
    ? {isGranted: false, denialReason: 'lockdown'}
    : {isGranted: true};
}

/** Returns why the card opens nothing at `localTime`, or null when it is valid. */
function getCardDenialReason(
  card: CardValidity,
  localTime: LocalTime,
): DenialReason | null {
  if (card.state === 'lost') {
    return 'cardLost';
  }
  if (card.state === 'expired' || isAfterPeriod(card, localTime)) {
    return 'cardExpired';
  }
  if (card.state === 'suspended') {
    return 'cardSuspended';
  }
  if (isBeforePeriod(card, localTime)) {
    return 'cardNotYetValid';
  }
  return card.isPaused ? 'cardPaused' : null;
}
