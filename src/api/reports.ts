import type {RemoteFile} from '../services/fileExporter';
import type {ApiClient, SessionCredentials} from './client';
import type {QueryOf, ResultOf, Schemas} from './types';
import type {WriteClient} from './writeClient';

export type ReportJob = Schemas['ReportJob'];
export type ReportFile = NonNullable<ReportJob['file']>;

export async function listReportJobs(
  api: ApiClient,
  params: QueryOf<'listReportJobs'>,
) {
  const {data} = await api.get<ResultOf<'listReportJobs'>>('/report-jobs', {
    params,
  });
  return data;
}

export async function getReportJob(api: ApiClient, jobId: string) {
  const {data} = await api.get<ReportJob>(`/report-jobs/${jobId}`);
  return data;
}

export async function requestReport(
  api: WriteClient,
  request: Schemas['ReportRequest'],
) {
  const {data} = await api.post<ReportJob>('/report-jobs', request);
  return data;
}

/** The device downloads the file itself, so that tens of megabytes never pass through JavaScript. */
export function getRemoteReportFile(
  {baseUrl, token}: SessionCredentials,
  jobId: string,
  {name, contentType}: ReportFile,
): RemoteFile {
  return {
    url: `${baseUrl}/report-jobs/${jobId}/file`,
    headers: {Authorization: `Bearer ${token}`},
    name,
    contentType,
  };
}
