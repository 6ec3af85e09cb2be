import type { Page } from '@playwright/test';

export interface IosSafari {
  chimes: number;
  screenAwake: boolean;
  /** The system takes the lock away, and gives no other. */
  refuseWakeLocks(): void;
  /** The page keeps its size, and only the visual viewport shrinks. */
  setKeyboardHeight(height: number): void;
}

/** Gives Chromium the rules of Safari on iOS 18, as WebKit's source has them. The page gets `ios`, an IosSafari. */
export const actAsIosSafari = (page: Page) =>
  page.addInitScript(() => {
    const replace = (owner: object, name: string, get: () => unknown) => Object.defineProperty(owner, name, { get });
    const refusal = () => Promise.reject(new DOMException('Permission was denied', 'NotAllowedError'));
    let tappedAt = -Infinity;
    addEventListener('click', () => (tappedAt = Date.now()), true);

    // HTMLMediaElement.cpp: `load` or `play` during a gesture lifts the restriction, from that element alone.
    const unlocked = new WeakSet<HTMLMediaElement>();
    HTMLMediaElement.prototype.load = function () {
      if (window.event?.isTrusted && /^(click|touchend|keydown)$/.test(window.event.type)) unlocked.add(this);
    };
    HTMLMediaElement.prototype.play = async function () {
      this.load();
      if (!unlocked.has(this)) return refusal();
      ios.chimes++;
    };

    // WakeLock.cpp: a page's first lock needs a tap in the last five seconds.
    let allowed: boolean | undefined;
    const lock = Object.assign(new EventTarget(), {
      async release() {
        ios.screenAwake = false;
        lock.dispatchEvent(new Event('release'));
      },
    });
    async function request() {
      if (Date.now() - tappedAt < 5000) allowed ??= true;
      ios.screenAwake = !!allowed;
      return allowed ? lock : refusal();
    }
    replace(navigator, 'wakeLock', () => ({ request }));

    // WebKit's pull request 45470: whatever was answered, the state stays `prompt`.
    replace(navigator, 'permissions', () => ({ query: async () => ({ state: 'prompt' }) }));

    // Only a web app on the Home Screen has it.
    Reflect.deleteProperty(window, 'Notification');

    let keyboardHeight = 0;
    replace(visualViewport!, 'height', () => innerHeight - keyboardHeight);

    const ios: IosSafari = {
      chimes: 0,
      screenAwake: false,
      refuseWakeLocks() {
        allowed = false;
        void lock.release();
      },
      setKeyboardHeight(height) {
        keyboardHeight = height;
        visualViewport!.dispatchEvent(new Event('resize'));
      },
    };
    Object.assign(window, { ios });
  });
