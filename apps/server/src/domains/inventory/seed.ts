import { randomUUID } from 'node:crypto';

import { MAIN_LIST } from '@card-show/core';

import type { Context } from '../../context/context';
import { planImport } from './importing/plan';
import { identifyRows } from './importing/prepare';
import { recogniser } from './recognition/recogniser';
import { stageList } from './importing/stage';
import { identifiedWith } from './items';
import type { FileRow } from './listing';
import { copyItems } from './queries/items';
import { insertLists, retireListsOf } from './queries/lists';

/**
 * Gives each of these vendors the same stock, with no file and no preview, for benchmarks and tests.
 * It holds the database for long stretches, so it is not for a show in progress.
 */
export async function stockVendors(ctx: Context, vendorIds: string[], rows: readonly FileRow[]): Promise<void> {
  if (vendorIds.length === 0) return;
  const items = identifyRows(rows, recogniser(ctx.catalog.data));
  await ctx.transact(async (transaction) => {
    const { tx, now } = transaction;
    await retireListsOf(tx, vendorIds);
    const list = {
      name: MAIN_LIST,
      status: 'current',
      itemCount: items.length,
      identifiedWith: identifiedWith(ctx.catalog),
      createdAt: now,
    } as const;
    const [first, ...others] = await insertLists(
      tx,
      vendorIds.map((vendorId) => ({ ...list, vendorId, importId: randomUUID() })),
    );
    for (const plan of first ? planImport(items, [first], [], false).lists : []) {
      await stageList(tx, plan);
      for (const other of others) await copyItems(tx, plan.key, other);
    }
    transaction.events.changed('inventory', vendorIds);
  });
}
