import type {ApiClient} from './client';
import type {QueryOf, ResultOf, Schemas} from './types';
import type {WriteClient} from './writeClient';

/** A group of 50,000 alarms takes 100 transactions. */
const ACKNOWLEDGEMENT_TIMEOUT_MS = 60_000;

export type AlarmGroup = Schemas['AlarmGroup'];
export type AlarmMute = Schemas['AlarmMute'];

export async function listAlarmGroups(
  api: ApiClient,
  params: QueryOf<'listAlarmGroups'>,
) {
  const {data} = await api.get<ResultOf<'listAlarmGroups'>>('/alarm-groups', {
    params,
  });
  return data;
}

export async function acknowledgeAlarmGroup(
  api: WriteClient,
  id: string,
  request: Schemas['GroupAcknowledgementRequest'],
) {
  const {data} = await api.post<Schemas['GroupAcknowledgement']>(
    `/alarm-groups/${id}/acknowledgement`,
    request,
    {timeout: ACKNOWLEDGEMENT_TIMEOUT_MS},
  );
  return data;
}

export async function listAlarmMutes(api: ApiClient): Promise<AlarmMute[]> {
  const {data} = await api.get<ResultOf<'listAlarmMutes'>>('/alarm-mutes');
  return data.items;
}

export async function muteAlarms(
  api: WriteClient,
  request: Schemas['MuteRequest'],
): Promise<AlarmMute> {
  const {data} = await api.post<AlarmMute>('/alarm-mutes', request);
  return data;
}

export async function unmuteAlarms(
  api: WriteClient,
  id: string,
): Promise<void> {
  await api.delete(`/alarm-mutes/${id}`);
}
