import { readCardWords, type CardWord } from '../../../catalog';
import type { Reading } from '../identity';
import { imitationWords } from '../imitations';
import { memo } from '../memo';
import { isLot, spansOf, type Span } from '../titleWords';
import { withoutTeams } from './teams';
import { COLOUR_WORDS, PARALLEL_WORDS, PRODUCT_WORDS, sportIn, SUBSET_WORDS, tellingWords } from './words';

const PARTICLE = /^(?:jr|sr|ii|iii|iv|de|del|la|van|von|st|[a-z])\.?$/i;
const SALES_TALK =
  /\b(?:rc|(?:rated )?rookie(?: card)?(?! auto| (?:&|and) traded)|hof|goat|mvp|roy|gem|near|mint|nm|mt|ex|vg|raw|sharp|centered|rare|hot|invest|1 of 1|sn\d+|series (?:\d|one|two))\b/gi;

const isAmong = (word: string, ...vocabularies: ReadonlySet<string>[]): boolean =>
  tellingWords(word).every((telling) => vocabularies.some((known) => known.has(telling)));

const kindOf = memo((word): 'product' | 'parallel' | 'subset' | 'unknown' => {
  if (isAmong(word, PRODUCT_WORDS)) return 'product';
  if (isAmong(word, PARALLEL_WORDS)) return 'parallel';
  return isAmong(word, PRODUCT_WORDS, PARALLEL_WORDS, SUBSET_WORDS) ? 'subset' : 'unknown';
});

/** A title without its year and number, which stood before the words at `seasonAt` and `numberAt`. */
interface Title {
  season: string;
  number: string | undefined;
  words: string[];
  seasonAt: number;
  numberAt: number;
  /** As marketplaces write them: "2025 Panini Select - Premier Level Jonathan Taylor #132". */
  isDashed: boolean;
}

/** The runs of words that mean nothing in a title, parted at `breaks` too. */
function unknownRuns(words: string[], breaks: number[]): Span[] {
  const runs: Span[] = [];
  words.forEach((word, at) => {
    if (kindOf(word) !== 'unknown') return;
    const last = runs.at(-1);
    if (last?.end === at && !breaks.includes(at)) last.end += 1;
    else runs.push({ start: at, end: at + 1 });
  });
  return runs;
}

/**
 * A player whom the catalogue lacks is the one pair of words that mean nothing else. A colour may complete a name.
 * Among other such words, only its place tells: it opens the title, or stands beside the number.
 */
function unknownPlayer({ words, seasonAt, numberAt, isDashed }: Title): Span | undefined {
  const isName = ({ start, end }: Span): boolean => {
    const run = words.slice(start, end);
    return run.length > 1 && run.filter((word) => !PARTICLE.test(word)).length <= 2 && !/\d/.test(run.join());
  };
  const runs = unknownRuns(words, [seasonAt, numberAt]);
  const [first] = runs;
  if (!first) return undefined;
  if (isName(first) && (runs.length === 1 || (first.start === 0 && first.end === seasonAt))) return first;
  if (runs.length === 1 && first.end - first.start === 1 && COLOUR_WORDS.has(words[first.end]?.toLowerCase() ?? ''))
    return { ...first, end: first.end + 1 };

  const before = runs.find(({ end }) => end === numberAt);
  if (isDashed && before) {
    let { start } = before;
    while (start < numberAt && !isName({ start, end: numberAt })) start += 1;
    return start < numberAt ? { start, end: numberAt } : undefined;
  }
  const [beside, rival] = runs.filter((run) => (run === before || run.start === numberAt) && run.end - run.start > 1);
  return beside && !rival && isName(beside) ? beside : undefined;
}

/** A title may open with a clipped year: "89 Upper Deck". */
const isSeason = ({ shape, text }: CardWord, at: number): boolean =>
  shape === 'year' || (at === 0 && /^\d\d(?:[-–/]\d\d)?$/.test(text));

/** The words that give the card's number: those with a #, or else any that could. In sports, 02/25 is a print run. */
function numbersAmong(words: CardWord[]): CardWord[] {
  const marked = words.filter(({ shape }) => shape === 'marked');
  return marked.length > 0 ? marked : words.filter(({ shape }) => shape === 'numeric' || shape === 'coded');
}

function partTitle(title: string): Title | undefined {
  if (!/\d{4}|(?:^|['’])\d\d/.test(title)) return undefined;
  const all = readCardWords(
    withoutTeams(title)
      .replace(SALES_TALK, ' ')
      .replace(/\bno\.\s?(?=\w)/i, '#'),
  );
  const season = all.find(isSeason);
  if (!season || isLot(title) || imitationWords(title).length > 0) return undefined;
  const others = all.filter(({ text, shape }) => text !== season.text && shape !== 'outOf');
  const [numbered, another] = numbersAmong(others);
  if (another) return undefined;
  const rest = others.filter((word) => word !== numbered);
  const placeOf = (word: CardWord): number => rest.filter((other) => all.indexOf(other) < all.indexOf(word)).length;
  return {
    season: season.text,
    number: numbered?.number,
    words: rest.map(({ text }) => text),
    seasonAt: placeOf(season),
    numberAt: numbered ? placeOf(numbered) : -1,
    isDashed: /^\d[^#]* - [^#]*[^#\s-] #/.test(title),
  };
}

/** The card, if these words are its player. */
function readAround({ season, number, words }: Title, { start, end }: Span, name: string): Reading[] {
  const rest = [...words.slice(0, start), ...words.slice(end)];
  const partAt = rest.findIndex((word) => kindOf(word) !== 'product');
  const line = rest.slice(0, partAt < 0 ? undefined : partAt).join(' ');
  if (tellingWords(line).length === 0) return [];
  const card = { name, set: `${season} ${line}`, number };
  if (partAt < 0) return [card];
  const part = rest.slice(partAt);
  const isParallel = part.every((word) => (isAmong(word, PARALLEL_WORDS) && !sportIn(word)) || /^prizms?$/i.test(word));
  if (isParallel) return [{ ...card, variant: part.join(' ') }];
  // No product is called just Panini, so the words after it begin with the product's name.
  return [{ ...card, set: [card.set, part.join(' ')].join(/^panini$/i.test(line) ? ' ' : ' - ') }];
}

/**
 * The ways to read "1989 Upper Deck Ken Griffey Jr. #1 RC", in any order, likeliest first: an insert may go by a name
 * that a card has too. A lot or a doubtful title gives none.
 */
export function* readSportsTitle(text: string, isPlayer?: (name: string) => boolean): Generator<Reading> {
  const title = partTitle(text);
  if (!title) return;
  const { words } = title;
  const nameAt = (start: number, end: number): string => words.slice(start, end).join(' ');
  const kinds = words.map(kindOf);
  for (const span of isPlayer ? spansOf(words, 4) : []) {
    const { start, end } = span;
    if (end - start < 2 || kinds[start] === 'product') continue;
    const twoPlayers = end - start === 4 ? [`${nameAt(start, start + 2)} / ${nameAt(start + 2, end)}`] : [];
    const name = [nameAt(start, end), ...twoPlayers].find((each) => isPlayer?.(each));
    if (name) yield* readAround(title, span, name);
  }
  const unknown = unknownPlayer(title);
  if (unknown) yield* readAround(title, unknown, nameAt(unknown.start, unknown.end));
}
