import { showCopySchema, type OwnShow } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FormNotice,
  FormText,
  FormTime,
  ItemRow,
  Panel,
  Sheet,
  showToast,
  submitWith,
  useSchemaForm,
} from '../../../components/ui';
import { fromVenueReading, READING_ZONE } from '../../../components/ui/wallClock';
import { useCreateOnce } from '../../../hooks/useCreateOnce';
import { goTo } from '../../../lib/navigate';
import { useCopyShowMutation } from '../../../store/endpoints/shows';

export function CopyShow({ show }: { show: OwnShow }): ReactElement {
  const { t } = useTranslation('organizer', { keyPrefix: 'copy' });
  const [copying, setCopying] = useState(false);
  const close = (): void => setCopying(false);
  return (
    <Panel rows>
      <ItemRow icon="copy-outline" title={t('title')} detail={t('hint')} onPress={() => setCopying(true)} />
      {copying && (
        <Sheet visible title={t('title')} onClose={close}>
          <CopyForm show={show} onDone={close} />
        </Sheet>
      )}
    </Panel>
  );
}

function CopyForm({ show, onDone }: { show: OwnShow; onDone: () => void }): ReactElement {
  const { t } = useTranslation('organizer');
  const [copyShow] = useCopyShowMutation();
  const createOnce = useCreateOnce();
  const form = useSchemaForm(showCopySchema, { name: show.name, startsAt: '', endsAt: '' });
  const submit = submitWith(form, async ({ name, startsAt, endsAt }) => {
    const copy = {
      name,
      startsAt: fromVenueReading(startsAt, show.timeZone),
      endsAt: fromVenueReading(endsAt, show.timeZone),
    };
    const draft = await createOnce(copy, (body) => copyShow({ params: { id: show.id }, body }));
    onDone();
    showToast(t('copy.made'));
    goTo({ screen: 'OrganizerShow', params: { showId: draft.id } });
  });
  return (
    <>
      <FormText form={form} name="name" label={t('settings.name')} autoCapitalize="words" />
      <FormTime form={form} name="startsAt" label={t('settings.startsAt')} timeZone={READING_ZONE} />
      <FormTime form={form} name="endsAt" label={t('settings.endsAt')} timeZone={READING_ZONE} />
      <FormNotice form={form} />
      <Button label={t('settings.createDraft')} busy={form.formState.isSubmitting} onPress={submit} />
    </>
  );
}
