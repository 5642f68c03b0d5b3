import {ApiError} from './apiError';
import type {ApiClient} from './client';
import type {Schemas} from './types';

const CONNECTION_TEST_TIMEOUT_MS = 8000;

export async function getServerInfo(
  api: ApiClient,
  signal: AbortSignal,
): Promise<Schemas['ServerInfo']> {
  const {data} = await api.get<Partial<Schemas['ServerInfo']> | null>(
    '/server-info',
    {
      signal,
      timeout: CONNECTION_TEST_TIMEOUT_MS,
    },
  );
  // The address is user input, so any web server may have responded.
  if (typeof data?.version !== 'string' || !Array.isArray(data.modules)) {
    throw new ApiError('UNEXPECTED_RESPONSE');
  }
  return {version: data.version, modules: data.modules};
}

export async function requestSignIn(
  api: ApiClient,
  credentials: Schemas['SignInRequest'],
) {
  const {data} = await api.post<Schemas['SignInResult']>(
    '/sign-in',
    credentials,
  );
  return data;
}

export async function getSession(api: ApiClient) {
  const {data} = await api.get<Schemas['Session']>('/session');
  return data;
}

export async function requestSignOut(api: ApiClient): Promise<void> {
  await api.post('/sign-out');
}
