import type {ReactNode} from 'react';
import {ErrorState} from './EmptyState';
import {SkeletonRows} from './Skeleton';

type Props = {
  query: {error: unknown; refetch: () => unknown};
  skeleton?: ReactNode;
};

/** Stands in for a query that has no data yet: a skeleton while it loads, or its error with a retry. */
export function QueryPlaceholder({query, skeleton = <SkeletonRows />}: Props) {
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    skeleton
  );
}
