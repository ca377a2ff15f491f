import type { ReactNode } from 'react';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { ErrorState } from './ErrorState';
import { ScrollContent } from './ScrollContent';
import { CardsSkeleton } from './Skeleton';

/** The part of an RTK Query hook's result that decides what to show. */
export interface QueryState<Data> {
  currentData?: Data;
  error?: unknown;
  isError: boolean;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows cached data whenever there is some, and otherwise the loading, offline or error state. */
export const QueryView = <Data,>({
  query,
  skeleton,
  children,
}: QueryViewProps<Data>): ReactNode => {
  useRefetchOnReturn(query.refetch);

  if (query.currentData !== undefined) {
    return children(query.currentData);
  }
  if (query.isError) {
    return (
      <ScrollContent>
        <ErrorState error={query.error} onRetry={query.refetch} />
      </ScrollContent>
    );
  }
  return skeleton ?? <CardsSkeleton />;
};
