import type { MatchedRow } from '@card-show/core';
import { useDeferredValue, useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Beside, EmptyView, Inline, List, Panel, SearchField, Stack, Text } from '../../../components/ui';
import type { HeldList } from '../../../store/inventory/selectors';
import { ChooseFileButton, TemplateButton } from './FileButtons';
import { StockRow } from './StockRow';
import { findInStock, prepareSearch } from './stockSearch';
import { counted } from './words';

/** Outside the component, so that typing does not draw every row again. */
const renderRow = ({ item }: { item: MatchedRow }): ReactElement => (
  <Panel>
    <StockRow row={item} />
  </Panel>
);

export function StockList({ stock }: { stock: HeldList[] }): ReactElement {
  const { t } = useTranslation('inventory');
  const [text, setText] = useState('');
  const query = useDeferredValue(text);
  useEffect(() => prepareSearch(stock), [stock]);
  const rows = useMemo(() => findInStock(stock, query).map(({ item }) => item), [stock, query]);

  return (
    <List
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={renderRow}
      ListHeaderComponent={
        <Stack gap="md">
          <Beside
            aside={
              <Inline>
                <TemplateButton compact />
                <ChooseFileButton kind="secondary" size="small" label={t('importNew')} spoken={t('importNewSpoken')} />
              </Inline>
            }
          >
            <Stack gap="xs">
              <Text medium>{t('items', counted(rows.length))}</Text>
            </Stack>
          </Beside>
          <SearchField label={t('search')} value={text} onChangeText={setText} />
        </Stack>
      }
      ListEmptyComponent={<EmptyView icon="search" title={t('noResults')} hint={t('noResultsHint')} />}
    />
  );
}
