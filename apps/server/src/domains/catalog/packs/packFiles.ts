import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { categories, categorySchema, foldText, numberKey, type Category, type FoundCard } from '@card-show/core';

import { SetupError } from '../../../lib/refusal';
import { tableBuilder, type CardTable } from '../cardTable';
import { readPackLine } from './packLine';

export interface Pack {
  category: Category;
  path: string;
  bytes: Buffer;
  /** It gives only the old sports cards that no earlier pack has, under whatever name for the set. */
  fillsGaps?: boolean;
}

/** A fault in the operator's files. The message says where and why. */
class PackError extends SetupError {
  constructor(place: string, cause: unknown) {
    super(`Card catalogue: ${place}: ${cause instanceof Error ? cause.message : String(cause)}`);
  }
}

const PACK_NAME = /^([^.]+)(?:\..+)?\.jsonl(?:\.gz)?$/;
const NAMING = `Name packs <category>.jsonl or <category>.jsonl.gz, where <category> is one of ${categories.join(', ')}`;

export const failAt =
  (place: string) =>
  (cause: unknown): never => {
    throw new PackError(place, cause);
  };

/** The packs in a folder, in the order of their names. */
export async function readPacks(folder: string): Promise<Pack[]> {
  const names = (await readdir(folder).catch(failAt(folder))).filter((name) => PACK_NAME.test(name)).sort();
  if (names.length === 0) throw new PackError(folder, `The folder holds no packs. ${NAMING}`);
  return Promise.all(
    names.map(async (name) => {
      const path = join(folder, name);
      const { data: category } = categorySchema.safeParse(name.split('.')[0]);
      if (!category) throw new PackError(path, NAMING);
      return { category, path, bytes: await readFile(path).catch(failAt(path)) };
    }),
  );
}

function linesOf({ path, bytes }: Pack): string[] {
  try {
    return new TextDecoder('utf-8', { fatal: true })
      .decode(path.endsWith('.gz') ? gunzipSync(bytes) : bytes)
      .split('\n');
  } catch (cause) {
    throw new PackError(path, cause);
  }
}

const LAST_OLD_YEAR = 2000;

const sportsCardKey = ({ name, set, year, number }: FoundCard): string =>
  [/\d{4}/.exec(set ?? '')?.[0] ?? year, numberKey(number), foldText(name).split(' ', 2)].join();

export function parsePacks(category: Category, packs: Pack[]): CardTable {
  const builder = tableBuilder(category);
  const listed = packs.some(({ fillsGaps }) => fillsGaps) ? new Set<string>() : undefined;
  for (const pack of packs) {
    linesOf(pack).forEach((line, index) => {
      try {
        if (!line.trim()) return;
        const card = readPackLine(category, line);
        if (pack.fillsGaps && ((card.year ?? 0) > LAST_OLD_YEAR || listed?.has(sportsCardKey(card)))) return;
        listed?.add(sportsCardKey(card));
        builder.add(card);
      } catch (cause) {
        throw new PackError(`${pack.path}, line ${index + 1}`, cause);
      }
    });
  }
  return builder.finish();
}
