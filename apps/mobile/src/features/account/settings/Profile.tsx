import { nameTag, profileSchema } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FormNotice,
  FormText,
  IconButton,
  ItemRow,
  Panel,
  Sheet,
  submitWith,
  useSchemaForm,
} from '../../../components/ui';
import { useMe } from '../../../hooks/session';
import { joinFacts } from '../../../lib/cardLabel';
import { useUpdateProfileMutation } from '../../../store/endpoints/accounts';

export function Profile(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'profile' });
  const { id, displayName, email } = useMe();
  const [editing, setEditing] = useState(false);
  const close = (): void => setEditing(false);
  return (
    <Panel rows>
      <ItemRow
        title={displayName}
        detail={joinFacts(nameTag(id), email)}
        trailing={<IconButton icon="pencil" tone="accent" label={t('change')} onPress={() => setEditing(true)} />}
      />
      <Sheet visible={editing} title={t('change')} onClose={close}>
        <NameForm displayName={displayName} onSaved={close} />
      </Sheet>
    </Panel>
  );
}

function NameForm({ displayName, onSaved }: { displayName: string; onSaved: () => void }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const [updateProfile] = useUpdateProfileMutation();
  const form = useSchemaForm(profileSchema, { displayName });
  const { isDirty } = form.formState;
  const submit = submitWith(form, async (body) => {
    if (isDirty) await updateProfile({ body }).unwrap();
    onSaved();
  });
  return (
    <>
      <FormText
        form={form}
        name="displayName"
        label={t('profile.name')}
        hint={t('profile.hint')}
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
      <FormNotice form={form} />
      <Button label={t('common:save')} busy={form.formState.isSubmitting} onPress={submit} />
    </>
  );
}
