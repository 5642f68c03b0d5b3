import type {AuditSnapshot} from '../../audit/repository.js';
import type {ReportText} from '../text/index.js';

type AuditValue = AuditSnapshot[string] | undefined;

/** A field of both snapshots is listed only when it changed. */
export function describeAuditChanges(
  before: AuditSnapshot | null,
  after: AuditSnapshot | null,
  text: ReportText,
): string {
  const fieldLabels: Record<string, string> = text.audit.fields;
  // jsonb does not keep the order of keys, so the order of the labels is used.
  return [...new Set(Object.keys({...fieldLabels, ...before, ...after}))]
    .flatMap(field => {
      const description = describeField(
        field,
        before?.[field],
        after?.[field],
        text,
      );
      // A command records the state that it found, and no resulting state.
      const isPreviousState = field === 'state' && after && !(field in after);
      const label =
        fieldLabels[isPreviousState ? 'previousState' : field] ?? field;
      return description ? `${label}: ${description}` : [];
    })
    .join(' · ');
}

function describeField(
  field: string,
  before: AuditValue,
  after: AuditValue,
  text: ReportText,
): string {
  if (Array.isArray(before) && Array.isArray(after)) {
    return [
      ...subtractItems(after, before).map(item => `+ ${item}`),
      ...subtractItems(before, after).map(item => `− ${item}`),
    ].join(', ');
  }
  // eventType never changes; it names the alarm that was acknowledged.
  if (before === undefined || after === undefined || field === 'eventType') {
    return formatValue(field, after ?? before, text);
  }
  return before === after
    ? ''
    : [before, after]
        .map(value => formatValue(field, value, text) || '—')
        .join(' → ');
}

function subtractItems(items: string[], excludedItems: string[]): string[] {
  const excludedItemSet = new Set(excludedItems);
  return items.filter(item => !excludedItemSet.has(item));
}

function formatValue(
  field: string,
  value: AuditValue,
  text: ReportText,
): string {
  if (typeof value === 'boolean') {
    return value ? text.audit.yes : text.audit.no;
  }
  if (Array.isArray(value)) {
    return value.join(', ');
  }
  const valueText = String(value ?? '');
  const labelsByField: Record<string, Record<string, string>> = {
    state: {...text.cardStates, ...text.audit.states},
    command: text.audit.commands,
    eventType: text.eventTypes,
    view: text.audit.views,
  };
  return labelsByField[field]?.[valueText] ?? valueText;
}
