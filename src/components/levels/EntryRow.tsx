import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {getAccessPointLocation} from '../../domain/accessPoint';
import {useIsLargeText, useIsNarrowWindow} from '../../hooks/useLayout';
import {useFormatSchedule} from '../../i18n/scheduleText';
import {colors, spacing} from '../../theme';
import {AppText, Chip, IconBadge} from '../common';
import type {ResolvedEntry} from './resolveEntries';

type Props = {
  row: ResolvedEntry;
  /** Undefined makes the row read-only. */
  onPress: ((row: ResolvedEntry) => void) | undefined;
  isDisabled: boolean;
};

export const EntryRow = memo(({row, onPress, isDisabled}: Props) => {
  const {t} = useTranslation();
  const formatSchedule = useFormatSchedule();
  const isNarrow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  const {entry, name, point, schedule} = row;
  const isValid = point !== undefined && schedule !== undefined;
  const scheduleName = schedule?.name ?? t('levels.entry.chooseSchedule');

  return (
    <View style={styles.row}>
      {!isNarrow && (
        <IconBadge
          icon={entry.targetType === 'door' ? 'door' : 'elevator'}
          tone={isValid ? 'primary' : 'critical'}
        />
      )}
      <View style={styles.body}>
        <View style={styles.columns}>
          <View
            accessible
            style={[styles.names, isLargeText && styles.fullWidth]}
          >
            <AppText variant="bodyStrong">{name}</AppText>
            {point && (
              <AppText variant="secondary" color={colors.foregroundSecondary}>
                {getAccessPointLocation(point)}
              </AppText>
            )}
          </View>
          {onPress ? (
            <Chip
              label={scheduleName}
              accessibilityLabel={t('levels.entry.schedule', {
                name,
                scheduleName,
              })}
              trailingIcon="chevronDown"
              isInvalid={!isValid}
              isDisabled={isDisabled}
              onPress={() => {
                Keyboard.dismiss();
                onPress(row);
              }}
            />
          ) : (
            <AppText
              variant="label"
              color={colors.foregroundSecondary}
              style={styles.scheduleName}
            >
              {schedule?.name}
            </AppText>
          )}
        </View>
        <AppText
          variant="caption"
          color={isValid ? colors.foregroundTertiary : colors.statusCritical}
          isTabular
        >
          {isValid
            ? formatSchedule(schedule)
            : t(
                point
                  ? 'levels.entry.scheduleRemoved'
                  : 'levels.entry.targetRemoved',
              )}
        </AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  body: {flex: 1, gap: spacing.xs},
  // The schedule wraps below the names when they do not fit beside it on one line each.
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 6,
  },
  names: {flexGrow: 1, flexShrink: 1},
  fullWidth: {width: '100%'},
  scheduleName: {flexShrink: 1},
});
