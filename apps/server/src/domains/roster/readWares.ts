import { categoriesIn, foldText, wares, wareTags, type Ware, type WareTag } from '@card-show/core';

const TAG_WORDS: Record<WareTag, RegExp> = {
  vintage: /\b(?:vintage|wotc|retro|pre ?war)\b/,
  modern: /\bmodern\b/,
  japanese: /\b(?:japan(?:ese)?|jpn?)\b/,
  singles: /\b(?:singles?|raw)\b/,
  slabs: /\b(?:slab(?:s|bed)?|graded|psa|bgs|cgc|sgc)\b/,
  sealed: /\b(?:sealed|wax|boosters?|etbs?)\b/,
  'dollar-boxes': /\b(?:(?:dollar|value|bargain|1) (?:box(?:es)?|bins?)|bulk)\b/,
  autographs: /\b(?:autos?|autograph(?:s|ed)?|signed)\b/,
  memorabilia: /\b(?:memorabilia|jerseys?)\b/,
  toys: /\b(?:toys?|plush(?:ies|es)?|figures?)\b/,
  art: /\b(?:art(?:work|ist)?|prints)\b/,
  supplies: /\b(?:supplies|accessories|sleeves)\b/,
};

const waresIn = (phrase: string): Ware[] => [
  ...categoriesIn(phrase),
  ...wareTags.filter((tag) => TAG_WORDS[tag].test(foldText(phrase))),
];

/** What "Vintage Pokémon, Magic & $1 boxes" says that a table sells, and the phrases that name nothing. */
export function readWares(text: string): { sells: Ware[]; unknown: string[] } {
  const phrases = text.split(/[,;/|&+]|\sand\s/i).map((phrase) => phrase.trim());
  const named = phrases.flatMap(waresIn);
  return {
    sells: wares.filter((ware) => named.includes(ware)),
    unknown: phrases.filter((phrase) => phrase && waresIn(phrase).length === 0),
  };
}
