import * as yup from 'yup';
import {hasErrorCode} from '../api/apiError';

export const MAX_USERNAME_LENGTH = 64;
export const MAX_PASSWORD_LENGTH = 256;

export const passwordSchema = yup
  .string()
  .required('signIn.errors.passwordRequired')
  .max(MAX_PASSWORD_LENGTH);

/** Messages are translation keys. */
export const signInFormSchema = yup.object({
  username: yup
    .string()
    .trim()
    .required('signIn.errors.usernameRequired')
    .max(MAX_USERNAME_LENGTH),
  password: passwordSchema,
  isUsernameRemembered: yup.boolean().required(),
});

export type SignInFormValues = yup.InferType<typeof signInFormSchema>;

/** With the answers to the further steps that the server has asked for. */
export type SignInInput = SignInFormValues & {
  newPassword?: string;
  code?: string;
};

/** Includes the wrong password or code that starts the lockout. */
export function isLockoutError(error: unknown): boolean {
  return (
    hasErrorCode(
      error,
      'INVALID_CREDENTIALS',
      'INVALID_CODE',
      'ACCOUNT_LOCKED',
    ) &&
    (error.code === 'ACCOUNT_LOCKED' ||
      error.problem?.lockedUntil !== undefined)
  );
}
