import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { categories, foldText, type Category } from '@card-show/core';

import { assetPath } from '../../lib/assets';
import { failAt, JAPANESE_SET_NAMES, SET_ALIASES, type ColumnName } from '../catalog';
import type { GlossaryEntry } from './glossary';

const HEADING = /^\[(.*)\]$/;
const DEFINITION = /^([^=]+)(=>?)([^=]*)$/;
const FIELD = /^(name|set|setCode|number|rarity):(.*)$/;
const OPTIONAL = '?';

const partsOf = (text: string, separator: string): string[] => text.split(separator).map((part) => part.trim());

function readHeading(title: string): Category | undefined {
  const category = categories.find((known) => known === title);
  if (!category && title !== 'all') throw new Error(`A heading is [all] or one of ${categories.join(', ')}`);
  return category;
}

function readMeaning(meaning: string): GlossaryEntry['meanings'][number] {
  const [, column, text = meaning] = FIELD.exec(meaning) ?? [];
  return { text, column: column as ColumnName | undefined };
}

function readDefinition(line: string): GlossaryEntry {
  const [, said = '', sign, meant = ''] = DEFINITION.exec(line) ?? [];
  const [sayings, choices] = [partsOf(said, ','), partsOf(meant, '|')];
  const meanings = choices.filter((choice) => choice !== OPTIONAL).map(readMeaning);
  if (![...sayings, ...meanings.map(({ text }) => text)].every(foldText)) {
    throw new Error('Write what people say and what it means, as in "zard = charizard"');
  }
  return sign === '=>'
    ? { sayings, meanings: [], search: meant.trim() }
    : { sayings, meanings, optional: choices.includes(OPTIONAL) };
}

async function readGlossary(path: string): Promise<GlossaryEntry[]> {
  const text = await readFile(path)
    .then((bytes) => new TextDecoder('utf-8', { fatal: true }).decode(bytes))
    .catch(failAt(path));
  const entries: GlossaryEntry[] = [];
  let category: Category | undefined;
  for (const [at, line] of partsOf(text.replace(/\r\n?/g, '\n'), '\n').entries()) {
    try {
      const title = HEADING.exec(line)?.[1];
      if (title !== undefined) category = readHeading(title.trim().toLowerCase());
      else if (line && !line.startsWith('#')) entries.push({ category, ...readDefinition(line) });
    } catch (cause) {
      failAt(`${path}, line ${at + 1}`)(cause);
    }
  }
  return entries;
}

/** The names of sets that imports know, such as the printed codes. */
function setNames(): GlossaryEntry[] {
  const entries = (category: Category, column: ColumnName, names: Iterable<[string, string[]]>): GlossaryEntry[] =>
    [...names].map(([text, sayings]) => ({ category, sayings, meanings: [{ text, column }] }));
  return [
    ...categories.flatMap((category) => entries(category, 'set', Object.entries(SET_ALIASES[category] ?? {}))),
    ...entries('pokemon', 'setCode', JAPANESE_SET_NAMES),
  ];
}

/** The built-in words, and then the operator's. */
export async function readGlossaries(packDir?: string): Promise<GlossaryEntry[]> {
  const builtIn = join(assetPath('catalog'), 'words');
  const files = (await readdir(builtIn)).sort().map((name) => join(builtIn, name));
  const own = packDir && join(packDir, 'words.txt');
  if (own && existsSync(own)) files.push(own);
  return [setNames(), ...(await Promise.all(files.map(readGlossary)))].flat();
}
