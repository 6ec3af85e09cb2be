import { readWrittenTerm, TERM_SEPARATOR } from '@card-show/core';

import type { Entry } from './entry';

const BULLET = /^(?:SB: ?|[-–*•☐□▪] ?(?:\[ ?\] )?|\[ ?\] |\d{1,3}[.)] )/;
/** "4 Name", "4x Name" and "4xOP17-023", but not "1989 Topps" or "025 Pikachu", nor the X of "1 X-Men". */
const COUNT_FIRST = /^(?:(0|[1-9]\d{0,2})(?: ?[x×] |X |[x×](?=[A-Z])|[,;](?!\d{3}) ?| (?:- )?)|[x×](\d{1,3}) )(?=\S)/;
/** More than a deck holds of one card, and with no x. */
const DOUBTFUL_COUNT = /^(?:[5-9]|\d{2,3}) $/;
const COUNT_LAST = /(?:,? \(?[x×] ?(\d{1,3})\)?| \(?(\d{1,3})[x×]\)?|[,;](\d{1,2}))$/;
/** Moxfield's #tags, Archidekt's ^labels^ and [categories], Deckstats' comments, and the star that marks a favourite. */
const REMARKS =
  / #[! ]?\p{L}+(?![\p{L}\d-]*\d).*$| \^[^^]*\^|(?<=\(\w{2,6}\)(?: \S+){0,2}) \[[^\]]*\](?=$| \^)| \*(?:CMDR\*)?$| <[^>]{2,}>/gu;
const FINISHES: [RegExp, string][] = [
  [/ (?:\*F\*|\(F\))/, 'foil'],
  [/ \*E\*/, 'etched'],
  [/(?<=\d) (?:PH|RH)$/, 'reverse holo'],
];
/** Magic's "Name (ELD) 75" and "Name [C20]", Deckstats' "[ELD#75] Name", and Pokémon's "Name PAL 97". */
const PRINTINGS = [
  /^(?<words>.+?) \[(?<set>[^[]+)\](?: #(?<number>.+))?$/,
  /^(?<words>.+?) [([](?<set>[^()[\]]+)[)\]](?: #?(?<number>\S*\d\S*))?$/,
  /^\[(?<set>\w+)(?:[#:](?<number>\w+))?\] (?<words>.+)$/,
  /^(?<words>.+) (?<set>[A-Z][A-Z\d]{1,5}(?:-[A-Z]{2,3})?|Energy) (?<number>[A-Z]{0,4}\d+[a-z]?)$/,
];
const ENERGY_TYPES: Record<string, string> = {
  G: 'Grass',
  R: 'Fire',
  W: 'Water',
  L: 'Lightning',
  P: 'Psychic',
  F: 'Fighting',
  D: 'Darkness',
  M: 'Metal',
  Y: 'Fairy',
};

/** A line of a deck export, or a search. */
export function readCardLine(text: string): Entry {
  const [card = '', ...written] = text.replace(BULLET, '').split(TERM_SEPARATOR);
  const [count = '', ...digits] = COUNT_FIRST.exec(card) ?? COUNT_LAST.exec(card) ?? [];
  const uncounted = card.startsWith(count) ? card.slice(count.length) : card.slice(0, -count.length);

  let line = uncounted
    .replace(/^"(.*)"$/, '$1')
    .replace(REMARKS, '')
    .replace(/\{(\w)\}/g, (symbol, letter: string) => ENERGY_TYPES[letter] ?? symbol);
  const finishes = FINISHES.filter(([mark]) => line !== (line = line.replace(mark, '')));
  const printing = PRINTINGS.map((form) => form.exec(line)?.groups).find(Boolean);
  return {
    text,
    qty: count ? Number(digits.find(Boolean)) : undefined,
    ...(printing ? { ...printing, asSearch: line } : { words: line }),
    withCount: DOUBTFUL_COUNT.test(count) ? count + line : undefined,
    finish: finishes.map(([, finish]) => finish).join(' '),
    terms: Object.assign({}, ...written.map(readWrittenTerm)),
  };
}
