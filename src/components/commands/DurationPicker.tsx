import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  MAX_UNLOCK_MINUTES,
  MIN_UNLOCK_MINUTES,
  parseUnlockMinutes,
} from '../../domain/commands';
import {colors, spacing, typography} from '../../theme';
import {AppTextInput, AppText, Chip, IconButton} from '../common';

const PRESET_MINUTES = [5, 15, 30, 60, 120];

type Props = {text: string; onChangeText: (text: string) => void};

/** Takes a number of minutes by stepper, preset or keypad. */
export function DurationPicker({text, onChangeText}: Props) {
  const {t} = useTranslation();
  const minuteCount = parseUnlockMinutes(text);

  function stepDuration(step: number) {
    const nextMinuteCount = Math.min(
      Math.max((Number(text) || 0) + step, MIN_UNLOCK_MINUTES),
      MAX_UNLOCK_MINUTES,
    );
    onChangeText(String(nextMinuteCount));
  }

  return (
    <View style={styles.picker}>
      <View>
        <View style={styles.stepper}>
          <IconButton
            icon="minus"
            variant="selected"
            label={t('commands.duration.decrease')}
            isDisabled={minuteCount === MIN_UNLOCK_MINUTES}
            onPress={() => stepDuration(-1)}
          />
          <AppTextInput
            aria-label={t('commands.duration.label')}
            value={text}
            onChangeText={onChangeText}
            inputMode="numeric"
            enterKeyHint="done"
            maxLength={String(MAX_UNLOCK_MINUTES).length}
            maxFontSizeMultiplier={1.2}
            selectTextOnFocus
            style={styles.input}
          />
          <IconButton
            icon="add"
            variant="selected"
            label={t('commands.duration.increase')}
            isDisabled={minuteCount === MAX_UNLOCK_MINUTES}
            onPress={() => stepDuration(1)}
          />
        </View>
        {minuteCount === undefined ? (
          <AppText
            role="alert"
            variant="secondary"
            color={colors.statusCritical}
            isCentered
          >
            {t('commands.duration.invalid', {
              min: MIN_UNLOCK_MINUTES,
              max: MAX_UNLOCK_MINUTES,
            })}
          </AppText>
        ) : (
          <AppText
            variant="secondary"
            color={colors.foregroundSecondary}
            isCentered
          >
            {t('commands.duration.unit', {count: minuteCount})}
          </AppText>
        )}
      </View>
      <View style={styles.presets}>
        {PRESET_MINUTES.map(count => (
          <Chip
            key={count}
            label={String(count)}
            accessibilityLabel={`${count} ${t('commands.duration.unit', {count})}`}
            isSelected={count === minuteCount}
            onPress={() => onChangeText(String(count))}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {gap: spacing.lg},
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  input: {
    ...typography.display,
    width: 112,
    padding: 0,
    color: colors.foreground,
    textAlign: 'center',
  },
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
