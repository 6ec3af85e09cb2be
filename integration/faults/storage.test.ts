import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { MINUTE, SECOND } from '@card-show/core';
import { expect, test, vi } from 'vitest';

import { CARD_SHOW, Cast, Program } from '../../apps/server/src/testing';
import { relayWithFailover } from './failover';
import { start, storageFor } from './servers';
import { Trading } from './trading';

vi.setConfig({ testTimeout: 3 * MINUTE });

const POSTGRES = process.env.TEST_DATABASE_URL;

const health = async ({ url }) => (await fetch(`${url}/health`)).status;

test.runIf(!POSTGRES && process.platform === 'linux')('a disk that takes no writes, and then does again', async () => {
  const server = await start(await storageFor());
  // The kernel then fails every write that this process makes to a file, which needs no disk of the test's own.
  const limitFiles = (bytes) => execFileSync('prlimit', [`--pid=${server.child.pid}`, `--fsize=${bytes}:`]);
  const trading = await new Trading(() => server.url).start();
  for (const fullForMs of [0, 3 * SECOND]) {
    await trading.progress(4);
    limitFiles(0);
    await expect.poll(() => health(server), { timeout: 2 * SECOND }).toBe(503);
    await sleep(fullForMs);
    expect(await health(server)).toBe(503);
    limitFiles('unlimited');
    await expect.poll(() => health(server), { timeout: MINUTE }).toBe(200);
  }
  await trading.finishAndAudit();

  limitFiles(0);
  expect(await server.stop()).toBe(0);
});

test.runIf(POSTGRES)("PostgreSQL's connections go silent under two processes", async () => {
  const storage = await storageFor();
  const { databaseUrl, ...failover } = await relayWithFailover(storage.databaseUrl!);
  const [east, west] = await Promise.all([start({ ...storage, databaseUrl }), start({ ...storage, databaseUrl })]);
  const trading = await new Trading((role) => (role === 'vendor' ? east : west).url).start();
  await trading.progress(8);

  failover.begin();
  const tooLate = sleep(15 * SECOND, 'still silent');
  expect(await health(east)).toBe(503);
  failover.end();
  expect(await Promise.race([trading.progress(4), tooLate])).toBeUndefined();
  await trading.finishAndAudit();
  expect([await health(east), await health(west)]).toEqual([200, 200]);

  // Events pass between the processes again.
  const [eastern, western] = [new Cast(east.url), new Cast(west.url)];
  const show = await eastern.show();
  const [vendor, collector] = [await eastern.vendor(show), await western.collector(show)];
  await collector.ping(show.id, (await western.card(collector, show)).id);
  await expect.poll(() => vendor.events('ping:new'), { timeout: 10 * SECOND }).toHaveLength(1);
  expect(await Promise.all([east.stop(), west.stop()])).toEqual([0, 0]);
});

test.skipIf(POSTGRES)('a backup under load holds every deal that was acknowledged before it began', async () => {
  const storage = await storageFor();
  const server = await start(storage);
  const [file, dataDir] = [join(storage.dataDir, 'backup.tar.gz'), join(storage.dataDir, 'restored')];
  const trading = await new Trading(() => server.url).start(2);
  await trading.progress(8);

  const acknowledged = trading.dealsSoFar();
  expect(await new Program([...CARD_SHOW, 'backup', file], { DATA_DIR: storage.dataDir }).exited).toBe(0);
  await trading.finishAndAudit();
  expect(await new Program([...CARD_SHOW, 'restore', file], { DATA_DIR: dataDir }).exited).toBe(0);

  server.url = (await start({ ...storage, dataDir })).url;
  for (const deal of acknowledged) await trading.auditDeal(deal);
});
