import { hash, randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';

import type { Category } from '@card-show/core';

import type { CardTable } from '../cardTable';
import { parsePacks, type Pack } from './packFiles';

/** Raise this when the table's layout, or the way that a line is read, changes. */
const LAYOUT = 1;

export const fingerprint = (packs: Pack[]): string =>
  hash('sha256', packs.map(({ category, bytes }) => category + hash('sha256', bytes)).join()).slice(0, 16);

async function store(cacheDir: string, name: string, table: CardTable): Promise<void> {
  await mkdir(cacheDir, { recursive: true });
  const draft = join(cacheDir, `${randomUUID()}.draft`);
  await writeFile(draft, serialize(table), { flush: true });
  await rename(draft, join(cacheDir, name));
  for (const other of await readdir(cacheDir)) {
    const outdated = other !== name && other.startsWith(`${table.category}.`) && other.endsWith('.table');
    if (outdated) await rm(join(cacheDir, other), { force: true });
  }
}

/** A category's table: from the cache while its packs are unchanged, and parsed again when the cache is unreadable. */
export async function loadTable(category: Category, packs: Pack[], cacheDir: string): Promise<CardTable> {
  const name = `${category}.${LAYOUT}.${fingerprint(packs)}.table`;
  const cached: CardTable | undefined = await readFile(join(cacheDir, name))
    .then(deserialize)
    .catch(() => undefined);
  if (cached) return cached;
  const table = parsePacks(category, packs);
  await store(cacheDir, name, table);
  return table;
}
