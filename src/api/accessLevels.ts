import type {ApiClient} from './client';
import type {ResultOf, Schemas} from './types';
import type {WriteClient} from './writeClient';

export type AccessLevel = Schemas['AccessLevel'];
export type AccessLevelSummary = Schemas['AccessLevelSummary'];
export type DisabledEntry = Schemas['DisabledEntry'];
export type LevelEntry = Schemas['AccessLevelEntry'];

export async function listAccessLevels(api: ApiClient) {
  const {data} = await api.get<ResultOf<'listAccessLevels'>>('/access-levels');
  return data.items;
}

export async function getAccessLevel(api: ApiClient, levelId: string) {
  const {data} = await api.get<AccessLevel>(`/access-levels/${levelId}`);
  return data;
}

export async function createAccessLevel(
  api: WriteClient,
  level: Schemas['NewAccessLevel'],
) {
  const {data} = await api.post<AccessLevel>('/access-levels', level);
  return data;
}

export async function updateAccessLevel(
  api: WriteClient,
  levelId: string,
  update: Schemas['AccessLevelUpdate'],
) {
  const {data} = await api.put<AccessLevel>(
    `/access-levels/${levelId}`,
    update,
  );
  return data;
}

export async function deleteAccessLevel(api: WriteClient, levelId: string) {
  await api.delete(`/access-levels/${levelId}`);
}

export async function deleteDisabledEntry(
  api: WriteClient,
  levelId: string,
  targetId: string,
) {
  await api.delete(`/access-levels/${levelId}/disabled-entries/${targetId}`);
}

export async function changeAssignments(
  api: WriteClient,
  levelId: string,
  change: Schemas['AssignmentChange'],
) {
  const {data} = await api.post<AccessLevel>(
    `/access-levels/${levelId}/assignments`,
    change,
  );
  return data;
}
