import * as yup from 'yup';
import {ApiError} from './apiError';
import type {ApiClient} from './client';
import type {Schemas} from './types';

const CONNECTION_TEST_TIMEOUT_MS = 8000;

const instantSchema = yup.string().required().datetime({allowOffset: true});
const namesSchema = yup.array(yup.string().required()).required();

const serverInfoSchema = yup
  .object({version: yup.string().required(), modules: namesSchema})
  .required();

/** The fields of a session that the app stores and reads at each start. */
export const storedSessionSchema = serverInfoSchema.shape({
  operatorId: yup.string().required(),
  displayName: yup.string().required(),
  permissions: namesSchema,
  expiresAt: instantSchema,
  timeZone: yup.string().required(),
});
const sessionSchema = storedSessionSchema.shape({serverTime: instantSchema});
const signInResultSchema = sessionSchema.shape({
  token: yup.string().required(),
});

/** The server's address is user input, so any web server may have sent `body`. */
function requireValidBody<Body>(schema: yup.Schema, body: Body): Body {
  if (!schema.isValidSync(body, {strict: true})) {
    throw new ApiError('UNEXPECTED_RESPONSE');
  }
  return body;
}

export async function getServerInfo(
  api: ApiClient,
  signal: AbortSignal,
): Promise<Schemas['ServerInfo']> {
  const {data} = await api.get<Schemas['ServerInfo']>('/server-info', {
    signal,
    timeout: CONNECTION_TEST_TIMEOUT_MS,
  });
  const {version, modules} = requireValidBody(serverInfoSchema, data);
  return {version, modules};
}

export async function requestSignIn(
  api: ApiClient,
  credentials: Schemas['SignInRequest'],
) {
  const {data} = await api.post<Schemas['SignInResult']>(
    '/sign-in',
    credentials,
  );
  return requireValidBody(signInResultSchema, data);
}

export async function getSession(api: ApiClient) {
  const {data} = await api.get<Schemas['Session']>('/session');
  return requireValidBody(sessionSchema, data);
}

export async function requestSignOut(api: ApiClient): Promise<void> {
  await api.post('/sign-out');
}

export async function requestRevocation(
  api: ApiClient,
  revocation: Schemas['SessionRevocation'],
): Promise<void> {
  await api.post('/session-revocations', revocation);
}
