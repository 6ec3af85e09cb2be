import { choicesFor, type AskedCopy, type FoundCard } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '../../../components/ui';
import { VariantField } from './VariantField';

interface Props {
  card: FoundCard;
  copy: Partial<AskedCopy>;
  /** What choosing no variant or condition is called. */
  unstated: string;
  onChange: (change: Partial<AskedCopy>) => void;
}

const asOptions = <V extends string | number>(values: readonly V[]): { value: V; label: string }[] =>
  values.map((value) => ({ value, label: String(value) }));

/** A search can name a slab that is not among the usual choices. */
const including = <V,>(values: V[], chosen: V): V[] => (values.includes(chosen) ? values : [chosen, ...values]);

/** A copy's variant, and its condition or grade. */
export function CopyFields({ card, copy, unstated, onChange }: Props): ReactElement {
  const { t } = useTranslation('pings');
  const { grade } = copy;
  const { conditions, companies, grades, usual } = choicesFor(card.category);
  const orAny = (values: string[]): { value: string | null; label: string }[] => [
    { value: null, label: unstated },
    ...asOptions(values),
  ];
  return (
    <>
      <VariantField
        key={card.id}
        unstated={unstated}
        variants={card.variants}
        value={copy.variant ?? null}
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
          options={orAny(conditions)}
          value={copy.condition}
          onChange={(condition) => onChange({ condition })}
        />
      )}
    </>
  );
}
