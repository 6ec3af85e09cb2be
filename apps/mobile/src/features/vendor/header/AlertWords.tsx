import { alertWordsChangeSchema } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import {
  Button,
  Chip,
  FormNotice,
  FormText,
  Inline,
  Notice,
  Stack,
  submitWith,
  useSchemaForm,
} from '../../../components/ui';
import { useOnline } from '../../../hooks/session';
import { useAppSelector } from '../../../hooks/store';
import { useChangeAlertWordsMutation } from '../../../store/endpoints/accounts';
import { selectAlertWords } from '../../../store/pings/alertWords';

const typedSchema = z.object({
  words: z.string().transform((typed, context) => {
    const read = alertWordsChangeSchema.safeParse({ add: typed.split(/[,;、，]/).filter((word) => word.trim()) });
    for (const { message } of read.error?.issues ?? []) context.addIssue(message);
    return read.data?.add ?? [];
  }),
});

export function AlertWords(): ReactElement {
  const { t } = useTranslation('vendor');
  const online = useOnline();
  const words = useAppSelector(selectAlertWords);
  const [addWords] = useChangeAlertWordsMutation();
  const [removeWords, removal] = useChangeAlertWordsMutation();
  const form = useSchemaForm(typedSchema, { words: '' });
  const add = submitWith(form, async (typed) => {
    const sent = form.getValues('words');
    await addWords({ body: { add: typed.words } }).unwrap();
    if (form.getValues('words') === sent) form.reset();
  });
  return (
    <Stack gap="sm">
      <FormText
        form={form}
        name="words"
        label={t('words.label')}
        hint={t('words.hint')}
        placeholder={t('words.example')}
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={add}
      />
      {form.formState.isDirty && (
        <Button size="small" label={t('words.add')} busy={form.formState.isSubmitting} onPress={add} />
      )}
      <FormNotice form={form} />
      <Inline wrap style={{ rowGap: 0 }}>
        {words.map((word) => (
          <Chip
            key={word}
            icon="close"
            label={word}
            spoken={t('words.remove', { word })}
            disabled={!online}
            onPress={() => removeWords({ body: { remove: [word] } })}
          />
        ))}
      </Inline>
      <Notice message={removal.error?.message} />
    </Stack>
  );
}
