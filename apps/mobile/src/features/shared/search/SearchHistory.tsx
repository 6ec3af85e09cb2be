import type { FoundCard } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardTile } from '../../../components/cards';
import { AskSheet, Button, Chip, Inline, ItemRow, Panel } from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { cardDetails, cardTitle } from '../../../lib/cardLabel';
import { searchHistoryCleared, selectRecentCards, selectRecentSearches } from '../../../store/searchHistory';
import { SearchHint } from './SearchStates';
import type { CardSearchState } from './useCardSearch';

interface Props {
  search: CardSearchState;
  onPick: (card: FoundCard) => unknown;
}

export function SearchHistory({ search, onPick }: Props): ReactElement | null {
  const { t } = useTranslation('search');
  const dispatch = useAppDispatch();
  const searches = useAppSelector(selectRecentSearches);
  const cards = useAppSelector(selectRecentCards);
  const [clearing, setClearing] = useState(false);

  if (searches.length + cards.length === 0) return search.status === 'idle' ? <SearchHint search={search} /> : null;
  return (
    <>
      {searches.length > 0 && (
        <Panel title={t('recent.searches')} gap="xs">
          <Inline wrap style={{ rowGap: 0 }}>
            {searches.map((recent) => (
              <Chip key={recent.text} icon="time-outline" label={recent.text} onPress={() => search.run(recent)} />
            ))}
          </Inline>
        </Panel>
      )}
      {cards.length > 0 && (
        <Panel title={t('recent.cards')} rows>
          {cards.map((card) => (
            <ItemRow
              key={card.id}
              leading={<CardTile card={card} />}
              title={cardTitle(card)}
              detail={cardDetails(card)}
              onPress={() => onPick(card)}
            />
          ))}
        </Panel>
      )}
      <Button kind="quiet" label={t('recent.clear')} onPress={() => setClearing(true)} />
      <AskSheet
        visible={clearing}
        title={t('forget.title')}
        body={t('forget.body')}
        confirmLabel={t('recent.clear')}
        onConfirm={() => dispatch(searchHistoryCleared())}
        onClose={() => setClearing(false)}
      />
    </>
  );
}
