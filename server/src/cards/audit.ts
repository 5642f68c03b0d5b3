import type {LevelNames} from '../accessLevels/repository.js';
import type {AuditSnapshot} from '../audit/repository.js';
import type {CardFields} from './cardFields.js';

export function createCardAuditTarget(card: CardFields) {
  return {targetId: card.id, targetName: `${card.firstName} ${card.lastName}`};
}

const OPTIONAL_FIELDS = [
  'validFromTime',
  'expiryTime',
  'department',
  'email',
  'notes',
  'suspensionReason',
] as const;

type AuditedCard = CardFields & {hasPin: boolean};

/** Has an optional field only when `card` or `comparedCard` has a value for it. */
export function createCardSnapshot(
  card: AuditedCard,
  levelNames: LevelNames,
  comparedCard = card,
): AuditSnapshot {
  const optionalValues = OPTIONAL_FIELDS.filter(
    name => card[name] ?? comparedCard[name],
  ).map(name => [name, card[name] ?? null] as const);
  return {
    ...Object.fromEntries(optionalValues),
    number: card.number,
    firstName: card.firstName,
    lastName: card.lastName,
    state: card.state,
    validFrom: card.validFrom,
    expiresOn: card.expiresOn,
    accessLevels: card.accessLevelIds
      .map(id => levelNames.get(id) ?? id)
      .sort(),
    hasPin: card.hasPin,
  };
}

/** `pin` is the new PIN, null to remove it, or undefined to keep it. */
export function createCardEditEntry(
  {
    before,
    after,
    pin,
  }: {before: AuditedCard; after: CardFields; pin?: string | null},
  levelNames: LevelNames,
) {
  const hasPin = pin === undefined ? before.hasPin : pin !== null;
  const auditedAfter = {...after, hasPin};
  return {
    ...createCardAuditTarget(after),
    before: createCardSnapshot(before, levelNames, auditedAfter),
    after: {
      ...createCardSnapshot(auditedAfter, levelNames, before),
      ...(before.hasPin && pin ? {isPinChanged: true} : {}),
    },
  };
}
