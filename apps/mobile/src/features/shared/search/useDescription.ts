import { describedCardSchema, type DescribedCard, type FoundCard } from '@card-show/core';
import { useState } from 'react';

import { submitWith, useSchemaForm, type Form } from '../../../components/ui';
import { useDescribeCardMutation } from '../../../store/endpoints/catalog';
import type { CardSearchState } from './useCardSearch';

export interface Description {
  form: Form<DescribedCard>;
  submit(): Promise<void>;
  isOpen: boolean;
  open(): void;
  close(): void;
}

/** The describe-a-card form. It starts from the search that failed, and keeps its text until the search changes. */
export function useDescription(
  showId: string,
  search: CardSearchState,
  onPick: (card: FoundCard) => unknown,
): Description {
  const [describe] = useDescribeCardMutation();
  const form = useSchemaForm(describedCardSchema, { showId });
  const [isOpen, setOpen] = useState(false);
  const [startedFrom, setStartedFrom] = useState<string>();
  return {
    form,
    isOpen,
    open() {
      const name = search.text.trim();
      const category = search.category ?? search.rows[0]?.card.category;
      if (name !== startedFrom) form.reset({ showId, category, name, set: '', number: '' });
      setStartedFrom(name);
      setOpen(true);
    },
    close: () => setOpen(false),
    submit: submitWith(form, async (body) => {
      const card = await describe({ body }).unwrap();
      setOpen(false);
      onPick(card);
    }),
  };
}
