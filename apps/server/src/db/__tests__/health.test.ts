import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';

import { freshStorage, startTestServer } from '../../testing';

test('/health fails while the database refuses writes or hangs, but not while it works through a queue', async () => {
  const storage = await freshStorage('');
  const t = await startTestServer({ storage });
  onTestFinished(() => t.close().then(storage.remove));
  const health = async () => {
    const reply = await t.server.http.inject('/health');
    return [reply.statusCode, reply.json().message];
  };

  await t.ctx.db.execute(sql`set default_transaction_read_only = on`);
  await expect(t.ctx.transact(({ tx }) => tx.execute(sql`delete from throttles`))).rejects.toThrow();
  expect(await health()).toEqual([503, 'The database cannot write']);
  await t.ctx.db.execute(sql`set default_transaction_read_only = off`);
  expect(await health()).toEqual([200, undefined]);

  // The embedded database's one connection is taken meanwhile.
  expect(await t.ctx.transact(health)).toEqual([503, 'The database does not answer']);
  expect(await health()).toEqual([200, undefined]);

  const queue = Array.from({ length: 100 }, () => t.ctx.transact(() => sleep(20)));
  expect(await health()).toEqual([200, undefined]);
  await Promise.all(queue);
});
