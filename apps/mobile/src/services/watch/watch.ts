import type { Watch } from './messages';

/** Only an iPhone has a companion app. Wear OS mirrors the phone's notifications, with their buttons. */
export const watch: Watch | null = null;
