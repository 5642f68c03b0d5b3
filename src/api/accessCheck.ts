import type {ApiClient} from './client';
import type {QueryOf, Schemas} from './types';

export type AccessCheck = Schemas['AccessCheck'];

export async function checkAccess(
  api: ApiClient,
  cardId: string,
  params: QueryOf<'checkAccess'>,
) {
  const {data} = await api.get<AccessCheck>(`/cards/${cardId}/access-check`, {
    params,
  });
  return data;
}
