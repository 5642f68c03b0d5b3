import type {ApiClient} from './client';
import type {QueryOf, ResultOf, Schemas} from './types';

export type AuditEntry = Schemas['AuditEntry'];
export type AuditQuery = QueryOf<'listAuditEntries'>;

export async function listAuditEntries(api: ApiClient, params: AuditQuery) {
  const {data} = await api.get<ResultOf<'listAuditEntries'>>('/audit-entries', {
    params,
  });
  return data;
}

export async function listAuditOperators(api: ApiClient) {
  const {data} =
    await api.get<ResultOf<'listAuditOperators'>>('/audit-operators');
  return data.items;
}
