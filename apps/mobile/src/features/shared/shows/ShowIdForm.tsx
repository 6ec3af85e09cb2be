import { showCodeField } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { Button, FormText, Panel, submitWith, useSchemaForm } from '../../../components/ui';

const schema = z.object({ code: showCodeField });

interface Props {
  /** Opens the field without a tap. It then stays open, so that nothing typed is lost. */
  open?: boolean;
  action: string;
  onSubmit: (code: string) => Promise<unknown>;
}

/** The "Enter show ID" button, and the field that it opens. */
export function ShowIdForm({ open, action, onSubmit }: Props): ReactElement {
  const { t } = useTranslation('shows');
  const [openedBy, setOpenedBy] = useState<'tap' | 'itself' | null>(null);
  if (open && !openedBy) setOpenedBy('itself');
  const form = useSchemaForm(schema, { code: '' });
  const submit = submitWith(form, ({ code }) => onSubmit(code));
  const { errors, isSubmitting } = form.formState;

  if (!openedBy) {
    return <Button kind="secondary" icon="keypad-outline" label={t('enterId')} onPress={() => setOpenedBy('tap')} />;
  }
  return (
    <Panel title={t('enterId')}>
      <FormText
        form={form}
        name="code"
        label={t('showId')}
        hideLabel
        hint={t('idHint')}
        error={(errors.code ?? errors.root)?.message}
        onChangeText={() => form.clearErrors('root')}
        autoFocus={openedBy === 'tap'}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Button label={action} busy={isSubmitting} onPress={submit} />
    </Panel>
  );
}
