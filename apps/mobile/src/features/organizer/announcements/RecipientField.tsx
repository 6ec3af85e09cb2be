import { taggedName, type Recipient } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ItemRow, Notice, QueryView, Text, TextField } from '../../../components/ui';
import { useRecipientsQuery } from '../../../store/endpoints/messages';

/** Few enough to leave the message field in reach. */
const SHOWN = 5;

interface Props {
  showId: string;
  value: Recipient | null;
  error?: string;
  onChange: (recipient: Recipient | null) => void;
}

export function RecipientField({ showId, value, error, onChange }: Props): ReactElement {
  const { t } = useTranslation('inbox', { keyPrefix: 'recipient' });
  const [q, setQ] = useState('');
  const found = useRecipientsQuery({ params: { id: showId }, query: { q } });
  const words = ({ id, name, email }: Recipient) =>
    ({
      title: email ? name : taggedName(name, id),
      detail: email ?? t('collector'),
      icon: email ? 'storefront-outline' : 'person-outline',
    }) as const;
  const note = (text: string): ReactElement => (
    <Text size="detail" tone="soft">
      {text}
    </Text>
  );

  if (value) {
    const change = <Button kind="quiet" size="small" label={t('change')} onPress={() => onChange(null)} />;
    return (
      <View>
        <ItemRow {...words(value)} trailing={change} />
        <Notice message={error} />
      </View>
    );
  }
  return (
    <>
      <TextField label={t('search')} icon="search" maxLength={80} error={error} value={q} onChangeText={setQ} />
      <QueryView
        query={{ ...found, currentData: found.isError ? found.currentData : found.data }}
        isEmpty={({ recipients }) => recipients.length === 0}
        empty={note(t('none'))}
      >
        {({ recipients }) => (
          <View>
            {recipients.slice(0, SHOWN).map((recipient) => (
              <ItemRow key={recipient.id} {...words(recipient)} onPress={() => onChange(recipient)} />
            ))}
            {recipients.length > SHOWN && note(t('more'))}
          </View>
        )}
      </QueryView>
    </>
  );
}
