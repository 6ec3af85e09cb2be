import type { Reading } from '../identity';
import { imitationWords } from '../imitations';
import { isLot, spansOf, titleWords, type Span } from '../titleWords';
import { SEASON } from './products';
import { withoutTeams } from './teams';
import { COLOUR_WORDS, PARALLEL_WORDS, PRINT_RUN, PRODUCT_WORDS, sportIn, SUBSET_WORDS, tellingWords } from './words';

const NUMBER = /(?:#\s?|\bno\.\s?)([a-z\d][\w-]*)/gi;
const BARE_NUMBER = /(?<=\s)(\d{1,3})(?=\s|$)/g;
const PARTICLE = /^(?:jr|sr|ii|iii|iv|de|del|la|van|von|st|[a-z])\.?$/i;
const SALES_TALK =
  /\b(?:rc|(?:rated )?rookie(?: card)?(?! auto)|hof|goat|mvp|roy|gem|near|mint|nm|mt|ex|vg|raw|sharp|centered|rare|hot|invest|series (?:\d|one|two))\b/gi;

const isAmong = (word: string, ...vocabularies: ReadonlySet<string>[]): boolean =>
  tellingWords(word).every((telling) => vocabularies.some((known) => known.has(telling)));

/** A player whom the catalogue lacks is the one pair of words that mean nothing else. A colour may complete a name. */
function unknownRun(words: string[]): Span | undefined {
  const unknown = words.flatMap((word, at) => (isAmong(word, PRODUCT_WORDS, PARALLEL_WORDS, SUBSET_WORDS) ? [] : at));
  const [start] = unknown;
  const names = unknown.filter((at) => !PARTICLE.test(words[at] ?? ''));
  if (start === undefined || names.length > 2 || unknown.at(-1) !== start + unknown.length - 1) return undefined;
  if (unknown.length > 1) return { start, end: start + unknown.length };
  return COLOUR_WORDS.has(words[start + 1]?.toLowerCase() ?? '') ? { start, end: start + 2 } : undefined;
}

/** Reads "1989 Upper Deck Ken Griffey Jr. #1 RC", in any order. A lot or a doubtful title gives nothing. */
export function readSportsTitle(title: string, isPlayer?: (name: string) => boolean): Reading | undefined {
  const season = SEASON.exec(title)?.[0];
  if (!season || isLot(title) || imitationWords(title).length > 0) return undefined;
  const text = withoutTeams(title.replaceAll(season, ' ')).replace(PRINT_RUN, ' ').replace(SALES_TALK, ' ');
  const pattern = text.search(NUMBER) < 0 ? BARE_NUMBER : NUMBER;
  const [number, another] = Array.from(text.matchAll(pattern), ([, found]) => found);
  const words = titleWords(text.replace(pattern, ' '));

  const nameAt = ({ start, end }: Span): string => words.slice(start, end).join(' ');
  const mayBeName = ({ start, end }: Span): boolean => end - start > 1 && !isAmong(words[start] ?? '', PRODUCT_WORDS);
  const player = spansOf(words, 4).find((span) => mayBeName(span) && isPlayer?.(nameAt(span))) ?? unknownRun(words);
  if (!player || another) return undefined;

  const rest = [...words.slice(0, player.start), ...words.slice(player.end)];
  const partAt = rest.findIndex((word) => !isAmong(word, PRODUCT_WORDS));
  const line = rest.slice(0, partAt < 0 ? undefined : partAt).join(' ');
  if (tellingWords(line).length === 0) return undefined;
  const part = partAt < 0 ? [] : rest.slice(partAt);
  const isParallel = part.every((word) => !sportIn(word) && (isAmong(word, PARALLEL_WORDS) || /^prizms?$/i.test(word)));
  const card = { name: nameAt(player), set: `${season} ${line}`, number };
  if (part.length === 0) return card;
  return isParallel ? { ...card, variant: part.join(' ') } : { ...card, set: `${card.set} - ${part.join(' ')}` };
}
