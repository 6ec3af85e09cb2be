import { categories, type Category } from '@card-show/core';

import type { ColumnName } from '../catalog';
import { readText } from './terms';

/** One line of a glossary: what collectors say, and what the catalogue calls it. */
export interface GlossaryEntry {
  /** Absent for words of every category. */
  category?: Category;
  sayings: string[];
  /** Words in a row anywhere on a printing, or with `column` the whole of that field. */
  meanings: { text: string; column?: ColumnName }[];
  /** A printing with none of the meanings still fits. */
  optional?: boolean;
  /** In place of meanings: a search for one printing. */
  search?: string;
}

export interface Meaning {
  words: string[];
  column?: ColumnName;
  /** The saying is a part of it, as "lotus" is of Black Lotus. */
  isLongForm: boolean;
}

interface Definition {
  meanings: Meaning[];
  optional: boolean;
}

/** Words of a query that the glossary knows. */
export type Saying = Definition & { start: number; span: number };

const LONGEST_SAYING = 4;
/** From this length, the last word of a query may be the start of a printing's nickname. */
const SHORTEST_START = 6;

/** The same for "a-rod", "A Rod" and "arod". */
const keyOf = (text: string): string => readText(text).words.join('');
const wordKeys = (text: string): string[] => text.split(/\s+/).map((word) => keyOf(word).replace(/^1st$/, 'first'));

/** Where a word is among those typed, as one or as two: "spider man". */
function placesOf(word: string, typed: string[]): number[] {
  if (typed.includes(word)) return [typed.indexOf(word)];
  const at = typed.findIndex((first, place) => first + (typed[place + 1] ?? '') === word);
  return at < 0 ? [] : [at, at + 1];
}

/** The hobby's words in one category. */
export class Glossary {
  private readonly definitions = new Map<string, Definition>();
  private readonly printings: { words: string[]; search: string }[] = [];

  constructor(entries: GlossaryEntry[]) {
    for (const { sayings, meanings, optional = false, search } of entries) {
      const meant = meanings.map(({ text, column }) => ({ words: readText(text).words, column }));
      for (const saying of sayings) {
        if (search) this.printings.unshift({ words: wordKeys(saying), search });
        else this.define(readText(saying).words, meant, optional);
      }
    }
    this.printings.sort((a, b) => b.words.length - a.words.length);
  }

  private define(said: string[], meant: Omit<Meaning, 'isLongForm'>[], optional: boolean): void {
    const isLongForm = (words: string[]): boolean =>
      words.length > said.length && said.every((word) => words.includes(word));
    const known = this.definitions.get(said.join(''));
    this.definitions.set(said.join(''), {
      meanings: [...(known?.meanings ?? []), ...meant.map((one) => ({ ...one, isLongForm: isLongForm(one.words) }))],
      optional: optional || !!known?.optional,
    });
  }

  sayingsIn(words: string[]): Saying[] {
    const sayings: Saying[] = [];
    for (let start = 0; start < words.length; start++) {
      for (let span = 1; span <= LONGEST_SAYING && start + span <= words.length; span++) {
        const definition = this.definitions.get(words.slice(start, start + span).join(''));
        if (definition) sayings.push({ ...definition, start, span });
      }
    }
    return sayings;
  }

  /** The query with a printing's nickname, whose words may come in any order, replaced by the search for it. */
  spellOut(query: string, { stillTyping = false } = {}): string | undefined {
    // "chonkachu rainbow" has a whole nickname, and is not the start of "rainbowzard".
    const whole = stillTyping && this.spellOut(query);
    if (whole) return whole;
    const typed = wordKeys(query.trim());
    const last = typed.at(-1) ?? '';
    const isBegun = (word: string): boolean => stillTyping && last.length >= SHORTEST_START && word.startsWith(last);
    for (const { words, search } of this.printings) {
      const places = words.map((word) => (isBegun(word) ? [typed.length - 1] : placesOf(word, typed)));
      if (places.some(({ length }) => length === 0)) continue;
      const [said, meant] = [places.flat(), wordKeys(search)];
      const isExtra = (_: string, at: number): boolean => !said.includes(at) && !meant.includes(typed[at] as string);
      return [search, ...query.trim().split(/\s+/).filter(isExtra)].join(' ');
    }
    return undefined;
  }
}

export type Glossaries = (category: Category) => Glossary;

export function glossariesOf(entries: GlossaryEntry[]): Glossaries {
  const of = (wanted: Category) => new Glossary(entries.filter(({ category = wanted }) => category === wanted));
  const all = new Map(categories.map((category) => [category, of(category)]));
  return (category) => all.get(category) as Glossary;
}
