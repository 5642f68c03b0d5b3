import type {ApiClient} from './client';
import type {ResultOf, Schemas} from './types';

export async function listLockdowns(api: ApiClient) {
  return (await api.get<ResultOf<'listLockdowns'>>('/lockdowns')).data.items;
}

export async function startLockdown(api: ApiClient, siteId: string) {
  const request: Schemas['LockdownRequest'] = {siteId};
  return (await api.post<Schemas['Lockdown']>('/lockdowns', request)).data;
}

export async function endLockdown(api: ApiClient, lockdownId: string) {
  await api.delete(`/lockdowns/${lockdownId}`);
}
