import { randomInt } from 'node:crypto';

import { isListed, MINUTE, SHOW_CODE_LENGTH } from '@card-show/core';

import type { Context } from '../../context/context';
import type { Db } from '../../db/database';
import { findSpentKeys, spendAttempt } from '../../db/throttle';
import { batched } from '../../lib/batched';
import type { ShowWithPlan } from './describe';
import { findShowsWithCodes, insertShowWithCode } from './queries/shows';
import type { NewShow, ShowRow } from './schema';

export const WRONG_CODES = { limit: 20, windowMs: 10 * MINUTE };

/** Without 0 O, 1 I L, 2 Z, 5 S, 8 B and U V, which look alike on a poster. */
const CODE_LETTERS = 'ACDEFGHJKMNPQRTWXY34679';

const randomCode = (): string =>
  Array.from({ length: SHOW_CODE_LENGTH }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]).join('');

/** Stores a show under a code that no other has. */
export const insertShow = async (db: Db, values: NewShow): Promise<ShowRow> =>
  (await insertShowWithCode(db, values, randomCode())) ?? insertShow(db, values);

interface CodeTry {
  userId: string;
  code: string;
}

const keyOf = ({ userId }: CodeTry): string => `show-code:${userId}`;

/**
 * The live or upcoming show with a code, and whether the person is within their allowance of wrong codes.
 * A right one is judged once the wrong ones before it and beside it have been counted,
 * so that a burst of guesses learns no more than a slow series.
 */
export const tryShowCode = batched<Context, CodeTry, { found?: ShowWithPlan; allowed: boolean }>(
  { maxSize: 200 },
  async (ctx, tries) => {
    const codes = tries.map(({ code }) => code);
    const rows = await findShowsWithCodes(ctx.db, codes);
    const listed = new Map(rows.filter(({ show }) => isListed(show, ctx.now())).map((row) => [row.show.code, row]));
    const counted = await Promise.all(
      tries.map((tried) => (listed.has(tried.code) ? undefined : spendAttempt(ctx, keyOf(tried), WRONG_CODES))),
    );
    const spent = await findSpentKeys(ctx, tries.map(keyOf), WRONG_CODES);
    return tries.map((tried, at) => ({
      found: listed.get(tried.code),
      allowed: counted[at] ?? !spent.includes(keyOf(tried)),
    }));
  },
);
