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

export const ImportPreviewRow = memo(({row}: {row: ImportRow}) => {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const hasProblems = row.problems.length > 0;
  const details = joinDetails(
    row.number && t('cards.numberLabel', {number: row.number}),
    row.state && row.state !== 'active' && t(`cards.states.${row.state}`),
    row.validFrom && t('cards.startsOn', {date: formatDate(row.validFrom)}),
    row.expiresOn &&
      t('cardImport.expiresOn', {date: formatDate(row.expiresOn)}),
    row.accessLevels.map(({name}) => name).join(', '),
  );

  return (
    <View accessible style={styles.row}>
      <Icon
        name={hasProblems ? 'alert' : 'checkCircle'}
        color={hasProblems ? colors.statusCritical : colors.statusSecure}
      />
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
