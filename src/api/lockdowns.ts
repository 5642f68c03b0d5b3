import type {ApiClient} from './client';
import type {ResultOf, Schemas} from './types';

export async function listLockdowns(api: ApiClient) {
  const {data} = await api.get<ResultOf<'listLockdowns'>>('/lockdowns');
  return data.items;
}

export async function listLockdownCardCounts(api: ApiClient) {
  const {data} = await api.get<ResultOf<'listLockdownCardCounts'>>(
    '/lockdown-card-counts',
  );
  return data.items;
}

export async function startLockdown(
  api: ApiClient,
  request: Schemas['LockdownRequest'],
) {
  const {data} = await api.post<Schemas['Lockdown']>('/lockdowns', request);
  return data;
}

export async function endLockdown(api: ApiClient, lockdownId: string) {
  await api.delete(`/lockdowns/${lockdownId}`);
}
