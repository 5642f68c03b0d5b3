import {yupResolver} from '@hookform/resolvers/yup';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ServerProfile} from '../../domain/serverProfile';
import {
  MAX_USERNAME_LENGTH,
  signInFormSchema,
  type SignInFormValues,
} from '../../domain/signInForm';
import {useIsShortWindow} from '../../hooks/useLayout';
import {spacing} from '../../theme';
import {Button, FormTextField, SwitchField} from '../common';
import {PasswordField} from '../credentials';
import {SignInHelp} from './SignInHelp';
import {SignInNotice} from './SignInNotice';
import type {SignInFlow} from './useSignInFlow';

type Props = {server: ServerProfile; flow: SignInFlow};

export function SignInForm({server, flow}: Props) {
  const {t} = useTranslation();
  const isRow = useIsShortWindow();
  const {request: signIn, lastUser} = flow;
  const {control, handleSubmit, setFocus} = useForm<SignInFormValues>({
    resolver: yupResolver(signInFormSchema),
    defaultValues: {
      username: lastUser?.username ?? server.rememberedUsername ?? '',
      password: '',
      isUsernameRemembered:
        lastUser?.isUsernameRemembered ?? server.rememberedUsername !== null,
    },
  });
  const submitForm = handleSubmit(values => flow.submitInput(values));

  return (
    <>
      <SignInNotice
        serverId={server.id}
        error={signIn.error}
        hasSentNewPassword={signIn.variables?.newPassword !== undefined}
      />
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
        <PasswordField
          control={control}
          name="password"
          label={t('signIn.password')}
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
      <SignInHelp text={t('signIn.forgottenPassword')} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: {gap: spacing.md},
  row: {flexDirection: 'row'},
  cell: {flex: 1},
});
