import type { ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormNotice, type Form } from '../../../components/ui/basics';

interface Props<In extends FieldValues, Out> {
  form: Form<In, Out>;
  label: string;
  onPress: () => unknown;
}

/** A step's button: a spinner while it waits, and a retry after the server could not be reached. */
export function SubmitStep<In extends FieldValues, Out>({ form, label, onPress }: Props<In, Out>): ReactElement {
  const { t } = useTranslation();
  const { isSubmitting, errors } = useFormState({ control: form.control });
  const unanswered = errors.root?.type === 'timeout' || errors.root?.type === 'offline';
  return (
    <>
      <FormNotice form={form} />
      <Button label={unanswered ? t('retry') : label} busy={isSubmitting} onPress={onPress} />
    </>
  );
}
