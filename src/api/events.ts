import type {ApiClient} from './client';
import type {Page, QueryOf, ResultOf, Schemas} from './types';

export type SiteEvent = Schemas['SiteEvent'];
export type EventType = Schemas['EventType'];
export type EventSource = Schemas['EventSource'];
export type SourceType = Schemas['SourceType'];

export async function listEvents(
  api: ApiClient,
  params: QueryOf<'listEvents'>,
  signal?: AbortSignal,
) {
  return (await api.get<ResultOf<'listEvents'>>('/events', {params, signal}))
    .data;
}

export async function listEventChanges(
  api: ApiClient,
  params: QueryOf<'listEventChanges'>,
  signal: AbortSignal,
) {
  const response = await api.get<ResultOf<'listEventChanges'>>(
    '/events/changes',
    {params, signal},
  );
  return response.data;
}

export async function getEvent(api: ApiClient, id: string): Promise<SiteEvent> {
  return (await api.get<SiteEvent>(`/events/${id}`)).data;
}

export async function acknowledgeAlarm(
  api: ApiClient,
  id: string,
  request: Schemas['AcknowledgementRequest'],
): Promise<SiteEvent> {
  return (await api.post<SiteEvent>(`/events/${id}/acknowledgement`, request))
    .data;
}

export async function listEventSources(api: ApiClient): Promise<EventSource[]> {
  return (await api.get<Page<EventSource>>('/event-sources')).data.items;
}
