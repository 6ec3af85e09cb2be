import { selectAlerts, selectUnreadAlertCount } from './alerts';
import type { RootState } from './types';

/** The number on the app's icon and on the inbox. */
export const selectBadgeCount = (state: RootState): number => selectUnreadAlertCount(state);

/** The number on the floating menu's Vendor item. */
export const selectVendorBadge = (state: RootState): number =>
  selectAlerts(state).filter(({ kind, read }) => kind === 'pings' && !read).length;
