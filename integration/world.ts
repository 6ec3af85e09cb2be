import { randomUUID } from 'node:crypto';

import * as core from '@card-show/core';
import sharp from 'sharp';

import { grantRole } from '../apps/server/src/domains/auth';
import { VENUE, type TestServer } from '../apps/server/src/testing';

/** The vendor's asking price, which appears nowhere else. */
export const PRICE = 4321.09;
/** What the organizer has noted of the vendor. */
export const PRIVATE_NOTES = { phone: '555 0142', notes: 'Owes for the second table' };
export const STOCK_FILE = `name,set,number,qty,price\nCharizard,Base Set,4,2,${PRICE}\nHome-made Token,Kitchen,1,1,2\n`;

export const picture = () =>
  sharp({ create: { width: 8, height: 6, channels: 3, background: 'white' } })
    .png()
    .toBuffer();

export function dates(server: TestServer) {
  const [startsAt, endsAt] = [core.toIso(server.now() - core.HOUR), core.toIso(server.now() + core.DAY)];
  return {
    show: { ...VENUE, name: 'Spring Fair', venue: 'Town Hall', timeZone: 'UTC', radiusM: 200, startsAt, endsAt },
    sponsor: { kind: 'adbox', title: 'Sleeves', activeFrom: startsAt, activeTo: endsAt } as const,
  };
}

async function gather(server: TestServer) {
  const person = async (name: string, role?: core.Role) => {
    const made = await server.person({ name, email: `${name.toLowerCase()}.${randomUUID().slice(0, 8)}@example.com` });
    if (role) await server.ctx.transact((work) => grantRole(work, made.id, role));
    return made;
  };
  const [organizer, otherOrganizer] = [await person('Olga', 'organizer'), await person('Otto', 'organizer')];
  const plan = await organizer.call(core.imageRoutes.upload, { file: await picture() });
  const show = await server.show({ vendorPasscode: 'tables-open', floorPlanId: plan.id }, organizer);
  await server.collector(await server.show({}, otherOrganizer), { person: otherOrganizer });
  const vendor = await server.vendor(show, { person: await person('Vic'), table: 'B12' });
  const [staff, formerStaff] = [await person('Tess'), await person('Finn')];
  const ownStock = await staff.call(core.inventoryRoutes.upload, {
    file: 'name,set,number,qty\nPikachu,Base Set,58,3\n',
  });
  await staff.call(core.inventoryRoutes.confirm, { params: { id: ownStock.id } });
  for (const invited of [staff, formerStaff]) await server.staff(show, vendor, { person: invited });
  await vendor.call(core.staffRoutes.remove, { params: { id: show.id, userId: formerStaff.id } });
  const people = {
    stranger: await person('Stan'),
    collector: await server.collector(show, { person: await person('Sam') }),
    otherCollector: await server.collector(show, { person: await person('Cleo') }),
    vendor,
    staff,
    formerStaff,
    otherVendor: await server.vendor(show, { person: await person('Val'), businessName: 'Top Loaders' }),
    otherOrganizer,
    organizer,
    coOrganizer: await person('Cora'),
    admin: await person('Ada', 'admin'),
  };
  await organizer.call(core.showRoutes.nameCoOrganizers, {
    params: { id: show.id },
    body: { emails: [people.coOrganizer.email] },
  });
  return { show, plan, people };
}

/** A show in full swing, with one of everything that the product stores, made through the API. */
export async function buildWorld(server: TestServer) {
  const { show, plan, people } = await gather(server);
  const { stranger, collector, vendor, organizer, admin } = people;
  const params = { id: show.id };
  const card = await server.card(collector, show);
  const [cardId, vendorId] = [card.id, vendor.id];

  const stock = await vendor.call(core.inventoryRoutes.upload, { file: STOCK_FILE });
  const { lists } = await vendor.call(core.inventoryRoutes.confirm, { params: { id: stock.id } });
  await vendor.call(core.inventoryRoutes.upload, { file: STOCK_FILE });
  const [itemId, saleId] = [randomUUID(), randomUUID()];
  const slab = { id: itemId, cardId, qty: 3, grade: { company: 'PSA', value: 9 } };
  await vendor.call(core.inventoryRoutes.addItem, { body: slab });
  await vendor.call(core.inventoryRoutes.sell, { params: { id: itemId }, body: { id: saleId, price: PRICE } });
  await vendor.call(core.buylistRoutes.fill, { params: { ...params, slot: 1 }, body: { cardId } });
  await collector.call(core.buylistRoutes.bring, { params, body: { vendorId, cardId } });
  await collector.call(core.catalogRoutes.describe, { body: { showId: show.id, category: 'mtg', name: 'Misprint' } });

  const { id: pingId } = await collector.ping(show.id, cardId, { note: 'Any condition' });
  const { myAnswer } = await vendor.send('ping:answer', { pingId, answer: 'have', price: PRICE });
  const photo = { params: { id: myAnswer.offerId! }, file: await picture() };
  const { offerId, photoId } = await vendor.call(core.offerRoutes.setPhoto, photo);
  await vendor.call(core.autoAnswerRoutes.set, { body: { on: false, maxPrice: 5000 } });
  await collector.send('ping:accept', { pingId, vendorId });
  await vendor.call(core.dealRoutes.rate, { params: { id: pingId, vendorId }, body: { stars: 5 } });
  const deal = await vendor.call(core.dealRoutes.setSold, { params: { id: pingId }, body: { sold: true } });
  await collector.call(core.pingRoutes.settle, { params: { id: randomUUID() } });
  await vendor.call(core.xpRoutes.celebrate, { body: { title: 'Rookie' } });

  const placed = await organizer.call(core.tableRoutes.place, {
    params,
    body: { tables: [{ label: 'B12', at: { x: 0.25, y: 0.5 } }] },
  });
  const binder = await organizer.call(core.binderRoutes.add, {
    params,
    body: { title: 'Starters', region: 'Kanto', table: 'B12' },
  });
  const link = await organizer.call(core.tableLinkRoutes.read, { params });
  const raffle = await organizer.call(core.raffleRoutes.create, { params, body: { prize: 'A booster box' } });
  await organizer.call(core.raffleRoutes.open, { params: raffle });
  await people.otherVendor.send('raffle:enter', { raffleId: raffle.id });
  await organizer.call(core.messageRoutes.send, { params, body: { audience: 'everyone', body: 'Doors close at six' } });
  await vendor.call(core.messageRoutes.markRead, { body: { through: Number.MAX_SAFE_INTEGER } });
  const removed = await server.collector(show, { name: 'Rex' });
  await vendor.call(core.offerRoutes.setMuted, { params: { id: removed.id }, body: { muted: true } });
  await organizer.call(core.attendeeRoutes.remove, { params: { ...params, userId: removed.id } });

  const submission = await stranger.call(core.contentRoutes.submitShow, {
    body: { ...dates(server).show, contact: '555 0100' },
  });
  await stranger.call(core.contentRoutes.requestAccess, { body: { note: 'I run the Spring Fair' } });
  const sponsor = await admin.call(core.adminRoutes.addSponsor, { body: dates(server).sponsor });
  const { accessRequests } = await admin.call(core.adminRoutes.queue);
  const { vendors } = await organizer.call(core.rosterRoutes.add, {
    params,
    body: { vendors: [{ email: vendor.email, businessName: 'Mint Corner', ...PRIVATE_NOTES }] },
  });

  const ids = {
    showId: show.id,
    cardId,
    vendorId,
    pingId,
    offerId,
    photoId,
    dealId: deal.id,
    planId: plan.id,
    importId: stock.id,
    listKey: lists[0]!.key,
    itemId,
    saleId,
    tableId: placed.tables[0]!.id,
    binderId: binder.id,
    raffleId: raffle.id,
    removedId: removed.id,
    submissionId: submission.id,
    sponsorId: sponsor.id,
    requestId: accessRequests.find(({ from }) => from.email === stranger.email)!.id,
    entryId: vendors.find(({ userId }) => userId === vendorId)!.id,
  };
  return { ...ids, ...dates(server), code: show.code, token: link.token, card, people, file: await picture() };
}

export type World = Awaited<ReturnType<typeof buildWorld>>;
