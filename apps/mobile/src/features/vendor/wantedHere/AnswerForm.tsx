import { OFFER_RULES, textField, type WantedItem } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { Button, FormNotice, FormText, Notice, submitWith, useSchemaForm } from '../../../components/ui';
import { useTask } from '../../../hooks/useTask';
import { useTypedPrice } from '../../../hooks/useTypedPrice';
import { priceText } from '../../../lib/typedPrice';
import { StockLines } from '../incoming/StockLines';
import type { SendAnswer } from './WantedItemRow';

/** Makes, changes or withdraws an offer under Wanted here. */
export function AnswerForm({ item, send }: { item: WantedItem; send: SendAnswer }): ReactElement {
  const { t } = useTranslation('walk');
  const { key, card, match, answer } = item;
  const [itemId, setItemId] = useState(answer?.itemId ?? match?.rows[0]?.id);
  const listedPrice = (id: string | undefined): number | null =>
    match?.rows.find((row) => row.id === id && !row.uncertain)?.price ?? null;
  const form = useSchemaForm(
    z.object({ price: useTypedPrice(), condition: textField(40), note: textField(OFFER_RULES.noteLength) }),
    {
      price: priceText(answer ? answer.price : listedPrice(itemId)),
      condition: answer?.copy?.condition ?? '',
      note: answer?.note ?? '',
    },
  );
  const offer = submitWith(form, ({ condition, ...terms }) =>
    send({ key, answer: 'have', ...terms, ...(itemId ? { itemId } : { condition }) }),
  );
  const withdrawal = useTask(() => send({ key, answer: 'not' }), { inline: true });

  function pick(id: string): void {
    setItemId(id);
    form.setValue('price', priceText(listedPrice(id)));
  }

  return (
    <>
      {match && <StockLines card={card} match={match} asked={item} choice={{ itemId, locked: false, onPick: pick }} />}
      <FormText form={form} name="price" label={t('wanted.price')} inputMode="decimal" />
      {!itemId && <FormText form={form} name="condition" label={t('wanted.condition')} />}
      <FormText form={form} name="note" label={t('wanted.note')} />
      <FormNotice form={form} />
      <Notice message={withdrawal.problem?.message} />
      <Button label={t('wanted.send')} busy={form.formState.isSubmitting} onPress={offer} />
      {answer && (
        <Button kind="quiet" label={t('wanted.withdraw')} busy={withdrawal.busy} onPress={() => withdrawal.run()} />
      )}
    </>
  );
}
