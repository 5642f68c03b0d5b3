import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {newPasswordFormSchema} from '../../domain/credentialForms';
import {Button} from '../common';
import {
  CodeForm,
  CredentialErrorBanner,
  NewPasswordFields,
  TwoStepSetupForm,
  useCredentialFieldError,
} from '../credentials';
import {SignInHelp} from './SignInHelp';
import type {SignInFlow, SignInStep} from './useSignInFlow';

type Props = {flow: SignInFlow; step: SignInStep};

export function SignInStepForm({flow, step}: Props) {
  const {t} = useTranslation();
  const codeFormProps = {
    submitLabel: t('signIn.submit'),
    request: flow.request,
    onSubmit: (code: string) => flow.submitInput({...step.input, code}),
  };

  switch (step.name) {
    case 'newPassword':
      return <NewPasswordForm flow={flow} step={step} />;
    case 'setup':
      return (
        <TwoStepSetupForm
          key={step.setup.key}
          setup={step.setup}
          {...codeFormProps}
        />
      );
    case 'code':
      return (
        <>
          <CodeForm {...codeFormProps} />
          <SignInHelp text={t('signIn.lostPhone')} />
        </>
      );
  }
}

function NewPasswordForm({flow: {request, submitInput}, step}: Props) {
  const {t} = useTranslation();
  const {control, handleSubmit, setError, setFocus} = useForm({
    resolver: yupResolver(newPasswordFormSchema),
    defaultValues: {newPassword: '', repeatedPassword: ''},
  });
  useCredentialFieldError(request.error, setError, 'newPassword');
  const submitForm = handleSubmit(({newPassword}) =>
    submitInput({...step.input, newPassword}),
  );

  return (
    <>
      <CredentialErrorBanner error={request.error} />
      <NewPasswordFields
        control={control}
        name="newPassword"
        repeatedName="repeatedPassword"
        setFocus={setFocus}
        onSubmit={submitForm}
      />
      <Button
        label={t('signIn.continue')}
        isBusy={request.isPending}
        onPress={submitForm}
      />
    </>
  );
}
