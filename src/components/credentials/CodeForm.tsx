import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';
import {codeFormSchema} from '../../domain/credentialForms';
import {Button} from '../common';
import {CodeField} from './CodeField';
import {CredentialErrorBanner, useCredentialFieldError} from './errors';

export type CodeFormProps = {
  submitLabel: string;
  request: {error: unknown; isPending: boolean};
  onSubmit: (code: string) => void;
};

/** With `isSetup`, the form stands below the setup's instructions, and only the authenticator's code confirms it. */
export function CodeForm({
  submitLabel,
  request,
  onSubmit,
  isSetup,
}: CodeFormProps & {isSetup?: boolean}) {
  const {control, handleSubmit, setError} = useForm({
    resolver: yupResolver(codeFormSchema),
    defaultValues: {code: ''},
  });
  useCredentialFieldError(request.error, setError, 'code');
  const submitForm = handleSubmit(({code}) => onSubmit(code));

  return (
    <>
      <CredentialErrorBanner error={request.error} />
      <CodeField
        control={control}
        name="code"
        acceptsRecoveryCode={!isSetup}
        autoFocus={!isSetup}
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label={submitLabel}
        isBusy={request.isPending}
        onPress={submitForm}
      />
    </>
  );
}
