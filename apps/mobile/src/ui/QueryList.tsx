import type { ReactElement, ReactNode } from 'react';
import { List } from './List';
import { PendingState } from './States';

export interface QueryListProps<Item> {
  query: { data: Item[] | undefined; error: unknown; refetch: () => unknown };
  emptyState: ReactElement;
  renderItem: (item: Item) => ReactNode;
  header?: ReactElement;
  onEndReached?: () => void;
}

/** The items of a query, or its loading, error, offline or empty state. */
export function QueryList<Item extends { id: string | number }>({
  query,
  emptyState,
  renderItem,
  header,
  onEndReached,
}: QueryListProps<Item>): ReactNode {
  return (
    <List
      data={query.data ?? []}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={query.data ? emptyState : <PendingState query={query} />}
      onEndReached={onEndReached}
    />
  );
}
