import { emailField, type OwnShow } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import {
  AskSheet,
  Button,
  FormNotice,
  FormText,
  IconButton,
  ItemRow,
  Panel,
  Sheet,
  submitWith,
  Text,
  useSchemaForm,
} from '../../../components/ui';
import { useNameCoOrganizersMutation, useOwnShowQuery } from '../../../store/endpoints/shows';

export function CoOrganizers({ show }: { show: OwnShow }): ReactElement {
  const { t } = useTranslation('organizer', { keyPrefix: 'coOrganizers' });
  const params = { id: show.id };
  const { refetch } = useOwnShowQuery({ params });
  const [nameCoOrganizers] = useNameCoOrganizersMutation();
  const [adding, setAdding] = useState(false);
  const [leaver, setLeaver] = useState<string>();

  /** Starts from the stored list, which another device may have changed. */
  async function change(edit: (emails: string[]) => string[]): Promise<void> {
    const { coOrganizers } = await refetch().unwrap();
    await nameCoOrganizers({ params, body: { emails: edit(coOrganizers) } }).unwrap();
    setAdding(false);
  }

  return (
    <Panel title={t('title')}>
      <Text size="detail" tone="soft">
        {t('hint')}
      </Text>
      {show.coOrganizers.map((email) => (
        <ItemRow
          key={email}
          title={email}
          trailing={
            show.isOwner && (
              <IconButton
                icon="close"
                tone="soft"
                label={t('removeNamed', { email })}
                onPress={() => setLeaver(email)}
              />
            )
          }
        />
      ))}
      {show.isOwner && (
        <Button kind="secondary" size="small" icon="add" label={t('add')} onPress={() => setAdding(true)} />
      )}
      {adding && (
        <Sheet visible title={t('add')} onClose={() => setAdding(false)}>
          <EmailForm onAdd={(email) => change((emails) => [...emails, email])} />
        </Sheet>
      )}
      {leaver && (
        <AskSheet
          visible
          title={t('remove')}
          body={t('removeBody', { email: leaver })}
          confirmLabel={t('remove')}
          onConfirm={() => change((emails) => emails.filter((email) => email !== leaver))}
          onClose={() => setLeaver(undefined)}
        />
      )}
    </Panel>
  );
}

const emailSchema = z.object({ email: emailField });

function EmailForm({ onAdd }: { onAdd: (email: string) => Promise<void> }): ReactElement {
  const { t } = useTranslation('organizer', { keyPrefix: 'coOrganizers' });
  const form = useSchemaForm(emailSchema, { email: '' });
  const submit = submitWith(form, ({ email }) => onAdd(email));
  return (
    <>
      <FormText
        form={form}
        name="email"
        label={t('email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <FormNotice form={form} />
      <Button label={t('add')} busy={form.formState.isSubmitting} onPress={submit} />
    </>
  );
}
