import type {ApiClient} from './client';
import type {ResultOf} from './types';

export async function listSites(api: ApiClient) {
  return (await api.get<ResultOf<'listSites'>>('/sites')).data.items;
}

export async function listDoors(api: ApiClient) {
  return (await api.get<ResultOf<'listDoors'>>('/doors')).data.items;
}

export async function listElevatorCabs(api: ApiClient) {
  return (await api.get<ResultOf<'listElevatorCabs'>>('/elevator-cabs')).data
    .items;
}

export async function listPartitions(api: ApiClient) {
  return (await api.get<ResultOf<'listPartitions'>>('/partitions')).data.items;
}
