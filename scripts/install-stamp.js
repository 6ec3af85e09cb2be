// Remembers which lock file the dependencies were installed from. It runs before anything is installed, so it is plain JavaScript.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const inRoot = (path) => new URL(`../${path}`, import.meta.url);
const STAMP = inRoot('node_modules/.installed-lock');

const lockHash = () =>
  createHash('sha256')
    .update(readFileSync(inRoot('package-lock.json')))
    .digest('hex');

export const isInstalled = () => existsSync(STAMP) && readFileSync(STAMP, 'utf8') === lockHash();

/** An install without the development tools does not count, since every script needs them. */
export function markInstalled() {
  if (existsSync(inRoot('node_modules/tsx'))) writeFileSync(STAMP, lockHash());
}
