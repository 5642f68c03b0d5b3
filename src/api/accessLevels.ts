import type {ApiClient} from './client';
import type {ResultOf, Schemas} from './types';

export type AccessLevel = Schemas['AccessLevel'];
export type AccessLevelSummary = Schemas['AccessLevelSummary'];
export type LevelEntry = Schemas['AccessLevelEntry'];

export async function listAccessLevels(api: ApiClient) {
  return (await api.get<ResultOf<'listAccessLevels'>>('/access-levels')).data
    .items;
}

export async function getAccessLevel(api: ApiClient, levelId: string) {
  return (await api.get<AccessLevel>(`/access-levels/${levelId}`)).data;
}

export async function createAccessLevel(
  api: ApiClient,
  level: Schemas['NewAccessLevel'],
) {
  return (await api.post<AccessLevel>('/access-levels', level)).data;
}

export async function updateAccessLevel(
  api: ApiClient,
  levelId: string,
  update: Schemas['AccessLevelUpdate'],
) {
  return (await api.put<AccessLevel>(`/access-levels/${levelId}`, update)).data;
}

export async function deleteAccessLevel(api: ApiClient, levelId: string) {
  await api.delete(`/access-levels/${levelId}`);
}

export async function changeAssignments(
  api: ApiClient,
  levelId: string,
  change: Schemas['AssignmentChange'],
) {
  return (
    await api.post<AccessLevel>(`/access-levels/${levelId}/assignments`, change)
  ).data;
}
