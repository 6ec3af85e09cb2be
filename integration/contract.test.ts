import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import {
  collectorAt,
  listed,
  newShow,
  organizer,
  person,
  server,
  serveForThisFile,
  settings,
  trading,
  vendorAt,
} from './contract/hall';
import { ERROR, HERE, HOUR, inHours, Outsider } from './contract/outsider';

serveForThisFile();

const HEADER = 'name,set,number,variant,grade_company,grade,qty,price\n';
const refusal = (code: string) => ({ ok: false, code, message: expect.any(String) });

describe('accounts and shows', () => {
  test('only health and sign-in work without a token', async () => {
    const nobody = new Outsider(server.url);
    await nobody.ok('GET /health');
    await nobody.refused(401, 'GET /me');
    await nobody.refused(401, 'POST /auth/verify', { email: nobody.email, code: '123456' });
    await expect(nobody.connect()).rejects.toThrow('Sign in');
    const me = await (await person('Kim.Lee+cards@Example.com')).ok('GET /me');
    expect(me).toMatchObject({ roles: ['collector'], xp: 0, title: 'Rookie', displayName: expect.any(String) });
    expect(me.displayName).not.toMatch(/kim|lee/i);
    expect((await person('kim.lee+cards@example.com')).id).toBe(me.id);
    expect((await (await person('admin@example.com')).ok('GET /me')).roles).toContain('admin');
  });

  test('a show takes times in any offset, and its code in any case, again and again', async () => {
    const inDelhi = (hours: number) => inHours(hours + 5.5).replace(/\.\d+Z/, '+05:30');
    const show = await newShow({ startsAt: inDelhi(-1), endsAt: inDelhi(1), timeZone: 'Asia/Kolkata' });
    expect(show.code).toMatch(/^[A-Z0-9]{6}$/);
    const collector = await person();
    const join = { code: ` ${show.code.toLowerCase()} `, role: 'collector' };
    for (let times = 0; times < 30; times += 1) {
      expect(await collector.emit('show:join', join)).toEqual({ ok: true, showId: show.id });
      if (times % 2) await collector.does('show:leave', { showId: show.id });
    }
    expect(await collector.xp()).toBe(10);
  });

  test('an unknown, draft, upcoming or ended show is no live show', async () => {
    const ended = await newShow();
    await organizer.ok(`POST /shows/${ended.id}/end`);
    const others = [await newShow({ status: 'draft' }), await newShow({ startsAt: inHours(1) }), ended];
    const collector = await person();
    for (const { code } of [{ code: 'ZZZZZZ' }, { code: 'no' }, ...others]) {
      const reply = await collector.emit('show:join', { code, role: 'collector' });
      expect(reply).toEqual({ ok: false, code: 'NO_LIVE_SHOW', message: 'No live show with that code' });
    }
  });

  test.each([
    [{ passwordlessTo: undefined }, true],
    [{ passwordlessFrom: undefined }, true],
    [{ passwordlessFrom: inHours(1), passwordlessTo: undefined }, false],
    [{ passwordlessFrom: undefined, passwordlessTo: inHours(-0.5) }, false],
    [{ passwordlessFrom: undefined, passwordlessTo: undefined }, false],
  ])('half a window runs from the start or to the end of the show (%#)', async (window, isOpen) => {
    const show = await newShow(window);
    const reply = await (await listed(show)).emit('show:join', { code: show.code, role: 'vendor', position: HERE });
    expect(reply).toMatchObject(isOpen ? { ok: true } : refusal('PASSCODE_REQUIRED'));
  });

  test('a vendor away from the venue needs the passcode once, and an unlisted one waits', async () => {
    const show = await newShow({ vendorPasscode: 'tables-open' });
    const [vendor, unlisted] = [await listed(show), await person()];
    const join = { code: show.code, role: 'vendor' };
    for (const offered of [{}, { position: { lat: 0, lng: 0 } }, { passcode: 'wrong' }])
      expect(await vendor.emit('show:join', { ...join, ...offered })).toMatchObject(refusal('PASSCODE_REQUIRED'));
    await vendor.does('show:join', { ...join, passcode: 'tables-open' });
    await (await vendor.connect()).does('show:join', join);

    for (const offered of [{ businessName: 'Walk-in Cards' }, { position: HERE, passcode: 'tables-open' }])
      expect(await unlisted.emit('show:join', { ...join, ...offered })).toMatchObject(refusal('APPROVAL_PENDING'));
    expect((await organizer.ok(`GET /shows/${show.id}/roster`)).vendors).toMatchObject([
      { email: unlisted.email, businessName: 'Walk-in Cards', status: 'pending' },
      { email: vendor.email, businessName: 'Mint Corner', status: 'listed' },
    ]);
  });

  test('everyone hears of the end once, and pinging stops', async () => {
    const { show, collector, vendor, draft, ping } = await trading();
    const pingId = await ping();
    for (let times = 0; times < 2; times += 1) await organizer.ok(`POST /shows/${show.id}/end`);
    for (const who of [collector, vendor]) expect(await who.events('show:ended')).toEqual([{ showId: show.id }]);
    expect(await collector.emit('ping:send', draft())).toMatchObject(refusal('NOT_ATTENDING'));
    expect(await vendor.emit('ping:answer', { pingId, answer: 'have' })).toMatchObject(refusal('NOT_ATTENDING'));
    await collector.does('show:leave', { showId: show.id });
  });
});

describe('cards and stock', () => {
  test('search is for those at the show and its organizer, in every category', async () => {
    const { show, collector, card } = await trading();
    expect(card).toMatchObject({ name: 'Charizard', set: 'Base Set', number: '4', rarity: 'Rare', language: 'en' });
    expect(card.variants).toContain('Unlimited Holo');
    const search = `GET /cards?showId=${show.id}&category=`;
    expect((await organizer.ok(`${search}pokemon&q=charizard`)).cards).not.toEqual([]);
    expect(await (await person()).refused(403, `${search}pokemon&q=charizard`)).toMatchObject({
      code: 'NOT_ATTENDING',
    });
    const games = 'pokemon one-piece lorcana mtg sports funko comics video-games yugioh dragon-ball riftbound';
    for (const game of games.split(' ')) expect((await collector.ok(`${search}${game}&q=`)).cards).toEqual([]);
    for (const q of ['%25_%5C', '(*', '%22', '%F0%9F%83%8F']) await collector.ok(`${search}pokemon&q=${q}`);
    for (const q of ['%00', 'x'.repeat(5000)]) await collector.refused(400, `${search}pokemon&q=${q}`);
    await collector.refused(413, `${search}pokemon&q=${'x'.repeat(20_000)}`);
  });

  test('an import replaces stock once confirmed, and the badge follows the grade', async () => {
    const { vendor, ping, pingsOf } = await trading();
    const csv = `${HEADER}Charizard,Base Set,4/102,,PSA,10,1,9000\n,Jungle,60,,,,1,2\nHome-made Token,Kitchen,1,,,,2,\n`;
    const preview = await vendor.ok('POST /inventory/imports', csv);
    const errors = [{ line: 3, message: expect.any(String) }];
    expect(preview).toMatchObject({ rowCount: 2, totalQty: 3, recognised: 1, errors });
    const ten = await ping({ grade: { company: 'PSA', value: 10 } });
    const nine = await ping({ grade: { company: 'psa', value: 9 } });
    const badges = async () => Object.fromEntries((await pingsOf(vendor, 'vendor')).map((p: any) => [p.id, p.match]));
    expect(await badges()).toEqual({ [ten]: null, [nine]: null });
    for (let times = 0; times < 2; times += 1) await vendor.ok(`POST /inventory/imports/${preview.id}/confirm`);
    expect(await badges()).toMatchObject({ [ten]: { qty: 1 }, [nine]: null });

    const empty = await vendor.ok('POST /inventory/imports', `${HEADER},,,,,,1,2\n`);
    await vendor.refused(409, `POST /inventory/imports/${empty.id}/confirm`);
    await vendor.refused(422, 'POST /inventory/imports', '');
    expect(await badges()).toMatchObject({ [ten]: { qty: 1 } });
  });

  test('stock is listed, added to, edited, sold, priced by rule and left at home', async () => {
    const { vendor, ping, pingsOf } = await trading();
    const { id } = await vendor.ok('POST /inventory/imports', `${HEADER}Charizard,Base Set,4/102,,,,3,101\n`);
    await vendor.ok(`POST /inventory/imports/${id}/confirm`, { list: 'Singles' });
    await vendor.ok('PATCH /inventory/lists/Singles', { priceRule: { percent: 90, step: 5, minimum: 1 } });
    const [item] = (await vendor.ok('GET /inventory/items?q=charizard')).items;
    expect(item).toMatchObject({ name: 'Charizard', set: 'Base Set', number: '4/102', grade: null, qty: 3, price: 95 });

    const sale = { id: randomUUID() };
    for (let times = 0; times < 2; times += 1) await vendor.ok(`POST /inventory/items/${item.id}/sales`, sale);
    await vendor.ok(`PATCH /inventory/items/${item.id}`, { price: 80 });
    await vendor.refused(400, `PATCH /inventory/items/${item.id}`, { qty: -1 });
    await ping();
    const [{ card, match }] = await pingsOf(vendor, 'vendor');
    expect(match).toMatchObject({ qty: 2, rows: [{ id: item.id, price: 80 }] });

    const added = { id: randomUUID(), cardId: card.id, qty: 1 };
    await vendor.ok('POST /inventory/items', added);
    await vendor.ok('PATCH /inventory/lists/Singles', { atShow: false });
    expect(await pingsOf(vendor, 'vendor')).toMatchObject([{ match: { qty: 1, rows: [{ id: added.id }] } }]);
  });

  test('one account imports many times before any show, and a described card matches its stock', async () => {
    const seller = await person();
    for (let qty = 1; qty <= 25; qty += 1) {
      const { id } = await seller.ok('POST /inventory/imports', `${HEADER}Home-made Token,Kitchen,1,,,,${qty},\n`);
      await seller.ok(`POST /inventory/imports/${id}/confirm`);
    }
    const { show, collector, ping } = await trading();
    await vendorAt(show, undefined, seller);
    const described = { showId: show.id, category: 'mtg', name: 'Home-made Token', set: 'Kitchen', number: '1' };
    await ping({ cardId: (await collector.ok('POST /cards', described)).id });
    expect(await seller.events('ping:new')).toMatchObject([{ card: { name: 'Home-made Token' }, match: { qty: 25 } }]);
  });
});

describe('pings', () => {
  test('a ping goes to every vendor, and its answers, deal and ratings take repeats', async () => {
    const { show, collector, vendor, card, draft, pingsOf } = await trading();
    const tableless = await vendorAt(show);
    const payload = draft({ variant: 'Unlimited Holo', condition: 'Near Mint', note: 'Centred, please' });
    const pingId = payload.id;
    expect(await collector.does('ping:send', payload)).toEqual(await collector.does('ping:send', payload));
    for (const who of [vendor, tableless]) {
      const incoming = { id: pingId, card: { id: card.id }, note: 'Centred, please', match: null };
      expect(await who.events('ping:new')).toMatchObject([{ ...incoming, expiresAt: expect.any(String) }]);
    }

    for (let times = 0; times < 2; times += 1)
      await vendor.does('ping:answer', { pingId, answer: 'have', price: 19.99 });
    await tableless.does('ping:answer', { pingId, answer: 'not' });
    const have = { pingId, vendorId: vendor.id, answer: 'have', price: 19.99, table: { label: 'B12' } };
    const not = { pingId, vendorId: tableless.id, answer: 'not', price: null, table: null };
    expect(await collector.events('ping:response')).toMatchObject([have, not]);
    expect(await pingsOf(collector, 'collector')).toMatchObject([
      { id: pingId, status: 'answered', responses: [have] },
    ]);

    const rating = `PUT /pings/${pingId}/ratings/${vendor.id}`;
    await vendor.refused(404, rating, { stars: 5 });
    for (let times = 0; times < 2; times += 1) {
      await collector.does('ping:accept', { pingId, vendorId: vendor.id });
      await collector.does('ping:close', { pingId });
      await vendor.ok(rating, { stars: 5 });
      await collector.ok(rating, { stars: 4 });
    }
    expect([await collector.xp(), await vendor.xp()]).toEqual([15, 40]);
    for (const stars of [0, 6, 4.5, '5', 1e21]) await vendor.refused(400, rating, { stars });
    await collector.ok(rating, { stars: 3 });
    expect(await vendor.xp()).toBe(20);
    expect(await pingsOf(vendor, 'vendor')).toEqual([]);
  });

  test('five pings of a burst are taken, and they expire', async () => {
    const { collector, vendor, draft, ping } = await trading();
    const replies = await Promise.all(Array.from({ length: 8 }, () => collector.emit('ping:send', draft())));
    expect(replies.filter(({ ok }) => ok)).toHaveLength(5);
    await server.advance(HOUR / 4);
    const expired = Array(5).fill({ pingId: expect.any(String) });
    for (const who of [collector, vendor]) expect(await who.events('ping:expired')).toEqual(expired);
    await ping();
  });

  test('pings follow a vendor through a reconnect, and stop at a second show or Leave', async () => {
    const { show, collector, vendor, ping, pingsOf } = await trading();
    vendor.socket.close();
    const missed = await ping();
    await (await vendor.connect()).does('show:join', { code: show.code, role: 'vendor' });
    expect(await pingsOf(vendor, 'vendor')).toMatchObject([{ id: missed }]);
    const heard = await ping();

    await vendorAt(await newShow(), 'A1', vendor);
    await vendor.refused(403, `GET /shows/${show.id}/pings?role=vendor`);
    await ping();
    expect(await vendor.events('ping:new')).toMatchObject([{ id: heard }]);

    await vendorAt(show, 'C3', collector);
    await collector.does('show:leave', { showId: show.id });
    await collector.refused(403, `GET /shows/${show.id}/pings?role=vendor`);
    expect(await pingsOf(collector, 'collector')).toMatchObject(Array(3).fill({ status: 'closed' }));
  });
});

test('a raffle takes one entry each, and everyone hears of its one winner', async () => {
  const show = await newShow();
  const [entrant, onlooker] = [await collectorAt(show), await vendorAt(show)];
  const { id: raffleId } = await organizer.ok(`POST /shows/${show.id}/raffles`, { prize: 'A booster box' });
  expect(await entrant.emit('raffle:enter', { raffleId })).toMatchObject({ ok: false, ...ERROR });
  await organizer.ok(`POST /raffles/${raffleId}/open`);
  const draw = `POST /raffles/${raffleId}/draw`;
  expect(await organizer.refused(409, draw)).toMatchObject({ message: 'No entries yet' });
  await entrant.does('raffle:enter', { raffleId });
  expect(await entrant.emit('raffle:enter', { raffleId })).toMatchObject({ ok: false, ...ERROR });
  for (const body of [undefined, {}]) expect(await organizer.ok(draw, body)).toEqual({ winnerId: entrant.id });
  for (const who of [entrant, onlooker]) {
    expect(await who.events('raffle:drawn')).toEqual([{ raffleId, winnerId: entrant.id }]);
    expect((await who.events('message:new'))[0]).toMatchObject({
      id: expect.any(String),
      body: expect.stringContaining('booster box'),
    });
  }
});

test('a want list is previewed and kept before any show', async () => {
  const collector = await person();
  const { lines } = await collector.ok('POST /wants/previews', { text: '4 Sol Ring\nqwzx', category: 'mtg' });
  expect(lines).toMatchObject([
    { text: '4 Sol Ring', qty: 4, anyPrinting: true, card: { name: 'Sol Ring', variants: expect.any(Array) } },
    { text: 'qwzx', card: null },
  ]);
  const want = { cardId: lines[0].card.id, qty: 4, anyPrinting: true, condition: 'LP', maxPrice: 2.5 };
  const added = await collector.ok('POST /wants', { wants: [want] });
  expect(added).toMatchObject({ wants: [{ ...want, id: expect.any(String) }] });
  expect(await collector.ok('GET /wants')).toEqual(added);
});

test('bad input is refused in the published shape, and the connection stays up', async () => {
  const { show, collector, vendor, draft, ping } = await trading();
  const faults = [{ name: 'a\0' }, { radiusM: 1e21 }, { startsAt: '2027-02-30T10:00:00Z' }, { status: 'ended' }];
  for (const fault of faults) await organizer.refused(400, 'POST /shows', settings(fault));
  await organizer.refused(400, 'GET /shows/7/roster');
  await organizer.refused(400, `GET /shows/${show.id}/pings?role=organizer`);
  await organizer.refused(404, `GET /shows/${randomUUID()}/roster`);
  await organizer.refused(404, 'GET /nothing');

  const drafts = [null, [], 'ping', draft({ id: 1 }), draft({ note: 'x'.repeat(141) }), draft({ note: '\0' })];
  for (const payload of drafts)
    expect(await collector.emit('ping:send', payload)).toMatchObject(refusal('INVALID_INPUT'));
  expect(await collector.emit('ping:send', draft({ cardId: 'none' }))).toMatchObject(refusal('UNKNOWN_CARD'));
  const pingId = await ping();
  for (const price of [-1, 1e21, '12'])
    expect(await vendor.emit('ping:answer', { pingId, answer: 'have', price })).toMatchObject(refusal('INVALID_INPUT'));
  await vendor.does('ping:answer', { pingId, answer: 'have', price: 0 });
});
