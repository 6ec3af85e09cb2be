import type { FieldPath, FieldValues } from 'react-hook-form';
import type * as z from 'zod';

import { i18n } from '../../lib/i18n';
import { submitWith, type Form } from './form';

const differ = (a: unknown, b: unknown): boolean => JSON.stringify(a) !== JSON.stringify(b);

/** Those of a form's `values` that are not as it opened. */
export const changedValues = <In extends FieldValues, Out>(
  form: Form<In, Out>,
  values: FieldValues,
): [string, unknown][] =>
  Object.entries(values).filter(([name, value]) => differ(value, (form.formState.defaultValues as FieldValues)[name]));

/** Takes what was saved since the form opened into the fields left alone here. Returns those changed in both places. */
function takeInLaterSaves<In extends FieldValues, Out>(form: Form<In, Out>, saved: In): FieldPath<In>[] {
  const opened: FieldValues = form.formState.defaultValues ?? {};
  const typed = changedValues(form, form.getValues());
  if (Object.keys(saved).every((name) => !differ(saved[name], opened[name]))) return [];
  form.reset(saved);
  form.reset({ ...saved, ...Object.fromEntries(typed) }, { keepDefaultValues: true });
  return typed
    .filter(([name, value]) => differ(saved[name], opened[name]) && differ(saved[name], value))
    .map(([name]) => name as FieldPath<In>);
}

/** All of `values`, where what is stored would not pass the form's rules. */
function changesFrom<Out extends object>(stored: Out | undefined, values: Out): Partial<Out> {
  const changed = Object.entries(values).filter(([name, value]) => differ(value, stored?.[name as keyof Out]));
  return Object.fromEntries(changed) as Partial<Out>;
}

/**
 * `submitWith` for a form that changes something stored, and must not undo a save made since it opened.
 * `fetchSaved` gives the form's values as the server has them now, or nothing if the thing is gone.
 * A field that was changed in both places says so, and is replaced only by a second save.
 * `save` should send only its `changes`, since another save may reach the server first.
 */
export function submitEdit<In extends FieldValues, Out extends object>(
  form: Form<In, Out>,
  schema: z.ZodType<Out, In>,
  fetchSaved: () => Promise<NoInfer<In> | undefined>,
  save: (values: Out, changes: Partial<Out>) => unknown,
): () => Promise<void> {
  return submitWith(form, async () => {
    const saved = await fetchSaved();
    const contested = saved ? takeInLaterSaves(form, saved) : [];
    for (const name of contested) form.setError(name, { message: i18n.t('savedElsewhere') });
    if (contested.length > 0) return;
    await submitWith(form, (values) => save(values, changesFrom(schema.safeParse(saved).data, values)))();
  });
}
