import * as yup from 'yup';
import {MAX_PASSWORD_LENGTH, passwordSchema} from './signInForm';

export const MIN_PASSWORD_LENGTH = 12;
export const MAX_CODE_LENGTH = 64;

// Messages are translation keys.
const codeSchema = yup.string().trim().required('account.errors.codeRequired');

export const codeFormSchema = yup.object({code: codeSchema});

export const newPasswordFormSchema = yup.object({
  newPassword: yup
    .string()
    .defined()
    .min(MIN_PASSWORD_LENGTH, 'account.errors.passwordTooShort')
    .max(MAX_PASSWORD_LENGTH),
  repeatedPassword: yup
    .string()
    .defined()
    .oneOf([yup.ref('newPassword')], 'account.errors.passwordsDiffer'),
});

export const passwordChangeFormSchema = newPasswordFormSchema.shape({
  password: passwordSchema,
});

export function createReauthenticationSchema(isCodeRequired: boolean) {
  return yup.object({
    password: passwordSchema,
    code: isCodeRequired ? codeSchema : yup.string().defined(),
  });
}
