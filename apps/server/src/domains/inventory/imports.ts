import { addMs, IMPORT_RULES, type ImportPreview, type Inventory } from '@card-show/core';
import { and, desc, eq, inArray, ne } from 'drizzle-orm';

import { users } from '../auth/schema';
import { only } from '../../db/columns';
import type { Db } from '../../db/database';
import type { Actor, Context, Transaction } from '../../context/context';
import { oncePer } from '../../lib/oncePer';
import { Refusal } from '../../lib/refusal';
import type { PreparedImport } from './importing/prepare';
import { stageImport } from './importing/stage';
import { importThread } from './importing/thread';
import { inventoryImports } from './schema';
import { asInventory, retireImports } from './stock';

/** What one account can hold: files being read, previews to choose from, and rows that wait to be cleared away. */
const LIMITS = { reading: 4, previews: 4, spareRows: 10 * IMPORT_RULES.maxStockRows };

/** This guards one process's memory, so each process keeps its own count. */
const filesBeingRead = oncePer(() => new Map<string, number>());

/** One account's imports change one at a time. */
async function lockVendor(tx: Db, vendorId: string): Promise<void> {
  const { email } = only(
    await tx.select({ email: users.email }).from(users).where(eq(users.id, vendorId)).for('no key update'),
  );
  if (email === null) throw new Refusal('UNAUTHENTICATED');
}

async function holdingPlace<T>(ctx: Context, vendorId: string, transaction: () => Promise<T>): Promise<T> {
  const reading = filesBeingRead(ctx);
  const count = reading.get(vendorId) ?? 0;
  if (count >= LIMITS.reading) throw new Refusal('IMPORTS_BUSY');
  reading.set(vendorId, count + 1);
  return transaction().finally(() => {
    const left = (reading.get(vendorId) ?? 1) - 1;
    if (left > 0) reading.set(vendorId, left);
    else reading.delete(vendorId);
  });
}

async function openImport(
  { tx, now }: Transaction,
  vendorId: string,
  preview: PreparedImport['preview'],
): Promise<{ key: number; id: string }> {
  await lockVendor(tx, vendorId);
  const spare = await tx
    .select({ key: inventoryImports.key, status: inventoryImports.status, rowCount: inventoryImports.rowCount })
    .from(inventoryImports)
    .where(and(eq(inventoryImports.vendorId, vendorId), ne(inventoryImports.status, 'current')))
    .orderBy(desc(inventoryImports.key));
  if (spare.reduce((sum, { rowCount }) => sum + Math.max(rowCount, 100), 0) >= LIMITS.spareRows)
    throw new Refusal('IMPORTS_BUSY');

  const oldest = spare.filter(({ status }) => status === 'previewed').slice(LIMITS.previews - 1);
  if (oldest.length > 0)
    await retireImports(
      tx,
      inArray(
        inventoryImports.key,
        oldest.map(({ key }) => key),
      ),
    );

  const { format, rowCount, totalQty } = preview;
  return only(
    await tx
      .insert(inventoryImports)
      .values({ vendorId, status: 'previewed', format, rowCount, totalQty, recognised: 0, createdAt: now })
      .returning({ key: inventoryImports.key, id: inventoryImports.id }),
  );
}

/** Reads a file and stores its rows beside the current stock, in many short statements. */
export async function previewImport(ctx: Context, actor: Actor, bytes: Uint8Array): Promise<ImportPreview> {
  return holdingPlace(ctx, actor.id, async () => {
    const read = await importThread(ctx).api.prepare(bytes);
    if ('problem' in read) throw new Refusal('UNREADABLE_FILE', read.problem);
    const { key, id } = await ctx.transact((transaction) => openImport(transaction, actor.id, read.preview));
    return { id, ...read.preview, recognised: await stageImport(ctx, key, read.batches) };
  });
}

/** Confirming twice is harmless, so a phone that missed the reply can ask again. */
export async function confirmImport(ctx: Context, actor: Actor, id: string): Promise<Inventory> {
  return ctx.transact(async ({ tx, now, events }) => {
    await lockVendor(tx, actor.id);
    const isOwn = eq(inventoryImports.vendorId, actor.id);
    const [found] = await tx
      .select()
      .from(inventoryImports)
      .where(and(isOwn, eq(inventoryImports.id, id)))
      .for('no key update');
    if (found?.status === 'current') return asInventory(tx, found);
    if (found?.status !== 'previewed' || !found.staged || addMs(found.createdAt, IMPORT_RULES.previewMs) <= now) {
      throw new Refusal('NO_SUCH_IMPORT');
    }
    if (found.rowCount === 0) throw new Refusal('NOTHING_TO_IMPORT');

    await retireImports(tx, and(isOwn, eq(inventoryImports.status, 'current')));
    const confirmed = { status: 'current', confirmedAt: now } as const;
    await tx.update(inventoryImports).set(confirmed).where(eq(inventoryImports.key, found.key));
    events.stale({ user: actor.id }, 'inventory', 'pings');
    return asInventory(tx, { ...found, ...confirmed });
  });
}
