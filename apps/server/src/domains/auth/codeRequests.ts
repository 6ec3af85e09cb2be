import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { addMs, MINUTE, refusals, SECOND, type CodeRequest, type CodeRequestStatus } from '@card-show/core';

import type { Context } from '../../context/context';
import { asRefusal, logFailure } from '../../lib/failure';
import { endRequest, findRequest, insertRequest } from './queries/codeRequests';

const REPLY_WITHIN_MS = 3 * SECOND;
/** The queue is in memory, so a request that has waited this long was probably lost with its process. */
const GIVE_UP_MS = 10 * MINUTE;

/** Replies with the email's outcome if that comes soon, and otherwise with an id by which any process can tell it. */
export async function followRequest(ctx: Context, sent: Promise<void>): Promise<CodeRequest> {
  if (await Promise.race([sent.then(() => true), sleep(REPLY_WITHIN_MS, false, { ref: false })])) return {};
  const id = randomUUID();
  await insertRequest(ctx.db, { id, expiresAt: addMs(ctx.now(), GIVE_UP_MS) });
  void sent
    .then(
      () => endRequest(ctx.db, id, { status: 'sent' }),
      (error: unknown) =>
        endRequest(ctx.db, id, { status: 'failed', reason: asRefusal(ctx.log, error, 'sign-in email').message }),
    )
    .catch((error: unknown) => logFailure(ctx.log, error, 'sign-in email'));
  return { waitingId: id };
}

export async function readCodeRequest(ctx: Context, id: string): Promise<CodeRequestStatus> {
  const [found] = await findRequest(ctx.db, id);
  return found ?? { status: 'failed', reason: refusals.MAIL_BUSY[1] };
}
