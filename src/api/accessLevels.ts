import type {ApiClient} from './client';
import type {ResultOf} from './types';

export async function listAccessLevels(api: ApiClient) {
  return (await api.get<ResultOf<'listAccessLevels'>>('/access-levels')).data
    .items;
}
