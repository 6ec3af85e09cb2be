import { and, eq } from 'drizzle-orm';

import { isAnyOf } from '../../db/columns';
import type { Context } from '../../context/context';
import { inBatches } from '../../lib/lists';
import { stageRows } from './importing/stage';
import type { StockItem } from './listing';
import { buildRows } from './rows';
import { inventoryImports } from './schema';
import { retireImports } from './stock';

const VENDORS_AT_ONCE = 50;

/**
 * Gives each of these vendors the same stock, with no file and no preview, for benchmarks and the demo.
 * It holds the database for long stretches, so it is not for a show in progress.
 */
export async function stockVendors(ctx: Context, vendorIds: string[], items: readonly StockItem[]): Promise<void> {
  const batch = JSON.stringify(buildRows(items));
  const totalQty = items.reduce((sum, { qty }) => sum + qty, 0);
  for (const vendors of inBatches(vendorIds, VENDORS_AT_ONCE)) {
    await ctx.transact(async ({ tx, now, events }) => {
      await retireImports(tx, and(isAnyOf(inventoryImports.vendorId, vendors), eq(inventoryImports.status, 'current')));
      const counts = { format: 'Generated', rowCount: items.length, totalQty, recognised: items.length };
      const state = { status: 'current', staged: true, createdAt: now, confirmedAt: now } as const;
      const imports = await tx
        .insert(inventoryImports)
        .values(vendors.map((vendorId) => ({ vendorId, ...counts, ...state })))
        .returning({ key: inventoryImports.key });
      await stageRows(
        tx,
        imports.map(({ key }) => key),
        batch,
      );
      events.stale({ users: vendors }, 'inventory', 'pings');
    });
  }
}
