import type {AuditSnapshot} from '../../audit/repository.js';
import type {ReportText} from '../text/index.js';

type AuditValue = AuditSnapshot[string] | undefined;

/** One line per field. With both snapshots, only the fields that differ are listed. */
export function describeAuditChanges(
  before: AuditSnapshot | null,
  after: AuditSnapshot | null,
  text: ReportText,
): string {
  const fieldLabels: Record<string, string> = text.audit.fields;
  return Object.keys({...before, ...after})
    .flatMap(field => {
      const formatValue = (value: AuditValue) =>
        formatAuditValue(field, value, text);
      const description =
        before && after
          ? describeChange(before[field], after[field], formatValue)
          : formatValue((before ?? after)?.[field]);
      return description
        ? `${fieldLabels[field] ?? field}: ${description}`
        : [];
    })
    .join('\n');
}

function describeChange(
  before: AuditValue,
  after: AuditValue,
  formatValue: (value: AuditValue) => string,
): string {
  if (Array.isArray(before) && Array.isArray(after)) {
    return [
      ...subtractItems(after, before).map(item => `+ ${item}`),
      ...subtractItems(before, after).map(item => `− ${item}`),
    ].join(', ');
  }
  const [beforeText, afterText] = [before, after].map(formatValue);
  return beforeText === afterText
    ? ''
    : `${beforeText || '—'} → ${afterText || '—'}`;
}

function subtractItems(items: string[], excludedItems: string[]): string[] {
  const excludedItemSet = new Set(excludedItems);
  return items.filter(item => !excludedItemSet.has(item));
}

function formatAuditValue(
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
  const labels: Record<string, Record<string, string>> = {
    state: text.cardStates,
    action: text.audit.commands,
    type: text.eventTypes,
  };
  return labels[field]?.[valueText] ?? valueText;
}
