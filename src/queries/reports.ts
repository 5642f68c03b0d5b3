import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import {
  getRemoteReportFile,
  listReportJobs,
  requestReport,
  type ReportFile,
  type ReportJob,
} from '../api/reports';
import type {Page} from '../api/types';
import type {ReportParameters} from '../domain/reportForm';
import {useIsOnScreen} from '../hooks/useIsOnScreen';
import {useLanguage} from '../i18n';
import type {FileExporter} from '../services/fileExporter';
import {useServices} from '../services/services';
import {useApi, useSessionScope} from '../session/sessionScope';
import {CURSOR_PAGING_OPTIONS, flattenPages} from './paging';

const REPORT_JOBS_QUERY_KEY = ['reportJobs'];
const POLL_INTERVAL_MS = 15_000;
const PAGE_SIZE = 10;

export function useReportJobs() {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGING_OPTIONS,
    queryKey: REPORT_JOBS_QUERY_KEY,
    queryFn: ({pageParam}) =>
      listReportJobs(api, {cursor: pageParam, limit: PAGE_SIZE}),
    select: data => flattenPages(data),
    enabled: useIsOnScreen(),
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useRequestReport() {
  const api = useApi();
  const language = useLanguage();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (parameters: ReportParameters) =>
      requestReport(api, {...parameters, language}),
    async onSuccess(job) {
      // A poll that began before the request would remove the new job again.
      await queryClient.cancelQueries({queryKey: REPORT_JOBS_QUERY_KEY});
      const jobs = queryClient.setQueryData<InfiniteData<Page<ReportJob>>>(
        REPORT_JOBS_QUERY_KEY,
        data => data && {...data, pages: prependJob(data.pages, job)},
      );
      if (!jobs) {
        await queryClient.invalidateQueries({queryKey: REPORT_JOBS_QUERY_KEY});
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

/** Resolves with false when the operator cancels the system's dialog. */
export function useExportReportFile(jobId: string, file: ReportFile) {
  const {credentials} = useSessionScope();
  const {fileExporter} = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (method: keyof FileExporter) =>
      fileExporter[method](getRemoteReportFile(credentials, jobId, file)),
    // The list reveals the two likely causes: an expired file and an ended session.
    onError() {
      queryClient.invalidateQueries({queryKey: REPORT_JOBS_QUERY_KEY});
    },
  });
}
