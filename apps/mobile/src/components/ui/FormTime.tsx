import type { ReactElement } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';

import { DateTimeField } from './DateTimeField';
import type { Form } from './form';
import type { DateTimeFieldProps } from './wallClock';

interface Props<In extends FieldValues, Out> extends Omit<DateTimeFieldProps, 'value' | 'onChange' | 'error'> {
  form: Form<In, Out>;
  name: FieldPath<In>;
}

/** A DateTimeField bound to one time value of a form. */
export function FormTime<In extends FieldValues, Out>({ form, name, ...rest }: Props<In, Out>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <DateTimeField {...rest} value={field.value || null} onChange={field.onChange} error={fieldState.error?.message} />
  );
}
