import { foldText, type IncomingPing } from '@card-show/core';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { gradeLabel } from '../../lib/cardLabel';
import { selectMe } from '../session/slice';
import type { RootState } from '../types';

type Asked = Pick<IncomingPing, 'card' | 'variant' | 'grade'>;

const NO_WORDS: string[] = [];

/** Scripts that put no space between words. */
const UNSPACED = /[\u3040-\u9FFF\uAC00-\uD7AF]/;

/** "Misty's" also counts as "Misty", and "Spider-Man" as "Spiderman". */
function wordsOf({ card, variant, grade }: Asked): string[] {
  const text = [card.name, card.nameEn, card.set, variant, grade && gradeLabel(grade)].join(' ');
  const words = foldText(`${text} ${text.replace(/['’]s\b/g, '')}`).split(' ');
  return [...words, ...words.slice(1).map((word, at) => words[at] + word)];
}

/** Finds the first alert word that a ping names. One of several words needs them all, whole, in any order. */
export function wordFinder(alertWords: string[]): (ping: Asked) => string | undefined {
  if (alertWords.length === 0) return () => undefined;
  const wanted = alertWords.map((typed) => ({ typed, parts: foldText(typed).split(' ') }));
  return (ping) => {
    const words = wordsOf(ping);
    const isNamed = (part: string): boolean =>
      UNSPACED.test(part) ? words.some((word) => word.includes(part)) : words.includes(part);
    return wanted.find(({ parts }) => parts.every(isNamed))?.typed;
  };
}

export const selectAlertWords = (state: RootState): string[] => selectMe(state)?.alertWords ?? NO_WORDS;

/** The whole list is ranked again at each change, so a ping's result is remembered. */
export const selectWordFinder = createSelector([selectAlertWords], (words) => weakMapMemoize(wordFinder(words)));
