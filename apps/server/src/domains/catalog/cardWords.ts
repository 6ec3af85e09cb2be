/** One word of a card as people write it, in a search or as a listing's title. */
export interface CardWord {
  text: string;
  /** What its shape says: `#4`, `4/102` or `/99`, `OP05-119`, `1989` or `2023-24`, `58` or `SWSH214`, or nothing. */
  shape: 'marked' | 'outOf' | 'coded' | 'year' | 'numeric' | 'plain';
  /** The collector number that it may be. */
  number?: string;
  /** What follows a slash: a set's size, or a sports card's print run. */
  outOf?: string;
}

const BETWEEN_WORDS = /[\s()[\]|"]+|,(?!\d{3}\b)|(?![♀♂★™®©])\p{Extended_Pictographic}\uFE0F?/u;
const SAYS_SOMETHING = /[\p{L}\p{N}&♀♂★☆◇♢]/u;
const OUT_OF = /^#?(\S*\d[^\s/]?)?\/[a-z]*(\d+)$/i;
const SEASON = /^(?:(?:18|19|20)\d\d(?:[-–](?:\d{4}|\d\d?))?|['’]\d\d(?:[-–/]\d\d)?)$/;
const CODED = /^[a-z][a-z\d]{1,4}-[a-z]{0,3}\d{2,3}$/i;
const NUMERIC = /^[a-z]{0,4}\d{1,4}[a-z]?$/i;

/** "1986/87" is a season, and "1986/2000" one copy of a print run. */
const isSeason = (first: string, next: string): boolean =>
  /^(?:19|20)\d\d$/.test(first) && String(Number(first) + 1).endsWith(next);

function readWord(text: string): CardWord {
  if (!/[\d#]/.test(text)) return { text, shape: 'plain' };
  const [, number, outOf] = OUT_OF.exec(text) ?? [];
  if (outOf) return isSeason(number ?? '', outOf) ? { text, shape: 'year' } : { text, shape: 'outOf', number, outOf };
  if (text.startsWith('#')) return { text, shape: 'marked', number: text.slice(1).replace(/[.:;]$/, '') };
  if (SEASON.test(text)) return { text, shape: 'year', number: NUMERIC.test(text) ? text : undefined };
  if (CODED.test(text)) return { text, shape: 'coded', number: text };
  return NUMERIC.test(text) ? { text, shape: 'numeric', number: text } : { text, shape: 'plain' };
}

/**
 * The one parser for a card written as a line of text, once core's `gradesIn` has taken out its grade.
 * Search ranks printings by these words. An import takes them for a card only if every word is accounted for.
 */
export function readCardWords(text: string): CardWord[] {
  const joined = text.replace(/#\s(?=\d)/g, '#').replace(/(?<=[a-z.])#(?=\d)/gi, ' #');
  const parted = text.includes('/')
    ? joined.replace(/(?<=\d)\s+\/\s+(?=\d)/g, '/').replace(/(?=#?\d+\/)(?<=\p{L}{5})/gu, ' ')
    : joined;
  return parted
    .split(BETWEEN_WORDS)
    .filter((word) => SAYS_SOMETHING.test(word))
    .map(readWord);
}
