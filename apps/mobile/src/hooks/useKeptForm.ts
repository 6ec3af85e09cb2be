import { useWatch, type FieldValues } from 'react-hook-form';

import { changedValues, type Form } from '../components/ui';
import { useKeptText } from './useKeptText';

/** `useKeptText` for the fields of a form that have been changed. Those in `except` are never stored. */
export function useKeptForm<In extends FieldValues, Out>(
  name: string,
  form: Form<In, Out>,
  except: (keyof In)[] = [],
): void {
  const kept = changedValues(form, useWatch({ control: form.control })).filter(([field]) => !except.includes(field));
  useKeptText(name, kept.length > 0 ? JSON.stringify(Object.fromEntries(kept)) : '', (text) =>
    form.reset({ ...form.getValues(), ...(JSON.parse(text) as Partial<In>) }, { keepDefaultValues: true }),
  );
}
