import { describedCardSchema, type FoundCard } from '@card-show/core';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, ChoiceRow, FormNotice, FormText, submitWith, useSchemaForm } from '../../components/ui';
import { useDescribeCardMutation } from '../../store/endpoints/catalog';
import type { RecentSearch } from '../../store/searchHistory';
import { categoryOptions } from './SearchControls';

interface Props {
  showId: string;
  /** The search that failed, which fills in the form. */
  from: RecentSearch;
  onPick: (card: FoundCard) => unknown;
}

/** The way out when search lacks a card. It goes in a Sheet. */
export function DescribeCard({ showId, from, onPick }: Props): ReactElement {
  const { t } = useTranslation('search');
  const [describe] = useDescribeCardMutation();
  const form = useSchemaForm(describedCardSchema, {
    showId,
    category: from.category ?? undefined,
    name: from.text.trim(),
    set: '',
    number: '',
  });
  const submit = submitWith(form, async (body) => onPick(await describe({ body }).unwrap()));
  return (
    <>
      <FormText form={form} name="name" label={t('describe.name')} hint={t('describe.hint')} autoCorrect={false} />
      <FormText form={form} name="set" label={t('describe.set')} autoCorrect={false} />
      <FormText form={form} name="number" label={t('describe.number')} autoCorrect={false} onSubmitEditing={submit} />
      <Controller
        control={form.control}
        name="category"
        render={({ field, fieldState }) => (
          <ChoiceRow
            label={t('category')}
            options={categoryOptions}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormNotice form={form} />
      <Button label={t('describe.submit')} busy={form.formState.isSubmitting} onPress={submit} />
    </>
  );
}
