import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyView, List, SearchField, Stack } from '../../../components/ui';
import { space } from '../../../theme';
import { searchOver } from './words';

interface Search<T> {
  found: T[];
  field: ReactElement;
}

/** A search box over a list that is already here. `textOf` must keep its identity between renders. */
export function useSearch<T>(items: readonly T[], textOf: (item: T) => string, label: string): Search<T> {
  const [query, setQuery] = useState('');
  const search = useMemo(() => searchOver(items, textOf), [items, textOf]);
  const found = useMemo(() => search(query), [search, query]);
  return { found, field: <SearchField label={label} value={query} onChangeText={setQuery} /> };
}

interface Props<T> {
  label: string;
  items: readonly T[];
  textOf: (item: T) => string;
  keyOf: (item: T, index: number) => string;
  children: (item: T) => ReactElement;
  /** In place of everything, when there is nothing to search. */
  empty: ReactNode;
  /** Under the search box. It scrolls away with the list. */
  header?: ReactElement;
}

export function SearchList<T>({ label, items, textOf, keyOf, children, empty, header }: Props<T>): ReactNode {
  const { t } = useTranslation('floor');
  const { found, field } = useSearch(items, textOf, label);
  if (items.length === 0) return empty;
  return (
    <Stack grow style={styles.list}>
      <View style={styles.field}>{field}</View>
      <List
        data={found}
        keyExtractor={keyOf}
        renderItem={({ item }) => children(item)}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyView icon="search" title={t('noMatch')} hint={t('noMatchHint')} />}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  field: { paddingHorizontal: space.gutter, paddingTop: space.md },
});
