import type { Attendance } from '@card-show/core';
import type { ReactElement } from 'react';

import { Marquee } from '../../components/ui';

export function VendorHeader({ attendance }: { attendance: Attendance }): ReactElement {
  return <Marquee compact headline={attendance.show.name} />;
}
