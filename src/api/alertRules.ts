import type {ApiClient} from './client';
import type {QueryOf, ResultOf, Schemas} from './types';
import type {WriteClient} from './writeClient';

export type AlertRule = Schemas['AlertRule'];
export type NewAlertRule = Schemas['NewAlertRule'];
export type AlertRuleProblem = Schemas['AlertRuleProblem'];
export type AlertChannels = Schemas['AlertChannels'];
export type AlertMessage = Schemas['AlertMessage'];
export type AlertDelivery = Schemas['AlertDelivery'];

export async function getAlertChannels(api: ApiClient) {
  const {data} = await api.get<AlertChannels>('/alert-channels');
  return data;
}

export async function listAlertRules(api: ApiClient) {
  const {data} = await api.get<ResultOf<'listAlertRules'>>('/alert-rules');
  return data.items;
}

export async function createAlertRule(api: WriteClient, rule: NewAlertRule) {
  const {data} = await api.post<AlertRule>('/alert-rules', rule);
  return data;
}

export async function updateAlertRule(
  api: WriteClient,
  ruleId: string,
  update: Schemas['AlertRuleUpdate'],
) {
  const {data} = await api.put<AlertRule>(`/alert-rules/${ruleId}`, update);
  return data;
}

export async function deleteAlertRule(api: WriteClient, ruleId: string) {
  await api.delete(`/alert-rules/${ruleId}`);
}

export async function sendTestAlert(api: WriteClient, ruleId: string) {
  const {data} = await api.post<AlertMessage>(`/alert-rules/${ruleId}/tests`);
  return data;
}

export async function listAlertMessages(
  api: ApiClient,
  ruleId: string,
  params: QueryOf<'listAlertMessages'>,
) {
  const {data} = await api.get<ResultOf<'listAlertMessages'>>(
    `/alert-rules/${ruleId}/messages`,
    {params},
  );
  return data;
}
