import type { OwnShow } from '@card-show/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Columns,
  DiscardGuard,
  Notice,
  Page,
  showToast,
  submitEdit,
  useSchemaForm,
} from '../../../components/ui';
import { useCreateOnce } from '../../../hooks/useCreateOnce';
import { useKeptForm } from '../../../hooks/useKeptForm';
import { usePictureUpload } from '../../../hooks/usePictureUpload';
import { goBack, goTo } from '../../../lib/navigate';
import { useCreateShowMutation, useOwnShowQuery, useUpdateShowMutation } from '../../../store/endpoints/shows';
import { HoursSection } from './HoursSection';
import { PlanSection } from './PlanSection';
import { DatesSection, EntrySection, FenceSection, NameSection } from './sections';
import { settingsSchema, settingsValues, type SettingsValues } from './settingsValues';

/** A show's settings, or without `show` those of a new draft. */
export function SettingsForm({ show }: { show?: OwnShow }): ReactElement {
  const { t } = useTranslation(['organizer', 'common']);
  const [createShow] = useCreateShowMutation();
  const [updateShow] = useUpdateShowMutation();
  const createOnce = useCreateOnce();
  const form = useSchemaForm(settingsSchema, settingsValues(show));
  useKeptForm(`showSettings:${show?.id ?? 'new'}`, form, ['vendorPasscode']);
  const { isDirty, isSubmitting, errors } = form.formState;
  const [savedId, setSavedId] = useState<string>();
  const upload = usePictureUpload((plan) => form.setValue('floorPlan', plan, { shouldDirty: true }));
  const { refetch } = useOwnShowQuery(show ? { params: { id: show.id } } : skipToken);

  const fetchSaved = async (): Promise<SettingsValues | undefined> => show && settingsValues(await refetch().unwrap());
  const submit = submitEdit(form, settingsSchema, fetchSaved, async (values, changes) => {
    const update = (id: string): ReturnType<typeof updateShow> => updateShow({ params: { id }, body: changes });
    if (!show) return setSavedId((await createOnce(values, (body) => createShow({ body }), update)).id);
    await update(show.id).unwrap();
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
        label={t(upload.uploading ? 'common:uploading' : isNew ? 'settings.createDraft' : 'settings.save')}
        busy={isSubmitting}
        disabled={upload.uploading}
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
            <HoursSection form={form} />
            <FenceSection form={form} />
          </>
        }
        second={
          <>
            <EntrySection form={form} hasPasscode={!!show?.hasPasscode} />
            <PlanSection form={form} upload={upload} />
          </>
        }
      />
      <DiscardGuard when={isDirty && !savedId} />
    </Page>
  );
}
