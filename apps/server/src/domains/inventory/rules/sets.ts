import { categories, foldText, nameKey, numberKey, type Category } from '@card-show/core';

import { JAPANESE_SET_NAMES, SET_ALIASES, type CatalogLookups, type CatalogSet } from '../../catalog';
import { oncePer } from '../../../lib/oncePer';
import type { Listing } from '../listing';
import { languageIn } from './languages';
import { memo } from './memo';
import { dropTags } from './names';

/** The catalogue sets that a seller's words name outright, and those that they may be short for. */
export interface ResolvedSets {
  named: readonly CatalogSet[];
  implied: readonly CatalogSet[];
}

const BRANDS =
  /\b(?:universes beyond|masterpiece series|magic the gathering|disney lorcana|dragon ball(?: super)?|one piece|yu gi oh|japanese|english)\b/g;
const FILLERS = new Set('the and edition set serie card magic mtg pokemon lorcana yugioh tcg funko pop'.split(' '));
const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth', 'seventh', 'eighth', 'ninth', 'tenth'];

/** A set's telling words in any order, so that "Commander: Bloomburrow" is "Bloomburrow Commander". */
const wordBag = memo((text) =>
  foldText(text.replace(/\b((?:19|20)\d\d)[-/]\d\d\b/, '$1'))
    .replace(BRANDS, '')
    .split(' ')
    .map((word) => (ORDINALS.includes(word) ? String(ORDINALS.indexOf(word) + 1) : word))
    .map((word) => word.replace(/(?<=\d)(?:st|nd|rd|th)$|(?<=[a-z]{3})s$/, ''))
    .filter((word) => word && !FILLERS.has(word))
    .sort()
    .join(' '),
);

const textKey = memo(nameKey);

const CODE_PREFIX = /^([a-z]{1,5}-?\d{1,3}(?:\.\d)?[a-z+]{0,2}|[a-z]{1,4}-p)(?:\s*:\s*|\s+-\s+|\s+)(?=\S)/i;
/** A slab's label puts year, game and language first: "2023 POKEMON JAPANESE SV2a-POKEMON 151". */
const LABEL_PREFIX =
  /^(?:\d{4} )?(?:pok[eé]mon|one piece|magic:? the gathering|mtg|yu-?gi-?oh!?|(?:disney )?lorcana|dragon ball super(?: card game)?(?: fusion world)?|riftbound) (?:(?:(?:simplified |traditional )?chinese|japanese|korean|german|french|italian|spanish|portuguese) )?/i;
/** Then comes a code, with a bare hyphen: "MEW EN-151", "OP07-500 YEARS IN THE FUTURE", "EN 1-THE FIRST CHAPTER". */
const LABEL_CODE = /^(?:EN )?([a-z\d]{1,6})(?: (?:EN|DE|FR|IT|ES|PT|[CF]))?-(?=\S{2})/i;
const ERA_PREFIX =
  /^(?:pok[eé]mon )?(?:sv|swsh|sm|xy|bw|hgss|hs|dp|ex|me|sve|mee|scarlet (?:&|and) violet|sword (?:&|and) shield|sun (?:&|and) moon|black (?:&|and) white|diamond (?:&|and) pearl|platinum|heartgold (?:& |and )?soulsilver)(?:\s*[:—–-]\s*|\s+)(?![\s:—–-]*(?:base\b|promo))/i;
const FIGURES = /\bfunko\b|^pop\b(?! series| \d)/i;
const ASIDE = /^(?:[A-Z\d-]{2,6}|.*\b(?:1st|first|unlimited|shadowless)\b.*)$/i;
const isAside = (tag: string): boolean => (ASIDE.test(tag) && !/^\d{4}$/.test(tag)) || !!languageIn(tag);

/** What sellers put around a set's name, by category. Each is taken off in turn until the name is known. */
const WRAPPINGS: Partial<Record<Category, RegExp[]>> = {
  pokemon: [
    // Twice, for "SV: Scarlet & Violet 151".
    ERA_PREFIX,
    ERA_PREFIX,
    /(?<=\w)[\s:—–-]+base(?: set)?$/i,
    /:? radiant collection$/i,
    / (?:unlimited|shadowless|1st edition)$/i,
  ],
  'one-piece': [/^extra booster: /i, /(?<=deck(?: ex)?) \d+(?=:)/i],
  'dragon-ball': [/^(?:dragon ball super:? )?(?:fusion world|masters):? /i],
};

/** What sellers leave out of a set's name. Several sets may then share what is left. */
const OMISSIONS: Partial<Record<Category, RegExp[]>> = {
  pokemon: [/ (?:trainer gallery|galarian gallery|shiny vault|unown collection|classic collection)$/i],
  'dragon-ball': [/^(?:fusion world|masters): /i],
  'one-piece': [/^(?:starter|ultra) deck(?: ex)?: /i],
  comics: [/ \(\d{4}\)$/],
};

const codeKey = (code: string): string => numberKey(code.replace(/(?<=[a-z])-(?=\d)/gi, ''));

/** For comparing two texts when neither is a catalogue set. */
export const setKey = memo((text) => wordBag(dropTags(text, isAside)) || nameKey(text));

function indexBy(sets: readonly CatalogSet[], keysOf: (set: CatalogSet) => string[]): Map<string, CatalogSet[]> {
  const index = new Map<string, CatalogSet[]>();
  for (const set of sets) {
    for (const key of new Set(keysOf(set))) {
      if (key && !index.get(key)?.push(set)) index.set(key, [set]);
    }
  }
  return index;
}

const only = (named: readonly CatalogSet[]): ResolvedSets => ({ named, implied: [] });

function buildResolver(category: Category, sets: readonly CatalogSet[]): (text: string) => ResolvedSets {
  const aliases = new Map(Object.entries(SET_ALIASES[category] ?? {}));
  const namesOf = ({ name, code, language }: CatalogSet): string[] => [
    name,
    ...(aliases.get(name) ?? []),
    ...((category === 'pokemon' && language !== 'en' && JAPANESE_SET_NAMES.get(code ?? '')) || []),
  ];
  const byName = indexBy(sets, (set) => namesOf(set).map(nameKey));
  const byWords = indexBy(sets, (set) => namesOf(set).map(wordBag));
  const byCode = indexBy(sets, ({ code }) => (code ? [codeKey(code)] : []));
  const byShortName = indexBy(sets, ({ name }) => {
    const forms = (OMISSIONS[category] ?? []).reduce(
      (all, part) => all.flatMap((form) => [form, form.replace(part, '')]),
      [name],
    );
    return forms.filter((form) => form !== name).map(wordBag);
  });

  function byText(text: string): ResolvedSets | undefined {
    const words = wordBag(text);
    const named = byName.get(textKey(text)) ?? byWords.get(words) ?? [];
    const implied = byShortName.get(words) ?? [];
    return named.length + implied.length > 0 ? { named, implied } : undefined;
  }

  function unwrapped(text: string): ResolvedSets | undefined {
    let rest = text;
    let found = byText(rest);
    for (const wrapping of WRAPPINGS[category] ?? []) {
      if (!found && wrapping.test(rest)) found = byText((rest = rest.replace(wrapping, '')));
    }
    return found;
  }

  function afterCode(code: string, name: string): ResolvedSets | undefined {
    const coded = byCode.get(codeKey(code)) ?? [];
    // Every era has a base set, which only the code tells apart.
    if (/^base set$/i.test(name)) return only(coded);
    const found = unwrapped(name);
    const both = found?.named.filter((set) => coded.includes(set)) ?? [];
    if (found && both.length > 0) return { ...found, named: both };
    // Japanese sets are sold under English names that the catalogue lacks, or gives to another set.
    const foreign = coded.filter(({ language }) => language !== 'en');
    return foreign.length > 0 ? only(foreign) : found;
  }

  return memo((written) => {
    if (category !== 'funko' && FIGURES.test(written)) return only(byName.get(nameKey(written)) ?? []);
    const whole = dropTags(written, isAside).trim();
    const text = whole.replace(LABEL_PREFIX, '');
    const found = byText(written) ?? unwrapped(whole) ?? unwrapped(text);
    if (found) return found;
    const [prefix, code] = CODE_PREFIX.exec(text) ?? (text === whole ? null : LABEL_CODE.exec(text)) ?? [];
    if (!prefix || !code) return only(byCode.get(codeKey(text)) ?? []);
    const name = text.slice(prefix.length);
    if (!/ EN-$/i.test(prefix)) return afterCode(code, name) ?? only([]);
    // This is the code that is printed on an English card, so it holds however the name is worded.
    const english = byCode.get(codeKey(code))?.filter(({ language }) => language === 'en') ?? [];
    return english.length > 0 ? only(english) : (unwrapped(name) ?? only([]));
  }, 5_000);
}

const resolvers = oncePer(() => new Map<Category, (text: string) => ResolvedSets>());

/** Finds a marketplace's set name, or a set code, among a category's `sets`. */
export function resolveSet(category: Category, sets: readonly CatalogSet[], text: string): ResolvedSets {
  const known = resolvers(sets);
  let resolve = known.get(category);
  if (!resolve) known.set(category, (resolve = buildResolver(category, sets)));
  return resolve(text);
}

/** A comic's series often stands in for its set, and sports sheets keep the year in a column of its own. */
export function setTextOf({ name, set, year }: Listing, category: Listing['category']): string | undefined {
  const text =
    set ?? (category === 'comics' && (year || /\(\d{4}\)/.test(name)) ? name.replace(/\s#.*/, '') : undefined);
  const dated = year && (category === 'sports' || category === 'comics') && !/\d{4}/.test(text ?? '');
  return text && dated ? `${year} ${text}` : text;
}

/** The sets that a row names, by their name or else by their code. */
export function setsOf(row: Listing, category: Category, sets: () => readonly CatalogSet[]): ResolvedSets | undefined {
  return [setTextOf(row, category), row.setCode]
    .map((text) => (text ? resolveSet(category, sets(), text) : undefined))
    .find((found) => found && found.named.length + found.implied.length > 0);
}

/** Builds every category's index of sets, which the first ping or import would otherwise wait for. */
export function indexSets(catalog: CatalogLookups): void {
  for (const category of categories) resolveSet(category, catalog.sets(category), '');
}

/** Whether a number such as OP05-119 or LOB-EN001 names this set, rather than one that reprints the card. */
export function numberNamesSet(number: string | null, setCode: string | null): boolean {
  const prefix = /^([a-z\d]*[a-z][a-z\d]*)-[a-z]*\d/i.exec(number ?? '')?.[1];
  return !!prefix && !!setCode && [setCode, ...setCode.split('-')].some((code) => codeKey(code) === codeKey(prefix));
}
