import { hasOrganizerPortal } from '@card-show/core';
import type { ReactElement } from 'react';

import { Panel } from '../../../components/ui';
import { useMe } from '../../../hooks/session';
import { DealsRow } from '../../shared/deals/DealsRow';
import { useDealsToRate } from '../../shared/deals/useDealsToRate';
import { OrganizerRow } from './OrganizerRow';

/** What would otherwise be found only in Settings: deals that wait for a rating, and an organizer's own shows. */
export function Errands(): ReactElement | null {
  const organizes = hasOrganizerPortal(useMe());
  const owesRatings = useDealsToRate() > 0;
  if (!organizes && !owesRatings) return null;
  return (
    <Panel rows>
      {owesRatings && <DealsRow />}
      {organizes && <OrganizerRow />}
    </Panel>
  );
}
