import {DateTime} from 'luxon';
import type {AuditSnapshot} from '../../audit/repository.js';
import {
  formatAuditValue,
  listAuditChanges,
  type AuditChange,
  type AuditLabels,
  type AuditScalar,
} from '../../sharedRules/auditChanges.js';

/** "State: Active → Lost · Access levels: + Staff, − Visitors" */
export function describeAuditChanges(
  entry: {before: AuditSnapshot | null; after: AuditSnapshot | null},
  labels: AuditLabels,
  timeZone: string,
): string {
  const formatter = {
    formatDate: (date: string) => date,
    formatTimeAndDate: (instant: string) => {
      const time = DateTime.fromISO(instant, {zone: timeZone});
      const isAmbiguous = time.isValid && time.getPossibleOffsets().length > 1;
      return time.toFormat(`yyyy-MM-dd HH:mm:ss${isAmbiguous ? 'ZZ' : ''}`);
    },
  };
  return listAuditChanges(entry, labels)
    .map(change => {
      const description = describeChange(change, value =>
        formatAuditValue(change.field, value, labels, formatter),
      );
      return `${labels.fields[change.field] ?? change.field}: ${description}`;
    })
    .join(' · ');
}

function describeChange(
  change: AuditChange,
  formatValue: (value: AuditScalar) => string,
): string {
  switch (change.type) {
    case 'value':
      return formatValue(change.value);
    case 'items':
      return change.items.join(', ');
    case 'update':
      return `${formatValue(change.before)} → ${formatValue(change.after)}`;
    case 'listUpdate':
      return [
        ...change.addedItems.map(item => `+ ${item}`),
        ...change.removedItems.map(item => `− ${item}`),
      ].join(', ');
  }
}
