import type {DenialReason} from '../access/decideAccess.js';
import type {RollCallPerson} from './schemas.js';

/** A person in a draft. Saving the draft assigns `revision`. */
export type PersonState = Omit<RollCallPerson, 'revision' | 'photoId'>;

export type Swipe = {
  person: Pick<PersonState, 'id' | 'name' | 'cardId' | 'cardNumber'>;
  time: string;
  doorName: string;
  isGranted: boolean;
  denialReason: DenialReason | null;
  /** At an assembly point, stored after the start, and with the controller's own time. */
  isAtAssemblyPoint: boolean;
};

/** Somebody other than the holder may carry such a card. */
const UNTRUSTED_DENIAL_REASONS: (DenialReason | null)[] = [
  'cardLost',
  'cardPaused',
];

/** A controller's log has whole seconds. Within one second the order is unknown, and the person counts as missing. */
function compareSeconds(first: string, second: string): number {
  return (
    Math.floor(Date.parse(first) / 1000) - Math.floor(Date.parse(second) / 1000)
  );
}

/**
 * Returns `person` itself when `swipe` changes nothing. It compares the times of swipes, not
 * their order of arrival, because a controller that was offline uploads old ones.
 */
export function applySwipe(
  person: PersonState | undefined,
  swipe: Swipe,
  {since, startedAt}: {since: string; startedAt: string},
): PersonState | undefined {
  if (swipe.isAtAssemblyPoint && compareSeconds(swipe.time, startedAt) >= 0) {
    return applyAssemblySwipe(person, swipe);
  }
  return swipe.isGranted && swipe.time >= since
    ? applyEntry(person, swipe)
    : person;
}

function applyEntry(person: PersonState | undefined, swipe: Swipe) {
  if (person?.lastEntryAt && swipe.time <= person.lastEntryAt) {
    return person;
  }
  const isReentry =
    person?.safeAt !== undefined &&
    compareSeconds(swipe.time, person.safeAt) >= 0;
  return {
    ...swipe.person,
    ...person,
    status: isReentry ? 'reentered' : (person?.status ?? 'missing'),
    lastDoorName: swipe.doorName,
    lastEntryAt: swipe.time,
  } satisfies PersonState;
}

/** A denial counts too: the reader of an assembly point need not be in any access level. */
function applyAssemblySwipe(person: PersonState | undefined, swipe: Swipe) {
  const isIdentified = person !== undefined || swipe.person.name !== undefined;
  const isOutdated = [person?.lastEntryAt, person?.safeAt].some(
    time => time && compareSeconds(swipe.time, time) <= 0,
  );
  if (
    !isIdentified ||
    isOutdated ||
    UNTRUSTED_DENIAL_REASONS.includes(swipe.denialReason)
  ) {
    return person;
  }
  return {
    ...swipe.person,
    ...person,
    status: 'safe',
    safeAt: swipe.time,
    markedBy: undefined,
    assemblyPointName: swipe.doorName,
  } satisfies PersonState;
}

/** `seenEntryAt` is the `lastEntryAt` that the operator's console showed. Without it, nothing is compared. */
export function hasUnseenEntry(
  {lastEntryAt}: PersonState,
  seenEntryAt: string | null | undefined,
): boolean {
  return (
    lastEntryAt !== undefined &&
    seenEntryAt !== undefined &&
    (seenEntryAt === null || Date.parse(lastEntryAt) > Date.parse(seenEntryAt))
  );
}

/** Returns `person` itself when the status is already as requested, which keeps the first operator's mark. */
export function applyMark(
  person: PersonState,
  isSafe: boolean,
  operatorName: string,
): PersonState {
  if (isSafe === (person.status === 'safe')) {
    return person;
  }
  return {
    ...person,
    status: isSafe ? 'safe' : 'missing',
    safeAt: isSafe ? new Date().toISOString() : undefined,
    markedBy: operatorName,
    assemblyPointName: undefined,
  };
}
