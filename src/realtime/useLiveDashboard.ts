import {useQueryClient} from '@tanstack/react-query';
import {DASHBOARD_QUERY_KEY} from '../queries/dashboard';
import {useSocketMessages} from '../session/connectionHooks';

/** Stores the counts that the server sends after each change, at most once a second. */
export function useLiveDashboard(): void {
  const queryClient = useQueryClient();
  useSocketMessages('dashboardCounts', async messages => {
    // A response in progress may be older than the message, and unchanged counts are not sent again.
    await queryClient.cancelQueries({queryKey: DASHBOARD_QUERY_KEY});
    queryClient.setQueryData(DASHBOARD_QUERY_KEY, messages.at(-1)?.counts);
  });
}
