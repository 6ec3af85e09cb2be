import { mkdir, stat } from 'node:fs/promises';
import { dirname, relative, resolve } from 'node:path';

import { categories, type Category } from '@card-show/core';

import { groupBy } from '../../../lib/lists';
import { SheetProblem } from '../../../lib/sheets/problem';
import { failAt } from '../../catalog';
import { SOURCE_KINDS, type Entry, type SourceKind } from './entry';
import { mergeEntries, type MergeCount } from './merge';
import { CategoryPacks } from './packFolder';
import { filesIn } from './sources/files';
import { findGroups, readSource } from './sources/readSource';

export interface PackReport {
  merged: ({ category: Category } & MergeCount)[];
  /** For each reason, what was skipped. */
  skipped: Record<string, string[]>;
  /** Files of which nothing was taken. */
  refused: { file: string; problem: string }[];
}

/** Hears of each step, and of a long one again as its percentage grows. */
export type PackProgress = (step: string, percent?: number) => void;

interface Reading {
  entries: { kind: SourceKind; entry: Entry }[];
  skipped: { reason: string; example: string }[];
}

async function readSources(
  source: string,
  packFolder: string,
  onProgress: PackProgress,
): Promise<Reading & Pick<PackReport, 'refused'>> {
  const isFolder = (await stat(source).catch(failAt(source))).isDirectory();
  const root = isFolder ? source : dirname(source);
  const paths = isFolder ? await filesIn(source, (path) => path !== packFolder) : [source];
  if (paths.length === 0) failAt(source)('The folder holds no files');
  // TCGCSV keeps a game's list of sets one folder above their products.
  const nearby = await Promise.all([dirname(root), root].map((path) => filesIn(path, () => false).catch(() => [])));
  const groups = await findGroups(new Set([...nearby.flat(), ...paths]));

  const readings: Reading[] = [];
  const refused: PackReport['refused'] = [];
  for (const [at, path] of paths.entries()) {
    const file = relative(root, path);
    const step = `Reading ${file} (${at + 1} of ${paths.length})`;
    const { size } = await stat(path);
    const { entries, skipped }: Reading = { entries: [], skipped: [] };
    onProgress(step);
    try {
      await readSource(
        path,
        groups,
        {
          add: (kind, entry) => entries.push({ kind, entry }),
          skip: (reason, example) => skipped.push({ reason, example: `${file}: ${example}` }),
        },
        (bytes) => onProgress(step, Math.floor((100 * bytes) / size)),
      );
      readings.push({ entries, skipped });
    } catch (error) {
      if (!(error instanceof SheetProblem)) throw error;
      refused.push({ file, problem: error.message });
    }
  }
  return {
    entries: readings.flatMap((read) => read.entries),
    skipped: readings.flatMap((read) => read.skipped),
    refused,
  };
}

/** Merges a file, or all the files under a folder, into the packs in `folder`. */
export async function packSources(
  source: string,
  folder: string,
  onProgress: PackProgress = () => {},
): Promise<PackReport> {
  const { entries, skipped, refused } = await readSources(resolve(source), resolve(folder), onProgress);
  const skip = (reason: string, example: string): void => void skipped.push({ reason, example });
  const byCategory = groupBy(entries, ({ entry }) => entry.category);
  const merged: PackReport['merged'] = [];
  for (const category of categories.filter((name) => byCategory.has(name))) {
    onProgress(`Merging ${category}`);
    await mkdir(folder, { recursive: true }).catch(failAt(folder));
    const packs = await CategoryPacks.open(folder, category);
    const count = { cards: 0, sealed: 0, known: 0, variants: 0 };
    const byKind = groupBy(byCategory.get(category) ?? [], ({ kind }) => kind);
    for (const kind of SOURCE_KINDS) {
      const ofKind = byKind.get(kind)?.map(({ entry }) => entry);
      if (ofKind) mergeEntries(packs, kind, ofKind, { count, skip });
    }
    await packs.save();
    merged.push({ category, ...count });
  }

  const report: PackReport = { merged, skipped: {}, refused };
  for (const { reason, example } of skipped) (report.skipped[reason] ??= []).push(example);
  return report;
}
