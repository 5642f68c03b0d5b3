import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {ErrorState, UnavailableState} from './EmptyState';
import {SkeletonRows} from './Skeleton';

type Props = {
  query: {error: unknown; refetch: () => unknown};
  skeleton?: ReactNode;
};

/** Replaces the content of a query that has no data yet: a skeleton while it loads, or its error with a retry. */
export function QueryPlaceholder({query, skeleton = <SkeletonRows />}: Props) {
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    skeleton
  );
}

/** Also covers a query that is disabled for lack of a permission, and one whose `data` is null because the item does not exist. */
export function ItemPlaceholder({
  query,
  skeleton,
}: Props & {query: UseQueryResult}) {
  if (query.isEnabled && query.data !== null) {
    return <QueryPlaceholder query={query} skeleton={skeleton} />;
  }
  return (
    <UnavailableState reason={query.isEnabled ? 'notFound' : 'notPermitted'} />
  );
}
