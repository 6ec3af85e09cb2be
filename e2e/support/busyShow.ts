import { dealRoutes, tableLinkRoutes, toIso } from '@card-show/core';

import { type TestServer } from '.';
import { seedContent } from '../../apps/server/src/demo/content';
import { OWN_VENDOR, SIMULATED_VENDORS } from '../../apps/server/src/demo/people';
import { ensureDemoShow } from '../../apps/server/src/demo/show';
import { setUpBooth } from '../../apps/server/src/demo/vendors';
import { ask } from '../../apps/server/src/domains/roster/__tests__/door';

/** The demo's show in mid-afternoon: stock, answers, deals and someone at the door, with long names and high prices. */
export async function busyShow(server: TestServer) {
  const now = toIso(server.now());
  const [demo] = await Promise.all([ensureDemoShow(server.url, now), seedContent(server.url, now)]);
  const show = { ...demo, organizer: await server.organizer() };

  const [vendor, rival] = await Promise.all(
    [OWN_VENDOR, SIMULATED_VENDORS[2]!].map(async (booth, nth) => {
      (await setUpBooth(server.url, show, booth, nth)).socket?.close();
      return server.person({ email: booth.email, name: null });
    }),
  );
  const collector = await server.collector(show, { name: 'Alexandria Montgomery' });
  const card = await server.card(collector, show);

  async function answered(cardId: string, wish = {}): Promise<string> {
    const { id: pingId } = await collector.ping(show.id, cardId, wish);
    await rival!.send('ping:answer', { pingId, answer: 'have', price: 1250.5 });
    return pingId;
  }
  for (const stars of [5, undefined]) {
    const pingId = await answered(card.id);
    const deal = { params: { id: pingId, vendorId: vendor!.id } };
    await vendor!.send('ping:answer', { pingId, answer: 'have', price: 380 });
    await collector.send('ping:accept', { pingId, vendorId: vendor!.id });
    await collector.send('ping:close', { pingId });
    if (stars) for (const by of [collector, vendor!]) await by.call(dealRoutes.rate, { ...deal, body: { stars } });
  }
  const acceptedId = await answered((await server.card(collector, show, 'Umbreon VMAX Evolving Skies')).id);
  await vendor!.send('ping:answer', { pingId: acceptedId, answer: 'have', price: 1199.99 });
  await collector.send('ping:accept', { pingId: acceptedId, vendorId: vendor!.id });
  const pingId = await answered(card.id, { note: 'Clean corners, please. It is a birthday present.' });

  const walkUp = await server.person({ email: 'walk.up.collectibles@example.com', name: 'Wanda' });
  await ask(show, walkUp, 'Walk-Up Collectibles');

  const link = await show.organizer.call(tableLinkRoutes.read, { params: { id: show.id } });
  return { show, vendor: vendor!, rival: rival!, collector, card, pingId, tableToken: link.token };
}
