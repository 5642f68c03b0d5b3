import {createHash} from 'node:crypto';
import {
  getDisplayState,
  hasOrderedDates,
} from '../sharedRules/validityPeriod.js';
import type {LocalTime} from '../common/localTime.js';
import type {CardBatch, CardBatchEffect} from './batchSchemas.js';
import type {CardChange} from './bulkUpdateService.js';
import {
  isCredentialChanged,
  mergeCardFields,
  type CardFields,
} from './cardFields.js';
import {MAX_LEVELS_PER_CARD, type Card} from './schemas.js';

type Outcome = 'changed' | 'unchanged' | 'lost' | 'conflict';

export type PlannedCardChange = CardChange & {
  after: CardFields;
  outcome: Outcome;
};

export function planChange(
  before: Card,
  change: CardBatch['change'],
): PlannedCardChange {
  const changes = getFieldChanges(before, change);
  const after = mergeCardFields(before, changes);
  return {before, changes, after, outcome: getOutcome(before, after)};
}

function getFieldChanges(
  card: Card,
  change: CardBatch['change'],
): CardChange['changes'] {
  switch (change.type) {
    case 'setExpiry':
      return {
        expiresOn: change.expiresOn,
        expiryTime: change.expiryTime ?? null,
      };
    case 'changeLevels':
      return {
        accessLevelIds: [
          ...new Set([...card.accessLevelIds, ...change.addLevelIds]),
        ].filter(id => !change.removeLevelIds.includes(id)),
      };
    case 'suspend':
      return {state: 'suspended', suspensionReason: change.reason};
    case 'activate':
      return {state: 'active'};
  }
}

function getOutcome(before: Card, after: CardFields): Outcome {
  if (before.state === 'lost' && after.state !== 'lost') {
    return 'lost';
  }
  if (
    !hasOrderedDates(after) ||
    after.accessLevelIds.length > MAX_LEVELS_PER_CARD
  ) {
    return 'conflict';
  }
  return isCredentialChanged(before, after) ? 'changed' : 'unchanged';
}

export function summarizePlan(
  plan: PlannedCardChange[],
  localTime: LocalTime,
): CardBatchEffect {
  const selectOutcome = (outcome: Outcome) =>
    plan.filter(planned => planned.outcome === outcome);
  const isUsable = (card: CardFields) =>
    card.accessLevelIds.length > 0 &&
    getDisplayState(card, localTime) === 'active';
  const changed = selectOutcome('changed');
  const changedIds = changed.map(({before}) => before.id).sort();
  return {
    changedCount: changed.length,
    unchangedCount: selectOutcome('unchanged').length,
    lostCount: selectOutcome('lost').length,
    conflictCount: selectOutcome('conflict').length,
    stoppingCount: changed.filter(
      ({before, after}) => isUsable(before) && !isUsable(after),
    ).length,
    startingCount: changed.filter(
      ({before, after}) => !isUsable(before) && isUsable(after),
    ).length,
    digest: createHash('sha256').update(changedIds.join()).digest('base64url'),
  };
}
