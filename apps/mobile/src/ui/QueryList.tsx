import type { ReactElement, ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { List } from './List';
import { PendingState } from './States';

export interface QueryListProps<Item> extends Pick<ScrollViewProps, 'refreshControl'> {
  query: { data: Item[] | undefined; error: unknown; refetch: () => unknown };
  emptyState: ReactElement;
  renderItem: (item: Item) => ReactNode;
  header?: ReactElement;
  onEndReached?: () => void;
}

/** The items of a query, or its loading, error, offline or empty state. */
export function QueryList<Item extends { id: string | number }>(props: QueryListProps<Item>): ReactNode {
  const { query, emptyState, renderItem, header, ...listProps } = props;
  return (
    <List
      {...listProps}
      data={query.data ?? []}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={query.data ? emptyState : <PendingState query={query} />}
    />
  );
}
