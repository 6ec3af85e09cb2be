import { readCardWords, type CardWord } from '../../../catalog';
import type { Reading } from '../identity';
import { imitationWords } from '../imitations';
import { isLot, spansOf, type Span } from '../titleWords';
import { withoutTeams } from './teams';
import { COLOUR_WORDS, PARALLEL_WORDS, PRODUCT_WORDS, sportIn, SUBSET_WORDS, tellingWords } from './words';

const PARTICLE = /^(?:jr|sr|ii|iii|iv|de|del|la|van|von|st|[a-z])\.?$/i;
const SALES_TALK =
  /\b(?:rc|(?:rated )?rookie(?: card)?(?! auto)|hof|goat|mvp|roy|gem|near|mint|nm|mt|ex|vg|raw|sharp|centered|rare|hot|invest|1 of 1|sn\d+|series (?:\d|one|two))\b/gi;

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

/** A title may open with a clipped year: "89 Upper Deck". */
const isSeason = ({ shape, text }: CardWord, at: number): boolean =>
  shape === 'year' || (at === 0 && /^\d\d(?:[-–/]\d\d)?$/.test(text));

/** The words that give the card's number: those with a #, or else any that could. In sports, 02/25 is a print run. */
function numbersAmong(words: CardWord[]): CardWord[] {
  const marked = words.filter(({ shape }) => shape === 'marked');
  return marked.length > 0 ? marked : words.filter(({ shape }) => shape === 'numeric' || shape === 'coded');
}

/** Reads "1989 Upper Deck Ken Griffey Jr. #1 RC", in any order. A lot or a doubtful title gives nothing. */
export function readSportsTitle(title: string, isPlayer?: (name: string) => boolean): Reading | undefined {
  if (!/\d{4}|(?:^|['’])\d\d/.test(title)) return undefined;
  const all = readCardWords(
    withoutTeams(title)
      .replace(SALES_TALK, ' ')
      .replace(/\bno\.\s?(?=\w)/i, '#'),
  );
  const season = all.find(isSeason)?.text;
  if (!season || isLot(title) || imitationWords(title).length > 0) return undefined;
  const others = all.filter(({ text, shape }) => text !== season && shape !== 'outOf');
  const [numbered, another] = numbersAmong(others);
  const words = others.filter((word) => word !== numbered).map(({ text }) => text);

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
  const card = { name: nameAt(player), set: `${season} ${line}`, number: numbered?.number };
  if (part.length === 0) return card;
  return isParallel ? { ...card, variant: part.join(' ') } : { ...card, set: `${card.set} - ${part.join(' ')}` };
}
