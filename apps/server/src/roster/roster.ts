import type { RosterRow, RouteReply, rosterRoutes } from '@card-show/core';
import { eq, sql } from 'drizzle-orm';

import { assignTablesByLabel } from '../floor/assign';
import type { Actor, Context } from '../lib/context';
import { requireOwnShow } from '../shows/shows';
import { vendorEntries } from './schema';

type Roster = RouteReply<typeof rosterRoutes.read>;

export async function readRoster({ db }: Context, actor: Actor, showId: string): Promise<Roster> {
  await requireOwnShow(db, actor, showId);
  const vendors = await db
    .select()
    .from(vendorEntries)
    .where(eq(vendorEntries.showId, showId))
    .orderBy(vendorEntries.businessName);
  return { vendors };
}

export async function listVendors(ctx: Context, actor: Actor, showId: string, rows: RosterRow[]): Promise<Roster> {
  await ctx.transact(async (work) => {
    await requireOwnShow(work.tx, actor, showId, 'lock');
    if (rows.length === 0) return;
    const names = new Map(rows.map(({ email, businessName }) => [email, businessName]));
    const entries = await work.tx
      .insert(vendorEntries)
      .values([...names].map(([email, businessName]) => ({ showId, email, businessName, status: 'listed' as const })))
      .onConflictDoUpdate({
        target: [vendorEntries.showId, vendorEntries.email],
        set: {
          businessName: sql`excluded.business_name`,
          status: sql`case when ${vendorEntries.status} = 'approved' then 'approved' else 'listed' end`,
        },
      })
      .returning();
    const entryIds = new Map(entries.map(({ email, id }) => [email, id]));
    const places = rows.flatMap(({ email, table: label }) => {
      const entryId = entryIds.get(email);
      return label && entryId ? [{ entryId, label }] : [];
    });
    await assignTablesByLabel(work, showId, places);
    work.events.stale({ user: actor.id }, 'roster');
  });
  return readRoster(ctx, actor, showId);
}
