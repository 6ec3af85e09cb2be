import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { expect, type Page } from '@playwright/test';
import type Axe from 'axe-core';

declare const axe: typeof Axe;

// Axe's package for Playwright would load it twice for each audit, and copy out every check that passed.
const AXE_SCRIPT = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

/** Runs in the page. */
async function audit(): Promise<string[]> {
  const { violations } = await axe.run({
    runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
    resultTypes: ['violations'],
  });
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Runs in the page. WCAG 2.5.3: axe's own rule is experimental, and takes a line break for a difference. */
function namesWithoutTheirLabels(): string[] {
  const wordsOf = (text: string) =>
    ` ${
      text
        .toLowerCase()
        .match(/[\p{L}\p{N}]+/gu)
        ?.join(' ') ?? ''
    } `;
  function visibleText(node: Node): string {
    if (!(node instanceof Element)) return node.textContent ?? '';
    return node.ariaHidden === 'true' ? '' : [...node.childNodes].map(visibleText).join(' ');
  }
  const controls = ':is([role=button], [role=link], [role=tab], [role=radio], [role=checkbox])[aria-label]';
  return [...document.querySelectorAll(controls)]
    .map((control) => ({ name: wordsOf(control.ariaLabel!), label: wordsOf(visibleText(control)) }))
    .filter(({ name, label }) => label.trim() && !name.includes(label))
    .map(({ name, label }) => `"${label.trim()}" is named "${name.trim()}"`);
}

/** Fails on any WCAG 2.1 A or AA violation that axe finds on the screen as it is now. */
export async function expectAccessible(page: Page): Promise<void> {
  if (await page.evaluate(() => typeof axe === 'undefined')) await page.evaluate(AXE_SCRIPT);
  // Polled, because something that is fading in has too little contrast for a moment.
  await expect.poll(() => page.evaluate(audit), { intervals: [300, 1000] }).toEqual([]);
  expect.soft(await page.evaluate(namesWithoutTheirLabels)).toEqual([]);
}
