import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Account, TwoStepSetup} from '../../api/account';
import {createReauthenticationSchema} from '../../domain/credentialForms';
import {describeTwoStep} from '../../i18n/operatorText';
import {useFormatter} from '../../i18n/useFormatter';
import {useCreateTwoStepSetup, useDisableTwoStep} from '../../queries/account';
import {useIsOnline} from '../../session/connectionHooks';
import {colors} from '../../theme';
import {joinDetails} from '../../utils/text';
import {AppText, Button, StatusPanel} from '../common';
import {
  CodeField,
  CredentialErrorBanner,
  PasswordField,
  useCredentialFieldError,
} from '../credentials';

type Props = {
  account: Account;
  onSetupCreated: (setup: TwoStepSetup) => void;
  onDisabled: () => void;
};

/** Shows the state of the second step, and takes the credentials that any change of it needs. */
export function TwoStepSettings({account, onSetupCreated, onDisabled}: Props) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const isOnline = useIsOnline();
  const isOn = account.twoStepEnabledAt !== null;
  const creation = useCreateTwoStepSetup();
  const removal = useDisableTwoStep(onDisabled);
  const error = creation.error ?? removal.error;
  const {control, handleSubmit, setError, setFocus} = useForm({
    resolver: yupResolver(createReauthenticationSchema(isOn)),
    defaultValues: {password: '', code: ''},
  });
  useCredentialFieldError(error, setError, 'password', 'code');

  const createSetup = handleSubmit(({password, code}) => {
    removal.reset();
    creation.mutate(
      {password, code: isOn ? code : undefined},
      {onSuccess: onSetupCreated},
    );
  });
  const disableTwoStep = handleSubmit(credentials => {
    creation.reset();
    removal.mutate(credentials);
  });

  return (
    <>
      <StatusPanel
        badge={isOn ? 'shieldCheck' : 'shieldOff'}
        tone={isOn ? 'secure' : 'neutral'}
        title={describeTwoStep(t, formatter, account)}
        details={
          isOn
            ? joinDetails(
                t('account.twoStep.recoveryCodeCount', {
                  count: account.recoveryCodeCount,
                }),
                account.isTwoStepRequired && t('account.twoStep.required'),
              )
            : t('account.twoStep.benefit')
        }
      />
      {isOn && (
        <AppText variant="secondary" color={colors.foregroundSecondary}>
          {t('account.twoStep.replacementHint')}
        </AppText>
      )}
      <PasswordField
        control={control}
        name="password"
        label={t('account.password.current')}
        enterKeyHint={isOn ? 'next' : 'go'}
        onSubmitEditing={() => (isOn ? setFocus('code') : createSetup())}
      />
      {isOn && (
        <CodeField
          control={control}
          name="code"
          acceptsRecoveryCode
          enterKeyHint="done"
        />
      )}
      <CredentialErrorBanner error={error} />
      <Button
        label={t(isOn ? 'account.twoStep.replace' : 'account.twoStep.start')}
        isDisabled={!isOnline || removal.isPending}
        isBusy={creation.isPending}
        onPress={createSetup}
      />
      {isOn && !account.isTwoStepRequired && (
        <Button
          variant="destructiveSecondary"
          label={t('account.twoStep.disable')}
          isDisabled={!isOnline || creation.isPending}
          isBusy={removal.isPending}
          onPress={disableTwoStep}
        />
      )}
    </>
  );
}
