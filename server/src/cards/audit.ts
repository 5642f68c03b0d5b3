import type {LevelNames} from '../accessLevels/repository.js';
import type {AuditSnapshot} from '../audit/repository.js';
import type {CardFields} from './writeRepository.js';

export function createCardAuditTarget(card: CardFields) {
  return {targetId: card.id, targetName: `${card.firstName} ${card.lastName}`};
}

export function createCardSnapshot(
  card: CardFields & {hasPin: boolean},
  levelNames: LevelNames,
): AuditSnapshot {
  return {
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
