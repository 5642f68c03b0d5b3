import type {ApiClient} from './client';
import type {QueryOf, ResultOf, Schemas} from './types';

export type AccessHolder = Schemas['AccessHolder'];
export type DeletedCardholder = Schemas['DeletedCardholder'];

export async function listAccessHolders(
  api: ApiClient,
  accessPointId: string,
  params: QueryOf<'listAccessHolders'>,
) {
  const {data} = await api.get<ResultOf<'listAccessHolders'>>(
    `/access-points/${accessPointId}/cardholders`,
    {params},
  );
  return data;
}

export async function listDeletedCardholders(
  api: ApiClient,
  params: QueryOf<'listDeletedCardholders'>,
) {
  const {data} = await api.get<ResultOf<'listDeletedCardholders'>>(
    '/deleted-cardholders',
    {params},
  );
  return data;
}
