import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Sheet, TextField } from '../../../components/ui';
import { useOnline } from '../../../hooks/session';
import { useTask } from '../../../hooks/useTask';
import { formatMoney } from '../../../lib/format';
import { MAX_PRICE_LENGTH, priceText, readTypedPrice } from '../../../lib/typedPrice';

interface Props {
  suggested: number | null;
  currency: string;
  hint?: string;
  onSave: (price: number) => Promise<unknown>;
}

export function PricePaidForm({ suggested, currency, hint, onSave }: Props): ReactElement {
  const { t } = useTranslation('deals');
  const online = useOnline();
  const [text, setText] = useState(priceText(suggested));
  const { price, error } = readTypedPrice(text, currency);
  const save = useTask(onSave, { inline: true });
  const submit = (): unknown => price != null && save.run(price);

  return (
    <>
      <TextField
        selectTextOnFocus
        label={t('sale.pricePaid')}
        hint={hint}
        error={error}
        inputMode="decimal"
        maxLength={MAX_PRICE_LENGTH}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      <Notice message={save.problem?.message} />
      <Button
        label={price == null ? t('sale.mark') : t('sale.soldFor', { price: formatMoney(price, currency) })}
        meaning="save"
        busy={save.busy}
        disabled={!online || price == null}
        onPress={submit}
      />
    </>
  );
}

/** Asks the vendor what they were paid. */
export function PricePaidSheet({ onSave, onClose, ...form }: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('deals');
  return (
    <Sheet visible title={t('sale.askPrice')} onClose={onClose}>
      <PricePaidForm {...form} onSave={(price) => onSave(price).then(onClose)} />
    </Sheet>
  );
}
