import type { ReactElement } from 'react';

import { useAttendance } from '../../../hooks/session';
import { Feed } from '../../shared/inbox/Feed';

/** What a vendor has been sent at this show. */
export function MessagesTab(): ReactElement {
  return <Feed showId={useAttendance()?.show.id} />;
}
