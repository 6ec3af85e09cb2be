import { zodResolver } from '@hookform/resolvers/zod';
import { use, useEffect, type ReactElement } from 'react';
import {
  get,
  useController,
  useForm,
  useFormState,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';

import { toProblem } from '../../lib/problem/basics';
import { Notice } from './Notice';
import { TellUnsaved } from './Sheet';
import { TextField, type TextFieldProps } from './TextField';

export type Form<In extends FieldValues, Out = In> = UseFormReturn<In, unknown, Out>;

/** A form whose rules are a schema from core. */
export function useSchemaForm<In extends FieldValues, Out>(
  schema: z.ZodType<Out, In>,
  defaultValues: DefaultValues<NoInfer<In>>,
): Form<In, Out> {
  const form = useForm<In, unknown, Out>({ resolver: zodResolver(schema), defaultValues });
  const tellSheet = use(TellUnsaved);
  const unsaved = !!tellSheet && form.formState.isDirty;
  useEffect(() => {
    if (!unsaved) return;
    tellSheet(true);
    return () => tellSheet(false);
  }, [unsaved, tellSheet]);
  return form;
}

/**
 * The handler for a form's button. What `save` throws appears beside the fields that the server named,
 * or else in FormNotice. The typed values stay.
 */
export function submitWith<In extends FieldValues, Out>(
  form: Form<In, Out>,
  save: (values: Out) => unknown,
): () => Promise<void> {
  const submit = form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch (thrown) {
      const { message, kind, fields = {} } = toProblem(thrown);
      const named = Object.entries(fields).filter(([name]) => get(form.getValues(), name) !== undefined);
      for (const [name, text] of named) form.setError(name as FieldPath<In>, { message: text });
      if (named.length === 0) form.setError('root', { type: kind, message });
    }
  });
  return () => submit();
}

interface FormTextProps<In extends FieldValues, Out> extends Omit<TextFieldProps, 'value' | 'ref'> {
  form: Form<In, Out>;
  name: FieldPath<In>;
}

/** A TextField bound to one text value of a form. */
export function FormText<In extends FieldValues, Out>(props: FormTextProps<In, Out>): ReactElement {
  const { form, name, onChangeText, ...rest } = props;
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      error={fieldState.error?.message}
      {...rest}
      ref={ref}
      value={String(value ?? '')}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}

/** Why the last save failed, when no single field is to blame. */
export function FormNotice<In extends FieldValues, Out>({ form }: { form: Form<In, Out> }): ReactElement {
  return <Notice message={useFormState({ control: form.control }).errors.root?.message} />;
}
