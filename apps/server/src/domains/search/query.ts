import { splitAskedGrade, type Category } from '@card-show/core';

import { readCardWords } from '../catalog';
import { readPhrase, type Term } from './terms';
import { CATEGORY_WORDS, DESCRIBING_WORDS, FILLER_WORDS } from './wording';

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
}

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

export function readQuery(text: string, category: Category): Query {
  const chunks = readChunks(text);
  const { words, chunkOf, joined } = readPhrase(chunks.map((chunk) => chunk.text));
  const naming = categoryWords(words, category);
  const tokens = words.map((word, at): Token => {
    const role = chunks[chunkOf[at] as number]?.role ?? 'any';
    if (role === 'setSize') return { text: word, role, unmet: 0 };
    if (naming.includes(at)) return { text: word, role, unmet: 0.97 };
    return { text: word, role, unmet: FILLER_WORDS.has(word) || DESCRIBING_WORDS.has(word) ? 0.55 : undefined };
  });
  return { tokens: tokens.some(isRequired) ? tokens : tokens.map(({ unmet, ...token }) => token), joined };
}

export const isRequired = ({ unmet }: Token): boolean => unmet === undefined;
