import { nameKey } from '@card-show/core';

import { memo } from '../memo';
import { dropTags } from '../names';

export interface Player {
  /** First name first, without what sellers add. */
  name: string;
  /** What every spelling shares. It leaves out "Jr.", as sellers often do. */
  stem: string;
  /** Such as `jr`, or empty. */
  generation: string;
}

/** Price guides' notes: rookie card, short print, uncorrected error, all-star and the like. */
const NOTES =
  /(?:[\s,]+(?:RC|XRC|HOF|S?SP|UER|ERR|COR|VAR|AS|ASR|DK|RR|MVP|ROY|LL|TL|CL|TC|MGR?|DP|FS|RB|IA|HL|FRDP|PROS|ROO|SR|TBC|[Rr]c|(?:Rookie|rookie|ROOKIE)(?: (?:Card|card|CARD))?))+$/;
const GENERATION = /,?\s+(jr|sr|ii|iii|iv)\b\.?/gi;

/** "Griffey, Ken" is Ken Griffey, but "Wade Boggs, Matt Williams" are two players. */
const firstNameFirst = (person: string): string => person.trim().replace(/^([^,]+),\s*(\S+)$/, '$2 $1');

export function parsePlayer(written: string): Player {
  const text = dropTags(written, () => true)
    .replace(/\s#\s?\S+\s*$/, '')
    .trim();
  const [suffix = '', generation = ''] = [...text.matchAll(GENERATION)][0] ?? [];
  const people = text.replace(GENERATION, '').replace(NOTES, '').split(/[/;]/).map(firstNameFirst);
  return {
    name: people.length > 1 ? text : `${people[0]}${suffix.replace(',', '')}`,
    stem: people.map(nameKey).sort().join('') || nameKey(written),
    generation: generation.toLowerCase(),
  };
}

export const readPlayer = memo(parsePlayer);

const wordStem = memo((word) => nameKey(` ${word}`.replace(GENERATION, '')));

/** The `stem` of names that are written plainly, which is quick enough to try on every few words of a title. */
export function plainStem(names: string): string {
  if (names.includes('/')) return names.split('/').map(plainStem).sort().join('');
  return names.split(' ').map(wordStem).join('');
}

/** Only a card's number makes up for a "Jr." that one side leaves out. */
export const sameGeneration = (
  { generation: one }: Player,
  { generation: other }: Player,
  numbered: boolean,
): boolean => one === other || (numbered && !(one && other));
