import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  skeletonHeights: number[];
  children: (data: Data) => ReactNode;
}

/** Shows a skeleton while `query` loads, an error with Retry if it fails, and else its data. */
export function QueryState<Data>({
  query,
  skeletonHeights,
  children,
}: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return query.isError ? (
    <ErrorState onRetry={query.refetch} />
  ) : (
    <Skeleton heights={skeletonHeights} />
  );
}
