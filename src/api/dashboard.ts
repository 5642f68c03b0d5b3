import type {ApiClient} from './client';
import type {Schemas} from './types';

export async function getDashboardCounts(api: ApiClient) {
  const {data} = await api.get<Schemas['DashboardCounts']>('/dashboard-counts');
  return data;
}
