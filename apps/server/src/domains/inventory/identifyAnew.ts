import { SECOND } from '@card-show/core';

import type { Context, Job, Transaction } from '../../context/context';
import { orRefusal } from '../../lib/refusal';
import { lockPeople } from '../auth';
import { distinctCards } from './importing/prepare';
import { importThread } from './importing/thread';
import { identifiedWith } from './items';
import type { UnlistedCard } from './listing';
import { requireList } from './lists';
import { itemPages, updateIdentities } from './queries/items';
import { findOutdatedLists, nextRev, updateList } from './queries/lists';
import { deleteUnlisted, insertUnlisted } from './queries/unlisted';
import type { StoredCard, Successor } from './recognition/storedCards';
import type { ListRow } from './schema';

/** Starting and stopping the server wait for a run. */
const RUN_MS = 5 * SECOND;

/** Stops with a refusal if the list is replaced meanwhile. */
async function identifyList(ctx: Context, { key, vendorId }: ListRow): Promise<void> {
  const change = (work: (transaction: Transaction) => Promise<void>): Promise<void> =>
    ctx.transact(async (transaction) => {
      await lockPeople(transaction.tx, vendorId);
      await requireList(transaction.tx, vendorId, (list) => list.key === key);
      await work(transaction);
    });

  const unlisted: UnlistedCard[] = [];
  for await (const page of itemPages(ctx.db, key)) {
    const found = await importThread(ctx).api.identifyAnew(page);
    unlisted.push(...found.unlisted);
    if (found.changed.length > 0)
      await change(async ({ tx }) => updateIdentities(tx, key, await nextRev(tx, key), found.changed));
  }
  await change(async (transaction) => {
    await deleteUnlisted(transaction.tx, key);
    await insertUnlisted(transaction.tx, key, distinctCards(unlisted));
    await updateList(transaction.tx, key, { identifiedWith: identifiedWith(ctx.catalog) });
    transaction.events.changed('inventory', vendorId);
  });
}

/** Items keep their file's words, so new packs or rules apply to stock that is already stored. */
export const identifyStockAnew: Job = {
  name: 'identify stock anew',
  everyMs: 10 * SECOND,
  async run(ctx) {
    const deadline = performance.now() + RUN_MS;
    for (const { list, isAtShow } of await findOutdatedLists(ctx.db, identifiedWith(ctx.catalog))) {
      // Stock that release 0.1.0 stored matches no printing until it is identified, so at a show it cannot wait.
      const isUrgent = isAtShow && !list.identifiedWith;
      if (!isUrgent && performance.now() > deadline) return;
      await orRefusal(() => identifyList(ctx, list));
    }
  },
};

/** The printings that these cards have become, by the cards' own ids. */
export const findSuccessors = (ctx: Context, cards: StoredCard[]): Promise<Map<string, Successor>> =>
  importThread(ctx).api.findSuccessors(cards);
