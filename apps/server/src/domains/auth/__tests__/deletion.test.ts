import {
  accountRoutes,
  buylistRoutes,
  catalogRoutes,
  contentRoutes,
  DAY,
  dealRoutes,
  inventoryRoutes,
  messageRoutes,
  MINUTE,
  raffleRoutes,
  showRoutes,
  toIso,
} from '@card-show/core';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer, type Person, type TestServer, type TestShow } from '../../../testing';
import { DELETED_NAME } from '../users';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Looks through every table, so that one added later is covered too. */
async function tablesMentioning(word: string) {
  const { db } = server.ctx;
  const { rows } = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  const found = [];
  for (const { name } of rows) {
    const hits = await db.execute(sql`select from ${sql.identifier(name)} t where t::text ilike ${`%${word}%`}`);
    if (hits.rows.length > 0) found.push(name);
  }
  return found;
}

async function ratedDeal(show: TestShow, collector: Person, vendor: Person, note?: string) {
  const card = await server.card(collector, show);
  const { id } = await collector.ping(show.id, card.id, { note });
  await vendor.send('ping:answer', { pingId: id, answer: 'have', price: 40 });
  await collector.send('ping:accept', { pingId: id, vendorId: vendor.id });
  for (const rater of [collector, vendor])
    await rater.call(dealRoutes.rate, { params: { id, vendorId: vendor.id }, body: { stars: 5 } });
  return card;
}

test('nothing that names a deleted person is left, and their partners keep their deals and XP', async () => {
  const [show, other] = [await server.show(), await server.show()];
  const params = { id: show.id };
  const person = await server.person({ email: 'zebulon@example.com', name: 'Zebulon' });
  await person.send('show:join', { code: other.code, role: 'vendor', businessName: 'Zebulon Too' }).catch(() => {});
  await server.vendor(show, { person, businessName: 'Zebulon Cards', table: 'A1' });
  await server.collector(show, { person });
  const [buyer, seller] = [await server.collector(show), await server.vendor(show)];

  await ratedDeal(show, buyer, person);
  const card = await ratedDeal(show, person, seller, 'Ask for Zebulon');
  await seller.call(buylistRoutes.fill, { params: { ...params, slot: 1 }, body: { cardId: card.id } });
  await person.call(buylistRoutes.bring, { params, body: { vendorId: seller.id, cardId: card.id } });
  await person.call(catalogRoutes.describe, { body: { showId: show.id, category: 'comics', name: 'Zebulon Man' } });
  const stock = await person.call(inventoryRoutes.upload, { file: 'name,set,number,qty\nZebulon Proxy,Own,1,1\n' });
  await person.call(inventoryRoutes.confirm, { params: { id: stock.id } });
  await person.call(contentRoutes.requestAccess, { body: { note: 'I am Zebulon' } });
  const dates = { startsAt: toIso(server.now()), endsAt: toIso(server.now() + DAY), timeZone: 'UTC' };
  await person.call(contentRoutes.submitShow, {
    body: { ...dates, name: 'Zebulon Fest', venue: 'Hall', contact: person.email },
  });
  await show.organizer.call(messageRoutes.send, {
    params,
    body: { audience: 'user', toId: person.id, body: 'Hello Zebulon' },
  });
  const raffle = await show.organizer.call(raffleRoutes.create, { params, body: { prize: 'A playmat' } });
  await show.organizer.call(raffleRoutes.open, { params: raffle });
  await person.send('raffle:enter', { raffleId: raffle.id });
  await show.organizer.call(raffleRoutes.draw, { params: raffle });

  const standing = () =>
    Promise.all(
      (
        [
          [buyer, 'collector'],
          [seller, 'vendor'],
        ] as const
      ).map(async ([partner, role]) => ({
        xp: (await partner.call(accountRoutes.me)).xp,
        deals: (await partner.call(dealRoutes.list, { query: { role, list: 'all' } })).items.length,
      })),
    );
  const before = await standing();
  expect(before).toEqual([
    { xp: 15, deals: 1 },
    { xp: 40, deals: 1 },
  ]);
  expect(await tablesMentioning('zebulon')).toEqual(
    expect.arrayContaining(['stock_items', 'messages', 'pings', 'submissions', 'users', 'vendor_entries']),
  );

  await person.call(accountRoutes.deleteAccount);
  await server.advance(MINUTE);

  expect(await tablesMentioning('zebulon')).toEqual([]);
  expect(await standing()).toEqual(before);
  expect((await buyer.call(raffleRoutes.list, { params })).raffles).toMatchObject([{ winnerName: DELETED_NAME }]);
});

test('every session ends, and the email starts afresh', async () => {
  const show = await server.show();
  const vendor = await server.vendor(show);
  const phone = await server.collector(show);
  const tablet = await server.person({ email: phone.email });
  const ping = await phone.ping(show.id, (await server.card(phone, show)).id);

  await phone.call(accountRoutes.deleteAccount);

  await expect.poll(() => [phone.socket?.connected, tablet.socket?.connected]).toEqual([false, false]);
  await expect(tablet.call(accountRoutes.me)).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
  expect(await vendor.events('ping:closed')).toEqual([{ pingId: ping.id }]);
  const reborn = await server.person({ email: phone.email, name: null });
  expect(reborn.id).not.toBe(phone.id);
  expect(await reborn.call(accountRoutes.me)).toMatchObject({ xp: 0, needsName: true, attendance: null });
});

test("an organizer's shows end with their account", async () => {
  const show = await server.show();
  const collector = await server.collector(show);
  await show.organizer.call(accountRoutes.deleteAccount);

  expect(await collector.events('show:ended')).toEqual([{ showId: show.id }]);
  expect(await collector.call(accountRoutes.me)).toMatchObject({ attendance: null, xp: 10 });
  expect((await collector.call(showRoutes.list)).shows).toEqual([]);
});
