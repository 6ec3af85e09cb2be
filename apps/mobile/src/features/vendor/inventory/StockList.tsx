import { useCallback, useDeferredValue, useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Beside, Button, EmptyView, Inline, List, Panel, SearchField, Stack, Tappable } from '../../../components/ui';
import { useIsStaff } from '../../../hooks/session';
import { joinFacts } from '../../../lib/cardLabel';
import { priced, type HeldList } from '../../../store/inventory/selectors';
import { PRESSED_OPACITY, sizes, space } from '../../../theme';
import { AfterImport } from '../autoAnswer/AfterImport';
import { AddCardButton } from './AddCard';
import { ChooseFileButton } from './FileButtons';
import { ItemSheet, type OpenItem } from './ItemSheet';
import { ListsButton } from './Lists';
import { MissingCopies } from './MissingCopies';
import { SalesButton, StockSummary } from './Sales';
import { StockRow } from './StockRow';
import { findInStock, prepareSearch, type ItemInList } from './stockSearch';

export function StockList({ lists }: { lists: HeldList[] }): ReactElement {
  const { t } = useTranslation('inventory');
  const isStaff = useIsStaff();
  const [text, setText] = useState('');
  const [open, setOpen] = useState<OpenItem>();
  const [sold, setSold] = useState<{ itemIds: ReadonlySet<string>; lastSaleId?: string }>({ itemIds: new Set() });
  const query = useDeferredValue(text);
  useEffect(() => prepareSearch(lists), [lists]);
  const rows = useMemo(() => findInStock(lists, query, sold.itemIds), [lists, query, sold.itemIds]);

  const namesList = lists.length > 1;
  // Kept, so that typing does not draw every row again.
  const renderRow = useCallback(
    ({ item }: { item: ItemInList }) => <SellableRow {...item} namesList={namesList} onOpen={setOpen} />,
    [namesList],
  );
  const tool = { kind: 'secondary', size: 'small', style: styles.tool } as const;

  return (
    <>
      <List
        data={rows}
        keyExtractor={keyOf}
        renderItem={renderRow}
        ListHeaderComponent={
          <Stack gap="sm">
            <AfterImport />
            <Inline wrap>
              <AddCardButton {...tool} />
              {!isStaff && (
                <ChooseFileButton {...tool} icon={undefined} label={t('importNew')} spoken={t('importNewSpoken')} />
              )}
              {!isStaff && <ListsButton {...tool} lists={lists} />}
              <SalesButton {...tool} />
            </Inline>
            <SearchField label={t('search')} value={text} onChangeText={setText} />
            <StockSummary lists={lists} lastSaleId={sold.lastSaleId} />
            {!text && <MissingCopies lists={lists} />}
          </Stack>
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          query.trim() ? (
            <EmptyView icon="search" title={t('noResults')} hint={t('noResultsHint')} />
          ) : (
            <EmptyView icon="albums-outline" title={t('allSold')} hint={t('allSoldHint')} />
          )
        }
      />
      {open && (
        <ItemSheet
          {...open}
          onClose={() => setOpen(undefined)}
          onSold={(lastSaleId) => setSold({ itemIds: new Set(sold.itemIds).add(open.item.id), lastSaleId })}
        />
      )}
    </>
  );
}

const keyOf = ({ item }: ItemInList): string => item.id;

function SellableRow(props: ItemInList & { namesList: boolean; onOpen(open: OpenItem): void }): ReactElement {
  const { list, namesList, onOpen } = props;
  const { t } = useTranslation('inventory');
  const item = priced(props.item, list);
  const sell = (
    <Button
      size="small"
      label={t('sale.open')}
      spoken={t('sale.openSpoken', item)}
      disabled={item.qty === 0}
      onPress={() => onOpen({ action: 'sell', item })}
    />
  );
  return (
    <Panel style={styles.row}>
      <Beside aside={sell}>
        <Tappable
          role="button"
          accessibilityHint={t('edit.title')}
          onPress={() => onOpen({ action: 'edit', item })}
          style={({ pressed }) => [styles.words, pressed && styles.pressed]}
        >
          <StockRow item={item} list={joinFacts(namesList && list.name, !list.atShow && t('lists.atHome'))} />
        </Tappable>
      </Beside>
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.xs },
  tool: { flexGrow: 1, paddingHorizontal: space.sm },
  row: { paddingVertical: space.sm, paddingHorizontal: space.md },
  words: { minHeight: sizes.touch, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
});
