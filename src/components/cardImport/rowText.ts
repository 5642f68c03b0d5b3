import type {TFunction} from 'i18next';
import type {ImportRow} from '../../api/cardImports';
import {
  formatAuditValue,
  listAuditChanges,
  type AuditScalar,
} from '../../generated/auditChanges';
import {getAuditLabels} from '../../i18n/auditLabels';
import type {useFormatter} from '../../i18n/useFormatter';
import {joinDetails} from '../../utils/text';

type Formatter = ReturnType<typeof useFormatter>;

export function describeNewCard(
  t: TFunction,
  {formatDate}: Formatter,
  row: ImportRow,
): string {
  const formatMoment = (date: string, time?: string) =>
    time ? `${formatDate(date)} ${time}` : formatDate(date);
  return joinDetails(
    row.state && row.state !== 'active' && t(`cards.states.${row.state}`),
    row.department,
    row.validFrom &&
      t('cards.startsOn', {
        date: formatMoment(row.validFrom, row.validFromTime),
      }),
    row.expiresOn &&
      t('cardImport.expiresOn', {
        date: formatMoment(row.expiresOn, row.expiryTime),
      }),
    row.accessLevels.map(({name}) => name).join(', '),
    row.hasPin && t('cardImport.columns.pin'),
  );
}

/** One line for each field that the row changes. */
export function describeChanges(
  t: TFunction,
  formatter: Formatter,
  row: ImportRow,
): string[] {
  if (!row.change) {
    return [];
  }
  const labels = getAuditLabels(t);
  return listAuditChanges(row.change, labels).map(change => {
    const formatValue = (value: AuditScalar) =>
      formatAuditValue(change.field, value, labels, formatter);
    const formatLine = (value: string) =>
      t('cardImport.change', {field: labels.fields[change.field], value});
    switch (change.type) {
      case 'update':
        return formatLine(
          `${formatValue(change.before)} → ${formatValue(change.after)}`,
        );
      case 'listUpdate':
        return formatLine(
          [
            ...change.addedItems.map(item => `+ ${item}`),
            ...change.removedItems.map(item => `− ${item}`),
          ].join(', '),
        );
      case 'items':
        return formatLine(change.items.join(', '));
      case 'value':
        return formatLine(formatValue(change.value));
    }
  });
}
