import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { CardList, type CardListProps } from '@/ui/CardList';

import { QueryView } from './QueryView';

interface PagedListProps<Row> extends Omit<CardListProps<Row>, 'rows' | 'onEndReached'> {
  query: UseInfiniteQueryResult<Row[]>;
}

export function PagedList<Row>({ query, ...listProps }: PagedListProps<Row>) {
  return (
    <QueryView query={query}>
      {(rows) => <CardList rows={rows} onEndReached={() => loadNextPage(query)} {...listProps} />}
    </QueryView>
  );
}

export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
}
