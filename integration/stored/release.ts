import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { assetPath } from '../../apps/server/src/lib/assets';

export const RELEASES = fileURLToPath(new URL('releases', import.meta.url));

/** What one release stored, and what it made of it. */
export interface Release {
  recordedAt: string;
  migrations: ReturnType<typeof currentMigrations>;
  tables: Record<string, object[]>;
  /** The next value of each counter, less one. */
  sequences: Record<string, number>;
  /** The tokens belong to this throwaway database alone. */
  replies: { who: string; token: string; path: string; reply: object }[];
  /** A vendor who is on the list and has not entered, with the show's code and passcode. */
  door: { email: string; code: string; passcode: string };
  planId: string;
  /** Each person's storage, by key. */
  devices: Record<string, Record<string, string>>;
}

export const readMigration = (file: string) =>
  readFileSync(join(assetPath('migrations'), file), 'utf8').replaceAll('\r\n', '\n');

export function currentMigrations() {
  const entries: { tag: string; when: number }[] = JSON.parse(readMigration('meta/_journal.json')).entries;
  return entries.map((entry) => ({
    ...entry,
    sha256: createHash('sha256')
      .update(readMigration(`${entry.tag}.sql`))
      .digest('hex'),
  }));
}

export async function readAs(url: string, token: string, path: string): Promise<object> {
  const response = await fetch(url + path, { headers: { authorization: `Bearer ${token}` } });
  if (!response.ok) throw new Error(`${path}: ${await response.text()}`);
  return response.json();
}
