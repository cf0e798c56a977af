import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { ListCard } from './ListCard';
import { Skeleton } from './Skeleton';

interface QueryPlaceholderProps {
  query: { isError: boolean; refetch: () => unknown };
}

/** Stands in for content whose query has no data: a skeleton while it loads, or its error. */
export function QueryPlaceholder({ query }: QueryPlaceholderProps): ReactNode {
  if (query.isError) return <ErrorState onRetry={query.refetch} />;
  return (
    <ListCard>
      <Skeleton />
    </ListCard>
  );
}
