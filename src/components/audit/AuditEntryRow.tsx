import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {AuditEntry} from '../../api/audit';
import {useIsNarrowWindow, useTextColumnStyle} from '../../hooks/useLayout';
import {useFormatter} from '../../i18n/useFormatter';
import {useArea} from '../../navigation/areaContext';
import {colors, spacing} from '../../theme';
import {joinDetails} from '../../utils/text';
import {AppText, IconBadge, Touchable} from '../common';
import {
  getOperatorLabel,
  getEntryBadge,
  getEntryTitle,
  summarizeChanges,
} from './presentation';

type Props = {
  entry: AuditEntry;
  /** For a list of one target's entries. */
  isTargetHidden?: boolean;
  onPress: (entry: AuditEntry) => void;
};

export const AuditEntryRow = memo(({entry, isTargetHidden, onPress}: Props) => {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {selectedRoute} = useArea();
  const isNarrow = useIsNarrowWindow();
  const titleStyle = useTextColumnStyle();
  const isHighlighted =
    selectedRoute?.name === 'AuditEntryDetail' &&
    selectedRoute.params.entry.id === entry.id;
  const subtitle = joinDetails(
    !isTargetHidden && entry.targetName,
    summarizeChanges(t, formatter, entry),
  );

  return (
    <Touchable
      onPress={() => onPress(entry)}
      style={[styles.row, isHighlighted && styles.highlighted]}
      pressedStyle={styles.pressed}
    >
      {!isNarrow && <IconBadge {...getEntryBadge(entry)} />}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" style={titleStyle}>
            {getEntryTitle(t, entry)}
          </AppText>
          <AppText
            variant="caption"
            color={colors.foregroundTertiary}
            isTabular
          >
            {formatter.formatTimeWithSeconds(entry.time)}
          </AppText>
        </View>
        {subtitle !== '' && (
          <AppText
            variant="secondary"
            color={colors.foregroundSecondary}
            numberOfLines={3}
          >
            {subtitle}
          </AppText>
        )}
        <AppText
          variant="caption"
          color={colors.foregroundTertiary}
          numberOfLines={1}
        >
          {getOperatorLabel(t, entry)}
        </AppText>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  highlighted: {backgroundColor: colors.primaryContainer},
  pressed: {backgroundColor: colors.surfaceActive},
  text: {flex: 1, gap: 1},
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
