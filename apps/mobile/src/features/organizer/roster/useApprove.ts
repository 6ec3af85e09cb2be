import type { RosterEntry } from '@card-show/core';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/ui';
import { useDecideEntryMutation } from '../../../store/endpoints/roster';

/** The function rejects with a Problem. */
export function useApprove(showId: string): (vendor: RosterEntry) => Promise<void> {
  const { t } = useTranslation('organizer');
  const [decide] = useDecideEntryMutation();
  return async ({ id: entryId, businessName: name }) => {
    await decide({ params: { id: showId, entryId }, body: { status: 'approved' } }).unwrap();
    showToast(t('roster.approved', { name }));
  };
}
