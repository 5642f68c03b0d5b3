import type {ApiClient} from './client';
import type {ResultOf} from './types';

export async function listSites(api: ApiClient) {
  const {data} = await api.get<ResultOf<'listSites'>>('/sites');
  return data.items;
}

export async function listDoors(api: ApiClient) {
  const {data} = await api.get<ResultOf<'listDoors'>>('/doors');
  return data.items;
}

export async function listElevatorCabs(api: ApiClient) {
  const {data} = await api.get<ResultOf<'listElevatorCabs'>>('/elevator-cabs');
  return data.items;
}

export async function listPartitions(api: ApiClient) {
  const {data} = await api.get<ResultOf<'listPartitions'>>('/partitions');
  return data.items;
}
