import { PING_RULES, type FoundCard } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow, TextField } from '../../../components/ui';
import type { Wish } from '../../../store/pings/unconfirmed';
import { choicesFor } from '../../shared/search/choices';
import { VariantField } from './VariantField';

interface Props {
  card: FoundCard;
  wish: Wish;
  noteError: string | undefined;
  onChange: (change: Partial<Wish>) => void;
}

const asOptions = <V extends string | number>(values: readonly V[]): { value: V; label: string }[] =>
  values.map((value) => ({ value, label: String(value) }));

/** A search can name a slab that is not among the usual choices. */
const including = <V,>(values: V[], chosen: V): V[] => (values.includes(chosen) ? values : [chosen, ...values]);

export function WishFields({ card, wish, noteError, onChange }: Props): ReactElement {
  const { t } = useTranslation('pings');
  const { grade, note } = wish;
  const { conditions, companies, grades, usual } = choicesFor(card.category);
  const orAny = (values: string[]): { value: string | null; label: string }[] => [
    { value: null, label: t('composer.any') },
    ...asOptions(values),
  ];
  return (
    <>
      <VariantField
        key={card.id}
        variants={card.variants}
        value={wish.variant}
        onChange={(variant) => onChange({ variant })}
      />
      <ChoiceRow
        label={t('composer.kind')}
        options={(['raw', 'graded'] as const).map((value) => ({ value, label: t(`composer.${value}`) }))}
        value={grade ? 'graded' : 'raw'}
        onChange={(kind) => onChange(kind === 'raw' ? { grade: null } : { grade: grade ?? usual, condition: null })}
      />
      {grade ? (
        <>
          <ChoiceRow
            scroll
            label={t('composer.company')}
            options={asOptions(including(companies, grade.company))}
            value={grade.company}
            onChange={(company) => onChange({ grade: { ...grade, company } })}
          />
          <ChoiceRow
            scroll
            label={t('composer.grade')}
            options={asOptions(including(grades, grade.value))}
            value={grade.value}
            onChange={(value) => onChange({ grade: { ...grade, value } })}
          />
        </>
      ) : (
        <ChoiceRow
          label={t('composer.condition')}
          options={orAny(conditions.map((condition) => t(`conditions.${condition}`)))}
          value={wish.condition}
          onChange={(condition) => onChange({ condition })}
        />
      )}
      <TextField
        multiline
        label={t('composer.note')}
        placeholder={t('composer.notePlaceholder')}
        hint={t('composer.counter', { used: note?.length ?? 0, limit: PING_RULES.noteLength })}
        error={noteError}
        maxLength={PING_RULES.noteLength}
        value={note ?? ''}
        onChangeText={(text) => onChange({ note: text })}
      />
    </>
  );
}
