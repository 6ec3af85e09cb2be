import { priceRuleSchema, tablePrice, type PriceRule, type StockItem } from '@card-show/core';
import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import {
  Beside,
  Button,
  FormNotice,
  FormText,
  Notice,
  Panel,
  submitWith,
  Text,
  useSchemaForm,
} from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/store';
import { useTask } from '../../../hooks/useTask';
import { useTypedPrice } from '../../../hooks/useTypedPrice';
import { priceText } from '../../../lib/typedPrice';
import type { HeldList } from '../../../store/inventory/selectors';
import { editList } from '../../../store/inventory/thunks';
import { FieldRow } from './parts';
import { PRICE_INPUT, typedNumber } from './typedFields';
import { usePriceLabel } from './words';

type Ruled = StockItem & { filePrice: number };

const NO_CHANGE: PriceRule = { percent: 100, step: 0, minimum: 0 };

/** From the cheapest to the dearest, since a rule does very different things to each. */
function examplesOf(items: readonly StockItem[]): Ruled[] {
  const ruled = items.filter((item): item is Ruled => item.qty > 0 && item.filePrice !== undefined);
  const byPrice = [...new Map(ruled.map((item) => [item.filePrice, item])).values()].sort(
    (a, b) => a.filePrice - b.filePrice,
  );
  return [...new Set([0, 1, 2, 3].flatMap((third) => byPrice[Math.round((third * (byPrice.length - 1)) / 3)] ?? []))];
}

export function PriceRuleForm({ list, onSaved }: { list: HeldList; onSaved(): void }): ReactElement {
  const { t } = useTranslation('inventory');
  const dispatch = useAppDispatch();
  const priceLabel = usePriceLabel();
  const examples = useMemo(() => examplesOf(list.items), [list.items]);

  const amount = useTypedPrice().transform((price) => price ?? 0);
  const schema = z.object({ percent: typedNumber(priceRuleSchema.shape.percent), step: amount, minimum: amount });
  const { percent, step, minimum } = list.priceRule ?? NO_CHANGE;
  const form = useSchemaForm(schema, {
    percent: String(percent),
    step: priceText(step || null),
    minimum: priceText(minimum || null),
  });
  const typedRule = schema.safeParse(useWatch({ control: form.control })).data;
  const save = (priceRule: PriceRule | null): Promise<void> =>
    dispatch(editList(list.name, { priceRule })).then(onSaved);
  const remove = useTask(() => save(null));

  return (
    <>
      <Text size="detail" tone="soft">
        {t('rule.hint')}
      </Text>
      <FieldRow>
        <FormText form={form} name="percent" label={t('rule.percent')} {...PRICE_INPUT} />
        <FormText form={form} name="step" label={t('rule.step')} placeholder={t('rule.none')} {...PRICE_INPUT} />
        <FormText form={form} name="minimum" label={t('rule.minimum')} placeholder={t('rule.none')} {...PRICE_INPUT} />
      </FieldRow>
      {examples.length === 0 ? (
        <Notice tone="accent" message={t('rule.noPrices')} />
      ) : (
        <Panel gap="sm" testID="rule-examples">
          {examples.map(({ id, name, filePrice }) => (
            <Beside
              key={id}
              aside={
                <Text
                  medium
                >{`${priceLabel(filePrice)} → ${typedRule ? priceLabel(tablePrice(filePrice, typedRule)) : '…'}`}</Text>
              }
            >
              <Text size="detail" numberOfLines={1}>
                {name}
              </Text>
            </Beside>
          ))}
        </Panel>
      )}
      <FormNotice form={form} />
      <Button label={t('rule.save')} busy={form.formState.isSubmitting} onPress={submitWith(form, save)} />
      {list.priceRule && <Button kind="quiet" label={t('rule.remove')} busy={remove.busy} onPress={remove.run} />}
    </>
  );
}
