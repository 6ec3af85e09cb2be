import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, ChoiceRow, FormNotice, FormText } from '../../../components/ui';
import { categoryOptions } from './SearchControls';
import type { Description } from './useDescription';

/** The way out when search lacks a card. It goes in a Sheet. */
export function DescribeCard({ form, submit }: Description): ReactElement {
  const { t } = useTranslation('search');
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
