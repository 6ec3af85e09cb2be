import { MINUTE } from '@card-show/core';

const CHECK_EVERY_MS = 10 * MINUTE;

/** Installs the service worker, where the page may have one. Resolves when a later release is whole on the device. */
export function keepAppOnDevice(): Promise<void> {
  return new Promise((onNewRelease) => {
    if (!('serviceWorker' in navigator)) return;
    const { serviceWorker } = navigator;
    let isInstalled = !!serviceWorker.controller;
    serviceWorker.addEventListener('controllerchange', () => {
      if (isInstalled) onNewRelease();
      isInstalled = true;
    });

    function check(): void {
      if (document.hidden) return;
      serviceWorker
        .register('/app/service-worker.js')
        .then((registration) => registration.active && registration.update())
        // With no signal, it is left to the next check.
        .catch(() => undefined);
    }
    check();
    setInterval(check, CHECK_EVERY_MS);
    document.addEventListener('visibilitychange', check);
  });
}
