import { PING_RULES, pingRoutes } from '@card-show/core';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { startTestServer, type TestServer } from '../../../testing';
import { giveStock } from '../../../testing/stock';
import { noticeCardView } from '../cardViews';
import { MINT, Table } from './table';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('a card is matched against the hall once, however often it is viewed', async () => {
  const { show, card } = await Table.open(server, [MINT]);
  const collector = await server.collector(show);
  // A view looks its card up once. Matching looks it up again, in a catalogue that is new to it.
  async function isMatchedOnView() {
    const catalog = { ...server.ctx.catalog, card: vi.fn(server.ctx.catalog.card) };
    await noticeCardView({ ...server.ctx, catalog }, collector, show.id, card.id);
    return catalog.card.mock.calls.length > 1;
  }
  expect((await Promise.all(Array.from({ length: 5 }, isMatchedOnView))).filter(Boolean)).toHaveLength(1);
  await server.advance(PING_RULES.searchNoticeGapMs);
  expect(await isMatchedOnView()).toBe(true);
});

test('a view that told nobody does not hold back the next notice', async () => {
  const { show, card, vendor } = await Table.open(server, []);
  const collector = await server.collector(show);
  const view = () => collector.call(pingRoutes.viewCard, { params: { id: show.id }, body: { cardId: card.id } });
  await view();
  await giveStock(server.ctx, vendor, card, MINT);
  await view();
  await view();
  expect((await vendor.events('search:notice')).flat()).toMatchObject([{ card: { id: card.id } }]);
});
