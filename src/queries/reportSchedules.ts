import {useQuery, useQueryClient} from '@tanstack/react-query';
import {hasErrorCode} from '../api/apiError';
import {
  createReportSchedule,
  deleteReportSchedule,
  listReportSchedules,
  setReportScheduleState,
  updateReportSchedule,
  type ReportSchedule,
} from '../api/reportSchedules';
import {listRecipients} from '../domain/recipients';
import type {
  ScheduleFormValues,
  ScheduleParameters,
} from '../domain/reportForm';
import {useIsOnScreen} from '../hooks/useIsOnScreen';
import {useLanguage} from '../i18n/useLanguage';
import {useApi} from '../session/sessionScope';
import {LIST_POLL_INTERVAL_MS} from './reports';
import {useWrite, type FormSubmission} from './useWrite';

const SCHEDULES_QUERY_KEY = ['reportSchedules'];

export function useReportSchedules() {
  const api = useApi();
  return useQuery({
    queryKey: SCHEDULES_QUERY_KEY,
    queryFn: () => listReportSchedules(api),
    enabled: useIsOnScreen(),
    staleTime: 0,
    refetchInterval: LIST_POLL_INTERVAL_MS,
  });
}

/** Applies a write to the cached list and refetches it, because a retried write returns its first result. */
function useUpdateSchedules() {
  const queryClient = useQueryClient();
  return async (update: (schedules: ReportSchedule[]) => ReportSchedule[]) => {
    // A poll that began before the write would undo it.
    await queryClient.cancelQueries({queryKey: SCHEDULES_QUERY_KEY});
    queryClient.setQueryData<ReportSchedule[]>(
      SCHEDULES_QUERY_KEY,
      schedules => schedules && update(schedules),
    );
    queryClient.invalidateQueries({queryKey: SCHEDULES_QUERY_KEY});
  };
}

function removeSchedule(schedules: ReportSchedule[], scheduleId: string) {
  return schedules.filter(({id}) => id !== scheduleId);
}

/** `formKey` distinguishes the forms that are open at once. */
export function useCreateReportSchedule(formKey: string) {
  const language = useLanguage();
  const updateSchedules = useUpdateSchedules();
  return useWrite({
    name: `reportSchedule:${formKey}`,
    send: (api, parameters: ScheduleParameters) =>
      createReportSchedule(api, {...parameters, language}),
    onSuccess: schedule =>
      updateSchedules(schedules => [
        schedule,
        ...removeSchedule(schedules, schedule.id),
      ]),
  });
}

function useScheduleCacheUpdates(scheduleId: string) {
  const queryClient = useQueryClient();
  const updateSchedules = useUpdateSchedules();
  return {
    onSuccess: (schedule: ReportSchedule) =>
      updateSchedules(schedules =>
        schedules.map(other => (other.id === scheduleId ? schedule : other)),
      ),
    onError: (error: Error) =>
      hasErrorCode(error, 'NOT_FOUND')
        ? updateSchedules(schedules => removeSchedule(schedules, scheduleId))
        : hasErrorCode(error, 'REVISION_CONFLICT') &&
          queryClient.invalidateQueries({queryKey: SCHEDULES_QUERY_KEY}),
  };
}

export function useSaveReportSchedule({id, revision}: ReportSchedule) {
  return useWrite<
    ReportSchedule,
    FormSubmission<ReportSchedule, ScheduleFormValues>
  >({
    ...useScheduleCacheUpdates(id),
    name: `reportSchedule:${id}`,
    send: (api, {base, values}) =>
      updateReportSchedule(api, id, {
        ...values,
        recipients: listRecipients(values.recipients),
        revision: base?.revision ?? revision,
      }),
  });
}

export function useSetReportScheduleState(scheduleId: string) {
  return useWrite({
    ...useScheduleCacheUpdates(scheduleId),
    name: `reportScheduleState:${scheduleId}`,
    send: (api, isPaused: boolean) =>
      setReportScheduleState(api, scheduleId, isPaused),
  });
}

export function useDeleteReportSchedule(scheduleId: string) {
  const updateSchedules = useUpdateSchedules();
  return useWrite({
    name: `reportScheduleDeletion:${scheduleId}`,
    send: api => deleteReportSchedule(api, scheduleId),
    onSuccess: () =>
      updateSchedules(schedules => removeSchedule(schedules, scheduleId)),
  });
}
