import { itemEditSchema, totalPrice, walkUpSaleSchema, type StockItem } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { Button, FormNotice, FormText, Question, Sheet, submitWith, useSchemaForm } from '../../../components/ui';
import { useIsStaff, useOnline } from '../../../hooks/session';
import { useAppDispatch } from '../../../hooks/store';
import { useTypedPrice } from '../../../hooks/useTypedPrice';
import { newId } from '../../../lib/ids';
import { priceText } from '../../../lib/typedPrice';
import { sellItem } from '../../../store/inventory/sales';
import { editItem } from '../../../store/inventory/thunks';
import { FieldRow, NeedsConnection } from './parts';
import { StockRow } from './StockRow';
import { PRICE_INPUT, QTY_INPUT, typedNumber } from './typedFields';

export interface OpenItem {
  action: 'sell' | 'edit';
  item: StockItem;
}

interface Props extends OpenItem {
  onClose(): void;
  onSold(saleId: string): void;
}

export function ItemSheet(props: Props): ReactElement {
  const { t } = useTranslation('inventory');
  const selling = props.action === 'sell';
  return (
    <Sheet visible title={t(selling ? 'sale.title' : 'edit.title')} onClose={props.onClose}>
      <StockRow item={props.item} />
      {selling ? <SaleForm {...props} /> : <EditForm {...props} />}
    </Sheet>
  );
}

/** Starts at one copy for the table price, so that the usual sale is one more tap. */
function SaleForm({ item, onClose, onSold }: Props): ReactElement {
  const { t } = useTranslation('inventory');
  const dispatch = useAppDispatch();
  const [id] = useState(newId);
  const qty = typedNumber(walkUpSaleSchema.shape.qty.unwrap().max(item.qty, t('sale.only', item)));
  const form = useSchemaForm(z.object({ qty, price: useTypedPrice() }), { qty: '1', price: priceText(item.price) });
  const [priceWasTyped, setPriceWasTyped] = useState(false);

  function followQty(text: string): void {
    const { data: copies } = qty.safeParse(text);
    if (copies && !priceWasTyped) form.setValue('price', priceText(totalPrice(item.price, copies)));
  }
  const record = submitWith(form, (paid) => {
    dispatch(sellItem(item, { id, ...paid }));
    onSold(id);
    onClose();
  });

  return (
    <>
      <FieldRow>
        {item.qty > 1 && (
          <FormText form={form} name="qty" label={t('sale.qty')} {...QTY_INPUT} onChangeText={followQty} />
        )}
        <FormText
          form={form}
          name="price"
          label={t(item.qty > 1 ? 'sale.total' : 'sale.price')}
          {...PRICE_INPUT}
          onChangeText={() => setPriceWasTyped(true)}
          onSubmitEditing={record}
        />
      </FieldRow>
      <Button size="huge" label={t('sale.record')} onPress={record} />
    </>
  );
}

/** Sends only what was changed, so that a new price does not undo a sale made meanwhile. */
function EditForm({ item, onClose }: Props): ReactElement {
  const { t } = useTranslation('inventory');
  const dispatch = useAppDispatch();
  const online = useOnline();
  const isStaff = useIsStaff();
  const [removing, setRemoving] = useState(false);
  const schema = z.object({ qty: typedNumber(itemEditSchema.shape.qty.unwrap()), price: useTypedPrice() });
  const form = useSchemaForm(schema, { qty: String(item.qty), price: priceText(item.price) });
  const save = submitWith(form, async ({ qty, price }) => {
    await dispatch(editItem(item.id, { ...(qty !== item.qty && { qty }), ...(price !== item.price && { price }) }));
    onClose();
  });

  if (removing) {
    const remove = (): Promise<void> => dispatch(editItem(item.id, { qty: 0 })).then(onClose);
    return (
      <Question
        body={t('edit.removeBody')}
        confirmLabel={t('edit.remove')}
        onConfirm={remove}
        onClose={() => setRemoving(false)}
      />
    );
  }
  return (
    <>
      <FieldRow>
        <FormText form={form} name="qty" label={t('edit.qty')} {...QTY_INPUT} />
        {!isStaff && (
          <FormText form={form} name="price" label={t('edit.price')} {...PRICE_INPUT} onSubmitEditing={save} />
        )}
      </FieldRow>
      <FormNotice form={form} />
      <NeedsConnection />
      <Button label={t('edit.save')} disabled={!online} busy={form.formState.isSubmitting} onPress={save} />
      {item.qty > 0 && (
        <Button kind="quiet" label={t('edit.remove')} disabled={!online} onPress={() => setRemoving(true)} />
      )}
    </>
  );
}
