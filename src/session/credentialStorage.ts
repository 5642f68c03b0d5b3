import type {Services} from '../services/services';
import type {SessionCredentials} from '../api/client';

/** `token` is null while biometric storage holds it. */
export type StoredCredentials = Omit<SessionCredentials, 'token'> & {
  token: string | null;
};

/** Keeps the token in exactly one of the two keychain entries. */
export function createCredentialStorage({
  secureStorage,
  biometricStorage,
}: Services) {
  async function writeEntry(entry: StoredCredentials): Promise<void> {
    await secureStorage.writeSession(JSON.stringify(entry));
  }

  async function readCredentials(): Promise<StoredCredentials | null> {
    const serializedEntry = await secureStorage.readSession().catch(() => null);
    return serializedEntry === null ? null : JSON.parse(serializedEntry);
  }

  async function saveUnprotected(
    credentials: SessionCredentials,
  ): Promise<void> {
    await writeEntry(credentials);
    await biometricStorage.deleteToken();
  }

  /** Resolves to false when the device cannot protect the token, which is then not stored at all. */
  async function saveProtected(
    credentials: SessionCredentials,
  ): Promise<boolean> {
    await writeEntry({...credentials, token: null});
    return biometricStorage.writeToken(credentials.token).catch(() => false);
  }

  async function deleteCredentials(): Promise<void> {
    await Promise.all([
      secureStorage.deleteSession(),
      biometricStorage.deleteToken(),
    ]);
  }

  return {readCredentials, saveUnprotected, saveProtected, deleteCredentials};
}
