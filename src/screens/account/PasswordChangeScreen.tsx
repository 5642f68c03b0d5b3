import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button, DiscardGuard} from '../../components/common';
import {
  CredentialErrorBanner,
  NewPasswordFields,
  PasswordField,
  useCredentialFieldError,
} from '../../components/credentials';
import {DetailScreen, ScrollContent} from '../../components/layout';
import {passwordChangeFormSchema} from '../../domain/credentialForms';
import {useEditorExit} from '../../hooks/useEditorExit';
import {useChangePassword} from '../../queries/account';
import {useIsOnline} from '../../session/connectionHooks';
import {useToastStore} from '../../stores';

export function PasswordChangeScreen() {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const showToast = useToastStore(state => state.showToast);
  const {isClosing, closeEditor} = useEditorExit();
  const change = useChangePassword();
  // Not useDraftForm: a draft would keep the passwords after the session.
  const {control, handleSubmit, setError, setFocus, formState} = useForm({
    resolver: yupResolver(passwordChangeFormSchema),
    defaultValues: {password: '', newPassword: '', repeatedPassword: ''},
  });
  useCredentialFieldError(change.error, setError, 'password', 'newPassword');

  const submitForm = handleSubmit(({password, newPassword}) =>
    change.mutate(
      {currentPassword: password, newPassword},
      {
        onSuccess() {
          showToast(t('account.password.changed'));
          closeEditor();
        },
      },
    ),
  );

  return (
    <DetailScreen
      title={t('account.password.title')}
      isEditor
      footer={
        <>
          <CredentialErrorBanner error={change.error} />
          <Button
            label={t('account.password.title')}
            isDisabled={!isOnline}
            isBusy={change.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollContent>
        <PasswordField
          control={control}
          name="password"
          label={t('account.password.current')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('newPassword')}
        />
        <NewPasswordFields
          control={control}
          name="newPassword"
          repeatedName="repeatedPassword"
          setFocus={setFocus}
          onSubmit={submitForm}
        />
      </ScrollContent>
      <DiscardGuard hasUnsavedChanges={formState.isDirty && !isClosing} />
    </DetailScreen>
  );
}
