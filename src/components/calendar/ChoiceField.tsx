import {Keyboard, StyleSheet} from 'react-native';
import {colors, spacing} from '../../theme';
import {AppText, Field, inputStyles, Touchable} from '../common';
import {Icon} from '../icons';

type Props = {
  label: string;
  /** Empty shows `placeholder`. */
  valueText: string;
  placeholder: string;
  error?: string;
  isDisabled: boolean;
  onPress: () => void;
};

/** A field whose value is picked in a sheet. */
export function ChoiceField({
  label,
  valueText,
  placeholder,
  error,
  isDisabled,
  onPress,
}: Props) {
  return (
    <Field label={label} error={error}>
      <Touchable
        aria-label={`${label}, ${valueText || placeholder}`}
        isDisabled={isDisabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[
          inputStyles.box,
          styles.box,
          error !== undefined && inputStyles.invalid,
        ]}
      >
        <AppText
          color={valueText ? colors.foreground : colors.foregroundTertiary}
          style={styles.text}
        >
          {valueText || placeholder}
        </AppText>
        <Icon name="chevronDown" size={18} color={colors.foregroundTertiary} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {gap: spacing.sm, paddingHorizontal: 14, paddingVertical: spacing.sm},
  text: {flex: 1},
});
