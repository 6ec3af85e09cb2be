import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { CARD_SHOW, freshStorage, Program, type Storage } from '../../apps/server/src/testing';

const settings = {
  HOST: '127.0.0.1',
  PORT: '0',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'codes@example.com',
  ADMIN_EMAIL: 'admin@example.com',
  PUBLIC_URL: 'https://cards.example.com',
};

let storage: Storage;
const at = (path: string) => path.replace('~', storage.dataDir);
beforeAll(async () => {
  storage = await freshStorage('');
  mkdirSync(join(storage.dataDir, 'damaged/database'), { recursive: true });
  for (const file of ['file', 'damaged/database/PG_VERSION']) writeFileSync(join(storage.dataDir, file), 'text');
});
afterAll(() => storage.remove());

test.each([
  ['backup ~/nofolder/x.tar.gz', '', '', /Cannot write.*folder that exists/],
  ['backup ~/file/x.tar.gz', '', '', /Cannot write/],
  ['restore ~', '', '', /Cannot read/],
  ['restore ~/file', 'DATA_DIR', '~/file/data', /Set DATA_DIR/],
  ['pack ~/missing.csv ~/packs', '', '', /missing\.csv/],
  ['serve', 'TRUST_PROXY', 'true', /TRUST_PROXY is not valid/],
  ['serve', 'TRUST_PROXY', '1', /TRUST_PROXY is not valid/],
  ['serve', 'PORT', '-1', /PORT is not valid/],
  ['serve', 'DATA_DIR', '~/file', /Set DATA_DIR/],
  ['serve', 'DATA_DIR', '~/damaged', /restore a backup/],
  ['serve', 'CATALOG_DIR', '~/file', /Card catalogue/],
  ['serve', 'DATABASE_URL', 'postgres:///cards?host=~', /Check DATABASE_URL/],
])('%s %s %s gets one line that says what to change', async (command, name, value, message) => {
  const env = { ...settings, DATA_DIR: storage.dataDir, DATABASE_URL: '', ...(name && { [name]: at(value) }) };
  const program = new Program([...CARD_SHOW, ...command.split(' ').map(at)], env);
  expect([await program.exited, ...program.output.trim().split('\n')]).toEqual([1, expect.stringMatching(message)]);
});
