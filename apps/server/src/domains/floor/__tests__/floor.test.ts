import { randomUUID } from 'node:crypto';

import {
  accountRoutes,
  binderRoutes,
  buylistRoutes,
  dealRoutes,
  imageRoutes,
  layRow,
  rosterRoutes,
  showMapRoutes,
  showRoutes,
  TABLE_LIMITS,
  tableLinkRoutes,
  tableRoutes,
  type Placement,
} from '@card-show/core';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { ApiClient, startTestServer, VENUE, type Person, type TestServer, type TestShow } from '../../../testing';

let hall: TestServer;
beforeAll(async () => void (hall = await startTestServer()));
afterAll(() => hall.close());

const at = { x: 0.25, y: 0.5 };
const layout = ({ id, organizer }: TestShow) => organizer.call(tableRoutes.layout, { params: { id } });
const place = ({ id, organizer }: TestShow, tables: Placement[]) =>
  organizer.call(tableRoutes.place, { params: { id }, body: { tables } });
const mapFor = (person: Person, { id }: TestShow) => person.call(showMapRoutes.read, { params: { id } });
const boothLabels = async (vendor: Person) =>
  (await vendor.call(accountRoutes.me)).attendance!.booth!.tables.map(({ label }) => label);

describe('the map', () => {
  test('holds every table and every vendor, and no email', async () => {
    const show = await hall.show();
    const vendor = await hall.vendor(show, { businessName: 'Mint Corner', table: 'B12' });
    const gone = await hall.vendor(show, { businessName: 'Gone Early', table: 'B9' });
    await gone.send('show:leave', { showId: show.id });
    await place(show, [
      { label: 'b12', at },
      { label: 'C1', at: null },
    ]);

    const map = await mapFor(await hall.collector(show), show);
    expect(map).toEqual({
      floorPlan: null,
      binders: [],
      tables: [
        { id: expect.any(String), label: 'B9', x: null, y: null },
        { id: expect.any(String), label: 'B12', ...at },
        { id: expect.any(String), label: 'C1', x: null, y: null },
      ],
      vendors: [
        {
          id: expect.any(String),
          businessName: 'Gone Early',
          tables: ['B9'],
          absent: true,
          sells: [],
          wanted: [],
          reputation: null,
        },
        {
          id: vendor.id,
          sells: [],
          businessName: 'Mint Corner',
          tables: ['B12'],
          wanted: [],
          reputation: { title: 'Rookie', average: null, count: 0, people: 0 },
        },
      ],
    });
    await expect(mapFor(gone, show)).rejects.toMatchObject({ code: 'NOT_ATTENDING' });
  });

  test('shows every kind of change on the very next read', async () => {
    const show = await hall.show();
    const { id, organizer } = show;
    const [vendor, collector] = [await hall.vendor(show, { table: 'A1' }), await hall.collector(show)];
    const card = await hall.card(collector, show);
    const { tables, vendors } = await layout(show);
    const holding = { id, tableId: tables[0]!.id, entryId: vendors[0]!.entryId };
    const ping = await collector.ping(id, card.id);
    await vendor.send('ping:answer', { pingId: ping.id, answer: 'have' });
    await collector.send('ping:accept', { pingId: ping.id, vendorId: vendor.id });
    const file = await sharp({ create: { width: 8, height: 6, channels: 3, background: 'white' } })
      .png()
      .toBuffer();
    const plan = await organizer.call(imageRoutes.upload, { file });
    const settings = await organizer.call(showRoutes.read, { params: { id } });
    const fill = (cardId: string) => vendor.call(buylistRoutes.fill, { params: { id, slot: 1 }, body: { cardId } });

    const changes = {
      plan: () => organizer.call(showRoutes.update, { params: { id }, body: { ...settings, floorPlanId: plan.id } }),
      place: () => place(show, [{ label: 'A1', at }]),
      binder: () =>
        organizer.call(binderRoutes.add, { params: { id }, body: { title: 'Holos', region: 'Kanto', table: 'A1' } }),
      buylist: () => fill(card.id),
      swap: async () => fill((await hall.card(collector, show, 'pikachu')).id),
      unassign: () => organizer.call(tableRoutes.unassign, { params: holding }),
      name: () =>
        organizer.call(rosterRoutes.add, {
          params: { id },
          body: { vendors: [{ email: vendor.email, businessName: 'Renamed' }] },
        }),
      rating: () =>
        collector.call(dealRoutes.rate, { params: { id: ping.id, vendorId: vendor.id }, body: { stars: 5 } }),
      leave: () => vendor.send('show:leave', { showId: id }),
      return: () => vendor.send('show:join', { code: show.code, role: 'vendor', position: VENUE }),
    };
    for (const [name, change] of Object.entries(changes)) {
      const before = await mapFor(collector, show);
      await change();
      expect(await mapFor(collector, show), name).not.toEqual(before);
    }
  });

  test('answers 304 until something changes, without telling the hall to refetch', async () => {
    const show = await hall.show();
    const collector = await hall.collector(show);
    const get = (more = {}) =>
      fetch(`${hall.url}/shows/${show.id}/map`, { headers: { authorization: `Bearer ${collector.token}`, ...more } });
    await place(
      show,
      Array.from({ length: 100 }, (_, n) => ({ label: `B${n}`, at })),
    );
    const first = await get();
    expect(first.headers.get('content-encoding')).toBe('gzip');
    expect(await (await get({ 'accept-encoding': 'identity' })).json()).toEqual(await first.json());
    const known = { 'if-none-match': first.headers.get('etag') };
    expect((await get(known)).status).toBe(304);

    await collector.newChanges();
    await place(show, [{ label: 'A1', at }]);
    expect(await (await get(known)).json()).toMatchObject({ tables: { 0: { label: 'A1' } } });
    expect(await collector.newChanges()).not.toContain('show');
  });
});

describe('tables', () => {
  test('a row takes in the tables that the roster made, with their vendors', async () => {
    const show = await hall.show();
    const vendor = await hall.vendor(show, { table: 'A10' });
    const { tables } = await place(show, layRow('a9', 3, { x: 0, y: 0.1 }, { x: 2 / 3, y: 0.1 }));
    expect(tables.filter(({ created }) => !created).map(({ label }) => label)).toEqual(['A10']);
    expect((await layout(show)).tables.map(({ label, x }) => [label, x])).toEqual([
      ['a9', 0],
      ['A10', 0.3333],
      ['a11', 0.6667],
    ]);
    expect(await boothLabels(vendor)).toEqual(['A10']);
  });

  test('of two placements with one label, the later wins', async () => {
    const show = await hall.show();
    await place(show, [
      { label: 'a1', at: null },
      { label: 'A1', at },
    ]);
    expect((await layout(show)).tables).toMatchObject([{ label: 'A1', ...at }]);
  });

  test('assigning, renaming, unassigning and deleting reach the vendor', async () => {
    const show = await hall.show();
    const [vendor, neighbour] = [
      await hall.vendor(show, { businessName: 'A' }),
      await hall.vendor(show, { businessName: 'B', table: 'A2' }),
    ];
    await place(show, [{ label: 'A1', at }]);
    const { tables, vendors } = await layout(show);
    const [first, second] = tables.map(({ id }) => ({ id: show.id, tableId: id, entryId: vendors[0]!.entryId }));
    const expectTold = async () => expect(await vendor.newChanges()).toContain('booth');
    await vendor.newChanges();

    for (const params of [first!, second!, second!]) await show.organizer.call(tableRoutes.assign, { params });
    expect([await boothLabels(vendor), await boothLabels(neighbour)]).toEqual([['A1', 'A2'], ['A2']]);
    await expectTold();

    const rename = (label: string) => show.organizer.call(tableRoutes.rename, { params: first!, body: { label } });
    await expect(rename('a2')).rejects.toMatchObject({ fields: { label: 'There is already a table A2' } });
    await rename('Z9');
    await expectTold();
    await show.organizer.call(tableRoutes.unassign, { params: second! });
    expect([await boothLabels(vendor), await boothLabels(neighbour)]).toEqual([['Z9'], ['A2']]);
    await expectTold();

    await show.organizer.call(tableRoutes.remove, { params: { id: show.id }, body: { tableIds: [first!.tableId] } });
    expect(await boothLabels(vendor)).toEqual([]);
    await expectTold();
  });

  test("another show's tables and vendors are out of reach", async () => {
    const [mine, other] = [await hall.show(), await hall.show()];
    await hall.vendor(mine, { table: 'A1' });
    await hall.vendor(other, { table: 'A1' });
    const [own, theirs] = [await layout(mine), await layout(other)];
    const assign = (tableId: string, entryId: string) =>
      mine.organizer.call(tableRoutes.assign, { params: { id: mine.id, tableId, entryId } });

    await expect(assign(theirs.tables[0]!.id, own.vendors[0]!.entryId)).rejects.toMatchObject({
      code: 'NO_SUCH_TABLE',
    });
    await expect(assign(own.tables[0]!.id, theirs.vendors[0]!.entryId)).rejects.toMatchObject({ code: 'NOT_FOUND' });
    await mine.organizer.call(tableRoutes.remove, {
      params: { id: mine.id },
      body: { tableIds: [theirs.tables[0]!.id] },
    });
    expect(await layout(other)).toEqual(theirs);
  });

  test('refuses a place off the plan, and holds its limits under concurrent requests', async () => {
    const show = await hall.show();
    await expect(place(show, [{ label: 'A1', at: { x: 1.2, y: 0 } }])).rejects.toMatchObject({ code: 'INVALID_INPUT' });

    const vendors = layRow('Z1', TABLE_LIMITS.perVendor + 1, at, at).map(({ label }) => ({
      email: 'big@example.com',
      businessName: 'Big',
      table: label,
    }));
    await expect(
      show.organizer.call(rosterRoutes.add, { params: { id: show.id }, body: { vendors } }),
    ).rejects.toMatchObject({ code: 'TOO_MANY_HELD_TABLES' });

    const rows = await Promise.allSettled(
      [...'ABCDEF'].map((row) => place(show, layRow(`${row}1`, TABLE_LIMITS.perRequest, at, at))),
    );
    expect(rows.filter(({ status }) => status === 'rejected')).toMatchObject([{ reason: { code: 'TOO_MANY_TABLES' } }]);
    expect((await layout(show)).tables).toHaveLength(TABLE_LIMITS.perShow);
  });
});

describe('the share link', () => {
  test('shows names and tables to anyone, and a vendor their own, until it is replaced', async () => {
    const show = await hall.show();
    const params = { id: show.id };
    const [listed, hopeful] = [await hall.person(), await hall.person()];
    await show.organizer.call(rosterRoutes.add, {
      params,
      body: { vendors: [{ email: listed.email, businessName: 'Mint Corner', table: 'B12' }] },
    });
    await expect(
      hopeful.send('show:join', { code: show.code, role: 'vendor', businessName: 'Walk-in' }),
    ).rejects.toThrow();

    const { token, url } = await show.organizer.call(tableLinkRoutes.read, { params });
    expect(url).toMatch(/\/app\/tables\/[0-9a-f]{32}$/);
    expect((await show.organizer.call(tableLinkRoutes.read, { params })).token).toBe(token);

    const open = (token: string) => new ApiClient(hall.url).call(tableLinkRoutes.open, { params: { token } });
    const booth = { businessName: 'Mint Corner', tables: ['B12'] };
    const shared = await open(token);
    expect(shared.vendors).toEqual([booth]);
    for (const secret of ['@', show.code, show.id]) expect(JSON.stringify(shared)).not.toContain(secret);
    expect(await listed.call(tableLinkRoutes.mine, { params: { token } })).toEqual({ booth });
    expect(await hopeful.call(tableLinkRoutes.mine, { params: { token } })).toEqual({ booth: null });

    const fresh = await show.organizer.call(tableLinkRoutes.replace, { params });
    for (const dead of [token, randomUUID()])
      await expect(open(dead)).rejects.toMatchObject({ code: 'DEAD_TABLE_LINK' });
    expect(await open(fresh.token)).toEqual(shared);
  });
});
