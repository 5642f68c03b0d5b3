import type {UseQueryResult} from '@tanstack/react-query';
import {QueryPlaceholder, UnavailableState} from '../common';
import {DetailScreen, ScrollContent} from '../layout';

/** Stands in for an editor until all of `queries` have data. If they have, the record does not exist. */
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
        {queries.every(({data}) => data) ? (
          <UnavailableState reason="notFound" />
        ) : (
          <QueryPlaceholder
            query={{
              error: failedQueries[0]?.error,
              refetch: () => failedQueries.forEach(query => query.refetch()),
            }}
          />
        )}
      </ScrollContent>
    </DetailScreen>
  );
}
