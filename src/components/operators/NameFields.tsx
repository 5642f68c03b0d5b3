import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_DISPLAY_NAME_LENGTH} from '../../domain/operatorForm';
import {MAX_USERNAME_LENGTH} from '../../domain/signInForm';
import {spacing} from '../../theme';
import {FormTextField} from '../common';
import type {OperatorFieldProps} from './useOperatorForm';

export function NameFields({form, isDisabled}: OperatorFieldProps) {
  const {t} = useTranslation();
  const {control, setFocus} = form.methods;
  return (
    <View style={styles.fields}>
      <FormTextField
        control={control}
        name="displayName"
        label={t('operators.fields.displayName')}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('username')}
        readOnly={isDisabled}
      />
      <FormTextField
        control={control}
        name="username"
        label={t('operators.fields.username')}
        maxLength={MAX_USERNAME_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        readOnly={isDisabled}
      />
    </View>
  );
}

const styles = StyleSheet.create({fields: {gap: spacing.md}});
