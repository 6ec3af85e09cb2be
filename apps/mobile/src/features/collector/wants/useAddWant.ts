import { statedTerms, type Ask, type WantDraft } from '@card-show/core';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/ui';
import { cardTitle } from '../../../lib/cardLabel';
import { useAddWantsMutation } from '../../../store/endpoints/wants';

type Wanted = Ask & Pick<WantDraft, 'maxPrice'>;

export const asDraft = (wanted: Wanted): WantDraft => ({
  ...statedTerms(wanted),
  cardId: wanted.card.id,
  maxPrice: wanted.maxPrice,
});

/** Puts one card on the list, and says so. Rejects with a Problem. */
export function useAddWant(): (wanted: Wanted) => Promise<void> {
  const { t } = useTranslation('wants');
  const [addWants] = useAddWantsMutation();
  return async (wanted) => {
    await addWants({ body: { wants: [asDraft(wanted)] } }).unwrap();
    showToast(t('add.added', { card: cardTitle(wanted.card) }), { tone: 'good' });
  };
}
