import { randomUUID } from 'node:crypto';

import * as core from '@card-show/core';

import { emailedCodes } from '../../apps/server/src/domains/auth/emailedCodes';
import { insertRequest } from '../../apps/server/src/domains/auth/queries/codeRequests';
import type { TestServer } from '../../apps/server/src/testing';
import type { World } from '../world';

export const LATE_VENDOR = { email: 'late@example.com', businessName: 'Late Arrivals' };

/** A file with headings of its own and a card in its own words, whose stock answers by itself. */
async function importOwnSheet({ people: { otherVendor }, cardId }: World) {
  const file =
    'Karte,Reihe,Nr,Menge,Preis\nBlastoise,Base Set,2,1,80\nVenusaur,Base Set,15,1,60\nBig Lizard,Old,,1,200';
  const upload = { file, query: { columns: 'name,set,number,qty,price' } };
  const { id, unrecognised } = await otherVendor.call(core.inventoryRoutes.upload, upload);
  await otherVendor.call(core.inventoryRoutes.pickCard, { params: { id: unrecognised[0]!.id }, body: { cardId } });
  await otherVendor.call(core.inventoryRoutes.confirm, { params: { id } });
  await otherVendor.call(core.autoAnswerRoutes.set, { body: { on: true } });
}

/** Of three wants, one has an automatic offer, one is answered under Wanted here, and one was not at its table. */
async function shopFromList({ people: { collector, vendor, otherVendor }, showId }: World) {
  const params = { id: showId };
  const { lines } = await collector.call(core.wantRoutes.preview, {
    body: { text: 'Base Set: 1 2 15', category: 'pokemon' },
  });
  await collector.call(core.wantRoutes.add, { body: { wants: lines.map(({ card }) => ({ cardId: card!.id })) } });
  await collector.call(core.walkRoutes.showWants, { body: { on: true } });
  const { offers } = await collector.call(core.walkRoutes.offers, { params });

  const { items } = await vendor.call(core.walkRoutes.wanted, { params, query: {} });
  await vendor.call(core.walkRoutes.answerWanted, { params, body: { key: items[0]!.key, answer: 'have', price: 30 } });

  const stop = { id: randomUUID(), vendorId: otherVendor.id, lines: offers.slice(0, 1) };
  const { id } = await collector.call(core.walkRoutes.startStop, { params, body: stop });
  await collector.call(core.dealRoutes.setOutcome, { params: { id }, body: { outcome: 'notThere' } });
}

/** Gives a row to each table that the world leaves empty. */
export async function fillTables({ ctx }: TestServer, world: World): Promise<void> {
  const { organizer, vendor } = world.people;
  const params = { id: world.showId };
  await importOwnSheet(world);
  await shopFromList(world);
  await vendor.call(core.staffRoutes.invite, { params });
  await organizer.call(core.rosterRoutes.add, { params, body: { vendors: [LATE_VENDOR] } });
  await emailedCodes(async () => {}).issue(ctx, LATE_VENDOR.email, []);
  await insertRequest(ctx.db, { id: randomUUID(), status: 'waiting', expiresAt: core.addMs(ctx.now(), core.HOUR) });
}
