import type { ReactNode } from 'react';

import { ErrorState } from '@/ui/ErrorState';
import { LoadingState } from '@/ui/LoadingState';
import { ScrollContent } from '@/ui/ScrollContent';

export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the loading and error states of query, or children with its data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  if (query.error) {
    return (
      <ScrollContent>
        <ErrorState error={query.error} onRetry={query.refetch} />
      </ScrollContent>
    );
  }
  return query.data === undefined ? <LoadingState /> : children(query.data);
}
