import {
  cardWordsIn,
  describedCardSchema,
  splitAskedGrade,
  type Category,
  type DescribedCard,
  type FoundCard,
} from '@card-show/core';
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

/** Results that are only the nearest, or that lie in several categories, say nothing of the card's own. */
function categoryOf({ category, approximate, rows }: CardSearchState): Category | undefined {
  const [found, another] = new Set(rows.map(({ card }) => card.category));
  return category ?? (approximate || another ? undefined : found);
}

/**
 * The describe-a-card form. It starts from the search that failed, and keeps its text until the search changes.
 * `onPick` also gets the words that may ask for a grade or a variant.
 */
export function useDescription(
  showId: string | undefined,
  search: CardSearchState,
  onPick: (card: FoundCard, words: string) => unknown,
): Description {
  const [describe] = useDescribeCardMutation();
  const form = useSchemaForm(describedCardSchema, { showId });
  const [isOpen, setOpen] = useState(false);
  const [startedFrom, setStartedFrom] = useState<string>();
  return {
    form,
    isOpen,
    open() {
      const text = search.text.trim();
      if (text !== startedFrom) form.reset({ showId, category: categoryOf(search), set: '', ...cardWordsIn(text) });
      setStartedFrom(text);
      setOpen(true);
    },
    close: () => setOpen(false),
    submit: submitWith(form, async (body) => {
      const name = splitAskedGrade(body.name).rest.replace(/\s+/g, ' ').trim() || body.name;
      const card = await describe({ body: { ...body, name } }).unwrap();
      setOpen(false);
      onPick(card, splitAskedGrade(body.name).grade ? `${body.name} ${search.text}` : search.text);
    }),
  };
}
