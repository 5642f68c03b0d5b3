import {hasOrderedDates} from '../sharedRules/validityPeriod.js';
import {ProblemError} from '../common/problem.js';
import type {NewCard} from './schemas.js';

export type CardFields = Omit<NewCard, 'pin'> & {id: string};

/** A field that is undefined keeps its value, and null clears it. */
export type CardFieldChanges = Partial<Omit<NewCard, 'id'>>;

/** Also clears a time whose date, and a reason whose suspension, the changes remove. */
export function mergeCardFields(
  before: CardFields,
  changes: CardFieldChanges,
): CardFields {
  const getValue = <Name extends keyof CardFields & keyof CardFieldChanges>(
    name: Name,
  ) => {
    const changedFields: Partial<CardFields> = changes;
    const value = changedFields[name];
    return value === undefined ? before[name] : value;
  };
  const state = getValue('state');
  const validFrom = getValue('validFrom');
  const expiresOn = getValue('expiresOn');
  // A card that is found again returns to its suspension.
  const canBeSuspended = state === 'suspended' || state === 'lost';
  return {
    id: before.id,
    number: getValue('number'),
    firstName: getValue('firstName'),
    lastName: getValue('lastName'),
    state,
    validFrom,
    validFromTime: validFrom && getValue('validFromTime'),
    expiresOn,
    expiryTime: expiresOn && getValue('expiryTime'),
    accessLevelIds: getValue('accessLevelIds'),
    department: getValue('department'),
    email: getValue('email'),
    notes: getValue('notes'),
    suspensionReason: canBeSuspended ? getValue('suspensionReason') : null,
  };
}

export function requireValidPeriod(card: CardFields): void {
  if (!hasOrderedDates(card)) {
    throw new ProblemError(
      'INVALID_REQUEST',
      `Card ${card.number} would expire before its validFrom ${card.validFrom}`,
    );
  }
  if (
    (card.validFromTime && !card.validFrom) ||
    (card.expiryTime && !card.expiresOn)
  ) {
    throw new ProblemError(
      'INVALID_REQUEST',
      'validFromTime requires validFrom, and expiryTime requires expiresOn',
    );
  }
}

/** Returns the levels that exactly one of the two has. */
export function listChangedLevelIds(
  before: CardFields,
  after: CardFields,
): string[] {
  return listLevelIds([before, after]).filter(
    id =>
      before.accessLevelIds.includes(id) !== after.accessLevelIds.includes(id),
  );
}

export function listLevelIds(cards: {accessLevelIds: string[]}[]): string[] {
  return [...new Set(cards.flatMap(card => card.accessLevelIds))];
}

const CREDENTIAL_FIELDS = [
  'number',
  'state',
  'validFrom',
  'validFromTime',
  'expiresOn',
  'expiryTime',
] as const;

/** Controllers hold no names, so a corrected name does not wait for an offline one. */
export function isCredentialChanged(
  before: CardFields,
  after: CardFields,
): boolean {
  return (
    CREDENTIAL_FIELDS.some(
      name => (before[name] ?? null) !== (after[name] ?? null),
    ) || listChangedLevelIds(before, after).length > 0
  );
}
