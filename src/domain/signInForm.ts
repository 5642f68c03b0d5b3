import * as yup from 'yup';

export const MAX_USERNAME_LENGTH = 64;
export const MAX_PASSWORD_LENGTH = 256;

/** Messages are translation keys. */
export const signInFormSchema = yup.object({
  username: yup
    .string()
    .trim()
    .required('signIn.errors.usernameRequired')
    .max(MAX_USERNAME_LENGTH),
  password: yup
    .string()
    .required('signIn.errors.passwordRequired')
    .max(MAX_PASSWORD_LENGTH),
  isUsernameRemembered: yup.boolean().required(),
});

export type SignInFormValues = yup.InferType<typeof signInFormSchema>;
