import type {Ref} from 'react';
import {TextInput, type TextInputProps} from 'react-native';
import {useRecordActivity} from '../../session/activity';
import {colors, MAX_FONT_SCALE} from '../../theme';

/** A TextInput in the app's colors. Typing counts as activity, since the keyboard's touches do not reach the app. */
export function AppTextInput({
  onChangeText,
  ...inputProps
}: TextInputProps & {ref?: Ref<TextInput>}) {
  const recordActivity = useRecordActivity();
  return (
    <TextInput
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.foregroundTertiary}
      selectionColor={colors.primary}
      onChangeText={text => {
        recordActivity();
        onChangeText?.(text);
      }}
      {...inputProps}
    />
  );
}
