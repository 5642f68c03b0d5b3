import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AuditEntry} from '../../api/audit';
import {
  listAuditChanges,
  type AuditChange,
  type AuditValue,
} from '../../domain/audit';
import {useFormatter} from '../../i18n/useFormatter';
import {
  colors,
  getToneTextColor,
  getToneTint,
  radii,
  spacing,
  type Tone,
} from '../../theme';
import {AppText, FactRow, RowGroup, Section} from '../common';
import {formatAuditValue, getFieldLabels} from './presentation';

/** Renders nothing for an entry without recorded values, such as a sign-in. */
export function AuditChanges({entry}: {entry: AuditEntry}) {
  const {t} = useTranslation();
  const labels = getFieldLabels(t);
  const fieldOrder = Object.keys(labels);
  const changes = listAuditChanges(entry).sort(
    (left, right) =>
      fieldOrder.indexOf(left.field) - fieldOrder.indexOf(right.field),
  );
  if (changes.length === 0) {
    return null;
  }
  const hasUpdate = changes.some(change => change.type !== 'value');

  return (
    <Section title={t(hasUpdate ? 'audit.changes' : 'audit.details')}>
      <RowGroup>
        {changes.map(change => (
          <ChangeRow
            key={change.field}
            label={labels[change.field] ?? change.field}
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
  const formatValue = (value: AuditValue) =>
    formatAuditValue(t, formatter, change.field, value);

  if (change.type === 'value') {
    return <FactRow label={label} value={formatValue(change.value)} />;
  }
  return (
    <View accessible style={styles.row}>
      <AppText color={colors.foregroundSecondary}>{label}</AppText>
      <View style={styles.values}>
        {change.type === 'update' ? (
          <>
            <ValueBox
              label={t('audit.before')}
              tone="neutral"
              text={formatValue(change.before)}
            />
            <ValueBox
              label={t('audit.after')}
              tone="primary"
              text={formatValue(change.after)}
            />
          </>
        ) : (
          <>
            <ValueBox
              label={t('audit.removed')}
              tone="critical"
              text={formatValue(change.removedItems)}
            />
            <ValueBox
              label={t('audit.added')}
              tone="secure"
              text={formatValue(change.addedItems)}
            />
          </>
        )}
      </View>
    </View>
  );
}

function ValueBox({
  label,
  tone,
  text,
}: {
  label: string;
  tone: Tone;
  text: string;
}) {
  if (text === '') {
    return null;
  }
  const labelColor = getToneTextColor(tone);
  return (
    <View style={[styles.valueBox, {backgroundColor: getToneTint(tone, 0.1)}]}>
      <AppText variant="captionStrong" color={labelColor}>
        {label}
      </AppText>
      <AppText>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.sm, paddingHorizontal: 14, paddingVertical: spacing.md},
  values: {flexDirection: 'row', gap: spacing.sm},
  valueBox: {
    flex: 1,
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
});
