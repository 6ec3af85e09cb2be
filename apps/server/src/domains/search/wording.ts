import type { Category } from '@card-show/core';

/** Words that people leave out of a title, or add to one. */
export const FILLER_WORDS = new Set(['the', 'of', 'and', 'a', 'jr']);

/** Words that describe a copy. They favour a printing that has them and rule out none, since packs often omit them. */
export const DESCRIBING_WORDS = new Set(
  'card cards from nm lp mp hp vg vf cib near mint lightly moderately heavily played raw graded slab holo foil holofoil reverse alt art rookie rc'.split(
    ' ',
  ),
);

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

// V and X are left out: alone, they are Pokémon's letters more often than numbers.
const NUMERALS = { ii: 2, iii: 3, iv: 4, vi: 6, vii: 7, viii: 8, ix: 9, xi: 11, xii: 12, xiii: 13, xiv: 14, xv: 15 };

/** Other ways to type one word, or two that were run together. */
export const NICKNAMES = new Map<string, string>([
  ...Object.entries(NUMERALS).map(([numeral, value]): [string, string] => [numeral, String(value)]),
  ['nidoranf', 'female'],
  ['nidoranm', 'male'],
  ['1st', 'first'],
  ['bros', 'brothers'],
  ['alternate', 'alt'],
  ['upperdeck', 'ud'],
  ['supernintendo', 'snes'],
  ['nintendo64', 'n64'],
  ['gamecube', 'gcn'],
  ['playstation', 'ps1'],
  ['playstation2', 'ps2'],
  ['playstation3', 'ps3'],
  ['playstationportable', 'psp'],
]);
