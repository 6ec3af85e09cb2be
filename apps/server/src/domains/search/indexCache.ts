import { foldText } from '@card-show/core';

import { cached, cardAt, digest, tableBuilder, type CacheSlot, type CardTable } from '../catalog';
import { indexData, openIndex, type SearchIndex } from './searchIndex';
import { FILLER_WORDS, LANGUAGE_WORDS, NICKNAMES } from './wording';

const SAMPLE_ROWS = 200;
/** Change this with the rules in traits.ts: they compare neighbouring printings, which a sample lacks. */
const TRAIT_RULES = '1';

/** Latin letters, punctuation and symbols: where the normalizer has rules of its own. */
const ALPHABET = Array.from({ length: 0x2800 }, (_, code) => String.fromCharCode(code)).join('');
const WORD_RULES = JSON.stringify([foldText(ALPHABET), ...FILLER_WORDS, ...LANGUAGE_WORDS, ...NICKNAMES]);

/** Indexing a sample shows whether this release still indexes the way that the stored index was made. */
function indexOfSample(table: CardTable): string {
  const sample = tableBuilder(table.category);
  for (let row = 0; row < table.size; row += Math.ceil(table.size / SAMPLE_ROWS)) sample.add(cardAt(table, row));
  return JSON.stringify(indexData(sample.finish()));
}

/** The table's index, from disk while the table (the slot's `key`) and the rules of indexing are unchanged. */
export async function loadIndex(table: CardTable, slot: CacheSlot): Promise<SearchIndex> {
  const key = digest(slot.key, WORD_RULES, TRAIT_RULES, indexOfSample(table));
  return openIndex(table, await cached({ ...slot, key }, () => indexData(table)));
}
