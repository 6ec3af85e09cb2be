import { accountRoutes, addMs, dealRoutes, inventoryRoutes, MINUTE, offerRoutes, showRoutes } from '@card-show/core';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';

import { startTestServer, VENUE, type TestServer } from '../../../testing';
import { MINT, Table, type Asker } from './table';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ frozenAt: '2027-05-01T15:00:00.000Z' })));
afterEach(() => server.disconnectAll());
afterAll(() => server.close());

async function onTheWay(qty = 1) {
  const table = await Table.open(server, [{ ...MINT, qty, location: 'Binder 3' }]);
  await table.setAuto();
  const sam = await table.ask();
  await sam.accept();
  return { table, sam };
}

type Ending = Record<string, (sam: Asker) => Promise<unknown>>;
const CLAIM_ENDINGS: Ending = {
  'takes it back': (sam) => sam.takeBack(),
  'closes the ping without the card': (sam) => sam.close(false),
  'leaves the show': (sam) => sam.leave(),
  'deletes the account': (sam) => sam.person.call(accountRoutes.deleteAccount),
  'has the offer withdrawn': (sam) => sam.table.withdraw(sam),
  'takes over 15 minutes': () => server.advance(10 * MINUTE),
};

describe('people on the way to one copy', () => {
  test('both sides see how many others there are, and only the vendor sees where it is', async () => {
    const { table, sam } = await onTheWay();
    const kim = await table.ask();
    expect(await kim.offer()).toMatchObject({ othersComing: 1 });
    expect(await sam.offer()).not.toHaveProperty('othersComing');
    await kim.accept();
    expect((await sam.person.events('ping:response')).at(-1)).toMatchObject({ othersComing: 1, onTheWay: true });
    const visit = { lines: [{ location: 'Binder 3', price: 200, offer: { othersComing: 1 } }] };
    expect(await table.visits()).toMatchObject([visit, visit]);
    expect(JSON.stringify(await sam.person.call(dealRoutes.ofPing, { params: { id: sam.pingId } }))).not.toContain(
      'Binder',
    );
  });

  test('someone who set out after their ping expired, and then left, is not on the way', async () => {
    const { table } = await onTheWay();
    const late = await table.ask();
    await server.advance(16 * MINUTE);
    await late.accept();
    expect(await table.visits()).toMatchObject([{ collectorId: late.person.id }]);
    await late.leave();
    expect(await table.visits()).toEqual([]);
  });
});

describe('a hold', () => {
  test('lasts 15 minutes however often it is asked for, is for one collector, and shows to the others', async () => {
    const { table, sam } = await onTheWay();
    const kim = await table.ask();
    const heldUntil = addMs(server.ctx.now(), 15 * MINUTE);
    await table.hold(sam);
    await server.advance(MINUTE);
    await table.hold(sam);
    expect([await sam.offer(), await kim.offer()]).toMatchObject([{ heldUntil }, { spokenFor: true }]);
    await expect(table.hold(kim)).rejects.toMatchObject({ code: 'COPY_SPOKEN_FOR' });
    await table.hold(sam, false);
    expect(await kim.offer()).not.toHaveProperty('spokenFor');
  });

  test('leaves the other copies of that item on offer', async () => {
    const { table, sam } = await onTheWay(3);
    await table.hold(sam);
    expect(await (await table.ask({ qty: 4 })).offer()).toMatchObject({ qty: 2 });
  });

  test.each(Object.keys(CLAIM_ENDINGS))('keeps the copy from others until the collector %s', async (ending) => {
    const { table, sam } = await onTheWay();
    await table.hold(sam);
    await server.advance(5 * MINUTE);
    const kim = await table.ask();
    expect(await kim.offer()).toBeUndefined();
    await CLAIM_ENDINGS[ending]!(sam);
    expect(await kim.offer()).toMatchObject({ price: 200 });
    expect(await kim.offer()).not.toHaveProperty('othersComing');
    expect(await table.visits()).toEqual([]);
  });
});

describe('"I got it"', () => {
  const ANSWERS: Ending = {
    'says that it was not sold': (sam) => sam.table.sell(sam, false),
    'mutes the buyer': (sam) => sam.table.mute(sam),
    'sells it, and undoes that': (sam) => sam.table.sell(sam).then(() => sam.table.sell(sam, false)),
  };

  test.each(Object.keys(ANSWERS))('waits, with the copy set aside, until the vendor %s', async (answer) => {
    const { table, sam } = await onTheWay();
    await sam.close();
    await sam.leave();
    await server.advance(60 * MINUTE);
    const kim = await table.ask();
    expect(await kim.offer()).toBeUndefined();
    expect(await table.visits()).toMatchObject([{ lines: [{ offer: { gotIt: true } }] }]);
    await ANSWERS[answer]!(sam);
    await sam.close(true);
    expect(await kim.offer()).not.toHaveProperty('spokenFor');
    expect(await table.visits()).toEqual([]);
  });

  const rejoin = ({ vendor, show }: Table) =>
    vendor.send('show:join', { code: show.code, role: 'vendor', position: VENUE });
  const leave = ({ vendor, show }: Table) => vendor.send('show:leave', { showId: show.id });
  const INTERRUPTIONS: Ending = {
    'leaves and comes back': ({ table }) => leave(table).then(() => rejoin(table)),
    'withdraws the offer': (sam) => sam.table.withdraw(sam),
    'enters the reopened show': async ({ table }) => {
      for (const route of [showRoutes.end, showRoutes.reopen])
        await table.show.organizer.call(route, { params: { id: table.show.id } });
      await rejoin(table);
    },
  };

  test.each(Object.keys(INTERRUPTIONS))('still waits after the vendor %s', async (interruption) => {
    const { table, sam } = await onTheWay();
    await sam.close(true);
    await INTERRUPTIONS[interruption]!(sam);
    expect(await table.visits()).toMatchObject([{ lines: [{ offer: { gotIt: true, ended: expect.any(String) } }] }]);
    expect(await (await table.ask()).offer()).toBeUndefined();
    expect(await table.sell(sam)).toMatchObject({ sale: { price: 200, stockLowered: true } });
    expect([await table.visits(), await table.items()]).toEqual([[], []]);
  });

  test('that is said while the vendor is out outlasts a new automatic answer to its ping', async () => {
    const { table, sam } = await onTheWay();
    const [deal] = await table.visits();
    await leave(table);
    await sam.person.call(dealRoutes.setOutcome, { params: { id: deal!.id }, body: { outcome: 'sold' } });
    await rejoin(table);
    const kim = await table.ask();
    expect([await kim.offer(), await table.visits()]).toMatchObject([undefined, [{ id: deal!.id }]]);
    await table.sell(sam, false);
    expect([await kim.offer(), await table.visits()]).toMatchObject([{ price: 200 }, []]);
  });

  test('asks nothing once its copy has sold out', async () => {
    const { table, sam } = await onTheWay();
    await sam.close(true);
    await table.vendor.call(inventoryRoutes.editItem, { params: (await table.items())[0]!, body: { qty: 0 } });
    expect(await table.visits()).toEqual([]);
  });

  test('asks only the table that the collector names', async () => {
    const { table, sam } = await onTheWay();
    const other = await Table.open(server, [MINT], table.show);
    await other.setAuto();
    await sam.person.send('ping:accept', { pingId: sam.pingId, vendorId: other.vendor.id });
    await sam.person.send('ping:close', { pingId: sam.pingId, gotIt: true, vendorId: table.vendor.id });
    expect([await table.visits(), await other.visits()]).toMatchObject([[{}], []]);
  });

  test('from a muted buyer sets nothing aside, and a stranger cannot be muted', async () => {
    const { table, sam } = await onTheWay();
    await table.mute(sam);
    await table.vendor.call(offerRoutes.setMuted, { params: await server.person(), body: { muted: true } });
    await sam.close(true);
    expect(await (await table.ask()).offer()).toMatchObject({ price: 200 });
    expect(await table.vendor.call(offerRoutes.muted)).toEqual({ muted: [{ id: sam.person.id, displayName: 'Sam' }] });
  });
});
