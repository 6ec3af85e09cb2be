import { randomUUID } from 'node:crypto';

import { accountRoutes, MINUTE, pingRoutes, showRoutes } from '@card-show/core';
import { sql } from 'drizzle-orm';
import { pino } from 'pino';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { storePings } from '../../domains/pings/store';
import {
  freshStorage,
  startTestServer,
  type Person,
  type Storage,
  type TestServer,
  type TestShow,
} from '../../testing';

const eventually = <T>(read: () => Promise<T>) => expect.poll(read, { timeout: 30_000, interval: 100 });

describe.runIf(process.env.TEST_DATABASE_URL)('two servers on one PostgreSQL', () => {
  let storage: Storage;
  let east: TestServer;
  let west: TestServer;
  let show: TestShow;
  let collector: Person;
  let vendor: Person;
  let cardId: string;

  beforeAll(async () => {
    storage = await freshStorage();
    const options = { storage, log: pino({ level: 'silent' }) };
    [east, west] = await Promise.all([startTestServer(options), startTestServer(options)]);
  });
  afterAll(async () => {
    await Promise.all([east.close(), west.close()]);
    await storage.remove();
  });
  beforeEach(async () => {
    show = await east.show();
    collector = await east.collector(show);
    vendor = await west.vendor(show, { table: 'B12' });
    cardId = (await east.card(collector, show)).id;
  });

  test('a ping, its answer, the online count and the end of the show cross over', async () => {
    const { id: pingId } = await collector.ping(show.id, cardId);
    await eventually(() => vendor.events('ping:new')).toMatchObject([[{ id: pingId }]]);
    await vendor.send('ping:answer', { pingId, answer: 'have', price: 40 });
    await eventually(() => collector.events('ping:response')).toMatchObject([{ price: 40, table: { label: 'B12' } }]);
    await eventually(() => collector.call(pingRoutes.presence, { params: { id: show.id } })).toEqual({
      vendors: 1,
      online: 1,
    });
    await show.organizer.call(showRoutes.end, { params: { id: show.id } });
    await eventually(() => vendor.events('show:ended')).toEqual([{ showId: show.id }]);
  });

  test('the limit of five holds across both, and each ping expires once', async () => {
    const devices = [collector, await west.person({ email: collector.email })];
    const sends = await Promise.allSettled(Array.from({ length: 16 }, (_, n) => devices[n % 2]!.ping(show.id, cardId)));
    expect(sends.filter(({ status }) => status === 'fulfilled')).toHaveLength(5);

    await Promise.all([east.advance(15 * MINUTE), west.advance(15 * MINUTE)]);
    await eventually(() => vendor.events('ping:expired')).toHaveLength(5);
    expect(new Set((await vendor.events('ping:expired')).map(({ pingId }) => pingId)).size).toBe(5);
  });

  test('when two people use one id at the same moment, one is refused, and the rest of their group is stored', async () => {
    const [rival, other] = [await west.collector(show), await west.collector(show)];
    const card = east.ctx.catalog.card(cardId)!;
    const send = ({ id: collectorId }: Person, id: string) => ({
      collectorId,
      card,
      draft: { id, showId: show.id, cardId },
    });
    const [contested, free] = [randomUUID(), randomUUID()];
    const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event = 'transactionid'`;

    const { second } = await east.ctx.transact(async (work) => {
      await storePings(work, show.id, [send(collector, contested)]);
      const second = west.ctx.transact((later) =>
        storePings(later, show.id, [send(rival, contested), send(other, free)]),
      );
      await eventually(async () => (await east.ctx.db.execute(waiting)).rowCount).toBe(1);
      return { second };
    });
    expect(await second).toMatchObject({
      outcomes: [{ code: 'PING_ID_USED' }, { id: free }],
      fresh: [{ ping: { id: free } }],
    });
  });

  test("signing out on one ends the session's connection on the other", async () => {
    vendor.url = east.url;
    await vendor.call(accountRoutes.signOut);
    await eventually(async () => vendor.socket!.connected).toBe(false);
  });

  test('after the database drops its connections, twice, clients are told to refetch and events flow again', async () => {
    for (const round of [1, 2]) {
      await east.ctx.db.execute(sql`
        select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()`);
      await eventually(
        async () =>
          (await vendor.events('data:changed')).filter(({ changes }) =>
            changes.some(({ kind }) => kind === 'reviewQueue'),
          ).length,
      ).toBeGreaterThanOrEqual(round);
      const { id } = await collector.ping(show.id, cardId);
      await eventually(async () => (await vendor.events('ping:new')).flat()).toContainEqual(
        expect.objectContaining({ id }),
      );
    }
  });
});
