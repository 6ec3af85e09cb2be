import { numberKey } from '@card-show/core';

import type { Listing } from '../listing';
import { readName } from './names';

type Numbered = Pick<Listing, 'name' | 'number'>;

const writtenNumber = ({ name, number }: Numbered): string => number ?? readName(name).number ?? '';

export const numberOf = (row: Numbered): string => numberKey(writtenNumber(row));

/** The 102 of 4/102. */
export const setSizeOf = (row: Numbered): number | undefined =>
  Number(/^[#\s]*\d+\s*\/\s*(\d+)$/.exec(writtenNumber(row))?.[1]) || undefined;

/** Whether the number begins with a set's code, as OP05-119 and LOB-EN001 do. */
export const hasCodedNumber = (row: Numbered): boolean => /^\d?[a-z][a-z\d]*-[a-z]*\d/i.test(writtenNumber(row));

/** Whether one number key is another without its prefix: 214 for SWSH214, or 109 for OP07-109. */
export const endsNumber = (short: string, whole: string): boolean =>
  whole.endsWith(short) && /[a-z].*(?<!\d)$/.test(whole.slice(0, -short.length));
