import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/apiError';
import {useSessionStore} from '../../stores';
import {Banner, ErrorBanner} from '../common';

const REFUSAL_CODES = [
  'INVALID_CREDENTIALS',
  'ACCOUNT_LOCKED',
  'LICENSE_SEATS_FULL',
  'TOO_MANY_REQUESTS',
] as const;

/** Explains the last refusal or, before any attempt, why the previous session ended. */
export function SignInNotice({
  serverId,
  error,
}: {
  serverId: string;
  error: unknown;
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
  const refusalCode =
    hasErrorCode(error, 'INVALID_CREDENTIALS') && error.problem?.lockedUntil
      ? 'ACCOUNT_LOCKED'
      : REFUSAL_CODES.find(code => hasErrorCode(error, code));
  if (refusalCode) {
    return (
      <Banner
        tone="critical"
        {...t(`signIn.refusals.${refusalCode}`, {returnObjects: true})}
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
