import type { Category } from '../domains/cards';
import { foldText } from './cardText';

/** Tried in order, so that "Funko Pop! Pokémon" is a figure. */
const GAMES: [Category | 'other', RegExp][] = [
  ['funko', /\bfunko|^pops?\b/],
  ['pokemon', /\bpokemon|^p(?:kmn|tcg)$/],
  ['mtg', /^magic\b|\bmtg\b/],
  ['yugioh', /\byu ?gi ?oh|^ygo$/],
  ['lorcana', /\blorcana/],
  ['one-piece', /\bone ?piece|^optcg$/],
  ['dragon-ball', /\bdragon ?ball|^dbs/],
  ['riftbound', /\briftbound/],
  ['sports', /\b(?:sports?|(?:base|basket|foot)ball|hockey|soccer|wrestling|racing|golf|ufc|mlb|nba|nfl|nhl)\b/],
  ['comics', /\bcomics?\b/],
  ['video-games', /\bvideo ?games?\b/],
  ['other', /\b(?:flesh (?:and )?blood|digimon|star wars|weiss|vanguard|union arena|gundam|sorcery|metazoo)\b/],
];

export function gameOf(cell: string): Category | 'other' | undefined {
  const words = foldText(cell);
  return GAMES.find(([, pattern]) => pattern.test(words))?.[0];
}

/** Every category that the text names. */
export function categoriesIn(text: string): Category[] {
  const words = foldText(text);
  return GAMES.flatMap(([game, pattern]) => (game !== 'other' && pattern.test(words) ? game : []));
}
