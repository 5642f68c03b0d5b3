import type {ApiClient} from './client';
import type {ResultOf, Schemas} from './types';

/** A door or an elevator floor. */
export type AccessPoint = Schemas['AccessPoint'];
export type Schedule = Schemas['Schedule'];

export async function listAccessPoints(api: ApiClient) {
  const {data} = await api.get<ResultOf<'listAccessPoints'>>('/access-points');
  return data.items;
}

export async function listSchedules(api: ApiClient) {
  const {data} = await api.get<ResultOf<'listSchedules'>>('/schedules');
  return data.items;
}
