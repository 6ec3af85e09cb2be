// A ping's fan-out comes first. Work that can wait shares this thread with it, and the embedded database's one connection.
import { setTimeout as sleep } from 'node:timers/promises';

import type { Context } from '../../context/context';
import { oncePer } from '../../lib/oncePer';

const LONGEST_WAIT_MS = 200;

const sendsUnderWay = oncePer<Context, Set<Promise<unknown>>>(() => new Set());

export function withRightOfWay<Result>(ctx: Context, sending: Promise<Result>): Promise<Result> {
  sendsUnderWay(ctx).add(sending);
  return sending.finally(() => sendsUnderWay(ctx).delete(sending));
}

/** Waits until the pings that are being sent just now have been written to every vendor, but not for long. */
export async function giveWayToPings(ctx: Context): Promise<void> {
  const delivered = Promise.allSettled(sendsUnderWay(ctx)).then(() => ctx.broadcastWritten());
  await Promise.race([delivered, sleep(LONGEST_WAIT_MS, undefined, { ref: false })]);
}
