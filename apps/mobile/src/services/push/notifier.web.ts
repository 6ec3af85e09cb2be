import type { Permission } from '../permission';
import type { Notifier } from './types';

const PERMISSIONS: Record<NotificationPermission, Permission> = {
  granted: 'granted',
  denied: 'denied',
  default: 'unasked',
};

/** Safari on iPhone has no notifications for a page. */
const supported = 'Notification' in window;

export const notifier: Notifier = {
  permission: async () => (supported ? PERMISSIONS[Notification.permission] : 'denied'),
  ask: async () => (supported ? PERMISSIONS[await Notification.requestPermission()] : 'denied'),
};
