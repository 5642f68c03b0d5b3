import {useEffect} from 'react';
import type {FieldPath, FieldValues, UseFormSetError} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/apiError';
import {isLockoutError} from '../../domain/signInForm';
import {Banner, ErrorBanner} from '../common';

const FIELD_ERRORS = [
  {code: 'INVALID_CREDENTIALS', name: 'password'},
  {code: 'INVALID_CODE', name: 'code'},
  {code: 'PASSWORD_TOO_COMMON', name: 'newPassword'},
  {code: 'PASSWORD_UNCHANGED', name: 'newPassword'},
] as const;

function findFieldError(error: unknown) {
  return isLockoutError(error)
    ? undefined
    : FIELD_ERRORS.find(({code}) => hasErrorCode(error, code));
}

/** Shows a refused password or code beside its field, which must be one of `names`. */
export function useCredentialFieldError<Values extends FieldValues>(
  error: unknown,
  setError: UseFormSetError<Values>,
  ...names: FieldPath<Values>[]
): void {
  const fieldError = findFieldError(error);
  const name = names.find(candidate => candidate === fieldError?.name);
  useEffect(() => {
    if (name && fieldError) {
      const message = `account.refusals.${fieldError.code}`;
      setError(name, {type: 'server', message}, {shouldFocus: true});
    }
  }, [error, fieldError, name, setError]);
}

/** Shows the failures that `useCredentialFieldError` does not. */
export function CredentialErrorBanner({error}: {error: unknown}) {
  const {t} = useTranslation();
  if (!error || findFieldError(error)) {
    return null;
  }
  const errorCode = isLockoutError(error)
    ? 'ACCOUNT_LOCKED'
    : (['LICENSE_SEATS_FULL', 'TOO_MANY_REQUESTS'] as const).find(code =>
        hasErrorCode(error, code),
      );
  return errorCode ? (
    <Banner
      tone="critical"
      {...t(`signIn.refusals.${errorCode}`, {returnObjects: true})}
    />
  ) : (
    <ErrorBanner error={error} />
  );
}
