import type {ApiClient} from './client';
import type {QueryOf, ResultOf, Schemas} from './types';
import type {WriteClient} from './writeClient';

export type SecurityEvent = Schemas['SiteEvent'];
export type EventType = Schemas['EventType'];
export type SourceType = Schemas['SourceType'];

export async function listEvents(
  api: ApiClient,
  params: QueryOf<'listEvents'>,
  signal?: AbortSignal,
) {
  const {data} = await api.get<ResultOf<'listEvents'>>('/events', {
    params,
    signal,
  });
  return data;
}

export async function listEventChanges(
  api: ApiClient,
  params: QueryOf<'listEventChanges'>,
  signal: AbortSignal,
) {
  const {data} = await api.get<ResultOf<'listEventChanges'>>(
    '/events/changes',
    {params, signal},
  );
  return data;
}

export async function getEvent(
  api: ApiClient,
  id: string,
): Promise<SecurityEvent> {
  const {data} = await api.get<SecurityEvent>(`/events/${id}`);
  return data;
}

export async function acknowledgeAlarm(
  api: WriteClient,
  id: string,
  request: Schemas['AcknowledgementRequest'],
): Promise<SecurityEvent> {
  const {data} = await api.post<SecurityEvent>(
    `/events/${id}/acknowledgement`,
    request,
  );
  return data;
}

export async function commentOnAlarm(
  api: WriteClient,
  id: string,
  request: Schemas['CommentRequest'],
): Promise<SecurityEvent> {
  const {data} = await api.post<SecurityEvent>(
    `/events/${id}/comments`,
    request,
  );
  return data;
}

export async function listEventSources(api: ApiClient) {
  const {data} = await api.get<ResultOf<'listEventSources'>>('/event-sources');
  return data.items;
}
