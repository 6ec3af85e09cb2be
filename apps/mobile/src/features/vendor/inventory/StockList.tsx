import type { MatchedRow } from '@card-show/core';
import { useDeferredValue, useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Beside, EmptyView, Inline, List, Panel, SearchField, Stack, Text } from '../../../components/ui';
import { joinFacts } from '../../../lib/cardLabel';
import { formatDayAndTime } from '../../../lib/format';
import type { Stock } from '../../../store/inventory/thunks';
import { ChooseFileButton, TemplateButton } from './FileButtons';
import { StockRow } from './StockRow';
import { prepareSearch, stockFilter } from './stockSearch';
import { counted } from './words';

/** Outside the component, so that typing does not draw every row again. */
const renderRow = ({ item }: { item: MatchedRow }): ReactElement => (
  <Panel>
    <StockRow row={item} />
  </Panel>
);

export function StockList({ stock }: { stock: Stock }): ReactElement {
  const { t } = useTranslation('inventory');
  const [text, setText] = useState('');
  const query = useDeferredValue(text);
  useEffect(() => prepareSearch(stock.imported), [stock.imported]);
  const rows = useMemo(() => {
    const isFound = stockFilter(stock.imported, query);
    return stock.rows.filter((_, index) => isFound(index));
  }, [stock, query]);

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
              <Text medium>
                {joinFacts(t('items', counted(stock.inventory.rowCount)), t('copies', counted(stock.totalQty)))}
              </Text>
              <Text size="fine" tone="soft">
                {t('importedAt', { time: formatDayAndTime(stock.inventory.confirmedAt) })}
              </Text>
            </Stack>
          </Beside>
          <SearchField label={t('search')} value={text} onChangeText={setText} />
        </Stack>
      }
      ListEmptyComponent={<EmptyView icon="search" title={t('noResults')} hint={t('noResultsHint')} />}
    />
  );
}
