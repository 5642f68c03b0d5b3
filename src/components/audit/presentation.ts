import type {TFunction} from 'i18next';
import type {AuditEntry} from '../../api/audit';
import {formatAuditValue, listAuditChanges} from '../../generated/auditChanges';
import {getAuditLabels} from '../../i18n/auditLabels';
import type {Formatter} from '../../i18n/formatter';
import {formatNameList} from '../../i18n/nameList';
import type {Tone} from '../../theme';
import {joinDetails} from '../../utils/text';
import type {IconName} from '../icons';

type Labels = Partial<Record<string, string>>;

export const ICON_BY_AUDIT_AREA: Record<AuditEntry['area'], IconName> = {
  doors: 'door',
  elevators: 'elevator',
  intrusion: 'shield',
  lockdown: 'shieldAlert',
  rollCalls: 'checklist',
  events: 'alarm',
  cards: 'card',
  levels: 'key',
  calendar: 'calendar',
  alerts: 'bell',
  floorPlans: 'floorPlan',
  reports: 'file',
  video: 'video',
  equipment: 'panel',
  sessions: 'user',
  operators: 'users',
};

const TONE_BY_ACTION: Partial<Record<AuditEntry['action'], Tone>> = {
  signIn: 'neutral',
  signOut: 'neutral',
  lockAccount: 'warning',
  deleteCard: 'warning',
  deleteAccessLevel: 'warning',
  startLockdown: 'critical',
  tightenLockdown: 'critical',
};

const SUMMARIZED_ACTIONS: AuditEntry['action'][] = [
  'updateCard',
  'updateAccessLevel',
  'updateOperator',
];

const TONE_BY_OUTCOME: Partial<Record<string, Tone>> = {
  unconfirmed: 'warning',
  rejected: 'critical',
  reverted: 'critical',
};

export function getEntryBadge({area, action, after}: AuditEntry) {
  return {
    icon: ICON_BY_AUDIT_AREA[area],
    tone: TONE_BY_OUTCOME[String(after?.outcome)] ?? TONE_BY_ACTION[action],
  };
}

/** A command's title is its action, such as "Unlock". */
export function getEntryTitle(
  t: TFunction,
  {action, after}: AuditEntry,
): string {
  const commandLabels: Labels = t('audit.commands', {returnObjects: true});
  return commandLabels[String(after?.command)] ?? t(`audit.actions.${action}`);
}

export function getOperatorName(t: TFunction, entry: AuditEntry): string {
  return entry.operatorName ?? t('audit.commandLine');
}

/** "by Dana Whitfield". An entry of the `sessions` area has the name without "by". */
export function getOperatorLabel(t: TFunction, entry: AuditEntry): string {
  return entry.operatorName === null || entry.area === 'sessions'
    ? getOperatorName(t, entry)
    : t('audit.byOperator', {name: entry.operatorName});
}

/** "State: Lost" or "Added: Engineering" for an update of one field, and the fields' labels for an update of several. */
export function summarizeChanges(
  t: TFunction,
  formatter: Formatter,
  entry: AuditEntry,
): string {
  if (entry.after?.outcome) {
    return summarizeOutcome(t, entry.after);
  }
  if (!SUMMARIZED_ACTIONS.includes(entry.action)) {
    return '';
  }
  const labels = getAuditLabels(t);
  const getLabel = ({field}: {field: string}) => labels.fields[field] ?? field;
  const describeItems = (label: string, items: string[]) =>
    items.length > 0 &&
    t('audit.labeledValue', {label, value: formatNameList(t, items, 1)});
  const changes = listAuditChanges(entry, labels);
  const change = changes.length === 1 ? changes[0] : undefined;

  switch (change?.type) {
    case 'update':
      return t('audit.labeledValue', {
        label: getLabel(change),
        value: formatAuditValue(change.field, change.after, labels, formatter),
      });
    case 'listUpdate':
      return joinDetails(
        describeItems(t('audit.added'), change.addedItems),
        describeItems(t('audit.removed'), change.removedItems),
      );
    default:
      return changes.map(getLabel).join(', ');
  }
}

/** "Confirmed", or "Not carried out · Equipment unreachable". */
function summarizeOutcome(
  t: TFunction,
  {outcome, outcomeReason}: NonNullable<AuditEntry['after']>,
): string {
  const {valuesByField} = getAuditLabels(t);
  return joinDetails(
    valuesByField.outcome?.[String(outcome)],
    valuesByField.outcomeReason?.[String(outcomeReason)],
  );
}
