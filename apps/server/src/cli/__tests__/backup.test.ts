import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { accountRoutes, imageRoutes, pingRoutes } from '@card-show/core';
import { afterAll, expect, test } from 'vitest';

import { drawFloorPlan } from '../../demo/pictures';
import { CARD_SHOW, freshStorage, Program, startTestServer } from '../../testing';

const folder = mkdtempSync(join(tmpdir(), 'card-show-backup-'));
afterAll(() => rmSync(folder, { recursive: true }));

async function run(command: string, file: string, dataDir: string) {
  const program = new Program([...CARD_SHOW, command, file], { DATA_DIR: dataDir });
  return [await program.exited, program.output];
}

test('a backup restores accounts, pings and pictures, and overwrites nothing', async () => {
  const storage = await freshStorage('');
  const before = await startTestServer({ storage });
  const show = await before.show();
  const collector = await before.collector(show);
  const ping = await collector.ping(show.id, (await before.card(collector, show)).id);
  const params = { id: (await show.organizer.call(imageRoutes.upload, { file: await drawFloorPlan() })).id };
  const picture = await collector.call(imageRoutes.read, { params });
  const me = await collector.call(accountRoutes.me);

  const [file, cutShort, dataDir] = ['backup.tar.gz', 'cut.tar.gz', 'restored'].map((name) => join(folder, name)) as [
    string,
    string,
    string,
  ];
  expect(await run('backup', file, storage.dataDir)).toEqual([0, expect.stringContaining('Saved')]);
  await before.close();
  expect(await run('backup', file, storage.dataDir)).toEqual([1, expect.stringContaining('exists already')]);
  expect(await run('restore', file, storage.dataDir)).toEqual([1, expect.stringContaining('holds a database already')]);
  writeFileSync(cutShort, readFileSync(file).subarray(0, 100_000));
  expect(await run('restore', cutShort, dataDir)).toEqual([1, expect.stringContaining('not a whole backup')]);
  expect(await run('restore', file, dataDir)).toEqual([0, expect.stringContaining('Restored')]);
  await storage.remove();

  const after = await startTestServer({ storage: { dataDir, remove: async () => {} } });
  collector.url = after.url;
  expect(await collector.call(accountRoutes.me)).toEqual(me);
  expect((await collector.call(pingRoutes.list, { params: show, query: { role: 'collector' } })).pings).toEqual([ping]);
  expect(await collector.call(imageRoutes.read, { params })).toEqual(picture);
  await after.close();
});
