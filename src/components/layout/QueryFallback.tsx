import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Skeleton, type SkeletonShape } from '@/components/ui/Skeleton';

import { ErrorState } from './ErrorState';

interface QueryFallbackProps {
  query: UseQueryResult;
  skeleton: SkeletonShape;
}

/** What a query without data shows: its error, or a skeleton. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactElement {
  return query.isError ? <ErrorState onRetry={query.refetch} /> : <Skeleton shape={skeleton} />;
}
