import {useMemo} from 'react';
import type {
  BiometricFailure,
  BiometricPrompt,
  BiometricReadResult,
} from '../services/biometrics';
import {useServices, type Services} from '../services/services';
import {useStores, type Stores} from '../stores';
import {getAccountKey} from '../stores/sessionStore';
import {
  isBiometricUnlockEnabled,
  useSessionManager,
  type SessionManager,
} from './sessionManager';

export function useBiometricLock() {
  const services = useServices();
  const stores = useStores();
  const sessionManager = useSessionManager();
  return useMemo(
    () => createBiometricLock(services, stores, sessionManager),
    [services, stores, sessionManager],
  );
}

function createBiometricLock(
  {biometricStorage}: Services,
  stores: Stores,
  sessionManager: SessionManager,
) {
  const {credentialStorage} = sessionManager;

  /** The credentials stay in memory, so the socket and the alerts continue behind the lock screen. */
  function lockIfEnabled(): void {
    const {session, credentials} = stores.session.getState();
    if (
      session &&
      credentials &&
      isBiometricUnlockEnabled(stores.settings.getState(), session)
    ) {
      stores.session.setState({isLocked: true});
    }
  }

  /** Resolves to the reason why the app is still locked, or to null. */
  async function unlockSession(
    prompt: BiometricPrompt,
  ): Promise<BiometricFailure | null> {
    const storedCredentials = await credentialStorage.readCredentials();
    const result = await biometricStorage.readToken(prompt);
    if ('failure' in result) {
      return result.failure;
    }
    if (!storedCredentials) {
      return 'invalidated';
    }
    // Ends the session instead if its deadline passed while the prompt was open.
    sessionManager.recordActivity();
    const {isLocked, credentials} = stores.session.getState();
    if (isLocked) {
      stores.session.setState({
        isLocked: false,
        credentials: credentials ?? {
          ...storedCredentials,
          token: result.token,
        },
      });
    }
    return null;
  }

  /** Resolves to the reason why biometric unlock stays off, or to null. */
  async function enableLock(
    prompt: BiometricPrompt,
  ): Promise<BiometricFailure | null> {
    const {session, credentials} = stores.session.getState();
    if (!session || !credentials) {
      return 'canceled';
    }
    // Reading the token back proves that the operator can pass the prompt.
    const result: BiometricReadResult = (await credentialStorage.saveProtected(
      credentials,
    ))
      ? await biometricStorage.readToken(prompt)
      : {failure: 'notEnrolled'};
    if (!sessionManager.isCurrentSession(credentials)) {
      return 'canceled';
    }
    if ('failure' in result) {
      await credentialStorage.saveUnprotected(credentials);
      return result.failure;
    }
    stores.settings.getState().setBiometricUnlock(getAccountKey(session), true);
    return null;
  }

  async function disableLock(): Promise<void> {
    const {session, credentials} = stores.session.getState();
    if (session && credentials) {
      await credentialStorage.saveUnprotected(credentials);
      stores.settings
        .getState()
        .setBiometricUnlock(getAccountKey(session), false);
    }
  }

  return {lockIfEnabled, unlockSession, enableLock, disableLock};
}
