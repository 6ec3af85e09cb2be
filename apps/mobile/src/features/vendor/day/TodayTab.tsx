import type { ReactElement } from 'react';

import { Scroll } from '../../../components/ui';
import { useAttendance } from '../../../hooks/session';
import { VendorDay } from './VendorDay';

export function TodayTab(): ReactElement {
  const showId = useAttendance()?.show.id;
  return <Scroll>{showId && <VendorDay key={showId} showId={showId} />}</Scroll>;
}
