import { expect, type Locator, type Page } from '@playwright/test';

import { expectAccessible } from '.';
import { layoutFaults } from './layoutFaults';

/** The web app follows the browser's font size as a phone follows its own: text grows, and nothing else does. */
const DISPLAYS = [
  { name: 'large-text', width: 390, height: 844, text: '200%' },
  { name: 'narrow', width: 320, height: 640, text: '100%' },
  { name: 'usual', width: 390, height: 844, text: '100%' },
];

const UNNAMED = /^\s*- (button|link|tab|radio|checkbox|switch|textbox|combobox|slider|dialog)( \[.*\])?(:.*)?$/gm;

/** Set SCREENSHOTS to a folder to keep a picture of every view on every display. */
const { SCREENSHOTS } = process.env;

const laidOut = async (page: Page): Promise<void> =>
  page.evaluate(async () => {
    await document.fonts.ready;
    for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
  });

/** Checks what the page shows now, on each display. `main` is its main action, or its content if it has none. */
export async function inspect(page: Page, view: string, main: Locator): Promise<void> {
  await expect(main, view).toBeVisible();
  for (const { name, text, ...size } of DISPLAYS) {
    await page.evaluate((fontSize) => {
      document.documentElement.style.fontSize = fontSize;
      dispatchEvent(new Event('resize'));
    }, text);
    await page.setViewportSize(size);
    await laidOut(page);
    await expect
      .configure({ soft: true })
      .poll(() => page.evaluate(layoutFaults), { message: `${view}, ${name}` })
      .toEqual([]);
    if (SCREENSHOTS) await page.screenshot({ path: `${SCREENSHOTS}/${name}/${view.replace(/\W+/g, '-')}.png` });
    await main.click({ trial: true });
    await main.evaluate((element) => {
      for (let box = element.parentElement; box; box = box.parentElement) box.scrollTop = 0;
    });
  }
  expect.soft((await page.locator('body').ariaSnapshot()).match(UNNAMED), `${view}: unnamed controls`).toBeNull();
  await expectAccessible(page);
}
