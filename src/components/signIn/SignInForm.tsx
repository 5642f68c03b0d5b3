import {yupResolver} from '@hookform/resolvers/yup';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ServerProfile} from '../../domain/serverProfile';
import {
  MAX_PASSWORD_LENGTH,
  MAX_USERNAME_LENGTH,
  signInFormSchema,
  type SignInFormValues,
} from '../../domain/signInForm';
import {useIsShortWindow} from '../../hooks/useLayout';
import {useSignIn} from '../../queries/signIn';
import {spacing} from '../../theme';
import {Button, FormTextField, SwitchField} from '../common';
import {SignInNotice} from './SignInNotice';

export function SignInForm({server}: {server: ServerProfile}) {
  const {t} = useTranslation();
  const isRow = useIsShortWindow();
  const signIn = useSignIn(server);
  const {control, handleSubmit, setFocus} = useForm<SignInFormValues>({
    resolver: yupResolver(signInFormSchema),
    defaultValues: {
      username: server.rememberedUsername ?? '',
      password: '',
      isUsernameRemembered: server.rememberedUsername !== null,
    },
  });
  const submitForm = handleSubmit(values => signIn.mutate(values));

  return (
    <>
      <SignInNotice serverId={server.id} error={signIn.error} />
      <View style={[styles.fields, isRow && styles.row]}>
        <FormTextField
          control={control}
          name="username"
          label={t('signIn.username')}
          maxLength={MAX_USERNAME_LENGTH}
          autoCapitalize="none"
          autoComplete="username"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
          style={isRow && styles.cell}
        />
        <FormTextField
          control={control}
          name="password"
          label={t('signIn.password')}
          isSecret
          maxLength={MAX_PASSWORD_LENGTH}
          autoCapitalize="none"
          autoComplete="current-password"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={signIn.isPending ? undefined : () => submitForm()}
          style={isRow && styles.cell}
        />
      </View>
      <Controller
        control={control}
        name="isUsernameRemembered"
        render={({field}) => (
          <SwitchField
            label={t('signIn.rememberUsername')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Button
        label={t('signIn.submit')}
        isBusy={signIn.isPending}
        onPress={submitForm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fields: {gap: spacing.md},
  row: {flexDirection: 'row'},
  cell: {flex: 1},
});
