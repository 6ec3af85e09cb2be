import { randomUUID } from 'node:crypto';

import {
  accountRoutes,
  autoAnswerRoutes,
  DAY,
  dealRoutes,
  inventoryRoutes,
  MAX_ASKED_QTY,
  offerRoutes,
  staffRoutes,
  WALK_RULES,
  walkRoutes,
  wantRoutes,
} from '@card-show/core';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { stockVendors } from '../../inventory/seed';
import { requireInvite } from '../../staff';
import { findWants } from '../../wants';
import { useHall } from '../../wants/__tests__/hall';
import { findStoredOffers } from '../queries/answers';
import { findPricedCards, writePricedCards } from '../queries/pricedCards';

const hall = useHall();
const CARDS = {
  ice: ['Counterspell', 'Ice Age'],
  modern: ['Counterspell', 'Modern Horizons 2'],
  ring: ['Sol Ring', 'Commander 2020'],
  elves: ['Llanowar Elves', 'Dominaria'],
  delver: ['Delver of Secrets', 'Innistrad'],
} as const;
const card = (key: string) => hall.card(...(CARDS[key] as [string, string]));
const refused = (code: string) => ({ code });
const prices = (offers) => offers.map(({ price }) => price);

async function openShow() {
  const { server } = hall;
  const show = await server.show();
  const params = { id: show.id };
  let tables = 0;

  async function vendor(rows: [string, number | undefined, object?][], auto: object | false = {}) {
    const person = await server.vendor(show, { table: `A${(tables += 1)}` });
    const listed = rows.map(([key, price, more]) => {
      const { name, set, number } = card(key);
      return { name, set, number, category: 'mtg', qty: 1, price, ...more };
    });
    await stockVendors(server.ctx, [person.id], listed as never);
    const setAuto = (settings) => person.call(autoAnswerRoutes.set, { body: { on: true, ...settings } });
    if (auto) await setAuto(auto);
    const items = async () => (await person.call(inventoryRoutes.items, { query: {} })).items;
    const item = async (key: string) => (await items()).find(({ cardId }) => cardId === card(key).id)!;
    const wanted = async () => (await person.call(walkRoutes.wanted, { params, query: {} })).items;
    return Object.assign(person, {
      setAuto,
      items,
      item,
      wanted,
      edit: async (key, body) => person.call(inventoryRoutes.editItem, { params: await item(key), body }),
      sell: ({ id }, body = {}) =>
        person.call(dealRoutes.setSoldById, { params: { id }, body: { sold: true, ...body } }),
      visits: async () => (await person.call(dealRoutes.visits, { params })).deals,
      answerFirst: async (body) =>
        person.call(walkRoutes.answerWanted, {
          params,
          body: { key: (await wanted())[0].key, answer: 'have', ...body },
        }),
    });
  }

  async function collector(wants: (string | [string, object])[], as?) {
    const person = await server.collector(show, { person: as });
    const drafts = wants.map((want) => [want].flat()).map(([key, terms]) => ({ cardId: card(key).id, ...terms }));
    await person.call(wantRoutes.add, { body: { wants: drafts } });
    const offers = async () => (await person.call(walkRoutes.offers, { params })).offers;
    return Object.assign(person, {
      offers,
      list: async () => (await person.call(wantRoutes.list)).wants,
      got: async () => (await person.call(wantRoutes.list)).wants.map(({ got }) => got),
      show: (on = true) => person.call(walkRoutes.showWants, { body: { on } }),
      setOff: (lines, id = randomUUID()) =>
        person.call(walkRoutes.startStop, { params, body: { id, vendorId: lines[0].vendorId, lines } }),
      finish: ({ id }, got) => person.call(walkRoutes.finishStop, { params: { id }, body: { got } }),
    });
  }
  return { show, params, vendor, collector };
}

describe('offers for a want list', () => {
  it('equal a plain recount of the five cheapest, one from each vendor', async () => {
    const { vendor, collector } = await openShow();
    const row = fc.tuple(
      fc.constantFrom('ice', 'modern', 'ring'),
      fc.integer({ min: 1, max: 40 }),
      fc.record({ condition: fc.constantFrom('Near Mint', 'Heavily Played', 'Damaged') }),
    );
    const stocks = fc.sample(fc.noBias(fc.array(row, { minLength: 4, maxLength: 7 })), { seed: 16, numRuns: 14 });
    for (const [at, rows] of stocks.entries()) await vendor(rows, at > 0 && { maxPrice: at % 3 ? null : 10 });
    const meets = [
      ([key]) => key === 'ice',
      ([key, , { condition }]) => key !== 'ring' && condition === 'Near Mint',
      ([key, price]) => key === 'ring' && price <= 6,
    ];
    const sam = await collector([
      'ice',
      ['modern', { anyPrinting: true, condition: 'Lightly Played' }],
      ['ring', { maxPrice: 6 }],
    ]);

    const offers = await sam.offers();
    for (const [at, { id }] of (await sam.list()).entries()) {
      const offered = stocks.map((rows, n) => rows.filter((one) => n > 0 && meets[at](one) && (n % 3 || one[1] <= 10)));
      const lowest = offered.filter((rows) => rows.length).map((rows) => Math.min(...rows.map(([, price]) => price)));
      const own = offers.filter(({ wantId }) => wantId === id);
      expect(prices(own)).toEqual(lowest.sort((a, b) => a - b).slice(0, 5));
      expect(new Set(own.map(({ vendorId }) => vendorId)).size).toBe(own.length);
    }
    expect(offers.length).toBeGreaterThan(10);
  });

  it('follow the stock, tell no vendor and earn no XP', async () => {
    const { params, vendor, collector } = await openShow();
    const sam = await collector([['ice', { qty: 2 }]]);
    const { xp } = await sam.call(accountRoutes.me);
    expect(await sam.offers()).toEqual([]);

    const mint = await vendor([['ice', 4, { qty: 7, location: 'Binder 3' }]]);
    expect(await sam.newChanges()).toContain('wantOffers');
    expect(await sam.offers()).toMatchObject([
      { vendorId: mint.id, price: 4, qty: 2, auto: true, copy: { set: 'Ice Age' }, table: { label: 'A1' } },
    ]);
    expect(JSON.stringify(await sam.offers())).not.toContain('Binder');

    const priceRule = { percent: 50, step: 0, minimum: 0 };
    await mint.call(inventoryRoutes.editList, { params: { name: 'Main' }, body: { priceRule } });
    expect(prices(await sam.offers())).toEqual([2]);
    await mint.call(autoAnswerRoutes.setAway, { params, body: { away: true } });
    expect(await sam.offers()).toEqual([]);
    expect(await mint.events('ping:new')).toEqual([]);
    expect(await sam.call(accountRoutes.me)).toMatchObject({ xp });
  });

  it('reach a dealer only where the vendor chose that, and never from their own stock', async () => {
    const { vendor, collector } = await openShow();
    await vendor([['ice', 2]]);
    await vendor([['ice', 3]], { dealers: true });
    const dealer = await collector(['ice'], await vendor([['ice', 1]], { dealers: true }));
    expect(prices(await dealer.offers())).toEqual([3]);
  });

  it('stop at 1,000 different cards, also after the list is emptied', async () => {
    const { show, params, vendor, collector } = await openShow();
    await vendor([
      ['ice', 1],
      ['ring', 2],
    ]);
    const sam = await collector(['ice', 'ring']);
    const cards = Array.from({ length: WALK_RULES.maxCardsPriced - 1 }, (_, n) => `card ${n}`);
    await writePricedCards(hall.server.ctx.db, [{ collectorId: sam.id, showId: show.id, cards, secret: randomUUID() }]);
    const [ice, ring] = await sam.list();
    expect(await sam.call(walkRoutes.offers, { params })).toMatchObject({
      offers: [{ price: 1 }],
      pastLimit: [ring.id],
    });
    await sam.call(wantRoutes.remove, { body: { ids: [ice.id] } });
    expect(await sam.call(walkRoutes.offers, { params })).toEqual({ offers: [], pastLimit: [ring.id] });
  });

  it("come with the copy's photo", async () => {
    const { show, vendor, collector } = await openShow();
    const mint = await vendor([['ice', 1]]);
    const { id: pingId } = await (await collector([])).ping(show.id, card('ice').id);
    const { myAnswer } = await mint.send('ping:answer', { pingId, answer: 'have' });
    const file = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
      .png()
      .toBuffer();
    const { photoId } = await mint.call(offerRoutes.setPhoto, { params: { id: myAnswer.offerId }, file });
    const sam = await collector(['ice']);
    const load = () => fetch(`${sam.url}/photos/${photoId}`, { headers: { authorization: `Bearer ${sam.token}` } });
    expect((await load()).status).toBe(404);
    expect(await sam.offers()).toMatchObject([{ photoId }]);
    expect((await load()).status).toBe(200);
  });
});

describe('a stop', () => {
  async function atTable() {
    const opened = await openShow();
    const mint = await opened.vendor([
      ['ice', 2, { qty: 4, location: 'Box 2' }],
      ['ring', 5, { location: 'Binder 1' }],
      ['elves', 1],
    ]);
    const sam = await opened.collector([['ice', { qty: 3, maxPrice: 77.77 }], 'ring']);
    return { ...opened, mint, sam, offers: await sam.offers() };
  }

  it('is one deal, which the vendor hears of once, with locations and no highest price', async () => {
    const { mint, sam, offers } = await atTable();
    const deal = await sam.setOff(offers);
    expect(await sam.setOff(offers, deal.id)).toEqual(deal);
    const heard = await mint.events('deal:new');
    expect(heard).toMatchObject([{ id: deal.id, price: 11, lines: [{ location: 'Box 2' }, { location: 'Binder 1' }] }]);
    expect(JSON.stringify(heard)).not.toContain('77.77');
    expect(JSON.stringify(deal)).not.toContain('Binder');
    expect(await sam.call(dealRoutes.standing)).toMatchObject({ collector: { toRate: 1 } });
  });

  it('takes a price that was offered, and no other', async () => {
    const { mint, sam, offers, collector } = await atTable();
    await mint.edit('ring', { price: 9 });
    await expect(sam.setOff([{ ...offers[1], price: 1 }])).rejects.toMatchObject(refused('NOTHING_AT_STOP'));
    await expect((await collector(['ring'])).setOff(offers)).rejects.toMatchObject(refused('NOTHING_AT_STOP'));
    expect(await sam.setOff([offers[1]])).toMatchObject({ price: 5, offer: { price: 9 } });
  });

  it('leaves out what has sold, and gives one copy to one want', async () => {
    const { mint, sam, offers, collector } = await atTable();
    const twice = await collector(['ring', ['ring', { anyPrinting: true }]]);
    expect((await twice.setOff(await twice.offers())).lines).toHaveLength(1);
    await mint.edit('ring', { qty: 0 });
    expect((await sam.setOff(offers)).lines).toMatchObject([{ card: { name: 'Counterspell' } }]);
  });

  it('sells the ticked cards and other stock for one price, once, and can be undone', async () => {
    const { mint, sam, offers } = await atTable();
    const deal = await sam.setOff(offers);
    const stock = async () => Object.fromEntries((await mint.items()).map(({ name, qty }) => [name, qty]));
    const before = await stock();
    const lines = [{ offerId: deal.lines[0].offer.offerId, qty: 2 }];
    const sale = { price: 4.5, lines, extras: [{ itemId: (await mint.item('elves')).id, qty: 1 }] };
    await expect(mint.sell(deal, { lines: [] })).rejects.toMatchObject(refused('INVALID_INPUT'));
    await expect(mint.sell(deal, { ...sale, extras: [{ ...sale.extras[0], qty: 2 }] })).rejects.toMatchObject(
      refused('OUT_OF_STOCK'),
    );
    await mint.sell(deal, sale);
    expect(await mint.sell(deal, sale)).toMatchObject({
      sale: { price: 4.5 },
      lines: [{}, {}, { card: { name: 'Llanowar Elves' } }],
    });
    expect(await stock()).toEqual({ Counterspell: 2, 'Sol Ring': 1 });
    expect(await mint.visits()).toEqual([]);

    await sam.finish(deal, [{ wantId: offers[0].wantId, qty: 2 }]);
    expect(await sam.got()).toEqual([2, 0]);
    await mint.sell(deal, { sold: false });
    expect([await stock(), await sam.got()]).toEqual([before, [0, 0]]);
  });

  it('after "Some", asks the vendor about those cards alone, and offers them to nobody', async () => {
    const { mint, sam, offers, collector } = await atTable();
    const deal = await sam.setOff(offers);
    for (let tap = 0; tap < 2; tap += 1) await sam.finish(deal, [offers[1]]);
    expect(await sam.got()).toEqual([0, 1]);
    expect(await (await collector(['ring'])).offers()).toEqual([]);
    expect(await mint.visits()).toHaveLength(1);
    expect(await mint.sell(deal)).toMatchObject({ sale: { price: 5 } });
    expect([await sam.got(), (await mint.item('ice')).qty]).toEqual([[0, 1], 4]);
  });

  it('is taken back by "Skip", and cannot be used to pester a vendor', async () => {
    const { mint, sam, offers } = await atTable();
    for (let n = 0; n < WALK_RULES.maxStopsPerVendor; n += 1) await sam.finish(await sam.setOff(offers), null);
    expect(await mint.events('deal:taken-back')).toHaveLength(WALK_RULES.maxStopsPerVendor);
    expect([await mint.visits(), await sam.got()]).toEqual([[], [0, 0]]);
    await expect(sam.setOff(offers)).rejects.toMatchObject(refused('TOO_MANY_STOPS'));
  });

  it('ticks off what was bought offline, where no deal came of it', async () => {
    const { sam, offers } = await atTable();
    const stop = { id: randomUUID() };
    for (let tap = 0; tap < 2; tap += 1) await sam.finish(stop, [{ ...offers[0], qty: 1 }]);
    expect(await sam.got()).toEqual([1, 0]);
  });

  it("takes in the answer to a ping, as one deal that the ping's routes find", async () => {
    const { show, mint, sam } = await atTable();
    const { id: pingId } = await sam.ping(show.id, card('ring').id);
    await mint.send('ping:answer', { pingId, answer: 'have', price: 4 });
    await sam.send('ping:accept', { pingId, vendorId: mint.id });
    const offers = await sam.offers();
    expect(offers).toMatchObject([{ auto: true }, { auto: false, price: 4 }]);

    const deal = await sam.setOff(offers);
    expect(await mint.visits()).toMatchObject([{ id: deal.id }]);
    expect(await sam.call(dealRoutes.standing)).toMatchObject({ collector: { toRate: 1 } });
    await sam.finish(deal, offers);
    expect(await sam.events('ping:closed')).toEqual([{ pingId }]);
    const sold = await mint.call(dealRoutes.setSold, { params: { id: pingId }, body: { sold: true } });
    expect(sold).toMatchObject({ id: deal.id, sale: { price: 10 } });
    expect((await mint.call(dealRoutes.ofPing, { params: { id: pingId } })).deals[0].id).toBe(deal.id);
  });
});

describe('Wanted here', () => {
  const summary = (items) => items.map(({ card, people, match }) => [card.name, people, !!match]);

  it('lists shown cards with no offer: own stock first, then the most wanted, with no name or price', async () => {
    const { show, vendor, collector } = await openShow();
    const mint = await vendor([['elves', 1]], false);
    const slab = await vendor([
      ['ice', 2],
      ['ring', 90],
    ]);
    const sam = await collector(['ice', 'delver', ['ring', { maxPrice: 77.77 }], 'elves']);
    const kit = await collector([['ring', { maxPrice: 50 }]]);
    expect(await mint.wanted()).toEqual([]);

    await sam.show();
    await kit.show();
    expect(summary(await mint.wanted())).toEqual([
      ['Llanowar Elves', 1, true],
      ['Sol Ring', 2, false],
      ['Delver of Secrets', 1, false],
    ]);
    expect(JSON.stringify(await mint.wanted())).not.toMatch(new RegExp(`77\\.77|${sam.id}`));

    await slab.edit('ring', { price: 60 });
    await slab.edit('ice', { qty: 0 });
    await mint.setAuto({});
    expect(summary(await mint.wanted())).toEqual([
      ['Counterspell', 1, false],
      ['Delver of Secrets', 1, false],
      ['Sol Ring', 1, false],
    ]);
    expect(summary(await slab.wanted()), 'a lower price tells its vendor nothing').toContainEqual([
      'Sol Ring',
      2,
      true,
    ]);
    await sam.show(false);
    await kit.send('show:leave', { showId: show.id });
    expect(await mint.wanted()).toEqual([]);
  });

  it("gives an answer to all whose limits it meets, and tells the vendor nothing of the others'", async () => {
    const { vendor, collector } = await openShow();
    const [mint, slab] = [await vendor([['ring', 5]], false), await vendor([], false)];
    const [sam, kit] = [await collector(['ring']), await collector([['ring', { maxPrice: 3 }]])];
    await sam.show();
    await kit.show();
    await mint.answerFirst({ price: 5, note: 'Sleeved' });
    expect(await sam.offers()).toMatchObject([{ price: 5, auto: false, note: 'Sleeved', copy: { number: '252' } }]);
    expect(await kit.offers()).toEqual([]);
    expect(await mint.wanted()).toMatchObject([{ people: 2, unanswered: 0, answer: { price: 5 } }]);
    expect(await slab.wanted()).toMatchObject([{ people: 1, answer: null }]);

    await mint.answerFirst({ price: 3 });
    expect([prices(await sam.offers()), prices(await kit.offers())]).toEqual([[3], [3]]);
    await mint.sell(await sam.setOff(await sam.offers()));
    expect([await sam.got(), await kit.offers()]).toEqual([[1], []]);
  });

  it('drops an answer that is withdrawn, or whose want has become another', async () => {
    const { vendor, collector } = await openShow();
    const mint = await vendor([], false);
    const sam = await collector(['ring']);
    await sam.show();
    await mint.answerFirst({ price: 5 });
    const offers = await sam.offers();
    await sam.show(false);
    await mint.answerFirst({ answer: 'not' });
    expect(await mint.wanted()).toEqual([]);
    await expect(sam.setOff(offers)).rejects.toMatchObject(refused('NOTHING_AT_STOP'));

    await sam.show();
    await mint.answerFirst({ answer: 'not' });
    await mint.answerFirst({});
    expect(await sam.offers()).toMatchObject([{ price: null, copy: null }]);
    await sam.call(wantRoutes.edit, { body: { ids: [offers[0].wantId], cardId: card('ice').id } });
    expect(await sam.offers()).toEqual([]);
  });
});

describe('what is stored stays bounded', () => {
  it('when a vendor answers and withdraws by turns', async () => {
    const { show, vendor, collector } = await openShow();
    const [seller, buyer] = [await vendor([['ring', 5]], false), await collector(['ring'])];
    await buyer.show();
    for (const answer of ['have', 'not', 'have', 'not', 'have']) await seller.answerFirst({ answer, price: 4 });
    expect(prices(await buyer.offers())).toEqual([4]);
    expect(await findStoredOffers(hall.server.ctx.db, { showId: show.id, collectorIds: [buyer.id] })).toHaveLength(1);
  });

  it('when a collector reports stop after stop', async () => {
    const buyer = await (await openShow()).collector(['ring']);
    const [{ id: wantId }] = await buyer.list();
    for (let stop = 0; stop < MAX_ASKED_QTY + 3; stop += 1)
      await buyer.finish({ id: randomUUID() }, [{ wantId, qty: 1 }]);
    const [{ got, bought }] = await findWants(hall.server.ctx.db, buyer.id);
    expect([got, Object.keys(bought).length]).toEqual([MAX_ASKED_QTY, MAX_ASKED_QTY + 1]);
  });

  it('after a show', async () => {
    const { show, params, vendor, collector } = await openShow();
    const [seller, buyer] = [await vendor([['ring', 5]]), await collector(['ring'])];
    const { token } = await seller.call(staffRoutes.invite, { params });
    await buyer.offers();
    const { db } = hall.server.ctx;
    const priced = () => findPricedCards(db, { showId: show.id, collectorIds: [buyer.id] });
    await hall.server.advance(1);
    expect([await priced(), await requireInvite(db, token)]).toMatchObject([[{ showId: show.id }], { usedById: null }]);
    await hall.server.advance(5 * DAY);
    expect(await priced()).toEqual([]);
    await expect(requireInvite(db, token)).rejects.toMatchObject(refused('DEAD_INVITE'));
  });
});
