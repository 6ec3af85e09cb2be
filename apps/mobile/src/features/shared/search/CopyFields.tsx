import { choicesFor, UNGRADED, type AskTerms, type FoundCard } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow, SwitchRow } from '../../../components/ui';
import { VariantField } from './VariantField';

interface Props {
  card: FoundCard;
  copy: Partial<AskTerms>;
  /** It is what a collector will take, which can be wider than any one copy. */
  asking?: boolean;
  /** What choosing no variant or condition is called. */
  unstated: string;
  onChange: (change: Partial<AskTerms>) => void;
}

const asOptions = <V extends string | number>(values: readonly V[]): { value: V; label: string }[] =>
  values.map((value) => ({ value, label: String(value) }));

/** A search can name a slab that is not among the usual choices. */
const including = <V,>(values: V[], chosen: V): V[] => (values.includes(chosen) ? values : [chosen, ...values]);

const KINDS = ['raw', 'graded'] as const;
const ASKED_KINDS = [...KINDS, 'either'] as const;
type Kind = (typeof ASKED_KINDS)[number];

const USUAL_LOWEST_GRADE = 9;

function kindOf({ grade, minGrade, rawOrGraded }: Partial<AskTerms>): Kind {
  if (grade || minGrade) return 'graded';
  return rawOrGraded ? 'either' : 'raw';
}

/** A copy's variant, and its condition or grade. */
export function CopyFields({ card, copy, asking, unstated, onChange }: Props): ReactElement {
  const { t } = useTranslation('pings');
  const { grade, minGrade, condition = null } = copy;
  const { conditions, companies, grades, usual } = choicesFor(card.category);
  const chosenGrade = grade?.value ?? minGrade;
  const termsFor: Record<Kind, Partial<AskTerms>> = {
    raw: { grade: null },
    graded: { grade: grade ?? usual, condition: null },
    either: { rawOrGraded: true },
  };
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
        options={(asking ? ASKED_KINDS : KINDS).map((value) => ({ value, label: t(`composer.${value}`) }))}
        value={kindOf(copy)}
        onChange={(kind) =>
          kind === kindOf(copy) || onChange(asking ? { ...UNGRADED, ...termsFor[kind] } : termsFor[kind])
        }
      />
      {asking && !!chosenGrade && (
        <SwitchRow
          title={t('composer.orBetter')}
          value={!grade}
          onChange={(on) =>
            onChange(
              on
                ? { grade: null, minGrade: Math.min(chosenGrade, USUAL_LOWEST_GRADE) }
                : { grade: { ...usual, value: chosenGrade }, minGrade: null },
            )
          }
        />
      )}
      {grade && (
        <ChoiceRow
          scroll
          label={t('composer.company')}
          options={asOptions(including(companies, grade.company))}
          value={grade.company}
          onChange={(company) => onChange({ grade: { ...grade, company } })}
        />
      )}
      {chosenGrade ? (
        <ChoiceRow
          scroll
          label={t(grade ? 'composer.grade' : 'composer.minGrade')}
          options={asOptions(including(grades, chosenGrade))}
          value={chosenGrade}
          onChange={(value) => onChange(grade ? { grade: { ...grade, value } } : { minGrade: value })}
        />
      ) : (
        <ChoiceRow
          label={t(asking ? 'composer.lowestCondition' : 'composer.condition')}
          options={orAny(condition ? including<string>(conditions, condition) : conditions)}
          value={condition}
          onChange={(chosen) => onChange({ condition: chosen })}
        />
      )}
    </>
  );
}
