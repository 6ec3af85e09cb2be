import { setTimeout as sleep } from 'node:timers/promises';

import { MINUTE } from '@card-show/core';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';

import { Cast } from '../../apps/server/src/testing';
import { freePort, startPostgres } from '../../apps/server/src/testing/postgres';
import { Wire } from '../../apps/server/src/testing/wire';
import { start, storageFor } from './servers';
import { Trading } from './trading';

vi.setConfig({ testTimeout: 15 * MINUTE });

const POSTGRES = process.env.TEST_DATABASE_URL;
const KILLS = process.env.CI ? 20 : 3;
const pauses = (count: number) => fc.sample(fc.nat(150), { seed: 11, numRuns: count });

test.skipIf(POSTGRES)(`kill -9 under load, ${KILLS} times, loses and doubles nothing`, async () => {
  const [storage, port] = [await storageFor(), await freePort()];
  let server = await start(storage, port);
  const trading = await new Trading(() => server.url).start();
  for (const pause of pauses(KILLS)) {
    await trading.progress(4);
    await sleep(pause);
    await server.stop('SIGKILL');
    server = await start(storage, port);
  }
  await trading.finishAndAudit();
  expect(trading.retries).toBeGreaterThanOrEqual(KILLS);
});

test('connections cut at random, also between a commit and its acknowledgement', async () => {
  const wire = await new Wire((await start(await storageFor())).url).open();
  onTestFinished(() => wire.close());
  const trading = await new Trading(() => wire.url).start();
  for (const [round, pause] of pauses(20).entries()) {
    await trading.progress();
    await sleep(pause);
    if (round % 2) wire.cut();
    else wire.loseReplies();
    await sleep(100);
    wire.restore();
  }
  await trading.finishAndAudit();
  expect(trading.retries).toBeGreaterThanOrEqual(20);
});

test('SIGTERM under load drains and exits cleanly', async () => {
  const [storage, port] = [await storageFor(), await freePort()];
  const server = await start(storage, port);
  const trading = await new Trading(() => server.url).start();
  await trading.progress(8);
  expect(await server.stop('SIGTERM')).toBe(0);
  expect(server.output).not.toContain('failure');
  await start(storage, port);
  await trading.finishAndAudit();
});

test.runIf(POSTGRES)("one of two processes dies, and the other's clients are told to refetch", async () => {
  const storage = await storageFor();
  const [doomed, survivor] = await Promise.all([start(storage), start(storage)]);
  const urls = { vendor: doomed.url, collector: survivor.url };
  const onlooker = await new Cast(survivor.url).person();
  const trading = await new Trading((role) => urls[role]).start();
  await trading.progress(8);
  await doomed.stop('SIGKILL');
  urls.vendor = survivor.url;
  await trading.progress(8);
  await trading.finishAndAudit();
  await expect.poll(() => onlooker.newChanges(), { timeout: MINUTE }).toContain('sentPings');
});

test.runIf(POSTGRES)('PostgreSQL crashes and restarts under two processes', async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.remove);
  const storage = await storageFor(postgres.url);
  const [vendor, collector] = await Promise.all([start(storage), start(storage)]);
  const trading = await new Trading((role) => ({ vendor, collector })[role].url).start();
  for (let round = 0; round < 3; round += 1) {
    await trading.progress(8);
    postgres.crashAndRestart();
  }
  await trading.progress(8);
  await trading.finishAndAudit();
  expect(await Promise.all([vendor.stop(), collector.stop()])).toEqual([0, 0]);
});
