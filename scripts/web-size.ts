import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { WEB_DIR } from './web-build';

export const FIRST_LOAD_BUDGET_KB = 360;

/** The built web app's JavaScript in gzipped kilobytes: what its page loads at once, and what it fetches later. */
export function webSizeKb(): { firstLoad: number; later: number } {
  const page = readFileSync(join(WEB_DIR, 'index.html'), 'utf8');
  const folder = join(WEB_DIR, '_expo/static/js/web');
  const bytes = { firstLoad: 0, later: 0 };
  for (const name of readdirSync(folder).filter((file) => file.endsWith('.js'))) {
    bytes[page.includes(name) ? 'firstLoad' : 'later'] += statSync(join(folder, `${name}.gz`)).size;
  }
  return { firstLoad: Math.ceil(bytes.firstLoad / 1000), later: Math.ceil(bytes.later / 1000) };
}
