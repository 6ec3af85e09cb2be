import { selectUnreadAlertCount } from './alerts';
import { selectUnreadAtShow, selectUnreadMessageCount } from './inbox/slice';
import { selectShowId } from './session/slice';
import { selectUnseenCount } from './pings/incomingSelectors';
import type { RootState } from './types';

/** The number on the app's icon and on the inbox. */
export const selectBadgeCount = (state: RootState): number =>
  selectUnreadAlertCount(state) + selectUnreadMessageCount(state);

/** The number on the Vendor Portal's Messages tab. */
export const selectMessagesBadge = (state: RootState): number => selectUnreadAtShow(state, selectShowId(state));

/** The number on the floating menu's Vendor item. */
export const selectVendorBadge = (state: RootState): number => selectUnseenCount(state);
