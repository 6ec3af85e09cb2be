import type { IsoTime, SentPing } from '@card-show/core';

import type { Actor, Context } from '../../context/context';
import type { Db } from '../../db/database';
import { batched } from '../../lib/batched';
import { findPingsWithOffers } from './queries/answers';
import { findVendors } from './queries/people';
import { findSentPingIds } from './queries/pings';
import { asResponse, asSent } from './views';

/** Pings as their collectors see them, in no order. */
export async function readSentPings(db: Db, ids: string[], now: IsoTime): Promise<SentPing[]> {
  const found = await findPingsWithOffers(db, ids);
  const sent: SentPing[] = [];
  for (const showId of new Set(found.map(({ ping }) => ping.showId))) {
    const atShow = found.filter(({ ping }) => ping.showId === showId);
    // A show's pings are answered by the same vendors again and again, so each is read once.
    const vendorIds = new Set(atShow.flatMap(({ answers }) => answers.map(({ vendorId }) => vendorId)));
    const vendors = new Map((await findVendors(db, showId, [...vendorIds])).map((each) => [each.vendorId, each]));
    for (const { ping, answers } of atShow) {
      const responses = answers.flatMap((answer) => {
        const vendor = vendors.get(answer.vendorId);
        return vendor ? asResponse(ping.id, answer, vendor) : [];
      });
      sent.push(asSent(ping, responses, now));
    }
  }
  return sent;
}

/** After an outage every collector asks at once. */
const readTogether = batched({ maxSize: 500 }, async (ctx: Context, lists: string[][]) => {
  const found = new Map((await readSentPings(ctx.db, lists.flat(), ctx.now())).map((ping) => [ping.id, ping]));
  return lists.map((ids) => ids.flatMap((id) => found.get(id) ?? []));
});

/** A collector's own pings stay readable after they leave. */
export async function listSentPings(ctx: Context, actor: Actor, showId: string): Promise<SentPing[]> {
  const ids = (await findSentPingIds(ctx.db, { collectorId: actor.id, showId })).map(({ id }) => id);
  return ids.length === 0 ? [] : readTogether(ctx, ids);
}
