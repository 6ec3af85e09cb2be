import type { OwnShow } from '@card-show/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Columns,
  DiscardGuard,
  Notice,
  Page,
  showToast,
  submitWith,
  useSchemaForm,
} from '../../../components/ui';
import { goBack, goTo } from '../../../lib/navigate';
import { useCreateShowMutation, useUpdateShowMutation } from '../../../store/endpoints/shows';
import { PlanSection } from './PlanSection';
import { DatesSection, EntrySection, FenceSection, NameSection } from './sections';
import { settingsSchema, settingsValues } from './settingsValues';

/** A show's settings, or without `show` those of a new draft. */
export function SettingsForm({ show }: { show?: OwnShow }): ReactElement {
  const { t } = useTranslation('organizer');
  const [createShow] = useCreateShowMutation();
  const [updateShow] = useUpdateShowMutation();
  const form = useSchemaForm(settingsSchema, settingsValues(show));
  const { isDirty, isSubmitting, errors } = form.formState;
  const [savedId, setSavedId] = useState<string>();
  const [uploading, setUploading] = useState(false);

  const submit = submitWith(form, async (body) => {
    if (!show) return setSavedId((await createShow({ body }).unwrap()).id);
    await updateShow({ params: { id: show.id }, body }).unwrap();
    showToast(t('settings.saved'));
    setSavedId(show.id);
  });

  // Leaving waits for a render, by which the guard has stood down.
  const isNew = !show;
  useEffect(() => {
    if (!savedId) return;
    if (isNew) goTo({ screen: 'OrganizerShow', params: { showId: savedId } }, { replace: true });
    else goBack();
  }, [savedId, isNew]);

  const footer = (
    <>
      <Notice
        message={errors.root?.message ?? (Object.keys(errors).length > 0 ? t('settings.checkFields') : undefined)}
      />
      <Button
        label={t(isNew ? 'settings.createDraft' : 'settings.save')}
        busy={isSubmitting}
        disabled={uploading}
        onPress={submit}
      />
    </>
  );
  return (
    <Page wide title={t(isNew ? 'create' : 'settings.title')} footer={footer}>
      <Columns
        first={
          <>
            <NameSection form={form} />
            <DatesSection form={form} />
            <FenceSection form={form} />
          </>
        }
        second={
          <>
            <EntrySection form={form} hasPasscode={!!show?.hasPasscode} />
            <PlanSection form={form} onUploading={setUploading} />
          </>
        }
      />
      <DiscardGuard when={isDirty && !savedId} />
    </Page>
  );
}
