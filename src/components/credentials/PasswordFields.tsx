import type {ComponentProps} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {MAX_PASSWORD_LENGTH} from '../../domain/signInForm';
import {FormTextField} from '../common';

type Props<Values extends FieldValues> = ComponentProps<
  typeof FormTextField<Values>
>;

export function PasswordField<Values extends FieldValues>(
  props: Props<Values>,
) {
  return (
    <FormTextField
      isSecret
      maxLength={MAX_PASSWORD_LENGTH}
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      enterKeyHint="go"
      {...props}
    />
  );
}

type NewPasswordProps<Values extends FieldValues> = {
  control: Props<Values>['control'];
  name: Props<Values>['name'];
  repeatedName: Props<Values>['name'];
  setFocus: (name: Props<Values>['name']) => void;
  onSubmit: () => void;
};

export function NewPasswordFields<Values extends FieldValues>({
  control,
  name,
  repeatedName,
  setFocus,
  onSubmit,
}: NewPasswordProps<Values>) {
  const {t} = useTranslation();
  return (
    <>
      <PasswordField
        control={control}
        name={name}
        label={t('account.password.new')}
        hint={t('account.password.hint')}
        autoComplete="new-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus(repeatedName)}
      />
      <PasswordField
        control={control}
        name={repeatedName}
        label={t('account.password.repeated')}
        autoComplete="new-password"
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}
