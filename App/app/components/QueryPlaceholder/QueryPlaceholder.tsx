import type { ReactNode } from 'react';

import { describeApiError, type QueryError } from '@app/api/describeApiError';
import { EmptyState } from '@app/components/EmptyState';
import { LoadingIndicator } from '@app/components/LoadingIndicator';

/** The part of an RTK Query result that tells why a list is empty. */
export interface QueryState {
  isFetching: boolean;
  currentData?: unknown;
  error?: QueryError;
  refetch(): Promise<unknown>;
}

interface Props {
  query: QueryState;
  /** Shown when the list has loaded and really is empty. */
  children?: ReactNode;
}

export function QueryPlaceholder({ query, children }: Props) {
  if (query.isFetching && query.currentData === undefined)
    return <LoadingIndicator />;
  if (!query.error) return children;
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="muted"
      title="Couldn't load this"
      message={describeApiError(query.error)}
      action={{ label: 'Retry', onPress: () => void query.refetch() }}
    />
  );
}
