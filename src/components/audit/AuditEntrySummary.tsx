import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AuditEntry} from '../../api/audit';
import {useIsNarrowWindow} from '../../hooks/useLayout';
import {useFormatter} from '../../i18n/useFormatter';
import {colors, spacing} from '../../theme';
import {AppText, DetailRow, IconBadge, RowGroup} from '../common';
import {getEntryBadge, getEntryTitle, getOperatorName} from './presentation';

export function AuditEntrySummary({entry}: {entry: AuditEntry}) {
  const {t} = useTranslation();
  const {formatDate, formatTimeWithSeconds, getLocalDate} = useFormatter();
  const isNarrow = useIsNarrowWindow();
  return (
    <RowGroup>
      <View style={styles.heading}>
        {!isNarrow && <IconBadge {...getEntryBadge(entry)} size={52} />}
        <View style={styles.headingText}>
          <AppText variant="heading">{getEntryTitle(t, entry)}</AppText>
          {entry.targetName !== null && (
            <AppText color={colors.foregroundSecondary}>
              {entry.targetName}
            </AppText>
          )}
        </View>
      </View>
      <DetailRow
        label={t('audit.filters.operator')}
        value={getOperatorName(t, entry)}
      />
      <DetailRow
        label={t('audit.filters.time')}
        value={`${formatDate(getLocalDate(entry.time))}, ${formatTimeWithSeconds(entry.time)}`}
      />
      <DetailRow
        label={t('audit.filters.area')}
        value={t(`audit.areas.${entry.area}`)}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
  },
  headingText: {flex: 1, gap: 2},
});
