const CREDENTIAL_FIELDS = [
  'number',
  'validFrom',
  'validFromTime',
  'expiresOn',
  'expiryTime',
] as const;
const DETAIL_FIELDS = [
  'firstName',
  'lastName',
  'department',
  'email',
  'notes',
  'suspensionReason',
] as const;

type FieldName = (typeof CREDENTIAL_FIELDS | typeof DETAIL_FIELDS)[number];
type CardFields = {state: string} & Partial<Record<FieldName, string | null>>;

/** Leaving the state `lost` unblocks the number, so it counts as an activation. */
export function isBlockingStateChange(before: string, after: string): boolean {
  return after === 'lost' || (after === 'suspended' && before !== 'lost');
}

/**
 * Returns which of the sites of the card's levels an operator needs for an edit, or null when
 * none of these fields changes. A `pin` other than undefined changes the PIN.
 */
export function getRequiredCardSites(
  before: CardFields,
  after: CardFields & {pin?: string | null},
): 'every' | 'some' | null {
  const isChanged = (name: FieldName) =>
    (before[name] ?? null) !== (after[name] ?? null);
  const isStateChanged = after.state !== before.state;
  if (
    CREDENTIAL_FIELDS.some(isChanged) ||
    after.pin !== undefined ||
    (isStateChanged && !isBlockingStateChange(before.state, after.state))
  ) {
    return 'every';
  }
  return isStateChanged || DETAIL_FIELDS.some(isChanged) ? 'some' : null;
}
