import { buylistRoutes, ON_MY_WAY_RULES, showMapRoutes } from '@card-show/core';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer, type TestServer } from '../../../testing';

let hall: TestServer;
beforeAll(async () => void (hall = await startTestServer()));
afterAll(() => hall.close());

async function setUp() {
  const show = await hall.show();
  const { id } = show;
  const [vendor, collector] = [await hall.vendor(show), await hall.collector(show, { name: 'Cleo' })];
  const card = await hall.card(collector, show);
  return {
    show,
    vendor,
    collector,
    card,
    fill: (slot: number, cardId = card.id, by = vendor) =>
      by.call(buylistRoutes.fill, { params: { id, slot }, body: { cardId } }),
    clear: (slot: number) => vendor.call(buylistRoutes.clear, { params: { id, slot } }),
    slots: async () => (await vendor.call(buylistRoutes.read, { params: { id } })).slots,
    bring: (by = collector, vendorId = vendor.id) =>
      by.call(buylistRoutes.bring, { params: { id }, body: { vendorId, cardId: card.id } }),
  };
}

test('a vendor has three slots, and collectors see only the filled ones', async () => {
  const { show, collector, card, fill, slots } = await setUp();
  const other = await hall.card(collector, show, 'pikachu');
  await fill(3);
  await fill(2, other.id);
  await expect(fill(2)).rejects.toMatchObject({ code: 'ALREADY_ON_BUYLIST' });
  await expect(fill(4)).rejects.toMatchObject({ code: 'INVALID_INPUT' });
  await expect(fill(1, 'nothing')).rejects.toMatchObject({ code: 'UNKNOWN_CARD' });
  await expect(fill(1, card.id, collector)).rejects.toMatchObject({ code: 'NOT_ATTENDING' });

  expect((await slots()).map((slot) => slot.card?.id)).toEqual([undefined, other.id, card.id]);
  const { vendors } = await collector.call(showMapRoutes.read, { params: { id: show.id } });
  expect(vendors[0]!.wanted.map(({ id }) => id)).toEqual([other.id, card.id]);
});

test('a wanted card keeps its edition and grade, however long the variant', async () => {
  const { show, vendor, collector, card, fill, bring } = await setUp();
  const copy = {
    variant: `1st Edition, ${'dark logo on back; '.repeat(5)}`.trim(),
    grade: { company: 'PSA', value: 9 },
  };
  await fill(1);
  await vendor.call(buylistRoutes.fill, { params: { id: show.id, slot: 1 }, body: { cardId: card.id, ...copy } });
  await bring();

  const { vendors } = await collector.call(showMapRoutes.read, { params: { id: show.id } });
  expect(vendors[0]!.wanted).toMatchObject([copy]);
  expect(await vendor.events('message:new')).toMatchObject([{ body: expect.stringMatching(/1st Edition.*PSA 9/) }]);
});

test('the vendor hears once that a collector is bringing a card', async () => {
  const { show, vendor, collector, card, fill, slots, bring } = await setUp();
  await fill(2);
  await Promise.all([bring(), bring(), bring()]);
  await fill(2);
  await bring();

  expect(await vendor.events('message:new')).toMatchObject([
    { kind: 'on-my-way', title: 'Cleo is on the way', body: expect.stringContaining('Charizard') },
  ]);
  expect((await slots()).map(({ bringing }) => bringing)).toEqual([0, 1, 0]);
  expect(await collector.call(buylistRoutes.bringing, { params: { id: show.id } })).toEqual({
    bringing: [{ vendorId: vendor.id, cardId: card.id }],
  });
});

test('a collector who is bringing a card is told when the vendor drops or replaces it', async () => {
  const { show, vendor, collector, fill, clear, slots, bring } = await setUp();
  const other = await hall.card(collector, show, 'pikachu');
  await fill(1);
  await bring();
  await fill(2, other.id);
  await clear(2);
  expect(await collector.events('message:new')).toEqual([]);

  await clear(1);
  await expect(bring()).rejects.toMatchObject({ code: 'NO_LONGER_WANTED' });
  await fill(1);
  expect((await slots())[0]!.bringing).toBe(0);
  await bring();
  await fill(1, other.id);

  const told = { title: 'Mint Corner no longer wants Charizard' };
  expect(await collector.events('message:new')).toMatchObject([told, told]);
  expect(await collector.call(buylistRoutes.bringing, { params: { id: show.id } })).toEqual({ bringing: [] });
  expect(await vendor.events('message:new')).toHaveLength(2);
});

test('nobody brings a card to themselves, from outside the show, or to a vendor who has left', async () => {
  const { show, vendor, collector, fill, bring } = await setUp();
  await fill(1);
  await expect(bring(vendor)).rejects.toMatchObject({ code: 'OWN_BUYLIST' });
  await expect(bring(await hall.person())).rejects.toMatchObject({ code: 'NOT_ATTENDING' });
  await bring();
  await vendor.send('show:leave', { showId: show.id });
  expect(await collector.events('message:new')).toMatchObject([{ title: 'Mint Corner has left the show' }]);
  await expect(bring()).rejects.toMatchObject({ message: 'That vendor has left the show' });
});

test('one person cannot notify the whole hall', async () => {
  const { show, vendor, collector, card, fill, bring } = await setUp();
  for (let n = 0; n < ON_MY_WAY_RULES.maxPerWindow; n += 1) {
    const another = await hall.vendor(show);
    await fill(1, card.id, another);
    await bring(collector, another.id);
  }
  await fill(1);
  await expect(bring()).rejects.toMatchObject({ code: 'RATE_LIMITED' });
  await hall.advance(ON_MY_WAY_RULES.windowMs);
  await bring();
  expect(await vendor.events('message:new')).toHaveLength(1);
});
