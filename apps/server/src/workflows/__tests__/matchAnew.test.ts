import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buylistRoutes, inventoryRoutes, nameKey, wantRoutes } from '@card-show/core';
import { expect, onTestFinished, test } from 'vitest';

import { jsonLines } from '../../domains/catalog/__tests__/packFolder';
import { matchVendor } from '../../domains/inventory';
import { confirm, itemsOf, upload } from '../../domains/inventory/__tests__/calls';
import { findCard } from '../../domains/search';
import { startTestServer } from '../../testing';

const STOCK = `name,set,number,variant,qty
Booster Box,Tomorrow,,,1
Al Poe,2031 Panini Onyx Football,1,Gold,1
Kitchen Token,Home,1,,1
Big Lizard,Old,,,1`;

test('new packs apply to stock, picks, wants and buylists, and former ids go on working', async () => {
  const catalogDir = mkdtempSync(join(tmpdir(), 'card-show-anew-'));
  const writePack = (category: string, ...cards) =>
    writeFileSync(join(catalogDir, `${category}.jsonl`), jsonLines(...cards));
  writePack('pokemon', { name: 'Charizard', set: 'Base Set', number: '4' });
  const hall = await startTestServer({ catalogDir });
  onTestFinished(async () => {
    await hall.close();
    rmSync(catalogDir, { recursive: true });
  });
  const idOf = (name: string) => hall.ctx.catalog.printings(nameKey(name))[0].id;

  const show = await hall.show();
  const params = { id: show.id };
  const [vendor, collector] = [await hall.vendor(show), await hall.collector(show)];
  const preview = await upload(vendor, STOCK);
  const { id } = preview.unrecognised.find(({ name }) => name === 'Big Lizard');
  await vendor.call(inventoryRoutes.pickCard, { params: { id }, body: { cardId: idOf('Charizard') } });
  await confirm(vendor, preview.id);
  const formerIds = [
    (await hall.card(collector, show, 'tomorrow booster box')).id,
    (await hall.card(collector, show, 'al poe onyx', 'sports')).id,
    (await hall.card(collector, show, 'kitchen token')).id,
    idOf('Charizard'),
  ];
  await collector.call(wantRoutes.add, {
    body: { wants: formerIds.map((cardId) => ({ cardId, qty: 2, maxPrice: 9 })) },
  });
  await vendor.call(buylistRoutes.fill, { params: { ...params, slot: 1 }, body: { cardId: formerIds[1] } });
  await collector.call(buylistRoutes.bring, { params, body: { vendorId: vendor.id, cardId: formerIds[1] } });

  writePack(
    'pokemon',
    { name: 'Charizard', set: 'Base Set', setCode: 'BS', number: '004' },
    { name: 'Tomorrow Booster Box', set: 'Tomorrow', rarity: 'Sealed' },
  );
  writePack('sports', {
    name: 'Al Poe',
    set: '2031 Panini Onyx Football',
    number: '1',
    variants: ['Base', 'Gold /10'],
  });
  await hall.restart();

  const [box, poe, charizard] = ['Tomorrow Booster Box', 'Al Poe', 'Charizard'].map(idOf);
  expect((await collector.call(wantRoutes.list)).wants).toMatchObject([
    { cardId: box, qty: 2, maxPrice: 9 },
    { cardId: poe, variant: 'Gold /10' },
    { cardId: formerIds[2] },
    { cardId: charizard, variant: null },
  ]);
  const { slots } = await vendor.call(buylistRoutes.read, { params });
  expect(slots[0]).toMatchObject({ card: { id: poe, variant: 'Gold /10' }, bringing: 1 });
  expect((await itemsOf(vendor)).flatMap(({ cardId }) => cardId ?? []).sort()).toEqual([box, poe, charizard].sort());
  expect((await upload(vendor, STOCK)).recognised).toBe(3);
  for (const cardId of formerIds) {
    const card = await findCard(hall.ctx, { userId: collector.id, showId: show.id, cardId });
    expect(await matchVendor(hall.ctx, vendor.id, [{ card }])).toMatchObject([{ qty: 1 }]);
  }
});
