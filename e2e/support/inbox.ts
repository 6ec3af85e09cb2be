import { expect, type Page } from '@playwright/test';

/** Waits until a new message would notify: the app fetches its inbox once it has connected. */
export async function untilListening(...pages: Page[]): Promise<void> {
  const hasInbox = () => performance.getEntriesByType('resource').some(({ name }) => name.endsWith('/inbox'));
  for (const page of pages) await expect.poll(() => page.evaluate(hasInbox)).toBe(true);
}
