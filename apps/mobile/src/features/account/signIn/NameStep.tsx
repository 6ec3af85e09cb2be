import { profileSchema } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormText, NavyHeader, Page, submitWith, useSchemaForm } from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/store';
import { useUpdateProfileMutation } from '../../../store/endpoints/accounts';
import { signOut } from '../../../store/session/thunks';
import { SubmitStep } from './SubmitStep';

export function NameStep(): ReactElement {
  const { t } = useTranslation(['signIn', 'common']);
  const dispatch = useAppDispatch();
  const [updateProfile] = useUpdateProfileMutation();
  const form = useSchemaForm(profileSchema, { displayName: '' });
  const submit = submitWith(form, (body) => updateProfile({ body }).unwrap());
  return (
    <Page header={<NavyHeader kicker={t('common:appName')} headline={t('nameHeadline')} subline={t('nameSubline')} />}>
      <FormText
        form={form}
        name="displayName"
        label={t('name')}
        autoFocus
        autoCapitalize="words"
        autoComplete="nickname"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <SubmitStep form={form} label={t('saveName')} onPress={submit} />
      <Button kind="quiet" label={t('changeEmail')} onPress={() => dispatch(signOut())} />
    </Page>
  );
}
