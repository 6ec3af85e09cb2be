import { foldText, type Category } from '@card-show/core';

import { groupBy } from '../../../lib/lists';
import { oncePer } from '../../../lib/oncePer';
import type { CatalogLookups, CatalogSet } from '../../catalog';
import { resolveSet } from '../../inventory';

const SPORT = /\b(?:(?:base|basket|foot)ball|hockey|soccer)\b/;
const SERIES = /\b(?:base set|(?:low|high) series|series (?:\d|one|two))\b/g;

/** Equal for "1989 UD" and "1989 Upper Deck Baseball - Low Series", but not for that product's inserts. */
function baseSetKey(name: string): string {
  const words = foldText(name.replace(/^(\d{4})[-/]\d{2,4}/, '$1'))
    .replace(SPORT, '')
    .replace(SERIES, '')
    .replace(/\bud\b/, 'upper deck')
    .replace(/\bopc\b/, 'o pee chee');
  return [...new Set(words.match(/\S+/g))].join(' ');
}

const sportOf = (name: string): string | undefined => SPORT.exec(name.toLowerCase())?.[0];
const byBaseSet = oncePer((sets: readonly CatalogSet[]) => groupBy(sets, ({ name }) => baseSetKey(name)));

/** Set builders name the sport only where it is not baseball, or where a season such as 1979-80 does not tell it. */
function sportsSets(sets: readonly CatalogSet[], text: string): CatalogSet[] {
  const season = /^\d{4}-\d\d/.exec(text)?.[0];
  const sport = sportOf(text) ?? (season ? undefined : 'baseball');
  return (byBaseSet(sets).get(baseSetKey(text)) ?? []).filter(({ name }) =>
    sport ? (sportOf(name) ?? sport) === sport : name.startsWith(season ?? ''),
  );
}

/** The names of the catalogue's sets that a list's set name or code stands for in one category. */
export function setsNamed(catalog: CatalogLookups, category: Category, text: string): string[] {
  const sets = catalog.sets(category);
  const ofBuilder = category === 'sports' ? sportsSets(sets, text) : [];
  // Pokémon's deck exports put a gallery after its set: CRZ-GG.
  const { named, implied } = resolveSet(category, sets, text.replace(/-(?:GG|TG)$/, ''));
  const withParts = category === 'pokemon' ? named.flatMap(({ name }) => resolveSet(category, sets, name).implied) : [];
  return [...ofBuilder, ...named, ...implied, ...withParts].map(({ name }) => name);
}
