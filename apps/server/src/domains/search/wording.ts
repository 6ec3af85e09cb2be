import type { Category } from '@card-show/core';

/** Words that people leave out of a title, or add to one. */
export const FILLER_WORDS = new Set(['the', 'of', 'and', 'a', 'jr']);

/** Words that describe a copy. They favour a printing that has them and rule out none, since packs often omit them. */
export const DESCRIBING_WORDS = new Set(
  'card cards from nm lp mp hp vg vf cib near mint lightly moderately heavily played raw graded slab holo foil holofoil reverse alt art rookie rc'.split(
    ' ',
  ),
);

/** They describe a card, so a figure, a comic or a game must have them in its name. */
export const ROOKIE_WORDS = new Set(['rookie', 'rc']);
export const NOT_CARDS: Category[] = ['funko', 'comics', 'video-games'];

export const CATEGORY_WORDS: Record<Category, string[]> = {
  pokemon: ['pokemon', 'pkmn', 'ポケモン', '宝可梦', '寶可夢'],
  'one-piece': ['one piece', 'onepiece', 'optcg'],
  lorcana: ['disney lorcana', 'lorcana'],
  mtg: ['magic the gathering', 'mtg'],
  sports: ['sports'],
  funko: ['funko pop', 'funko'],
  comics: ['comic', 'issue'],
  'video-games': ['video game'],
  yugioh: ['yu gi oh', 'yugioh', 'ygo'],
  'dragon-ball': ['dragon ball', 'dragonball', 'dbs', 'dbz'],
  riftbound: ['riftbound'],
};

export const LANGUAGE_WORDS = new Map([
  ['en', 'en eng english'],
  ['jp', 'jp jpn japan japanese 日本語'],
  ['cn', 'cn chinese simplified 中文 简中'],
  ['tw', 'tw chinese traditional taiwan 中文 繁中'],
]);

export const NUMERALS = new Map(
  'ii iii iv v vi vii viii ix x xi xii xiii xiv xv'.split(' ').map((numeral, at) => [numeral, at + 2]),
);

/** Other spellings of one word, or of two that were run together. */
export const NICKNAMES = new Map<string, string>([
  // Alone, V and X are Pokémon's letters more often than numbers.
  ...[...NUMERALS].flatMap(([numeral, value]): [string, string][] => (numeral[1] ? [[numeral, String(value)]] : [])),
  ['nidoranf', 'female'],
  ['nidoranm', 'male'],
  ['1st', 'first'],
  ['bros', 'brothers'],
  ['alternate', 'alt'],
]);
