import { foldText } from '@card-show/core';

/** The catalogue's codes, then the others that cards are printed in. `zh` is Chinese of either script. */
const SPELLINGS: Record<string, string[]> = {
  en: ['english', 'eng'],
  jp: ['japanese', 'japan', 'ja', 'jpn', 'jap', '日本語'],
  cn: ['simplified chinese', 'chinese simplified', 'chinese s', 's chinese', 'zh cn', 'zhs', 'cs', 'chs'],
  tw: ['traditional chinese', 'chinese traditional', 'chinese t', 't chinese', 'zh tw', 'zht', 'ct', 'cht'],
  zh: ['chinese', 'chn'],
  de: ['german', 'deutsch', 'ger'],
  es: ['spanish', 'espanol', 'sp', 'spa'],
  fr: ['french', 'francais', 'fre'],
  it: ['italian', 'italiano', 'ita'],
  ko: ['korean', 'kr', 'kor'],
  pt: ['portuguese', 'portugues', 'por'],
  ru: ['russian', 'rus'],
  th: ['thai'],
  id: ['indonesian'],
};

const CODES = new Map(
  Object.entries(SPELLINGS).flatMap(([code, spellings]) => [code, ...spellings].map((text) => [text, code] as const)),
);

/** Short codes mean other things in running text: (SP) is a rarity, and (DE) a region of Riftbound. */
const IN_TEXT = new RegExp(`\\b(?:${[...CODES.keys()].filter((text) => text.length > 3).join('|')}|jp|jpn|cn|kr)\\b`);

/** A cell that holds only a language. One that is unknown stays as written, and so differs from every card's. */
export function languageOf(cell: string): string | undefined {
  const words = foldText(cell);
  return CODES.get(words) ?? languageIn(words) ?? (words || undefined);
}

/** The language that a title, a tag or a condition mentions. */
export function languageIn(text: string): string | undefined {
  return CODES.get(IN_TEXT.exec(foldText(text))?.[0] ?? '');
}

export const hasAsianScript = (name: string): boolean => /[\p{sc=Han}\p{sc=Kana}\p{sc=Hira}\p{sc=Hang}]/u.test(name);

export const withoutLanguages = (words: string): string => words.replace(IN_TEXT, '');

export function languagesAgree(row: string | undefined, card: string | null): boolean {
  return !row || !card || row === card || (row === 'zh' && (card === 'cn' || card === 'tw'));
}
