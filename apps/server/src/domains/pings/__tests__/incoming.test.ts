import { accountRoutes } from '@card-show/core';
import { expect, onTestFinished, test } from 'vitest';

import { readMe } from '../../../workflows/readMe';
import { stockVendors } from '../../inventory/seed';
import { startTestServer } from '../../../testing';
import { listIncomingPings } from '../incoming';

test('vendors who ask at once each get the matches, answers and booth that they get alone', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const { ctx } = server;
  const show = await server.show();
  const collector = await server.collector(show);
  const vendors = [];
  for (let n = 0; n < 12; n += 1) vendors.push(await server.vendor(show, { table: `B${n}` }));
  const { id: cardId, name, set, number, category } = await server.card(collector, show);
  for (const at of [1, 2, 11])
    await stockVendors(ctx, [vendors[at].id], [{ name, set: set!, number: number!, category, qty: at }]);
  const { id: pingId } = await collector.ping(show.id, cardId);
  await vendors[2].send('ping:answer', { pingId, answer: 'have', price: 40 });

  const actors = vendors.map(({ id, email }) => ({ id, email, roles: [], sessionId: '' }));
  const list = async (actor) =>
    JSON.parse(String(Buffer.concat(await listIncomingPings(ctx, { ...actor, vendorId: actor.id }, show.id))));
  const together = await Promise.all(actors.map(list));
  expect(together.map(([{ match }]) => match?.qty ?? 0)).toEqual([0, 1, 2, 0, 0, 0, 0, 0, 0, 0, 0, 11]);
  expect(together.flatMap(([{ myAnswer }], at) => (myAnswer ? at : []))).toEqual([2]);
  for (const [at, actor] of actors.entries()) expect(await list(actor)).toEqual(together[at]);

  const profiles = await Promise.all(actors.map((actor) => readMe(ctx, actor)));
  expect(profiles.map(({ attendance }) => attendance?.booth?.tables[0]?.label)).toEqual(actors.map((_, n) => `B${n}`));
  expect(await vendors[0].call(accountRoutes.me)).toEqual(profiles[0]);
});
