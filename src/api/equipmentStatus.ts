import type {ApiClient} from './client';
import type {ResultOf, Schemas} from './types';

export type EquipmentItem = Schemas['EquipmentItem'];

export async function listEquipment(api: ApiClient) {
  const {data} = await api.get<ResultOf<'listEquipment'>>('/equipment');
  return data.items;
}
