import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/apiError';
import {isLockoutError} from '../../domain/signInForm';
import {useSessionStore} from '../../stores';
import {Banner, ErrorBanner} from '../common';

const SIGN_IN_ERROR_CODES = [
  'INVALID_CREDENTIALS',
  'TEMPORARY_PASSWORD_EXPIRED',
  'LICENSE_SEATS_FULL',
  'TOO_MANY_REQUESTS',
] as const;

/** Shows the last attempt's `error` or, before any attempt, why the previous session ended. */
export function SignInNotice({
  serverId,
  error,
  hasSentNewPassword,
}: {
  serverId: string;
  error: unknown;
  hasSentNewPassword: boolean;
}) {
  const {t} = useTranslation();
  const prompt = useSessionStore(state => state.signInPrompt);

  if (hasErrorCode(error, 'ACCOUNT_LOCKED') && !error.problem?.lockedUntil) {
    return (
      <Banner
        tone="critical"
        title={t('signIn.refusals.ACCOUNT_LOCKED.title')}
        message={t('signIn.disabledAccount')}
      />
    );
  }
  const errorCode = isLockoutError(error)
    ? 'ACCOUNT_LOCKED'
    : SIGN_IN_ERROR_CODES.find(code => hasErrorCode(error, code));
  // The temporary password was accepted a step earlier, so a request whose response was lost may have replaced it.
  if (errorCode === 'INVALID_CREDENTIALS' && hasSentNewPassword) {
    return (
      <Banner
        tone="warning"
        {...t('signIn.replacedPassword', {returnObjects: true})}
      />
    );
  }
  if (errorCode) {
    return (
      <Banner
        tone="critical"
        {...t(`signIn.refusals.${errorCode}`, {returnObjects: true})}
      />
    );
  }
  if (error) {
    return <ErrorBanner error={error} />;
  }
  if (
    prompt?.serverId === serverId &&
    prompt.endReason !== 'signedOut' &&
    prompt.endReason !== 'passwordRequested'
  ) {
    return (
      <Banner
        tone="warning"
        icon="clock"
        {...t(`signIn.endReasons.${prompt.endReason}`, {returnObjects: true})}
      />
    );
  }
  return null;
}
