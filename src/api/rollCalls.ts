import type {RemoteFile} from '../services/fileExporter';
import type {ApiClient, SessionCredentials} from './client';
import type {QueryOf, ResultOf, Schemas} from './types';
import type {WriteClient} from './writeClient';

export type RollCall = Schemas['RollCall'];
export type RollCallPerson = Schemas['RollCallPerson'];
export type RollCallChange = Schemas['RollCallChange'];

const CONTENT_TYPE_BY_FORMAT: Record<Schemas['ReportFormat'], string> = {
  pdf: 'application/pdf',
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export async function listRollCalls(
  api: ApiClient,
  params: QueryOf<'listRollCalls'>,
) {
  const {data} = await api.get<ResultOf<'listRollCalls'>>('/roll-calls', {
    params,
  });
  return data;
}

export async function listRollCallPeople(
  api: ApiClient,
  rollCallId: string,
  params: QueryOf<'listRollCallPeople'>,
  signal: AbortSignal,
) {
  const {data} = await api.get<ResultOf<'listRollCallPeople'>>(
    `/roll-calls/${rollCallId}/people`,
    {params, signal},
  );
  return data;
}

export async function startRollCall(
  api: WriteClient,
  request: Schemas['RollCallRequest'],
) {
  const {data} = await api.post<RollCall>('/roll-calls', request);
  return data;
}

export async function setPersonStatus(
  api: ApiClient,
  rollCallId: string,
  {id, lastEntryAt}: RollCallPerson,
  isSafe: boolean,
) {
  const {data} = await api.put<RollCallChange>(
    `/roll-calls/${rollCallId}/people/${id}/status`,
    {
      isSafe,
      lastEntryAt: lastEntryAt ?? null,
    } satisfies Schemas['RollCallStatusRequest'],
  );
  return data;
}

export async function addPerson(
  api: WriteClient,
  rollCallId: string,
  person: Schemas['NewRollCallPerson'],
) {
  const {data} = await api.post<RollCallChange>(
    `/roll-calls/${rollCallId}/people`,
    person,
  );
  return data;
}

export async function removePerson(
  api: ApiClient,
  rollCallId: string,
  personId: string,
) {
  const {data} = await api.delete<RollCallChange>(
    `/roll-calls/${rollCallId}/people/${personId}`,
  );
  return data;
}

export async function endRollCall(
  api: WriteClient,
  rollCallId: string,
  request: Schemas['RollCallEndRequest'],
) {
  const {data} = await api.post<RollCallChange>(
    `/roll-calls/${rollCallId}/end`,
    request,
  );
  return data;
}

export function getRemoteRollCallFile(
  {baseUrl, token}: SessionCredentials,
  {id, siteId}: RollCall,
  options: {format: Schemas['ReportFormat']; language: string; date: string},
): RemoteFile {
  const {format, language, date} = options;
  return {
    url: `${baseUrl}/roll-calls/${id}/file?format=${format}&language=${language}`,
    headers: {Authorization: `Bearer ${token}`},
    name: `roll-call_${siteId}_${date}.${format}`,
    contentType: CONTENT_TYPE_BY_FORMAT[format],
  };
}
