import { foldText } from '@card-show/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChoiceRow, SearchField, Stack } from '../../../components/ui';

/** More than this would push the rest of the form out of sight. */
const LONG_LIST = 8;
const SHOWN_AT_FIRST = 4;

interface Props {
  variants: string[];
  value: string | null;
  /** What choosing none is called, where that is not "Any". */
  unstated?: string;
  onChange: (variant: string | null) => void;
}

export function VariantField({ variants, value, unstated, onChange }: Props): ReactNode {
  const { t } = useTranslation('pings');
  // A search can name one that the catalogue does not list, or lists far down.
  const [asked] = useState(value);
  const [filter, setFilter] = useState('');
  const [showsAll, setShowsAll] = useState(false);
  if (variants.length < 2 && !asked) return null;

  const words = foldText(filter).split(' ');
  const fitting = variants.filter((variant) => words.every((word) => foldText(variant).includes(word)));
  const isLong = variants.length > LONG_LIST;
  const shown = !isLong || showsAll || filter ? fitting : fitting.slice(0, SHOWN_AT_FIRST);
  const kept = [value, filter ? null : asked]
    .filter((variant) => variant !== null)
    .filter((variant) => !shown.includes(variant));
  const options = [...new Set([...kept, ...shown])].map((variant) => ({ value: variant, label: variant }));
  return (
    <Stack gap="sm">
      {isLong && (
        <SearchField
          label={t('composer.findVariant', { count: variants.length })}
          value={filter}
          onChangeText={setFilter}
        />
      )}
      <ChoiceRow<string | null>
        label={t('composer.variant')}
        hint={filter && fitting.length === 0 ? t('composer.noSuchVariant') : undefined}
        options={[{ value: null, label: unstated ?? t('composer.any') }, ...options]}
        value={value}
        onChange={onChange}
      />
      {shown.length < fitting.length && (
        <Button
          kind="quiet"
          size="small"
          label={t('composer.allVariants', { count: fitting.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Stack>
  );
}
