import type {ApiClient} from './client';
import type {ResultOf, Schemas} from './types';
import type {WriteClient} from './writeClient';

export type ReportSchedule = Schemas['ReportSchedule'];

export async function listReportSchedules(api: ApiClient) {
  const {data} =
    await api.get<ResultOf<'listReportSchedules'>>('/report-schedules');
  return data.items;
}

export async function createReportSchedule(
  api: WriteClient,
  schedule: Schemas['NewReportSchedule'],
) {
  const {data} = await api.post<ReportSchedule>('/report-schedules', schedule);
  return data;
}

export async function updateReportSchedule(
  api: WriteClient,
  scheduleId: string,
  update: Schemas['ReportScheduleUpdate'],
) {
  const {data} = await api.put<ReportSchedule>(
    `/report-schedules/${scheduleId}`,
    update,
  );
  return data;
}

export async function setReportScheduleState(
  api: WriteClient,
  scheduleId: string,
  isPaused: boolean,
) {
  const {data} = await api.put<ReportSchedule>(
    `/report-schedules/${scheduleId}/state`,
    {isPaused},
  );
  return data;
}

export async function deleteReportSchedule(
  api: WriteClient,
  scheduleId: string,
) {
  await api.delete(`/report-schedules/${scheduleId}`);
}
