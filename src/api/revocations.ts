import type {ApiClient} from './client';
import type {ResultOf, Schemas} from './types';
import type {WriteClient} from './writeClient';

export type LostNumber = Schemas['LostNumber'];

export async function findLostNumber(api: ApiClient, number: string) {
  const {data} = await api.get<ResultOf<'listLostNumbers'>>('/lost-numbers', {
    params: {number},
  });
  return data.items[0] ?? null;
}

export async function reportCardFound(api: WriteClient, number: string) {
  const {data} = await api.post<Schemas['CardRecovery']>(
    `/lost-numbers/${number}/recovery`,
  );
  return data;
}

export async function listPendingRevocations(api: ApiClient, cursor?: string) {
  const {data} = await api.get<ResultOf<'listPendingRevocations'>>(
    '/pending-revocations',
    {params: {cursor}},
  );
  return data;
}
