import { SECOND } from '@card-show/core/basics';

import type * as WholeApp from './wholeApp';

const RETRY_MS = 3 * SECOND;

async function isAnotherReleaseServed(): Promise<boolean> {
  const ownScript = document.querySelector('script[src][defer]')?.getAttribute('src') ?? '';
  const page = await fetch('/app/', { cache: 'no-cache' });
  return page.ok && !(await page.text()).includes(ownScript);
}

/** Keeps trying. It is one chunk, because Metro moves whatever two chunks share into the first load. */
export async function fetchWholeApp(onFailure: () => void): Promise<typeof WholeApp> {
  for (;;) {
    try {
      return await import('./wholeApp');
    } catch {
      onFailure();
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
      if (await isAnotherReleaseServed().catch(() => false)) location.reload();
    }
  }
}
