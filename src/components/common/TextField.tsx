import {useState, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {
  StyleSheet,
  type TextInput,
  View,
  type TextInputProps,
} from 'react-native';
import {colors, spacing} from '../../theme';
import {AppTextInput} from './AppTextInput';
import {Field, inputStyles, type FieldProps} from './Field';
import {IconButton} from './IconButton';

export type TextFieldProps = Omit<TextInputProps, 'style'> &
  FieldProps & {
    ref?: Ref<TextInput>;
    /** Masks the text and adds a button that reveals it. */
    isSecret?: boolean;
  };

export function TextField({
  label,
  error,
  hint,
  style,
  isSecret,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View
        style={[
          inputStyles.box,
          isFocused && inputStyles.focused,
          error !== undefined && inputStyles.invalid,
        ]}
      >
        <AppTextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={isSecret && !isRevealed}
          style={[
            inputStyles.text,
            inputProps.multiline && styles.multiline,
            inputProps.readOnly && styles.readOnly,
          ]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {isSecret && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eyeOff' : 'eye'}
            label={t(isRevealed ? 'common.hide' : 'common.show', {label})}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 88,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  readOnly: {color: colors.foregroundSecondary},
});
