import {
  createApiClient,
  type ApiClient,
  type SessionCredentials,
} from '../api/client';
import {
  getSession,
  requestRevocation,
  requestSignIn,
  requestSignOut,
  storedSessionSchema,
} from '../api/session';
import type {Transport} from '../api/transport';
import type {Schemas} from '../api/types';
import {getBaseUrl, type ServerProfile} from '../domain/serverProfile';
import {getSessionDeadline} from '../domain/sessionDeadline';
import type {SignInInput} from '../domain/signInForm';
import {createImageStorage} from './imageStorage';
import {createCachePersister} from './offlineCache';
import type {Services} from '../services/services';
import type {Stores} from '../stores';
import {
  getAccountKey,
  type Session,
  type SessionEndReason,
} from '../stores/sessionStore';
import type {SettingsState} from '../stores/settingsStore';
import {createRequiredContext} from '../utils/requiredContext';
import {
  createCredentialStorage,
  type StoredCredentials,
} from './credentialStorage';
import {createDeviceTokenStorage} from './deviceTokens';
import {createServerActions} from './serverActions';

/** The minimum interval between two writes of `lastActivityAt` to storage. */
const ACTIVITY_RESOLUTION_MS = 5000;

export type SessionManager = ReturnType<typeof createSessionManager>;

export const [SessionManagerContext, useSessionManager] =
  createRequiredContext<SessionManager>('SessionManagerContext');

export function isBiometricUnlockEnabled(
  {biometricAccountKeys}: SettingsState,
  session: Session,
): boolean {
  return biometricAccountKeys.includes(getAccountKey(session));
}

/** Starts, restores and ends the session, in the stores and in the device's storage. */
export function createSessionManager(
  services: Services,
  stores: Stores,
  transport: Transport,
) {
  const credentialStorage = createCredentialStorage(services);
  const deviceTokens = createDeviceTokenStorage(services);
  const cachePersister = createCachePersister(services.cacheStorage);
  const imageStorage = createImageStorage(services.cacheStorage);
  /** What `restoreSession` read, for a session that ends before the lock screen releases its token. */
  let restoredCredentials: StoredCredentials | null = null;

  function isCurrentSession(credentials: SessionCredentials): boolean {
    return stores.session.getState().credentials === credentials;
  }

  function revokeSession({
    baseUrl,
    token,
    revocationToken,
  }: StoredCredentials): void {
    const api = createApiClient(transport, {
      baseUrl,
      token: token ?? undefined,
    });
    // An unreachable server ends the session by its own idle timeout.
    if (token !== null) {
      requestSignOut(api).catch(() => {});
    } else if (revocationToken) {
      requestRevocation(api, {revocationToken}).catch(() => {});
    }
  }

  async function eraseCache(): Promise<void> {
    await Promise.all([
      cachePersister.removeClient(),
      imageStorage.retainImages([]),
    ]).catch(services.crashReporter.reportError);
  }

  async function eraseSession(): Promise<void> {
    restoredCredentials = null;
    stores.toast.getState().hideToast();
    stores.session.setState({
      session: null,
      credentials: null,
      isLocked: false,
    });
    await Promise.allSettled([
      credentialStorage.deleteCredentials(),
      eraseCache(),
    ]);
  }

  /** Ends the session on this device at once, and on the server if it is reachable. */
  async function endSession(endReason: SessionEndReason): Promise<void> {
    const {session, credentials} = stores.session.getState();
    if (!session) {
      return;
    }
    if (
      endReason === 'expired' ||
      endReason === 'inactive' ||
      endReason === 'passwordRequested'
    ) {
      stores.drafts.getState().suspendDrafts(getAccountKey(session));
    } else {
      stores.drafts.getState().discardDrafts();
    }
    const endedCredentials = credentials ?? restoredCredentials;
    if (endedCredentials) {
      revokeSession(endedCredentials);
    }
    stores.session.setState({
      signInPrompt: {serverId: session.serverId, endReason},
    });
    await eraseSession();
  }

  /** Compares the deadline with `Date.now()`, because timers stop while the app is suspended. */
  function endSessionIfOverdue(): void {
    const {session, lastActivityAt} = stores.session.getState();
    const now = Date.now();
    const deadline =
      session && getSessionDeadline(session, lastActivityAt, now);
    if (deadline && now >= deadline.endsAt) {
      endSession(deadline.reason);
    }
  }

  /** Restarts the inactivity timeout, unless it has already passed. */
  function recordActivity(): void {
    endSessionIfOverdue();
    const {session, lastActivityAt} = stores.session.getState();
    if (session && Date.now() - lastActivityAt >= ACTIVITY_RESOLUTION_MS) {
      stores.session.setState({lastActivityAt: Date.now()});
    }
  }

  async function restoreSession(): Promise<void> {
    // Release 1.0 stored any response to a sign-in as the session.
    restoredCredentials = storedSessionSchema.isValidSync(
      stores.session.getState().session,
    )
      ? await credentialStorage.readCredentials()
      : null;
    if (!restoredCredentials) {
      // The iOS keychain survives an uninstall, and a restored backup lacks it.
      await eraseSession();
      return;
    }
    const {token} = restoredCredentials;
    stores.session.setState(
      token === null
        ? {isLocked: true}
        : {credentials: {...restoredCredentials, token}},
    );
    endSessionIfOverdue();
  }

  function saveSessionDetails(
    serverId: string,
    {serverTime, ...details}: Schemas['Session'],
  ): Session {
    const session = {
      ...details,
      serverId,
      clockOffsetMs: Date.parse(serverTime) - Date.now(),
    };
    stores.servers.getState().updateServer(serverId, {
      version: details.version,
      modules: details.modules,
    });
    stores.session.setState({session});
    return session;
  }

  function isServerSaved(server: ServerProfile): boolean {
    return stores.servers
      .getState()
      .servers.some(
        saved =>
          saved.id === server.id && getBaseUrl(saved) === getBaseUrl(server),
      );
  }

  async function signIn(
    server: ServerProfile,
    {isUsernameRemembered, ...input}: SignInInput,
  ) {
    const baseUrl = getBaseUrl(server);
    const device = {
      name: services.deviceInfo.modelName,
      token: await deviceTokens.readToken(baseUrl),
    };
    const {token, revocationToken, deviceToken, ...details} =
      await requestSignIn(createApiClient(transport, {baseUrl}), {
        ...input,
        device,
      });
    if (deviceToken && deviceToken !== device.token) {
      await deviceTokens.saveToken(baseUrl, deviceToken);
    }
    const credentials = {baseUrl, token, revocationToken};
    // During the request, the operator can go back and delete or edit the server, or sign in to another.
    if (stores.session.getState().session || !isServerSaved(server)) {
      revokeSession(credentials);
      return;
    }
    stores.session.setState({
      lastActivityAt: Date.now(),
      isIntegrityWarningDismissed: false,
    });
    const session = saveSessionDetails(server.id, details);
    try {
      await (isBiometricUnlockEnabled(stores.settings.getState(), session)
        ? credentialStorage.saveProtected(credentials)
        : credentialStorage.saveUnprotected(credentials));
    } catch (error) {
      revokeSession(credentials);
      await eraseSession();
      throw error;
    }

    stores.servers.getState().updateServer(server.id, {
      lastUsedAt: new Date().toISOString(),
      rememberedUsername: isUsernameRemembered ? input.username : null,
    });
    stores.drafts.getState().resumeDrafts(getAccountKey(session));
    stores.session.setState({credentials, signInPrompt: null});
  }

  /** Reads the current permissions, version and clock from the server. */
  async function refreshSession(
    api: ApiClient,
    credentials: SessionCredentials,
  ): Promise<void> {
    const details = await getSession(api);
    const {session} = stores.session.getState();
    if (session && isCurrentSession(credentials)) {
      saveSessionDetails(session.serverId, details);
    }
  }

  /** Ignores a late SESSION_ENDED response to the `credentials` of an earlier session. */
  function handleSessionEndedError(credentials: SessionCredentials): void {
    if (isCurrentSession(credentials)) {
      endSession('expired');
    }
  }

  return {
    transport,
    cachePersister,
    imageStorage,
    credentialStorage,
    isCurrentSession,
    eraseCache,
    restoreSession,
    recordActivity,
    endSessionIfOverdue,
    signIn,
    refreshSession,
    endSession,
    handleSessionEndedError,
    ...createServerActions(stores, transport, endSession),
  };
}
