import { toOneLine, WANT_RULES } from '@card-show/core';

import { readCardLine } from './cardLine';
import type { Entry, ListEntries } from './entry';
import { numbersIn, readSetLine } from './setLine';

/** No card takes more to name, and patterns are not run on more. */
export const MAX_LINE_LENGTH = 400;

const SECTIONS =
  '(?:main|side|extra|maybe) ?(?:deck|board)?|deck(?: ?list)?|commanders?|companion|considering|about|' +
  '(?:creature|instant|enchantment|artifact|planeswalker|land|token|monster|spell|trap|trainer|supporter|item|stadium|' +
  'leader|character|event|stage|action|song|location|other)s?(?: cards)?|sorcer(?:y|ies)|pok[eé]mon|energy|' +
  'total(?: cards)?|cards?|(?:card )?name|(?:my )?(?:want|wish|need)(?:s|ed| ?list)?|magic|mtg|lorcana|one piece|yu-?gi-?oh!?|sports';
const HEADING = new RegExp(`^\\W*(?:${SECTIONS})\\W*(?:\\d+(?: cards)?\\W*)?$`, 'i');
const HAVE_HEADING = /^\W*(?:my )?(?:haves?|have list|for trade|for sale)\W*$/i;
const WANT_HEADING = /want|wish|need/i;
const COMMENT = /^(?:\/\/|#(?!\S*\d)|[^\p{L}\p{N}]+$|sep=.$)/u;

/** A spreadsheet puts quotes around a line with a comma, and separators after a short one. */
function tidy(line: string): string {
  const text = toOneLine(line.replace(/^([^\t]+)\t(?=\d{1,2}$)/, '$1,'))
    .replace(/[！-～]/g, (wide) => wide.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .replace(/^[ ,;]+|(?<![ ,;])[ ,;]+$/g, '');
  return /^"(?:[^"]|"")*"$/.test(text) ? text.slice(1, -1).replaceAll('""', '"').trim() : text;
}

/** Reads a list line by line. It stops once it has more cards than a want list holds. */
export function readLines(text: string): ListEntries {
  const lines = text.split('\n').map(tidy).filter(Boolean);
  const list: ListEntries = { entries: [], skipped: [] };
  let isHaveSection = false;
  /** The set that a line of nothing but numbers belongs to. */
  let setAbove = '';

  function entriesOf(line: string, at: number): Entry[] {
    if (HAVE_HEADING.test(line)) isHaveSection = true;
    const isHeading = line.length < MAX_LINE_LENGTH && HEADING.test(line);
    if (isHeading && WANT_HEADING.test(line)) isHaveSection = false;
    const isDeckName = lines[at - 1] === 'About' && line.startsWith('Name ');
    if (isHaveSection || isHeading || isDeckName || COMMENT.test(line)) return [];

    if (isOnlyNumbers(line)) return readSetLine(`${setAbove}: ${line}`) ?? [{ text: line }];
    const isCounted = /^\d{1,3}x? /.test(line);
    const ofSet = isCounted ? undefined : readSetLine(line);
    const headsNumbers = !ofSet && !isCounted && isOnlyNumbers(lines[at + 1] ?? '', 2);
    setAbove = ofSet || headsNumbers || line.endsWith(':') ? line.replace(/:[^:]*$/, '') : '';
    if (ofSet || setAbove) return ofSet ?? [];
    return [line.length > MAX_LINE_LENGTH ? { text: line } : readCardLine(line)].filter(({ qty }: Entry) => qty !== 0);
  }

  for (const [at, line] of lines.entries()) {
    const entries = entriesOf(line, at);
    if (entries.length === 0) list.skipped.push(line);
    if (list.entries.push(...entries) > WANT_RULES.maxCards) break;
  }
  return list;
}

const isOnlyNumbers = (line: string, fewest = 1): boolean =>
  !/[a-z]{2}|[a-z]-/i.test(line) && (numbersIn(line)?.length ?? 0) >= fewest;
