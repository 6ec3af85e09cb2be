import { termsOf, type AskTerms, type FoundCard } from '@card-show/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { askedCard, CardTile } from '../../../components/cards';
import { Button, FormNotice, FormText, ItemRow, Stepper, submitWith, useSchemaForm } from '../../../components/ui';
import { useAttendance } from '../../../hooks/session';
import { useTypedPrice } from '../../../hooks/useTypedPrice';
import { cardTitle } from '../../../lib/cardLabel';
import { askDetails } from '../../../lib/pingLabel';
import { MAX_PRICE_LENGTH, priceText } from '../../../lib/typedPrice';
import { CardChooser } from '../../shared/search/CardPicker';
import { AskFields } from '../composer/AskFields';
import type { WantValues } from './WantedCard';

type Chosen = AskTerms & { card: FoundCard | null; got?: number };

interface Props {
  /** With no card, it starts with a search. */
  want: Chosen & Pick<WantValues, 'maxPrice'>;
  /** What to search for at first. */
  words?: string;
  saveLabel: string;
  onSave: (want: WantValues) => unknown;
  /** Another way out, such as removing it. */
  children?: ReactNode;
}

/** A sheet's content: chooses a want's card, and what is asked of it. */
export function WantEditor({ want, words, saveLabel, onSave, children }: Props): ReactElement {
  const { t } = useTranslation('wants');
  const showId = useAttendance()?.show.id;
  const [searching, setSearching] = useState(false);
  const form = useSchemaForm(z.object({ chosen: z.custom<Chosen>(), maxPrice: useTypedPrice() }), {
    chosen: { ...termsOf(want), card: want.card, got: want.got },
    maxPrice: priceText(want.maxPrice),
  });
  const { value: chosen, onChange } = useController({ control: form.control, name: 'chosen' }).field;
  const change = (some: Partial<Chosen>): void => onChange({ ...chosen, ...some });
  const { card, qty, got } = chosen;

  function pick(picked: FoundCard, asked: AskTerms): void {
    const { anyPrinting, variant, condition } = asked;
    const grading = asked.grade || asked.minGrade ? { ...asked, qty } : { condition: condition ?? chosen.condition };
    const keepsVariant = picked.variants.length === 0 || picked.variants.includes(chosen.variant ?? '');
    change({ ...grading, card: picked, anyPrinting, variant: variant ?? (keepsVariant ? chosen.variant : null) });
    setSearching(false);
  }

  if (!card || searching) {
    return (
      <>
        {card && (
          <Button
            kind="quiet"
            size="small"
            label={t('form.keepCard', { card: card.name })}
            onPress={() => setSearching(false)}
          />
        )}
        <CardChooser showId={showId} words={card?.name ?? words} onAsk={pick} />
      </>
    );
  }
  const save = submitWith(form, ({ maxPrice }) => onSave({ ...chosen, card, maxPrice }));
  return (
    <>
      <ItemRow
        leading={<CardTile card={askedCard({ ...chosen, card })} variant={chosen.variant} />}
        title={cardTitle(card)}
        detail={askDetails({ ...chosen, card })}
        trailing={
          <Button
            kind="quiet"
            size="small"
            label={t('form.change')}
            spoken={t('form.changeSpoken')}
            onPress={() => setSearching(true)}
          />
        }
      />
      <AskFields card={card} terms={chosen} onChange={change} />
      {got !== undefined && qty > 1 && (
        <Stepper
          label={t('form.got')}
          value={Math.min(got, qty)}
          min={0}
          max={qty}
          onChange={(count) => change({ got: count })}
        />
      )}
      <FormText
        form={form}
        name="maxPrice"
        label={t('form.maxPrice')}
        hint={t('form.maxPriceHint')}
        inputMode="decimal"
        maxLength={MAX_PRICE_LENGTH}
      />
      <FormNotice form={form} />
      <Button label={saveLabel} busy={form.formState.isSubmitting} onPress={save} />
      {children}
    </>
  );
}
