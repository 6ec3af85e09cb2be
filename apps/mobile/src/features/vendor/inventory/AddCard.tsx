import { newItemSchema, type AskedCopy, type FoundCard } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardTile } from '../../../components/cards';
import {
  Button,
  FormNotice,
  FormText,
  ItemRow,
  Sheet,
  showToast,
  submitWith,
  useSchemaForm,
} from '../../../components/ui';
import { useAttendance, useIsStaff, useOnline } from '../../../hooks/session';
import { useAppDispatch } from '../../../hooks/store';
import { useTypedPrice } from '../../../hooks/useTypedPrice';
import { cardDetails, cardTitle } from '../../../lib/cardLabel';
import { newId } from '../../../lib/ids';
import { addItem } from '../../../store/inventory/thunks';
import { CardChooser } from '../../shared/search/CardPicker';
import { CopyFields } from '../../shared/search/CopyFields';
import { FieldRow, type ButtonLook } from './parts';
import { PRICE_INPUT, QTY_INPUT, typedNumber } from './typedFields';

interface Picked {
  card: FoundCard;
  /** What the search's words said of the copy. */
  asked: AskedCopy;
}

export function AddCardButton(look: ButtonLook): ReactElement {
  const { t } = useTranslation('inventory');
  const online = useOnline();
  const showId = useAttendance()?.show.id;
  const [step, setStep] = useState<'search' | Picked>();
  const close = (): void => setStep(undefined);
  return (
    <>
      <Button {...look} label={t('add.title')} disabled={!online} onPress={() => setStep('search')} />
      <Sheet visible={!!step} title={t('add.title')} onClose={close}>
        {typeof step === 'object' ? (
          <NewItemForm {...step} onBack={() => setStep('search')} onAdded={close} />
        ) : (
          <CardChooser showId={showId} onPick={(card, asked) => setStep({ card, asked })} />
        )}
      </Sheet>
    </>
  );
}

function NewItemForm({ card, asked, onBack, onAdded }: Picked & { onBack(): void; onAdded(): void }): ReactElement {
  const { t } = useTranslation('inventory');
  const dispatch = useAppDispatch();
  const [id] = useState(newId);
  const isStaff = useIsStaff();
  const [copy, setCopy] = useState(asked);
  const schema = newItemSchema
    .pick({ cert: true, location: true })
    .extend({ qty: typedNumber(newItemSchema.shape.qty), price: useTypedPrice() });
  const form = useSchemaForm(schema, { qty: '1', price: '', cert: '', location: '' });
  const add = submitWith(form, async ({ cert, ...typed }) => {
    await dispatch(addItem({ ...copy, ...typed, id, cardId: card.id, cert: copy.grade ? cert : null }));
    showToast(t('add.added', card), { tone: 'good' });
    onAdded();
  });

  return (
    <>
      <ItemRow
        leading={<CardTile card={card} variant={copy.variant} />}
        title={cardTitle(card)}
        detail={cardDetails(card)}
        trailing={<Button kind="quiet" size="small" label={t('add.change')} onPress={onBack} />}
      />
      <CopyFields
        card={card}
        copy={copy}
        unstated={t('add.unstated')}
        onChange={(change) => setCopy({ ...copy, ...change })}
      />
      <FieldRow>
        <FormText form={form} name="qty" label={t('edit.qty')} {...QTY_INPUT} />
        {!isStaff && <FormText form={form} name="price" label={t('edit.price')} {...PRICE_INPUT} />}
      </FieldRow>
      <FieldRow>
        <FormText grow form={form} name="location" label={t('add.location')} placeholder={t('add.locationExample')} />
        {!!copy.grade && <FormText grow form={form} name="cert" label={t('add.cert')} />}
      </FieldRow>
      <FormNotice form={form} />
      <Button label={t('add.save')} busy={form.formState.isSubmitting} onPress={add} />
    </>
  );
}
