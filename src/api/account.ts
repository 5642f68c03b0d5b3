import type {ApiClient} from './client';
import type {Schemas} from './types';
import type {WriteClient} from './writeClient';

export type Account = Schemas['Account'];
export type AccountSession = Schemas['AccountSession'];
export type TwoStepSetup = Schemas['TwoStepSetup'];

export async function getAccount(api: ApiClient) {
  const {data} = await api.get<Account>('/account');
  return data;
}

export async function changePassword(
  api: WriteClient,
  change: Schemas['PasswordChange'],
) {
  await api.post('/account/password', change);
}

export async function createTwoStepSetup(
  api: ApiClient,
  credentials: Schemas['Reauthentication'],
) {
  const {data} = await api.post<TwoStepSetup>(
    '/account/two-step-setup',
    credentials,
  );
  return data;
}

export async function enableTwoStep(api: WriteClient, code: string) {
  await api.post('/account/two-step-confirmation', {code});
}

export async function disableTwoStep(
  api: WriteClient,
  credentials: Schemas['Reauthentication'],
) {
  await api.post('/account/two-step-removal', credentials);
}

export async function endOwnSession(api: ApiClient, sessionId: string) {
  await api.delete(`/account/sessions/${sessionId}`);
}

export async function endOtherSessions(api: ApiClient) {
  await api.delete('/account/sessions');
}
