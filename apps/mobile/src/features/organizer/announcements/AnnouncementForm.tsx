import { announcementSchema, messageAudienceSchema, type MessageAudience, type Recipient } from '@card-show/core';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ChoiceRow,
  FormNotice,
  FormText,
  Panel,
  showToast,
  submitWith,
  useSchemaForm,
} from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { useCreateOnce } from '../../../hooks/useCreateOnce';
import { useKeptText } from '../../../hooks/useKeptText';
import { useSendMessageMutation } from '../../../store/endpoints/messages';
import { draftPutAside, selectMessageDraft } from '../../../store/messageDrafts';
import { selectMe } from '../../../store/session/slice';
import { RecipientField } from './RecipientField';

export function AnnouncementForm({ showId }: { showId: string }): ReactElement {
  const { t } = useTranslation('inbox', { keyPrefix: 'compose' });
  const [sendMessage] = useSendMessageMutation();
  const dispatch = useAppDispatch();
  const { recipient: firstRecipient, ...draft } = useAppSelector((state) => selectMessageDraft(state, showId));
  const form = useSchemaForm(announcementSchema, { ...draft, toId: firstRecipient?.id ?? null });
  const audience = useWatch({ control: form.control, name: 'audience' });
  const [recipient, setRecipient] = useState(firstRecipient);

  const putAside = useEffectEvent(() => {
    const body = form.getValues('body');
    // Closing because of a sign-out must leave nothing for the next person.
    dispatch((send, getState) => selectMe(getState()) && send(draftPutAside({ showId, audience, recipient, body })));
  });
  useEffect(() => () => putAside(), []);
  useKeptText(`announcement:${showId}`, useWatch({ control: form.control, name: 'body' }) ?? '', (kept) =>
    form.setValue('body', kept, { shouldDirty: true }),
  );

  const createOnce = useCreateOnce();
  const submit = submitWith(form, async (message) => {
    await createOnce(message, (body) => sendMessage({ params: { id: showId }, body }));
    // On a slow network, the next message may have been started already.
    if (form.getValues('body').trim() === message.body) form.reset({ ...form.getValues(), body: '' });
    showToast(t('sent'), { tone: 'good' });
  });

  function address(to: MessageAudience, person: Recipient | null = null): void {
    setRecipient(person);
    form.setValue('audience', to);
    form.setValue('toId', person?.id ?? null);
    form.clearErrors('toId');
  }

  return (
    <Panel title={t('title')}>
      <ChoiceRow
        label={t('audience')}
        hint={t(`hints.${audience}`)}
        options={messageAudienceSchema.options.map((value) => ({ value, label: t(value) }))}
        value={audience}
        onChange={address}
      />
      {audience === 'user' && (
        <RecipientField
          showId={showId}
          value={recipient}
          error={form.formState.errors.toId?.message}
          onChange={(person) => address('user', person)}
        />
      )}
      <FormText form={form} name="body" label={t('body')} multiline />
      <FormNotice form={form} />
      <Button icon="send" label={t('send')} busy={form.formState.isSubmitting} onPress={submit} />
    </Panel>
  );
}
