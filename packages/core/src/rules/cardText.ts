/** The one normalizer behind import, search and pings. */

const NON_ASCII = /[^ -~]/;
const UNSPOKEN = /['`´‘’ʼ＇™®©\u00AD\u200B-\u200D]|[\uFE00-\uFE0F]/g;
const LATIN_ACCENTS = /([a-z])[\u0300-\u036F]+/g;

/** Letters that decomposition leaves whole, and symbols that tell cards apart, as sellers type them. */
const SPELLED: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ø: 'o',
  ð: 'd',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  þ: 'th',
  '♀': ' f ',
  '♂': ' m ',
  '◇': ' prism star ',
  '♢': ' prism star ',
};
const SPELLABLE = new RegExp(`[${Object.keys(SPELLED).join('')}]`, 'g');

function foldLetters(text: string): string {
  const spoken = text.replace(UNSPOKEN, '');
  if (!NON_ASCII.test(spoken)) return spoken.toLowerCase();
  return spoken
    .normalize('NFKD')
    .toLowerCase()
    .replace(LATIN_ACCENTS, '$1')
    .replace(SPELLABLE, (letter) => SPELLED[letter] ?? letter)
    .normalize('NFC');
}

/** Folds case, width, Latin accents and punctuation, leaving words of any script with one space between them. */
export function foldText(text: string): string {
  const folded = foldLetters(text);
  return folded.replace(NON_ASCII.test(folded) ? /[^\p{L}\p{M}\p{N}]+/gu : /[^a-z0-9]+/g, ' ').trim();
}

/** A star inside a name is decoration (Evil★Twin). At its end it makes another card, as + does, and Unown's ! and ?. */
const TELLING_SYMBOLS = /[&＆+＋★☆!?！？]/;

function spellSymbols(name: string): string {
  return name
    .replace(/[&＆]/g, ' and ')
    .replace(/[+＋]\s*$/, ' plus')
    .replace(/[★☆](?=\s*δ?\s*$)/, ' star ')
    .replace(/(?<=^(?:unown|アンノーン))[\s[(]*[!！]/i, ' exclamation')
    .replace(/(?<=^(?:unown|アンノーン))[\s[(]*[?？]/i, ' question');
}

/** Equal for two spellings of one name. Also used for sets and other titles. */
export function nameKey(name: string): string {
  const words = foldText(TELLING_SYMBOLS.test(name) ? spellSymbols(name) : name);
  return words ? words.replaceAll(' ', '') : name.replace(/\s+/g, '');
}

const FRACTIONS: Record<string, string> = { '½': '.5', '¼': '.25', '¾': '.75' };

/**
 * Equal for two spellings of one collector number, and empty for none. It drops leading zeros and the printed set size,
 * and keeps letters, a star or dagger, a minus sign, and a break between two runs of digits (MM2-42 is not MM242).
 */
export function numberKey(number: string | null | undefined): string {
  if (!number) return '';
  if (/^[1-9]\d*$/.test(number)) return number;
  return foldLetters(number.replace(/(\d*)([½¼¾])/, (_, whole, part: string) => (whole || '0') + FRACTIONS[part]))
    .replace(/^[\s#]+/, '')
    .replace(/(?<=[^/])\/(?!\/).*$/, '')
    .replace(/[★☆]/g, '*')
    .replace(/[^\p{L}\p{N}*†∞!?]+/gu, (gap, at: number, text: string) => {
      const digitsFollow = /\d/.test(text.charAt(at + gap.length));
      return digitsFollow && (at === 0 ? gap === '-' : /\d/.test(text.charAt(at - 1))) ? '-' : '';
    })
    .replace(/(?<!\d)0+(?=\d)/g, '');
}

export interface CardText {
  name: string;
  set?: string | null;
  number?: string | null;
}

export function cardKey({ name, set, number }: CardText): string {
  return `${nameKey(name)}|${set ? nameKey(set) : ''}|${numberKey(number)}`;
}
