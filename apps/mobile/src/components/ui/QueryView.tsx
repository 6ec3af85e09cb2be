import type { ReactNode } from 'react';
import { View } from 'react-native';

import { space } from '../../theme';
import { LoadFailed } from './EmptyView';
import { CardBacks } from './CardBacks';

interface Props<T> {
  /** The result of a query hook. */
  query: { currentData?: T; error?: unknown; isFetching?: boolean; refetch: () => unknown };
  children: (data: T) => ReactNode;
  isEmpty?: (data: T) => boolean;
  empty?: ReactNode;
  /** Gives the loading state the page's gutter, where the content is a List that brings its own. */
  padded?: boolean;
}

/** A query's four states. Data that has loaded once stays on screen when a refetch fails. */
export function QueryView<T>({ query, children, isEmpty, empty, padded }: Props<T>): ReactNode {
  const { currentData: data, error, isFetching, refetch } = query;
  if (data !== undefined) return isEmpty?.(data) ? empty : children(data);
  if (error && !isFetching) return <LoadFailed error={error} onRetry={refetch} />;
  return (
    <View style={padded && { padding: space.gutter }}>
      <CardBacks />
    </View>
  );
}
