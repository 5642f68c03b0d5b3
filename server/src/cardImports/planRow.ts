import {isDeepStrictEqual} from 'node:util';
import {hasOrderedDates, isAfterPeriod} from '../sharedRules/validityPeriod.js';
import type {LevelNames} from '../accessLevels/repository.js';
import type {AccessLevelSummary} from '../accessLevels/schemas.js';
import type {AuditSnapshot} from '../audit/repository.js';
import {createCardEditEntry} from '../cards/audit.js';
import {
  listChangedLevelIds,
  mergeCardFields,
  type CardFields,
} from '../cards/cardFields.js';
import type {Card} from '../cards/schemas.js';
import type {CardTransition} from '../cards/siteRules.js';
import type {LocalTime} from '../common/localTime.js';
import type {ParsedRow} from './parseRow.js';
import type {ImportProblem, ImportRow} from './schemas.js';
import {isSameName} from './splitName.js';

export type PlanRules = {
  localTime: LocalTime;
  levelNames: LevelNames;
  otherSiteLevels: AccessLevelSummary[];
  canAssignLevels: boolean;
  isChangePermitted: (change: CardTransition) => boolean;
};

export type RowPlan = {
  /** Undefined for a new card. */
  before: Card | undefined;
  changes: ParsedRow['fields'];
  after: CardFields;
  preview: ImportRow;
};

const NEW_CARD = {
  id: '',
  firstName: '',
  lastName: '',
  state: 'active',
  validFrom: null,
  expiresOn: null,
} as const;

/** Decides what `row` does to `before`, or which card it creates. */
export function planRow(
  row: ParsedRow,
  before: Card | undefined,
  rules: PlanRules,
): RowPlan {
  const base = before ?? {...NEW_CARD, number: row.number, accessLevelIds: []};
  const changes = before ? selectChanges(row, before, rules) : row.fields;
  const {pin} = changes;
  const after = mergeCardFields(base, changes);
  const change =
    before &&
    selectDifferences(
      createCardEditEntry({before, after, pin}, rules.levelNames),
    );
  const problems = [
    ...(before ? [] : listMissingNames(row)),
    ...row.problems,
    ...listLevelProblems(listChangedLevelIds(base, after), rules),
  ];
  if (!hasOrderedDates(after)) {
    const value = after.expiresOn ?? '';
    problems.push({code: 'expiryBeforeValidFrom', column: 'expiresOn', value});
  }
  if (
    change &&
    problems.length === 0 &&
    !rules.isChangePermitted({before, after, pin})
  ) {
    problems.push({code: 'cardNotPermitted', value: row.number});
  }
  const existingOutcome = change ? 'changed' : 'unchanged';

  return {
    before,
    changes,
    after,
    preview: {
      rowNumber: row.rowNumber,
      number: after.number,
      firstName: after.firstName,
      lastName: after.lastName,
      state: after.state,
      validFrom: after.validFrom,
      validFromTime: after.validFromTime ?? undefined,
      expiresOn: after.expiresOn,
      expiryTime: after.expiryTime ?? undefined,
      department: after.department ?? undefined,
      hasPin: Boolean(pin ?? before?.hasPin),
      accessLevels: after.accessLevelIds.map(id => ({
        id,
        name: rules.levelNames.get(id) ?? id,
      })),
      outcome: before ? existingOutcome : 'new',
      change,
      isKeptLost:
        before?.state === 'lost' && (row.fields.state ?? 'lost') !== 'lost',
      problems,
    },
  };
}

function selectChanges(
  {fields: parsedFields, fullName}: ParsedRow,
  before: Card,
  {localTime}: PlanRules,
): ParsedRow['fields'] {
  const fields = clearObsoleteTimes(parsedFields, before);
  // The card list report shows a card past its expiry as expired, whatever state is stored.
  const isDisplayedExpiry =
    fields.state === 'expired' &&
    isAfterPeriod(mergeCardFields(before, fields), localTime);
  const isStateIgnored = before.state === 'lost' || isDisplayedExpiry;
  const isNameUnchanged =
    fullName !== undefined && isSameName(fullName, before);
  return {
    ...fields,
    ...(isStateIgnored && {state: undefined}),
    ...(isNameUnchanged && {firstName: undefined, lastName: undefined}),
  };
}

/** A stored time belongs to its stored date, so another date without a time is a whole day. */
function clearObsoleteTimes(
  fields: ParsedRow['fields'],
  before: Card,
): ParsedRow['fields'] {
  const isChanged = (name: 'validFrom' | 'expiresOn') =>
    fields[name] !== undefined && fields[name] !== before[name];
  return {
    ...fields,
    ...(isChanged('validFrom') && {
      validFromTime: fields.validFromTime ?? null,
    }),
    ...(isChanged('expiresOn') && {expiryTime: fields.expiryTime ?? null}),
  };
}

function selectDifferences({
  before,
  after,
}: Record<'before' | 'after', AuditSnapshot>): ImportRow['change'] {
  const changedFields = Object.keys(after).filter(
    field => !isDeepStrictEqual(before[field], after[field]),
  );
  const selectFields = (snapshot: AuditSnapshot) =>
    Object.fromEntries(
      Object.entries(snapshot).filter(([field]) =>
        changedFields.includes(field),
      ),
    );
  return changedFields.length > 0
    ? {before: selectFields(before), after: selectFields(after)}
    : undefined;
}

function listMissingNames({fields, fullName}: ParsedRow): ImportProblem[] {
  return (['firstName', 'lastName'] as const)
    .filter(column => !fields[column] && !fullName)
    .map(column => ({code: 'missingValue', column, value: ''}));
}

function listLevelProblems(
  changedLevelIds: string[],
  {canAssignLevels, otherSiteLevels}: PlanRules,
): ImportProblem[] {
  const column = 'accessLevels';
  if (changedLevelIds.length > 0 && !canAssignLevels) {
    return [{code: 'levelsNotPermitted', column, value: ''}];
  }
  const level = otherSiteLevels.find(({id}) => changedLevelIds.includes(id));
  return level ? [{code: 'levelOfOtherSite', column, value: level.name}] : [];
}
