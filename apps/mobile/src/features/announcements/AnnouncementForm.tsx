import { announcementSchema, messageAudienceSchema, type MessageAudience, type Recipient } from '@card-show/core';
import { useRef, useState, type ReactElement } from 'react';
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
} from '../../components/ui';
import { newId } from '../../lib/ids';
import { useSendMessageMutation } from '../../store/endpoints/messages';
import { RecipientField } from './RecipientField';

export function AnnouncementForm({ showId }: { showId: string }): ReactElement {
  const { t } = useTranslation('inbox', { keyPrefix: 'compose' });
  const [sendMessage] = useSendMessageMutation();
  const form = useSchemaForm(announcementSchema, { audience: 'everyone', toId: null, body: '' });
  const audience = useWatch({ control: form.control, name: 'audience' });
  const [recipient, setRecipient] = useState<Recipient | null>(null);

  // Trying the same message again keeps its id, so that a lost reply cannot notify the hall twice.
  const unconfirmed = useRef(new Map<string, string>());
  const submit = (): Promise<void> =>
    submitWith(form, async (message) => {
      const key = JSON.stringify(message);
      const id = unconfirmed.current.get(key) ?? newId();
      unconfirmed.current.set(key, id);
      await sendMessage({ params: { id: showId }, body: { ...message, id } }).unwrap();
      unconfirmed.current.delete(key);
      form.reset({ ...message, body: '' });
      showToast(t('sent'), { tone: 'good' });
    })();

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
