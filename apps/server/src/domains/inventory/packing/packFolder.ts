import { readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import type { Category, FoundCard } from '@card-show/core';

import { failAt, parsePacks, readPackLine, readPacks, type PackLine } from '../../catalog';

interface PackFile {
  path: string;
  /** As it was read, or nothing for a new file. */
  bytes?: Buffer;
  lines: string[];
  changed?: true;
}

/** A pack is replaced whole or not at all, so a run may be stopped at any moment. */
async function replace({ path, bytes, lines }: PackFile): Promise<void> {
  const draft = `${path}.${process.pid}.part`;
  const text = `${lines.join('\n')}\n`;
  try {
    await writeFile(draft, path.endsWith('.gz') ? gzipSync(text) : text, { flush: true });
    const now = await readFile(path).catch(() => undefined);
    if (now && !bytes?.equals(now))
      throw new Error('Something else changed this pack meanwhile. Run the command again');
    await rename(draft, path);
  } finally {
    await rm(draft, { force: true });
  }
}

/** One category's packs. Lines are added, and gain variants. Nothing else in them changes, so every id is kept. */
export class CategoryPacks {
  private readonly places = new Map<string, { card: FoundCard; file: PackFile; at: number }>();

  private constructor(
    readonly category: Category,
    private readonly files: PackFile[],
    private readonly main: PackFile,
  ) {
    for (const file of files) {
      file.lines.forEach((line, at) => {
        const card = readPackLine(category, line);
        if (!this.places.has(card.id)) this.places.set(card.id, { card, file, at });
      });
    }
  }

  static async open(folder: string, category: Category): Promise<CategoryPacks> {
    const hasPacks = (await readdir(folder)).some((name) => /^[^.].*\.jsonl(?:\.gz)?$/.test(name));
    const packs = hasPacks ? (await readPacks(folder)).filter((pack) => pack.category === category) : [];
    // This names the file and line of any fault.
    parsePacks(category, packs);
    const files = packs.map(({ path, bytes }): PackFile => {
      const text = new TextDecoder().decode(path.endsWith('.gz') ? gunzipSync(bytes) : bytes);
      return { path, bytes, lines: text.split('\n').filter((line) => line.trim()) };
    });
    const path = join(folder, `${category}.jsonl`);
    const main = files.find((file) => [path, `${path}.gz`].includes(file.path)) ?? { path, lines: [] };
    return new CategoryPacks(category, [...new Set([...files, main])], main);
  }

  get cards(): FoundCard[] {
    return Array.from(this.places.values(), ({ card }) => card);
  }

  card(id: string): FoundCard | undefined {
    return this.places.get(id)?.card;
  }

  /** Throws if the server would refuse the line. */
  add(printing: PackLine): FoundCard {
    const line = JSON.stringify(printing);
    const card = readPackLine(this.category, line);
    const place = this.places.get(card.id) ?? { card, file: this.main, at: this.main.lines.push(line) - 1 };
    if (place.card === card) this.main.changed = true;
    this.places.set(card.id, place);
    return place.card;
  }

  /** Throws if the server would refuse the line. */
  addVariant({ id }: FoundCard, variant: string): void {
    const place = this.places.get(id);
    if (!place) return;
    const { card, file, at } = place;
    const line = JSON.stringify({ ...JSON.parse(file.lines[at] as string), variants: [...card.variants, variant] });
    card.variants = readPackLine(this.category, line).variants;
    file.lines[at] = line;
    file.changed = true;
  }

  async save(): Promise<void> {
    for (const file of this.files) if (file.changed) await replace(file).catch(failAt(file.path));
  }
}
