import type {ApiClient} from './client';
import type {Schemas} from './types';

export async function getDashboardCounts(api: ApiClient) {
  const {data} = await api.get<Schemas['DashboardCounts']>('/dashboard-counts');
  return data;
}

export async function getSiteCounts(api: ApiClient) {
  const {data} = await api.get<Schemas['SiteCounts']>('/site-counts');
  return data;
}

export async function getActivity(api: ApiClient) {
  const {data} = await api.get<Schemas['Activity']>('/activity');
  return data;
}
