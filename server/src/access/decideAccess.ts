import {z} from 'zod';
import type {LocalTime} from '../common/localTime.js';
import {isScheduleActive, type Schedule} from '../schedules/schedule.js';
import {
  isAfterPeriod,
  isBeforePeriod,
  type ValidityPeriod,
} from './validityPeriod.js';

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
export type AccessGrant = {accessPointId: string; schedule: Schedule};

type AccessDecision =
  {isGranted: true} | {isGranted: false; denialReason: DenialReason};

export function decideAccess(
  card: CardValidity & {hasPin: boolean},
  grants: AccessGrant[],
  accessPoint: {id: string; isPinRequired?: boolean},
  localTime: LocalTime,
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
  return accessPointGrants.some(({schedule}) =>
    isScheduleActive(schedule, localTime),
  )
    ? {isGranted: true}
    : {isGranted: false, denialReason: 'outsideSchedule'};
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
