import type {ApiClient} from './client';
import type {ResultOf, Schemas} from './types';
import type {WriteClient} from './writeClient';

export type Operator = Schemas['Operator'];
export type OperatorWithPassword = Schemas['OperatorWithPassword'];
export type RoleDefinition = Schemas['RoleDefinition'];
export type Role = RoleDefinition['id'];

export type OperatorAction =
  | 'resetPassword'
  | 'resetTwoStep'
  | 'endSessions'
  | 'unlock'
  | 'disable'
  | 'enable';

export async function listRoles(api: ApiClient) {
  const {data} = await api.get<ResultOf<'listRoles'>>('/roles');
  return data.items;
}

export async function listOperators(api: ApiClient) {
  const {data} = await api.get<ResultOf<'listOperators'>>('/operators');
  return data.items;
}

export async function createOperator(
  api: WriteClient,
  operator: Schemas['NewOperator'],
) {
  const {data} = await api.post<OperatorWithPassword>('/operators', operator);
  return data;
}

export async function updateOperator(
  api: WriteClient,
  operatorId: string,
  update: Schemas['OperatorUpdate'],
) {
  const {data} = await api.put<Operator>(`/operators/${operatorId}`, update);
  return data;
}

export async function resetPassword(api: WriteClient, operatorId: string) {
  const {data} = await api.post<OperatorWithPassword>(
    `/operators/${operatorId}/password-reset`,
  );
  return data;
}

export async function setOperatorState(
  api: WriteClient,
  operatorId: string,
  change: Schemas['OperatorStateChange'],
) {
  const {data} = await api.put<Operator>(
    `/operators/${operatorId}/state`,
    change,
  );
  return data;
}

export async function deleteOperatorResource(
  api: WriteClient,
  operatorId: string,
  resource: 'two-step' | 'sessions' | 'lockout',
) {
  const {data} = await api.delete<Operator>(
    `/operators/${operatorId}/${resource}`,
  );
  return data;
}
