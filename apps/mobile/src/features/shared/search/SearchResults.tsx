import type { FoundCard } from '@card-show/core';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button, List, Notice, Scroll } from '../../../components/ui';
import { PrintingRow } from './PrintingRow';
import type { ResultRow } from './resultRows';
import { SearchHistory } from './SearchHistory';
import { AboveRows, AskedGrade, BelowRows, NoRows } from './SearchStates';
import type { CardSearchState } from './useCardSearch';

interface Props {
  search: CardSearchState;
  onPick: (card: FoundCard) => unknown;
  onPickAny: (card: FoundCard) => unknown;
  onDescribe: () => void;
}

/** All that is under the search field. Without a connection that is the history. */
export function SearchResults({ search, onPick, onPickAny, onDescribe }: Props): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const list = useRef<FlashListRef<ResultRow>>(null);
  const { text, category } = search;
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [text, category]);

  const offline = search.status === 'failed' && search.problem?.kind === 'offline';
  if (offline || search.status === 'idle') {
    return (
      <Scroll>
        <Notice tone="caution" icon="cloud-offline-outline" message={offline ? t('offline') : undefined}>
          <Button kind="secondary" size="small" label={t('common:retry')} onPress={search.retry} />
        </Notice>
        <SearchHistory search={search} onPick={onPick} />
      </Scroll>
    );
  }

  const parts = { search, onDescribe };
  if (search.rows.length === 0) {
    return (
      <Scroll>
        <NoRows {...parts} />
      </Scroll>
    );
  }
  return (
    <List
      ref={list}
      data={search.rows}
      keyExtractor={({ card }) => card.id}
      getItemType={({ first }) => (first ? 'first' : 'other')}
      renderItem={({ item }) => (
        <PrintingRow row={item} withCategory={!category} onPick={onPick} onPickAny={onPickAny} />
      )}
      ItemSeparatorComponent={undefined}
      ListHeaderComponent={
        <>
          <AskedGrade search={search} />
          <AboveRows {...parts} />
        </>
      }
      ListHeaderComponentStyle={undefined}
      ListFooterComponent={<BelowRows {...parts} />}
      onEndReached={search.problem ? undefined : search.loadMore}
      // A browser reports every scroll as a drag, even the one back to the top while typing.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
    />
  );
}
