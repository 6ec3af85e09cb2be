import { PING_RULES, termsOf, type FoundCard } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components/ui';
import type { Wish } from '../../../store/pings/unconfirmed';
import { AskFields } from './AskFields';

interface Props {
  card: FoundCard;
  wish: Wish;
  noteError: string | undefined;
  onChange: (change: Partial<Wish>) => void;
}

export function WishFields({ card, wish, noteError, onChange }: Props): ReactElement {
  const { t } = useTranslation('pings');
  const { note } = wish;
  return (
    <>
      <AskFields card={card} terms={termsOf(wish)} onChange={onChange} />
      <TextField
        multiline
        label={t('composer.note')}
        placeholder={t('composer.notePlaceholder')}
        hint={t('composer.counter', { used: note?.length ?? 0, limit: PING_RULES.noteLength })}
        error={noteError}
        maxLength={PING_RULES.noteLength}
        value={note ?? ''}
        onChangeText={(text) => onChange({ note: text })}
      />
    </>
  );
}
