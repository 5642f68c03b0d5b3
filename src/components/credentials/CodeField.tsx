import {useState, type ComponentProps} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_CODE_LENGTH} from '../../domain/credentialForms';
import {FormTextField, TextButton} from '../common';

type Props<Values extends FieldValues> = Omit<
  ComponentProps<typeof FormTextField<Values>>,
  'label'
> & {acceptsRecoveryCode: boolean};

export function CodeField<Values extends FieldValues>({
  acceptsRecoveryCode,
  ...fieldProps
}: Props<Values>) {
  const {t} = useTranslation();
  const [kind, setKind] = useState<'app' | 'recovery'>('app');
  const otherKind = kind === 'app' ? 'recovery' : 'app';

  return (
    <>
      {/* iOS keeps the open keyboard's type until the input is mounted again. */}
      <FormTextField
        key={kind}
        label={t(`account.codes.${kind}.label`)}
        inputMode={kind === 'app' ? 'numeric' : 'text'}
        maxLength={MAX_CODE_LENGTH}
        autoCapitalize="none"
        autoComplete={kind === 'app' ? 'one-time-code' : 'off'}
        autoCorrect={false}
        enterKeyHint="go"
        {...fieldProps}
      />
      {acceptsRecoveryCode && (
        <View style={styles.link}>
          <TextButton
            label={t(`account.codes.${otherKind}.use`)}
            onPress={() => setKind(otherKind)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({link: {alignItems: 'flex-start'}});
