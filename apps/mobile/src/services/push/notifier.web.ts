import chimeUrl from '../../../assets/chime.wav';
import type { Permission } from '../permission';
import type { NoticeResponse, Notifier, Tray } from './types';

const PERMISSIONS: Record<NotificationPermission, Permission> = {
  granted: 'granted',
  denied: 'denied',
  default: 'unasked',
};

/** Phones' browsers show notifications only from a service worker, which this app doesn't have. */
const supported = 'Notification' in window && !/Android/.test(navigator.userAgent);

export const notifier: Notifier = {
  permission: async () => (supported ? PERMISSIONS[Notification.permission] : 'denied'),
  ask: async () => (supported ? PERMISSIONS[await Notification.requestPermission()] : 'denied'),
};

const showing = new Map<string, Notification>();
let respond: ((response: NoticeResponse) => void) | undefined;
let chime: HTMLAudioElement | undefined;

export const tray: Tray = {
  start(onResponse) {
    respond = onResponse;
  },

  async show({ id, title, body, destination }) {
    if (!document.hidden || (await notifier.permission()) !== 'granted') return;
    const notification = new Notification(title, { body, tag: id });
    showing.set(id, notification);
    notification.onclick = () => {
      window.focus();
      respond?.({ id, destination, action: 'open' });
    };
  },

  async withdraw(id) {
    showing.get(id)?.close();
    showing.delete(id);
  },

  async withdrawAll() {
    showing.forEach((notification) => notification.close());
    showing.clear();
  },

  // Only an installed web app has an icon to badge.
  setBadge: async (count) => navigator.setAppBadge?.(count).catch(() => undefined),

  async buzz() {
    // Browsers allow neither sound nor vibration before the page's first tap.
    if (!navigator.userActivation?.hasBeenActive) return;
    navigator.vibrate?.(120);
    // Opening an AudioContext would hold the page up just as a burst of pings is being drawn.
    chime ??= new Audio(chimeUrl);
    await chime.play().catch(() => (chime = undefined));
  },
};
