import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AuditEntry} from '../../api/audit';
import {
  formatAuditValue,
  listAuditChanges,
  type AuditChange,
  type AuditScalar,
} from '../../generated/auditChanges';
import {getAuditLabels} from '../../i18n/auditLabels';
import {useFormatter} from '../../i18n/useFormatter';
import {colors, spacing} from '../../theme';
import {AppText, DetailRow, RowGroup, Section} from '../common';
import {ValueBox} from './ValueBox';

/** Renders nothing for an entry without recorded values, such as a sign-in. */
export function AuditChanges({entry}: {entry: AuditEntry}) {
  const {t} = useTranslation();
  const labels = getAuditLabels(t);
  const changes = listAuditChanges(entry, labels);
  if (changes.length === 0) {
    return null;
  }
  const hasUpdate = changes.some(
    ({type}) => type === 'update' || type === 'listUpdate',
  );

  return (
    <Section title={t(hasUpdate ? 'audit.changes' : 'audit.details')}>
      <RowGroup>
        {changes.map(change => (
          <ChangeRow
            key={change.field}
            label={labels.fields[change.field] ?? change.field}
            change={change}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function ChangeRow({label, change}: {label: string; change: AuditChange}) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const formatValue = (value: AuditScalar) =>
    formatAuditValue(change.field, value, getAuditLabels(t), formatter);

  switch (change.type) {
    case 'value':
      return <DetailRow label={label} value={formatValue(change.value)} />;
    case 'items':
      return (
        <BoxRow label={label}>
          <ValueBox tone="neutral" lines={change.items} />
        </BoxRow>
      );
    case 'update':
      return (
        <BoxRow label={label}>
          <ValueBox
            label={t('audit.before')}
            tone="neutral"
            lines={[formatValue(change.before)]}
          />
          <ValueBox
            label={t('audit.after')}
            tone="primary"
            lines={[formatValue(change.after)]}
          />
        </BoxRow>
      );
    case 'listUpdate':
      return (
        <BoxRow label={label}>
          <ValueBox
            label={t('audit.removed')}
            tone="critical"
            lines={change.removedItems}
          />
          <ValueBox
            label={t('audit.added')}
            tone="secure"
            lines={change.addedItems}
          />
        </BoxRow>
      );
  }
}

function BoxRow({label, children}: PropsWithChildren<{label: string}>) {
  return (
    <View style={styles.row}>
      <AppText color={colors.foregroundSecondary}>{label}</AppText>
      <View style={styles.boxes}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.sm, paddingHorizontal: 14, paddingVertical: spacing.md},
  boxes: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
