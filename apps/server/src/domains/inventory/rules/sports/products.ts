import { memo } from '../memo';
import { sportIn, tellingWords } from './words';

/** A sports set's name, taken apart: "2023-24 Panini Prizm Basketball - Silver Prizms". */
export interface Product {
  /** A season goes by its first year. */
  year: number | undefined;
  sport: string | undefined;
  /** The words before a dash. */
  line: string[];
  /** Those after it, which name an insert or a parallel. */
  part: string[];
}

export const SEASON = /(?<![#/\w-])(?:18|19|20)\d\d(?:[-–/](?:\d{4}|\d\d?))?\b|^['’]?\d\d(?:[-–/]\d\d)?(?=\s)/;

/** A maker's name adds nothing to a line that only it makes. These are in the spelling of `tellingWords`. */
const NEEDLESS_MAKER =
  /^(?:panini (?=\S))?(?:topp (?=bowman|finest|stadium|allen|gypsy|heritage)|fleer (?=ultra|flair)|donrus (?=optic|studio|triple)|upper deck (?=spx?\b|collector choice)|score (?=select)|skybox (?=hoop))?/;

/** Parallels that go by their product's name. */
const NAMESAKES = new Map([
  ['prizm', 'silver'],
  ['mosaic', 'mosaic parallel'],
]);

/** Every Panini parallel may be called a Prizm: "Silver Prizm" is "Silver". */
export function partWords(text: string): string[] {
  const words = tellingWords(text);
  const telling = words.length > 1 ? words.filter((word) => word !== 'prizm') : words;
  const namesake = NAMESAKES.get(telling.join(' '));
  return namesake ? [namesake] : telling;
}

export function seasonYearOf(text: string): number | undefined {
  const season = SEASON.exec(text)?.[0];
  if (!season) return undefined;
  const year = Number(/\d+/.exec(season)?.[0]);
  return year > 99 ? year : year + (year < 45 ? 2000 : 1900);
}

export const readProduct = memo((text): Product => {
  const year = seasonYearOf(text);
  const [head = '', ...rest] = text
    .replace(SEASON, '')
    .replace(/\b(\d{4})(?:[-–/]\d+)?\b/g, (season, first) => (Number(first) === year ? '' : season))
    .split(/\s[-–—]\s|:\s/);
  const line = tellingWords(head).join(' ').replace(NEEDLESS_MAKER, '').split(' ');
  return {
    year,
    sport: sportIn(text),
    line: line.filter((word, at) => word && (at === 0 || word !== 'prizm')),
    part: partWords(rest.join(' ')),
  };
});
