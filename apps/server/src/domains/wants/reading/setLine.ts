import { WANT_RULES } from '@card-show/core';

import type { Entry } from './entry';

const NUMBER = /^#?((?:[a-z]{1,5}-?)?\d{1,4}[a-z]?)(?:\/\d+)?$/i;
const RANGE = /^#?(\d{1,4})[-–](\d{1,4})$/;
const STARTS_WITH_YEAR = /^(?:19|20)\d\d\b/;
const WANT_WORDS = / \(?(?:wants?|needs?|needed|missing)(?: list)?\)?$/i;
const HAVE_WORDS = /\b(?:haves?|owned|for trade|dupes|duplicates)(?: list)?\)?$/i;
const NOTHING_WANTED = /^(?:(?:believed to be |set )?completed?|done|none)\W*$/i;

function expand(item: string): string[] {
  const [, from, to] = RANGE.exec(item)?.map(Number) ?? [];
  if (from === undefined || to === undefined || to < from) return [NUMBER.exec(item)?.[1] ?? item];
  return Array.from({ length: Math.min(to - from, WANT_RULES.maxCards) + 1 }, (_, step) => String(from + step));
}

/** The numbers of a text that holds nothing else, but for remarks in brackets. It stops once there are too many. */
export function numbersIn(text: string): string[] | undefined {
  const items = text
    .replace(/\([^()]*\)|\band\b|\.$/g, ' ')
    .split(/[\s,;&]+/)
    .filter(Boolean);
  if (items.length === 0 || !items.every((item) => NUMBER.test(item) || RANGE.test(item))) return undefined;
  const numbers: string[] = [];
  for (const item of items) if (numbers.push(...expand(item)) > WANT_RULES.maxCards) break;
  return numbers;
}

const entriesOfSet = (set: string, numbers: string[]): Entry[] =>
  numbers.map((number) => ({ text: `${set} #${number}`, set, number }));

/** A set builder's "1979 Topps: 5 16 116", or the same with players. Undefined for any other line. */
export function readSetLine(text: string): Entry[] | undefined {
  const colon = text.lastIndexOf(':');
  if (colon < 1) return undefined;
  const [set, rest] = [text.slice(0, colon).replace(WANT_WORDS, '').trim(), text.slice(colon + 1).trim()];
  if (HAVE_WORDS.test(set) || NOTHING_WANTED.test(rest)) return [];
  const numbers = numbersIn(rest);
  if (numbers) return entriesOfSet(set, numbers);
  if (!STARTS_WITH_YEAR.test(set) || set.includes(':') || !rest) return undefined;
  return rest
    .split(/[,;] ?/, WANT_RULES.maxCards + 1)
    .filter(Boolean)
    .map((words) => ({ text: `${set}: ${words}`, set, words }));
}
