import { TAP_GUARD_MS } from '@card-show/core';
import { expect, type CDPSession, type Locator, type Page } from '@playwright/test';

const WIDEST_PHONE = 480;
const INSETS = { top: 59, bottom: 34 };
/** A phone this short has a plain status bar and a home button. */
const SHORT_PHONE = { height: 700, insets: { top: 20, bottom: 0 } };

/** Gives a phone-sized page the status bar and home bar of a phone of its size. */
export async function applySafeAreas(page: Page, session: CDPSession): Promise<void> {
  const { width, height } = page.viewportSize()!;
  if (width > WIDEST_PHONE) return;
  const insets = height < SHORT_PHONE.height ? SHORT_PHONE.insets : INSETS;
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

declare const pageClock: { skip(ms: number): void; stop(): void; start(): void };

/**
 * A control that has just appeared or moved takes no tap, and a test clicks sooner than a person can aim.
 * So the page's clock skips the time to aim before each click of the mouse. Touches get no such help.
 */
export const aimBeforeClicks = (page: Page) =>
  page.addInitScript(`{
    const real = performance.now.bind(performance);
    let ahead = 0;
    let stoppedAt;
    performance.now = () => (stoppedAt ?? real()) + ahead;
    window.pageClock = {
      skip: (ms) => void (ahead += ms),
      stop: () => void (stoppedAt = real()),
      start: () => void (stoppedAt = undefined),
    };
    for (const type of ['mousedown', 'mouseup']) {
      addEventListener(type, (event) => event.sourceCapabilities?.firesTouchEvents || pageClock.skip(${TAP_GUARD_MS + 1}), true);
    }
  }`);

/** Aims at a control, and returns what touches that spot of the screen, whatever is there by then. */
export async function aimAt(control: Locator): Promise<() => Promise<void>> {
  await control.hover();
  const { x, y, width, height } = (await control.boundingBox())!;
  await control.page().evaluate((ms) => pageClock.skip(ms), TAP_GUARD_MS + 1);
  return () => control.page().touchscreen.tap(x + width / 2, y + height / 2);
}

/** Touches the screen `gapMs` by the page's clock after `change`, however slow the machine is. */
export async function touchAfter(
  page: Page,
  change: () => Promise<unknown>,
  gapMs: number,
  touch: () => Promise<void>,
) {
  await page.evaluate(() => pageClock.stop());
  await change();
  await page.evaluate((ms) => pageClock.skip(ms), gapMs);
  await touch();
  await page.evaluate(() => pageClock.start());
}

/** Two touches on one spot, 300 ms apart. `outcome` waits for what the first one brings there. */
export async function doubleTap(control: Locator, outcome: () => Promise<unknown>): Promise<void> {
  const touch = await aimAt(control);
  await touchAfter(control.page(), () => touch().then(outcome), 300, touch);
}

/** Touches a control as a person would, by the real clock: once it has stayed on one spot for the time it takes to aim. */
export async function touchWhenStill(control: Locator): Promise<void> {
  await control.scrollIntoViewIfNeeded();
  await expect(async () => {
    const seen = (await control.boundingBox())!;
    await control.page().waitForTimeout(TAP_GUARD_MS + 50);
    expect(await control.boundingBox()).toEqual(seen);
    await control.page().touchscreen.tap(seen.x + seen.width / 2, seen.y + seen.height / 2);
  }).toPass({ intervals: [0], timeout: 25_000 });
}
