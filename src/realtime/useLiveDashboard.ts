import {useQueryClient, type QueryKey} from '@tanstack/react-query';
import {
  ACTIVITY_QUERY_KEY,
  DASHBOARD_QUERY_KEY,
  SITE_COUNTS_QUERY_KEY,
  useActivity,
  useSiteCounts,
} from '../queries/dashboard';
import {useSocketMessages} from '../session/connectionHooks';

/** Stores the counts and the activity that the server sends after each change. */
export function useLiveDashboard(): void {
  const queryClient = useQueryClient();
  useSiteCounts();
  useActivity();

  async function replaceData(queryKey: QueryKey, data: unknown) {
    // A response in progress may be older than the message, and unchanged data is not sent again.
    await queryClient.cancelQueries({queryKey});
    queryClient.setQueryData(queryKey, data);
  }

  useSocketMessages('dashboardCounts', messages =>
    replaceData(DASHBOARD_QUERY_KEY, messages.at(-1)?.counts),
  );
  useSocketMessages('siteCounts', messages =>
    replaceData(SITE_COUNTS_QUERY_KEY, messages.at(-1)?.counts),
  );
  useSocketMessages('activity', messages =>
    replaceData(ACTIVITY_QUERY_KEY, messages.at(-1)?.activity),
  );
}
