import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {getAccessPointLocation} from '../../domain/accessPoint';
import {useIsNarrowWindow} from '../../hooks/useLayout';
import {useFormatSchedule} from '../../i18n/scheduleText';
import {colors, sizes, spacing} from '../../theme';
import {AppText, Chip, IconBadge, ListRow} from '../common';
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
  const hasIcon = !useIsNarrowWindow();
  const {entry, name, point, schedule} = row;
  const isValid = point !== undefined && schedule !== undefined;
  const scheduleName = schedule?.name ?? t('levels.entry.chooseSchedule');

  return (
    <>
      <ListRow
        title={name}
        subtitle={point && getAccessPointLocation(point)}
        leading={
          hasIcon && (
            <IconBadge
              icon={entry.targetType === 'door' ? 'door' : 'elevator'}
              tone={isValid ? 'primary' : 'critical'}
            />
          )
        }
        action={
          onPress ? (
            <View style={styles.schedule}>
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
            </View>
          ) : (
            <AppText
              variant="label"
              color={colors.foregroundSecondary}
              numberOfLines={2}
              style={styles.schedule}
            >
              {schedule?.name}
            </AppText>
          )
        }
      />
      <View style={[styles.hours, hasIcon && styles.indentedHours]}>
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
    </>
  );
});

const styles = StyleSheet.create({
  // A long schedule name must not take the width of the door's name.
  schedule: {maxWidth: 124},
  // Aligned with the row's text, across the width of the schedule chip too.
  hours: {
    marginTop: -spacing.sm,
    paddingHorizontal: 14,
    paddingBottom: 10,
  },
  indentedHours: {marginLeft: sizes.rowIcon + spacing.md},
});
