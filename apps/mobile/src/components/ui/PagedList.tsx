import type { PageOf } from '@card-show/core';
import type { FlashListProps } from '@shopify/flash-list';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { space } from '../../theme';
import { LoadFailed } from './EmptyView';
import { CardBacks } from './CardBacks';
import { List } from './List';
import { QueryView } from './QueryView';

interface Props<T> extends Omit<FlashListProps<T>, 'data'> {
  /** The result of an infinite query's hook. */
  query: {
    currentData?: { pages: PageOf<T>[] };
    error?: unknown;
    isFetching: boolean;
    hasNextPage: boolean;
    refetch: () => unknown;
    fetchNextPage: () => unknown;
  };
  empty: ReactNode;
}

/** A List that loads its next page near the end. Its header stays through the loading, empty and failed states. */
export function PagedList<T>({ query, empty, ...list }: Props<T>): ReactElement {
  const { currentData, error, isFetching, hasNextPage, fetchNextPage } = query;
  const items = useMemo(() => currentData?.pages.flatMap((page) => page.items) ?? [], [currentData]);
  const more = items.length > 0 && hasNextPage;

  // A request for the next page is dropped while a refetch runs, so the wish is kept until it can be met.
  const [endReachedOf, setEndReachedOf] = useState<number>();
  const due = more && endReachedOf === items.length && !isFetching && !error;
  useEffect(() => {
    if (due) fetchNextPage();
  }, [due, fetchNextPage]);

  return (
    <List
      {...list}
      data={items}
      onEndReached={() => setEndReachedOf(items.length)}
      ListEmptyComponent={<QueryView query={query}>{() => empty}</QueryView>}
      ListFooterComponent={
        more ? (
          <View style={{ paddingTop: space.md }}>
            {error && !isFetching ? <LoadFailed error={error} onRetry={fetchNextPage} /> : <CardBacks count={1} />}
          </View>
        ) : null
      }
    />
  );
}
