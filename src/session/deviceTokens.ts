import type {Services} from '../services/services';

type TokensByBaseUrl = Partial<Record<string, string>>;

/**
 * Keeps the token by which each server recognizes this device. It outlives sessions and opens none.
 * Sign-in works without it, so a keychain failure is only reported.
 */
export function createDeviceTokenStorage({
  secureStorage,
  crashReporter,
}: Services) {
  async function readTokens(): Promise<TokensByBaseUrl> {
    return JSON.parse((await secureStorage.readDeviceTokens()) ?? '{}');
  }

  async function readToken(baseUrl: string): Promise<string | undefined> {
    try {
      return (await readTokens())[baseUrl];
    } catch (error) {
      crashReporter.reportError(error);
      return undefined;
    }
  }

  async function saveToken(baseUrl: string, token: string): Promise<void> {
    const tokens = await readTokens().catch(() => ({}));
    await secureStorage
      .writeDeviceTokens(JSON.stringify({...tokens, [baseUrl]: token}))
      .catch(crashReporter.reportError);
  }

  return {readToken, saveToken};
}
