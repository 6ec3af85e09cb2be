import { splitAskedGrade, type Category } from '@card-show/core';

import { readCardWords } from '../catalog';
import type { Glossary, Meaning, Saying } from './glossary';
import { readPhrase, type Term } from './terms';
import { CATEGORY_WORDS, DESCRIBING_WORDS, FILLER_WORDS, NOT_CARDS, ROOKIE_WORDS } from './wording';

export interface Token {
  text: string;
  /** What its punctuation says: the two sides of 4/102, or #4. */
  role: 'number' | 'setSize' | 'any';
  /** Set where a printing that lacks it still fits: what it is then worth, out of 1. */
  unmet?: number;
  /** It is neither the start of a word nor a slip for one. */
  spelledOut?: boolean;
}

export interface Query {
  tokens: Token[];
  joined: Term[];
  sayings: Saying[];
  /** Nobody will pick from the results, so nothing is inferred: no initials, ends of words or traits. */
  literal: boolean;
}

/** What a word that only describes a copy is worth to a printing without it. */
const UNMET = 0.55;

/** "asm300" is two words. */
const partIssues = (text: string, glossary: Glossary): string =>
  text.replace(/(?<!\S)[a-z]{2,4}(?=\d+(?!\S))/gi, (title) =>
    glossary.sayingsIn([title.toLowerCase()]).length > 0 ? `${title} ` : title,
  );

function readChunks(search: string): { text: string; role: Token['role'] }[] {
  return readCardWords(splitAskedGrade(search).rest).flatMap(
    ({ text, shape, number = '', outOf }): ReturnType<typeof readChunks> => {
      if (!outOf) return [{ text, role: shape === 'marked' && /\d/.test(number) ? 'number' : 'any' }];
      return [
        { text: number, role: 'number' },
        { text: outOf, role: 'setSize' },
      ];
    },
  );
}

/** The positions of the words that only name the category: "pokemon" in "pokemon charizard". */
function categoryWords(words: string[], category: Category): number[] {
  for (const title of CATEGORY_WORDS[category]) {
    const parts = title.split(' ');
    const start = words.findIndex((_, at) => parts.every((part, offset) => words[at + offset] === part));
    if (start >= 0) return parts.map((_, offset) => start + offset);
  }
  return [];
}

export function readQuery(text: string, category: Category, glossary: Glossary, { literal = false } = {}): Query {
  const chunks = readChunks(category === 'comics' ? partIssues(text, glossary) : text);
  const { words, chunkOf, joined } = readPhrase(chunks.map((chunk) => chunk.text));
  const naming = categoryWords(words, category);
  // In "chari zard", the second word is only the rest of the first.
  const isSplitWord = ({ words: [word, ...more] }: Meaning): boolean =>
    more.length === 0 && joined.some((run) => run.text === word);
  const sayings = glossary.sayingsIn(words).filter(({ span, meanings }) => span > 1 || !meanings.some(isSplitWord));
  const isOptional = (word: string, at: number): boolean =>
    FILLER_WORDS.has(word) ||
    (DESCRIBING_WORDS.has(word) && !(ROOKIE_WORDS.has(word) && NOT_CARDS.includes(category))) ||
    (!literal && sayings.some(({ optional, start, span }) => optional && at >= start && at < start + span));
  const tokens = words.map((word, at): Token => {
    const role = chunks[chunkOf[at] as number]?.role ?? 'any';
    if (role === 'setSize') return { text: word, role, unmet: 0 };
    if (naming.includes(at)) return { text: word, role, unmet: 0.97 };
    return { text: word, role, unmet: isOptional(word, at) ? UNMET : undefined };
  });
  return {
    tokens: tokens.some(isRequired) ? tokens : tokens.map(({ unmet, ...token }) => token),
    joined,
    sayings,
    literal,
  };
}

export const isRequired = ({ unmet }: Token): boolean => unmet === undefined;
