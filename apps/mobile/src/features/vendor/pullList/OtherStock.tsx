import type { StockItem } from '@card-show/core';
import { useDeferredValue, useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Beside, Button, SearchField, Text } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/store';
import { priced, selectStock } from '../../../store/inventory/selectors';
import { StockRow } from '../inventory/StockRow';
import { findInStock, prepareSearch } from '../inventory/stockSearch';

const MOST_SHOWN = 12;

/** Finds an item among the lists that are at the show. */
export function OtherStock({ onPick }: { onPick: (item: StockItem) => void }): ReactElement {
  const { t } = useTranslation(['walk', 'inventory']);
  const stock = useAppSelector(selectStock);
  const lists = useMemo(() => stock?.filter(({ atShow }) => atShow) ?? [], [stock]);
  const [text, setText] = useState('');
  const query = useDeferredValue(text);
  useEffect(() => prepareSearch(lists), [lists]);
  const items = useMemo(
    () =>
      findInStock(lists, query)
        .slice(0, MOST_SHOWN)
        .map(({ item, list }) => priced(item, list)),
    [lists, query],
  );
  return (
    <>
      <SearchField label={t('inventory:search')} value={text} onChangeText={setText} />
      {items.length === 0 && <Text tone="soft">{t('inventory:noResults')}</Text>}
      {items.map((item) => (
        <Beside
          key={item.id}
          aside={
            <Button
              size="small"
              kind="tinted"
              label={t('pull.addShort')}
              spoken={t('pull.addSpoken', { name: item.name })}
              onPress={() => onPick(item)}
            />
          }
        >
          <StockRow item={item} />
        </Beside>
      ))}
    </>
  );
}
