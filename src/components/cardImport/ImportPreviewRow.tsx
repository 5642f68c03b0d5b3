import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ImportRow} from '../../api/cardImports';
import {getCardholderName} from '../../domain/card';
import {useFormatter} from '../../i18n/useFormatter';
import {colors, spacing} from '../../theme';
import {joinDetails} from '../../utils/text';
import {AppText} from '../common';
import {Icon} from '../icons';
import {getProblemText} from './importText';
import {describeChanges, describeNewCard} from './rowText';

const ICONS = {
  problem: {name: 'alert', color: colors.statusCritical},
  new: {name: 'add', color: colors.statusSecure},
  changed: {name: 'edit', color: colors.statusOpen},
  unchanged: {name: 'warning', color: colors.statusWarning},
} as const;

export const ImportPreviewRow = memo(({row}: {row: ImportRow}) => {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const hasProblems = row.problems.length > 0;
  const icon = hasProblems ? ICONS.problem : ICONS[row.outcome];
  const details = joinDetails(
    row.number && t('cards.numberLabel', {number: row.number}),
    row.outcome === 'new' && describeNewCard(t, formatter, row),
  );

  return (
    <View accessible style={styles.row}>
      <Icon {...icon} />
      <View style={styles.text}>
        <View style={styles.heading}>
          <AppText variant="bodyStrong" style={styles.name}>
            {getCardholderName(row) || t('cardImport.noName')}
          </AppText>
          <AppText variant="label" color={colors.foregroundSecondary} isTabular>
            {t('cardImport.row', {rowNumber: row.rowNumber})}
          </AppText>
        </View>
        {details !== '' && (
          <AppText variant="secondary" color={colors.foregroundSecondary}>
            {details}
          </AppText>
        )}
        {describeChanges(t, formatter, row).map(line => (
          <AppText key={line} variant="secondary">
            {line}
          </AppText>
        ))}
        {row.isKeptLost && (
          <AppText variant="label" color={colors.statusWarning}>
            {t('cardImport.keptLost')}
          </AppText>
        )}
        {row.problems.map((problem, index) => (
          <AppText key={index} variant="label" color={colors.statusCritical}>
            {getProblemText(t, problem)}
          </AppText>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  text: {flex: 1, gap: 2},
  heading: {flexDirection: 'row', gap: spacing.sm},
  name: {flex: 1},
});
