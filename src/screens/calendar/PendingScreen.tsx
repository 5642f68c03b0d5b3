import type {UseQueryResult} from '@tanstack/react-query';
import {QueryPlaceholder} from '../../components/common';
import {DetailScreen, ScrollContent} from '../../components/layout';

/** Stands in for an editor until all of `queries` have data. */
export function PendingScreen({
  title,
  queries,
}: {
  title: string;
  queries: UseQueryResult[];
}) {
  const failedQueries = queries.filter(({data, error}) => error && !data);
  return (
    <DetailScreen title={title} isEditor>
      <ScrollContent>
        <QueryPlaceholder
          query={{
            error: failedQueries[0]?.error,
            refetch: () => failedQueries.forEach(query => query.refetch()),
          }}
        />
      </ScrollContent>
    </DetailScreen>
  );
}
