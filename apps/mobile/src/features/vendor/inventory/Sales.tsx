import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardTile } from '../../../components/cards';
import { Beside, Button, EmptyView, ItemRow, Sheet, Tag, Text } from '../../../components/ui';
import { useColleagueName, useOnline } from '../../../hooks/session';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { joinFacts } from '../../../lib/cardLabel';
import { formatDayAndTime } from '../../../lib/format';
import { undoWalkUpSale } from '../../../store/inventory/sales';
import { selectSales, type HeldList, type ShownSale } from '../../../store/inventory/selectors';
import { sizes } from '../../../theme';
import type { ButtonLook } from './parts';
import { copyFacts, counted, usePriceLabel } from './words';

function useSaleWords(): (sale: ShownSale) => { title: string; waiting: string | undefined } {
  const { t } = useTranslation('inventory');
  const priceLabel = usePriceLabel();
  const online = useOnline();
  return ({ copy: { name }, qty, price, unsentQty }) => ({
    title: joinFacts(qty > 1 ? t('sale.several', { qty, name }) : name, price !== null && priceLabel(price)),
    waiting: unsentQty !== 0 && !online ? t('sale.waiting') : undefined,
  });
}

function Undo({ sale }: { sale: ShownSale }): ReactElement {
  const { t } = useTranslation('inventory');
  const dispatch = useAppDispatch();
  if (sale.undone) return <Tag label={t('sale.undone')} />;
  const undo = (): unknown => dispatch(undoWalkUpSale.queue({ id: sale.id, itemId: sale.itemId }));
  return (
    <Button
      kind="quiet"
      size="small"
      label={t('sale.undo')}
      spoken={t('sale.undoSpoken', sale.copy)}
      meaning={sale.id}
      onPress={undo}
    />
  );
}

/** What is in stock, under the sale that was just made. It keeps its height, so that no row moves after a sale. */
export function StockSummary({ lists, lastSaleId }: { lists: HeldList[]; lastSaleId?: string }): ReactElement {
  const { t } = useTranslation('inventory');
  const sale = useAppSelector(selectSales).find(({ id }) => id === lastSaleId);
  const wordsOf = useSaleWords();
  const words = sale && wordsOf(sale);
  const total = (of: 'itemCount' | 'totalQty'): number => lists.reduce((sum, list) => sum + list[of], 0);
  return (
    <View style={{ minHeight: sizes.touch, justifyContent: 'center' }}>
      <Beside aside={sale && <Undo sale={sale} />}>
        {words && (
          <Text role="status" size="detail" medium tone={sale.undone ? 'soft' : 'good'} numberOfLines={1}>
            {t('sale.made', words)}
          </Text>
        )}
        <Text size="detail" tone={words?.waiting ? 'caution' : 'soft'}>
          {words?.waiting ??
            joinFacts(t('items', counted(total('itemCount'))), t('copies', counted(total('totalQty'))))}
        </Text>
      </Beside>
    </View>
  );
}

export function SalesButton(look: ButtonLook): ReactElement {
  const { t } = useTranslation('inventory');
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button {...look} label={t('sale.list')} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={t('sale.listTitle')} onClose={() => setOpen(false)}>
        <RecentSales />
      </Sheet>
    </>
  );
}

function RecentSales(): ReactElement {
  const { t } = useTranslation('inventory');
  const sales = useAppSelector(selectSales);
  if (sales.length === 0) return <EmptyView icon="cash-outline" title={t('sale.none')} hint={t('sale.noneHint')} />;
  return (
    <View>
      {sales.map((sale) => (
        <SaleRow key={sale.id} sale={sale} />
      ))}
    </View>
  );
}

function SaleRow({ sale }: { sale: ShownSale }): ReactElement {
  const { t } = useTranslation('staff');
  const { title, waiting } = useSaleWords()(sale);
  const name = useColleagueName(sale);
  const lines = [copyFacts(sale.copy), waiting ?? formatDayAndTime(sale.soldAt), name && t('soldBy', { name })];
  return (
    <ItemRow
      leading={<CardTile card={sale.copy} variant={sale.copy.variant} />}
      title={title}
      detail={lines.filter(Boolean).join('\n')}
      trailing={<Undo sale={sale} />}
    />
  );
}
