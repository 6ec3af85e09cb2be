import { randomUUID } from 'node:crypto';

import * as core from '@card-show/core';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';

import { startTestServer, type Person, type TestServer } from '../../../testing';
import { giveStock } from '../../../testing/stock';
import { MINT, PLAYED, Table, type Asker } from '../../pings/__tests__/table';

const { accountRoutes, attendeeRoutes, dealRoutes, inventoryRoutes, pingRoutes, rosterRoutes, staffRoutes } = core;

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterEach(() => server.disconnectAll());
afterAll(() => server.close());

const outcome = (call: Promise<unknown>) =>
  call.then(
    () => 'ok',
    (error) => error.code ?? error,
  );
const me = (person: Person) => person.call(accountRoutes.me);
const itemsOf = async (person: Person) => (await person.call(inventoryRoutes.items, { query: {} })).items;
const invite = async ({ vendor, show: { id } }: Table) =>
  (await vendor.call(staffRoutes.invite, { params: { id } })).token;
const accept = (person: Person, token: string) => outcome(person.call(staffRoutes.accept, { body: { token } }));
const enter = (person: Person, { show }: Table) =>
  outcome(person.send('show:join', { code: show.code, role: 'vendor' }));
const remove = (by: Person, { show: { id } }: Table, { id: userId }: Person) =>
  by.call(staffRoutes.remove, { params: { id, userId } });
const have = (person: Person, { pingId }: Asker, terms?: object) =>
  person.send('ping:answer', { pingId, answer: 'have', ...terms });
const sell = (person: Person, { pingId: id }: Asker) =>
  person.call(dealRoutes.setSold, { params: { id }, body: { sold: true } });
const rate = (person: Person, { pingId: id, table }: Asker) =>
  person.call(dealRoutes.rate, { params: { id, vendorId: table.vendor.id }, body: { stars: 5 } });
const walkUp = (person: Person, id: string, more?: object) =>
  person.call(inventoryRoutes.sell, { params: { id }, body: { id: randomUUID(), ...more } });
const roster = async ({ show }: Table) =>
  (await show.organizer.call(rosterRoutes.read, { params: { id: show.id } })).vendors;

/** The table has two mint copies. Tess has a played one of her own. */
async function staffedTable() {
  const table = await Table.open(server, [{ ...MINT, qty: 2 }]);
  const tess = await server.person({ name: 'Tess' });
  await giveStock(server.ctx, tess, table.card, PLAYED);
  const ownStock = await itemsOf(tess);
  await server.staff(table.show, table.vendor, { person: tess });
  return { table, tess, ownStock, vendor: table.vendor, params: { id: table.show.id } };
}
type Staffed = Awaited<ReturnType<typeof staffedTable>>;

describe('an invitation', () => {
  test('admits one of two people who open it at once, and its winner may open it again', async () => {
    const table = await Table.open(server, []);
    const [token, people] = [await invite(table), [await server.person(), await server.person()]];
    const outcomes = await Promise.all(people.map((person) => accept(person, token)));
    expect(outcomes.toSorted()).toEqual(['DEAD_INVITE', 'ok']);
    expect(await Promise.all(people.map((person) => accept(person, token)))).toEqual(outcomes);
    expect(await enter(people[outcomes.indexOf('ok')]!, table)).toBe('ok');
    expect(await enter(people[outcomes.indexOf('DEAD_INVITE')]!, table)).toBe('APPROVAL_PENDING');
  });

  test('is not spent by its own vendor, and expires', async () => {
    const table = await Table.open(server, [], await server.show({ endsAt: core.toIso(server.now() + 3 * core.DAY) }));
    const [first, second] = [await invite(table), await invite(table)];
    expect(await accept(table.vendor, first)).toBe('OWN_INVITE');
    expect(await accept(await server.person(), first)).toBe('ok');
    await server.advance(core.STAFF_RULES.inviteMs);
    for (const token of [second, 'made up']) expect(await accept(await server.person(), token)).toBe('DEAD_INVITE');
  });

  test('admits five people, however many accept at once', async () => {
    const table = await Table.open(server, []);
    const invited: [Person, string][] = [];
    while (invited.length < 7) invited.push([await server.person(), await invite(table)]);
    const outcomes = await Promise.all(invited.map((pair) => accept(...pair)));
    expect(outcomes.toSorted()).toEqual(['STAFF_FULL', 'STAFF_FULL', ...Array(5).fill('ok')]);
    expect(await outcome(invite(table))).toBe('STAFF_FULL');
    await remove(table.vendor, table, invited[outcomes.indexOf('ok')]![0]);
    expect(await accept(await server.person(), await invite(table))).toBe('ok');
  });

  test('replaces a request for approval, and is no way round a denial, a removal or another table', async () => {
    const { table, tess, params } = await staffedTable();
    const { show } = table;
    const [partner, denied, removed] = [await server.person(), await server.person(), await server.collector(show)];
    for (const person of [partner, denied]) await enter(person, table);
    const entryId = (await roster(table)).find(({ userId }) => userId === denied.id)!.id;
    await show.organizer.call(rosterRoutes.decide, { params: { ...params, entryId }, body: { status: 'denied' } });
    await show.organizer.call(attendeeRoutes.remove, { params: { ...params, userId: removed.id } });
    const other = await Table.open(server, [], show);

    const token = await invite(table);
    expect(await accept(denied, token)).toBe('ENTRY_DENIED');
    expect(await accept(removed, token)).toBe('REMOVED_FROM_SHOW');
    expect(await accept(other.vendor, token)).toBe('AT_ANOTHER_TABLE');
    expect(await accept(tess, await invite(other))).toBe('AT_ANOTHER_TABLE');
    expect(await accept(partner, token)).toBe('ok');
    expect((await roster(table)).filter(({ waiting }) => waiting)).toEqual([]);
  });
});

describe('at the table', () => {
  test("staff answer, hold, sell and rate as the vendor, and the stock and XP stay the vendor's", async () => {
    const { table, tess, vendor } = await staffedTable();
    const asker = await table.ask();
    expect(await tess.events('ping:new')).toEqual(await vendor.events('ping:new'));
    await have(tess, asker, { price: 190 });
    expect((await table.incoming(asker)).myAnswer).toMatchObject({ price: 190, staffId: tess.id });
    await asker.accept();
    await tess.call(core.offerRoutes.holdOnPing, { params: { id: asker.pingId }, body: { held: true } });
    expect(await asker.offer()).toMatchObject({
      table: { label: 'B12' },
      copy: { condition: MINT.condition },
      heldUntil: expect.any(String),
    });
    expect((await sell(tess, asker)).sale).toEqual({ stockLowered: true, price: 190, staffId: tess.id });
    await rate(tess, asker);

    expect([(await me(vendor)).xp, (await me(tess)).xp]).toEqual([20, 0]);
    expect(await table.items()).toMatchObject([{ qty: 1 }]);
    expect(await itemsOf(tess)).toEqual(await table.items());
    const deals = await asker.person.call(dealRoutes.ofPing, { params: { id: asker.pingId } });
    expect(JSON.stringify([await asker.person.allEvents(), await asker.ping(), deals])).not.toContain(tess.id);
  });

  test('two who answer or sell at once make one offer and one sale', async () => {
    const { table, tess, vendor } = await staffedTable();
    const both = [vendor, tess];
    const asker = await table.ask();
    await Promise.all(both.map((person) => have(person, asker, { price: 200 })));
    expect(await asker.person.events('ping:response')).toHaveLength(1);
    await asker.accept();
    await Promise.all(both.map((person) => sell(person, asker)));
    const [last] = await table.items();
    expect(last!.qty).toBe(1);
    expect((await Promise.all(both.map((person) => outcome(walkUp(person, last!.id))))).sort()).toEqual([
      'OUT_OF_STOCK',
      'ok',
    ]);
  });

  test("a tap made before a colleague's offer showed leaves it standing, and a later one changes it", async () => {
    const { table, tess, vendor } = await staffedTable();
    const asker = await table.ask();
    const { pingId } = asker;
    await vendor.send('ping:answer', { pingId, answer: 'not', first: true });
    const { myAnswer } = await have(tess, asker, { price: 190, first: true });
    expect((await vendor.send('ping:answer', { pingId, answer: 'not', first: true })).myAnswer).toEqual(myAnswer);
    expect((await have(vendor, asker, { price: 200, first: true })).myAnswer).toEqual(myAnswer);
    expect((await have(vendor, asker, { price: 180 })).myAnswer).not.toHaveProperty('staffId');
    expect(await asker.offer()).toMatchObject({ price: 180 });
  });

  test('a table counts once, and is online while any of its people is', async () => {
    const { table, tess, vendor, params } = await staffedTable();
    const asker = await table.ask();
    const presence = () => asker.person.call(pingRoutes.presence, { params });
    expect((await asker.ping()).reached).toBe(1);
    const offline = await server.vendor(table.show);
    offline.socket!.close();
    await expect.poll(presence).toEqual({ vendors: 2, online: 1 });
    for (const { socket } of [vendor, tess]) socket!.close();
    await expect.poll(presence).toEqual({ vendors: 2, online: 0 });
    await tess.connect();
    await expect.poll(presence).toEqual({ vendors: 2, online: 1 });
  });

  test("staff see nothing of the vendor's other shows, nor of what the vendor buys", async () => {
    const earlier = await Table.open(server, [{ ...MINT, qty: 3 }]);
    const { vendor } = earlier;
    const buyer = await earlier.ask();
    await earlier.have(buyer).then(buyer.accept);
    const { sale } = await walkUp(vendor, (await earlier.items())[0]!.id);
    const neighbour = await Table.open(server, [MINT]);
    await server.vendor(neighbour.show, { person: vendor });
    const tess = await server.staff(neighbour.show, vendor);
    const shopping = await neighbour.ask({}, vendor);
    await neighbour.have(shopping).then(shopping.accept);

    for (const { id } of [await earlier.sell(buyer), await neighbour.sell(shopping)])
      expect(await outcome(tess.call(dealRoutes.read, { params: { id } }))).toBe('NO_DEAL');
    for (const asker of [buyer, shopping]) {
      expect(await outcome(rate(tess, asker))).toBe('NOT_YOUR_DEAL');
      expect(await tess.call(dealRoutes.ofPing, { params: { id: asker.pingId } })).toEqual({ deals: [] });
    }
    await rate(buyer.person, buyer);
    for (const role of core.showRoleSchema.options)
      for (const list of core.dealListSchema.options)
        expect((await tess.call(dealRoutes.list, { query: { role, list } })).items).toEqual([]);
    expect((await tess.call(inventoryRoutes.current)).recentSales).toEqual([]);
    expect(await outcome(tess.call(inventoryRoutes.undoSale, { params: sale! }))).toBe('NO_SUCH_SALE');
    await vendor.call(inventoryRoutes.undoSale, { params: sale! });
    expect(await tess.events('ping:response')).toEqual([]);
    expect(JSON.stringify(await tess.allEvents())).not.toContain(sale!.id);
  });

  test('the organizer sees who works which table', async () => {
    const { table, tess, params } = await staffedTable();
    expect(await roster(table)).toMatchObject([{ staff: [{ id: tess.id, displayName: 'Tess', present: true }] }]);
    const { attendees } = await table.show.organizer.call(attendeeRoutes.list, { params, query: { group: 'vendor' } });
    expect(attendees[0]).toEqual({
      userId: tess.id,
      displayName: 'Tess',
      roles: ['staff'],
      businessName: 'Mint Corner',
    });
  });
});

describe('as a buyer', () => {
  test.each([true, false])('staff get no offer from their own table (while at it: %s)', async (isAtTable) => {
    const { table, tess, vendor } = await staffedTable();
    const other = await Table.open(server, [MINT], table.show);
    for (const each of [table, other]) await each.setAuto({ dealers: true });
    if (!isAtTable) await tess.send('show:leave', { showId: table.show.id });
    const asker = await table.ask({}, tess);
    expect((await asker.ping()).responses).toMatchObject([{ vendorId: other.vendor.id }]);
    expect(!!(await other.incoming(asker)).dealer).toBe(isAtTable);
    expect(await table.incoming(asker)).toBeUndefined();
    for (const person of [vendor, tess]) expect(await person.events('ping:new')).toEqual([]);
    expect(await outcome(table.have(asker))).toBe('OWN_PING');
  });

  test("their want list gets nothing from their own table, while they answer others' under Wanted here", async () => {
    const { table, tess, vendor, params } = await staffedTable();
    const { walkRoutes } = core;
    const collector = await server.collector(table.show);
    for (const person of [tess, collector]) {
      await person.call(core.wantRoutes.add, { body: { wants: [{ cardId: table.card.id }] } });
      await person.call(walkRoutes.showWants, { body: { on: true } });
    }
    const wanted = async (person: Person) => (await person.call(walkRoutes.wanted, { params, query: {} })).items;
    const offers = async (person: Person) => (await person.call(walkRoutes.offers, { params })).offers;
    await tess.call(walkRoutes.answerWanted, {
      params,
      body: { key: (await wanted(tess))[0]!.key, answer: 'have', price: 190 },
    });
    expect(await wanted(vendor)).toMatchObject([{ people: 1, answer: { staffId: tess.id } }]);
    await table.setAuto({ dealers: true });
    expect(await offers(collector)).toMatchObject([{ vendorId: vendor.id, price: 190 }]);
    expect(await offers(tess)).toEqual([]);
  });

  test('an offer from before they joined ends, and its deal is not rated', async () => {
    const table = await Table.open(server, [MINT]);
    const asker = await table.ask();
    await table.have(asker).then(asker.accept);
    await server.staff(table.show, table.vendor, asker);
    expect(await asker.offer()).toBeUndefined();
    for (const attempt of [asker.accept, () => rate(asker.person, asker), () => rate(table.vendor, asker)])
      expect(await outcome(attempt())).toBe('SELF_DEAL');
    expect(await outcome(sell(asker.person, asker))).toBe('NO_DEAL');
  });
});

const WAYS_OUT: Record<string, (staffed: Staffed) => Promise<unknown>> = {
  'the vendor removes them': ({ table, tess }) => remove(table.vendor, table, tess),
  'the organizer takes them off the staff': ({ table, tess }) => remove(table.show.organizer, table, tess),
  'they step down': ({ table, tess }) => remove(tess, table, tess),
  'they are removed from the show': ({ table, tess, params }) =>
    table.show.organizer.call(attendeeRoutes.remove, { params: { ...params, userId: tess.id } }),
  'the vendor is removed from the show': ({ table, vendor, params }) =>
    table.show.organizer.call(attendeeRoutes.remove, { params: { ...params, userId: vendor.id } }),
  'the vendor is taken off the roster': async ({ table, params }) =>
    table.show.organizer.call(rosterRoutes.remove, { params: { ...params, entryId: (await roster(table))[0]!.id } }),
  'the vendor deletes the account': ({ vendor }) => vendor.call(accountRoutes.deleteAccount),
};

describe('going', () => {
  test.each(Object.entries(WAYS_OUT))(
    'staff are out, with their own stock untouched, when %s',
    async (_way, putOut) => {
      const staffed = await staffedTable();
      const { table, tess, ownStock } = staffed;
      const { item } = await walkUp(tess, (await table.items())[0]!.id);
      await putOut(staffed);
      expect((await me(tess)).attendance).toBeNull();
      expect(await itemsOf(tess)).toEqual(ownStock);
      expect(await outcome(walkUp(tess, item!.id, { showId: table.show.id }))).toBe('NO_SUCH_ITEM');
      expect(await enter(tess, table)).toMatch(/APPROVAL_PENDING|REMOVED_FROM_SHOW/);
    },
  );

  test('their offers stand, removing twice is harmless, and no older invitation lets them back', async () => {
    const { table, tess, vendor } = await staffedTable();
    const [asker, token] = [await table.ask(), await invite(table)];
    await have(tess, asker);
    await remove(vendor, table, tess);
    await remove(vendor, table, tess);
    await asker.accept();
    expect((await me(vendor)).attendance!.team).toMatchObject({ staff: [], formerStaff: [{ displayName: 'Tess' }] });
    expect(await accept(tess, token)).toBe('DEAD_INVITE');
    expect(await accept(tess, await invite(table))).toBe('ok');
  });

  test('the table closes when its vendor leaves, and staff need no new invitation once they are back', async () => {
    const { table, tess, vendor } = await staffedTable();
    await server.collector(table.show, { person: tess });
    await vendor.send('show:leave', { showId: table.show.id });
    expect((await me(tess)).attendance).toMatchObject({ roles: ['collector'], booth: null });
    expect(await enter(tess, table)).toBe('TABLE_CLOSED');
    await server.vendor(table.show, { person: vendor });
    expect((await tess.events('message:new')).at(-1)!.body).toContain('open again');
    expect(await enter(tess, table)).toBe('ok');
    expect(await itemsOf(tess)).toEqual(await table.items());
  });

  test('a sale that waited for a signal counts for a day after the show, and shows no stock', async () => {
    const { table, tess, params } = await staffedTable();
    const [{ id }, showId] = [(await table.items())[0]!, params.id];
    await table.show.organizer.call(core.showRoutes.end, { params });
    expect(await outcome(walkUp(tess, id))).toBe('NO_SUCH_ITEM');
    const undone = randomUUID();
    expect(await walkUp(tess, id, { showId, id: undone })).toEqual({});
    expect(await tess.call(inventoryRoutes.undoSale, { params: { id: undone } })).toEqual({});
    await walkUp(tess, id, { showId });
    expect(await table.items()).toMatchObject([{ qty: 1 }]);
    await server.advance(core.DAY);
    expect(await outcome(walkUp(tess, id, { showId }))).toBe('NO_SUCH_ITEM');
  });
});
