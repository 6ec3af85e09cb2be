import type { Permission } from '../permission';
import { prepareChime } from './chime';
import type { NoticeResponse, Notifier, Tray } from './types';

const PERMISSIONS: Record<NotificationPermission, Permission> = {
  granted: 'granted',
  denied: 'denied',
  default: 'unasked',
};

/** Phones show notifications only through a service worker. An iPhone has none outside a Home Screen app. */
const supported = 'Notification' in window && 'serviceWorker' in navigator;

export const notifier: Notifier = {
  permission: async () => (supported ? PERMISSIONS[Notification.permission] : 'unavailable'),
  ask: async () => (supported ? PERMISSIONS[await Notification.requestPermission()] : 'unavailable'),
};

const allowedWorker = async (): Promise<ServiceWorkerRegistration | undefined> =>
  (await notifier.permission()) === 'granted' ? navigator.serviceWorker.ready : undefined;

async function closeNotifications(tag?: string): Promise<void> {
  const showing = await (await allowedWorker())?.getNotifications({ tag });
  showing?.forEach((notification) => notification.close());
}

const playChime = prepareChime();

export const tray: Tray = {
  start(onResponse) {
    if (supported) navigator.serviceWorker.addEventListener('message', ({ data }) => onResponse(data));
  },

  async show({ id, title, body, destination }) {
    if (!document.hidden) return;
    const data: NoticeResponse = { id, destination, action: 'open' };
    await (await allowedWorker())?.showNotification(title, { body, data, tag: id, icon: '/app/icon-192.png' });
  },

  withdraw: closeNotifications,
  withdrawAll: () => closeNotifications(),

  // Only an installed web app has an icon to badge.
  setBadge: async (count) => navigator.setAppBadge?.(count).catch(() => undefined),

  async buzz() {
    // Chrome complains of a vibration before the page's first tap.
    if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(120);
    await playChime();
  },
};
