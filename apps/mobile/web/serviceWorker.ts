// It keeps the files of one release, and nothing else: no reply of the API passes through it.
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build. Each has a checksum, so a release is installed whole or not at all. */
declare const RELEASE_FILES: PrecacheEntry[];

precacheAndRoute(RELEASE_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('index.html')));

// An open page holds all its files in memory, so it needs nothing more of the release that it came from.
self.addEventListener('install', () => void self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

async function openFrom(notification: Notification): Promise<void> {
  notification.close();
  const [page] = await self.clients.matchAll({ type: 'window' });
  page?.postMessage(notification.data);
  await (page ? page.focus() : self.clients.openWindow('inbox'));
}

self.addEventListener('notificationclick', (event) => event.waitUntil(openFrom(event.notification)));
