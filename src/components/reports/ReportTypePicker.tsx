import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ReportType} from '../../domain/reportForm';
import {useIsLargeText} from '../../hooks/useLayout';
import {colors, spacing} from '../../theme';
import {AppText, inputStyles, Touchable} from '../common';
import {Icon, type IconName} from '../icons';

const ICON_BY_REPORT_TYPE: Record<ReportType, IconName> = {
  cardList: 'card',
  doorEvents: 'door',
  accessLevelMembers: 'key',
  doorAccess: 'users',
  alarmHistory: 'alarm',
  auditTrail: 'audit',
  unusedCards: 'clock',
  summary: 'chart',
};

type Props = {
  types: ReportType[];
  value: ReportType;
  onChange: (type: ReportType) => void;
};

export function ReportTypePicker({types, value, onChange}: Props) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={t('reports.type')} style={styles.grid}>
      {types.map(type => {
        const isSelected = type === value;
        const color = isSelected
          ? colors.onPrimaryContainer
          : colors.foregroundSecondary;
        return (
          <Touchable
            key={type}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(type)}
            style={[
              inputStyles.box,
              styles.option,
              isLargeText && styles.largeTextOption,
              isSelected && styles.selected,
            ]}
          >
            <Icon name={ICON_BY_REPORT_TYPE[type]} size={18} color={color} />
            <AppText variant="label" color={color} style={styles.label}>
              {t(`reports.types.${type}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  option: {
    flexBasis: '40%',
    minWidth: 136,
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: 'transparent',
  },
  largeTextOption: {flexBasis: 272},
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  label: {flex: 1},
});
