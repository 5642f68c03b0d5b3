import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import {
  getRemoteReportFile,
  getReportJob,
  listReportJobs,
  requestReport,
  type ReportFile,
  type ReportJob,
} from '../api/reports';
import type {Page} from '../api/types';
import {isJobFinished, type ReportParameters} from '../domain/reportForm';
import {useIsOnScreen} from '../hooks/useIsOnScreen';
import {useLanguage} from '../i18n/useLanguage';
import type {FileExporter} from '../services/fileExporter';
import {useServices} from '../services/services';
import {useApi, useSessionScope} from '../session/sessionScope';
import {CURSOR_PAGING_OPTIONS, flattenPages} from './paging';
import {useGuardedMutation} from './useGuardedMutation';
import {useWrite} from './useWrite';

/** Covers the list and every single job. */
const REPORT_JOBS_QUERY_KEY = ['reportJobs'];
const JOB_LIST_QUERY_KEY = [...REPORT_JOBS_QUERY_KEY, 'list'];
export const LIST_POLL_INTERVAL_MS = 15_000;
const JOB_POLL_INTERVAL_MS = 2000;
const PAGE_SIZE = 10;

type JobPages = InfiniteData<Page<ReportJob>>;

function getJobQueryKey(jobId: string) {
  return [...REPORT_JOBS_QUERY_KEY, 'detail', jobId];
}

export function useReportJobs() {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGING_OPTIONS,
    queryKey: JOB_LIST_QUERY_KEY,
    queryFn: ({pageParam}) =>
      listReportJobs(api, {cursor: pageParam, limit: PAGE_SIZE}),
    select: flattenPages,
    enabled: useIsOnScreen(),
    staleTime: 0,
    refetchInterval: LIST_POLL_INTERVAL_MS,
  });
}

/** Starts from the copy in the list, and polls until the job is finished. The list's row follows it. */
export function useReportJob(jobId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getJobQueryKey(jobId),
    async queryFn() {
      const job = await getReportJob(api, jobId);
      queryClient.setQueryData<JobPages>(
        JOB_LIST_QUERY_KEY,
        data => data && {...data, pages: replaceJob(data.pages, job)},
      );
      return job;
    },
    initialData() {
      const data = queryClient.getQueryData<JobPages>(JOB_LIST_QUERY_KEY);
      return data && flattenPages(data).find(({id}) => id === jobId);
    },
    enabled: useIsOnScreen(),
    staleTime: 0,
    refetchInterval: ({state: {data}}) =>
      data && !isJobFinished(data) && JOB_POLL_INTERVAL_MS,
  });
}

/** `formKey` distinguishes the forms and buttons that are open at once. */
export function useRequestReport(formKey: string) {
  const language = useLanguage();
  const queryClient = useQueryClient();
  return useWrite({
    name: `report:${formKey}`,
    send: (api, parameters: ReportParameters) =>
      requestReport(api, {...parameters, language}),
    async onSuccess(job) {
      queryClient.setQueryData(getJobQueryKey(job.id), job);
      // A poll that began before the request would remove the new job again.
      await queryClient.cancelQueries({queryKey: JOB_LIST_QUERY_KEY});
      const jobs = queryClient.setQueryData<JobPages>(
        JOB_LIST_QUERY_KEY,
        data => data && {...data, pages: prependJob(data.pages, job)},
      );
      if (!jobs) {
        await queryClient.invalidateQueries({queryKey: JOB_LIST_QUERY_KEY});
      }
    },
  });
}

function prependJob(pages: Page<ReportJob>[], job: ReportJob) {
  return pages.map((page, index) =>
    index === 0 && !page.items.some(({id}) => id === job.id)
      ? {...page, items: [job, ...page.items]}
      : page,
  );
}

function replaceJob(pages: Page<ReportJob>[], job: ReportJob) {
  return pages.map(page => ({
    ...page,
    items: page.items.map(item => (item.id === job.id ? job : item)),
  }));
}

/** Resolves with false when the operator cancels the system's dialog. */
export function useExportReportFile(jobId: string, file: ReportFile) {
  const {credentials} = useSessionScope();
  const {fileExporter} = useServices();
  const queryClient = useQueryClient();
  return useGuardedMutation({
    mutationFn: (method: keyof FileExporter) =>
      fileExporter[method](getRemoteReportFile(credentials, jobId, file)),
    // The refetch detects an expired file or an ended session, which the download's error does not identify.
    onError() {
      queryClient.invalidateQueries({queryKey: REPORT_JOBS_QUERY_KEY});
    },
  });
}
