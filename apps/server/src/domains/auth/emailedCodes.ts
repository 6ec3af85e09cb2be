import { createHash, createHmac, randomInt, randomUUID } from 'node:crypto';

import { addMs, DAY, MINUTE } from '@card-show/core';

import type { Job, SignInCodes } from '../../context/context';
import { spendAttempt } from '../../db/throttle';
import { Refusal } from '../../lib/refusal';
import { countTry, deleteCodesOf, deleteExpiredCodes, insertCode } from './queries/codes';

export const CODE_RULES = {
  lifetimeMs: 10 * MINUTE,
  tries: 5,
  requests: [
    { limit: 5, windowMs: 10 * MINUTE },
    { limit: 20, windowMs: DAY },
  ],
} as const;

export type SendMail = (mail: { to: string; subject: string; text: string }) => Promise<unknown>;

const hashOf = (id: string, code: string): string => createHmac('sha256', id).update(code).digest('base64url');

/** Real mode's codes. Nothing here looks at accounts, so no reply can tell who has one. */
export function emailedCodes(sendMail: SendMail): SignInCodes {
  return {
    async issue(ctx, email) {
      const key = createHash('sha256').update(email).digest('base64url');
      for (const allowance of CODE_RULES.requests) {
        if (await spendAttempt(ctx, `code:${allowance.windowMs}:${key}`, allowance)) continue;
        throw new Refusal('RATE_LIMITED', 'Too many codes were sent to that address. Use the latest one, or try later');
      }
      const id = randomUUID();
      // From 1, since 000000 is local mode's code.
      const code = String(randomInt(1, 1_000_000)).padStart(6, '0');
      const expiresAt = addMs(ctx.now(), CODE_RULES.lifetimeMs);
      await insertCode(ctx.db, { id, email, hash: hashOf(id, code), expiresAt });

      const text = `Your Card Show Trading sign-in code is ${code}.\n\nIt works once, for ten minutes. If you did not ask for it, ignore this email.\n`;
      await sendMail({ to: email, subject: `${code} is your sign-in code`, text }).catch(
        (error: Record<string, unknown>) => {
          // The mail server's own words may quote the address.
          ctx.log.error(
            { kind: error.code, status: error.responseCode },
            'the mail server did not take a sign-in email',
          );
          throw new Refusal('MAIL_FAILED');
        },
      );
    },

    // Mail can be slow, so an earlier code still works after another is asked for. A try counts against all of them.
    async redeem(ctx, email, code) {
      const live = await countTry(ctx.db, { email, now: ctx.now(), maxTries: CODE_RULES.tries });
      const right = live.find(({ id, hash }) => hash === hashOf(id, code));
      if (!right) return false;
      const used = await deleteCodesOf(ctx.db, email);
      return used.some(({ id }) => id === right.id);
    },
  };
}

export const forgetOldCodes: Job = {
  name: 'forget old sign-in codes',
  everyMs: MINUTE,
  run: (ctx) => deleteExpiredCodes(ctx.db, ctx.now()),
};
